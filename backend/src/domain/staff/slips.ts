import { PAGE_SIZE, type Page } from '@school-wallet/contract';
import type { Slip } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import { audit } from '../../common/audit';
import type { StaffCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { toPage } from '../../common/paging';
import { anyOf } from '../../infrastructure/database/sql';
import { clearLock, lockSubject } from '../auth/lock';
import { issuePassword, temporaryPasswordColumns, type IssuedPassword } from '../auth/passwords';
import { endUserSessions } from '../auth/sessions';
import { clearRecovery } from '../recovery/cancel';
import { WARD_NAMES } from './links';

/** Replaces the password, ends every session, and clears the lock and the recovery counts. */
export async function reissueSlip(
  context: Context,
  userId: string,
  { password, hash }: IssuedPassword,
): Promise<Slip> {
  const holder = await context.db
    .updateTable('users')
    .set(temporaryPasswordColumns(hash, context.clock.now()))
    .where('id', '=', userId)
    .returning(['id', 'account_id', 'role', 'full_name', 'admission_number', WARD_NAMES.as('wards')])
    .executeTakeFirstOrThrow();
  await endUserSessions(context, userId);
  await clearLock(context, lockSubject(context, 'user', holder.account_id));
  await clearRecovery(context, holder.account_id);
  return { ...holder, password };
}

/** Someone who has set a password by reset code has not signed in yet, and must keep it all the same. */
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

/** The slow half, outside the transaction. A page at a time keeps each request, and each lock, short. */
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
  context: Context,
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
      actor: `staff:${staff.username}`,
      action: 'slip reissued',
      schoolId,
      subjectId: id,
    });
  }
  return { ...prepared, items };
}
