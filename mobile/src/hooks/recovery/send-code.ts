import { RESEND_GAP_MS, RESET_CODE_LIFE_MS, SECOND_MS } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { hasCode } from '@/api/errors';
import { recoveryCalls } from '@/api/recovery';

async function sendCode(accountId: string) {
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

/** Resolves with the code's deadlines. */
export const useSendCode = () => useMutation({ meta: { refreshes: false }, mutationFn: sendCode });
