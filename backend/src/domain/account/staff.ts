import type { StaffRole } from '@school-wallet/contract/staff';
import type { Context } from '../../platform/context';

export function createStaff(
  { db, clock }: Context,
  staff: { username: string; role: StaffRole; school_id: string | null; password_hash: string },
) {
  return db
    .insertInto('staff')
    .values({ ...staff, created_at: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function listStaff({ db }: Context) {
  return db
    .selectFrom('staff')
    .leftJoin('schools', 'schools.id', 'school_id')
    .select(['username', 'schools.name as school', 'disabled_at'])
    .orderBy('username')
    .execute();
}

/** Answers undefined if nobody has the username. */
export function setStaffEnabled({ db, clock }: Context, username: string, enabled: boolean) {
  return db
    .updateTable('staff')
    .set({ disabled_at: enabled ? null : clock.now() })
    .where('username', '=', username)
    .returning(['id', 'school_id'])
    .executeTakeFirst();
}
