import {
  idParamsSchema,
  newTicketSchema,
  pageSchema,
  ticketAssignSchema,
  ticketDetailSchema,
  ticketMoveSchema,
  ticketNoteSchema,
  ticketQuerySchema,
  ticketSchema,
} from '@workforce/domain';
import { type Route, hotRoute, route } from '../../http';
import { listTickets } from './list';
import { detailOf, requireTicket } from './queries';
import { addNote, assignTicket, moveTicket, raiseTicket } from './writes';

const oneTicket = { access: 'staff', params: idParamsSchema, returns: ticketDetailSchema } as const;

export const ticketRoutes: Route[] = [
  hotRoute({
    call: 'GET /tickets',
    summary: "List one's own tickets, those of one's teams, or those one raised, newest first",
    access: 'staff',
    query: ticketQuerySchema,
    returns: pageSchema(ticketSchema),
    handle: context => listTickets(context, context.query),
  }),
  route({
    call: 'POST /tickets',
    summary: 'Raise a ticket',
    access: 'staff',
    body: newTicketSchema,
    returns: ticketDetailSchema,
    handle: raiseTicket,
  }),
  route({
    ...oneTicket,
    call: 'GET /tickets/:id',
    summary: 'Read a ticket with its customer and events',
    handle: async ({ tx, caller, params }) =>
      detailOf(tx, await requireTicket(tx, params.id, caller)),
  }),
  route({
    ...oneTicket,
    call: 'POST /tickets/:id/status',
    summary: 'Move a ticket to another status',
    body: ticketMoveSchema,
    handle: moveTicket,
  }),
  route({
    ...oneTicket,
    call: 'POST /tickets/:id/notes',
    summary: 'Add a note with up to three uploaded photos',
    body: ticketNoteSchema,
    handle: addNote,
  }),
  route({
    ...oneTicket,
    call: 'POST /tickets/:id/assign',
    summary: 'Give a ticket to another person or team (managers only)',
    body: ticketAssignSchema,
    handle: assignTicket,
  }),
];
