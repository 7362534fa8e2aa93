import type { School } from '@school-wallet/contract';
import type { StaffCaller } from '../../platform/callers';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError, found } from '../../platform/errors';
import { DEFAULT_POLICY } from './policy';

const selectSchools = ({ db }: Context) => db.selectFrom('schools').select(['id', 'name', 'phone']);

export async function createSchool(
  { db, clock }: TransactionContext,
  school: Omit<School, 'id'>,
): Promise<School> {
  const created = await db
    .insertInto('schools')
    .values({ ...school, created_at: clock.now() })
    .returning(['id', 'name', 'phone'])
    .executeTakeFirstOrThrow();
  await db
    .insertInto('school_policies')
    .values({ school_id: created.id, ...DEFAULT_POLICY })
    .execute();
  return created;
}

export async function saveDetails(
  { db }: Context,
  school: School,
  changes: Partial<Omit<School, 'id'>>,
): Promise<School> {
  if (Object.keys(changes).length === 0) return school;
  return db
    .updateTable('schools')
    .set(changes)
    .where('id', '=', school.id)
    .returning(['id', 'name', 'phone'])
    .executeTakeFirstOrThrow();
}

export function schoolsOf(context: Context, staff: StaffCaller): Promise<School[]> {
  const all = selectSchools(context).orderBy('name');
  return (staff.schoolId === null ? all : all.where('id', '=', staff.schoolId)).execute();
}

/** Throws `not_found` unless the school exists and this staff member acts in it. */
export async function managedSchool(context: Context, staff: StaffCaller, schoolId: string): Promise<School> {
  requireSchool(staff, schoolId);
  return found(await selectSchools(context).where('id', '=', schoolId).executeTakeFirst());
}

/** School staff act within one school; to them, another's things do not exist. */
export function requireSchool(staff: StaffCaller, schoolId: string): void {
  if (staff.schoolId !== null && staff.schoolId !== schoolId) throw new ApiError('not_found');
}
