import { type ActionFields, DAY_MS, Refusal, refuse } from '../common';
import { type Actor, isManager } from '../people';
import {
  CAPTURE_ACCURACY_M,
  type CaptureInput,
  type LocationTask,
  type SkipInput,
} from './schemas';

/** A skipped task becomes pending again after this many days, so no customer is lost for good. */
export const SKIP_DAYS = 7;
export const SKIP_MS = SKIP_DAYS * DAY_MS;

export type CapturedPlace = Omit<CaptureInput, keyof ActionFields>;

type Person = { id: string; name: string };
type TaskState = Pick<LocationTask, 'status'>;
type Changed<Field extends keyof LocationTask> = Pick<LocationTask, Field | 'status' | 'changedAt'>;

export type TaskCapture = Changed<
  Extract<keyof LocationTask, `captured${string}`> | 'placedByHand' | 'mocked'
>;
export type TaskSkip = Changed<Extract<keyof LocationTask, `skip${string}`>>;

export function maySeeTask(task: Pick<LocationTask, 'assigneeId'>, actor: Actor): boolean {
  return task.assigneeId === null || task.assigneeId === actor.id || isManager(actor.role);
}

function stale({ status }: TaskState): Refusal {
  return new Refusal(409, 'illegal_move', `This location is already ${status}`, {
    currentStatus: status,
  });
}

function accuracyOf({ accuracyM, placedByHand }: CapturedPlace): number | null {
  if (placedByHand) {
    return null;
  }
  if (accuracyM === undefined) {
    throw refuse.malformed('Give the accuracy, or say that it was placed by hand', 'accuracyM');
  }
  if (accuracyM > CAPTURE_ACCURACY_M) {
    throw refuse.poorAccuracy(accuracyM, CAPTURE_ACCURACY_M);
  }
  return accuracyM;
}

/** The fields that a capture changes. A skipped task can still be captured. */
export function captureTask(
  task: TaskState,
  place: CapturedPlace,
  by: Person,
  at: string,
): TaskCapture {
  if (task.status === 'captured') {
    throw stale(task);
  }
  return {
    status: 'captured',
    changedAt: at,
    capturedLat: place.lat,
    capturedLng: place.lng,
    capturedAccuracyM: accuracyOf(place),
    placedByHand: place.placedByHand ?? false,
    mocked: place.mocked ?? false,
    capturedBy: by.id,
    capturedByName: by.name,
    capturedAt: at,
  };
}

/** The fields that a skip changes. */
export function skipTask(
  task: TaskState,
  { reason }: Pick<SkipInput, 'reason'>,
  by: Person,
  at: string,
): TaskSkip {
  if (task.status !== 'pending') {
    throw stale(task);
  }
  return {
    status: 'skipped',
    changedAt: at,
    skippedBy: by.id,
    skippedByName: by.name,
    skippedAt: at,
    skipReason: reason || null,
  };
}

/** The fields that a manager's assignment changes. It brings a skipped task back at once. */
export function assignTask(
  task: TaskState,
  assigneeId: string | null,
  at: string,
): Changed<'assigneeId'> {
  if (task.status === 'captured') {
    throw stale(task);
  }
  return { status: 'pending', changedAt: at, assigneeId };
}
