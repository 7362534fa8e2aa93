import type { School } from '@school-wallet/contract';
import { requireSchool } from '../../common/access';
import type { StaffCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';

export const DEFAULT_POLICY = {
  allow_daily: true,
  allow_weekly: true,
  allow_monthly: true,
  min_topup_minor: 100,
  max_topup_minor: 200_000,
};

const selectSchools = ({ db }: Context) => db.selectFrom('schools').select(['id', 'name', 'phone']);

/** Call it inside a transaction. */
export async function createSchool({ db, clock }: Context, school: Omit<School, 'id'>): Promise<School> {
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
  { id }: School,
  details: Omit<School, 'id'>,
): Promise<School> {
  await db.updateTable('schools').set(details).where('id', '=', id).execute();
  return { id, ...details };
}

export function schoolsOf(context: Context, staff: StaffCaller): Promise<School[]> {
  const all = selectSchools(context).orderBy('name');
  return (staff.schoolId === null ? all : all.where('id', '=', staff.schoolId)).execute();
}

/** Answers 404 unless the school exists and this staff member acts in it. */
export async function managedSchool(context: Context, staff: StaffCaller, schoolId: string): Promise<School> {
  requireSchool(staff, schoolId);
  return found(await selectSchools(context).where('id', '=', schoolId).executeTakeFirst());
}
