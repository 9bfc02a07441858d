import { Platform } from 'react-native';
import { printer } from '../test/phone/printer';

if (Platform.OS === 'android') throw new Error('BleManagerModule not found');

const { state } = printer;
const POWER_UP_MS = 150;
const MAX_WRITE_BYTES = 97;

const never = () => new Promise<never>(() => {});
const listeners = new Set<(peripheral: { id: string; name?: string }) => void>();

function radioState() {
  if (state.bleStartedAt === null || Date.now() - state.bleStartedAt < POWER_UP_MS)
    return 'unknown';
  return state.bluetoothOn ? 'on' : 'off';
}

/** The library rejects with bare strings. */
const whileConnected = async <Value>(value: Value) =>
  state.connected ? value : Promise.reject('Peripheral not found or not connected');

function deliver(characteristic: string, data: number[], maxByteSize: number) {
  if (maxByteSize > MAX_WRITE_BYTES) throw new Error('iOS would truncate this write');
  return characteristic !== '2af1' || printer.receive(data);
}

export default {
  isStarted: async () => state.bleStartedAt !== null,

  async start() {
    state.bleStartedAt = Date.now();
  },

  checkState: async () => (state.bleStartedAt === null ? never() : radioState()),

  onDiscoverPeripheral(listener: (peripheral: { id: string; name?: string }) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  /** Succeeds, and finds nothing, while the radio is not yet on. */
  async scan() {
    const nameless = { id: '0E3C9D40-11AB-4E2F-8C57-6A90B7D2C3F1' };
    const found = state.powered ? [nameless, { id: printer.uuid, name: printer.name }] : [nameless];
    if (radioState() === 'on') {
      found.forEach(peripheral => listeners.forEach(listener => listener(peripheral)));
    }
  },

  async stopScan() {},

  /** Waits for an absent device for ever. */
  async connect(id: string) {
    if (!state.powered || id !== printer.uuid || radioState() !== 'on') await never();
    state.connected = true;
  },

  async disconnect() {
    state.connected = false;
  },

  retrieveServices: () =>
    whileConnected({
      characteristics: [
        { service: '180a', characteristic: '2a24', properties: { Read: 'Read', Write: 'Write' } },
        { service: 'fee7', characteristic: 'fec7', properties: { Write: 'Write' } },
        { service: '18f0', characteristic: '2af0', properties: { Notify: 'Notify' } },
        {
          service: '18f0',
          characteristic: '2af1',
          properties: {
            WriteWithoutResponse: 'WriteWithoutResponse',
            ...(state.acknowledges && { Write: 'Write' }),
          },
        },
      ],
    }),

  getMaximumWriteValueLengthForWithoutResponse: () => whileConnected(MAX_WRITE_BYTES),

  /** A long write that is cut off leaves its rest queued ahead of the next long one. */
  async write(
    id: string,
    _service: string,
    characteristic: string,
    data: number[],
    maxByteSize = 20,
  ) {
    if (!state.connected) await never();
    const isSplit = data.length > maxByteSize;
    const queued = isSplit ? [...state.leftOver.splice(0), ...data] : data;
    const before = state.received.length;
    if (!deliver(characteristic, queued, maxByteSize)) {
      if (isSplit) state.leftOver = queued.slice(state.received.length - before);
      await Promise.reject(`Peripheral did disconnect: ${id}`);
    }
  },

  /** Succeeds whether or not anything arrives. */
  async writeWithoutResponse(
    _id: string,
    _service: string,
    characteristic: string,
    data: number[],
    maxByteSize = 20,
  ) {
    deliver(characteristic, data, maxByteSize);
  },
};
