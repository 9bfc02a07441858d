import { distanceText } from '@workforce/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import type { MapContent } from '../../services/device/types';
import { space, themedStyles, usePalette } from '../../theme';
import { AppText } from '../components/AppText';
import { project, type Bounds } from './framing';
import { roundLength } from './placeText';
import { FixedPin, MovablePin } from './PlotPins';

const LARGEST_CELL = 72;

interface Props extends MapContent {
  bounds: Bounds;
  height: number;
}

function gridPath(width: number, height: number, cell: number): string {
  const lines = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / cell) }, (_, index) => space.md + index * cell);
  return [
    ...lines(width).map(x => `M${x} 0V${height}`),
    ...lines(height).map(y => `M0 ${height - y}H${width}`),
  ].join('');
}

/** Places drawn to scale on a grid, north up, for wherever there are no map tiles. */
export function PlainPlot(props: Props): ReactElement {
  const { pins = [], circle, trail = [], draggable, bounds, height } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(320);
  const projection = project(bounds, width, height);
  const cellM = roundLength(LARGEST_CELL * projection.metresPerDp);
  const cell = cellM / projection.metresPerDp;
  const circleCentre = circle && projection.toScreen(circle);

  return (
    <View
      style={[styles.plot, { height }]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={gridPath(width, height, cell)} stroke={palette.edge} />
        {circleCentre && (
          <Circle
            cx={circleCentre.x}
            cy={circleCentre.y}
            r={circle.radiusM / projection.metresPerDp}
            fill={palette.tones.info.solid}
            fillOpacity={0.12}
            stroke={palette.tones.info.solid}
            strokeWidth={1.5}
          />
        )}
        {trail.length > 1 && (
          <Polyline
            points={trail.map(projection.toScreen).flatMap(({ x, y }) => [x, y])}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <View aria-hidden style={[styles.scale, { minWidth: cell }]}>
        <AppText variant="caption">{distanceText(cellM)}</AppText>
        <View style={[styles.scaleBar, { width: cell }]} />
      </View>
      <AppText aria-hidden variant="caption" style={styles.north}>
        ↑ N
      </AppText>
      {pins.map((pin, index) => (
        <FixedPin
          key={pin.id}
          pin={pin}
          number={pins.length > 1 ? index + 1 : undefined}
          tone={draggable ? 'info' : 'accent'}
          projection={projection}
        />
      ))}
      {draggable && <MovablePin pin={draggable} projection={projection} />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  plot: { backgroundColor: palette.page, overflow: 'hidden' },
  scale: { position: 'absolute', left: space.md, bottom: space.md },
  scaleBar: { height: 2, backgroundColor: palette.ink },
  north: { position: 'absolute', right: space.md, top: space.sm },
}));
