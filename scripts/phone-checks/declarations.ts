import assert from 'node:assert/strict';
import type { Links } from './nativeModules';
import { ENTITLEMENTS, INFO_PLIST, MANIFEST } from './projects';
import { captures, readMobile, type Platform } from './workspace';

/** Android permissions and iOS keys that a library needs for the way that the app uses it. */
const NEEDS: Record<string, Partial<Record<Platform, string[]>>> = {
  '@notifee/react-native': {
    android: [
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
    ],
  },
  '@react-native-community/geolocation': {
    android: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
    // App Store Connect wants a key for each request that is linked in, even if it is never made.
    ios: [
      'NSLocationWhenInUseUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'UIBackgroundModes',
    ],
  },
  '@react-native-community/netinfo': {
    android: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'],
    ios: ['com.apple.developer.networking.wifi-info'],
  },
  '@react-native-vector-icons/material-design-icons': { ios: ['UIAppFonts'] },
  'react-native-biometrics': { android: ['USE_BIOMETRIC'], ios: ['NSFaceIDUsageDescription'] },
  'react-native-ble-manager': { ios: ['NSBluetoothAlwaysUsageDescription'] },
  'react-native-bluetooth-classic': {
    android: ['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'],
  },
  'react-native-permissions': { ios: ['NSLocationTemporaryUsageDescriptionDictionary'] },
  'react-native-sensors': { ios: ['NSMotionUsageDescription'] },
  'react-native-share': { ios: ['NSPhotoLibraryUsageDescription'] },
  'react-native-tcp-socket': {
    android: ['INTERNET', 'CHANGE_NETWORK_STATE'],
    ios: ['NSLocalNetworkUsageDescription'],
  },
  'react-native-vision-camera': { android: ['CAMERA'], ios: ['NSCameraUsageDescription'] },
};

const asked = (prefix: string): string[] =>
  captures(
    readMobile('src/services/device/permissions.ts'),
    new RegExp(`\\b${prefix}\\.([A-Z_]+)`, 'g'),
  );

function checkAndroid(needed: string[]): void {
  const manifest = readMobile(MANIFEST);
  const declared = captures(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"/g,
  );
  const missing = [...needed, ...asked('ANDROID')].filter(name => !declared.includes(name));
  assert.deepEqual(missing, [], 'The manifest lacks these permissions');
  assert.match(
    manifest,
    /"app\.notifee\.core\.ForegroundService"\s+android:foregroundServiceType="location"\s+tools:replace=/,
  );
  assert.match(manifest, /com\.google\.android\.geo\.API_KEY/);
}

function checkIos(needed: string[]): void {
  const plist = readMobile(INFO_PLIST);
  const filled = /<key>([\w.-]+)<\/key>\s*(?:<true\/>|<array>|<dict>|<string>[^<]+)/g;
  const declared = captures(plist + readMobile(ENTITLEMENTS), filled);
  const missing = needed.filter(key => !declared.includes(key));
  assert.deepEqual(missing, [], 'Info.plist and the entitlements lack these keys');
  assert.match(plist, /UIBackgroundModes<\/key>\s*<array>\s*<string>location</);

  // The library compiles in only the handlers that the Podfile names.
  const podfile = readMobile('ios/Podfile').toUpperCase();
  const unhandled = [...asked('IOS'), 'LOCATION_ACCURACY', 'NOTIFICATIONS'].filter(
    name => !podfile.includes(`'${name.replaceAll('_', '')}'`),
  );
  assert.deepEqual(unhandled, [], 'The Podfile sets up no handler for these permissions');
}

export function checkDeclarations(platform: Platform, links: Links): void {
  const needed = [...links.keys()].flatMap(name => NEEDS[name]?.[platform] ?? []);
  (platform === 'android' ? checkAndroid : checkIos)(needed);
}
