import { MAX_PHOTO_MEGAPIXELS, refuse, refusePhoto } from '@workforce/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import type sharp from 'sharp';

const LONGEST_SIDE = 2048;

/** A decoded photo can take hundreds of megabytes, and each waiting one holds its upload. */
const AT_ONCE = 2;
const MAX_WAITING = 24;

const turns = pLimit(AT_ONCE);
/** Each organisation queues by itself first, so its backlog never stands before a neighbour's photo. */
const queues = new Map<string, { limit: LimitFunction; held: number }>();
let held = 0;
let library: Promise<typeof sharp> | undefined;

/** Loaded by the first photo, so a process that gets none never pays for it. */
async function loadLibrary(): Promise<typeof sharp> {
  const { default: loaded } = await import('sharp');
  loaded.cache(false);
  loaded.block({ operation: ['VipsForeignLoad'] });
  loaded.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`),
  });
  return loaded;
}

function unreadable(): never {
  throw refusePhoto.unreadable();
}

async function convert(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) {
    unreadable();
  }
  const open = await (library ??= loadLibrary());
  // Phones write harmless oddities that count as warnings; a cut-off file is still an error.
  const image = open(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw refusePhoto.tooManyPixels();
  }
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(unreadable);
}

/** An upload as an upright JPEG that holds its pixels and nothing else. */
export async function toStoredPhoto(orgId: string, upload: Buffer): Promise<Buffer> {
  const queue = queues.get(orgId) ?? { limit: pLimit(AT_ONCE), held: 0 };
  if (held >= AT_ONCE + MAX_WAITING && queue.held >= AT_ONCE) {
    throw refuse.unavailable();
  }
  queues.set(orgId, queue);
  queue.held += 1;
  held += 1;
  try {
    return await queue.limit(() => turns(convert, upload));
  } finally {
    held -= 1;
    queue.held -= 1;
    if (queue.held === 0) {
      queues.delete(orgId);
    }
  }
}
