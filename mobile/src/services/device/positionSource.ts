import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { PositionWatch, Unsubscribe } from './types';

const PERMISSION_DENIED = 1;
const CACHED_AFTER_MS = 30_000;

Geolocation.setRNConfiguration({
  // The library takes an approximate grant for a full one, so permissions.ts asks in its place.
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: true,
  // The only Android provider that honours `interval`.
  locationProvider: 'playServices',
});

/** iOS opens a watch with its cached position, and marks an invalid one with a negative accuracy. */
function isCurrent({ coords, timestamp }: GeolocationResponse): boolean {
  return (
    Platform.OS !== 'ios' || (coords.accuracy >= 0 && Date.now() - timestamp < CACHED_AFTER_MS)
  );
}

/** A second watch would inherit the first one's options, so only location.ts calls this. */
export function watchPositions({ pace, intervalMs, onFix, onFault }: PositionWatch): Unsubscribe {
  const watchId = Geolocation.watchPosition(
    position => {
      if (isCurrent(position)) {
        const { latitude: lat, longitude: lng, accuracy: accuracyM } = position.coords;
        const mocked = 'mocked' in position && position.mocked === true;
        onFix({ lat, lng, accuracyM, at: Date.now(), mocked });
      }
    },
    error => {
      // Code 2 is also a passing loss of signal. Only these two messages mean "switched off".
      if (error.code === PERMISSION_DENIED) {
        onFault('no_permission');
      } else if (/\/settings\)|^No location provider/.test(error.message)) {
        onFault('switched_off');
      }
    },
    {
      // iOS has no interval, so on duty it settles for 100 m. Android's low setting is a whole town.
      enableHighAccuracy: pace === 'live' || Platform.OS === 'android',
      distanceFilter: 0,
      maximumAge: 0,
      interval: intervalMs,
      fastestInterval: intervalMs,
    },
  );
  return () => Geolocation.clearWatch(watchId);
}
