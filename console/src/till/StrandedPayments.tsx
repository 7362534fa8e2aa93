import { useState } from 'react';
import { unsettledOf } from '../api/paying';
import { describePayment } from './outcomes';
import type { Payment } from './payments';

/** It asks in place, since a dialog would hide a sale that is typed meanwhile. */
function Stranded({ payment, forget }: { payment: Payment; forget?: () => void }) {
  const [stage, setStage] = useState<'told' | 'asked' | 'forgotten'>('told');
  if (stage === 'forgotten') return null;
  const isAsked = stage === 'asked';
  return (
    <div role="alert" className="notice warning">
      A {describePayment(payment)} got no answer, and may have gone through.{' '}
      {isAsked
        ? "Look for it in that merchant's sales first. This browser will not ask about it again."
        : 'Only the till that sent it can find out, with its own key or a replacement from the school.'}
      {forget && (
        <div className="actions">
          <button className="outline small" onClick={() => setStage(isAsked ? 'told' : 'asked')}>
            {isAsked ? 'Keep it' : 'Forget it'}
          </button>
          {isAsked && (
            <button
              className="danger small"
              onClick={() => {
                forget();
                setStage('forgotten');
              }}
            >
              Forget it for good
            </button>
          )}
        </div>
      )}
    </div>
  );
}

/** Payments left in this browser that the key in use cannot ask about. */
export function StrandedPayments({ tillId }: { tillId: string | null }) {
  return unsettledOf<Payment>('till')
    .filter(({ callerId }) => callerId !== tillId)
    .map(({ key, note, forget }) => (
      <Stranded key={key} payment={note} forget={tillId ? forget : undefined} />
    ));
}
