import type { TransactionContext } from '../../platform/context';
import { storePassword, type PasswordHolder } from '../account/credentials';
import { clearLock } from './lock';
import { reviseRecovery } from './recovery/cancel';
import { UNTOUCHED, withoutCode } from './recovery/caps';
import { endSessionsOf } from './sessions';
import type { RecoveryState } from './tables';

/** A `change` is made while signed in, a `reset` with a code by SMS, and a `reissue` by staff or the operator. */
type Replacement = { hash: string } & ({ by: 'change'; inSession: string } | { by: 'reset' | 'reissue' });

/** Every way cancels the live reset code. They differ in which counts of sends and guesses they forgive. */
const RECOVERY_AFTER: Record<Replacement['by'], (state: RecoveryState) => RecoveryState> = {
  change: withoutCode,
  reset: (state) => ({ ...withoutCode(state), guesses: [] }),
  reissue: () => UNTOUCHED,
};

/**
 * The one way to replace a password. It ends whatever the old one opened, except the session in which its owner
 * is changing it, and it clears the login lock.
 */
export async function replacePassword(
  context: TransactionContext,
  holder: PasswordHolder,
  replacement: Replacement,
): Promise<void> {
  const { by, hash } = replacement;
  await storePassword(context, holder, { hash, temporary: by === 'reissue' });
  await endSessionsOf(context, holder, by === 'change' ? replacement.inSession : undefined);
  await clearLock(context, holder);
  if (holder.kind === 'user') await reviseRecovery(context, holder.loginName, RECOVERY_AFTER[by]);
}
