import type { GeolocationOptions } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { distanceM } from '@workforce/domain';
import { lasting } from './lasting';
import { notifee } from './notifee';
import { permissions } from './permissions';

export interface Place {
  lat: number;
  lng: number;
  accuracyM: number;
  mocked?: boolean;
}

export interface Watcher {
  success(position: object): void;
  error?(error: { code: number; message: string }): void;
}

const { state, reset } = lasting('gps', () => ({
  place: null as Place | null,
  switchedOn: true,
  screenOff: false,
  watchers: new Map<number, Watcher>(),
  /** Those of the first watch: the library ignores the options of later ones. */
  options: null as GeolocationOptions | null,
  provider: 'auto',
  delivered: null as (Place & { at: number }) | null,
}));

function fail(code: number, message: string) {
  [...state.watchers.values()].forEach(watcher => watcher.error?.({ code, message }));
}

function isHeldBack({ distanceFilter = 100, interval = 10_000 }: GeolocationOptions, place: Place) {
  const { delivered } = state;
  const paced = Platform.OS === 'android' && state.provider === 'playServices';
  return (
    (Platform.OS === 'android' && state.screenOff && !notifee.foregroundService()) ||
    (delivered !== null &&
      (distanceM(delivered, place) < distanceFilter ||
        (paced && interval > 1000 && Date.now() - delivered.at < interval)))
  );
}

/** The receiver reports the present position, if the running watch would pass it on. */
function tick() {
  const { place, options } = state;
  if (!options) {
    return;
  }
  if (!permissions.mayLocate()) {
    fail(1, 'User denied access to location services.');
  } else if (!state.switchedOn) {
    fail(2, 'Location not available (FusedLocationProvider/settings).');
  } else if (place && !isHeldBack(options, place)) {
    state.delivered = { ...place, at: Date.now() };
    const coords = { latitude: place.lat, longitude: place.lng, accuracy: place.accuracyM };
    const position = { coords, timestamp: Date.now(), mocked: place.mocked ?? false };
    [...state.watchers.values()].forEach(watcher => watcher.success(position));
  }
}

export const gps = {
  state,
  reset,
  tick,
  moveTo(place: Place) {
    state.place = place;
    tick();
  },
  loseSignal() {
    state.place = null;
    fail(2, 'Location not available (FusedLocationProvider).');
  },
  switchOn: (on: boolean) => {
    state.switchedOn = on;
  },
  /** Android gives a hidden app positions only through a location foreground service. */
  setScreenOff: (off: boolean) => {
    state.screenOff = off;
  },
  isWatching: () => state.options !== null,
};
