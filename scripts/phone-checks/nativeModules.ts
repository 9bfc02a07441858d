import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { Bundle } from './bundles';
import { mobile, packages, reactNative, root, run, type Platform } from './workspace';

interface Link {
  sourceDir?: string;
  libraryName?: string;
}

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, Link | null> }>;
}

/** Package name to its native project. */
export type Links = Map<string, Link>;

export async function checkPatches(): Promise<void> {
  const patchPackage = path.join(packages, 'patch-package/index.js');
  await run(process.execPath, [patchPackage, '--error-on-fail', '--error-on-warn'], { cwd: root });
}

export async function autolink(platform: Platform): Promise<Links> {
  const config: Autolinking = JSON.parse(await reactNative(['config', '--platform', platform]));
  const links: Links = new Map();
  for (const [name, { platforms }] of Object.entries(config.dependencies)) {
    const link = platforms[platform];
    if (link) {
      links.set(name, link);
    }
  }
  assert.ok(links.size > 0, 'Nothing was linked');

  for (const [name, { sourceDir }] of links) {
    const script = path.join(sourceDir ?? '', 'build.gradle');
    if (sourceDir && existsSync(script)) {
      const callsJcenter = /^\s*jcenter\(\)/m.test(readFileSync(script, 'utf8'));
      assert.ok(!callsJcenter, `${name} calls jcenter(), which Gradle 9 lacks`);
    }
  }
  return links;
}

function hasNativeCode(name: string): boolean {
  const folder = path.join(packages, name);
  return existsSync(folder) && readdirSync(folder).some(file => file.endsWith('.podspec'));
}

/** A package that is bundled but not linked throws when the app starts. */
export function checkBundledCodeIsLinked(bundle: Bundle, links: Links): void {
  const unlinked = [...bundle.packages].filter(
    name => name !== 'react-native' && hasNativeCode(name) && !links.has(name),
  );
  assert.deepEqual(unlinked, [], 'These packages are bundled but not linked');
}

export async function checkCodegen(platform: Platform, folder: string): Promise<void> {
  const output = path.join(folder, `codegen-${platform}`);
  const script = path.join(packages, 'react-native/scripts/generate-codegen-artifacts.js');
  await run(process.execPath, [script, '-p', mobile, '-t', platform, '-o', output]);
  const generated = readdirSync(output, { recursive: true, encoding: 'utf8' });
  assert.ok(
    generated.some(file => file.endsWith('RNCGeolocationSpec.h')),
    'Codegen wrote no specs',
  );
}
