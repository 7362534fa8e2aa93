// Holds the machine's state, sends what it orders, and keeps asking until each payment's outcome is known.
import { SECOND_MS, type AttemptOutcome } from '@school-wallet/contract';
import type { Failure } from '../api/client';
import type { Order } from './machine/entry';
import { advance, OPENING, type TillEvent } from './machine/till';
import { describeOutcome, notMade, notReady, type Outcome } from './outcomes';
import type { OpenTill, Payment } from './payments';

const MAX_TRIES = 3;
const ASK_AGAIN_MS = 2 * SECOND_MS;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Bounded, so that nobody is charged long after leaving the counter. */
const shouldRepeat = (tries: number) => tries < MAX_TRIES && pause(tries * SECOND_MS).then(() => true);

interface Surroundings {
  open(): Promise<OpenTill>;
  /** With null while the server has not said which till this is. */
  onIdentified(tillId: string | null): void;
  onSettled(): void;
}

export function createRunner({ open, onIdentified, onSettled }: Surroundings) {
  const listeners = new Set<() => void>();
  let state = OPENING;
  let running: { till?: OpenTill } | undefined;

  function dispatch(event: TillEvent, at = performance.now()): void {
    const next = advance(state, event, at);
    state = next.state;
    listeners.forEach((listener) => listener());
    if (next.order && running?.till) send(running.till, next.order);
  }
  const show = (outcome: Outcome) => dispatch({ type: 'outcome', outcome });

  async function report(till: OpenTill, attempt: AttemptOutcome<Payment> | null, heldBack?: Payment) {
    // Once the page has closed this till, an outcome stays saved, to be shown when it is next opened.
    while (running?.till === till) {
      if (!attempt) return dispatch({ type: 'ready' });
      show(describeOutcome(attempt, heldBack));
      if (attempt.state !== 'unknown') {
        onSettled();
        return till.acknowledge(attempt.key);
      }
      await pause(ASK_AGAIN_MS);
      if (running?.till === till) attempt = await till.learn();
    }
  }

  function send(till: OpenTill, { kind, body }: Order): void {
    const payment = { kind, amountMinor: body.amount_minor };
    till.pay(payment, body, shouldRepeat).then(
      (attempt) => report(till, attempt, attempt.isEarlier ? payment : undefined),
      () => show(notMade(payment, "It was not sent, because this browser's storage is full or blocked.")),
    );
  }

  async function connect(run: { till?: OpenTill }) {
    while (running === run) {
      run.till = await open().catch((failure: Failure) => void show(notReady(failure)));
      onIdentified(run.till?.id ?? null);
      if (run.till) return report(run.till, await run.till.learn());
      await pause(ASK_AGAIN_MS);
    }
  }

  return {
    dispatch,
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Opens the till, and gives the function that closes it. */
    start() {
      void connect((running = {}));
      return () => void (running = undefined);
    },
  };
}

export type Runner = ReturnType<typeof createRunner>;
export type Dispatch = Runner['dispatch'];
