import {
  type Collection,
  type DutySession,
  type LocationTask,
  type Team,
  type TicketDetail,
  type Visit,
  collectionSchema,
  dutySessionSchema,
  locationTaskSchema,
  teamSchema,
  ticketDetailSchema,
  visitSchema,
} from '@workforce/domain';
import type { z } from 'zod';
import type { Tag } from '../api';

/** The kinds of record that the phone keeps a copy of. */
export interface Records {
  session: DutySession;
  ticket: TicketDetail;
  visit: Visit;
  task: LocationTask;
  collection: Collection;
  team: Team;
}
export type Kind = keyof Records;

export const KINDS: { [K in Kind]: { url: string; tag: Tag; schema: z.ZodType<Records[K]> } } = {
  session: { url: '/duty/sessions', tag: 'Duty', schema: dutySessionSchema },
  ticket: { url: '/tickets', tag: 'Ticket', schema: ticketDetailSchema },
  visit: { url: '/visits', tag: 'Visit', schema: visitSchema },
  task: { url: '/tasks', tag: 'Task', schema: locationTaskSchema },
  collection: { url: '/collections', tag: 'Collection', schema: collectionSchema },
  team: { url: '/teams', tag: 'Team', schema: teamSchema },
};

export const ALL_KINDS = Object.keys(KINDS) as Kind[];

/** When something was learnt from the server. */
export interface Stamp {
  fetchedAt: number;
  /** Tells the newer of two replies, whatever happens to the clock. 0 for what was read from disk. */
  order: number;
}

export interface Held<Value> extends Stamp {
  record: Value;
}

let lastOrder = 0;

/**
 * Take it before sending a read and after the reply to a write. A slow read that began before a
 * write was answered then loses to that answer, and cannot put the old state back.
 */
export const stampNow = (): Stamp => ({ fetchedAt: Date.now(), order: ++lastOrder });
