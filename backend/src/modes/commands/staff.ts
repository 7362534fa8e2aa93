import type { PasswordHolder } from '../../domain/account/credentials';
import { createStaff, setStaffEnabled } from '../../domain/account/staff';
import { audit } from '../../domain/audit/events';
import { issuePassword } from '../../domain/auth/passwords';
import { replacePassword } from '../../domain/auth/replace-password';
import { endSessionsOf } from '../../domain/auth/sessions';
import { inTransaction, type Context, type TransactionContext } from '../../platform/context';
import { StartupError } from '../../platform/startup-error';

/** Whoever runs the commands, in the audit trail. */
export const OPERATOR = 'operator';

/** With no school, they are support staff. Answers the password, which is kept only as a hash. */
export async function addStaff(outer: Context, username: string, schoolId: string | null): Promise<string> {
  const { password, hash } = await issuePassword();
  await inTransaction(outer, async (context) => {
    const { db } = context;
    if (
      schoolId &&
      !(await db.selectFrom('schools').select('id').where('id', '=', schoolId).executeTakeFirst())
    ) {
      throw new StartupError('No school has that id. "school-wallet school list" shows them.');
    }
    if (await db.selectFrom('staff').select('id').where('username', '=', username).executeTakeFirst()) {
      throw new StartupError(`The username ${username} is taken.`);
    }
    const role = schoolId ? 'school' : 'support';
    const { id } = await createStaff(context, { username, role, school_id: schoolId, password_hash: hash });
    await audit(context, {
      actor: OPERATOR,
      action: 'created staff',
      schoolId,
      subjectId: id,
      details: { username, role },
    });
  });
  return password;
}

/** Enables or disables the account, and audits that as `action`. */
async function setEnabled(
  context: TransactionContext,
  username: string,
  enabled: boolean,
  action: string,
): Promise<PasswordHolder> {
  const staff = await setStaffEnabled(context, username, enabled);
  if (!staff)
    throw new StartupError(`Nobody has the username ${username}. "school-wallet staff list" shows them.`);
  await audit(context, {
    actor: OPERATOR,
    action,
    schoolId: staff.school_id,
    subjectId: staff.id,
    details: { username },
  });
  return { kind: 'staff', id: staff.id, loginName: username };
}

export function disableStaff(outer: Context, username: string): Promise<void> {
  return inTransaction(outer, async (context) =>
    endSessionsOf(context, await setEnabled(context, username, false, 'disabled staff')),
  );
}

export async function resetStaff(outer: Context, username: string): Promise<string> {
  const { password, hash } = await issuePassword();
  await inTransaction(outer, async (context) =>
    replacePassword(context, await setEnabled(context, username, true, 'reset staff'), {
      by: 'reissue',
      hash,
    }),
  );
  return password;
}
