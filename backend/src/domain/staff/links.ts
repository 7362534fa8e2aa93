import { type ParsedInputOf } from '@school-wallet/contract';
import type { Account, LinkedPerson, staffAccountApi } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { StaffCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { ApiError, found } from '../../common/errors';
import { notify } from '../notification/notify';
import { invitationNotice } from '../school/invitation';
import { within } from './scope';

/** A student's guardians, or those of a guardian's wards that the caller's school teaches. */
export async function linksOf(
  { db }: Context,
  staff: StaffCaller,
  account: Account,
): Promise<LinkedPerson[]> {
  const [near, far] =
    account.role === 'student'
      ? (['student_id', 'guardian_id'] as const)
      : (['guardian_id', 'student_id'] as const);
  const people = await db
    .selectFrom('guardian_links')
    .innerJoin('users', 'users.id', far)
    .select(['users.id', 'account_id', 'full_name', 'relationship', 'status'])
    .select(within(staff.schoolId, 'users.school_id').as('managed'))
    .where(near, '=', account.id)
    .where('status', '<>', 'removed')
    .$narrowType<{ status: LinkedPerson['status'] }>()
    .orderBy('full_name')
    .execute();
  if (account.role === 'guardian') return people.filter(({ managed }) => managed);
  // Typing an account ID must not be a way to learn whose it is.
  return people.map((person) =>
    person.managed || person.status === 'active' ? person : { ...person, full_name: null },
  );
}

export async function linkGuardian(
  context: Context,
  student: Account,
  { account_id, relationship }: ParsedInputOf<typeof staffAccountApi.link>['body'],
): Promise<Pick<LinkedPerson, 'status'>> {
  if (student.role !== 'student')
    throw new ApiError('not_possible', 'Only a student can be given a guardian.');
  const guardian = await context.db
    .selectFrom('users')
    .select(['id', 'school_id'])
    .where('account_id', '=', account_id)
    .where('role', '=', 'guardian')
    .where('closed_at', 'is', null)
    .forShare()
    .executeTakeFirst();
  if (!guardian) throw new ApiError('not_found', 'No guardian has that account ID.', { field: 'account_id' });

  const earlier = await context.db
    .selectFrom('guardian_links')
    .select('status')
    .where('guardian_id', '=', guardian.id)
    .where('student_id', '=', student.id)
    .forUpdate()
    .executeTakeFirst();
  const status =
    guardian.school_id === student.school_id || earlier?.status === 'active' ? 'active' : 'invited';
  await context.db
    .insertInto('guardian_links')
    .values({ guardian_id: guardian.id, student_id: student.id, relationship, status })
    .onConflict((conflict) =>
      conflict.columns(['guardian_id', 'student_id']).doUpdateSet({ relationship, status }),
    )
    .execute();
  if (status === 'invited' && earlier?.status !== 'invited') {
    await notify(context, invitationNotice(guardian.id, student.full_name, student.school_name));
  }
  return { status };
}

export async function unlinkGuardian({ db }: Context, student: Account, guardianId: string): Promise<void> {
  found(
    await db
      .updateTable('guardian_links')
      .set({ status: 'removed' })
      .where('student_id', '=', student.id)
      .where('guardian_id', '=', guardianId)
      .returning('status')
      .executeTakeFirst(),
  );
}

/** The wards, at the school that issued the account, of the guardian whom the outer query calls `users`. */
export const WARD_NAMES = sql<string[]>`array(
  select ward.full_name from guardian_links join users ward on ward.id = student_id
  where guardian_id = users.id and active and ward.school_id = users.school_id order by 1)`;
