import type { AttemptOutcome } from '@school-wallet/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient } from '../api/queries';
import { describeOutcome, notMade, waiting, type Outcome } from './outcomes';
import { openTill, type OpenTill, type Payment, type Purchase, type Refund } from './payments';

type Show = (outcome: Outcome | null) => void;

function report(till: OpenTill, attempt: AttemptOutcome<Payment> | null, show: Show, heldBack?: Payment) {
  if (!attempt) return show(null);
  const outcome = describeOutcome(attempt, heldBack);
  if (attempt.state === 'unknown') {
    const retry = () => {
      show(waiting(attempt.note));
      void till.learn().then((learned) => report(till, learned, show, heldBack));
    };
    return show({ ...outcome, retry });
  }
  show(outcome);
  void till.acknowledge(attempt.key);
  void queryClient.invalidateQueries();
}

export function usePayments(token: string) {
  const opening = useQuery({
    queryKey: ['till', token],
    queryFn: () => openTill(token),
    staleTime: 'static',
  });
  const till = opening.data;
  const [latest, show] = useState<Outcome | null>(waiting());
  const [lastPurchase, setLastPurchase] = useState<Omit<Purchase, 'pin'>>();
  useEffect(() => {
    void till?.learn().then((learned) => report(till, learned, show));
  }, [till]);

  function start(kind: Payment['kind'], body: Purchase | Refund): void {
    const payment = { kind, amountMinor: body.amount_minor };
    show(waiting(payment));
    till?.pay(payment, body).then(
      (attempt) => report(till, attempt, show, attempt.isEarlier ? payment : undefined),
      () => show(notMade(payment, "It was not sent, because this browser's storage is full or blocked.")),
    );
  }

  const outcome: Outcome | null = opening.error
    ? {
        tone: 'bad',
        headline: 'Not ready',
        detail: opening.error.message,
        open: true,
        retry: () => void opening.refetch(),
      }
    : latest;
  return {
    tillId: till?.id,
    isOpening: opening.isPending,
    outcome,
    clear: () => show(null),
    /** The sale to offer again, so that only the PIN is retyped. */
    needingPin: outcome?.wrongPin ? lastPurchase : undefined,
    charge({ pin, ...purchase }: Purchase) {
      setLastPurchase(purchase);
      start('purchase', { ...purchase, pin });
    },
    refund: (refund: Refund) => start('refund', refund),
  };
}
