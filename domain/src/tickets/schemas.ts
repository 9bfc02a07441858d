import { z } from 'zod';
import {
  actionSchema,
  actionTimeSchema,
  flagSchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
  requiredText,
} from '../common';
import { customerSchema } from '../customers';

export const TICKET_STATUSES = ['open', 'in_progress', 'on_hold', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** The statuses of a ticket that still needs work. */
export const ACTIVE_TICKET_STATUSES: readonly TicketStatus[] = ['open', 'in_progress', 'on_hold'];

export const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const MAX_NOTE_PHOTOS = 3;

/** A row of a ticket list. */
export const ticketSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  number: z.number().int(),
  customerId: idSchema,
  customer: customerSchema.pick({ id: true, name: true }),
  subject: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  status: z.enum(TICKET_STATUSES),
  assigneeId: idSchema.nullable(),
  teamId: idSchema,
  createdAt: instantSchema,
  /** Moves on with every event, so that a phone can tell which details to fetch again. */
  updatedAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketEventSchema = actionTimeSchema.extend({
  /** The `clientId` of the call that wrote it. */
  id: idSchema,
  ticketId: idSchema,
  userId: idSchema,
  userName: z.string(),
  type: z.enum(['note', 'status', 'assign']),
  text: z.string().nullable(),
  fromStatus: z.enum(TICKET_STATUSES).nullable(),
  toStatus: z.enum(TICKET_STATUSES).nullable(),
  photoKeys: z.array(z.string()),
});
export type TicketEvent = z.infer<typeof ticketEventSchema>;

/** What `GET /tickets/:id` and every write to a ticket answer with. Events are oldest first. */
export const ticketDetailSchema = ticketSchema.extend({
  customer: customerSchema,
  assigneeName: z.string().nullable(),
  teamName: z.string(),
  raisedBy: idSchema,
  raisedByName: z.string(),
  events: z.array(ticketEventSchema),
  /** The answer to one who may no longer see the ticket: only what they knew and wrote. */
  withdrawn: z.literal(true).optional(),
});
export type TicketDetail = z.infer<typeof ticketDetailSchema>;

export const newTicketSchema = z.object({
  /** Makes the call safe to repeat. */
  clientId: idSchema.optional(),
  customerId: idSchema,
  subject: requiredText(200),
  description: optionalText(4000).optional(),
  priority: z.enum(PRIORITIES),
  teamId: idSchema,
  assigneeId: idSchema.nullish(),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

export const ticketQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['mine', 'team', 'raised']).default('mine'),
  status: z.enum(TICKET_STATUSES).optional(),
  /** Only the tickets that still need work. */
  active: flagSchema.optional(),
  priority: z.enum(PRIORITIES).optional(),
  customerId: idSchema.optional(),
  assigneeId: idSchema.optional(),
});
export type TicketQuery = z.infer<typeof ticketQuerySchema>;

export const ticketMoveSchema = actionSchema.extend({ status: z.enum(TICKET_STATUSES) });
export type TicketMoveInput = z.infer<typeof ticketMoveSchema>;

export const ticketNoteSchema = actionSchema.extend({
  text: requiredText(4000),
  photoKeys: z.array(idSchema).max(MAX_NOTE_PHOTOS, `At most ${MAX_NOTE_PHOTOS} photos`).optional(),
});
export type TicketNoteInput = z.infer<typeof ticketNoteSchema>;

export const ticketAssignSchema = actionSchema.extend({
  assigneeId: idSchema.nullable(),
  teamId: idSchema.optional(),
});
export type TicketAssignInput = z.infer<typeof ticketAssignSchema>;
