import { act, screen } from '@testing-library/react-native';
import { turnBetween } from '@workforce/domain';
import { Animated, Platform } from 'react-native';
import { fakeSensors } from '../../../__mocks__/react-native-sensors';
import { phone, testApp } from '../../../test/app';

// In Sydney the field is 24.6 µT level and 51.4 µT up, and points 12.8° east of true north.
const flatFacingMagneticEast = { up: { x: 0, y: 0, z: 1 }, field: { x: -24.6, y: 0, z: 51.4 } };
const raised30FacingMagneticEast = {
  up: { x: 0, y: 0.5, z: 0.866 },
  field: { x: -24.6, y: 25.7, z: 44.5 },
};
const besideAMagnet = { up: { x: 0, y: 0, z: 1 }, field: { x: 120, y: 0, z: 51.4 } };

async function hold(sample: typeof besideAMagnet) {
  for (let i = 0; i < 40; i++) {
    await act(async () => fakeSensors.emit(sample));
  }
}

async function openQibla() {
  const app = testApp();
  phone.permissions.set('location', 'granted');
  phone.gps.moveTo({ lat: -33.8688, lng: 151.2093, accuracyM: 30 });
  await app.start('Qibla');
  await screen.findByText('277°');
  return app;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06') });
  fakeSensors.reset();
});

const realOs = Platform.OS;
afterEach(() => {
  Platform.OS = realOs;
});

describe.each(['android', 'ios'] as const)("under %s's axes", os => {
  test.each([
    ['flat', flatFacingMagneticEast],
    ['tilted', raised30FacingMagneticEast],
  ])('a phone held %s turns the dial to its true heading', async (_grip, sample) => {
    Platform.OS = os;
    const glide = jest.spyOn(Animated, 'timing');
    await openQibla();
    await hold(sample);
    const heading = glide.mock.lastCall![1].toValue as number;
    expect(Math.abs(turnBetween(102.8, heading))).toBeLessThan(0.5);
    expect(screen.getByRole('img', { name: /Qibla/ })).toBeOnTheScreen();
    expect(screen.queryByText('Calibrate the compass')).toBeNull();
  });
});

test('the calibration hint shows only while the heading is unreliable', async () => {
  await openQibla();
  await hold(besideAMagnet);
  expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
  await hold(flatFacingMagneticEast);
  expect(screen.queryByText('Calibrate the compass')).toBeNull();
});

test.each([
  ['is missing', () => fakeSensors.remove('magnetometer')],
  ['never reports', () => {}],
])('a compass that %s leaves the bearing alone', async (_fault, arrange) => {
  arrange();
  await openQibla();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText('This phone has no working compass')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /Qibla/ })).toBeNull();
});

test('the sensors run only while the screen is in sight', async () => {
  const app = await openQibla();
  expect(fakeSensors.running()).toBe(2);
  await app.moveTo('background');
  expect(fakeSensors.running()).toBe(0);
  await app.moveTo('active');
  expect(fakeSensors.running()).toBe(2);
  await app.tap('Back');
  expect(fakeSensors.running()).toBe(0);
});
