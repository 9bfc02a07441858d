import { readFileSync, readdirSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { setUpProduct, type Device } from './support';
import { sampleDay } from './support/sampleDay';

const product = setUpProduct();
let day: Awaited<ReturnType<typeof sampleDay>>;
beforeAll(async () => {
  day = await sampleDay(product.server);
});

const sizes = [
  { width: 320, height: 640 },
  { width: 412, height: 915 },
  { width: 1280, height: 800 },
];

/** Read as text, because the features cannot be imported outside React Native. */
function registeredPaths() {
  const features = new URL('../mobile/src/features/', import.meta.url);
  return readdirSync(features).flatMap(feature => {
    const source = readFileSync(new URL(`${feature}/index.ts`, features), 'utf8');
    return [...source.matchAll(/\bpath: '(.*?)'/g)].map(([, path]) => path!);
  });
}

/** Text and controls that pass a side of the window, other than in a line made to scroll sideways. */
const overflowing = (device: Device) =>
  device.page.evaluate(() => {
    const inSideScroller = (element: Element | null): boolean =>
      element !== null &&
      ((getComputedStyle(element).overflowX === 'auto' &&
        getComputedStyle(element).overflowY === 'hidden') ||
        inSideScroller(element.parentElement));
    const outside = [...document.querySelectorAll('[dir], [role], input, textarea')]
      .filter(element => !element.closest('[aria-hidden="true"]') && !inSideScroller(element))
      .filter(element => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1);
      });
    return outside.map(element => `overflow: ${element.textContent || element.outerHTML}`);
  });

async function inspect(device: Device, name: string) {
  const problems = [];
  for (const size of sizes) {
    await device.page.setViewportSize(size);
    // Plots measure their box, then draw.
    await device.page.waitForTimeout(150);
    await device.screenshot(`${size.width}-${name}`);
    const found = [...(await overflowing(device)), ...(await device.accessibilityProblems())];
    problems.push(...found.map(problem => `${name} at ${size.width}: ${problem}`));
  }
  return problems;
}

it('every screen fits a small phone, a large phone and a desk, and passes axe', async () => {
  const { owner, technician, position, stopped, ticket, visits, task, receipt } = day;
  const ids: Record<string, string> = {
    ticketId: ticket.id,
    visitId: visits[0].id,
    sessionId: stopped.id,
    taskId: task.id,
    collectionId: receipt.id,
    customerId: ticket.customerId,
    userId: technician.id,
    reportId: 'none',
  };
  const forStaff = [
    ...['', 'tickets', 'tickets/:ticketId', 'raise-ticket', 'visits', 'visits/:visitId'],
    ...['duty', 'duty/history', 'duty/sessions/:sessionId', 'more', 'alerts', 'sync'],
    ...['profile', 'profile/password', 'locations', 'locations/:taskId'],
    ...['collections', 'collect', 'receipts/:collectionId', 'printer'],
    ...['prayer', 'qibla', 'wifi', 'wifi/reports', 'wifi/reports/:reportId'],
  ];
  const forOwner = [
    ...['', 'more', 'visits', 'tickets/:ticketId', 'schedule-visit', 'collections/review'],
    ...['team', 'team/hours', 'team/sessions/:sessionId/correct', 'team/settings'],
    ...['team/exemptions', 'staff', 'staff/:userId', 'edit-staff', 'teams', 'checklist'],
    ...['customers', 'customers/:customerId', 'edit-customer', 'import'],
  ];
  expect(new Set([...forStaff, ...forOwner])).toEqual(new Set(registeredPaths()));

  const problems = [];
  for (const [person, paths] of [
    [technician, forStaff],
    [owner, forOwner],
  ] as const) {
    const device = await product.open({ position });
    await device.button('Sign in').waitFor();
    if (person === technician) problems.push(...(await inspect(device, 'sign-in')));
    await device.signIn({ identifier: person.email, password: person.password });
    for (const path of paths) {
      const address = path.replace(/:(\w+)/, (_, name) => ids[name]!);
      await device.goto(address);
      await device.page.getByRole('heading').first().waitFor();
      await device.page.waitForLoadState('networkidle');
      // An address that is no route of this account leads to Home.
      expect(new URL(device.page.url()).pathname.replace(/^\/app\/?/, '')).toBe(address);
      expect(await device.button('Try again').count(), `${path} failed to load`).toBe(0);
      const name = `${person.role}-${path.replace(/\W+/g, '-') || 'home'}`;
      problems.push(...(await inspect(device, name)));
    }
    await device.page.close();
  }
  expect(problems).toEqual([]);
}, 600_000);
