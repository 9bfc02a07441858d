import type { Account, Organisation, User } from '@workforce/domain';
import { randomUUID } from 'node:crypto';

/** A technician at an ISP in Dhaka, unless told otherwise. */
export function anAccount(
  user: Partial<User> = {},
  organisation: Partial<Organisation> = {},
): Account {
  const orgId = organisation.id ?? randomUUID();
  return {
    user: {
      id: randomUUID(),
      orgId,
      name: 'Rafiq Islam',
      phone: '+8801712345678',
      email: 'rafiq@example.com',
      role: 'technician',
      teamIds: [],
      active: true,
      fenceExempt: false,
      ...user,
    },
    organisation: {
      id: orgId,
      name: 'Padma Net',
      currency: 'BDT',
      currencyDecimals: 2,
      timeZone: 'Asia/Dhaka',
      country: 'BD',
      autoStopHours: 12,
      geofence: null,
      pauseFenceDuringVisits: false,
      pingRetentionDays: 90,
      visitChecklist: [],
      samplePosition: null,
      ...organisation,
    },
  };
}
