import { AppState, Platform } from 'react-native';
import { phone } from '../../../../test/phone';
import { location } from '../location';

const office = { lat: 23.78, lng: 90.41 };

beforeEach(() => {
  phone.reset();
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const settle = () => jest.advanceTimersByTimeAsync(0);

describe.each(['android', 'ios'] as const)('waiting for a fix on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('reports each accuracy of a phone that stands still, and takes exactly the limit', async () => {
    const seen: number[] = [];
    const result = location.waitForFix({
      accuracyM: 100,
      onProgress: fix => seen.push(fix.accuracyM),
    });
    await settle();
    [900, 100.4, 100].forEach(accuracyM =>
      phone.gps.moveTo({ ...office, accuracyM, mocked: true }),
    );

    expect(await result).toEqual({
      outcome: 'fix',
      fix: { ...office, accuracyM: 100, mocked: true, at: Date.now() },
    });
    expect(seen).toEqual([900, 100.4, 100]);
    expect(phone.gps.isWatching()).toBe(false);
  });

  it('gives up after 30 s with the best fix seen', async () => {
    const result = location.waitForFix({ accuracyM: 100 });
    await settle();
    [400, 180, 260].forEach(accuracyM => phone.gps.moveTo({ ...office, accuracyM }));
    await jest.advanceTimersByTimeAsync(29_999);
    expect(phone.gps.isWatching()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toMatchObject({ outcome: 'poor', best: { accuracyM: 180 } });
    expect(phone.gps.isWatching()).toBe(false);
  });

  it('keeps waiting through a loss of signal', async () => {
    const result = location.waitForFix({ accuracyM: 100 });
    await settle();
    phone.gps.loseSignal();
    phone.gps.moveTo({ ...office, accuracyM: 20 });
    expect((await result).outcome).toBe('fix');
  });

  it.each(['denied', 'blocked', 'approximate'] as const)(
    'refuses with a %s grant',
    async permission => {
      phone.permissions.set('location', permission);
      expect(await location.waitForFix({ accuracyM: 100 })).toEqual({
        outcome: 'no_permission',
        permission,
      });
      expect(phone.gps.isWatching()).toBe(false);
    },
  );

  it('takes an approximate grant when any fix will do', async () => {
    phone.permissions.set('location', 'approximate');
    phone.gps.moveTo({ ...office, accuracyM: 2000 });
    expect((await location.waitForFix({ accuracyM: Infinity })).outcome).toBe('fix');
    expect(await location.lastKnown()).toMatchObject(office);
  });

  it('says at once that location is switched off', async () => {
    phone.gps.switchOn(false);
    expect(await location.waitForFix({ accuracyM: 100 })).toEqual({ outcome: 'switched_off' });
  });

  it('speeds up the duty watch for the wait, then hands it back', async () => {
    phone.permissions.set('location', 'granted');
    const stop = location.watchOnDuty({
      intervalMs: 300_000,
      onFix: jest.fn(),
      onFault: jest.fn(),
    });
    const search = new AbortController();
    const result = location.waitForFix({ accuracyM: 50, signal: search.signal });
    await settle();
    expect(phone.gps.state.options).toMatchObject({ interval: 1000, enableHighAccuracy: true });

    search.abort();
    expect(await result).toEqual({ outcome: 'cancelled' });
    expect(phone.gps.state.options).toMatchObject({ interval: 300_000 });
    stop();
    expect(phone.gps.isWatching()).toBe(false);
  });
});

it('leaves the watch running when a wait ends while an iPhone on duty is in a pocket', async () => {
  phone.permissions.set('location', 'granted');
  const onFix = jest.fn();
  const stop = location.watchOnDuty({ intervalMs: 300_000, onFix, onFault: jest.fn() });
  const result = location.waitForFix({ accuracyM: 50 });
  await settle();
  const begunInForeground = phone.gps.state.options;

  const { currentState } = AppState;
  AppState.currentState = 'background';
  phone.gps.moveTo({ ...office, accuracyM: 20 });
  await result;
  expect(phone.gps.state.options).toBe(begunInForeground);
  phone.gps.moveTo({ ...office, accuracyM: 30 });
  expect(onFix).toHaveBeenCalledTimes(2);

  stop();
  AppState.currentState = currentState;
  expect(phone.gps.isWatching()).toBe(false);
});
