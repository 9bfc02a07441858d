import { afterAll, expect, test } from 'vitest';
import { jsonObject, jsonText, jsonValue, jsonWord, prepared } from '../../src/db';
import { openTestEngine } from '../support';

const engine = await openTestEngine(undefined, 1);
const connection = await engine.connect();
afterAll(() => {
  connection.release();
  return engine.close();
});

test('each statement of a trip gets its own rows, the first time and again', async () => {
  const series = prepared('select n, null::text as nothing from generate_series(1, $1::int) n');
  const noon = { text: `select timestamptz '2027-01-06 12:00Z' as at` };
  for (let round = 0; round < 2; round += 1) {
    const results = await connection.run([series(2), prepared('begin')(), noon, series(0)]);
    await connection.run([{ text: 'rollback' }]);
    expect(results.map(({ rows }) => rows)).toEqual([
      [1, 2].map(n => ({ n, nothing: null })),
      [],
      [{ at: '2027-01-06T12:00:00.000Z' }],
      [],
    ]);
  }
});

test('statements that failed or were skipped on first use work afterwards', async () => {
  const divide = prepared('select 6 / $1::int as part');
  const skipped = prepared('select 1 as one');
  await expect(connection.run([divide(0), skipped()])).rejects.toMatchObject({ code: '22012' });
  const results = await connection.run([divide(2), skipped()]);
  expect(results.map(({ rows }) => rows)).toEqual([[{ part: 3 }], [{ one: 1 }]]);
});

test('JSON written as text keeps typed text as text', async () => {
  const typed = `"}, 'x', \\ \n\t\u0001 রহিম 📡`;
  const json = jsonText(
    jsonObject({
      word: jsonWord('word'),
      count: ['count'],
      inner: jsonObject({ typed: jsonValue('typed'), nothing: jsonValue('nothing') }),
    }),
  );
  const [result] = await connection.run([
    {
      text: `select ${json} as json
        from (values ('open', 7, $1::text, null::uuid)) given (word, count, typed, nothing)`,
      values: [typed],
    },
  ]);
  expect(JSON.parse(result!.rows[0]!.json as string)).toEqual({
    word: 'open',
    count: 7,
    inner: { typed, nothing: null },
  });
});
