import { tillApi, toDecimal } from '@school-wallet/contract';
import { useState, type KeyboardEvent } from 'react';
import { Failure } from '../api/client';
import { AmountField, Field, Form, type Typed } from '../parts/Form';
import type { Purchase } from './payments';

/** Enter moves on, as it does when a band reader types the serial; in the last field it charges. */
function nextOnEnter(event: KeyboardEvent<HTMLInputElement>): void {
  if (event.key !== 'Enter') return;
  event.preventDefault();
  const { form, value } = event.currentTarget;
  const inputs = [...(form?.querySelectorAll('input') ?? [])];
  if (value) inputs[inputs.indexOf(event.currentTarget) + 1]?.focus();
}

function readPurchase(typed: Typed) {
  const amount_minor = typed.amount('amount_minor');
  const purchase = tillApi.purchase.body.safeParse({
    amount_minor,
    serial: typed.text('serial'),
    pin: typed.text('pin'),
  });
  if (purchase.success) return purchase.data;
  const [issue] = purchase.error.issues;
  throw new Failure(issue?.message ?? '', 400, String(issue?.path[0]));
}

interface ChargeFormProps {
  needingPin: Omit<Purchase, 'pin'> | undefined;
  onCharge(purchase: Purchase): void;
}

export function ChargeForm({ needingPin, onCharge }: ChargeFormProps) {
  const [{ sale, attempt }, setStart] = useState({ sale: needingPin, attempt: 0 });
  return (
    <div onKeyDown={({ key }) => key === 'Escape' && setStart({ sale: undefined, attempt: attempt + 1 })}>
      <Form key={attempt} submit="Charge" onSubmit={(typed) => onCharge(readPurchase(typed))}>
        <AmountField
          name="amount_minor"
          label="Amount"
          defaultValue={sale && toDecimal(sale.amount_minor)}
          onKeyDown={nextOnEnter}
          autoFocus={!sale}
        />
        <Field
          name="serial"
          label="Band serial"
          defaultValue={sale?.serial}
          onKeyDown={nextOnEnter}
          autoCapitalize="characters"
          spellCheck={false}
        />
        {/* Masked by style: a browser would offer to remember a password field. */}
        <Field name="pin" label="Band PIN" className="masked" inputMode="numeric" autoFocus={!!sale} />
      </Form>
    </div>
  );
}
