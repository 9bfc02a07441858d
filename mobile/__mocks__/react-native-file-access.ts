import { storage } from '../test/phone/storage';

const { state } = storage;

export const Dirs = { DocumentDir: '/app/files', CacheDir: '/app/cache' };

export const FileSystem = {
  exists: async (path: string) => state.files.has(path) || state.folders.has(path),

  async mkdir(path: string) {
    if (state.folders.has(path)) {
      throw new Error(`'${path}' already exists.`);
    }
    state.folders.add(path);
    return path;
  },

  async cp(source: string, target: string) {
    storage.assertWritable();
    const content = state.files.get(source);
    if (content === undefined || !state.folders.has(target.replace(/\/[^/]*$/, ''))) {
      throw new Error('open failed: ENOENT (No such file or directory)');
    }
    state.files.set(target, content);
  },

  async writeFile(path: string, content: string) {
    storage.assertWritable();
    state.files.set(path, content);
  },

  async unlink(path: string) {
    if (!state.files.delete(path)) {
      throw new Error(`Failed to unlink '${path}'.`);
    }
  },
};
