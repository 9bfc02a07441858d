import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

export interface TextFile {
  name: string;
  type: string;
  text: string;
}

export type ExportOutcome = 'saved' | 'shared' | 'dismissed';

/** The file stays in the cache, since the receiving app may read it after the sheet has closed. */
export async function exportFile({ name, type, text }: TextFile): Promise<ExportOutcome> {
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, text);
  const { success } = await Share.open({ url: `file://${path}`, type, failOnCancel: false });
  return success ? 'shared' : 'dismissed';
}
