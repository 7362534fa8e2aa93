import { RESEND_GAP_MS, RESET_CODE_LIFE_MS, SECOND_MS } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { hasCode, isTemporary } from '@/api/errors';
import { recoveryCalls } from '@/api/recovery';

const sent = (isNew: boolean, expiresAt: number | undefined, resendAt: number) => ({
  isNew,
  deadlines: { expiresAt, resendAt },
});

async function askForCode(accountId: string) {
  try {
    const { expires_in_s, resend_in_s } = await recoveryCalls.forgot(accountId);
    const now = Date.now();
    return sent(true, now + expires_in_s * SECOND_MS, now + resend_in_s * SECOND_MS);
  } catch (error) {
    if (!hasCode(error, 'too_soon') || !error.retryAt) throw error;
    // A code went out within the last minute, perhaps by a request whose reply was lost. That one is awaited.
    return sent(false, error.retryAt - RESEND_GAP_MS + RESET_CODE_LIFE_MS, error.retryAt);
  }
}

let unanswered: { accountId: string; since: number } | null = null;

/** A repeat after no answer keeps its key, so the answer may be the first try's, whose deadlines are out of date. */
async function sendCode(accountId: string) {
  const firstTry = unanswered?.accountId === accountId ? unanswered.since : undefined;
  const since = firstTry ?? Date.now();
  const answer = await askForCode(accountId).catch((error: unknown) => {
    if (isTemporary(error)) unanswered = { accountId, since };
    throw error;
  });
  unanswered = null;
  if (firstTry === undefined || !answer.isNew) return answer;
  if (Date.now() - firstTry >= RESET_CODE_LIFE_MS) return askForCode(accountId);
  return sent(true, undefined, firstTry + RESEND_GAP_MS);
}

/** Resolves with the code's deadlines, and whether this request is what sent it. */
export const useSendCode = () => useMutation({ meta: { refreshes: false }, mutationFn: sendCode });
