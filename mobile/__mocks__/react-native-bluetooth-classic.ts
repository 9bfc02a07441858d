import { printer } from '../test/phone/printer';

const { state } = printer;
const DISCOVERY_MS = 12_000;
const PAGE_TIMEOUT_MS = 5000;

const device = () => ({
  id: printer.address,
  address: printer.address,
  name: printer.name,
  bonded: state.bonded,
});
const never = () => new Promise<never>(() => {});
const after = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

const listeners = new Set<(event: { device: ReturnType<typeof device> }) => void>();
let endDiscovery: (() => void) | null = null;

function requireAdapter() {
  printer.requirePermission();
  if (!state.bluetoothOn) throw new Error('Bluetooth mAdapter is not enabled');
}

export default {
  isBluetoothAvailable: async () => true,

  async requestBluetoothEnabled() {
    printer.requirePermission();
    if (!state.bluetoothOn) throw new Error('User did not enable Bluetooth');
    return true;
  },

  async getBondedDevices() {
    requireAdapter();
    return state.bonded ? [device()] : [];
  },

  onDeviceDiscovered(listener: (event: { device: ReturnType<typeof device> }) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  async startDiscovery() {
    requireAdapter();
    if (endDiscovery) throw new Error('Bluetooth already in discovery mode');
    const found = state.powered ? [device()] : [];
    // The library announces each device twice.
    [...found, ...found].forEach(one => listeners.forEach(listener => listener({ device: one })));
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, DISCOVERY_MS);
      endDiscovery = () => resolve(clearTimeout(timer));
    });
    endDiscovery = null;
    return found;
  },

  async cancelDiscovery() {
    requireAdapter();
    endDiscovery?.();
    return true;
  },

  /** Answers only when the bond's state changes, and as a success either way. */
  async pairDevice() {
    requireAdapter();
    if (state.bonded) await never();
    state.bonded = state.powered && state.acceptsPairing;
    return device();
  },

  async connectToDevice(address: string) {
    requireAdapter();
    if (!state.powered || address !== printer.address) {
      await after(PAGE_TIMEOUT_MS);
      throw new Error(`Connection to ${address} failed.`);
    }
    state.connected = true;
    return device();
  },

  async writeToDevice(address: string, data: Uint8Array) {
    requireAdapter();
    if (!state.connected) throw new Error(`Not connected to ${address}`);
    if (!printer.receive(data)) throw new Error('Unable to write to device, due to: Broken pipe');
    return true;
  },

  async disconnectFromDevice(address: string) {
    requireAdapter();
    if (!state.connected) throw new Error(`Not connected to ${address}`);
    state.connected = false;
    return true;
  },
};
