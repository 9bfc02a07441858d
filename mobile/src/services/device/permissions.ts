import { Platform } from 'react-native';
import {
  PERMISSIONS,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionKind, PermissionState, Permissions } from './types';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_12 = 31;
const WORST_FIRST = ['unavailable', 'blocked', 'denied'] as const;

type DeviceKind = Exclude<PermissionKind, 'notifications'>;

function needed(kind: DeviceKind): Permission[] {
  if (Platform.OS !== 'android') {
    return [
      { location: IOS.LOCATION_WHEN_IN_USE, camera: IOS.CAMERA, bluetooth: IOS.BLUETOOTH }[kind],
    ];
  }
  // Android 12 ignores a request for the fine location that comes without the coarse one.
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  // Before Android 12, finding Bluetooth devices counts as finding the location.
  const bluetooth =
    Platform.Version >= ANDROID_12 ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT] : location;
  return { location, camera: [ANDROID.CAMERA], bluetooth }[kind];
}

function worstOf(statuses: PermissionStatus[]): PermissionState {
  return WORST_FIRST.find(status => statuses.includes(status)) ?? 'granted';
}

async function stateOf(kind: DeviceKind, read: typeof checkMultiple): Promise<PermissionState> {
  const statuses = Object.values<PermissionStatus>(await read(needed(kind)));
  const state = worstOf(statuses);
  if (kind !== 'location') {
    return state;
  }
  if (Platform.OS === 'android') {
    return state !== 'granted' && statuses.includes('granted') ? 'approximate' : state;
  }
  return state === 'granted' && (await checkLocationAccuracy()) === 'reduced'
    ? 'approximate'
    : state;
}

export const permissions: Permissions = {
  canOpenSettings: true,

  async check(kind: PermissionKind): Promise<PermissionState> {
    return kind === 'notifications'
      ? worstOf([(await checkNotifications()).status])
      : stateOf(kind, checkMultiple);
  },

  async request(kind: PermissionKind): Promise<PermissionState> {
    return kind === 'notifications'
      ? worstOf([(await requestNotifications(['alert', 'sound'])).status])
      : stateOf(kind, requestMultiple);
  },

  openSettings: (): Promise<void> => openSettings('application'),
};
