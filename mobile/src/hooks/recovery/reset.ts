import { fields } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { hasCode, isRefusal, type ApiError } from '@/api/errors';
import { recoveryCalls } from '@/api/recovery';
import { typedNewPassword } from '@/hooks/auth/new-password';
import { useZodForm } from '@/hooks/common/forms';
import { awaitCode, noteCodeDead } from '@/services/recovery';
import { whenOnline } from '@/store/connection';
import { useSendCode } from './send-code';

const meta = { refreshes: false } as const;

const refusesCode = (error: unknown): error is ApiError =>
  hasCode(error, 'invalid_code', 'code_replaced', 'code_expired', 'too_many_tries');

/** The digits were wrong, but the live code can still be tried. */
export const isWrongGuess = (error: unknown): boolean =>
  hasCode(error, 'invalid_code', 'code_replaced') && error.details.tries_left !== 0;

/** The password is asked for once the server has accepted the code. It is kept if that code lapses meanwhile. */
export function useReset(accountId: string, onReset: () => void) {
  const [code, setCode] = useState('');
  const form = useZodForm(z.object({ new_password: typedNewPassword(accountId) }), { new_password: '' });
  /** A save got no answer, so the password may have changed. */
  const [maybeSaved, setMaybeSaved] = useState(false);
  const sending = useSendCode();
  const checking = useMutation({
    meta,
    mutationFn: (typed: string) => recoveryCalls.checkCode(accountId, typed),
  });
  const saving = useMutation({
    meta,
    mutationFn: (password: string) => recoveryCalls.reset(accountId, code, password),
  });

  function noteRefusal(error: unknown) {
    if (hasCode(error, 'too_many_codes')) awaitCode(accountId, { resendAt: error.retryAt });
    else if (refusesCode(error) && !isWrongGuess(error)) noteCodeDead(accountId, error.retryAt);
  }

  /** So that the screen speaks only of the latest thing done. */
  const forgetAnswers = () => [sending, checking, saving].forEach((call) => call.isPending || call.reset());

  function enterCode(typed: string) {
    if (checking.isPending) return;
    setCode(typed);
    forgetAnswers();
    if (fields.resetCode.safeParse(typed).success) checking.mutate(typed, { onError: noteRefusal });
  }

  function resend() {
    forgetAnswers();
    sending.mutate(accountId, {
      onSuccess({ deadlines }) {
        awaitCode(accountId, deadlines);
        checking.reset();
        setCode('');
      },
      onError: noteRefusal,
    });
  }

  const save = whenOnline(
    form.handleSubmit(({ new_password }) => {
      if (saving.isPending) return;
      saving.mutate(new_password, {
        onSuccess: onReset,
        onError(error) {
          if (!isRefusal(error)) setMaybeSaved(true);
          if (hasCode(error, 'weak_password')) form.setError('new_password', { message: error.message });
          noteRefusal(error);
        },
      });
    }),
  );

  return {
    accountId,
    code,
    form,
    codeAccepted: checking.isSuccess && !refusesCode(saving.error),
    error: saving.error ?? checking.error ?? sending.error,
    maybeSaved,
    sending,
    checking,
    saving,
    enterCode,
    resend,
    save,
  };
}

export type Reset = ReturnType<typeof useReset>;
