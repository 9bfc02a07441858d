import { Buffer } from 'buffer';
import Bluetooth from 'react-native-bluetooth-classic';
import type { NearbyDevice, PrinterRadio } from './types';
import { pause, within } from './waiting';

/** Android ends a discovery after about 12 s, but never says so if the app was paused meanwhile. */
const DISCOVERY_MS = 20_000;
const PAIRING_MS = 60_000;
const CONNECT_MS = 20_000;

/** A write blocks the native modules' thread while the printer's buffer is full, so go slowly. */
const PACKET_BYTES = 512;
const PACKET_GAP_MS = 30;

/** Closing the socket drops what the phone has not yet transmitted. */
const DRAIN_MS = 1000;

const ignore = (): void => undefined;

export const classicRadio: PrinterRadio = {
  async switchOn(): Promise<boolean> {
    return (
      (await Bluetooth.isBluetoothAvailable()) &&
      Bluetooth.requestBluetoothEnabled().catch(() => false)
    );
  },

  async discover(onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void> {
    const report = ({ address, name }: { address: string; name: string }): void =>
      onFound({ id: address, name });
    (await Bluetooth.getBondedDevices()).forEach(report);
    const listening = Bluetooth.onDeviceDiscovered(event => report(event.device));
    try {
      // A name that came late is only in the final list.
      const finished = Bluetooth.startDiscovery().then(devices => devices.forEach(report));
      await Promise.race([finished, pause(DISCOVERY_MS, signal)]);
    } finally {
      listening.remove();
      await Bluetooth.cancelDiscovery().catch(ignore);
    }
  },

  async pair(id: string): Promise<void> {
    // `pairDevice` never answers for a paired device, and answers a wrong PIN as a success.
    const known = (await Bluetooth.getBondedDevices()).some(device => device.address === id);
    if (!known && !(await within(PAIRING_MS, Bluetooth.pairDevice(id))).bonded) {
      throw new Error('Pairing was refused');
    }
  },

  async send(id: string, bytes: Uint8Array): Promise<void> {
    try {
      await within(CONNECT_MS, Bluetooth.connectToDevice(id));
      for (let at = 0; at < bytes.length; at += PACKET_BYTES) {
        await Bluetooth.writeToDevice(id, Buffer.from(bytes.subarray(at, at + PACKET_BYTES)));
        await pause(PACKET_GAP_MS);
      }
      await pause(DRAIN_MS);
    } finally {
      await Bluetooth.disconnectFromDevice(id).catch(ignore);
    }
  },
};
