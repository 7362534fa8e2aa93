import {
  addDays,
  PAGE_SIZE,
  startOfDay,
  type ParsedInputOf,
  type Transaction,
  type walletApi,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { visibleWallet, visibleWallets } from '../../common/access';
import type { UserCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';
import { badCursor, mapPage, toPage } from '../../common/paging';

const COLUMNS = [
  'id',
  'wallet_id',
  'type',
  'amount_minor',
  'fee_minor',
  'balance_after_minor',
  'status',
  'counterparty',
  'merchant_id',
  'channel',
  'reference',
  'note',
  'created_at',
] as const satisfies (keyof Transaction)[];

/** History is in order of time, then of writing, so that a date filter and a cursor use the same index. */
export const timeCursor = (row: { created_at: string; seq: number }) =>
  `${Date.parse(row.created_at)}-${row.seq}`;

export function beforeCursor(cursor: string | undefined) {
  const [, time, seq] = /^(\d{1,13})-(\d{1,15})$/.exec(cursor ?? '') ?? [];
  if (cursor !== undefined && !time) throw badCursor();
  const instant = time ? new Date(Number(time)).toISOString() : 'infinity';
  return sql<boolean>`(transactions.created_at, transactions.seq) < (${instant}, ${seq ?? 0})`;
}

type Filters = ParsedInputOf<typeof walletApi.transactions>['query'];

export async function listTransactions(context: Context, user: UserCaller, filters: Filters) {
  const { wallet, type, from, to, cursor, limit = PAGE_SIZE } = filters;
  let wallets = visibleWallets(context, user);
  if (wallet) wallets = wallets.where('wallets.id', '=', (await visibleWallet(context, user, wallet)).id);

  // Each wallet gives its own newest rows, so the cost follows the page and not the history.
  let newest = context.db
    .selectFrom('transactions')
    .select([...COLUMNS, 'seq'])
    .where('wallet_id', '=', sql.ref<string>('wallets.id'))
    .where(beforeCursor(cursor))
    .where('created_at', '>=', from ? startOfDay(from) : '-infinity')
    .where('created_at', '<', to ? startOfDay(addDays(to, 1)) : 'infinity')
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(sql.lit(limit + 1));
  // A literal, which lets the plan use the index of the types that are rare among purchases.
  if (type) newest = newest.where('type', '=', sql.lit(type));

  const rows = await wallets
    .crossJoinLateral(newest.as('newest'))
    .selectAll('newest')
    .orderBy('newest.created_at', 'desc')
    .orderBy('newest.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return mapPage(toPage(rows, limit, timeCursor), ({ seq, ...transaction }): Transaction => transaction);
}

function visibleTransactions(context: Context, user: Pick<UserCaller, 'id'>) {
  return context.db
    .selectFrom('transactions')
    .select(COLUMNS)
    .where('wallet_id', 'in', visibleWallets(context, user).select('wallets.id'));
}

export async function getTransaction(context: Context, user: UserCaller, id: string): Promise<Transaction> {
  return found(await visibleTransactions(context, user).where('id', '=', id).executeTakeFirst());
}
