import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { distanceM } from '@workforce/domain';
import type { ComponentProps } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { hasMapsKey } from '../../config';
import { FeedbackProvider } from '../feedback/FeedbackProvider';
import { PlaceMap } from './PlaceMap';

jest.mock('../../config', () => ({ serverUrl: () => '', hasMapsKey: jest.fn() }));

const shop = { id: 'shop', label: 'Shop', lat: 23.78, lng: 90.41 };

const placeMap = (props: ComponentProps<typeof PlaceMap>) => (
  <SafeAreaInsetsContext.Provider value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
    <FeedbackProvider>
      <PlaceMap {...props} />
    </FeedbackProvider>
  </SafeAreaInsetsContext.Provider>
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(hasMapsKey).mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

it("shows coordinates and never mounts Google's map without a key", () => {
  render(placeMap({ pins: [shop] }));
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText('23.78000, 90.41000')).toBeTruthy();
});

it.each([true, false])("keeps Google's map only if its tiles arrive (%s)", arrive => {
  jest.mocked(hasMapsKey).mockReturnValue(true);
  render(placeMap({ pins: [shop, { ...shop, id: 'flat', label: 'Flat', lat: 23.79 }] }));
  if (arrive) {
    fireEvent(screen.getByTestId('map'), 'mapLoaded');
  }
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByTestId('map') !== null).toBe(arrive);
  expect(screen.queryByText('2. Flat · 23.79000, 90.41000') !== null).toBe(!arrive);
});

it('leaves a dragged pin where it was dropped, at the matching coordinates', () => {
  const onMove = jest.fn();
  const pin = () => screen.getByLabelText('Shop');
  const left = () => pin().props.style.at(-1).left;
  render(placeMap({ draggable: { ...shop, onMove } }));
  const before = left();

  fireEvent(pin(), 'responderGrant', { nativeEvent: { pageX: 100, pageY: 100 } });
  fireEvent(pin(), 'responderRelease', { nativeEvent: { pageX: 135, pageY: 100 } });
  const [dropped] = onMove.mock.calls[0];
  screen.rerender(placeMap({ draggable: { ...shop, ...dropped, onMove } }));

  expect(dropped.lng).toBeGreaterThan(shop.lng);
  expect(distanceM(shop, dropped)).toBeCloseTo(30, 0);
  expect(left() - before).toBeCloseTo(35, 0);
});
