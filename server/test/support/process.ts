import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { OPERATOR_TOKEN } from './isp';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Node's arguments for the `isp-workforce` command, from source and as built. */
export const SOURCE_COMMAND = ['--import', 'tsx', 'server/src/cli/main.ts'];
export const BUILT_COMMAND = ['dist/server/main.js'];

export function spawnCommand(args: string[], env: NodeJS.ProcessEnv, command = SOURCE_COMMAND) {
  return spawn(process.execPath, [...command, ...args], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, OPERATOR_TOKEN, ...env },
  });
}

/** `isp-workforce serve` in a process of its own. Give it DATA_DIR or DATABASE_URL. */
export async function spawnServer(env: NodeJS.ProcessEnv, command = SOURCE_COMMAND) {
  const child = spawnCommand(['serve'], { PORT: '0', ...env }, command);
  const exited = once(child, 'exit');
  let errors = '';
  child.stderr.on('data', chunk => (errors += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    const lines = createInterface(child.stdout).on('line', line => {
      const address = /serving at (\S+)/.exec(line)?.[1];
      if (address) {
        lines.close();
        child.stdout.resume();
        resolve(address);
      }
    });
    child.once('close', () => reject(new Error(errors)));
  });
  return {
    url,
    child,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}
