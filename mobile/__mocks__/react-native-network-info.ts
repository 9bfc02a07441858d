import { Platform } from 'react-native';
import { lasting } from '../test/phone/lasting';

const { state } = lasting('gateway', () => ({ ip: null as string | null }));

export const fakeGateway = {
  set(ip: string | null): void {
    state.ip = ip;
  },
};

export const NetworkInfo = {
  /** With no gateway, Android formats the DHCP record's zero and iOS answers nil. */
  async getGatewayIPAddress(): Promise<string | null> {
    return state.ip ?? (Platform.OS === 'android' ? '0.0.0.0' : null);
  },
};
