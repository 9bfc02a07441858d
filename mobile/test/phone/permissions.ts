import type { PermissionKind } from '../../src/services/device/types';
import { lasting } from './lasting';

/** `unasked` is granted at the first request; `denied` is refused each time. */
export type Grant = 'unasked' | 'granted' | 'approximate' | 'denied' | 'blocked';

const { state, reset } = lasting('permissions', () => ({
  grants: {
    location: 'unasked',
    camera: 'unasked',
    notifications: 'unasked',
    bluetooth: 'unasked',
  } as Record<PermissionKind, Grant>,
  settingsOpened: 0,
}));

export const permissions = {
  state,
  reset,
  set: (kind: PermissionKind, grant: Grant) => {
    state.grants[kind] = grant;
  },
  settingsOpened: () => state.settingsOpened,
  mayLocate: () => ['granted', 'approximate'].includes(state.grants.location),
};
