import type { Actor, Rank } from '@workforce/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Crossings, Gate, Tx } from '../db';
import type { Limits } from '../limits';

/** The signed-in person, read afresh for each request. */
export interface Caller extends Actor {
  orgId: string;
  name: string;
  timeZone: string;
  tokenHash: string;
}

/** What a valid token gives a request. */
export interface Pass {
  orgId: string;
  userId: string;
  gate: Gate;
  identify(): Promise<Caller>;
}

/** What only sign-in and the operator's calls are handed. */
export interface Platform {
  crossings: Crossings;
  limits: Limits;
}

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
export type Access = Rank | 'operator' | 'public';

interface Shape<Params, Query, Body, Answer> {
  call: `${Method} /${string}`;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Describes the answer for OpenAPI; the tests hold every answer to it. Omit it for a file. */
  returns?: z.ZodType<Answer>;
  /** The body is not JSON: the handler reads `request.file()` or the `request.raw` stream itself. */
  upload?: 'multipart' | 'bytes';
}

interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  /** When the request arrived, in milliseconds. The only clock that a handler may read. */
  now: number;
  request: FastifyRequest;
  reply: FastifyReply;
}

type AnyInput = Input<unknown, unknown, unknown>;

export interface Route extends Shape<unknown, unknown, unknown, unknown> {
  access: Access;
  /** The caller is not looked up beforehand; the gate checks the token with the first query. */
  hot?: boolean;
  run(input: AnyInput, pass: Pass, platform: Platform): Promise<unknown>;
}

/** JSON that the database has already written. */
export class RawJson {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

type Spec<Params, Query, Body, Answer, Who, Tools> = Shape<Params, Query, Body, Answer> & {
  access: Who;
  handle(context: Input<Params, Query, Body> & Tools): Promise<NoInfer<Answer> | RawJson>;
};

/** The usual route: the whole handler is one transaction. */
export function route<Params, Query, Body, Answer>(
  spec: Spec<Params, Query, Body, Answer, Rank, { caller: Caller; tx: Tx }>,
): Route {
  return stagedRoute<Params, Query, Body, Answer>({
    ...spec,
    handle: ({ gate, ...context }) => gate.transaction(tx => spec.handle({ ...context, tx })),
  });
}

/** A route that opens its own transactions, to keep slow work (hashing, images, files) outside. */
export function stagedRoute<Params, Query, Body, Answer>(
  spec: Spec<Params, Query, Body, Answer, Rank, { caller: Caller; gate: Gate }>,
): Route {
  return {
    ...spec,
    run: async (input, { gate, identify }) =>
      spec.handle({ ...(input as Input<Params, Query, Body>), gate, caller: await identify() }),
  };
}

/** A route that can answer in one round trip. It must pass the gate before it answers anything. */
export function hotRoute<Params, Query, Body, Answer>(
  spec: Spec<Params, Query, Body, Answer, 'staff', Pass>,
): Route {
  return {
    ...spec,
    hot: true,
    run: (input, pass) => spec.handle({ ...(input as Input<Params, Query, Body>), ...pass }),
  };
}

/** Sign-in or an operator's call: no staff token names the organisation. */
export function platformRoute<Params, Query, Body, Answer>(
  spec: Spec<Params, Query, Body, Answer, 'operator' | 'public', Platform>,
): Route {
  return {
    ...spec,
    run: (input, _pass, platform) =>
      spec.handle({ ...(input as Input<Params, Query, Body>), ...platform }),
  };
}
