import fs from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Organisation, Page } from '@workforce/domain';
import type { OrganisationEntry } from '../db';
import { callServer } from './operatorClient';
import { printable } from './organisations';

export const archiveName = (orgId: string): string => `${orgId}.jsonl.gz`;

/** The file gets its name only once it is whole, so a broken run never spoils an older archive. */
export async function exportTo(
  url: string | undefined,
  orgId: string,
  file: string,
): Promise<void> {
  const draft = `${file}.part`;
  try {
    const archive = await callServer<Readable>(url, {
      url: `/${encodeURIComponent(orgId)}/export`,
      responseType: 'stream',
    });
    await pipeline(archive, fs.createWriteStream(draft, { mode: 0o600, flush: true }));
    fs.renameSync(draft, file);
  } finally {
    fs.rmSync(draft, { force: true });
  }
  console.log(`Wrote ${file}`);
}

/** One failure does not stop the rest, but it fails the command. */
async function eachOf(names: string[], work: (name: string) => Promise<void>): Promise<void> {
  for (const name of names) {
    await work(name).catch((error: Error) => {
      console.error(`${name}: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

export function restoreFrom(url: string | undefined, files: string[]): Promise<void> {
  return eachOf(files, async file => {
    if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile()) {
      throw new Error('No such file');
    }
    const { name, id } = await callServer<Organisation>(url, {
      method: 'POST',
      url: '/restore',
      headers: { 'content-type': 'application/octet-stream' },
      data: fs.createReadStream(file),
    });
    console.log(`Restored ${printable(name)} (${id})`);
  });
}

export async function backUp(url: string | undefined, folder: string): Promise<void> {
  const { items } = await callServer<Page<OrganisationEntry>>(url, {});
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  await eachOf(
    items.map(({ id }) => id),
    id => exportTo(url, id, path.join(folder, archiveName(id))),
  );
}
