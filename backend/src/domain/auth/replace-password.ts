import type { TransactionContext } from '../../platform/context';
import { storePassword, type PasswordHolder } from '../account/credentials';
import { forgetDevices } from './devices';
import { clearLocks } from './lock';
import { reviseRecovery } from './recovery/cancel';
import { UNTOUCHED, withoutCode } from './recovery/caps';
import { endSessionsOf } from './sessions';
import type { RecoveryState } from './tables';

/** A `change` is made while signed in, a `reset` with a code by SMS, and a `reissue` by staff or the operator. */
type Replacement = { hash: string } & (
  | { by: 'change'; inSession: string; onDevice: string | null }
  | { by: 'reset'; onDevice: string | null }
  | { by: 'reissue' }
);

/** Every way cancels the live reset code. They differ in which counts of sends and guesses they forgive. */
const RECOVERY_AFTER: Record<Replacement['by'], (state: RecoveryState) => RecoveryState> = {
  change: withoutCode,
  reset: (state) => ({ ...withoutCode(state), guesses: [] }),
  reissue: () => UNTOUCHED,
};

/**
 * The one way to replace a password. It ends whatever the old one opened, except the session in which its owner
 * is changing it. It forgets every known device but the one in use, and clears the login locks.
 */
export async function replacePassword(
  context: TransactionContext,
  holder: PasswordHolder,
  replacement: Replacement,
): Promise<void> {
  const { by, hash } = replacement;
  await storePassword(context, holder, { hash, temporary: by === 'reissue', byCode: by === 'reset' });
  await endSessionsOf(context, holder, by === 'change' ? replacement.inSession : undefined);
  const device = replacement.by === 'reissue' ? null : replacement.onDevice;
  await forgetDevices(context, holder.id, device);
  await clearLocks(context, holder, device);
  if (holder.kind === 'user') await reviseRecovery(context, holder, RECOVERY_AFTER[by]);
}
