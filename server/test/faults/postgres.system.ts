import pg from 'pg';
import { expect, test } from 'vitest';
import { addIsp, clientOf } from '../support';
import { startCrew } from './support/crew';
import { serve } from './support/store';
import { SET_UP, WORKING_ROLES, startPostgres } from './support/system';

test('while PostgreSQL restarts callers get 503, and service resumes by itself', async () => {
  const postgres = await startPostgres();
  await postgres.administer(...SET_UP, ...WORKING_ROLES);
  const { url } = await serve({ DATABASE_URL: postgres.urlOf('workforce') });
  const crew = await startCrew(url, 8);

  for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
    await crew.sees('acknowledged', 100);
    await postgres.stop(mode);
    await crew.sees('unavailable', 16);
    const health = await clientOf(url).get('/health');
    expect(health).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    await postgres.start();
  }
  await crew.sees('acknowledged', 100);
  await crew.expectNothingLost();
  expect(crew.counts.unanswered).toBe(0);
});

test('a user without CREATEROLE is told what it lacks, and one with it makes the roles', async () => {
  const postgres = await startPostgres();
  await postgres.administer(...SET_UP, `create role stranger login password 'secret'`);
  const env = { DATABASE_URL: postgres.urlOf('workforce') };
  await expect(serve(env)).rejects.toThrow('CREATE ROLE workforce_tenant NOLOGIN');

  await postgres.administer('alter role workforce createrole');
  const { technician } = await addIsp((await serve(env)).url);
  await postgres.administer('alter role workforce nocreaterole');
  expect((await clientOf((await serve(env)).url, technician.token).get('/me')).status).toBe(200);
  await expect(new pg.Client(postgres.urlOf('stranger')).connect()).rejects.toThrow(
    'permission denied for database',
  );
});
