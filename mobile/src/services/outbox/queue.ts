import { type Account, Refusal, refuse, toInstant } from '@workforce/domain';
import { newId } from '../device/ids';
import { type CapturedPhoto, photoStore } from '../device/photoStore';
import { type AccountScope, requireScope } from '../state';
import { accountKey } from '../storage';
import { changeItems } from './deliver';
import { eraseItems, removePhotos, writeItems } from './disk';
import { OUTBOX_VERSION, type OutboxItem, outboxItemSchema } from './items';
import { entryKeyOf } from './selectors';
import { itemQueued, itemsRemoved } from './slice';
import { type Work, draftItem } from './work';

const turns = new WeakMap<AccountScope, Promise<unknown>>();

/** One change at a time, so that the second of two quick taps is judged after the first. */
async function inTurn<Result>(change: (scope: AccountScope) => Promise<Result>): Promise<Result> {
  const scope = requireScope();
  const run = (): Promise<Result> =>
    scope.signal.aborted ? Promise.reject(refuse.signedOut()) : change(scope);
  const result = (turns.get(scope) ?? Promise.resolve()).then(run, run);
  turns.set(scope, result);
  return result;
}

async function store(
  account: Account,
  fields: OutboxItem,
  photos: CapturedPhoto[],
): Promise<OutboxItem> {
  const photoKeys: string[] = [];
  try {
    for (const photo of photos) {
      photoKeys.push(await photoStore.keep(accountKey(account), photo));
    }
    // Only what the next launch will be able to read counts as saved.
    const item = outboxItemSchema.parse({ ...fields, body: { ...fields.body, photoKeys } });
    await writeItems(account, [item]);
    return item;
  } catch {
    await removePhotos(account, photoKeys);
    throw new Refusal(0, 'not_saved', 'Not saved. Free some space on this phone and try again');
  }
}

/** Applies the rule for this work, stores it, and resolves with its id once it is on disk. */
export function queueWork(work: Work): Promise<string> {
  const now = Date.now();
  return inTurn(async scope => {
    const account = scope.account();
    const state = scope.getState();
    const { items } = state.outbox;
    const head = {
      v: OUTBOX_VERSION,
      id: newId(),
      seq: Math.max(now, (items[items.length - 1]?.seq ?? 0) + 1),
      at: toInstant(now),
    } as const;
    const draft = draftItem(work, { state, account, id: head.id, at: head.at });
    const photos = work.kind === 'ticketNote' ? (work.photos ?? []) : [];
    const item = await store(account, { ...head, ...draft }, photos);
    scope.put(itemQueued(item));
    return item.id;
  });
}

function rejectedWith(scope: AccountScope, id: string): OutboxItem[] {
  const { rejected } = scope.getState().outbox;
  const chosen = rejected.find(item => item.id === id);
  // A session's pings and check-out stand or fall with its check-in.
  return rejected.filter(
    item =>
      chosen &&
      (chosen.kind === 'checkIn' ? item.recordId === id : entryKeyOf(item) === entryKeyOf(chosen)),
  );
}

export function retryItem(id: string): Promise<void> {
  return inTurn(scope =>
    changeItems(
      scope,
      rejectedWith(scope, id).map(item => ({
        ...item,
        ...(item.kind === 'ticketNote' && { uploaded: [] }),
        rejection: undefined,
      })),
    ),
  );
}

/** A rejected collection is still cash in a pocket, so it cannot be made to disappear. */
export const mayDiscard = (item: OutboxItem): boolean =>
  item.rejection !== undefined && item.kind !== 'collection';

export function discardItem(id: string): Promise<void> {
  return inTurn(async scope => {
    const items = rejectedWith(scope, id).filter(mayDiscard);
    await eraseItems(scope.account(), items);
    scope.put(itemsRemoved(items.map(item => item.id)));
  });
}
