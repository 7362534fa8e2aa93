import { fields, type ParsedInputOf } from '@school-wallet/contract';
import type { staffBandApi } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { ApiError, found } from '../../platform/errors';
import { pageByOffset } from '../../platform/paging';

export function listBands(
  { db }: Context,
  schoolId: string,
  { search, status, cursor }: ParsedInputOf<typeof staffBandApi.list>['query'],
) {
  let bands = db
    .selectFrom('wristbands')
    .leftJoin('users', 'users.id', 'student_id')
    .select(['serial', 'status', 'student_id', 'full_name as student_name'])
    .select(sql<boolean>`pin_hash is null and status in ('active', 'suspended')`.as('needs_pin'))
    .where('wristbands.school_id', '=', schoolId)
    .orderBy('serial');
  if (status) bands = bands.where('status', '=', status);
  if (search) {
    const part = fields.reference.safeParse(search).data;
    bands = bands.where('serial', 'like', part ? `%${part}%` : '');
  }
  return pageByOffset(bands, cursor);
}

export async function addSerials(context: Context, schoolId: string, typed: string[]) {
  // Sorted, so that two overlapping lists loaded at once cannot wait for each other.
  const serials = [...new Set(typed)].sort();
  const added = (await loadSerials(context, schoolId, serials)).length;
  const taken = await context.db
    .selectFrom('wristbands')
    .select('serial')
    .where('serial', '=', anyOf(serials))
    .where('school_id', '<>', schoolId)
    .execute();
  return {
    added,
    already_loaded: serials.length - added - taken.length,
    unavailable: taken.map(({ serial }) => serial),
  };
}

/** For a serial that was loaded by mistake. The lock keeps a guardian from activating it meanwhile. */
export async function removeSerial(
  { db }: TransactionContext,
  schoolId: string,
  serial: string,
): Promise<void> {
  const band = found(
    await db
      .selectFrom('wristbands')
      .select(['id', 'status'])
      .where('serial', '=', serial)
      .where('school_id', '=', schoolId)
      .forUpdate()
      .executeTakeFirst(),
  );
  if (band.status !== 'unassigned')
    throw new ApiError('not_possible', 'This band has been given to a student, so it cannot be removed.');
  await db.deleteFrom('wristbands').where('id', '=', band.id).execute();
}

/** Answers the serials that were new. */
export async function loadSerials({ db }: Context, schoolId: string, serials: string[]): Promise<string[]> {
  const { rows } = await sql<{ serial: string }>`
    insert into wristbands (school_id, serial) select ${schoolId}, unnest(${serials}::text[])
    on conflict do nothing returning serial`.execute(db);
  return rows.map((row) => row.serial);
}
