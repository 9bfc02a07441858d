import { randomUUID } from 'node:crypto';
import type { Role, User } from '@workforce/domain';
import { type Client, type Json, type Target, clientOf } from './client';

export const OPERATOR_TOKEN = 'operator-token-for-tests';
export const PASSWORD = 'correct horse battery';

/** Where test customers live unless a test says otherwise. */
export const DHAKA = { lat: 23.8103, lng: 90.4125 };

export type Person = Client & User & { email: string; password: string; token: string };

const unique = () => randomUUID().slice(0, 8);

export async function signIn(target: Target, identifier: string, password = PASSWORD) {
  const { token, user } = await clientOf(target).ok.post('/auth/login', { identifier, password });
  return { ...user, ...clientOf(target, token), token, password } as Person;
}

/** A new organisation with one team, and an owner, a manager and a technician signed in. */
export async function addIsp(target: Target, fields: Json = {}) {
  const ownerEmail = `owner-${unique()}@example.com`;
  const { organisation } = await clientOf(target, OPERATOR_TOKEN).ok.post(
    '/operator/organisations',
    {
      name: `ISP ${unique()}`,
      currency: 'BDT',
      timeZone: 'Asia/Dhaka',
      country: 'BD',
      owner: { name: 'The Owner', email: ownerEmail, password: PASSWORD },
      ...fields,
    },
  );
  const owner = await signIn(target, ownerEmail);
  const team = await owner.ok.post('/teams', { name: 'North' });

  async function addStaff(role: Role, staffFields: Json = {}) {
    const user = await owner.ok.post('/users', {
      name: `The ${role[0]!.toUpperCase()}${role.slice(1)}`,
      email: `${role}-${unique()}@example.com`,
      role,
      teamIds: [team.id],
      password: PASSWORD,
      ...staffFields,
    });
    return signIn(target, user.email ?? user.phone, staffFields.password);
  }
  const manager = await addStaff('manager', { teamIds: [] });
  const technician = await addStaff('technician');

  const addCustomer = (customerFields: Json = {}) =>
    manager.ok.post('/customers', {
      name: 'Test Customer',
      accountNo: `A-${unique()}`,
      phone: '01700000001',
      addressText: 'House 1, Road 2',
      balanceDueMinor: 200_000,
      ...DHAKA,
      ...customerFields,
    });

  /** Assigned to the technician unless told otherwise, as is a visit. */
  const addTicket = async (ticketFields: Json = {}) =>
    manager.ok.post('/tickets', {
      customerId: ticketFields.customerId ?? (await addCustomer()).id,
      subject: 'No internet',
      description: 'The router shows a red light.',
      priority: 'normal',
      teamId: team.id,
      assigneeId: technician.id,
      ...ticketFields,
    });

  const addVisit = async (visitFields: Json = {}) =>
    manager.ok.post('/visits', {
      customerId: visitFields.customerId ?? (await addCustomer()).id,
      technicianId: technician.id,
      scheduledAt: new Date().toISOString(),
      ...visitFields,
    });

  return {
    organisation,
    team,
    owner,
    manager,
    technician,
    addStaff,
    addCustomer,
    addTicket,
    addVisit,
  };
}

export type Isp = Awaited<ReturnType<typeof addIsp>>;
