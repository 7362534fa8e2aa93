// A student whose number is also a linked guardian's is using that guardian's, and reset codes go to that phone.
import { isMobile } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../platform/context';
import { lockName } from '../../platform/database/sql';

/**
 * A change of links or numbers can touch a whole family's rows, starting from a guardian or from a student. Such
 * changes are rare, so they take turns. Call this before locking any user.
 */
export const lockFamilies = ({ db }: TransactionContext) => lockName(db, 'links and numbers');

/** Locks and answers the students who use this guardian's number, at any school. */
export function lockBorrowersOf({ db }: TransactionContext, guardianId: string) {
  return db
    .selectFrom('guardian_links')
    .innerJoin('users as guardian', 'guardian.id', 'guardian_id')
    .innerJoin('users', 'users.id', 'student_id')
    .select(['users.id', 'users.account_id', 'users.full_name', 'users.phone', 'active'])
    .where('guardian_id', '=', guardianId)
    .where('status', '<>', 'removed')
    .whereRef('users.phone', '=', 'guardian.phone')
    .forNoKeyUpdate('users')
    .execute();
}

/** For a student whose lender has gone: the same number if another guardian has it, else the oldest account's. */
export async function nextNumberFor(
  { db }: Context,
  student: { id: string; phone: string | null },
): Promise<string | null> {
  const guardians = await db
    .selectFrom('guardian_links')
    .innerJoin('users', 'users.id', 'guardian_id')
    .select('phone')
    .where('student_id', '=', student.id)
    .where('active', '=', true)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const phones = guardians.flatMap(({ phone }) => phone ?? []);
  return phones.find((phone) => phone === student.phone) ?? phones.find(isMobile) ?? null;
}
