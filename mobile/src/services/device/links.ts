import { Linking, Platform } from 'react-native';
import type { Point } from '@workforce/domain';

/** Resolves false when the device has no app for the link. */
function open(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

function openDestination(destination: string, label?: string): Promise<boolean> {
  const place = encodeURIComponent(destination);
  if (Platform.OS === 'android') {
    // Brackets delimit the label in a geo: link.
    const name = label ? `(${encodeURIComponent(label.replace(/[()]/g, ' '))})` : '';
    return open(`geo:0,0?q=${place}${name}`);
  }
  return open(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${place}`
      : `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  );
}

export function openInMaps({ lat, lng, label }: Point & { label?: string }): Promise<boolean> {
  return openDestination(`${lat},${lng}`, label);
}

export function openAddressInMaps(addressText: string): Promise<boolean> {
  return openDestination(addressText);
}

export function callPhone(phone: string): Promise<boolean> {
  // Anything else, such as * and #, could make the dialler run a carrier command.
  return open(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
