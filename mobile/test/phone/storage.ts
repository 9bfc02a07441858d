import { lasting } from './lasting';

const { state, reset } = lasting('storage', () => ({
  values: new Map<string, string>(),
  keychain: new Map<string, { username: string; password: string; accessible?: string }>(),
  files: new Map<string, string>(),
  folders: new Set<string>(),
  writesFail: false,
  locked: false,
}));

export const storage = {
  state,
  reset,
  /** As on a full disk. */
  failWrites: (fail: boolean) => {
    state.writesFail = fail;
  },
  /** A locked iPhone hides keychain items of the default kind. */
  lockScreen: (locked: boolean) => {
    state.locked = locked;
  },
  assertWritable() {
    if (state.writesFail) {
      throw new Error('database or disk is full');
    }
  },
};
