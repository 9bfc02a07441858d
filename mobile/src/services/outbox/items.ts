import { PAYMENT_METHODS, TICKET_STATUSES, VISIT_STATUSES } from '@workforce/domain';
import { z } from 'zod';
import type { Kind } from '../copy';

/**
 * The stored format. It is spelt out here, and not taken from the input rules, so that a stricter
 * rule in a later release cannot make saved work unreadable.
 */
export const OUTBOX_VERSION = 1;

const common = z.object({
  v: z.literal(OUTBOX_VERSION),
  /** The `clientId`, which makes a repeat harmless. */
  id: z.string(),
  /** The place in the queue. It rises even when the clock is set back. */
  seq: z.number(),
  /** The phone's clock when it happened. */
  at: z.iso.datetime(),
  /** The session, ticket, visit, task or collection that it is about. */
  recordId: z.string(),
  /** Names that record, which the phone may no longer hold when the item is listed. */
  subject: z.string(),
  rejection: z.object({ code: z.string(), message: z.string() }).optional(),
});

const point = z.object({ lat: z.number(), lng: z.number() });
const fix = point.extend({ accuracyM: z.number(), mocked: z.boolean().optional() });
const text = z.string().optional();

export const outboxItemSchema = z.discriminatedUnion('kind', [
  common.extend({ kind: z.literal('checkIn'), body: fix }),
  common.extend({ kind: z.literal('ping'), body: fix }),
  common.extend({ kind: z.literal('checkOut'), body: point.partial() }),
  common.extend({
    kind: z.literal('ticketMove'),
    body: z.object({ status: z.enum(TICKET_STATUSES) }),
  }),
  common.extend({
    kind: z.literal('ticketNote'),
    body: z.object({ text: z.string(), photoKeys: z.array(z.string()) }),
    /** The keys of the photos that the server already has. */
    uploaded: z.array(z.string()),
  }),
  common.extend({
    kind: z.literal('visitStep'),
    body: fix.partial().extend({
      status: z.enum(VISIT_STATUSES),
      overrideNote: text,
      note: text,
      failReason: text,
    }),
  }),
  common.extend({
    kind: z.literal('visitTick'),
    body: z.object({ index: z.number(), done: z.boolean() }),
  }),
  common.extend({
    kind: z.literal('collection'),
    body: z.object({
      customerId: z.string(),
      amountMinor: z.number(),
      method: z.enum(PAYMENT_METHODS),
      note: z.string().nullish(),
    }),
    /** What the pending receipt shows. */
    receipt: z.object({ accountNo: z.string(), remainingDueMinor: z.number() }),
  }),
  common.extend({
    kind: z.literal('capture'),
    body: fix.partial({ accuracyM: true }).extend({ placedByHand: z.boolean().optional() }),
  }),
  common.extend({ kind: z.literal('skip'), body: z.object({ reason: text }) }),
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type ItemKind = OutboxItem['kind'];
export type ItemOf<K extends ItemKind> = Extract<OutboxItem, { kind: K }>;

export const RECORD_KIND: Record<ItemKind, Kind> = {
  checkIn: 'session',
  ping: 'session',
  checkOut: 'session',
  ticketMove: 'ticket',
  ticketNote: 'ticket',
  visitStep: 'visit',
  visitTick: 'visit',
  collection: 'collection',
  capture: 'task',
  skip: 'task',
};

/** Items of one lane reach the server in order. One duty session must end before the next starts. */
export function laneOf(item: OutboxItem): string {
  if (item.kind === 'collection') {
    return item.body.customerId;
  }
  return RECORD_KIND[item.kind] === 'session' ? 'duty' : item.recordId;
}

export const photosOf = (item: OutboxItem): string[] =>
  item.kind === 'ticketNote' ? item.body.photoKeys : [];

export function nextPhotoOf(item: OutboxItem): string | undefined {
  return item.kind === 'ticketNote'
    ? item.body.photoKeys.find(key => !item.uploaded.includes(key))
    : undefined;
}
