import { useRef, useState, type ReactElement } from 'react';
import { Platform, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import type { DraggablePin, MapPin } from '../../services/device/types';
import { themedStyles, touchTarget, type Tone } from '../../theme';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { shifted, tidied, type Projection } from './framing';

const ICON_SIZE = 36;
/** From the top of a pin's touch target down to its point. */
const TIP = 39;
const STILL = { x: 0, y: 0 };
// A browser would scroll the page, or select the icon as text, in place of dragging.
const holdsTouches = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } as object,
});

function standingAt({ x, y }: { x: number; y: number }): ViewStyle {
  return { left: x - touchTarget / 2, top: y - TIP };
}

interface FixedProps {
  pin: MapPin;
  /** Ties the pin to its line in the list under the plot. */
  number?: number;
  tone: Tone;
  projection: Projection;
}

export function FixedPin({ pin, number, tone, projection }: FixedProps): ReactElement {
  const styles = useStyles();
  const style = [styles.pin, standingAt(projection.toScreen(pin))];
  const name = `Pin${number === undefined ? '' : ` ${number}`}: ${pin.label}`;
  const drawing = (
    <>
      <Icon name="map-marker" size={ICON_SIZE} tone={tone} />
      {number !== undefined && (
        <View aria-hidden style={styles.number}>
          <AppText variant="caption" allowFontScaling={false}>
            {number}
          </AppText>
        </View>
      )}
    </>
  );
  return pin.onPress ? (
    <Touchable aria-label={name} onPress={() => pin.onPress?.()} style={style}>
      {drawing}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={name} style={style}>
      {drawing}
    </View>
  );
}

interface MovableProps {
  pin: DraggablePin;
  projection: Projection;
}

export function MovablePin({ pin, projection }: MovableProps): ReactElement {
  const styles = useStyles();
  const grabbedAt = useRef(STILL);
  const [drag, setDrag] = useState(STILL);
  const { x, y } = projection.toScreen(pin);

  const travel = ({ nativeEvent }: GestureResponderEvent): typeof STILL => ({
    x: nativeEvent.pageX - grabbedAt.current.x,
    y: nativeEvent.pageY - grabbedAt.current.y,
  });

  function grab({ nativeEvent }: GestureResponderEvent): boolean {
    grabbedAt.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    // Keeps Android's scroll view from taking the gesture.
    return true;
  }

  function drop(event: GestureResponderEvent): void {
    const moved = travel(event);
    const { metresPerDp } = projection;
    setDrag(STILL);
    if (moved.x !== 0 || moved.y !== 0) {
      pin.onMove(tidied(shifted(pin, moved.x * metresPerDp, -moved.y * metresPerDp)));
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={pin.label}
      style={[styles.pin, holdsTouches, standingAt({ x: x + drag.x, y: y + drag.y })]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={event => setDrag(travel(event))}
      onResponderRelease={drop}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setDrag(STILL)}
    >
      <Icon name="map-marker" size={ICON_SIZE} tone="accent" />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pin: {
    position: 'absolute',
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: {
    position: 'absolute',
    top: 11,
    minWidth: 17,
    borderRadius: 9,
    alignItems: 'center',
    backgroundColor: palette.card,
  },
}));
