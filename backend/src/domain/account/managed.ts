import type { Account } from '@school-wallet/contract/staff';
import type { StaffCaller } from '../../platform/callers';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError, found } from '../../platform/errors';
import { within, type Scope } from '../school/scope';

/**
 * A guardian's account belongs to the school that issued it, even if they have wards at other schools too.
 */
export function accountsWithin({ db }: Context, scope: Scope) {
  return db
    .selectFrom('users')
    .innerJoin('wallets', 'wallets.owner_id', 'users.id')
    .innerJoin('schools', 'schools.id', 'users.school_id')
    .select([
      'users.id',
      'account_id',
      'role',
      'full_name',
      'users.phone',
      'admission_number',
      'class',
      'users.school_id',
      'schools.name as school_name',
      'balance_minor',
      'wallets.status as wallet_status',
      'must_change_password',
      'first_login_at',
      'closed_at',
    ])
    .where(within(scope, 'users.school_id'))
    .orderBy('full_name')
    .orderBy('users.id');
}

export async function managedAccount(context: Context, staff: StaffCaller, id: string): Promise<Account> {
  return found(await accountsWithin(context, staff.schoolId).where('users.id', '=', id).executeTakeFirst());
}

/** Locks the account's row, so that it cannot be closed while it is being changed. Wallets are locked after it. */
export async function lockOpenAccount(
  context: TransactionContext,
  staff: StaffCaller,
  id: string,
): Promise<Account> {
  const account = found(
    await accountsWithin(context, staff.schoolId)
      .where('users.id', '=', id)
      .forNoKeyUpdate('users')
      .executeTakeFirst(),
  );
  if (account.closed_at !== null) throw new ApiError('not_possible', 'This account is closed.');
  return account;
}
