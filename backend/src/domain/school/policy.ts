import { formatMoney, type School, type SchoolPolicy } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';

export const DEFAULT_POLICY = {
  allow_daily: true,
  allow_weekly: true,
  allow_monthly: true,
  default_daily_minor: null,
  default_weekly_minor: null,
  default_monthly_minor: null,
  min_topup_minor: 100,
  max_topup_minor: 200_000,
};

const selectPolicy = ({ db }: Context, schoolId: string) =>
  db
    .selectFrom('school_policies')
    .select([
      'school_id',
      'allow_daily',
      'allow_weekly',
      'allow_monthly',
      'default_daily_minor',
      'default_weekly_minor',
      'default_monthly_minor',
      'min_topup_minor',
      'max_topup_minor',
    ])
    .where('school_id', '=', schoolId);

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

export async function savePolicy(
  context: TransactionContext,
  school: School,
  changes: Partial<SchoolPolicy>,
) {
  const before = await selectPolicy(context, school.id).forUpdate().executeTakeFirstOrThrow();
  const after = { ...before, ...changes };
  if (after.min_topup_minor > after.max_topup_minor) {
    const [smallest, largest] = [after.min_topup_minor, after.max_topup_minor].map(formatMoney);
    throw new ApiError(
      'invalid_request',
      `The smallest top-up (${smallest}) cannot be more than the largest (${largest}).`,
      {
        field: 'min_topup_minor',
      },
    );
  }
  await context.db.updateTable('school_policies').set(after).where('school_id', '=', school.id).execute();
  return { before, after };
}
