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

const schemaFor = (accountId: string) =>
  z.object({
    code: fields.resetCode,
    new_password: typedNewPassword(accountId),
  });

const CODE_REFUSALS = ['invalid_code', 'code_replaced', 'code_expired', 'too_many_tries'] as const;

const endsTheCode = ({ code, details }: ApiError) =>
  code === 'code_expired' || code === 'too_many_tries' || details.tries_left === 0;

/**
 * The code and the new password are asked one at a time but checked in one call. So they share a form, and a
 * refusal leads back to the step at fault with both still filled in.
 */
export function useReset(accountId: string, onReset: () => void) {
  const form = useZodForm(schemaFor(accountId), { code: '', new_password: '' });
  const [step, setStep] = useState<'code' | 'password'>('code');
  /** The password was sent once and only the code was refused, so the next code can go straight out. */
  const [passwordChosen, setPasswordChosen] = useState(false);
  /** Why a new code is needed, and what the boxes held then. */
  const [deadEnd, setDeadEnd] = useState<{ error: ApiError; code: string } | null>(null);
  /** A save got no answer, so the password may have changed. */
  const [maybeSaved, setMaybeSaved] = useState(false);
  const sending = useSendCode();
  const saving = useMutation({ meta: { refreshes: false }, mutationFn: recoveryCalls.reset });

  function giveUpCode(error: ApiError) {
    setDeadEnd({ error, code: form.getValues('code') });
    noteCodeDead(accountId, error.retryAt);
  }

  function onRefused(error: Error) {
    if (!isRefusal(error)) return setMaybeSaved(true);
    if (!hasCode(error, 'weak_password', ...CODE_REFUSALS)) return;
    // From here on the refusal is shown beside what caused it.
    saving.reset();
    const weak = error.code === 'weak_password';
    setStep(weak ? 'password' : 'code');
    setPasswordChosen(!weak);
    if (endsTheCode(error)) giveUpCode(error);
    else form.setError(weak ? 'new_password' : 'code', { message: error.message });
  }

  const save = whenOnline(
    form.handleSubmit((values) => {
      if (saving.isPending) return;
      sending.reset();
      saving.mutate({ account_id: accountId, ...values }, { onSuccess: onReset, onError: onRefused });
    }),
  );

  async function submitCode() {
    if (!(await form.trigger('code', { shouldFocus: true }))) return;
    if (passwordChosen) save();
    else setStep('password');
  }

  function resend() {
    saving.reset();
    sending.mutate(accountId, {
      onSuccess(deadlines) {
        awaitCode(accountId, deadlines);
        setDeadEnd(null);
        form.resetField('code');
        form.setFocus('code');
      },
      onError(error) {
        if (hasCode(error, 'too_many_codes')) awaitCode(accountId, { resendAt: error.retryAt });
        else if (hasCode(error, 'too_many_tries')) giveUpCode(error);
      },
    });
  }

  return {
    accountId,
    form,
    step,
    passwordChosen,
    deadEnd,
    maybeSaved,
    sending,
    saving,
    submitCode,
    save,
    resend,
    backToCode: () => setStep('code'),
    onCodeTyped: () => form.clearErrors('code'),
  };
}

export type Reset = ReturnType<typeof useReset>;
