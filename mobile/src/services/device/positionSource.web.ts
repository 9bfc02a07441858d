import type { PositionWatch, Unsubscribe } from './types';

export function watchPositions({ pace, intervalMs, onFix, onFault }: PositionWatch): Unsubscribe {
  const begin = (): number =>
    navigator.geolocation.watchPosition(
      ({ coords }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          at: Date.now(),
          mocked: false,
        }),
      error => {
        if (error.code === error.PERMISSION_DENIED) {
          onFault('no_permission');
        }
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );

  let watchId = begin();
  // A browser reports only changes, and someone at a desk must still send pings.
  const renew = (): void => {
    navigator.geolocation.clearWatch(watchId);
    watchId = begin();
  };
  const renewal = pace === 'duty' ? setInterval(renew, intervalMs) : undefined;

  return () => {
    clearInterval(renewal);
    navigator.geolocation.clearWatch(watchId);
  };
}
