import { distanceText, type FencePoint } from '@workforce/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { AppText, Icon, Panel, Row, useOrgTime } from '../../../shared';
import { space, usePalette, type Tone } from '../../../theme';

const HEIGHT = 168;
const INSET = 8;
/** Keeps the inside of the work area visible however far away the person went. */
const INSIDE_HEIGHT = 40;
const EDGE_Y = HEIGHT - INSIDE_HEIGHT;

const VERDICTS: Record<FencePoint['verdict'], { label: string; tone: Tone; hollow: boolean }> = {
  inside: { label: 'Inside', tone: 'success', hollow: false },
  outside: { label: 'Outside', tone: 'accent', hollow: false },
  doubtful: { label: 'Too rough to count', tone: 'neutral', hollow: true },
  visit: { label: 'During a visit', tone: 'info', hollow: true },
};

interface Props {
  /** In time order, and not empty. */
  points: FencePoint[];
  radiusM: number;
  startAt: string;
}

/** Each ping's distance beyond the edge of the work area, over time. */
export function FencePlot({ points, radiusM, startAt }: Props): ReactElement {
  const palette = usePalette();
  const { time } = useOrgTime();
  const [width, setWidth] = useState(280);

  const times = points.map(point => Date.parse(point.at));
  const [from, to] = [Math.min(Date.parse(startAt), ...times), Math.max(...times)];
  const farthestM = Math.max(0, ...points.map(point => point.beyondM));
  const topM = Math.max(farthestM, radiusM);
  const x = ({ at }: FencePoint): number =>
    INSET + ((Date.parse(at) - from) / Math.max(to - from, 1)) * (width - 2 * INSET);
  const y = ({ beyondM }: FencePoint): number =>
    EDGE_Y -
    (beyondM > 0
      ? (beyondM / topM) * (EDGE_Y - INSET)
      : (beyondM / radiusM) * (INSIDE_HEIGHT - INSET));

  const counted = points.filter(point => point.counted);
  const [first, last] = [counted[0], counted[counted.length - 1]];
  const outside = points.filter(point => point.verdict === 'outside').length;
  const summary =
    `${outside} of ${points.length} pings were outside the work area.` +
    (farthestM > 0 ? ` The farthest was ${distanceText(farthestM)} beyond its edge.` : '');

  return (
    <Panel>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          <AppText variant="caption" tone="muted" style={styles.top} maxFontSizeMultiplier={1.2}>
            {distanceText(topM)}
          </AppText>
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            Edge
          </AppText>
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          <View accessible role="img" aria-label="Distance from the work area over time">
            <Svg width={width} height={HEIGHT}>
              <Rect
                y={EDGE_Y}
                width={width}
                height={INSIDE_HEIGHT}
                fill={palette.tones.success.fill}
              />
              {first && last && (
                <Rect
                  x={x(first)}
                  width={x(last) - x(first)}
                  height={EDGE_Y}
                  fill={palette.tones.warning.fill}
                />
              )}
              <Line x2={width} y1={INSET} y2={INSET} stroke={palette.edge} />
              <Line
                x2={width}
                y1={EDGE_Y}
                y2={EDGE_Y}
                stroke={palette.tones.success.ink}
                strokeDasharray="4 3"
              />
              <Polyline
                points={points.flatMap(point => [x(point), y(point)])}
                fill="none"
                stroke={palette.fieldEdge}
              />
              {points.map((point, index) => {
                const { tone, hollow } = VERDICTS[point.verdict];
                const { ink } = palette.tones[tone];
                const r = points.length > 60 ? 1.5 : 3;
                return (
                  <Circle
                    key={index}
                    cx={x(point)}
                    cy={y(point)}
                    r={r}
                    stroke={ink}
                    fill={hollow ? palette.card : ink}
                  />
                );
              })}
            </Svg>
          </View>
          <Row spread wrap>
            <AppText variant="caption" tone="muted">
              {time(from)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {time(to)}
            </AppText>
          </Row>
        </View>
      </View>
      <Row wrap gap="md">
        {Object.entries(VERDICTS)
          .filter(([verdict]) => points.some(point => point.verdict === verdict))
          .map(([verdict, { label, tone, hollow }]) => (
            <Row key={verdict} gap="xs">
              <Icon name={hollow ? 'circle-outline' : 'circle'} size={12} tone={tone} />
              <AppText variant="meta">{label}</AppText>
            </Row>
          ))}
      </Row>
      <AppText variant="meta">
        {summary}
        {first &&
          last &&
          ` The shaded stretch, ${time(first.at)} to ${time(last.at)}, stopped duty.`}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xs },
  axis: { height: EDGE_Y + INSET, alignItems: 'flex-end' },
  top: { flex: 1 },
  plot: { flex: 1, minWidth: 0, gap: space.xs, overflow: 'hidden' },
});
