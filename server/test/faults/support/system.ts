import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { newFolder } from './store';

const IS_ROOT = process.getuid?.() === 0;
const DEBIAN = '/usr/lib/postgresql';

const run = ([command, ...args]: string[], cwd?: string) =>
  promisify(execFile)(command!, args, { cwd });
const runAsRoot = (command: string[]) => run(IS_ROOT ? command : ['sudo', '-n', ...command]);

/** A file system of its own, which a test can fill to the last byte. */
export async function mountSmallDisk() {
  const folder = newFolder();
  await runAsRoot(['mount', '-t', 'tmpfs', '-o', 'size=160m,mode=1777', 'tmpfs', folder]);
  onTestFinished(() => runAsRoot(['umount', '--lazy', folder]).then(() => undefined));
  const filler = path.join(folder, 'filler');
  return {
    folder,
    fill() {
      try {
        for (;;) {
          fs.appendFileSync(filler, Buffer.alloc(2 ** 20));
        }
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') {
          throw error;
        }
      }
    },
    free: () => fs.rmSync(filler),
  };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  probe.close();
  return port;
}

/** A PostgreSQL server of the test's own, set up as the operators' page says. */
export async function startPostgres(folder = newFolder()) {
  const version = Math.max(...fs.readdirSync(DEBIAN).map(Number));
  const port = String(await freePort());
  fs.chmodSync(folder, 0o1777);
  // PostgreSQL refuses to run as root.
  const asOwner = IS_ROOT ? ['runuser', '-u', 'postgres', '--'] : [];
  const tool = (name: string, ...args: string[]) =>
    run([...asOwner, `${DEBIAN}/${version}/bin/${name}`, ...args], folder);
  const options = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const start = () => tool('pg_ctl', 'start', '-D', 'data', '-l', '/dev/null', '-o', options);
  const stop = (mode: string) => tool('pg_ctl', 'stop', '-D', 'data', '-m', mode);
  const administer = (...commands: string[]) =>
    tool(
      'psql',
      '-h',
      folder,
      '-p',
      port,
      '-U',
      'postgres',
      '-v',
      'ON_ERROR_STOP=1',
      ...commands.flatMap(text => ['-c', text]),
    );

  await tool(
    'initdb',
    ...'-D data -U postgres -E UTF8 --no-locale --no-sync --wal-segsize=1'.split(' '),
    '--auth-local=trust',
    '--auth-host=scram-sha-256',
  );
  await start();
  // It may have stopped by itself.
  const halt = () =>
    stop('immediate').then(
      () => undefined,
      () => undefined,
    );
  onTestFinished(halt);
  return {
    start,
    stop,
    halt,
    administer,
    urlOf: (user: string) => `postgres://${user}:secret@127.0.0.1:${port}/workforce`,
  };
}

export const SET_UP = [
  `create role workforce login password 'secret'`,
  'create database workforce owner workforce',
  'revoke connect on database workforce from public',
];

export const WORKING_ROLES = [
  'create role workforce_tenant nologin',
  'create role workforce_crossing nologin',
  'grant workforce_tenant, workforce_crossing to workforce',
];
