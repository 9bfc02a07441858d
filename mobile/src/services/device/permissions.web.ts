import type { PermissionKind, PermissionState, Permissions } from './types';

const BROWSER_STATES = {
  granted: 'granted',
  prompt: 'denied',
  default: 'denied',
  denied: 'blocked',
} as const;

async function check(kind: PermissionKind): Promise<PermissionState> {
  if (kind === 'camera') {
    // A file input needs no permission.
    return 'granted';
  }
  if (kind === 'location' && window.isSecureContext) {
    return BROWSER_STATES[(await navigator.permissions.query({ name: 'geolocation' })).state];
  }
  if (kind === 'notifications' && 'Notification' in window) {
    return BROWSER_STATES[Notification.permission];
  }
  return 'unavailable';
}

/** A browser asks for the location only when a page tries to read it. */
function askForLocation(): Promise<PermissionState> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      { maximumAge: Infinity, timeout: 1 },
    );
  });
}

export const permissions: Permissions = {
  canOpenSettings: false,
  check,

  async request(kind: PermissionKind): Promise<PermissionState> {
    const state = await check(kind);
    if (state !== 'denied') {
      return state;
    }
    return kind === 'location'
      ? askForLocation()
      : BROWSER_STATES[await Notification.requestPermission()];
  },

  openSettings: (): Promise<void> =>
    Promise.reject(new Error("A page cannot open the browser's settings.")),
};
