import { DAY_MS, plus, type Notification } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { defineStatement, type Placeholder } from '../../platform/database/statements';
import { pageBySeq } from '../../platform/paging';

const KEEP_MS = 365 * DAY_MS;
const MAX_UNREAD_COUNTED = 100;
const LATEST_UNREAD = 5;
const MOST_NEWS = 20;

const COLUMNS = ['id', 'kind', 'title', 'body', 'subject', 'read', 'created_at'] as const;

const inboxOf = ({ db }: Context, userId: string) =>
  db.selectFrom('notifications').select(COLUMNS).where('user_id', '=', userId);

const UNREAD = sql<boolean>`not read`;

export function listNotifications(context: Context, userId: string, cursor: string | undefined) {
  return pageBySeq(inboxOf(context, userId), 'notifications', cursor);
}

const latestUnread = defineStatement((userIds: Placeholder<string[]>) => {
  const columns = sql.raw(COLUMNS.join(', '));
  return sql<Notification & { reader: string; count: number }>`
    select reader, count, ${columns} from unnest(${userIds}::uuid[]) reader, lateral (
      select ${columns}, seq, count(*) over () as count from (
        select ${columns}, seq from notifications where user_id = reader and ${UNREAD}
        order by seq desc limit ${sql.lit(MAX_UNREAD_COUNTED)}) counted
      order by seq desc limit ${sql.lit(LATEST_UNREAD)}) latest
    order by seq desc`;
});

export async function unreadNotifications({ db }: Context, userIds: string[]) {
  const { rows } = await db.executeQuery(latestUnread([...new Set(userIds)]));
  return userIds.map((userId) => {
    const latest = rows.filter(({ reader }) => reader === userId);
    return { count: latest[0]?.count ?? 0, latest };
  });
}

/**
 * The unread notifications that a cursor has not seen, and the next cursor. A rewritten one has a new `seq`. A cursor
 * cannot be just the highest `seq`, because a transaction can commit after one that began later. So it lists the `seq`
 * of each recent unread one. Its first number is different: everything up to that one is too old to be news.
 */
export async function newsSince(context: Context, userId: string, after?: string) {
  const [floor = 0, ...seen] = (after || '0').split('.').map((seq) => parseInt(seq, 36));
  const rows = await inboxOf(context, userId)
    .select('seq')
    .where(UNREAD)
    .where('seq', '>', floor)
    .orderBy('seq', 'desc')
    .limit(sql.lit(MOST_NEWS + 1))
    .execute();
  const newest = rows.slice(0, MOST_NEWS);
  const next = [rows[MOST_NEWS]?.seq ?? floor, ...newest.map(({ seq }) => seq)];
  return {
    items: newest.filter(({ seq }) => !seen.includes(seq)),
    after: next.map((seq) => seq.toString(36)).join('.'),
  };
}

export async function markRead({ db }: Context, userId: string, ids: string[] | undefined): Promise<void> {
  const all = db.updateTable('notifications').set({ read: true }).where('user_id', '=', userId).where(UNREAD);
  await (ids ? all.where('id', '=', anyOf(ids)) : all).execute();
}

export async function pruneNotifications({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('notifications').where('created_at', '<', plus(clock.now(), -KEEP_MS)).execute();
}
