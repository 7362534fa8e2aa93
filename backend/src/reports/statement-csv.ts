import { formatInAccra, NETWORK_NAMES, toDecimal, type Instant } from '@school-wallet/contract';
import type { StatementSheet } from '@school-wallet/contract/staff';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../platform/context';
import { creditedTopUps, merchantTotals, networkTotals, payouts, type Coverage } from './statement';

/** A number is an amount in pesewas. Everything else is text. */
type Cell = string | number | null;

function sheet<Row>(
  read: (context: Context, coverage: Coverage) => Promise<Row[]>,
  columns: Record<string, (row: Row) => Cell>,
) {
  return async (context: Context, coverage: Coverage): Promise<Cell[][]> => [
    Object.keys(columns),
    ...(await read(context, coverage)).map((row) => Object.values(columns).map((cell) => cell(row))),
  ];
}

const time = (instant: Instant) => formatInAccra(instant, 'YYYY-MM-DD HH:mm:ss');

const SHEETS = {
  merchants: sheet(merchantTotals, {
    School: (row) => row.school_name,
    Merchant: (row) => row.name,
    Purchases: (row) => String(row.sales),
    'Sales (GHS)': (row) => row.sales_minor,
    'Refunds (GHS)': (row) => row.refunds_minor,
    'Reversals (GHS)': (row) => row.reversals_minor,
    'Net (GHS)': (row) => row.net_minor,
  }),
  networks: sheet(networkTotals, {
    Network: (row) => NETWORK_NAMES[row.network],
    'Top-ups': (row) => String(row.topups),
    'Amount (GHS)': (row) => row.amount_minor,
  }),
  topups: sheet(creditedTopUps, {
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
  payouts: sheet(payouts, {
    Time: (row) => time(row.created_at),
    Reference: (row) => row.reference,
    School: (row) => row.school_name,
    Wallet: (row) => row.full_name,
    Reason: (row) => row.reason,
    'Amount (GHS)': (row) => row.amount_minor,
  }),
};

export async function statementCsv(
  context: Context,
  name: StatementSheet,
  coverage: Coverage,
): Promise<string> {
  return stringify(await SHEETS[name](context, coverage), {
    // Excel reads a file as UTF-8 only when it begins with the mark.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    // A negative amount begins like a formula, and must stay a number.
    cast: { number: (minor) => ({ value: toDecimal(minor), escape_formulas: false }) },
  });
}
