// How the app, the till and the console make a payment at most once: save a key, send under it, learn the outcome,
// and only then start another. A request that gets no answer is never sent again under a new key. Its key is
// "settled" instead: the server repeats its first answer, or cancels the key if the request never arrived.
import { createTurns } from './turns';

/** What is saved before sending. `note` says what the payment is for, and must hold no password or PIN. */
export interface Attempt<Note> {
  key: string;
  note: Note;
}

/** An `unknown` payment may have gone through. Its `error` says why that could not be learned. */
export type AttemptOutcome<Note> = Attempt<Note> &
  ({ state: 'done'; answer: unknown } | { state: 'refused' | 'unknown'; error: unknown });

type Eventually<Value> = Value | Promise<Value>;
type Send = (key: string) => Promise<unknown>;
export type ShouldRepeat = (triesSoFar: number) => Eventually<boolean>;

/** One caller's storage and connection. Keys belong to a caller, so each account or till needs its own. */
export interface Payer<Note> {
  saved: {
    read(): Eventually<Attempt<Note> | null>;
    write(attempt: Attempt<Note>): Eventually<void>;
    remove(): Eventually<void>;
  };
  newKey(): string;
  /** Makes this caller's settle call. It must reject rather than call as anyone else. */
  settle(key: string): Promise<{ status: number; body: unknown }>;
  /** The error that a call would have rejected with, had it got this answer itself. */
  errorOf(status: number, body: unknown): unknown;
  /** True when our own server refused the request, which shows that it did nothing. */
  isRefusal(error: unknown): boolean;
}

export class PayOnce<Note> {
  /** Steps must not overlap, because settling a payment that is still on its way would cancel it. */
  private readonly inTurn = createTurns();

  constructor(private readonly payer: Payer<Note>) {}

  /**
   * Sends a payment under a new key. An earlier one that went through unseen, or is still unknown, holds it back:
   * nothing is sent, and that one's outcome is answered with `isEarlier`.
   *
   * After each try that gets no answer, `shouldRepeat` may wait, and have it sent again before the key is settled.
   */
  pay(
    note: Note,
    send: Send,
    shouldRepeat: ShouldRepeat = () => false,
  ): Promise<AttemptOutcome<Note> & { isEarlier: boolean }> {
    return this.inTurn(async () => {
      const earlier = await this.settleSaved();
      if (earlier && earlier.state !== 'refused') return { ...earlier, isEarlier: true };

      const attempt = { key: this.payer.newKey(), note };
      await this.payer.saved.write(attempt);
      const outcome = await this.deliver(attempt, send, shouldRepeat);
      // If the storage fails now, the outcome is still true. The key stays, and the outcome is told once more.
      if (outcome.state !== 'unknown') await this.forget(attempt.key).catch(() => undefined);
      return { ...outcome, isEarlier: false };
    });
  }

  /**
   * For a write that moves no money, and so needs no notice of its own. Sent again with the same note after no
   * answer, it gets the first answer. Any other write goes ahead once that one is settled.
   */
  async submit(note: Note, send: Send): Promise<unknown> {
    const outcome = await this.pay(note, send);
    if (outcome.state !== 'done') throw outcome.error;
    if (!outcome.isEarlier) return outcome.answer;
    await this.acknowledge(outcome.key);
    return outcome.note === note ? outcome.answer : this.submit(note, send);
  }

  /** The outcome of the saved payment, if there is one. It stays saved until it is acknowledged. */
  learn(): Promise<AttemptOutcome<Note> | null> {
    return this.inTurn(() => this.settleSaved());
  }

  /** Call this once a person has been shown a known outcome. From then on, a payment is meant as a new one. */
  acknowledge(key: string): Promise<void> {
    return this.inTurn(() => this.forget(key));
  }

  private async deliver(
    attempt: Attempt<Note>,
    send: Send,
    shouldRepeat: ShouldRepeat,
  ): Promise<AttemptOutcome<Note>> {
    for (let tries = 1; ; tries += 1) {
      try {
        return { ...attempt, state: 'done', answer: await send(attempt.key) };
      } catch (error) {
        const isRefused = this.payer.isRefusal(error);
        if (isRefused && tries === 1) return { ...attempt, state: 'refused', error };
        // A repeat can be turned away, with a 401 or 429, although the first try went through.
        if (isRefused || !(await shouldRepeat(tries))) return this.settle(attempt);
      }
    }
  }

  private async settleSaved(): Promise<AttemptOutcome<Note> | null> {
    const attempt = await this.payer.saved.read();
    return attempt && this.settle(attempt);
  }

  private settle(attempt: Attempt<Note>): Promise<AttemptOutcome<Note>> {
    return this.payer.settle(attempt.key).then(
      ({ status, body }) =>
        status < 300
          ? { ...attempt, state: 'done', answer: body }
          : { ...attempt, state: 'refused', error: this.payer.errorOf(status, body) },
      // Even a refusal of the settle call, such as a 401 or 429, says nothing about the payment.
      (error: unknown) => ({ ...attempt, state: 'unknown', error }),
    );
  }

  /** Another browser tab may have saved a payment of its own meanwhile, which must stay. */
  private async forget(key: string): Promise<void> {
    if ((await this.payer.saved.read())?.key === key) await this.payer.saved.remove();
  }
}
