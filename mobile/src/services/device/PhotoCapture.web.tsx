import { useEffect, useEffectEvent } from 'react';
import type { PhotoCaptureProps } from './types';

/** The browser's own chooser, which on a phone offers the camera. */
export function PhotoCapture({ visible, onCapture, onClose }: PhotoCaptureProps): null {
  const finish = useEffectEvent((file: File | undefined): void => {
    if (file) {
      onCapture({ uri: URL.createObjectURL(file) });
    }
    onClose();
  });

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/jpeg,image/png,image/webp', hidden: true });
    input.addEventListener('change', () => finish(input.files?.[0]));
    input.addEventListener('cancel', () => finish(undefined));
    document.body.append(input);
    input.click();
    return () => input.remove();
  }, [visible]);

  return null;
}
