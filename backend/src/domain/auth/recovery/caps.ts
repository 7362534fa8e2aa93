import {
  DAY_MS,
  plus,
  RESEND_GAP_MS,
  RESET_CODE_LIFE_MS,
  secondsUntil,
  type Instant,
} from '@school-wallet/contract';
import type { RecoveryState } from '../tables';

/** At most `most` events in any stretch of `withinMs`. */
interface Cap {
  most: number;
  withinMs: number;
}

export const CODES_PER_PHONE: Cap = { most: 20, withinMs: DAY_MS };
const RESEND_GAP: Cap = { most: 1, withinMs: RESEND_GAP_MS };
const SENDS_PER_DAY: Cap = { most: 5, withinMs: DAY_MS };
const ID_TEXTS_PER_DAY: Cap = { most: 3, withinMs: DAY_MS };
const GUESSES_PER_CODE = 5;
const GUESSES_PER_DAY: Cap = { most: 10, withinMs: DAY_MS };
const GUESSES_PER_YEAR: Cap = { most: 100, withinMs: 365 * DAY_MS };

export const UNTOUCHED: RecoveryState = { code: null, replaced: [], sends: [], guesses: [] };

function counted(events: Instant[], { withinMs }: Cap, now: Instant): Instant[] {
  const since = plus(now, -withinMs);
  return events.filter((at) => at > since);
}

/** Seconds until the cap has room for one more; 0 when it has now. */
function waitUnder(cap: Cap, events: Instant[], now: Instant): number {
  const nextToLapse = counted(events, cap, now).at(-cap.most);
  return nextToLapse ? secondsUntil(plus(nextToLapse, cap.withinMs), now) : 0;
}

/** In seconds: how long each rule still holds back a new code, and the longest of them. */
export function waitsOf({ sends, guesses }: RecoveryState, now: Instant) {
  const gap = waitUnder(RESEND_GAP, sends, now);
  const sendCap = waitUnder(SENDS_PER_DAY, sends, now);
  const guessCap = Math.max(
    waitUnder(GUESSES_PER_DAY, guesses, now),
    waitUnder(GUESSES_PER_YEAR, guesses, now),
  );
  return { gap, sendCap, guessCap, longest: Math.max(gap, sendCap, guessCap) };
}

/** The same for texting a phone its account IDs. */
export const idTextWaitsOf = ({ sends }: RecoveryState, now: Instant) => ({
  gap: waitUnder(RESEND_GAP, sends, now),
  sendCap: waitUnder(ID_TEXTS_PER_DAY, sends, now),
});

export const withSend = (state: RecoveryState, now: Instant): RecoveryState => ({
  ...state,
  sends: [...counted(state.sends, SENDS_PER_DAY, now), now],
});

export function triesLeft({ code, guesses }: RecoveryState, now: Instant): number {
  const room = (cap: Cap) => cap.most - counted(guesses, cap, now).length;
  return Math.min(GUESSES_PER_CODE - (code?.guesses ?? 0), room(GUESSES_PER_DAY), room(GUESSES_PER_YEAR));
}

export function withNewCode(state: RecoveryState, hash: string, now: Instant): RecoveryState {
  const replaced = state.code ? [...state.replaced, state.code.hash] : state.replaced;
  return {
    ...withSend(state, now),
    code: { hash, expiresAt: plus(now, RESET_CODE_LIFE_MS), guesses: 0 },
    replaced: replaced.slice(1 - SENDS_PER_DAY.most),
  };
}

export function withGuess(state: RecoveryState, now: Instant): RecoveryState {
  return {
    ...state,
    code: state.code && { ...state.code, guesses: state.code.guesses + 1 },
    guesses: [...counted(state.guesses, GUESSES_PER_YEAR, now), now],
  };
}

export const withoutCode = (state: RecoveryState): RecoveryState => ({ ...state, code: null, replaced: [] });

/** When the last of its sends and guesses stops counting. From then on the row can be deleted. */
export function spentAt({ sends, guesses }: RecoveryState, now: Instant): Instant {
  const lapses = [
    ...sends.map((at) => plus(at, SENDS_PER_DAY.withinMs)),
    ...guesses.map((at) => plus(at, GUESSES_PER_YEAR.withinMs)),
  ];
  return lapses.reduce((latest, at) => (at > latest ? at : latest), now);
}
