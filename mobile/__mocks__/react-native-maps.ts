import { Component, createElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { hasMapsKey } from '../src/config';

export const PROVIDER_GOOGLE = 'google';

const overlay = (testID: string) => (props: object) => createElement(View, { testID, ...props });

export const Marker = overlay('map-marker');
export const Circle = overlay('map-circle');
export const Polyline = overlay('map-line');

/** Says nothing when tiles fail. A test fires `mapLoaded` for tiles that arrive. */
export default class MapView extends Component<PropsWithChildren> {
  fitToCoordinates = jest.fn();

  render() {
    if (!hasMapsKey()) {
      throw new Error('API key not found.');
    }
    return createElement(View, { testID: 'map', ...this.props });
  }
}
