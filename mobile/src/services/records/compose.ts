import type { Held, Table } from '../copy';
import type { OutboxItem, Overlay } from '../outbox';
import type { ListRules, Viewer } from './filters';
import type { Identified, StampedPage } from './records.api';

export interface ListSources<Row> {
  /** The server's pages, if any have come. */
  pages: StampedPage<Row>[] | undefined;
  held: Table<Row>;
  /** Records that exist only in the outbox so far. */
  unsent: Row[];
  overlays: ReadonlyMap<string, OutboxItem[]>;
}

export interface ListView<Filter, Row, Result> extends ListRules<Filter, Row> {
  show: Overlay<Row, Result>;
}

export function newerOf<Value>(
  a: Held<Value> | undefined,
  b: Held<Value> | undefined,
): Held<Value> | undefined {
  return a && b && b.order > a.order ? b : (a ?? b);
}

/** Keeps the order of `listed`, which is the server's, and slots the others in. */
function merge<Row>(listed: Row[], others: Row[], compare: (a: Row, b: Row) => number): Row[] {
  const rest = [...others].sort((a, b) => compare(b, a));
  const merged = listed.flatMap(row => {
    const before: Row[] = [];
    for (let next = rest.at(-1); next && compare(next, row) < 0; next = rest.at(-1)) {
      before.push(next);
      rest.pop();
    }
    return [...before, row];
  });
  return [...merged, ...rest.reverse()];
}

/** A list as the person should see it: the newest word on each record, with waiting work on top. */
export function composeList<Filter, Row extends Identified, Result extends Row>(
  { pages, held, unsent, overlays }: ListSources<Row>,
  view: ListView<Filter, Row, Result>,
  filter: Filter,
  viewer: Viewer,
): Result[] {
  const seen = new Set<string>();
  const show = (row: Row, changed: boolean): Result[] => {
    if (seen.has(row.id)) {
      return [];
    }
    seen.add(row.id);
    const items = overlays.get(row.id);
    const shown = view.show(row, items ?? [], viewer);
    return (!changed && !items) || view.matches(shown, filter, viewer) ? [shown] : [];
  };

  const listed = (pages ?? []).flatMap(page =>
    page.items.flatMap(row => {
      const copy = held[row.id];
      return copy && copy.order > page.order ? show(copy.record, true) : show(row, false);
    }),
  );
  const listedAt = pages?.[0]?.order ?? -1;
  const unlisted = Object.values(held)
    .filter(copy => copy.order > listedAt || overlays.has(copy.record.id))
    .map(copy => copy.record);
  const others = [...unlisted, ...unsent].flatMap(row => show(row, true));
  return merge(listed, others, view.compare);
}
