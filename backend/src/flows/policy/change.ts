import { PERIODS, type School, type SchoolPolicy } from '@school-wallet/contract';
import { applyPolicyChange } from '../../domain/limits/policy-change';
import { savePolicy } from '../../domain/school/policy';
import type { TransactionContext } from '../../platform/context';

/** Saves the policy, and tells the families whose limits it changes. */
export async function changePolicy(
  context: TransactionContext,
  school: School,
  changes: Partial<SchoolPolicy>,
) {
  const policies = await savePolicy(context, school, changes);
  for (const period of PERIODS) await applyPolicyChange(context, school, period, policies);
  return policies.after;
}
