import { lasting } from './lasting';

export type Touch = 'right' | 'wrong' | 'cancel' | 'lockout';

const { state, reset } = lasting('biometrics', () => ({
  enrolled: false,
  touches: [] as Touch[],
  onTouch: null as (() => void) | null,
  prompts: 0,
}));

export const biometrics = {
  state,
  reset,
  enrol: (enrolled = true) => {
    state.enrolled = enrolled;
  },
  /** Reaches the open prompt, or the next one. */
  touch(touches: Touch[]) {
    state.touches.push(...touches);
    state.onTouch?.();
  },
  prompts: () => state.prompts,
};
