import type { Organisation, Page, User } from '@workforce/domain';
import type { OrganisationEntry } from '../db';
import { newPassword } from '../http/tokens';
import { callServer } from './operatorClient';

export interface CreateOptions {
  name: string;
  currency: string;
  timeZone: string;
  country: string;
  ownerName: string;
  ownerEmail?: string;
  ownerPhone?: string;
}

/** A password on the command line would show in the process list and the shell's history. */
const ownerPassword = (): string => process.env.OWNER_PASSWORD || newPassword();

/** Owners choose their organisation's name, which must not steer the operator's terminal. */
export const printable = (name: string): string => name.replace(/\p{Cc}/gu, ' ');

function printSignIn(owner: User, password: string): void {
  console.log(`Owner: ${owner.email ?? owner.phone}`);
  if (!process.env.OWNER_PASSWORD) {
    console.log(`Password: ${password}`);
  }
}

export async function create(url: string | undefined, options: CreateOptions): Promise<void> {
  const { ownerName: name, ownerEmail: email, ownerPhone: phone, ...fields } = options;
  const password = ownerPassword();
  const { organisation, owner } = await callServer<{ organisation: Organisation; owner: User }>(
    url,
    {
      method: 'POST',
      data: { ...fields, owner: { name, email, phone, password } },
    },
  );
  console.log(`Created ${printable(organisation.name)} (${organisation.id})`);
  printSignIn(owner, password);
}

export async function list(url: string | undefined): Promise<void> {
  const { items } = await callServer<Page<OrganisationEntry>>(url, {});
  for (const { id, suspended, country, name } of items) {
    console.log(`${id}  ${suspended ? 'suspended' : 'active   '}  ${country}  ${printable(name)}`);
  }
  if (items.length === 0) {
    console.error('No organisations yet. Add one with: isp-workforce org create');
  }
}

export async function setSuspension(
  url: string | undefined,
  id: string,
  verb: 'suspend' | 'resume',
): Promise<void> {
  const { name, suspended } = await callServer<OrganisationEntry>(url, {
    method: 'POST',
    url: `/${encodeURIComponent(id)}/${verb}`,
    data: {},
  });
  console.log(`${printable(name)} is ${suspended ? 'suspended' : 'active'}`);
}

export async function resetOwner(
  url: string | undefined,
  id: string,
  identifier: string | undefined,
): Promise<void> {
  const password = ownerPassword();
  const owner = await callServer<User>(url, {
    method: 'POST',
    url: `/${encodeURIComponent(id)}/reset-owner`,
    data: { identifier, password },
  });
  printSignIn(owner, password);
}
