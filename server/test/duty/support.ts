import { randomUUID } from 'node:crypto';
import { DHAKA, type Json, type Person, type TestServer } from '../support';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** Monday 4 January 2027 in Dhaka, as the API writes it. */
export const monday = (clock: string) => new Date(`2027-01-04T${clock}+06:00`).toISOString();
export const plus = (time: string, ms: number) => new Date(Date.parse(time) + ms).toISOString();

export const FENCE = { ...DHAKA, radiusM: 200 };

export const north = (metres: number) => ({ lat: DHAKA.lat + metres / 111_195.08, lng: DHAKA.lng });

export const ping = (at: string, metres = 0, fields: Json = {}) => ({
  id: randomUUID(),
  at,
  ...north(metres),
  accuracyM: 15,
  ...fields,
});

/** A ping every five minutes from one of Monday's clock times to another, both included. */
export function pings(from: string, to: string, metres = 0, fields: Json = {}) {
  const count = (Date.parse(monday(to)) - Date.parse(monday(from))) / (5 * MINUTE) + 1;
  return Array.from({ length: count }, (_, index) =>
    ping(plus(monday(from), index * 5 * MINUTE), metres, fields),
  );
}

export const checkInBody = (fields: Json = {}) => ({
  clientId: randomUUID(),
  ...DHAKA,
  accuracyM: 12,
  ...fields,
});

export function dutyOf(person: Person) {
  return {
    checkIn: (fields?: Json) => person.ok.post('/duty/checkin', checkInBody(fields)),
    checkOut: (sessionId: string, fields: Json = {}) =>
      person.ok.post('/duty/checkout', { clientId: randomUUID(), sessionId, ...fields }),
    upload: (sessionId: string, batch: unknown[], fields: Json = {}) =>
      person.ok.post('/duty/pings', { sessionId, pings: batch, ...fields }),
    read: (id: string) => person.ok.get(`/duty/sessions/${id}`),
    trail: async (id: string) =>
      (await person.ok.get(`/duty/sessions/${id}/pings?limit=200`)).items,
    history: async (query = '') => (await person.ok.get(`/duty/sessions?${query}`)).items,
    alerts: async () =>
      (await person.ok.get('/notifications')).items.filter(
        (alert: Json) => alert.targetType === 'duty',
      ),
    correct: (id: string, fields: Json) =>
      person.post(`/duty/sessions/${id}/corrections`, {
        clientId: randomUUID(),
        reason: 'Agreed by phone',
        ...fields,
      }),
  };
}

/** A fresh ISP with these settings, whose technician checked in on Monday at 08:00. */
export async function onDuty(server: TestServer, settings: Json = {}) {
  server.clock.set(monday('08:00'));
  const isp = await server.addIsp();
  await isp.owner.ok.patch('/organisation', settings);
  const duty = dutyOf(isp.technician);
  const { id } = await duty.checkIn();

  /** Each ping as it is taken, the way a phone with signal sends them. */
  async function live(batch: Json[]) {
    let session: Json;
    for (const one of batch) {
      server.clock.set(one.at);
      ({ session } = await duty.upload(id, [one]));
    }
    return session;
  }
  return { ...isp, duty, id, live };
}
