import { Platform } from 'react-native';
import { lasting } from './lasting';
import { permissions } from './permissions';

const ANDROID_12 = 31;

const { state, reset } = lasting('printer', () => ({
  bluetoothOn: true,
  powered: true,
  /** Android: whether the user gives the right PIN, and whether they already have. */
  acceptsPairing: true,
  bonded: false,
  /** iOS: whether its print channel acknowledges writes. */
  acknowledges: true,
  /** It loses power on receiving this many bytes. */
  diesAfterBytes: Infinity,
  connected: false,
  received: [] as number[],
  /** What ble-manager still holds of a long write that was cut off. */
  leftOver: [] as number[],
  bleStartedAt: null as number | null,
  /** The texts that the phone was asked to take pictures of. */
  drawn: [] as string[],
}));

/** One receipt printer beside the phone, which both Bluetooth fakes answer for. */
export const printer = {
  state,
  reset,
  name: 'MTP-II',
  address: '66:22:B3:0A:41:7C',
  uuid: '5B1E0C52-7A0D-4C55-9B43-2F6E8D11A41C',
  set: (changes: Partial<typeof state>) => Object.assign(state, changes),
  requirePermission() {
    const kind = Number(Platform.Version) >= ANDROID_12 ? 'bluetooth' : 'location';
    if (permissions.state.grants[kind] !== 'granted') {
      throw new Error('SecurityException: this would crash a phone');
    }
  },
  /** False when the link is down, or goes down during this write. */
  receive(bytes: Iterable<number>) {
    for (const byte of bytes) {
      if (state.received.length >= state.diesAfterBytes) {
        Object.assign(state, { powered: false, connected: false });
      }
      if (!state.connected) return false;
      state.received.push(byte);
    }
    return true;
  },
  /** Tears off what has been printed. */
  take: () => Uint8Array.from(state.received.splice(0)),
};
