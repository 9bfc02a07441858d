import {
  MINUTE_MS,
  type NotificationPage,
  type NotificationQuery,
  ROLES_OF_RANK,
  type StaffNotification,
  refuse,
  toInstant,
} from '@workforce/domain';
import { sql } from 'kysely';
import { type Tx, toPage } from '../../db';
import { pastCursor } from '../sharedSql';

export type Notice = Pick<
  StaffNotification,
  'userId' | 'title' | 'body' | 'targetType' | 'targetId'
>;

const COLUMNS = [
  'id',
  'userId',
  'title',
  'body',
  'targetType',
  'targetId',
  'createdAt',
  'readAt',
] as const;

/** A notification is dated before its transaction commits, so each poll looks back this far. */
const POLL_OVERLAP_MS = 2 * MINUTE_MS;

export async function notify(tx: Tx, notices: Notice[], now: number): Promise<void> {
  if (notices.length > 0) {
    const createdAt = toInstant(now);
    await tx
      .insertInto('notifications')
      .values(notices.map(notice => ({ ...notice, createdAt })))
      .execute();
  }
}

/** Tells every active manager and owner, but for the one who caused it. */
export async function notifyManagers(
  tx: Tx,
  notice: Omit<Notice, 'userId'>,
  exceptUserId: string,
  now: number,
): Promise<void> {
  const managers = await tx
    .selectFrom('users')
    .select('id as userId')
    .where('role', 'in', ROLES_OF_RANK.manager)
    .where('active', '=', true)
    .where('id', '<>', exceptUserId)
    .execute();
  await notify(
    tx,
    managers.map(manager => ({ ...notice, ...manager })),
    now,
  );
}

export async function withdrawNotices(
  tx: Tx,
  notice: Pick<Notice, 'userId' | 'targetId' | 'title'>,
): Promise<void> {
  await tx
    .deleteFrom('notifications')
    .where(row => row.and(notice))
    .execute();
}

export async function countUnread(tx: Tx, userId: string): Promise<number> {
  const { unread } = await tx
    .selectFrom('notifications')
    .select(row => row.fn.countAll<number>().as('unread'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unread;
}

export async function listNotifications(
  tx: Tx,
  userId: string,
  { limit, cursor, after }: NotificationQuery,
  now: number,
): Promise<NotificationPage> {
  const rows = await tx
    .selectFrom('notifications')
    .select(COLUMNS)
    .where('userId', '=', userId)
    .where('createdAt', '>', after ?? toInstant(0))
    .where(pastCursor(cursor, 'created_at', 'desc'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    ...toPage(rows, limit, row => [row.createdAt, row.id]),
    unreadCount: await countUnread(tx, userId),
    nextAfter: toInstant(now - POLL_OVERLAP_MS),
  };
}

export function markRead(
  tx: Tx,
  userId: string,
  id: string,
  now: number,
): Promise<StaffNotification> {
  return tx
    .updateTable('notifications')
    .set({ readAt: sql`coalesce(read_at, ${toInstant(now)})` })
    .where(row => row.and({ id, userId }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => refuse.notFound('Alert'));
}

export async function markAllRead(tx: Tx, userId: string, now: number): Promise<void> {
  await tx
    .updateTable('notifications')
    .set({ readAt: toInstant(now) })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
}
