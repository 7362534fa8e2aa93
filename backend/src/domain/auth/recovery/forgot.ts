import { randomInt } from 'node:crypto';
import { RESET_CODE_LIFE_MS, SECOND_MS } from '@school-wallet/contract';
import type { TransactionContext } from '../../../platform/context';
import { waitsOf, withNewCode } from './caps';
import { cancelWaitingCode, queueCode, reasonToWithhold } from './messages';
import { auditStep, hashCode, openRecovery, saveRecovery, type Asking } from './records';
import { refusalToSend } from './refusals';

const drawCode = () => String(randomInt(1_000_000)).padStart(6, '0');

export async function sendCode(context: TransactionContext, asking: Asking) {
  const recovery = await openRecovery(context, asking);
  const { now } = recovery;
  const refusal = refusalToSend(recovery.state, now);
  if (refusal) throw refusal;

  const code = drawCode();
  const withheld = await reasonToWithhold(context, recovery);
  // If the code is not being sent, a lucky guess must not work either. No six digits match this form of it.
  const hash = hashCode(context, recovery, withheld ? `unsent ${code}` : code);
  const state = withNewCode(recovery.state, hash, now);
  await saveRecovery(context, recovery, state);
  await cancelWaitingCode(context, recovery);
  await queueCode(context, recovery, code, withheld);
  await auditStep(context, recovery, 'asked for a reset code', { withheld });
  return { expires_in_s: RESET_CODE_LIFE_MS / SECOND_MS, resend_in_s: waitsOf(state, now).gap };
}
