import { type Account, type Collection, type DutySession } from '@workforce/domain';
import {
  type OutboxItem,
  collectionFrom,
  sessionFrom,
  showCollection,
  showSession,
  showTask,
  showTicketRow,
  showVisit,
} from '../outbox';
import { collectionRules, sessionRules, taskRules, ticketRules, visitRules } from './filters';

export const sessionView = {
  ...sessionRules,
  kind: 'session',
  show: showSession,
  unsent: (item: OutboxItem, account: Account): DutySession[] =>
    item.kind === 'checkIn' && !item.rejection ? [sessionFrom(item, account)] : [],
} as const;

export const collectionView = {
  ...collectionRules,
  kind: 'collection',
  show: showCollection,
  unsent: (item: OutboxItem, account: Account): Collection[] =>
    item.kind === 'collection' ? [collectionFrom(item, account)] : [],
} as const;

export const ticketView = { ...ticketRules, kind: 'ticket', show: showTicketRow } as const;
export const visitView = { ...visitRules, kind: 'visit', show: showVisit } as const;
export const taskView = { ...taskRules, kind: 'task', show: showTask } as const;
