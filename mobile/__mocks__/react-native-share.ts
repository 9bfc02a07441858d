import { storage } from '../test/phone/storage';

export default {
  /** The library's file provider reaches the cache folder only. Closing the sheet is no error. */
  open: jest.fn(async ({ url }: { url: string }) => {
    const path = url.replace(/^file:\/\//, '');
    if (!url.startsWith('file:///app/cache/') || !storage.state.files.has(path)) {
      throw new Error(`Cannot share ${url}`);
    }
    return { success: true, message: '' };
  }),
};
