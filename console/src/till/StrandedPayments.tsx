import { useReducer } from 'react';
import { unsettledOf } from '../api/paying';
import { Action } from '../parts/Dialog';
import { describePayment } from './outcomes';
import type { Payment } from './payments';

/** Payments left in this browser that the key in use cannot ask about. */
export function StrandedPayments({ tillId }: { tillId: string | undefined }) {
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  return unsettledOf<Payment>('till')
    .filter(({ callerId }) => callerId !== tillId)
    .map(({ key, note, forget }) => (
      <div key={key} role="alert" className="notice warning">
        A {describePayment(note)} got no answer, and may have gone through. Only the till that sent it can
        find out, with its own key or a replacement from the school.
        {tillId && (
          <Action
            label="Forget it"
            look="row"
            danger
            onSubmit={() => {
              forget();
              redraw();
            }}
          >
            <p>Look for it in that merchant&apos;s sales first. This browser will not ask about it again.</p>
          </Action>
        )}
      </div>
    ));
}
