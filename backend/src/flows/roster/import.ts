import type { School } from '@school-wallet/contract';
import { rosterApi, type RosterResult } from '@school-wallet/contract/staff';
import { setClasses } from '../../domain/account/classes';
import { audit, staffActor } from '../../domain/audit/events';
import { issuePassword, type IssuedPassword } from '../../domain/auth/passwords';
import type { StaffCaller } from '../../platform/callers';
import { forLongWork, type Context, type TransactionContext } from '../../platform/context';
import { lockName } from '../../platform/database/sql';
import { runOnce, type Claim } from '../../platform/idempotency/keys';
import { issuePlan } from './issue';
import { dropRecordUnlessDone, recordProgress, recordSlips, startRecord } from './records';
import { reviewRoster, type Roster, type Wishes } from './review';

/** Passwords are hashed in small batches, so that staff issuing one account meanwhile do not wait for them all. */
const PASSWORDS_PER_BATCH = 48;

interface Upload {
  school: School;
  staff: StaffCaller;
  roster: Roster;
  wishes: Wishes;
  claim: Claim | undefined;
}

async function preparePasswords(
  context: Context,
  recordId: string,
  count: number,
): Promise<IssuedPassword[]> {
  const passwords: IssuedPassword[] = [];
  while (passwords.length < count) {
    const length = Math.min(PASSWORDS_PER_BATCH, count - passwords.length);
    passwords.push(...(await Promise.all(Array.from({ length }, issuePassword))));
    await recordProgress(context, recordId, passwords.length);
  }
  return passwords;
}

async function commit(
  context: TransactionContext,
  upload: Upload,
  recordId: string,
  passwords: IssuedPassword[],
): Promise<RosterResult> {
  const { school, staff, roster, wishes } = upload;
  // A school's imports take turns. Each reviews its roster again here, in case another import has just finished.
  await lockName(context.db, `roster ${school.id}`);
  const { plan, result } = await reviewRoster(context, school.id, roster, wishes);
  if (result.problems.length > 0) return result;
  if (plan.students.length + plan.links.length + plan.classes.length === 0)
    return { ...result, imported: true };

  const issued = await issuePlan(context, school, plan, passwords);
  if (issued.length > 0) await recordSlips(context, recordId, issued);
  await setClasses(context, plan.classes);
  await audit(context, {
    actor: staffActor(staff),
    action: `${rosterApi.upload.method} ${rosterApi.upload.path}`,
    schoolId: school.id,
    subjectId: school.id,
    details: { ...result.changes, additions: wishes.add_guardians === 'none' ? [] : result.additions },
  });
  return { ...result, imported: true, slips: issued.map(({ slip }) => slip) };
}

/** All or nothing. Hashing, which is nearly all of the time taken, is done before the transaction opens. */
export async function importRoster(context: Context, upload: Upload) {
  const { school, staff, roster, wishes, claim } = upload;
  const { result } = await reviewRoster(context, school.id, roster, wishes);
  if (wishes.dry_run === 'true' || result.problems.length > 0) return result;

  const accounts = result.changes.students + result.changes.guardians;
  const recordId = await startRecord(context, school.id, staff.username, accounts);
  try {
    const passwords = await preparePasswords(context, recordId, accounts);
    return await runOnce(forLongWork(context), claim, (inside) =>
      commit(inside, upload, recordId, passwords),
    );
  } finally {
    await dropRecordUnlessDone(context, recordId);
  }
}
