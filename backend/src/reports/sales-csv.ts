// A school's year has a million sales. So names are made safe for CSV once each, and the rest of a line, which
// nobody typed, is joined to them as it is.
import { startOfDay, toDecimal, TRANSACTION_TYPE_NAMES } from '@school-wallet/contract';
import { sql } from 'kysely';
import { within } from '../domain/school/scope';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/database/sql';
import { endOf, type Coverage } from './coverage';
import { csvCells, csvHeading } from './csv';

const SALES_AT_ONCE = 2000;
const TITLES = [
  'Time',
  'Reference',
  'Kind',
  'Of purchase',
  'School',
  'Merchant',
  'Student',
  'Admission number',
  'Class',
  'Amount (GHS)',
];

/** Oldest first. Each page is a query of its own, which goes on in the merchant's index from where the last ended. */
async function* salesOf({ db }: Context, merchantId: string, coverage: Coverage) {
  const sales = db
    .selectFrom('transactions')
    .select(['seq', 'reference', 'type', 'wallet_id', 'amount_minor'])
    .select([
      // Accra keeps UTC all year.
      sql<string>`(created_at at time zone interval '0')::text`.as('time'),
      sql<string | null>`case when original_id is not null then (
        select reference from transactions purchase where purchase.id = transactions.original_id) end`.as(
        'original',
      ),
    ])
    .where('merchant_id', '=', merchantId)
    .where('created_at', '<', endOf(coverage))
    .orderBy('created_at')
    .orderBy('seq')
    .limit(SALES_AT_ONCE);
  let after = { instant: startOfDay(coverage.from), seq: 0 };
  for (;;) {
    const page = await sales
      .where(sql<boolean>`(created_at, seq) > (${after.instant}, ${after.seq})`)
      .execute();
    yield page;
    const last = page[SALES_AT_ONCE - 1];
    if (!last) return;
    after = { instant: `${last.time}Z`, seq: last.seq };
  }
}

/** Adds the cells that name each wallet's student, for the wallets that `students` lacks. */
async function learnStudents({ db }: Context, students: Map<string, string>, sales: { wallet_id: string }[]) {
  const unknown = sales.map(({ wallet_id }) => wallet_id).filter((id) => !students.has(id));
  if (unknown.length === 0) return;
  const rows = await db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(['wallets.id', 'full_name', 'admission_number', 'class'])
    .where('wallets.id', '=', anyOf(unknown))
    .execute();
  for (const row of rows) students.set(row.id, csvCells([row.full_name, row.admission_number, row.class]));
}

/** Each purchase, refund and reversal. The last two are negative, so a merchant's lines add up to its net. */
export async function* salesCsv(context: Context, coverage: Coverage): AsyncGenerator<string> {
  yield csvHeading(TITLES);
  const merchants = await context.db
    .selectFrom('merchants')
    .innerJoin('schools', 'schools.id', 'school_id')
    .select(['merchants.id', 'merchants.name', 'school_id', 'schools.name as school_name'])
    .where(within(coverage.scope, 'school_id'))
    .orderBy(sql`schools.name, school_id, merchants.name`)
    .execute();
  const students = new Map<string, string>();
  for (const [index, merchant] of merchants.entries()) {
    if (merchant.school_id !== merchants[index - 1]?.school_id) students.clear();
    const seller = csvCells([merchant.school_name, merchant.name]);
    for await (const sales of salesOf(context, merchant.id, coverage)) {
      await learnStudents(context, students, sales);
      let lines = '';
      for (const { time, reference, type, original, wallet_id, amount_minor } of sales) {
        const what = `"${reference}","${TRANSACTION_TYPE_NAMES[type]}",${original ? `"${original}"` : ''}`;
        const amount = toDecimal(type === 'purchase' ? amount_minor : -amount_minor);
        lines += `"${time.slice(0, 19)}",${what},${seller},${students.get(wallet_id)},${amount}\r\n`;
      }
      yield lines;
    }
  }
}
