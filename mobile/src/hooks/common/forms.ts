import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { fields, parseAmount } from '@school-wallet/contract';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) {
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
}

/** Typed cedis as pesewas, zero included. */
export const typedAmount = z.string().transform((typed, context) => {
  const amount = parseAmount(typed);
  if (amount.ok) return amount.minor;
  context.addIssue(amount.message);
  return z.NEVER;
});

export const typedPayment = typedAmount.pipe(fields.amountMinor);

/**
 * Wraps what closes or empties a form once its write has gone through. After a lost reply that can be much later, and
 * what has been typed since must stay.
 */
export function unlessEdited(form: { getValues: () => unknown }, finish: () => void): () => void {
  const sent = JSON.stringify(form.getValues());
  return () => {
    if (JSON.stringify(form.getValues()) === sent) finish();
    else toast('What you sent earlier went through. Your changes since then are not sent yet.');
  };
}

export const askToDiscard = () =>
  confirm({
    title: 'Discard what you entered?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/**
 * Asks before the user goes back from a form with unsaved input. `navigation.replace` passes unasked;
 * to go back after a save, call the returned function first.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data: { action } }) => {
    const leave = released.current || action.type === 'REPLACE' || (await askToDiscard());
    if (leave) navigation.dispatch(action);
  });

  return () => {
    released.current = true;
  };
}
