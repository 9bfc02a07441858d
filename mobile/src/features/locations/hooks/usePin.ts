import { type Point, parseCoordinates } from '@workforce/domain';
import { useState } from 'react';
import { location } from '../../../services/device/location';
import { useAccount } from '../../../services/state';
import { coordinatesText } from '../../../shared/location';

export interface Pin {
  placing: boolean;
  /** Null while nothing says where on earth to start. */
  point: Point | null;
  text: string;
  error: string | undefined;
  begin(near: Point | null): Promise<void>;
  end(): void;
  move(to: Point): void;
  type(text: string): void;
  /** The place that the person chose; otherwise null, and `error` says why. */
  take(): Point | null;
}

/** A pin that is dragged or typed. Where it starts is a guess, so it cannot be saved unmoved. */
export function usePin(): Pin {
  const { geofence, samplePosition } = useAccount().organisation;
  const [placing, setPlacing] = useState(false);
  const [point, setPoint] = useState<Point | null>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function set(next: string, to: Point | null): void {
    setText(next);
    setPoint(before => to ?? before);
    setError(undefined);
  }

  return {
    placing,
    point,
    text,
    error,
    async begin(near: Point | null): Promise<void> {
      const start = near ?? (await location.lastKnown()) ?? geofence ?? samplePosition;
      set('', start && { lat: start.lat, lng: start.lng });
      setPlacing(true);
    },
    end: () => setPlacing(false),
    move: to => set(coordinatesText(to), to),
    type: next => set(next, parseCoordinates(next)),
    take(): Point | null {
      const chosen = parseCoordinates(text);
      if (!chosen) {
        setError(
          text === '' && point
            ? "Move the pin to the customer's place first"
            : 'Give the latitude and longitude, like 23.8103, 90.4125',
        );
      }
      return chosen;
    },
  };
}
