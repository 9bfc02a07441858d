import { expect, onTestFinished, test } from 'vitest';
import { openTestEngine, signIn, startServer } from '../support';
import { addFilledIsp, archivedRows, exportOf, restoreTo } from './filled';

test.each([
  ['embedded', 'postgresql'],
  ['postgresql', 'embedded'],
] as const)('an organisation moves whole from %s to %s and works on', async (from, to) => {
  const source = await startServer({ engine: await openTestEngine(from) });
  const target = await startServer({ engine: await openTestEngine(to) });
  onTestFinished(async () => {
    await Promise.all([source.close(), target.close()]);
  });
  const isp = await addFilledIsp(source);
  const { customerId, teamId, number } = await isp.addTicket();
  const orgId = isp.organisation.id;

  expect((await restoreTo(target, await exportOf(source, orgId))).status).toBe(200);
  expect(await archivedRows(target, orgId)).toEqual(await archivedRows(source, orgId));

  const manager = await signIn(target.app, isp.manager.email);
  const next = { customerId, teamId, subject: 'After the move', priority: 'low' };
  expect((await manager.ok.post('/tickets', next)).number).toBe(number + 1);
});
