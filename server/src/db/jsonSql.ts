/** SQL that gives one JSON value as text, in pieces for `concat`. */
export type JsonSql = readonly string[];

const literal = (text: string): string => `'${text}'`;

/** Anything that a person may have typed, or that may be null. */
export const jsonValue = (sql: string): JsonSql => [`coalesce(to_json(${sql}), 'null')`];

/** Only for what is never null and can hold nothing to escape: an id, a time, a checked word. */
export const jsonWord = (sql: string): JsonSql => [literal('"'), sql, literal('"')];

export const jsonObject = (fields: Record<string, JsonSql>): JsonSql => [
  ...Object.entries(fields).flatMap(([key, value], index) => [
    literal(`${index === 0 ? '{' : ','}"${key}":`),
    ...value,
  ]),
  literal('}'),
];

/**
 * JSON written as plain text. `row_to_json` looks up the type of every value in every row, which
 * takes as long as finding the rows does.
 */
export const jsonText = (pieces: JsonSql): string =>
  `concat(${pieces.join(', ').replaceAll(`', '`, '')})`;
