import { RESEND_GAP_MS, RESET_CODE_LIFE_MS, SECOND_MS } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { hasCode, isTemporary } from '@/api/errors';
import { recoveryCalls } from '@/api/recovery';

async function askForCode(accountId: string) {
  try {
    const { expires_in_s, resend_in_s } = await recoveryCalls.forgot(accountId);
    const now = Date.now();
    return { expiresAt: now + expires_in_s * SECOND_MS, resendAt: now + resend_in_s * SECOND_MS };
  } catch (error) {
    if (!hasCode(error, 'too_soon') || !error.retryAt) throw error;
    // A code went out within the last minute, perhaps by a request whose reply was lost. That one is awaited.
    return { expiresAt: error.retryAt - RESEND_GAP_MS + RESET_CODE_LIFE_MS, resendAt: error.retryAt };
  }
}

let unanswered: { accountId: string; since: number } | null = null;

/** A repeat after no answer keeps its key, so the answer may be the first try's, whose deadlines are out of date. */
async function sendCode(accountId: string) {
  const firstTry = unanswered?.accountId === accountId ? unanswered.since : undefined;
  const since = firstTry ?? Date.now();
  const deadlines = await askForCode(accountId).catch((error: unknown) => {
    if (isTemporary(error)) unanswered = { accountId, since };
    throw error;
  });
  unanswered = null;
  if (firstTry === undefined) return deadlines;
  if (Date.now() - firstTry >= RESET_CODE_LIFE_MS) return askForCode(accountId);
  return { expiresAt: undefined, resendAt: firstTry + RESEND_GAP_MS };
}

/** Resolves with the code's deadlines. */
export const useSendCode = () => useMutation({ meta: { refreshes: false }, mutationFn: sendCode });
