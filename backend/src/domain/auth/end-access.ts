import type { TransactionContext } from '../../platform/context';
import { forgetDevices } from './devices';
import { cancelResetCodes } from './recovery/cancel';
import { endSessionsOf } from './sessions';

/** Ends a user's sessions, known devices and reset codes, and leaves the password. Their row must be locked. */
export async function endAccess(
  context: TransactionContext,
  { id, account_id }: { id: string; account_id: string },
): Promise<void> {
  await endSessionsOf(context, { kind: 'user', id });
  await forgetDevices(context, id);
  await cancelResetCodes(context, { id, loginName: account_id });
}
