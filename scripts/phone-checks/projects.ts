import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { captures, mobile, readMobile } from './workspace';

const RESOURCES = 'android/app/src/main/res';
export const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const INFO_PLIST = 'ios/IspWorkforce/Info.plist';
export const ENTITLEMENTS = 'ios/IspWorkforce/IspWorkforce.entitlements';

/** Each file, the folder that its paths start from, and how it writes them. */
const PATHS: [string, string, RegExp][] = [
  ['android/settings.gradle', 'android', /includeBuild\(["']([^"']+)/g],
  ['android/app/build.gradle', 'android/app', /\bfile\("([^"]+)"\)/g],
  ['ios/Podfile', 'ios', /:path => '([^']+)'/g],
  ['ios/Podfile', '../node_modules', /node_file\('([^']+)'\)/g],
  ['ios/IspWorkforce.xcodeproj/project.pbxproj', 'ios', /[=] (IspWorkforce\/[\w./]+);/g],
  ['ios/IspWorkforce.xcodeproj/project.pbxproj', 'ios', /\$SRCROOT\/([\w.-]+)/g],
];

export function checkProjectPaths(): void {
  for (const [file, base, pattern] of PATHS) {
    const targets = captures(readMobile(file), pattern);
    assert.ok(targets.length > 0, `${file} has no path like ${pattern}`);
    for (const target of targets) {
      assert.ok(
        existsSync(path.join(mobile, base, target)),
        `${file} names ${target}, which is missing`,
      );
    }
  }
}

export function checkProjectFiles(): void {
  const resources = readdirSync(path.join(mobile, RESOURCES), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.xml'))
    .map(file => path.join(RESOURCES, file));
  for (const file of [MANIFEST, INFO_PLIST, ENTITLEMENTS, ...resources]) {
    assert.equal(XMLValidator.validate(readMobile(file)), true, `${file} is not well-formed`);
  }

  const [icon] = captures(
    readMobile('src/services/device/notifications.ts'),
    /STATUS_BAR_ICON = '(\w+)'/g,
  );
  assert.ok(
    resources.includes(path.join(RESOURCES, `drawable/${icon}.xml`)),
    'No notification icon',
  );

  const { name }: { name: string } = JSON.parse(readMobile('app.json'));
  for (const file of [
    'android/app/src/main/java/com/ispworkforce/MainActivity.kt',
    'ios/IspWorkforce/AppDelegate.swift',
  ]) {
    assert.ok(readMobile(file).includes(`"${name}"`), `${file} does not start ${name}`);
  }

  assert.match(readMobile(MANIFEST), /android:allowBackup="false"/);
  assert.doesNotMatch(readMobile('android/app/build.gradle'), /signingConfigs\.debug/);
}
