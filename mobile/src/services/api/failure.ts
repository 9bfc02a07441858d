import { Refusal } from '@workforce/domain';
import { z } from 'zod';

/** Anything that went wrong, as plain data with a message fit to show. */
export interface Failure {
  /** The HTTP status, or 0 when our server gave none. */
  status: number;
  code: string;
  message: string;
  field?: string;
  details: Record<string, unknown>;
}

export const NO_NETWORK = 'no_network';

export const noNetwork = (details: Record<string, unknown> = {}): Refusal =>
  new Refusal(0, NO_NETWORK, 'No connection. Check your signal and try again', details);

const failureSchema = z.object({
  status: z.number(),
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

export function toFailure(error: unknown): Failure {
  if (error instanceof z.ZodError) {
    const [issue] = error.issues;
    const field = issue?.path.join('.');
    const message = issue?.message ?? 'Check what you entered';
    return { status: 400, code: 'malformed', message, field, details: { field } };
  }
  const known = failureSchema.safeParse(error).data;
  if (!known) {
    const message = 'Something went wrong. Try again';
    return { status: 0, code: 'unexpected', message, details: {} };
  }
  const { field } = known.details;
  return typeof field === 'string' ? { ...known, field } : known;
}
