import { audit } from '../common/audit';
import { inTransaction, type Context } from '../common/context';
import { StartupError } from '../common/startup-error';
import { clearLock, lockSubject } from '../domain/auth/lock';
import { issuePassword } from '../domain/auth/passwords';
import { createStaff } from '../domain/school/issuing';

/** Whoever runs the commands, in the audit trail. */
export const OPERATOR = 'operator';

export function listStaff({ db }: Context) {
  return db
    .selectFrom('staff')
    .leftJoin('schools', 'schools.id', 'school_id')
    .select(['username', 'schools.name as school', 'disabled_at'])
    .orderBy('username')
    .execute();
}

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

function changeStaff(
  outer: Context,
  username: string,
  action: string,
  changes: { disabled_at: string | null; password_hash?: string },
) {
  return inTransaction(outer, async (context) => {
    const staff = await context.db
      .updateTable('staff')
      .set(changes)
      .where('username', '=', username)
      .returning(['id', 'school_id'])
      .executeTakeFirst();
    if (!staff)
      throw new StartupError(`Nobody has the username ${username}. "school-wallet staff list" shows them.`);
    await context.db.deleteFrom('sessions').where('staff_id', '=', staff.id).execute();
    await clearLock(context, lockSubject(context, 'staff', username));
    await audit(context, {
      actor: OPERATOR,
      action,
      schoolId: staff.school_id,
      subjectId: staff.id,
      details: { username },
    });
  });
}

export const disableStaff = (context: Context, username: string) =>
  changeStaff(context, username, 'disabled staff', { disabled_at: context.clock.now() });

export async function resetStaff(context: Context, username: string): Promise<string> {
  const { password, hash } = await issuePassword();
  await changeStaff(context, username, 'reset staff', { disabled_at: null, password_hash: hash });
  return password;
}
