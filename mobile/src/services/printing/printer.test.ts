import { Platform } from 'react-native';
import { readPaper } from '../../../test/paper';
import { phone } from '../../../test/phone';
import { findPrinters, pairPrinter, printLines } from './printer';

const { printer } = phone;
const LINES = Array.from({ length: 40 }, (_, row) => ({ text: `Row ${row} of a long receipt` }));
const ROWS = LINES.map(line => line.text);
const noPictures = () => Promise.reject(new Error('Not expected'));

async function settled<Value>(call: Promise<Value>) {
  await jest.advanceTimersByTimeAsync(90_000);
  return call;
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each([
  ['android', printer.address, true],
  ['ios', printer.uuid, true],
  ['ios', printer.uuid, false],
] as const)('on %s (%s, acknowledging: %s)', (os, deviceId, acknowledges) => {
  const print = () => printLines(LINES, { deviceId, paperMm: 58 }, noPictures);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    printer.set({ acknowledges });
  });

  test('a search finds the printer, and it can be paired twice', async () => {
    const found = new Map();
    const search = findPrinters(
      ({ id, name }) => found.set(id, name),
      new AbortController().signal,
    );

    expect(await settled(search)).toBeNull();
    expect([...found]).toEqual([[deviceId, printer.name]]);
    expect(await settled(pairPrinter(deviceId))).toBeNull();
    expect(await settled(pairPrinter(deviceId))).toBeNull();
  });

  test('a printer that is off is neither paired nor reached', async () => {
    printer.set({ powered: false });

    expect(await settled(pairPrinter(deviceId))).toBe('not_paired');
    expect(await settled(print())).toBe('unreachable');
  });

  test('a print that is cut off says so, and the next one is whole', async () => {
    printer.set({ diesAfterBytes: 700 });
    expect(await settled(print())).toBe('unreachable');

    printer.take();
    printer.set({ diesAfterBytes: Infinity, powered: true });
    expect(await settled(print())).toBeNull();
    expect(readPaper(printer.take()).rows).toEqual(ROWS);
  });

  test('two prints at once follow each other, and leave the printer free', async () => {
    expect(await settled(Promise.all([print(), print()]))).toEqual([null, null]);
    expect(readPaper(printer.take()).rows).toEqual([...ROWS, ...ROWS]);
    expect(printer.state.connected).toBe(false);
  });

  test('a missing permission and a switched-off radio are told apart', async () => {
    phone.permissions.set('bluetooth', 'blocked');
    expect(await settled(print())).toBe('no_permission');

    phone.permissions.set('bluetooth', 'granted');
    printer.set({ bluetoothOn: false });
    expect(await settled(print())).toBe('switched_off');
  });
});
