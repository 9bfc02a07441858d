import { Platform } from 'react-native';
// These are the development defaults. Metro puts the build's own settings file in their place, and
// refuses a release bundle whose address is not HTTPS (see metro.config.js).
import settings from './phoneSettings.json';

export function serverUrl(): string {
  return settings.serverUrl.replace(/\/+$/, '');
}

/** Gradle and Xcode read the key from the same file, so this agrees with the native side. */
export function hasMapsKey(): boolean {
  return Boolean(settings.googleMapsKey[Platform.OS === 'ios' ? 'ios' : 'android']);
}
