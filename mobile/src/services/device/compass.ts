import { COMPASS_INTERVAL_MS } from '@workforce/domain';
import type { CompassSample, Vector3 } from '@workforce/domain';
import { Platform } from 'react-native';
import { accelerometer, magnetometer, setUpdateIntervalForType } from 'react-native-sensors';

/** Reports samples until the returned function is called, or that there is no compass. */
export function watchCompass(
  onSample: (sample: CompassSample) => void,
  onMissing: (reason: 'no_sensor' | 'needs_phone') => void,
): () => void {
  // At rest, Android's accelerometer points away from the ground and iOS's points at it.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  const error = (): void => onMissing('no_sensor');
  let up: Vector3 | undefined;

  setUpdateIntervalForType('accelerometer', COMPASS_INTERVAL_MS);
  setUpdateIntervalForType('magnetometer', COMPASS_INTERVAL_MS);
  const subscriptions = [
    accelerometer.subscribe({
      next: ({ x, y, z }) => {
        up = { x: x * sign, y: y * sign, z: z * sign };
      },
      error,
    }),
    magnetometer.subscribe({ next: field => up && onSample({ up, field }), error }),
  ];
  return () => subscriptions.forEach(subscription => subscription.unsubscribe());
}
