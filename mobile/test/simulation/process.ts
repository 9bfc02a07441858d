import * as domain from '@workforce/domain';
import axios from 'axios';
import { build } from 'esbuild';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as zod from 'zod';
import type * as services from './services';

export type Services = typeof services;

const nodeRequire = createRequire(import.meta.url);

/** Loaded once for all processes: they hold no state and set no timer. */
const shared: Record<string, unknown> = {
  '@workforce/domain': domain,
  axios,
  zod,
  react: nodeRequire('react'),
  'react-native': { Platform: { OS: 'android' } },
  'react-redux': nodeRequire('react-redux'),
};

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('services.ts', import.meta.url))],
  bundle: true,
  write: false,
  format: 'cjs',
  external: Object.keys(shared),
  define: { 'process.env.NODE_ENV': '"production"' },
  plugins: [
    {
      name: 'device',
      setup: bundler =>
        bundler.onResolve({ filter: /^\..*\/(device\/\w+|config)$/ }, ({ path }) => ({
          path: `device:${basename(path)}`,
          external: true,
        })),
    },
  ],
});

// eslint-disable-next-line no-new-func -- each call must give the app fresh module state
const load = new Function(
  ...['module', 'require', 'Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  outputFiles[0]!.text,
);

type SetTimer = (callback: (value: unknown) => void, ms: number, value?: unknown) => unknown;

export interface Timers {
  once: SetTimer;
  every: SetTimer;
  clear(timer: unknown): void;
}

/** Starts the app's code afresh, as a launch does, on the given adapters, clock and timers. */
export function startProcess(device: object, now: () => number, timers: Timers): Services {
  class PhoneDate extends Date {
    static now = now;
    constructor(time: number | string = now()) {
      super(time);
    }
  }
  const module = { exports: {} };
  const resolve = (name: string) => (name.startsWith('device:') ? device : shared[name]);
  load(module, resolve, PhoneDate, timers.once, timers.clear, timers.every, timers.clear);
  return module.exports as Services;
}
