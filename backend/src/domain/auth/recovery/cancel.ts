import type { TransactionContext } from '../../../platform/context';
import type { PasswordHolder } from '../../account/credentials';
import type { RecoveryState } from '../tables';
import { withoutCode } from './caps';
import { cancelWaitingCode } from './messages';
import { ASKERS, lockCounts, recoverySubject, saveRecovery } from './records';

type User = Pick<PasswordHolder, 'id' | 'loginName'>;

/**
 * Changes both of an account's recoveries, and drops any SMS with a code that has not gone out yet. The caller must
 * have locked the user's row.
 */
export async function reviseRecovery(
  context: TransactionContext,
  user: User,
  change: (state: RecoveryState) => RecoveryState,
) {
  for (const askers of ASKERS) {
    const counts = await lockCounts(context, recoverySubject(context, user.loginName, askers));
    await saveRecovery(context, counts, change(counts.state));
    await cancelWaitingCode(context, { user, askers });
  }
}

/** The counts of sends and guesses stay as they are. */
export const cancelResetCodes = (context: TransactionContext, user: User) =>
  reviseRecovery(context, user, withoutCode);
