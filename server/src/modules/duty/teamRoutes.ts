import { Readable } from 'node:stream';
import {
  boardQuerySchema,
  boardSchema,
  correctionInputSchema,
  dutySessionSchema,
  fencePreviewSchema,
  geofenceSchema,
  hoursQuerySchema,
  idParamsSchema,
} from '@workforce/domain';
import type { Gate } from '../../db';
import { type Route, route, stagedRoute } from '../../http';
import { correctSession } from './corrections';
import { hoursCsv } from './hoursCsv';
import { requirePerson } from './queries/sessions';
import { previewFence, readBoard } from './queries/team';
import { settleDue } from './settle';

const SLICE = 250;
const MOST_SLICES = 40;

/** Managers never see an overdue session as open, even just after downtime. */
async function settleOrganisation(gate: Gate, now: number): Promise<void> {
  for (let slice = 0; slice < MOST_SLICES; slice += 1) {
    if ((await settleDue(gate.trip, { upTo: SLICE }, now)) < SLICE) {
      return;
    }
  }
}

export const teamDutyRoutes: Route[] = [
  stagedRoute({
    call: 'GET /duty/team',
    summary: 'Who is on duty (or off), by name, with last position and current visit',
    access: 'manager',
    query: boardQuerySchema,
    returns: boardSchema,
    async handle({ gate, query, now }) {
      const { board, overdue } = await gate.transaction(tx => readBoard(tx, query, now));
      if (!overdue) {
        return board;
      }
      await settleOrganisation(gate, now);
      return (await gate.transaction(tx => readBoard(tx, query, now))).board;
    },
  }),
  route({
    call: 'POST /duty/sessions/:id/corrections',
    summary: "Correct a session's times, or end it, with a reason (managers only)",
    access: 'staff',
    params: idParamsSchema,
    body: correctionInputSchema,
    returns: dutySessionSchema,
    handle: ({ tx, caller, params, body, now }) => correctSession(tx, caller, params.id, body, now),
  }),
  stagedRoute({
    call: 'GET /duty/hours',
    summary: "A period's hours as CSV, with a row per session or per person",
    access: 'manager',
    query: hoursQuerySchema,
    async handle({ gate, caller, query, reply, now }) {
      const { userId, from, to } = query;
      if (userId) {
        await gate.transaction(tx => requirePerson(tx, userId));
      }
      await settleOrganisation(gate, now);
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="hours-${from}-to-${to}.csv"`);
      return Readable.from(hoursCsv(gate, query, caller.timeZone, now), { objectMode: false });
    },
  }),
  route({
    call: 'POST /duty/fence-preview',
    summary: 'How many active customers a fence would leave outside. Changes nothing',
    access: 'owner',
    body: geofenceSchema,
    returns: fencePreviewSchema,
    handle: ({ tx, body }) => previewFence(tx, body),
  }),
];
