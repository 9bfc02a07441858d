import { Platform } from 'react-native';
import type { PermissionKind } from '../src/services/device/types';
import { permissions } from '../test/phone/permissions';

const { state } = permissions;

const named = (platform: string, names: string[]) =>
  Object.fromEntries(names.map(name => [name, `${platform}.permission.${name}`]));

export const PERMISSIONS = {
  IOS: named('ios', ['LOCATION_WHEN_IN_USE', 'CAMERA', 'BLUETOOTH']),
  ANDROID: named('android', [
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'CAMERA',
    'BLUETOOTH_SCAN',
    'BLUETOOTH_CONNECT',
  ]),
};

function statusOf(name: string, asking: boolean) {
  const kind = /location|camera|bluetooth|notifications/.exec(name.toLowerCase())![0];
  if (asking && state.grants[kind as PermissionKind] === 'unasked') {
    permissions.set(kind as PermissionKind, 'granted');
  }
  const grant = state.grants[kind as PermissionKind];
  if (grant === 'approximate') {
    return name.endsWith('FINE_LOCATION') ? 'denied' : 'granted';
  }
  // Android tells "never ask again" only in answer to a request.
  const hidden = grant === 'blocked' && Platform.OS === 'android' && !asking;
  return grant === 'unasked' || hidden ? 'denied' : grant;
}

const statusesOf = (names: string[], asking: boolean) =>
  Object.fromEntries(names.map(name => [name, statusOf(name, asking)]));

export const checkMultiple = async (names: string[]) => statusesOf(names, false);
export const requestMultiple = async (names: string[]) => statusesOf(names, true);
export const checkNotifications = async () => ({ status: statusOf('notifications', false) });
export const requestNotifications = async () => ({ status: statusOf('notifications', true) });

export async function checkLocationAccuracy() {
  if (Platform.OS !== 'ios' || !permissions.mayLocate()) {
    throw new Error("Location permission hasn't been requested first");
  }
  return state.grants.location === 'approximate' ? 'reduced' : 'full';
}

export async function openSettings() {
  state.settingsOpened += 1;
}
