import { describe, expect, it } from 'vitest';
import type { Refusal } from '../common';
import type { Actor } from '../people';
import { VISIT_STATUSES, type Visit } from './schemas';
import { UNSTARTED_VISIT, type VisitStep, isVisitOverdue, takeVisitStep } from './steps';

const technician: Actor = { id: 'technician', role: 'technician', teamIds: [] };
const manager: Actor = { id: 'manager', role: 'manager', teamIds: [] };
const AT = '2027-03-10T04:00:00.000Z';
const SITE = { lat: 23.8, lng: 90.4 };

const visitOf = (fields: object) =>
  ({ ...UNSTARTED_VISIT, technicianId: technician.id, customer: SITE, ...fields }) as Visit;
const north = (metres: number) => ({ ...SITE, lat: SITE.lat + metres / 111_195.08 });

function outcome(visit: Visit, step: VisitStep, actor = technician) {
  try {
    return takeVisitStep(visit, step, actor, AT);
  } catch (error) {
    return (error as Refusal).toBody();
  }
}

it.each([
  ['scheduled', ['travelling', 'failed'], ['cancelled']],
  ['travelling', ['on_site', 'failed'], ['cancelled']],
  ['on_site', ['completed', 'failed'], ['cancelled']],
  ['completed', [], []],
  ['failed', [], []],
  ['cancelled', [], []],
])('from %s the technician may go to %j and a manager to %j', (status, own, managers) => {
  const reachedBy = (actor: Actor) =>
    VISIT_STATUSES.filter(to => {
      const step = { status: to, ...SITE, note: 'Done', failReason: 'Rain' };
      return 'status' in outcome(visitOf({ status }), step, actor);
    });
  expect([reachedBy(technician), reachedBy(manager)]).toEqual([own, managers]);
});

describe('arriving', () => {
  const unplaced = { lat: null, lng: null };
  it.each([
    ['just inside 300 m', SITE, north(299.9), { status: 'on_site' }],
    ['just outside', SITE, north(301), { code: 'too_far', distanceM: 301 }],
    ['far, with a note', SITE, { ...north(900), overrideNote: 'Pole' }, { overrideDistanceM: 900 }],
    ['with no position', SITE, {}, { code: 'location_needed' }],
    ['with only a note', SITE, { overrideNote: 'Indoors' }, { overrideDistanceM: null }],
    ['anywhere, at a customer without coordinates', unplaced, north(9000), { status: 'on_site' }],
  ])('%s', (_name, customer, step, expected) => {
    const visit = visitOf({ status: 'travelling', customer });
    expect(outcome(visit, { status: 'on_site', ...step })).toMatchObject(expected);
  });
});

it.each([
  ['scheduled', '2027-03-09T23:59:00+06:00', true],
  ['on_site', '2027-03-01T10:00:00+06:00', true],
  ['scheduled', '2027-03-10T00:00:00+06:00', false],
  ['completed', '2027-03-01T10:00:00+06:00', false],
] as const)('on 10 March in Dhaka, a %s visit of %s is overdue: %s', (status, when, overdue) => {
  expect(isVisitOverdue({ status, scheduledAt: when }, Date.parse(AT), 'Asia/Dhaka')).toBe(overdue);
});
