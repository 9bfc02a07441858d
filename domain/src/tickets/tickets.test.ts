import { describe, expect, it } from 'vitest';
import { type Actor, ROLES } from '../people';
import { maySeeTicket } from './access';
import { allowedTicketMoves, checkTicketMove, movesToResolve } from './moves';
import { TICKET_STATUSES } from './schemas';
import { timelineTime } from './timeline';

describe('moves', () => {
  it.each([
    ['open', ['in_progress'], ['in_progress']],
    ['in_progress', ['resolved', 'on_hold'], ['resolved', 'on_hold']],
    ['on_hold', ['in_progress'], ['in_progress']],
    ['resolved', ['in_progress'], ['closed', 'in_progress']],
    ['closed', [], []],
  ] as const)('from %s', (from, staff, managers) => {
    for (const role of ROLES) {
      const allowed = allowedTicketMoves(from, role);
      expect(allowed).toEqual(role === 'owner' || role === 'manager' ? managers : staff);
      const passing = TICKET_STATUSES.filter(to => {
        try {
          checkTicketMove(from, to, role);
          return true;
        } catch {
          return false;
        }
      });
      expect(passing.sort()).toEqual([...allowed].sort());
    }
  });
});

it.each<[Partial<Actor>, boolean]>([
  [{}, false],
  [{ id: 'assignee' }, true],
  [{ id: 'raiser' }, true],
  [{ id: 'visitor' }, true],
  [{ teamIds: ['south', 'north'] }, true],
  [{ role: 'manager' }, true],
  [{ role: 'owner' }, true],
])('a ticket is visible to %o: %s', (who, visible) => {
  const ties = {
    assigneeId: 'assignee',
    raisedBy: 'raiser',
    teamId: 'north',
    visitorIds: ['visitor'],
  };
  expect(maySeeTicket(ties, { id: 'x', role: 'support', teamIds: ['south'], ...who })).toBe(
    visible,
  );
});

it.each([
  ['10:00:01', '10:00:01'],
  ['09:59:59', '10:00:00'],
  ['09:58:00', '10:00:00'],
  ['09:57:59', '09:57:59'],
])('an event timed %s that follows one at 10:00:00 stands at %s', (time, expected) => {
  const at = (clock: string) => `2027-03-10T${clock}.000Z`;
  expect(timelineTime(at(time), at('10:00:00'))).toBe(at(expected));
});

it.each([
  ['open', ['in_progress', 'resolved']],
  ['on_hold', ['in_progress', 'resolved']],
  ['in_progress', ['resolved']],
  ['resolved', []],
  ['closed', []],
] as const)('a ticket that is %s is resolved by %j', (from, moves) => {
  expect(movesToResolve(from)).toEqual(moves);
});
