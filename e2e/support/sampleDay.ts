import { MINUTE_MS } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { seedSampleData } from '../../server/src/sample';
import { SAMPLE_ISPS } from '../../server/src/sample/content';
import {
  OPERATOR_TOKEN,
  PASSWORD,
  signIn,
  type Person,
  type TestServer,
} from '../../server/test/support';

const { office, domain } = SAMPLE_ISPS[0]!;

/** Metres north of the office, a ping every five minutes: a morning's work, then a drive home. */
const ROUTE_HOME = [20, 350, 800, 1200, 1250, 1700, 2400, 3100, 3500, 3600, 3600, 3620, 3600, 3610];

/** The sample data part-way through a working day, so that every screen has something to show. */
export async function sampleDay(server: TestServer) {
  await seedSampleData(server, { operatorToken: OPERATOR_TOKEN, password: PASSWORD });
  const as = (role: string) => signIn(server.app, `${role}@${domain}`);
  const [owner, technician, field] = await Promise.all([
    as('owner'),
    as('technician'),
    as('field'),
  ]);
  await owner.ok.patch('/organisation', { geofence: { ...office, radiusM: 2000 } });

  const write = (person: Person, path: string, body: object) =>
    person.ok.post(path, { clientId: randomUUID(), ...body });
  const north = (metres: number) => ({
    lat: office.lat + metres / 111_195,
    lng: office.lng,
    accuracyM: 12,
  });

  async function duty(person: Person, minutesAgo: number, route: number[]) {
    const start = Date.now() - minutesAgo * MINUTE_MS;
    server.clock.set(start);
    const { id } = await write(person, '/duty/checkin', north(0));
    for (const metres of route) {
      server.clock.advance(5 * MINUTE_MS);
      const pings = [{ id: randomUUID(), at: server.clock.iso(), ...north(metres) }];
      await person.ok.post('/duty/pings', { sessionId: id, pings });
    }
    server.clock.release();
    return person.ok.get(`/duty/sessions/${id}`);
  }
  const stopped = await duty(technician, 290, ROUTE_HOME);
  await duty(technician, 137, Array(27).fill(40));
  await duty(field, 60, [100, 400, 900]);

  const { items: tickets } = await technician.ok.get('/tickets');
  const { items: visits } = await technician.ok.get('/visits?when=today');
  const { items: tasks } = await technician.ok.get('/tasks');
  const ticket = tickets.find(({ status }: { status: string }) => status === 'in_progress');
  const receipt = await write(technician, '/collections', {
    customerId: ticket.customerId,
    amountMinor: 100_000,
    method: 'cash',
  });

  return {
    owner,
    technician,
    position: north(0),
    stopped,
    ticket,
    visits,
    task: tasks[0],
    receipt,
  };
}
