import { PERIODS, type School, type SchoolPolicy } from '@school-wallet/contract';
import { announcePolicySwitch } from '../../domain/limits/policy-switch';
import { savePolicy } from '../../domain/school/policy';
import type { TransactionContext } from '../../platform/context';

/** Saves the policy, and tells the families whose limits it turns on or off. */
export async function changePolicy(
  context: TransactionContext,
  school: School,
  changes: Partial<SchoolPolicy>,
) {
  const { before, after } = await savePolicy(context, school, changes);
  for (const period of PERIODS) {
    const allowed = after[`allow_${period}`];
    if (allowed !== before[`allow_${period}`]) await announcePolicySwitch(context, school, period, allowed);
  }
  return after;
}
