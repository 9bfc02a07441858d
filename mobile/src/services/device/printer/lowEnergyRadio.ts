import Ble, { type Characteristic } from 'react-native-ble-manager';
import type { NearbyDevice, PrinterRadio } from './types';
import { pause, within } from './waiting';

const DISCOVERY_MS = 12_000;
const ANSWER_MS = 15_000;
const STATE_CHECKS = 30;
const STATE_GAP_MS = 100;
const MAX_PACKET_BYTES = 180;
const UNACKNOWLEDGED_GAP_MS = 30;
const DRAIN_MS = 1000;

/** Where common printer modules take their data. There is no standard one. */
const PRINT_CHANNELS = [
  '2af1',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  'ff02',
  'ffe1',
];

/** Services that the Bluetooth standard defines, such as the device's name, are not for printing. */
const STANDARD_SERVICE = /^18[0-5][0-9a-f]$/;

function printChannel(all: Characteristic[] = []): Characteristic {
  const writable = all.filter(
    ({ service, properties }) =>
      (properties.Write ?? properties.WriteWithoutResponse) && !STANDARD_SERVICE.test(service),
  );
  if (writable.length === 0) {
    throw new Error('This device takes no print data');
  }
  return writable.find(channel => PRINT_CHANNELS.includes(channel.characteristic)) ?? writable[0]!;
}

/** iOS waits for an absent device for ever; disconnecting also ends that wait. */
async function connected(
  id: string,
  work?: (channel: Characteristic) => Promise<void>,
): Promise<void> {
  try {
    await within(ANSWER_MS, Ble.connect(id));
    const channel = printChannel(
      (await within(ANSWER_MS, Ble.retrieveServices(id))).characteristics,
    );
    await work?.(channel);
  } finally {
    await Ble.disconnect(id).catch(() => undefined);
  }
}

/**
 * One packet a call: when the link drops during a longer write, the library keeps the rest and
 * sends it ahead of the next receipt.
 */
async function write(id: string, channel: Characteristic, bytes: Uint8Array): Promise<void> {
  const { service, characteristic, properties } = channel;
  const size = Math.min(
    MAX_PACKET_BYTES,
    await Ble.getMaximumWriteValueLengthForWithoutResponse(id),
  );
  for (let at = 0; at < bytes.length; at += size) {
    const packet = Array.from(bytes.subarray(at, at + size));
    if (properties.Write) {
      await within(ANSWER_MS, Ble.write(id, service, characteristic, packet, size));
    } else {
      await Ble.writeWithoutResponse(id, service, characteristic, packet, size);
      await pause(UNACKNOWLEDGED_GAP_MS);
    }
  }
  if (!properties.Write) {
    // Such writes succeed even on a dead link, so look at the link once they have drained.
    await pause(DRAIN_MS);
    await Ble.getMaximumWriteValueLengthForWithoutResponse(id);
  }
}

export const lowEnergyRadio: PrinterRadio = {
  async switchOn(): Promise<boolean> {
    if (!(await Ble.isStarted())) {
      await Ble.start({ showAlert: true });
    }
    // The state is unknown for a moment after the start.
    let state: string = await Ble.checkState();
    for (let check = 0; check < STATE_CHECKS && ['unknown', 'resetting'].includes(state); check++) {
      await pause(STATE_GAP_MS);
      state = await Ble.checkState();
    }
    return state === 'on';
  },

  async discover(onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void> {
    const listening = Ble.onDiscoverPeripheral(found => {
      const name = found.name ?? found.advertising?.localName;
      if (name) {
        onFound({ id: found.id, name });
      }
    });
    try {
      await Ble.scan();
      await pause(DISCOVERY_MS, signal);
    } finally {
      listening.remove();
      await Ble.stopScan();
    }
  },

  /** iOS pairs by itself when a device demands it, so this only proves that the device can print. */
  pair: (id: string): Promise<void> => connected(id),

  send: (id: string, bytes: Uint8Array): Promise<void> =>
    connected(id, channel => write(id, channel, bytes)),
};
