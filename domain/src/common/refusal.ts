import { z } from 'zod';

export const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A request that is turned down, with an HTTP status, a stable code and a message fit to show. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(
    status: number,
    code: string,
    message: string,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const statusWords = (status: string): string => status.replace('_', ' ');

/** Refusals that any call can give. Each area keeps its own in its `refusals.ts`. */
export const refuse = {
  malformed: (message: string, field?: string): Refusal =>
    new Refusal(400, 'malformed', message, { field }),
  signedOut: (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue'),
  forbidden: (message: string = 'Your role does not allow this'): Refusal =>
    new Refusal(403, 'forbidden', message),
  /** Also the answer for a record that the caller may not see. It never repeats the id. */
  notFound: (what: string): Refusal => new Refusal(404, 'not_found', `${what} not found`),
  illegalMove: (what: string, currentStatus: string, consequence: string): Refusal =>
    new Refusal(
      409,
      'illegal_move',
      `This ${what} is ${statusWords(currentStatus)}, so ${consequence}`,
      { currentStatus },
    ),
  clientIdReused: (): Refusal =>
    new Refusal(409, 'client_id_reused', 'This clientId already belongs to another action'),
  tooLarge: (message: string): Refusal => new Refusal(413, 'too_large', message),
  futureTime: (): Refusal =>
    new Refusal(422, 'future_time', "That time is in the future. Check the phone's clock"),
  poorAccuracy: (accuracyM: number, neededM: number): Refusal =>
    new Refusal(
      422,
      'poor_accuracy',
      `The position is accurate to ${Math.ceil(accuracyM)} m; ${neededM} m or better is needed`,
    ),
  tooFast: (retryAfterS: number): Refusal =>
    new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${retryAfterS} s`, {
      retryAfterS,
    }),
  unavailable: (): Refusal =>
    new Refusal(503, 'unavailable', 'The server cannot do this right now. Try again shortly', {
      retryAfterS: 5,
    }),
};
