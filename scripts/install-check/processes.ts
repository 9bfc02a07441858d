import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const CHECKOUT = path.resolve(import.meta.dirname, '../..');

/** As a newcomer's shell has it: nothing of this checkout or of the npm run that started us. */
const CLEAN_ENV: NodeJS.ProcessEnv = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(package|lifecycle|command|config_local_prefix)|NODE_(PATH|OPTIONS)|DATA|APP_DIR)/.test(
          name,
        ),
    ),
  ),
  PATH: process.env.PATH?.split(path.delimiter)
    .filter(folder => !folder.startsWith(CHECKOUT))
    .join(path.delimiter),
};

export function run(cwd: string, command: string[], env: NodeJS.ProcessEnv = {}): string {
  return execFileSync(command[0]!, command.slice(1), {
    cwd,
    env: { ...CLEAN_ENV, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

export function cloneCheckout(target: string): void {
  run(CHECKOUT, ['git', 'clone', '--quiet', '.', target]);
}

export interface Serving {
  url: string;
  /** All that the command printed up to the address. */
  output: string;
}

/** Runs work against a command that serves, and then stops it as Ctrl-C would. */
export async function whileServing(
  cwd: string,
  command: string[],
  env: NodeJS.ProcessEnv,
  work: (serving: Serving) => Promise<void>,
): Promise<void> {
  const child = spawn(command[0]!, command.slice(1), {
    cwd,
    env: { ...CLEAN_ENV, PORT: '0', ...env },
    detached: true,
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer): void => {
      output += chunk;
      const address = /serving at (\S+)\n/.exec(output)?.[1];
      if (address) {
        resolve(address);
      }
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(() => reject(new Error(`${command.join(' ')} ended:\n${output}`)), reject);
  });
  try {
    await work({ url, output });
  } finally {
    process.kill(-child.pid!, 'SIGINT');
    await closed;
  }
}
