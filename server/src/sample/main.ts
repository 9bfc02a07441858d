import fs from 'node:fs';
import path from 'node:path';
import { listen, openServer } from '../cli/serve';
import { lockFolder } from '../db/engines/folderLock';
import { newPassword } from '../http/tokens';
import { type Settings, ensureOperatorToken, readSettings } from '../settings';
import { describeSampleSignIns, renewSampleVisits, seedSampleData } from '.';

/** Never DATA_DIR or DATABASE_URL: sample accounts must not land among real ones. */
const FOLDER = 'sample-data';
const PASSWORD_FILE = path.join(FOLDER, 'sample-password');

/** The password is written last, so a database without one was never finished. */
async function createSample(settings: Settings): Promise<void> {
  console.log('Creating the sample ISPs…');
  fs.mkdirSync(FOLDER, { recursive: true, mode: 0o700 });
  const unlock = lockFolder(FOLDER);
  fs.rmSync(path.join(FOLDER, 'database'), { recursive: true, force: true });
  unlock();
  const password = newPassword();
  const server = await openServer(settings, true);
  try {
    await seedSampleData(server, { operatorToken: ensureOperatorToken(settings), password });
    fs.writeFileSync(PASSWORD_FILE, password, { mode: 0o600, flush: true });
  } finally {
    await server.close();
  }
}

async function start(): Promise<void> {
  const fixed = { DATA_DIR: FOLDER, DATABASE_URL: '', HOST: '127.0.0.1' };
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env, ...fixed });
  if (!fs.existsSync(PASSWORD_FILE)) {
    await createSample(settings);
  }
  console.log('Starting the server…');
  const password = fs.readFileSync(PASSWORD_FILE, 'utf8');
  const server = await openServer(settings, true);
  await renewSampleVisits(server, password).catch(() =>
    console.log(`A sample account has been changed. Delete ${FOLDER} to start afresh.`),
  );
  const address = await listen(server, settings);
  console.log(
    `\n${describeSampleSignIns(password)}\n\nISP Field Workforce is serving at ${address}`,
  );
}

await start().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
