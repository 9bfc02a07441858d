import type { WifiState } from './lanTypes';

export async function readWifi(): Promise<WifiState> {
  return { status: 'needs_phone' };
}
