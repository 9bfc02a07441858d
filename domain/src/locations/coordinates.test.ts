import { expect, test } from 'vitest';
import { parseCoordinates } from './coordinates';

test.each([
  ['23.8103, 90.4125', { lat: 23.8103, lng: 90.4125 }],
  [' (-6.2,106.8) ', { lat: -6.2, lng: 106.8 }],
  ['২৩.৮১ ৯০.৪১', { lat: 23.81, lng: 90.41 }],
  ['23,81', null],
  ['23.8103', null],
  ['90.4125, 23.8103', null],
  ['', null],
])('%j is %o', (text, point) => {
  expect(parseCoordinates(text)).toEqual(point);
});
