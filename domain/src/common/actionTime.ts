import { z } from 'zod';
import { MINUTE_MS, toInstant } from './calendar';
import { idSchema, instantSchema } from './fields';
import { refuse } from './refusal';

/** What every write that a phone may queue and repeat carries. */
export const actionSchema = z.object({
  clientId: idSchema,
  at: instantSchema.optional(),
  sentAt: instantSchema.optional(),
});
export type ActionFields = z.infer<typeof actionSchema>;

export const actionTimeSchema = z.object({
  at: instantSchema,
  receivedAt: instantSchema,
  recordedOffline: z.boolean(),
});
export type ActionTime = z.infer<typeof actionTimeSchema>;

export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** What to add to a phone's times to get true ones. */
export function clockShiftMs(sentAt: string | undefined, now: number): number {
  return sentAt === undefined ? 0 : now - Date.parse(sentAt);
}

export const isInFuture = (time: number, now: number): boolean => time > now + CLOCK_TOLERANCE_MS;

/** What is marked `recordedOffline`. */
export const isReceivedLate = (time: number, now: number): boolean =>
  now - time > CLOCK_TOLERANCE_MS;

/** When an action truly happened, whatever the phone's clock says. Refuses the future. */
export function resolveActionTime(
  action: Pick<ActionFields, 'at' | 'sentAt'>,
  now: number,
): ActionTime {
  const at =
    action.at === undefined ? now : Date.parse(action.at) + clockShiftMs(action.sentAt, now);
  if (isInFuture(at, now)) {
    throw refuse.futureTime();
  }
  return {
    at: toInstant(Math.max(0, at)),
    receivedAt: toInstant(now),
    recordedOffline: isReceivedLate(at, now),
  };
}
