// Everything about the phone builds that can be checked without Android's or Apple's SDK.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleRelease, checkPlainHttpIsRefused, compileWithHermes } from './bundles';
import { checkDeclarations } from './declarations';
import { autolink, checkBundledCodeIsLinked, checkCodegen, checkPatches } from './nativeModules';
import { checkProjectFiles, checkProjectPaths } from './projects';
import { PLATFORMS } from './workspace';

async function step<Result>(claim: string, check: () => Result | Promise<Result>): Promise<Result> {
  process.stdout.write(`${claim} … `);
  const result = await check();
  console.log('ok');
  return result;
}

const folder = mkdtempSync(path.join(tmpdir(), 'phone-checks-'));
try {
  await step('Patches apply', checkPatches);
  await step("Gradle's, CocoaPods' and Xcode's paths exist", checkProjectPaths);
  await step('The project files are sound', checkProjectFiles);

  for (const platform of PLATFORMS) {
    const links = await step(`${platform}: autolinking runs`, () => autolink(platform));
    await step(`${platform}: what the code uses is declared`, () =>
      checkDeclarations(platform, links),
    );
    await step(`${platform}: codegen runs`, () => checkCodegen(platform, folder));
    const bundle = await step(`${platform}: Metro bundles a release`, () =>
      bundleRelease(platform, folder),
    );
    await step(`${platform}: bundled native code is linked`, () =>
      checkBundledCodeIsLinked(bundle, links),
    );
    const bytes = await step(`${platform}: Hermes compiles the bundle`, () =>
      compileWithHermes(bundle),
    );
    console.log(
      `${platform}: ${links.size} native libraries, ${(bytes / 1e6).toFixed(1)} MB of bytecode`,
    );
  }

  await step('A release with an http:// address is refused', () => checkPlainHttpIsRefused(folder));
} catch (error) {
  console.log('FAILED');
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true, force: true });
}
