import { PayOnce, type Attempt, type Payer, type tillApi } from '@school-wallet/contract';
import type { staffSessionApi } from '@school-wallet/contract/staff';
import { call, Failure, isUncertain, newKey } from './client';

export type Saved<Note> = Payer<Note>['saved'];

/** The token is fixed here, so that a key is never settled as whoever uses this browser next. */
export function payOnceAs<Note>(
  settle: typeof tillApi.settle | typeof staffSessionApi.settle,
  connection: { token: string; patienceMs?: number },
  saved: Saved<Note>,
): PayOnce<Note> {
  return new PayOnce({
    saved,
    newKey,
    settle: (key) => call(settle, { body: { key } }, connection),
    errorOf: (status, body) => Failure.of(status, body),
    isRefusal: (error) => !isUncertain(error),
  });
}

export function savedInMemory<Note>(): Saved<Note> {
  let held: Attempt<Note> | null = null;
  return {
    read: () => held,
    write: (attempt) => void (held = attempt),
    remove: () => void (held = null),
  };
}

type CallerKind = 'staff' | 'till';

/** Every payment that staff, or tills, left unsettled in this browser. */
export function unsettledOf<Note>(kind: CallerKind) {
  return Object.entries<string>(localStorage)
    .filter(([name]) => name.startsWith(`unsettled:${kind}:`))
    .map(([name, text]) => ({
      ...(JSON.parse(text) as Attempt<Note> & { callerId: string }),
      forget: () => localStorage.removeItem(name),
    }));
}

/**
 * Outlives the tab. Each payment has an entry of its own, so two tabs cannot overwrite each other's, and a tab
 * holds on to the one that it is waiting for even if another tab learns the outcome first.
 */
export function savedInBrowser<Note>(kind: CallerKind, callerId: string): Saved<Note> {
  const nameOf = ({ key }: Attempt<Note>) => `unsettled:${kind}:${key}`;
  let held: Attempt<Note> | null = null;
  function hold(next: Attempt<Note> | null): void {
    if (held) localStorage.removeItem(nameOf(held));
    if (next) localStorage.setItem(nameOf(next), JSON.stringify({ ...next, callerId }));
    held = next;
  }
  return {
    read: () => (held ??= unsettledOf<Note>(kind).find((entry) => entry.callerId === callerId) ?? null),
    write: hold,
    remove: () => hold(null),
  };
}
