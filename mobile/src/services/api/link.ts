import { createSlice } from '@reduxjs/toolkit';

export interface LinkState {
  /** The last request got no answer from our server, or the phone says that it has no network. */
  down: boolean;
  /** Counts the times that the link came back, so that whatever failed can try again. */
  recoveries: number;
}

const initialState: LinkState = { down: false, recoveries: 0 };

const slice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    linkLost(state: LinkState): void {
      state.down = true;
    },
    linkRecovered(state: LinkState): void {
      state.down = false;
      state.recoveries += 1;
    },
  },
});

export const linkReducer = slice.reducer;
export const { linkLost, linkRecovered } = slice.actions;
