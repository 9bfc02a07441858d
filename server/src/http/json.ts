import { type Refusal, refuse } from '@workforce/domain';
import type { FastifyInstance } from 'fastify';

export const MAX_JSON_DEPTH = 16;

/** Validation describes every wrong item of a list before it looks at the list's length. */
export const MAX_JSON_ITEMS = 1000;

function findExcess(value: unknown, depth: number): Refusal | null {
  if (typeof value !== 'object' || value === null) {
    return null;
  }
  if (depth > MAX_JSON_DEPTH) {
    return refuse.malformed(`The JSON is nested more than ${MAX_JSON_DEPTH} deep`);
  }
  const items: unknown[] = Array.isArray(value) ? value : Object.values(value);
  if (items.length > MAX_JSON_ITEMS) {
    return refuse.malformed(`A JSON list or object holds more than ${MAX_JSON_ITEMS} items`);
  }
  return items.reduce<Refusal | null>((found, item) => found ?? findExcess(item, depth + 1), null);
}

export function acceptJson(scope: FastifyInstance): void {
  const parse = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      // Many clients name JSON on every POST, also one with nothing to send.
      text === ''
        ? done(null, undefined)
        : parse(request, text, (error, body) => done(error ?? findExcess(body, 1), body)),
  );
}
