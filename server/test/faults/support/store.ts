import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { POSTGRES_URL, SOURCE_COMMAND, createDatabase, spawnServer } from '../../support';

export function newFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'workforce-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for an empty store that outlives a server: a folder, or a PostgreSQL database. */
export async function newStore(): Promise<NodeJS.ProcessEnv> {
  if (!POSTGRES_URL) {
    return { DATA_DIR: newFolder() };
  }
  const { url, drop } = await createDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

/** SERVER_SCRIPT=dist/server/main.js tests the build, which also starts faster. */
export const COMMAND = process.env.SERVER_SCRIPT ? [process.env.SERVER_SCRIPT] : SOURCE_COMMAND;

const NO_BUDGET = { ACCOUNT_REQUESTS_PER_MINUTE: '1e9', ORGANISATION_REQUESTS_PER_MINUTE: '1e9' };

/** A server process that does not outlive the test. */
export async function serve(env: NodeJS.ProcessEnv, nodeFlags: string[] = []) {
  const server = await spawnServer({ ...NO_BUDGET, ...env }, [...nodeFlags, ...COMMAND]);
  let errors = '';
  server.child.stderr.on('data', chunk => (errors += chunk));
  const closed = new Promise<number | null>(resolve => server.child.once('close', resolve));
  onTestFinished(() => server.stop('SIGKILL').then(() => undefined));
  return { ...server, ended: () => closed.then(code => ({ code, errors })) };
}
