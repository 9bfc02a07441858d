import {
  type ActionFields,
  Refusal,
  dayOf,
  distanceM,
  pointOf,
  refuse,
  statusWords,
} from '../common';
import { type Actor, isManager } from '../people';
import {
  UNFINISHED_VISIT_STATUSES,
  type Visit,
  type VisitChanges,
  type VisitStatus,
  type VisitStepInput,
  type VisitTickInput,
} from './schemas';

export const ARRIVAL_RADIUS_M = 300;

export type VisitStep = Omit<VisitStepInput, keyof ActionFields>;

/** A visit that nobody has set out for. */
export const UNSTARTED_VISIT = {
  status: 'scheduled',
  travelStartedAt: null,
  arrivedAt: null,
  finishedAt: null,
  arrivedLat: null,
  arrivedLng: null,
  arrivedAccuracyM: null,
  mocked: false,
  overrideDistanceM: null,
  overrideNote: null,
  note: null,
  failReason: null,
} as const;

export type VisitProgress = Partial<Pick<Visit, keyof typeof UNSTARTED_VISIT>>;

const COMES_FROM: Record<VisitStatus, readonly VisitStatus[]> = {
  scheduled: [],
  travelling: ['scheduled'],
  on_site: ['travelling'],
  completed: ['on_site'],
  failed: UNFINISHED_VISIT_STATUSES,
  cancelled: UNFINISHED_VISIT_STATUSES,
};

export const isVisitUnfinished = ({ status }: Pick<Visit, 'status'>): boolean =>
  UNFINISHED_VISIT_STATUSES.includes(status);

/** Left unfinished on an earlier day of the organisation's. */
export function isVisitOverdue(
  visit: Pick<Visit, 'status' | 'scheduledAt'>,
  now: number,
  timeZone: string,
): boolean {
  return isVisitUnfinished(visit) && dayOf(visit.scheduledAt, timeZone) < dayOf(now, timeZone);
}

export const maySeeVisit = (visit: Pick<Visit, 'technicianId'>, actor: Actor): boolean =>
  isManager(actor.role) || visit.technicianId === actor.id;

const stale = (visit: Visit, consequence: string): Refusal =>
  refuse.illegalMove('visit', visit.status, consequence);

function checkTechnician(visit: Visit, actor: Actor): void {
  if (visit.technicianId !== actor.id) {
    throw refuse.forbidden('Only the technician of this visit can do this');
  }
}

function arrival(visit: Visit, step: VisitStep): VisitProgress {
  const here = pointOf(step);
  const site = pointOf(visit.customer);
  const position = {
    arrivedLat: here?.lat ?? null,
    arrivedLng: here?.lng ?? null,
    arrivedAccuracyM: (here && step.accuracyM) ?? null,
    mocked: step.mocked ?? false,
  };
  const away = here && site ? distanceM(here, site) : null;
  if (!site || (away !== null && away <= ARRIVAL_RADIUS_M)) {
    return position;
  }
  const metres = away === null ? null : Math.round(away);
  if (step.overrideNote) {
    return { ...position, overrideDistanceM: metres, overrideNote: step.overrideNote };
  }
  throw metres === null
    ? new Refusal(422, 'location_needed', 'Arriving needs your position, or a note saying why not')
    : new Refusal(422, 'too_far', `You are ${metres} m from the customer`, { distanceM: metres });
}

/** The fields that a step changes. Throws the refusal for a step that the rules forbid. */
export function takeVisitStep(
  visit: Visit,
  step: VisitStep,
  actor: Actor,
  takenAt: string,
): VisitProgress {
  const { status } = step;
  if (status !== 'cancelled') {
    checkTechnician(visit, actor);
  } else if (!isManager(actor.role)) {
    throw refuse.forbidden('Only a manager can cancel a visit');
  }
  if (!COMES_FROM[status].includes(visit.status)) {
    throw stale(visit, `it cannot be set to ${statusWords(status)}`);
  }
  // Each request's time moves by its own network delay, so a step can seem to precede the last.
  const previous = visit.arrivedAt ?? visit.travelStartedAt;
  const at = previous && previous > takenAt ? previous : takenAt;
  if (status === 'travelling') {
    return { status, travelStartedAt: at };
  }
  if (status === 'on_site') {
    return { status, arrivedAt: at, ...arrival(visit, step) };
  }
  if (status === 'completed' && !step.note) {
    throw new Refusal(422, 'note_needed', 'Write a note on what was done', { field: 'note' });
  }
  if (status === 'failed' && !step.failReason) {
    throw new Refusal(422, 'reason_needed', 'Say why the visit failed', { field: 'failReason' });
  }
  return {
    status,
    finishedAt: at,
    note: step.note || null,
    failReason: status === 'failed' ? step.failReason : null,
  };
}

/** The fields that a checklist tick changes. Throws the refusal for one that the rules forbid. */
export function tickVisitChecklist(
  visit: Visit,
  { index, done }: Pick<VisitTickInput, 'index' | 'done'>,
  actor: Actor,
): Pick<Visit, 'checklist'> {
  checkTechnician(visit, actor);
  if (!isVisitUnfinished(visit)) {
    throw stale(visit, 'its checklist cannot change');
  }
  if (index >= visit.checklist.length) {
    throw new Refusal(422, 'no_such_step', 'The checklist has no such step');
  }
  return { checklist: visit.checklist.map((item, i) => (i === index ? { ...item, done } : item)) };
}

/**
 * Whether a manager's change starts the visit over: another technician, or another address, has
 * yet to be travelled by or to. Throws the refusal for a visit that has ended.
 */
export function restartsVisit(visit: Visit, changes: VisitChanges): boolean {
  if (!isVisitUnfinished(visit)) {
    throw stale(visit, 'it cannot be changed');
  }
  const { technicianId = visit.technicianId, customerId = visit.customerId } = changes;
  return technicianId !== visit.technicianId || customerId !== visit.customerId;
}
