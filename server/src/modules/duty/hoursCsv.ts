import {
  type DutySession,
  HOUR_MS,
  type HoursQuery,
  MARK_LABELS,
  daySpan,
  endLabelOf,
  explainCorrection,
  marksOf,
  totalWorkedMs,
} from '@workforce/domain';
import { stringify } from 'csv-stringify/sync';
import moment from 'moment-timezone';
import type { Gate } from '../../db';
import { type StaffHours, readHours } from './queries/team';

const PEOPLE_PER_SLICE = 25;

type Cell = string | number;

/** A spreadsheet reads what starts with anything but a letter as a formula, a number or a date. */
const asText = (text: string): string => (/^(\p{L}|$)/u.test(text) ? text : `'${text}`);

/** Hours are paid once a session has ended, so an open one adds none. */
function hoursOf(sessions: DutySession[], now: number): Cell[] {
  const ms = totalWorkedMs(
    sessions.filter(session => session.endAt !== null),
    now,
  );
  const clock = `${Math.floor(ms / HOUR_MS)}:${moment.utc(ms).format('mm:ss')}`;
  return [(ms / HOUR_MS).toFixed(2), clock];
}

interface Layout {
  header: string[];
  rows(sessions: DutySession[], timeZone: string, now: number): Cell[][];
}

const LAYOUTS: Record<HoursQuery['per'], Layout> = {
  session: {
    header: [
      ...['Day', 'Start', 'End', 'Hours', 'Duration', 'Status', 'Marks'],
      ...['Original start', 'Original end', 'Corrections', 'Time zone', 'Session id'],
    ],
    rows: (sessions, timeZone, now) => {
      const local = (time?: string | null): string =>
        time ? moment.utc(Date.parse(time)).tz(timeZone).format('YYYY-MM-DD HH:mm:ss') : '';
      return sessions.map(session => [
        session.day,
        local(session.startAt),
        local(session.endAt),
        ...(session.endAt === null ? ['', ''] : hoursOf([session], now)),
        endLabelOf(session),
        marksOf(session, now)
          .map(mark => MARK_LABELS[mark])
          .join('; '),
        local(session.corrections[0]?.before.startAt),
        local(session.corrections[0]?.before.endAt),
        asText(session.corrections.map(entry => explainCorrection(entry, timeZone)).join(' ')),
        timeZone,
        session.id,
      ]);
    },
  },
  person: {
    header: ['Days', 'Sessions', 'Hours', 'Duration', 'Automatic stops', 'Marked', 'Still open'],
    rows: (sessions, _timeZone, now) => {
      const count = (test: (session: DutySession) => boolean): number =>
        sessions.filter(test).length;
      return [
        [
          new Set(sessions.map(session => session.day)).size,
          sessions.length,
          ...hoursOf(sessions, now),
          count(session => session.evidence !== null),
          count(session => marksOf(session, now).length > 0),
          count(session => session.endAt === null),
        ],
      ];
    },
  },
};

/** The file in pieces, a slice of staff at a time, so that its size never sits in memory. */
export async function* hoursCsv(
  gate: Gate,
  { from, to, per, userId }: HoursQuery,
  timeZone: string,
  now: number,
): AsyncGenerator<string> {
  const { header, rows } = LAYOUTS[per];
  const span = { start: daySpan(from, timeZone).start, end: daySpan(to, timeZone).end, userId };
  const dialect = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;
  // Without the mark, Excel misreads names that are not in Latin letters.
  yield stringify([['Name', 'Contact', ...header]], { ...dialect, bom: true });
  let slice: StaffHours[] = [];
  do {
    const after = slice.at(-1);
    slice = await gate.transaction(tx => readHours(tx, span, after, PEOPLE_PER_SLICE));
    const lines = slice
      .filter(person => person.sessions.length > 0)
      .flatMap(({ name, contact, sessions }) =>
        rows(sessions, timeZone, now).map(cells => [asText(name), asText(contact), ...cells]),
      );
    yield stringify(lines, dialect);
  } while (slice.length === PEOPLE_PER_SLICE);
}
