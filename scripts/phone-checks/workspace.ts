import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const root = path.resolve(import.meta.dirname, '../..');
export const mobile = path.join(root, 'mobile');
export const packages = path.join(root, 'node_modules');

export const readMobile = (file: string): string => readFileSync(path.join(mobile, file), 'utf8');

export async function run(
  command: string,
  args: string[],
  options: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: options.cwd ?? mobile,
    env: { ...process.env, ...options.env },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function reactNative(args: string[], env?: NodeJS.ProcessEnv): Promise<string> {
  return run(process.execPath, [path.join(packages, 'react-native/cli.js'), ...args], { env });
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}
