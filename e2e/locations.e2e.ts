import { expect, test } from 'vitest';
import { DHAKA } from '../server/test/support';
import { setUpProduct } from './support';

const product = setUpProduct();

async function withUnplacedCustomer() {
  const isp = await product.server.addIsp();
  const customer = await isp.addCustomer({ name: 'Rahim Uddin', lat: null, lng: null });
  const [task] = (await isp.manager.ok.get('/tasks')).items;
  return {
    ...isp,
    path: `locations/${task.id}`,
    storedTask: () => isp.manager.ok.get(`/tasks/${task.id}`),
    storedCustomer: () => isp.manager.ok.get(`/customers/${customer.id}`),
  };
}

const PATIENT = { timeout: 30_000 };

test('acceptance check 7: Capture here at 20 m captures the task and the customer shows coordinates', async () => {
  const { technician, storedTask, storedCustomer } = await withUnplacedCustomer();
  const phone = await product.signedIn(technician, { position: { ...DHAKA, accuracyM: 20 } });

  await phone.tap(/^1\s*Missing locations/);
  await phone.tap(/Rahim Uddin/);
  await phone.see('House 1, Road 2');
  expect(await phone.accessibilityProblems()).toEqual([]);
  await phone.tap('Capture here');

  await phone.see('Captured');
  await phone.see('23.81030, 90.41250');
  await expect.poll(storedCustomer, PATIENT).toMatchObject(DHAKA);
  expect(await storedTask()).toMatchObject({ status: 'captured', capturedAccuracyM: 20 });
  await phone.tap('Back');
  await phone.see('All customers have locations');
  await phone.tap('Back');
  await phone.button(/^0\s*Missing locations/).waitFor();
});

test('a fix of 80 m is not saved; a better one is, also offline', async () => {
  const { technician, path, storedTask } = await withUnplacedCustomer();
  const phone = await product.signedIn(technician, { position: { ...DHAKA, accuracyM: 80 } });
  await phone.goto(path);
  await phone.see('Rahim Uddin');
  await phone.setOffline(true);

  await phone.tap('Capture here');
  await phone.see('Accurate to 80 m so far. 50 m or better is needed.');
  await phone.moveTo({ ...DHAKA, accuracyM: 50 });
  await phone.see('Captured');
  await phone.see('Waiting');

  await phone.setOffline(false);
  await expect.poll(storedTask, PATIENT).toMatchObject({ capturedAccuracyM: 50 });
});

test('a dragged pin is stored as placed by hand, and never where it merely started', async () => {
  const { technician, path, storedTask } = await withUnplacedCustomer();
  const phone = await product.signedIn(technician, { position: { ...DHAKA, accuracyM: 80 } });
  await phone.goto(path);
  await phone.tap('Capture here');
  await phone.see(/Accurate to 80 m/);

  await phone.tap(/^Place a pin/);
  await phone.tap('Save pin');
  await phone.see("Move the pin to the customer's place first");
  const pin = (await phone.page.getByLabel("Customer's place").boundingBox())!;
  const [x, y] = [pin.x + pin.width / 2, pin.y + pin.height / 2];
  await phone.page.mouse.move(x, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 60, y - 40, { steps: 5 });
  await phone.page.mouse.up();
  await phone.tap('Save pin');

  await phone.see('Placed by hand');
  await expect
    .poll(storedTask, PATIENT)
    .toMatchObject({ placedByHand: true, capturedAccuracyM: null });
  const { capturedLat, capturedLng } = await storedTask();
  expect([capturedLat > DHAKA.lat, capturedLng > DHAKA.lng]).toEqual([true, true]);
});

test('a manager reads why a task was skipped, assigns it, and resolves it from the desk', async () => {
  const { technician, manager, path, storedTask, storedCustomer } = await withUnplacedCustomer();
  const phone = await product.signedIn(technician);
  await phone.goto(path);
  await phone.tap('Skip for now');
  await phone.field('Reason').fill('Gate locked');
  await phone.tap('Skip');
  await phone.see('Skipped');
  expect(await phone.button(/^Assign/).count()).toBe(0);
  await expect.poll(storedTask, PATIENT).toMatchObject({ status: 'skipped' });

  const desk = await product.signedIn(manager, { size: 'desk' });
  await desk.goto('locations');
  await desk.tap('Show skipped');
  await desk.tap(/Rahim Uddin/);
  await desk.see(/Gate locked/);
  await desk.tap(/^Assign/);
  await desk.tap(/^The Technician/);
  await desk.see('Pending');
  expect(await storedTask()).toMatchObject({ assigneeId: technician.id });

  await desk.tap(/^Place a pin/);
  await desk.field('Coordinates').fill('23.7501, 90.3902');
  await desk.tap('Save pin');
  await expect.poll(storedCustomer, PATIENT).toMatchObject({ lat: 23.7501, lng: 90.3902 });
});
