import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { captures, mobile, packages, reactNative, run, type Platform } from './workspace';

const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

export interface Bundle {
  file: string;
  /** Every npm package that has code in the bundle. */
  packages: Set<string>;
}

async function metro(platform: Platform, folder: string, serverUrl: string): Promise<string> {
  const settings = path.join(folder, 'settings.json');
  const file = path.join(folder, `${platform}.bundle`);
  writeFileSync(settings, JSON.stringify({ serverUrl }));
  // Gradle and Xcode leave minifying to Hermes too.
  const flags = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--max-workers',
    '2',
  ];
  const files = [
    '--entry-file',
    'index.js',
    '--bundle-output',
    file,
    '--sourcemap-output',
    `${file}.map`,
  ];
  await reactNative(['bundle', ...flags, ...files], { PHONE_SETTINGS: settings });
  return file;
}

export async function bundleRelease(platform: Platform, folder: string): Promise<Bundle> {
  const serverUrl = 'https://workforce.example';
  const file = await metro(platform, folder, serverUrl);
  assert.ok(
    readFileSync(file, 'utf8').includes(serverUrl),
    'The server address is not in the bundle',
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const paths = sources.map(source => source.replaceAll(path.sep, '/'));
  const strays = paths.filter(
    source => path.resolve(source).startsWith(mobile) && /\.web\.|\.test\.|__mocks__/.test(source),
  );
  assert.deepEqual(strays, [], 'Browser or test code is in the bundle');
  const names = captures(paths.join('\n'), /.*node_modules\/((?:@[^/]+\/)?[^/]+)/g);
  return { file, packages: new Set(names) };
}

export async function checkPlainHttpIsRefused(folder: string): Promise<void> {
  await assert.rejects(metro('android', folder, 'http://workforce.example'), /needs an https:/);
}

/** Returns the size of the bytecode. */
export async function compileWithHermes({ file }: Bundle): Promise<number> {
  const build = HERMES_BUILDS[process.platform] ?? 'linux64-bin';
  const hermesc = path.join(packages, 'hermes-compiler/hermesc', build, 'hermesc');
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
  return statSync(`${file}.hbc`).size;
}
