import { z } from 'zod';
import { Refusal, idSchema, refuse } from '../common';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 52;

export const photoQuerySchema = z.object({
  /** Becomes the key, which makes the upload safe to repeat. */
  clientId: idSchema.optional(),
});
export const photoReplySchema = z.object({ key: idSchema });

export const refusePhoto = {
  missing: (): Refusal => refuse.malformed('Send the photo as the form field "file"', 'file'),
  tooLarge: (): Refusal => refuse.tooLarge('A photo may be 10 MB at most'),
  tooManyPixels: (): Refusal =>
    refuse.tooLarge(`A photo may have ${MAX_PHOTO_MEGAPIXELS} megapixels at most`),
  unreadable: (): Refusal =>
    new Refusal(422, 'not_a_photo', 'This file is not a whole JPEG, PNG or WebP photo'),
  inUse: (): Refusal =>
    new Refusal(409, 'photo_in_use', 'This photo already belongs to another ticket'),
};
