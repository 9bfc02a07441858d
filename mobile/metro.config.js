const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { z } = require('zod');

const workspace = path.resolve(__dirname, '..');
const defaultsFile = path.join(__dirname, 'src/config/phoneSettings.json');
// Gradle and Xcode choose the file in the same way.
const ownFile = process.env.PHONE_SETTINGS || path.join(__dirname, 'settings.json');
const settingsFile = fs.existsSync(ownFile) ? ownFile : defaultsFile;

const settings = z
  .strictObject({
    serverUrl: z.url({ protocol: /^https?$/ }),
    googleMapsKey: z
      .strictObject({ android: z.string().default(''), ios: z.string().default('') })
      .prefault({}),
  })
  .safeParse(JSON.parse(fs.readFileSync(settingsFile, 'utf8')));
if (!settings.success) {
  throw new Error(`${settingsFile} is not valid:\n${z.prettifyError(settings.error)}`);
}

// Metro bundles only files inside the project, and the settings may be kept anywhere.
const bundledFile = path.join(__dirname, '.cache/phoneSettings.json');
fs.mkdirSync(path.dirname(bundledFile), { recursive: true });
fs.writeFileSync(bundledFile, JSON.stringify(settings.data));

function resolveRequest(context, moduleName, platform) {
  const resolved = context.resolveRequest(context, moduleName, platform);
  if (resolved.filePath !== defaultsFile) {
    return resolved;
  }
  if (!context.dev && !settings.data.serverUrl.startsWith('https://')) {
    throw new Error(`A release build needs an https:// serverUrl in ${ownFile}.`);
  }
  return { type: 'sourceFile', filePath: bundledFile };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspace, 'node_modules'), path.join(workspace, 'domain')],
  resolver: { resolveRequest },
});
