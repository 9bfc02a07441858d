import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const quietFlags = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** The system's Chromium: the one named by CHROMIUM_PATH, or else the one on PATH. */
export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium', { nothrow: true }));
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to the program.');
  }
  return chromium.launch({ executablePath, args: quietFlags });
}
