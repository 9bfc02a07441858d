import { openDB, type IDBPDatabase } from 'idb';
import { newId } from './ids';
import type { CapturedPhoto, PhotoStore } from './types';

const PHOTOS = 'photos';
type PhotoDatabase = IDBPDatabase<{ photos: { key: [string, string]; value: Blob } }>;

let opening: Promise<PhotoDatabase> | undefined;
const previews = new Map<string, string>();

function database(): Promise<PhotoDatabase> {
  opening ??= openDB('workforce-photos', 1, {
    upgrade: (db: PhotoDatabase) => {
      db.createObjectStore(PHOTOS);
    },
  });
  return opening;
}

async function read(accountKey: string, photoId: string): Promise<Blob | undefined> {
  return (await database()).get(PHOTOS, [accountKey, photoId]);
}

export const photoStore: PhotoStore = {
  async keep(accountKey: string, photo: CapturedPhoto): Promise<string> {
    const blob = await (await fetch(photo.uri)).blob();
    const photoId = newId();
    await (await database()).put(PHOTOS, blob, [accountKey, photoId]);
    return photoId;
  },

  async previewUri(accountKey: string, photoId: string): Promise<string | null> {
    const blob = await read(accountKey, photoId);
    if (!blob) {
      return null;
    }
    const uri = previews.get(photoId) ?? URL.createObjectURL(blob);
    previews.set(photoId, uri);
    return uri;
  },

  async formData(accountKey: string, photoId: string): Promise<FormData | null> {
    const blob = await read(accountKey, photoId);
    if (!blob) {
      return null;
    }
    const form = new FormData();
    form.append('file', blob, photoId);
    return form;
  },

  async remove(accountKey: string, photoId: string): Promise<void> {
    await (await database()).delete(PHOTOS, [accountKey, photoId]);
    URL.revokeObjectURL(previews.get(photoId) ?? '');
    previews.delete(photoId);
  },
};
