import type { TextPictures } from './types';

export function useTextPictures(): TextPictures {
  return { stage: null, draw: () => Promise.reject(new Error('Printing needs the phone app.')) };
}
