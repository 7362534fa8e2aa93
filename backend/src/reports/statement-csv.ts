// A file is made a piece at a time, as its reader takes it. No connection or transaction is held between pieces.
import { NETWORK_NAMES, ROLE_NAMES, type Instant } from '@school-wallet/contract';
import type { StatementSheet } from '@school-wallet/contract/staff';
import { sql, type Expression } from 'kysely';
import type { Context } from '../platform/context';
import type { Coverage } from './coverage';
import { csvHeading, csvLines, type Cell } from './csv';
import { closingBalances, walletIds } from './holdings';
import { salesCsv } from './sales-csv';
import { creditedSeqs, creditedTopUps, merchantTotals, networkTotals, payouts } from './statement';

const ROWS_AT_ONCE = 250;

type Reader<Result> = (context: Context, coverage: Coverage) => Result;

function* piecesOf<Item>(items: Item[]) {
  for (let start = 0; start < items.length; start += ROWS_AT_ONCE)
    yield items.slice(start, start + ROWS_AT_ONCE);
}

/** For a list short enough to be in the statement itself. */
function readWhole<Row>(read: Reader<Promise<Row[]>>): Reader<AsyncIterable<Row[]>> {
  return async function* (context, coverage) {
    yield* piecesOf(await read(context, coverage));
  };
}

/** For a long list in an order that no index has. Its keys are sorted once, and its rows fetched a few at a time. */
function readByKeys<Key, Row>(
  keysOf: Reader<Expression<{ key: Key }>>,
  read: (context: Context, coverage: Coverage, keys: Key[]) => Promise<Row[]>,
): Reader<AsyncIterable<Row[]>> {
  return async function* (context, coverage) {
    const { keys } = await context.db
      .selectNoFrom(sql<Key[]>`to_json(array${keysOf(context, coverage)})`.as('keys'))
      .executeTakeFirstOrThrow();
    for (const some of piecesOf(keys)) yield read(context, coverage, some);
  };
}

function sheet<Row>(read: Reader<AsyncIterable<Row[]>>, columns: Record<string, (row: Row) => Cell>) {
  const cells = Object.values(columns);
  return async function* (context: Context, coverage: Coverage) {
    yield csvHeading(Object.keys(columns));
    for await (const rows of read(context, coverage))
      yield csvLines(rows.map((row) => cells.map((cell) => cell(row))));
  };
}

/** Accra keeps UTC all year. */
const time = (instant: Instant) => `${instant.slice(0, 10)} ${instant.slice(11, 19)}`;

export const CSV_FILES: Record<StatementSheet, Reader<AsyncIterable<string>>> = {
  merchants: sheet(readWhole(merchantTotals), {
    School: (row) => row.school_name,
    Merchant: (row) => row.name,
    Purchases: (row) => String(row.sales),
    'Sales (GHS)': (row) => row.sales_minor,
    'Refunds (GHS)': (row) => row.refunds_minor,
    'Reversals (GHS)': (row) => row.reversals_minor,
    'Net (GHS)': (row) => row.net_minor,
  }),
  networks: sheet(readWhole(networkTotals), {
    Network: (row) => NETWORK_NAMES[row.network],
    'Top-ups': (row) => String(row.topups),
    'Amount (GHS)': (row) => row.amount_minor,
  }),
  topups: sheet(readByKeys(creditedSeqs, creditedTopUps), {
    Network: (row) => NETWORK_NAMES[row.network],
    Asked: (row) => time(row.asked_at),
    Credited: (row) => time(row.created_at),
    Reference: (row) => row.reference,
    'Request ID': (row) => row.provider_ref,
    "Network's ID": (row) => row.network_transaction_id,
    School: (row) => row.school_name,
    Wallet: (row) => row.full_name,
    'Amount (GHS)': (row) => row.amount_minor,
  }),
  payouts: sheet(readWhole(payouts), {
    Time: (row) => time(row.created_at),
    Reference: (row) => row.reference,
    School: (row) => row.school_name,
    Wallet: (row) => row.full_name,
    Reason: (row) => row.reason,
    'Amount (GHS)': (row) => row.amount_minor,
  }),
  sales: salesCsv,
  balances: sheet(readByKeys(walletIds, closingBalances), {
    School: (row) => row.school_name,
    Name: (row) => row.full_name,
    Role: (row) => ROLE_NAMES[row.role],
    'Account ID': (row) => row.account_id,
    'Admission number': (row) => row.admission_number,
    Class: (row) => row.class,
    'Balance (GHS)': (row) => row.closing_minor,
  }),
};
