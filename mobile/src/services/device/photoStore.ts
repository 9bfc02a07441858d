import { Dirs, FileSystem } from 'react-native-file-access';
import { newId } from './ids';
import type { CapturedPhoto, PhotoStore } from './types';

export type { CapturedPhoto } from './types';

const FILE_SCHEME = 'file://';

// Worked out at each use: iOS moves an app's folder when the app is updated.
function folderOf(accountKey: string): string {
  return `${Dirs.DocumentDir}/photos/${accountKey.replace(/[^\w-]/g, '_')}`;
}

function pathOf(accountKey: string, photoId: string): string {
  return `${folderOf(accountKey)}/${photoId}.jpg`;
}

async function previewUri(accountKey: string, photoId: string): Promise<string | null> {
  const path = pathOf(accountKey, photoId);
  return (await FileSystem.exists(path)) ? FILE_SCHEME + path : null;
}

export const photoStore: PhotoStore = {
  previewUri,

  /** Copies, so that a draft whose save fails further on still has its photos. */
  async keep(accountKey: string, photo: CapturedPhoto): Promise<string> {
    const folder = folderOf(accountKey);
    await FileSystem.mkdir(folder).catch(async (error: unknown) => {
      // Android refuses to make a folder that is already there.
      if (!(await FileSystem.exists(folder))) {
        throw error;
      }
    });
    const photoId = newId();
    await FileSystem.cp(photo.uri.replace(FILE_SCHEME, ''), pathOf(accountKey, photoId));
    return photoId;
  },

  async formData(accountKey: string, photoId: string): Promise<FormData | null> {
    const uri = await previewUri(accountKey, photoId);
    if (!uri) {
      return null;
    }
    const form = new FormData();
    // React Native streams the file that this names; the browser's typings know only blobs.
    const file = { uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
    form.append('file', file as unknown as Blob);
    return form;
  },

  async remove(accountKey: string, photoId: string): Promise<void> {
    const path = pathOf(accountKey, photoId);
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },
};
