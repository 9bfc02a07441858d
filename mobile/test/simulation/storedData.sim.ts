import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { simulatedPhone } from './phone';
import sample from './stored-v1.json';
import { screensOf } from './worker';

// The sample is what format 1 left on a phone. Add a sample for a new format; never edit this one.
test('a phone that stored format 1 opens with its account, its copy and all its unsent work', async () => {
  const phone = simulatedPhone(fastify(), { now: () => Date.parse('2027-03-01T04:00:00Z') });
  phone.setVault(JSON.stringify(sample.vault));
  sample.photos.forEach(photo => phone.photos.add(photo));
  for (const [key, value] of Object.entries(sample.storage)) {
    phone.disk.set(key, JSON.stringify(value));
  }
  phone.network.fault = () => 'lostRequest';
  await phone.launch();

  const { session, outbox, copy } = phone.state();
  const { organisation } = session.account!;
  expect(organisation.name).toBe('Sample Net');
  expect(outbox.unreadable).toBe(0);
  expect(outbox.items.map(item => phone.app.titleOf(item, organisation))).toEqual([
    'Payment of BDT 700.00',
    'Check-in',
    'Duty positions',
    'Set to in progress',
    'Note with 1 photo',
    'Start travel',
    'Checklist step 1 done',
    'Payment of BDT 1,500.00',
    'Skip location',
    'Customer location',
    'Check-out',
  ]);
  expect(outbox.rejected).toMatchObject([{ rejection: { code: 'customer_inactive' } }]);

  const shown = screensOf(phone);
  const only = (table: object) => Object.keys(table)[0]!;
  expect(shown.ticket(only(copy.tables.ticket))).toMatchObject({
    status: 'in_progress',
    events: [{ type: 'status' }, { text: 'Water in the splice box' }],
  });
  expect(shown.visit(only(copy.tables.visit))?.status).toBe('travelling');
  expect(shown.task(only(copy.tables.task))?.status).toBe('captured');
  expect(phone.network.log.map(call => `${call.path} ${call.token}`)).toEqual(
    expect.arrayContaining(['/duty/checkin sample-token', '/photos sample-token']),
  );
});
