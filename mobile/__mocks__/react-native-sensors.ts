import type { Vector3 } from '@workforce/domain';
import { Platform } from 'react-native';
import { lasting } from '../test/phone/lasting';

type SensorName = 'accelerometer' | 'magnetometer';

interface Observer {
  next: (data: Vector3 & { timestamp: number }) => void;
  error: (message: string) => void;
}

const { observers, missing } = lasting('sensors', () => ({
  observers: { accelerometer: new Set<Observer>(), magnetometer: new Set<Observer>() },
  missing: new Set<SensorName>(),
})).state;

/** As in the library, availability is learnt after subscribing, and its error is bare text. */
function sensor(name: SensorName): { subscribe: (o: Observer) => { unsubscribe: () => void } } {
  return {
    subscribe(observer) {
      let closed = false;
      Promise.resolve().then(() => {
        if (closed) {
          return;
        }
        if (missing.has(name)) {
          observer.error(`Sensor ${name} is not available`);
        } else {
          observers[name].add(observer);
        }
      });
      return {
        unsubscribe() {
          closed = true;
          observers[name].delete(observer);
        },
      };
    },
  };
}

export const accelerometer = sensor('accelerometer');
export const magnetometer = sensor('magnetometer');
export function setUpdateIntervalForType(): void {}

export const fakeSensors = {
  reset(): void {
    missing.clear();
  },
  remove(name: SensorName): void {
    missing.add(name);
  },
  running: (): number => observers.accelerometer.size + observers.magnetometer.size,
  /** One reading of each. Android gives m/s² away from the ground; iOS gives g towards it. */
  emit({ up, field }: { up: Vector3; field: Vector3 }): void {
    const unit = Platform.OS === 'ios' ? -1 : 9.81;
    const timestamp = Date.now();
    const acceleration = { x: up.x * unit, y: up.y * unit, z: up.z * unit, timestamp };
    observers.accelerometer.forEach(observer => observer.next(acceleration));
    observers.magnetometer.forEach(observer => observer.next({ ...field, timestamp }));
  },
};
