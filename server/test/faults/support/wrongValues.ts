import { z } from 'zod';
import type { Route } from '../../../src/http';
import type { Json } from '../../support';

/** Stands for JSON text that `JSON.stringify` cannot write. */
const raw = (json: string) => `@raw:${json}`;
export const toJson = (value: Json) => JSON.stringify(value).replace(/"@raw:([^"]*)"/g, '$1');

const cursor = (value: Json) => Buffer.from(JSON.stringify(value)).toString('base64url');
const ID = '00000000-0000-4000-8000-000000000000';
const BAD_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-30T00:00:00Z'];
const EDGE_TIMES = ['1970-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999-23:59'];

const ANY = [undefined, null, true, '', [], {}, [null], raw(`${'['.repeat(9)}${']'.repeat(9)}`)];
const TEXTS = ['a\0b', '\ud800', 'x\udfff', `'"\\%_{,}`, '__proto__', '😀'.repeat(60), 7];
const NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324, raw('1e999'), 'NaN'];
const CURSORS = [[], {}, ['\0', ID], ['\ud800', ID], [2 ** 53 - 1], [1e308, '', '', ID]]
  .concat([...BAD_TIMES, ...EDGE_TIMES].map(time => [time, ID]))
  .map(cursor);

const BY_FORMAT: Record<string, Json[]> = {
  uuid: [ID, 'ABCDEF00-0000-4000-8000-000000000000', `${ID}\0`],
  'date-time': [...BAD_TIMES, ...EDGE_TIMES],
  date: ['0000-00-00', '2027-02-30', '1970-01-01', '2999-12-31'],
};

export interface Mutation {
  path: string[];
  value: Json;
}

function valuesFor(schema: Json, name: string | undefined): Json[] {
  const { type, format, maxLength, maxItems, minimum, maximum } = schema;
  return [
    ...(type === 'number' || type === 'integer' ? NUMBERS : []),
    ...(type === 'string' ? (BY_FORMAT[format] ?? TEXTS) : []),
    ...(schema.enum ?? []),
    ...(name === 'cursor' || name === 'since' ? CURSORS : []),
    ...(maxLength ? ['ক'.repeat(maxLength), 'x'.repeat(maxLength + 1)] : []),
    ...(maxItems ? [Array(maxItems + 1).fill(ID)] : []),
    ...[minimum, minimum - 1, maximum, maximum + 1].filter(Number.isFinite),
  ];
}

function mutationsAt(schema: Json, path: string[]): Mutation[] {
  return [
    ...valuesFor(schema, path.at(-1)).map(value => ({ path, value })),
    ...(schema.anyOf ?? []).flatMap((option: Json) => mutationsAt(option, path)),
    ...[
      ...Object.entries(schema.properties ?? {}),
      ...(schema.items ? [['0', schema.items]] : []),
    ].flatMap(([key, field]) => [
      ...ANY.map(value => ({ path: [...path, key], value })),
      ...mutationsAt(field, [...path, key]),
    ]),
  ];
}

/** A batch's schema leaves its pings unchecked, so that a bad one fails alone. */
const PING_MUTATIONS = ['id', 'at', 'lat', 'lng', 'accuracyM', 'mocked'].flatMap(field =>
  [...ANY, ...TEXTS, ...NUMBERS, ...BY_FORMAT['date-time']!].map(value => ({
    path: ['body', 'pings', '0', field],
    value,
  })),
);

/** Wrong and borderline values for every field that a route's own schemas name. */
export function mutationsOf(route: Route): Mutation[] {
  const own = (['params', 'query', 'body'] as const).flatMap(part =>
    route[part]
      ? mutationsAt(z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }), [part])
      : [],
  );
  return route.call === 'POST /duty/pings' ? [...own, ...PING_MUTATIONS] : own;
}

export function mutate(target: Json, [key, ...rest]: string[], value: Json): Json {
  if (key === undefined) {
    return value;
  }
  const isList = Array.isArray(target) || key === '0';
  const changed = mutate(target?.[key], rest, value);
  return isList ? [changed] : { ...target, [key]: changed };
}

const FORM = 'multipart/form-data; boundary=b';
const PART = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

/** Content types, and bodies that do not fit them. */
export const BROKEN_BODIES: Array<[string, string]> = [
  ...[
    '',
    '{',
    'null',
    '[]',
    '"x"',
    '\0',
    '{"__proto__":{}}',
    '['.repeat(1e5) + ']'.repeat(1e5),
  ].map((text): [string, string] => ['application/json', text]),
  ...['text/plain', 'application/xml', ';;', '', 'multipart/form-data', FORM].map(
    (type): [string, string] => [type, '{}'],
  ),
  [FORM, `${PART}cut off`],
  [FORM, `${PART}\r\n--b--\r\n`],
  [FORM, '--b\r\nno header\r\n\r\n\r\n--b--\r\n'],
  ['application/octet-stream', 'PK\u0003\u0004 not a zip'],
  ['application/octet-stream', 'account,name\nA\0,"open'],
];
