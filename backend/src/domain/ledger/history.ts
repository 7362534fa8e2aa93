import {
  addDays,
  PAGE_SIZE,
  startOfDay,
  type Category,
  type ParsedInputOf,
  type Receipt,
  type Transaction,
  type walletApi,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { badCursor, toPage } from '../../platform/paging';
import { visibleWallet, visibleWallets } from '../account/access';

export const TRANSACTION_COLUMNS = [
  'id',
  'wallet_id',
  'type',
  'amount_minor',
  'fee_minor',
  'balance_after_minor',
  'status',
  'counterparty',
  'merchant_id',
  'outside_limits',
  'channel',
  'reference',
  'note',
  'created_at',
] as const satisfies (keyof Transaction)[];

const CATEGORY = sql<Category | null>`(select category from merchants where merchants.id = merchant_id)`;

/** The columns as this user may see them. The note on money sent to a ward is between its sender and that ward. */
function columnsFor({ walletId }: UserCaller) {
  const note = sql<string | null>`case when type <> 'transfer_in' or exists (
    select from transactions own where own.reference = transactions.reference and own.wallet_id = ${walletId}) then note end`;
  return [
    ...TRANSACTION_COLUMNS.filter((column) => column !== 'note'),
    note.as('note'),
    CATEGORY.as('category'),
  ];
}

/** History is sorted by time and then by `seq`, so a cursor holds both. A date filter then uses the same index. */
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

  // One page is read from each wallet and the pages are merged, so a long history costs no more than a short one.
  let newest = context.db
    .selectFrom('transactions')
    .select(columnsFor(user))
    .select('seq')
    .where('wallet_id', '=', sql.ref<string>('wallets.id'))
    .where(beforeCursor(cursor))
    .where('created_at', '>=', from ? startOfDay(from) : '-infinity')
    .where('created_at', '<', to ? startOfDay(addDays(to, 1)) : 'infinity')
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(sql.lit(limit + 1));
  // Written into the SQL, not passed as a parameter, so that the plan can use the index of non-purchases.
  if (type) newest = newest.where('type', '=', sql.lit(type));

  const rows = await wallets
    .crossJoinLateral(newest.as('newest'))
    .select(
      ([...TRANSACTION_COLUMNS, 'category', 'seq'] as const).map((column) => `newest.${column}` as const),
    )
    .orderBy('newest.created_at', 'desc')
    .orderBy('newest.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, timeCursor);
}

export async function getReceipt(context: Context, user: UserCaller, id: string): Promise<Receipt> {
  const seesWallet = sql<boolean>`wallet_id in (${visibleWallets(context, user).select('wallets.id')})`;
  const paidIt = sql<boolean>`exists (select from topups where transaction_id = transactions.id and payer_id = ${user.id})`;
  const { sees_wallet, paid_it, ...receipt } = found(
    await context.db
      .selectFrom('transactions')
      .select(columnsFor(user))
      .select([seesWallet.as('sees_wallet'), paidIt.as('paid_it')])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  return sees_wallet ? receipt : found(paid_it ? { ...receipt, balance_after_minor: null } : undefined);
}
