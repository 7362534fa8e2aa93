import { fields, normalisePhone, PAGE_SIZE } from '@school-wallet/contract';
import type { Account, LinkedPerson } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import { accountsWithin, managedAccount } from '../domain/account/managed';
import { nameMatches } from '../domain/account/name-search';
import { within, type Scope } from '../domain/school/scope';
import { currentBandOf } from '../domain/wristband/bands';
import type { StaffCaller } from '../platform/callers';
import type { Context } from '../platform/context';
import { pageByOffset } from '../platform/paging';

export async function describeAccount(context: Context, staff: StaffCaller, id: string) {
  const account = await managedAccount(context, staff, id);
  const { wristband } = await context.db
    .selectNoFrom(currentBandOf(sql.val(id)).as('wristband'))
    .executeTakeFirstOrThrow();
  return { ...account, wristband, links: await linksOf(context, staff, account) };
}

/** A student's guardians, or those of a guardian's wards that the caller's school teaches. */
async function linksOf({ db }: Context, staff: StaffCaller, account: Account): Promise<LinkedPerson[]> {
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

function matches(search: string) {
  const code = fields.reference.safeParse(search).data ?? null;
  return sql<boolean>`(
    ${nameMatches('full_name', search)}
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

export async function describePhone(context: Context, scope: Scope, account: Account) {
  const messages = await context.db
    .selectFrom('sms_messages')
    // The real id is kept secret: whoever knows it can post a delivery report, which stops the message.
    .select(sql<string>`md5(id::text)::uuid`.as('id'))
    .select(['kind', 'phone', 'status', 'detail', 'created_at'])
    .where('user_id', '=', account.id)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const sharing = await accountsWithin(context, scope)
    .where('users.phone', '=', account.phone)
    .where('users.id', '<>', account.id)
    .where('closed_at', 'is', null)
    .execute();
  return { messages, sharing };
}
