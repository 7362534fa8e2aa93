import { PERIODS, type School, type SchoolPolicy } from '@school-wallet/contract';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { announcePolicySwitch } from '../limits/policy-switch';
import { DEFAULT_POLICY } from './schools';

const selectPolicy = ({ db }: Context, schoolId: string) =>
  db.selectFrom('school_policies').selectAll().where('school_id', '=', schoolId);

export function schoolPolicy(context: Context, schoolId: string): Promise<SchoolPolicy> {
  return selectPolicy(context, schoolId).executeTakeFirstOrThrow();
}

/** A student's wallet follows their school. A guardian's own follows the defaults. */
export async function policyOfOwner(context: Context, ownerId: string): Promise<SchoolPolicy> {
  const owner = await context.db
    .selectFrom('users')
    .select(['role', 'school_id'])
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return owner.role === 'student'
    ? schoolPolicy(context, owner.school_id)
    : { school_id: owner.school_id, ...DEFAULT_POLICY };
}

export async function changePolicy(context: Context, school: School, changes: Partial<SchoolPolicy>) {
  const before = await selectPolicy(context, school.id).forUpdate().executeTakeFirstOrThrow();
  const after = { ...before, ...changes };
  if (after.min_topup_minor > after.max_topup_minor) {
    throw new ApiError('invalid_request', 'The smallest top-up cannot be more than the largest.', {
      field: 'min_topup_minor',
    });
  }
  await context.db.updateTable('school_policies').set(after).where('school_id', '=', school.id).execute();
  for (const period of PERIODS) {
    const allowed = after[`allow_${period}`];
    if (allowed !== before[`allow_${period}`]) await announcePolicySwitch(context, school, period, allowed);
  }
  return after;
}
