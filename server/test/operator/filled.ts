import { sql } from 'kysely';
import { CASES } from '../separation/cases';
import { addWorld, rowsOfOrganisation, send } from '../separation/world';
import type { TestServer } from '../support';

/** An ISP that has made every call, with awkward text and more rows than one slice of an archive. */
export async function addFilledIsp(server: TestServer) {
  const world = await addWorld(server);
  for (const [call, prepare] of Object.entries(CASES)) {
    await send(world.owner, call, await prepare(world, world.owner));
  }
  await world.addCustomer({ name: 'রহিম "علی"\n\\ \u2028 😀', lat: 1e-7, lng: 0.1 + 0.2 });
  await server.sql(
    world.organisation.id,
    sql`insert into teams (name) select 'Extra ' || n from generate_series(1, 1200) n`,
  );
  return world;
}

export async function archivedRows(server: TestServer, orgId: string) {
  const { tokens, ...rest } = await rowsOfOrganisation(server, orgId);
  return rest;
}

export const exportOf = async (server: TestServer, orgId: string) =>
  (await server.operator.get(`/operator/organisations/${orgId}/export`)).bytes;

export const restoreTo = (server: TestServer, archive: Buffer) =>
  server.operator.post('/operator/organisations/restore', archive);
