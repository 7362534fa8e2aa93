import type { Endpoint, InputOf } from '@school-wallet/contract';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Failure } from '../api/client';
import { queryClient } from '../api/queries';
import { Dialog } from '../parts/Dialog';
import { Form } from '../parts/Form';
import { Facts } from '../parts/Layout';
import { paymentsOf, type PaymentOutcome } from './payments';

type Pay = <E extends Endpoint>(note: string, endpoint: E, input: InputOf<E>) => Promise<void>;

const PayContext = createContext<Pay | undefined>(undefined);

/** For a form that moves money. `note` completes "The … went through". */
export function usePay(): Pay {
  const pay = use(PayContext);
  if (!pay) throw new Error('This page belongs inside the staff console.');
  return pay;
}

const unanswered = ({ note }: PaymentOutcome) => `The ${note} got no answer, and may have gone through.`;

function Ending({ outcome, onSeen }: { outcome: PaymentOutcome; onSeen(): void }) {
  const which = `${outcome.isEarlier ? 'Your earlier' : 'The'} ${outcome.note}`;
  return (
    <Dialog title={outcome.state === 'done' ? 'Recorded' : 'Not recorded'}>
      {outcome.state === 'done' ? (
        <>
          <p>
            {which} went through.{outcome.isEarlier && ' Nothing more has been recorded.'}
          </p>
          <Facts of={{ Reference: (outcome.answer as { reference: string }).reference }} />
        </>
      ) : (
        <p>
          {which} was not recorded. {(outcome.error as Failure).message}
        </p>
      )}
      <div className="actions">
        <button onClick={onSeen}>Done</button>
      </div>
    </Dialog>
  );
}

/** Shows how each payment ended, whatever has become of the form or the tab that sent it. */
export function Paying({
  staffId,
  token,
  children,
}: {
  staffId: string;
  token: string;
  children: ReactNode;
}) {
  const [payments] = useState(() => paymentsOf(staffId, token));
  const [shown, show] = useState<PaymentOutcome | null>(null);
  useEffect(() => {
    // If this fails, it is tried again before any payment is sent.
    payments.learn().then(show, () => undefined);
  }, [payments]);

  const pay: Pay = async (note, endpoint, input) => {
    const outcome = await payments.pay(note, endpoint, input);
    void queryClient.invalidateQueries();
    if (outcome.state === 'refused' && !outcome.isEarlier) {
      show(null);
      throw outcome.error;
    }
    show(outcome);
    if (outcome.note !== note)
      throw new Failure(`This was not sent, because your earlier ${outcome.note} came first. Try again.`);
    if (outcome.state === 'unknown')
      throw new Failure(`${unanswered(outcome)} Try again: it cannot be recorded twice.`);
  };

  async function findOut() {
    const outcome = await payments.learn();
    show(outcome);
    if (outcome?.state === 'unknown') throw outcome.error;
    void queryClient.invalidateQueries();
  }

  return (
    <PayContext value={pay}>
      {shown?.state === 'unknown' && (
        <section aria-label="Unanswered payment" className="notice warning">
          {unanswered(shown)} You can move no other money until that is known.
          <Form small submit="Find out" onSubmit={findOut} />
        </section>
      )}
      {children}
      {shown && shown.state !== 'unknown' && (
        <Ending
          outcome={shown}
          onSeen={() => {
            show(null);
            void payments.acknowledge(shown.key);
          }}
        />
      )}
    </PayContext>
  );
}
