import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { startCrew } from './support/crew';
import { newFolder, serve } from './support/store';

const PRELOAD = ['--import', new URL('./support/failingDisk.mjs', import.meta.url).href];

test.each([
  ['writeSync', 'ENOSPC', /could not write .*No space left on device/],
  ['fsyncSync', 'EIO', /could not fsync .*I\/O error/],
])(
  'when %s fails with %s the embedded engine refuses, exits, and recovers at the next start',
  async (FAULT_CALL, FAULT_CODE, reason) => {
    const DATA_DIR = newFolder();
    const FAULT_FLAG = path.join(DATA_DIR, 'failing');
    const env = { DATA_DIR, FAULT_FLAG, FAULT_CALL, FAULT_CODE };
    const server = await serve(env, PRELOAD);
    const crew = await startCrew(server.url);
    await crew.sees('acknowledged', 30);

    fs.writeFileSync(FAULT_FLAG, '');
    const { code, errors } = await server.ended();
    expect(errors).toMatch(reason);
    expect(code).toBe(1);
    expect(crew.counts.unavailable).toBeGreaterThan(0);
    await expect(serve(env, PRELOAD)).rejects.toThrow('The embedded database stopped: could not');

    fs.rmSync(FAULT_FLAG);
    crew.moveTo((await serve(env, PRELOAD)).url);
    await crew.sees('acknowledged', 30);
    await crew.expectNothingLost();
  },
);
