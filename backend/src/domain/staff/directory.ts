import { fields, normalisePhone } from '@school-wallet/contract';
import type { Account } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { StaffCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { ApiError, found } from '../../common/errors';
import { pageByOffset, within, type Scope } from './scope';

/** A guardian's account is within the scope of the school that issued it, and of no other ward's school. */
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
export async function lockOpenAccount(context: Context, staff: StaffCaller, id: string): Promise<Account> {
  const account = found(
    await accountsWithin(context, staff.schoolId)
      .where('users.id', '=', id)
      .forNoKeyUpdate('users')
      .executeTakeFirst(),
  );
  if (account.closed_at !== null) throw new ApiError('not_possible', 'This account is closed.');
  return account;
}

function matches(search: string) {
  const code = fields.reference.safeParse(search).data ?? null;
  const words = search.normalize('NFC').split(/[\s,]+/);
  return sql<boolean>`(
    (select bool_and(strpos(lower(normalize(full_name)), lower(word)) > 0) from unnest(${words}::text[]) word)
    or account_id = ${code} or users.phone = ${normalisePhone(search)} or upper(admission_number) = upper(${search})
    or users.id in (select student_id from wristbands where serial = ${code})
    or wallets.id in (select wallet_id from transactions where reference = ${code}))`;
}

export function findAccounts(
  context: Context,
  scope: Scope,
  { search, cursor }: { search?: string; cursor?: string },
) {
  const all = accountsWithin(context, scope);
  return pageByOffset(search ? all.where(matches(search)) : all, cursor);
}
