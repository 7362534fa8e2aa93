import { DAY_MS, fields, MINUTE_MS, plus } from '@school-wallet/contract';
import type { RosterImport, Slip } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { found } from '../../platform/errors';
import type { IssuedSlip } from './issue';

const KEEP_MS = 7 * DAY_MS;
/** An import that has been silent this long died with its process, and issued nothing. */
const SILENCE_MS = 2 * MINUTE_MS;

export async function startRecord(
  { db, clock }: Context,
  school_id: string,
  started_by: string,
  accounts: number,
): Promise<string> {
  const now = clock.now();
  const record = await db
    .insertInto('roster_imports')
    .values({ school_id, started_by, accounts, started_at: now, progressed_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return record.id;
}

export async function recordProgress(
  { db, clock }: Context,
  id: string,
  accounts_ready: number,
): Promise<void> {
  await db
    .updateTable('roster_imports')
    .set({ accounts_ready, progressed_at: clock.now() })
    .where('id', '=', id)
    .execute();
}

export async function recordSlips({ db, secrets }: Context, id: string, slips: IssuedSlip[]): Promise<void> {
  await db
    .updateTable('roster_imports')
    .set({
      accounts: slips.length,
      accounts_ready: slips.length,
      sealed_slips: secrets.seal(JSON.stringify(slips)),
    })
    .where('id', '=', id)
    .execute();
}

export async function dropRecordUnlessDone({ db }: Context, id: string): Promise<void> {
  await db.deleteFrom('roster_imports').where('id', '=', id).where('sealed_slips', 'is', null).execute();
}

const recordsOf = ({ db, clock }: Context, schoolId: string) =>
  db
    .selectFrom('roster_imports')
    .where('school_id', '=', schoolId)
    .where('started_at', '>=', plus(clock.now(), -KEEP_MS));

export function recentImports(context: Context, schoolId: string): Promise<RosterImport[]> {
  const status = sql<RosterImport['status']>`case
    when sealed_slips is not null then 'done'
    when progressed_at > ${plus(context.clock.now(), -SILENCE_MS)} then 'running' else 'stopped' end`;
  return recordsOf(context, schoolId)
    .select(['id', 'started_by', 'started_at', 'accounts', 'accounts_ready', status.as('status')])
    .orderBy('seq', 'desc')
    .limit(fields.PAGE_SIZE)
    .execute();
}

/** An import's slips that still work. It leaves out accounts that have a new password or have been closed. */
export async function standingSlips(context: Context, schoolId: string, id: string): Promise<Slip[]> {
  const record = await recordsOf(context, schoolId)
    .select('sealed_slips')
    .where('id', '=', id)
    .executeTakeFirst();
  const issued = JSON.parse(found(context.secrets.unseal(found(record?.sealed_slips)))) as IssuedSlip[];
  const accounts = await context.db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', anyOf(issued.map(({ slip }) => slip.id)))
    .where('closed_at', 'is', null)
    .execute();
  const standing = new Set(accounts.map((account) => account.password_hash));
  return issued.filter(({ hash }) => standing.has(hash)).map(({ slip }) => slip);
}

export async function pruneImports({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('roster_imports').where('started_at', '<', plus(clock.now(), -KEEP_MS)).execute();
}
