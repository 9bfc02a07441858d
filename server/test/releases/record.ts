// Records what this release stores and answers, in a folder named after its version. Run it when
// releasing, and never for a version that is already out: npx tsx server/test/releases/record.ts
import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { version } from '../../../package.json';
import { MIGRATIONS } from '../../src/db/migrations';
import * as make from '../separation/records';
import { addWorld } from '../separation/world';
import { startServer } from '../support';

const NOW = '2027-01-06T04:00:00.000Z';

const server = await startServer();
server.clock.set(NOW);
const w = await addWorld(server);
const me = w.technician;
const orgId = w.organisation.id;
await w.owner.ok.patch('/organisation', { geofence: { lat: 23.81, lng: 90.41, radiusM: 900 } });
const session = await make.session(w, me);
const visit = await make.visit(w, me);
const note = { ...make.action(w), text: 'তার কাটা ছিল', photoKeys: [await make.photo(me)] };
await me.ok.post(`/tickets/${visit.ticketId}/notes`, note);
const paths = [
  '/me',
  '/notifications',
  '/customers?search=customer',
  `/duty/sessions/${session.id}`,
  `/duty/sessions/${session.id}/pings`,
  `/tickets/${visit.ticketId}`,
  `/visits/${visit.id}`,
  `/tasks/${(await make.task(w)).id}`,
  `/collections/${(await make.collection(w, me)).id}`,
];
const answers = Object.fromEntries(
  await Promise.all(paths.map(async one => [one, await me.ok.get(one)])),
);

const exported = await server.operator.get(`/operator/organisations/${orgId}/export`);
const archive = gunzipSync(exported.bytes).toString();
const [tokens] = await server.sql(orgId, sql`select json_agg(tokens)::text as json from tokens`);
await server.close();

const slices = archive
  .trim()
  .split('\n')
  .slice(1, -1)
  .map(line => JSON.parse(line));
const inserts = [...slices, { table: 'tokens', rows: JSON.parse(tokens.json) }].map(
  ({ table, rows }) => {
    const columns = Object.keys(rows[0])
      .map(name => `"${name}"`)
      .join(', ');
    return `insert into ${table} (${columns}) select ${columns}
from json_populate_recordset(null::${table}, $rows$${JSON.stringify(rows)}$rows$);`;
  },
);
const dump = [
  'begin;\ncreate schema platform;\ncreate table platform.migrations (name text primary key);',
  ...Object.entries(MIGRATIONS).map(
    ([name, script]) =>
      `-- ${name}\n${script};\ninsert into platform.migrations values ('${name}');`,
  ),
  `select enter_organisation('${orgId}', null, null);`,
  ...inserts,
  'commit;\n',
];

const folder = path.join(import.meta.dirname, version);
const sample = { now: NOW, email: me.email, token: me.token, answers };
fs.mkdirSync(folder, { recursive: true });
fs.writeFileSync(path.join(folder, 'database.sql'), dump.join('\n'));
fs.writeFileSync(path.join(folder, 'organisation.jsonl'), archive);
fs.writeFileSync(path.join(folder, 'answers.jsonl'), `${JSON.stringify(sample)}\n`);
