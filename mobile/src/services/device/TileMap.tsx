import type { Point } from '@workforce/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { lightPalette } from '../../theme';
import type { TileMapProps } from './types';

/** The library has no event for tiles that fail, so their absence is timed. */
const TILE_DEADLINE_MS = 10_000;
const { accent, info } = lightPalette.tones;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

/** Google's map. Mounting it without a key crashes the app, so only PlaceMap does. */
export function TileMap(props: TileMapProps): ReactElement {
  const { pins = [], circle, trail, draggable, bounds, height, onNoTiles } = props;
  const [southWest, northEast] = bounds;
  const map = useRef<MapView>(null);
  const [loaded, setLoaded] = useState(false);
  const giveUp = useEffectEvent(onNoTiles);

  useEffect(() => {
    if (loaded) {
      map.current?.fitToCoordinates(bounds.map(toLatLng));
      return undefined;
    }
    const deadline = setTimeout(() => giveUp(), TILE_DEADLINE_MS);
    return () => clearTimeout(deadline);
  }, [loaded, bounds]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={{ height }}
      initialRegion={{
        latitude: (southWest.lat + northEast.lat) / 2,
        longitude: (southWest.lng + northEast.lng) / 2,
        latitudeDelta: northEast.lat - southWest.lat,
        longitudeDelta: northEast.lng - southWest.lng,
      }}
      toolbarEnabled={false}
      onMapLoaded={() => setLoaded(true)}
    >
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusM}
          strokeColor={info.solid}
          fillColor={`${info.solid}22`}
        />
      )}
      {trail && trail.length > 1 && (
        <Polyline coordinates={trail.map(toLatLng)} strokeColor={accent.solid} strokeWidth={3} />
      )}
      {pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          title={pin.label}
          pinColor={draggable ? info.solid : accent.solid}
          onCalloutPress={pin.onPress}
        />
      ))}
      {draggable && (
        <Marker
          draggable
          coordinate={toLatLng(draggable)}
          title={draggable.label}
          pinColor={accent.solid}
          onDragEnd={({ nativeEvent: { coordinate } }) =>
            draggable.onMove({ lat: coordinate.latitude, lng: coordinate.longitude })
          }
        />
      )}
    </MapView>
  );
}
