import { DAY_MS, plus } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { pageBySeq } from '../../platform/paging';

const KEEP_MS = 365 * DAY_MS;
const MAX_UNREAD_COUNTED = 100;
const LATEST_UNREAD = 5;

const COLUMNS = ['id', 'kind', 'title', 'body', 'subject', 'read', 'created_at'] as const;

const inboxOf = ({ db }: Context, userId: string) =>
  db.selectFrom('notifications').select(COLUMNS).where('user_id', '=', userId);

const UNREAD = sql<boolean>`not read`;

export function listNotifications(context: Context, userId: string, cursor: string | undefined) {
  return pageBySeq(inboxOf(context, userId), 'notifications', cursor);
}

export async function unreadNotifications(context: Context, userId: string) {
  const newest = inboxOf(context, userId).where(UNREAD).orderBy('seq', 'desc').select('seq');
  const rows = await context.db
    .selectFrom(newest.limit(sql.lit(MAX_UNREAD_COUNTED)).as('newest'))
    .select(COLUMNS)
    .select(sql<number>`count(*) over ()`.as('count'))
    .orderBy('seq', 'desc')
    .limit(sql.lit(LATEST_UNREAD))
    .execute();
  return { count: rows[0]?.count ?? 0, latest: rows };
}

export async function markRead({ db }: Context, userId: string, ids: string[] | undefined): Promise<void> {
  const all = db.updateTable('notifications').set({ read: true }).where('user_id', '=', userId).where(UNREAD);
  await (ids ? all.where('id', '=', anyOf(ids)) : all).execute();
}

export async function pruneNotifications({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('notifications').where('created_at', '<', plus(clock.now(), -KEEP_MS)).execute();
}
