import NetInfo from '@react-native-community/netinfo';
import { isHostAddress, plainNetworkName } from '@workforce/domain';
import { NetworkInfo } from 'react-native-network-info';
// Configures netinfo, which on iOS reads the network's name only when told to.
import './connectivity';
import type { WifiState } from './lanTypes';

/**
 * A Wi-Fi without internet is not the phone's default network, and netinfo's `isConnected`
 * describes the default one. So ask for Wi-Fi by name, and take an address as proof of joining.
 */
export async function readWifi(): Promise<WifiState> {
  const state = await NetInfo.fetch('wifi');
  const details = state.type === 'wifi' ? state.details : null;
  if (!details || !isHostAddress(details.ipAddress)) {
    return { status: 'not_joined' };
  }
  const gateway = await NetworkInfo.getGatewayIPAddress();
  return {
    status: 'joined',
    network: {
      ssid: plainNetworkName(details.ssid ?? '') || null,
      localIp: details.ipAddress,
      mask: isHostAddress(details.subnet) ? details.subnet : null,
      gateway: isHostAddress(gateway) ? gateway : null,
    },
  };
}
