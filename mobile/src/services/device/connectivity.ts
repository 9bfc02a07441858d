import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '../../config';
import type { Connectivity, Unsubscribe } from './types';

NetInfo.configure({
  shouldFetchWiFiSSID: true,
  // The library would otherwise call Google every minute. Only a real upload proves that our
  // server can be reached, so the probe stays off and spends none of the user's data.
  reachabilityUrl: `${serverUrl()}/health`,
  reachabilityShouldRun: (): boolean => false,
});

export const connectivity: Connectivity = {
  async isOnline(): Promise<boolean> {
    return (await NetInfo.fetch()).isConnected !== false;
  },

  onChange(listener: (online: boolean) => void): Unsubscribe {
    return NetInfo.addEventListener(state => listener(state.isConnected !== false));
  },
};
