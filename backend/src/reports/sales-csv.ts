// A school's year has a million sales, and reading that many rows into Node would slow the tills. So the database
// writes the part of each line that nobody typed, and names are made safe for CSV once each and joined to it.
import { setImmediate } from 'node:timers/promises';
import { startOfDay, type Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import { within } from '../domain/school/scope';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/database/sql';
import { endOf, type Coverage } from './coverage';
import { csvHeading, csvLines } from './csv';

/** Few enough that a page's text is short-lived garbage. V8 keeps larger strings until its next full collection. */
const SALES_AT_ONCE = 800;
const TITLES = [
  'Time',
  'Reference',
  'Kind',
  'Of purchase',
  'Amount (GHS)',
  'School',
  'Merchant',
  'Student',
  'Admission number',
  'Class',
];

/** A line with its wallet's id in angle brackets, where the names will go. Accra keeps UTC all year. */
const LINE = sql`concat(
  '"', (created_at at time zone interval '0')::varchar(19), '","', reference,
  case type when 'purchase' then '","Purchase",' when 'refund' then '","Refund",' when 'reversal' then '","Reversal",' end,
  case when type = 'purchase' then ',' else (
    select concat('"', reference, '",-') from transactions where id = sale.original_id) end,
  amount_minor * 0.01, ',<', wallet_id, '>')`;
const WALLET_ID = /<(.{36})>/;

interface Position {
  instant: string;
  seq: number;
}

/** Oldest first. It goes on in the merchant's index from where the last page ended. */
async function readPage({ db }: Context, merchantId: string, after: Position, end: Instant) {
  const { rows } = await sql<{ text: string | null; instant: string; seq: number | null }>`
    select string_agg(${LINE}, '') as text,
      max(created_at)::text as instant, (array_agg(seq))[${sql.lit(SALES_AT_ONCE)}] as seq
    from (
      select created_at, seq, reference, type, original_id, wallet_id, amount_minor from transactions
      where merchant_id = ${merchantId} and (created_at, seq) > (${after.instant}, ${after.seq}) and created_at < ${end}
      order by created_at, seq limit ${sql.lit(SALES_AT_ONCE)}) sale`.execute(db);
  const [page] = rows;
  return { text: page?.text ?? '', next: page?.seq ? { instant: page.instant, seq: page.seq } : undefined };
}

/** Puts the names into a page's lines. `students` keeps each wallet's cells for later pages. */
async function withNames({ db }: Context, text: string, seller: string, students: Map<string, string>) {
  // Every second part is a wallet's id.
  const parts = text.split(WALLET_ID);
  const unknown = parts.filter((part, index) => index % 2 === 1 && !students.has(part));
  if (unknown.length > 0) {
    const rows = await db
      .selectFrom('wallets')
      .innerJoin('users', 'users.id', 'owner_id')
      .select(['wallets.id', 'full_name', 'admission_number', 'class'])
      .where('wallets.id', '=', anyOf(unknown))
      .execute();
    for (const row of rows)
      students.set(row.id, csvLines([[row.full_name, row.admission_number, row.class]]));
  }
  return parts.map((part, index) => (index % 2 === 1 ? seller + students.get(part) : part)).join('');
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
  const [start, end] = [{ instant: startOfDay(coverage.from), seq: 0 }, endOf(coverage)];
  const students = new Map<string, string>();
  for (const [index, merchant] of merchants.entries()) {
    if (merchant.school_id !== merchants[index - 1]?.school_id) students.clear();
    const seller = `${csvLines([[merchant.school_name, merchant.name]]).trimEnd()},`;
    const pageAfter = (position?: Position) => position && readPage(context, merchant.id, position, end);
    let page = await pageAfter(start);
    while (page) {
      // The next page's query goes out first, so that the database writes it while this one gets its names.
      const [next, lines] = await Promise.all([
        pageAfter(page.next),
        setImmediate(page.text).then((text) => withNames(context, text, seller, students)),
      ]);
      yield lines;
      page = next;
    }
  }
}
