import { network } from '../../test/phone/network';
import { permissions } from '../../test/phone/permissions';

const { state } = network;
let fetchesSsid = false;

export const NetInfoStateType = { wifi: 'wifi', cellular: 'cellular', none: 'none' };

/** Asked for by name, an interface is reported under that name whether or not it is joined. */
function snapshot(requestedInterface?: string) {
  const type = requestedInterface ?? state.link;
  const isConnected = state.link !== 'none' && type === state.link;
  const ssidVisible = fetchesSsid && permissions.state.grants.location === 'granted';
  const wifi = { ...state.wifi, ssid: ssidVisible ? state.wifi?.ssid : undefined };
  const details = { isConnectionExpensive: type === 'cellular', ...(type === 'wifi' && wifi) };
  return { type, isConnected, isInternetReachable: isConnected, details };
}

export function configure({ shouldFetchWiFiSSID = false }) {
  fetchesSsid = shouldFetchWiFiSSID;
}

export const fetch = async (requestedInterface?: string) => snapshot(requestedInterface);
export const refresh = async () => snapshot();

export function addEventListener(listener: (now: ReturnType<typeof snapshot>) => void) {
  const report = () => listener(snapshot());
  state.listeners.add(report);
  Promise.resolve().then(() => state.listeners.has(report) && report());
  return () => {
    state.listeners.delete(report);
  };
}

export default { configure, fetch, refresh, addEventListener };
