import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Blob>;
}

/** Android answers a content:// address with no HTTP status, which `fetch` cannot represent. */
function readBlob(uri: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const reading = new XMLHttpRequest();
    reading.responseType = 'blob';
    reading.onload = (): void => resolve(reading.response);
    reading.onerror = (): void => reject(new Error('The file cannot be read'));
    reading.open('GET', uri);
    reading.send();
  });
}

/** Null when the person backs out. Any file may be picked, as phones give CSV many different types. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick();
    return { name: name ?? 'File', size: size ?? 0, read: () => readBlob(uri) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
