import type { CompassSample } from '@workforce/domain';

/** Browsers do not give pages the magnetometer. */
export function watchCompass(
  _onSample: (sample: CompassSample) => void,
  onMissing: (reason: 'no_sensor' | 'needs_phone') => void,
): () => void {
  onMissing('needs_phone');
  return () => undefined;
}
