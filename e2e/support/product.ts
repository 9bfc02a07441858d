import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startServer, type Person, type TestServer } from '../../server/test/support';
import { launchChromium } from './chromium';
import { Device, type DeviceOptions } from './device';

const appDir = process.env.APP_DIR ?? fileURLToPath(new URL('../../dist/app', import.meta.url));

/**
 * Call once at the top of a test file: one real server and one Chromium for the file. A test fails
 * if the app threw or broke its content security policy, and a failed test leaves a screenshot.
 */
export function setUpProduct() {
  let server: TestServer;
  let browser: Browser;
  const devices: Device[] = [];

  beforeAll(async () => {
    if (!existsSync(join(appDir, 'index.html'))) {
      throw new Error(`There is no browser build in ${appDir}. Run \`npm run build\` first.`);
    }
    [server, browser] = await Promise.all([startServer({ appDir }), launchChromium()]);
  });

  afterEach(async ({ task }) => {
    const used = devices.splice(0);
    for (const [index, device] of used.entries()) {
      if (task.result?.state === 'fail' && !device.page.isClosed()) {
        const name = `failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}`;
        console.error(`The screen at the failure: ${await device.screenshot(name)}`);
      }
      await device.context.close();
    }
    server.clock.release();
    expect(used.flatMap(device => device.faults)).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await server?.close();
  });

  /** A device at the sign-in screen. */
  async function open(options?: DeviceOptions) {
    const device = await Device.open(browser, await server.listen(), options);
    devices.push(device);
    return device;
  }

  return {
    get server() {
      return server;
    },
    open,
    /** A device at Home, signed in through the form. */
    async signedIn(person: Person, options?: DeviceOptions) {
      const device = await open(options);
      await device.signIn({ identifier: person.email ?? person.phone, password: person.password });
      return device;
    },
  };
}
