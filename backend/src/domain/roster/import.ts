import type { School } from '@school-wallet/contract';
import { rosterApi, type RosterResult } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import { audit } from '../../common/audit';
import type { StaffCaller } from '../../common/callers';
import { asLongWork, type Context } from '../../common/context';
import { runOnce, type Claim } from '../../common/idempotency';
import { issuePassword, type IssuedPassword } from '../auth/passwords';
import { issuePlan } from './issue';
import { dropRecordUnlessDone, recordProgress, recordSlips, startRecord } from './records';
import { reviewRoster, type Roster, type Wishes } from './review';

/** Small enough that a single account issued meanwhile waits behind one batch at most. */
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
  context: Context,
  upload: Upload,
  recordId: string,
  passwords: IssuedPassword[],
): Promise<RosterResult> {
  const { school, staff, roster, wishes } = upload;
  // A school's imports take turns, and each looks again at what the one before it left. Nothing else takes this lock.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`roster ${school.id}`}, 0))`.execute(context.db);
  const { plan, result } = await reviewRoster(context, school.id, roster, wishes);
  if (result.problems.length > 0) return result;
  if (plan.links.length === 0) return { ...result, imported: true };

  const issued = await issuePlan(context, school, plan, passwords);
  if (issued.length > 0) await recordSlips(context, recordId, issued);
  await audit(context, {
    actor: `staff:${staff.username}`,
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
    return await runOnce(context, claim, (inside) =>
      asLongWork(inside, (patient) => commit(patient, upload, recordId, passwords)),
    );
  } finally {
    await dropRecordUnlessDone(context, recordId);
  }
}
