import type { TransactionContext } from '../../../platform/context';
import type { RecoveryState } from '../tables';
import { withoutCode } from './caps';
import { cancelWaitingCode } from './messages';
import { openRecovery, saveRecovery } from './records';

/** Changes an account's recovery, and drops any SMS with a code that has not gone out yet. */
export async function reviseRecovery(
  context: TransactionContext,
  accountId: string,
  change: (state: RecoveryState) => RecoveryState,
) {
  const recovery = await openRecovery(context, accountId);
  await saveRecovery(context, recovery, change(recovery.state));
  await cancelWaitingCode(context, recovery.user?.id);
}

/** The counts of sends and guesses stay as they are. */
export const cancelResetCode = (context: TransactionContext, accountId: string) =>
  reviseRecovery(context, accountId, withoutCode);
