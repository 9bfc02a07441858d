import axe from 'axe-core';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser, BrowserContext, Locator, Page } from 'playwright-core';

export interface Position {
  lat: number;
  lng: number;
  accuracyM?: number;
}

export interface DeviceOptions {
  /** Also grants the location permission. */
  position?: Position;
  size?: keyof typeof sizes;
  dark?: boolean;
  /** The device's own zone, which the app must not use for the organisation's times. */
  timeZone?: string;
}

export interface Credentials {
  identifier: string;
  password: string;
}

const sizes = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desk: { width: 1280, height: 800 },
};

const screenshotFolder = process.env.SCREENSHOT_DIR ?? join(tmpdir(), 'workforce-screenshots');

const exactly = (name: string | RegExp) => ({ name, exact: typeof name === 'string' });

/** One person's phone or desk browser, with storage of its own. */
export class Device {
  /** Uncaught errors, crashed screens and breaches of the content security policy. */
  readonly faults: string[] = [];

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {
    page.on('pageerror', error => this.faults.push(error.stack ?? error.message));
    page.on('console', message => {
      if (/Content Security Policy|A screen crashed/.test(message.text()))
        this.faults.push(message.text());
    });
  }

  static async open(
    browser: Browser,
    serverUrl: string,
    options: DeviceOptions = {},
  ): Promise<Device> {
    const { position, size = 'phone', dark, timeZone = 'UTC' } = options;
    const context = await browser.newContext({
      baseURL: `${serverUrl}/app/`,
      viewport: sizes[size],
      hasTouch: size !== 'desk',
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
      colorScheme: dark ? 'dark' : 'light',
      timezoneId: timeZone,
    });
    const device = new Device(context, await context.newPage());
    if (position) {
      await context.grantPermissions(['geolocation']);
      await device.moveTo(position);
    }
    await device.goto('');
    return device;
  }

  /** Loads the app afresh at a path under /app/. */
  async goto(path: string): Promise<void> {
    await this.page.goto(path);
  }

  async submitSignIn({ identifier, password }: Credentials): Promise<void> {
    await this.field('Mobile number or e-mail').fill(identifier);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    await this.page
      .getByRole('tablist', { name: 'Main', includeHidden: true })
      .waitFor({ state: 'attached' });
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', exactly(name));
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.inFront());
  }

  /** Text on the screen in front, leaving out the screens and tabs that stay mounted under it. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: typeof text === 'string' }).and(this.inFront());
  }

  private inFront(): Locator {
    return this.page.locator(':visible:not([aria-hidden="true"] *, [inert] *)');
  }

  /** Taps a button, the one in the open dialog if there is one. */
  async tap(name: string | RegExp): Promise<void> {
    const dialog = this.page.locator('[aria-modal="true"]').last();
    const scope = (await dialog.count()) > 0 ? dialog : this.page;
    await scope.getByRole('button', exactly(name)).click();
  }

  /** A bottom tab, or one side of a two-way switch. */
  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', exactly(name)).click();
  }

  async see(text: string | RegExp): Promise<void> {
    await this.text(text).first().waitFor();
  }

  async seeNo(text: string | RegExp): Promise<void> {
    await this.text(text).first().waitFor({ state: 'detached' });
  }

  async moveTo({ lat, lng, accuracyM = 10 }: Position): Promise<void> {
    await this.context.setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
  }

  async allowLocation(allowed: boolean): Promise<void> {
    await this.context.clearPermissions();
    // Granting a list denies everything that is not on it.
    await this.context.grantPermissions(allowed ? ['geolocation'] : []);
  }

  async setOffline(offline: boolean): Promise<void> {
    await this.context.setOffline(offline);
  }

  /** Saves a picture of the screen in SCREENSHOT_DIR, and returns its path. */
  async screenshot(name: string): Promise<string> {
    const path = join(screenshotFolder, `${name}.png`);
    await this.page.screenshot({ path, animations: 'disabled' });
    return path;
  }

  /** What axe finds against WCAG A and AA on the screen in front. */
  async accessibilityProblems(): Promise<string[]> {
    await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })`,
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`),
    );
  }
}
