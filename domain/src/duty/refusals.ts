import { Refusal } from '../common';
import type { SessionTimes } from './schemas';

export const refuseDuty = {
  alreadyOnDuty: (): Refusal => new Refusal(409, 'already_on_duty', 'You are already on duty'),
  tooOld: (hours: number): Refusal =>
    new Refusal(
      422,
      'too_old',
      `A check-in more than ${hours} hours old cannot be recorded. Tell your manager`,
    ),
  overlaps: ({ startAt, endAt }: SessionTimes, field?: string): Refusal =>
    new Refusal(422, 'overlaps_session', 'That time overlaps another duty session', {
      field,
      other: { startAt, endAt },
    }),
  beforeCheckIn: (): Refusal =>
    new Refusal(422, 'before_check_in', 'That check-out is earlier than its check-in'),
  notYours: (): Refusal =>
    new Refusal(
      403,
      'forbidden',
      'Only the person on duty can do this. Correct the session instead',
    ),
  alreadyEnded: (): Refusal => new Refusal(409, 'already_ended', 'This session has already ended'),
  badTime: (message: string, field: 'startAt' | 'endAt'): Refusal =>
    new Refusal(422, 'bad_times', message, { field }),
  nothingChanged: (): Refusal => new Refusal(422, 'nothing_changed', 'Change the start or the end'),
  tooManyCorrections: (most: number): Refusal =>
    new Refusal(422, 'too_many_corrections', `A session can be corrected at most ${most} times`),
};
