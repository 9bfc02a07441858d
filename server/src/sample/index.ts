import {
  HOUR_MS,
  type Organisation,
  ROLES,
  type Role,
  type SignedIn,
  type Team,
  toInstant,
} from '@workforce/domain';
import type { Server } from '../server';
import { callerWith } from './caller';
import { SAMPLE_CHECKLIST, SAMPLE_ISPS, type SampleIsp } from './content';
import { type Crew, SAMPLE_ZONE, addCustomers, addTickets, scheduleToday } from './work';

export interface SampleOptions {
  operatorToken: string;
  /** Every sample account gets this one. */
  password: string;
}

const emailOf = (isp: SampleIsp, role: Role): string => `${role}@${isp.domain}`;

/** One contractor works for both ISPs under one number, which shows the choice at sign-in. */
const SHARED_PHONE = '01600000099';

const phoneOf = (isp: SampleIsp, role: Role): string =>
  role === 'contractor' ? SHARED_PHONE : `${isp.phonePrefix}${ROLES.indexOf(role)}`;

async function signIn(server: Server, identifier: string, password: string): Promise<Crew[Role]> {
  const call = callerWith(server.app, '');
  const { token, user } = await call<SignedIn>('POST', '/auth/login', { identifier, password });
  return { id: user.id, call: callerWith(server.app, token) };
}

async function signInCrew(server: Server, isp: SampleIsp, password: string): Promise<Crew> {
  const members = ROLES.map(async role => [
    role,
    await signIn(server, emailOf(isp, role), password),
  ]);
  return Object.fromEntries(await Promise.all(members));
}

async function addIsp(server: Server, isp: SampleIsp, options: SampleOptions): Promise<void> {
  const { password } = options;
  const person = (role: Role): object => ({
    name: isp.staff[role],
    email: emailOf(isp, role),
    phone: phoneOf(isp, role),
    password,
  });
  const { organisation } = await callerWith(server.app, options.operatorToken)<{
    organisation: Organisation;
  }>('POST', '/operator/organisations', {
    name: isp.name,
    currency: 'BDT',
    timeZone: SAMPLE_ZONE,
    country: 'BD',
    owner: person('owner'),
  });
  const gate = server.crossings.gateOf(organisation.id);
  const samplePosition = JSON.stringify(isp.office);
  await gate.transaction(tx => tx.updateTable('organisations').set({ samplePosition }).execute());

  const { call } = await signIn(server, emailOf(isp, 'owner'), password);
  await call('PATCH', '/organisation', { visitChecklist: SAMPLE_CHECKLIST });
  const teamIds: string[] = [];
  for (const name of isp.teams) {
    teamIds.push((await call<Team>('POST', '/teams', { name })).id);
  }
  const [first, second] = teamIds;
  const teamsOf = { support: teamIds, technician: [first], contractor: [second], field: [second] };
  for (const [role, ids] of Object.entries({ manager: [], ...teamsOf })) {
    await call('POST', '/users', { ...person(role as Role), role, teamIds: ids });
  }

  const crew = await signInCrew(server, isp, password);
  await addTickets(crew, await addCustomers(isp, crew), teamIds, ({ id, createdAt }, hours) =>
    gate.transaction(tx =>
      tx
        .updateTable('tickets')
        .set({ createdAt: toInstant(Date.parse(createdAt) - hours * HOUR_MS) })
        .where('id', '=', id)
        .execute(),
    ),
  );
  await scheduleToday(crew, Date.now());
}

/** Adds the two sample ISPs to an empty server. */
export async function seedSampleData(server: Server, options: SampleOptions): Promise<void> {
  for (const isp of SAMPLE_ISPS) {
    await addIsp(server, isp, options);
  }
}

/** Gives each sample ISP visits for today. Rejects if the sample accounts have been changed. */
export async function renewSampleVisits(server: Server, password: string): Promise<void> {
  for (const isp of SAMPLE_ISPS) {
    await scheduleToday(await signInCrew(server, isp, password), Date.now());
  }
}

export function describeSampleSignIns(password: string): string {
  const lines = SAMPLE_ISPS.flatMap(isp => [
    '',
    `  ${isp.name}`,
    ...ROLES.map(role => `    ${emailOf(isp, role).padEnd(32)} or ${phoneOf(isp, role)}`),
  ]);
  return ['Sample sign-ins:', ...lines, '', `  Password for all: ${password}`].join('\n');
}
