import { PAGE_SIZE, type Page } from '@school-wallet/contract';
import type { Account, Slip } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { StaffCaller } from '../../platform/callers';
import type { Context, TransactionContext } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { toPage } from '../../platform/paging';
import { warnOwner } from '../account/owner-warning';
import { giveNewAccountId } from '../account/users';
import { audit, staffActor } from '../audit/events';
import { notify } from '../notification/notify';
import { issuePassword, type IssuedPassword } from './passwords';
import { replacePassword } from './replace-password';

/** Part of a query on `users`: a guardian's wards at the school that issued their account, by name. */
const FROM_WARDS = sql`
  from guardian_links join users ward on ward.id = student_id
  where guardian_id = users.id and active and ward.school_id = users.school_id order by ward.full_name`;
const WARD_NAMES = sql<string[]>`array(select ward.full_name ${FROM_WARDS})`;
const CLASS = sql<string | null>`coalesce(users.class, (select ward.class ${FROM_WARDS} limit 1))`;

async function reissueSlip(
  context: TransactionContext,
  userId: string,
  { password, hash }: IssuedPassword,
): Promise<Slip> {
  const user = await context.db
    .selectFrom('users')
    .select([
      'id',
      'account_id',
      'role',
      'full_name',
      'admission_number',
      WARD_NAMES.as('wards'),
      CLASS.as('class'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await replacePassword(
    context,
    { kind: 'user', id: userId, loginName: user.account_id },
    { by: 'reissue', hash },
  );
  return { ...user, password };
}

export async function reissuePassword(
  context: TransactionContext,
  account: Account,
  temporary: IssuedPassword,
  { new_account_id = false },
): Promise<Slip> {
  if (new_account_id) await giveNewAccountId(context, account.id);
  const issued = `issued a new ${new_account_id ? 'ID and ' : ''}temporary password`;
  const slip = await reissueSlip(context, account.id, temporary);
  await warnOwner(context, account, 'password_reissued', issued);
  await notify(context, {
    to: { guardiansOf: account.id },
    kind: 'password_reset',
    title: `${account.full_name}'s password was reset`,
    body: `${account.school_name} ${issued}.`,
    subject: { ward_id: account.id },
  });
  return slip;
}

/** Accounts that have never signed in and still have their slip's password, rather than one set by reset code. */
const unusedAccounts = ({ db }: Context, schoolId: string) =>
  db
    .selectFrom('users')
    .where('school_id', '=', schoolId)
    .where('first_login_at', 'is', null)
    .where('must_change_password', '=', true)
    .where('closed_at', 'is', null);

export function countUnused(context: Context, schoolId: string) {
  return unusedAccounts(context, schoolId)
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
}

type PreparedSlips = Page<{ id: string; temporary: IssuedPassword }>;

/** Hashes new passwords for one page of unused accounts. That is slow, so it is done before the transaction. */
export async function prepareUnusedSlips(
  context: Context,
  schoolId: string,
  cursor: string | undefined,
): Promise<PreparedSlips> {
  const first = unusedAccounts(context, schoolId)
    .select('id')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  const page = toPage(
    await (cursor ? first.where('id', '>', cursor) : first).execute(),
    PAGE_SIZE,
    ({ id }) => id,
  );
  const items = await Promise.all(
    page.items.map(async ({ id }) => ({ id, temporary: await issuePassword() })),
  );
  return { ...page, items };
}

export async function reissueUnusedSlips(
  context: TransactionContext,
  staff: StaffCaller,
  schoolId: string,
  prepared: PreparedSlips,
): Promise<Page<Slip>> {
  // Whoever signed in while the passwords were being hashed keeps theirs.
  const stillUnused = await unusedAccounts(context, schoolId)
    .select('id')
    .where('id', '=', anyOf(prepared.items.map(({ id }) => id)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const items: Slip[] = [];
  for (const { id, temporary } of prepared.items) {
    if (!stillUnused.some((account) => account.id === id)) continue;
    items.push(await reissueSlip(context, id, temporary));
    await audit(context, {
      actor: staffActor(staff),
      action: 'slip reissued',
      schoolId,
      subjectId: id,
    });
  }
  return { ...prepared, items };
}
