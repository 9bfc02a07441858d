import { pino } from 'pino';
import { afterAll, expect, test, vi } from 'vitest';
import { startServer } from '../support';

const logged: string[] = [];
const server = await startServer({
  log: pino({ level: 'error' }, { write: line => logged.push(line) }),
});
afterAll(server.close);
const [failing, healthy] = [
  await server.addIsp({ name: 'Alpha' }),
  await server.addIsp({ name: 'Beta' }),
];

test.each(['pingRetention', 'photoSweep', 'skippedTasks'])(
  '%s goes on to the next organisation when one fails',
  async name => {
    logged.length = 0;
    const gateOf = vi.spyOn(server.crossings, 'gateOf').mockImplementationOnce(() => {
      throw new Error('This one cannot be read');
    });
    await server.jobs.run(name);

    expect(gateOf.mock.calls).toEqual([[failing.organisation.id], [healthy.organisation.id]]);
    expect(logged.map(line => JSON.parse(line).orgId)).toEqual([failing.organisation.id]);
    gateOf.mockRestore();
  },
);
