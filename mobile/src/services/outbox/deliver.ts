import { Refusal, pingReplySchema, toInstant } from '@workforce/domain';
import { z } from 'zod';
import { type Failure, request, serverApi } from '../api';
import { KINDS, type Kind, type Records, holdRecords, stampNow } from '../copy';
import { photoStore } from '../device/photoStore';
import type { AccountScope } from '../state';
import { accountKey, bestEffort } from '../storage';
import { eraseItems, writeItems } from './disk';
import { type ItemKind, type OutboxItem, RECORD_KIND, nextPhotoOf } from './items';
import type { Parcel } from './plan';
import { itemsChanged, itemsRemoved } from './slice';

const UPLOAD_TIMEOUT_MS = 300_000;

const URLS: Record<ItemKind, (recordId: string) => string> = {
  checkIn: () => '/duty/checkin',
  ping: () => '/duty/pings',
  checkOut: () => '/duty/checkout',
  ticketMove: id => `/tickets/${id}/status`,
  ticketNote: id => `/tickets/${id}/notes`,
  visitStep: id => `/visits/${id}/status`,
  visitTick: id => `/visits/${id}/checklist`,
  collection: () => '/collections',
  capture: id => `/tasks/${id}/capture`,
  skip: id => `/tasks/${id}/skip`,
};

async function post(scope: AccountScope, parcel: Parcel): Promise<Records[Kind]> {
  const [item] = parcel;
  const call = { url: URLS[item.kind](item.recordId), method: 'POST' } as const;
  const sentAt = toInstant(Date.now());
  if (item.kind === 'ping') {
    // A ping that the server turns down is of no use to anyone, so it leaves with its batch.
    const pings = parcel.map(({ id, at, body }) => ({ id, at, ...body }));
    const data = { sessionId: item.recordId, sentAt, pings };
    return (await request({ ...call, data, reply: pingReplySchema }, scope)).session;
  }
  const data = {
    ...item.body,
    ...(item.kind === 'checkOut' && { sessionId: item.recordId }),
    clientId: item.id,
    // After the clock was set back, the action would seem to lie in the future and be refused.
    at: item.at < sentAt ? item.at : sentAt,
    sentAt,
  };
  const reply = KINDS[RECORD_KIND[item.kind]].schema;
  return request<Records[Kind]>({ ...call, data, reply }, scope);
}

export async function deliverAction(scope: AccountScope, parcel: Parcel): Promise<void> {
  const kind = RECORD_KIND[parcel[0].kind];
  const record = await post(scope, parcel);
  // The answer is held before the item goes, so no screen and no restart sees the old state.
  await holdRecords(scope, kind, [record], stampNow());
  await bestEffort(eraseItems(scope.account(), parcel));
  scope.put(itemsRemoved(parcel.map(item => item.id)));
  if ('withdrawn' in record) {
    scope.put(serverApi.util.invalidateTags([KINDS[kind].tag]));
  }
  if (kind === 'collection' || kind === 'task') {
    scope.put(serverApi.util.invalidateTags(['Customer']));
  }
}

export async function changeItems(scope: AccountScope, items: OutboxItem[]): Promise<void> {
  await bestEffort(writeItems(scope.account(), items));
  scope.put(itemsChanged(items));
}

export async function deliverPhoto(scope: AccountScope, [note]: Parcel): Promise<void> {
  const key = nextPhotoOf(note);
  if (note.kind !== 'ticketNote' || !key) {
    return;
  }
  const data = await photoStore.formData(accountKey(scope.account()), key);
  if (!data) {
    throw new Refusal(410, 'photo_gone', 'A photo of this note is no longer on the phone');
  }
  await request(
    {
      url: '/photos',
      method: 'POST',
      params: { clientId: key },
      headers: { 'Content-Type': 'multipart/form-data' },
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      reply: z.object({ key: z.literal(key) }),
    },
    scope,
  );
  await changeItems(scope, [{ ...note, uploaded: [...note.uploaded, key] }]);
}

export async function markRejected(
  scope: AccountScope,
  parcel: Parcel,
  { code, message }: Failure,
): Promise<void> {
  await changeItems(
    scope,
    parcel.map(item => ({ ...item, rejection: { code, message } })),
  );
  // A refusal mostly means that the record changed without the phone knowing.
  scope.put(serverApi.util.invalidateTags([KINDS[RECORD_KIND[parcel[0].kind]].tag]));
}
