import { useFocusEffect } from '@react-navigation/native';
import { createCompassFilter, earthFieldAt, turnBetween } from '@workforce/domain';
import type { Point } from '@workforce/domain';
import { useCallback, useEffect, useState } from 'react';
import { Animated, AppState, Easing } from 'react-native';
import { watchCompass } from '../../../services/device/compass';

/** Longer than the gap between samples, so the needle never rests between two. */
const GLIDE_MS = 120;
const FIRST_SAMPLE_MS = 3000;

export type CompassStatus = 'starting' | 'steady' | 'unreliable' | 'no_sensor' | 'needs_phone';

export interface Compass {
  status: CompassStatus;
  /** Degrees from true north. It runs on past 360, so that crossing north is a short turn. */
  heading: Animated.Value;
}

/** Samples move the needle directly; only a change of status renders. */
export function useCompass(point: Point): Compass {
  const [status, setStatus] = useState<CompassStatus>('starting');
  const [heading] = useState(() => new Animated.Value(0));
  const [hidden, setHidden] = useState(false);

  // The duty service keeps the app alive in a pocket, where the sensors would drain the battery.
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => setHidden(state === 'background'));
    return () => watch.remove();
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (hidden) {
        return undefined;
      }
      const filter = createCompassFilter(earthFieldAt(point, Date.now()));
      const silence = setTimeout(
        () => setStatus(old => (old === 'starting' ? 'no_sensor' : old)),
        FIRST_SAMPLE_MS,
      );
      let shown: number | undefined;

      const stop = watchCompass(sample => {
        const reading = filter(sample);
        if (shown === undefined) {
          shown = reading.heading;
          heading.setValue(shown);
        } else {
          shown += turnBetween(shown, reading.heading);
          Animated.timing(heading, {
            toValue: shown,
            duration: GLIDE_MS,
            easing: Easing.linear,
            useNativeDriver: true,
          }).start();
        }
        setStatus(reading.reliable ? 'steady' : 'unreliable');
      }, setStatus);

      return () => {
        clearTimeout(silence);
        stop();
      };
    }, [point, heading, hidden]),
  );

  return { status, heading };
}
