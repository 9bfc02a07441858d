import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { usePalette } from '../../../theme';

const TICKS = Array.from({ length: 36 }, (_, i) => i * 10);
const POINTS = ['N', 'E', 'S', 'W'];
const VIEW_BOX = '-150 -150 300 300';

interface Props {
  bearing: number;
  heading: Animated.Value;
}

/** A compass card that turns against the phone, with the needle drawn on it at the bearing. */
export function QiblaDial({ bearing, heading }: Props): ReactElement {
  const { card, edge, fieldEdge, ink, muted, accent } = usePalette();
  const rotate = useMemo(
    () => heading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] }),
    [heading],
  );

  return (
    <View accessible role="img" aria-label="Compass pointing to the Qibla" style={styles.dial}>
      <Svg viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={134} fill={card} stroke={edge} strokeWidth={2} />
        <Path d="M0 -137 L-8 -149 H8 Z" fill={ink} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
        <Svg viewBox={VIEW_BOX}>
          {TICKS.map(angle => (
            <Line
              key={angle}
              y1={-128}
              y2={angle % 30 === 0 ? -117 : -123}
              stroke={fieldEdge}
              strokeWidth={angle % 30 === 0 ? 2 : 1}
              transform={`rotate(${angle})`}
            />
          ))}
          {POINTS.map((letter, quarter) => (
            <Text
              key={letter}
              y={-99}
              fill={quarter === 0 ? ink : muted}
              fontFamily="sans-serif"
              fontSize={16}
              fontWeight="700"
              textAnchor="middle"
              transform={`rotate(${quarter * 90})`}
            >
              {letter}
            </Text>
          ))}
          <G transform={`rotate(${bearing})`}>
            <Path d="M0 -68 L11 0 H-11 Z" fill={accent} />
            <Path d="M0 44 L11 0 H-11 Z" fill={fieldEdge} />
            <Rect x={-10} y={-92} width={20} height={20} rx={2} fill={ink} />
            <Rect x={-10} y={-87} width={20} height={3} fill={card} />
          </G>
          <Circle r={6} fill={card} stroke={ink} strokeWidth={2} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', width: '100%', maxWidth: 340, aspectRatio: 1 },
});
