import type { GeolocationOptions } from '@react-native-community/geolocation';
import { gps, type Watcher } from '../../test/phone/gps';

const { state } = gps;
let provider = 'auto';

export default {
  setRNConfiguration({ locationProvider = 'auto' }: { locationProvider?: string }) {
    provider = locationProvider;
  },

  watchPosition(success: Watcher['success'], error: Watcher['error'], options: GeolocationOptions) {
    if (!state.options) {
      Object.assign(state, { options, provider, delivered: null });
      Promise.resolve().then(gps.tick);
    }
    const watchId = state.watchers.size + 1000;
    state.watchers.set(watchId, { success, error });
    return watchId;
  },

  clearWatch(watchId: number) {
    state.watchers.delete(watchId);
    if (state.watchers.size === 0) {
      state.options = null;
    }
  },
};
