import type { Context } from '../../common/context';
import type { RecoveryState } from '../../infrastructure/database/tables/recovery';
import { UNTOUCHED, withoutCode } from './caps';
import { cancelWaitingCode } from './messages';
import { openRecovery, saveRecovery } from './records';

async function revise(context: Context, accountId: string, change: (state: RecoveryState) => RecoveryState) {
  const recovery = await openRecovery(context, accountId);
  await saveRecovery(context, recovery, change(recovery.state));
  await cancelWaitingCode(context, recovery.user?.id);
}

/** For a changed password or phone, in the transaction that changes it. The counts stand. */
export const cancelResetCode = (context: Context, accountId: string) =>
  revise(context, accountId, withoutCode);

/** For a reissued password: cancels the code, and clears the guess and send counts too. */
export const clearRecovery = (context: Context, accountId: string) =>
  revise(context, accountId, () => UNTOUCHED);
