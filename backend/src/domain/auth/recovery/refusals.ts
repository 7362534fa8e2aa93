import { describeWait, ERRORS, type Instant } from '@school-wallet/contract';
import { ApiError } from '../../../platform/errors';
import type { RecoveryState } from '../tables';
import { triesLeft, waitsOf } from './caps';

const comeBackIn = (seconds: number) =>
  `Try again in ${describeWait(seconds)}, or ask your school for a temporary password.`;

/** What to advise once the tries are gone: a new code, unless a daily or yearly cap would refuse one. */
function afterLastTry(state: RecoveryState, now: Instant) {
  const { sendCap, guessCap, longest } = waitsOf(state, now);
  const capped = sendCap > 0 || guessCap > 0;
  return { capped, wait: Math.max(1, longest), advice: capped ? comeBackIn(longest) : 'Ask for a new code.' };
}

export function noTriesLeft(state: RecoveryState, now: Instant): ApiError {
  const { wait, advice } = afterLastTry(state, now);
  return new ApiError('too_many_tries', `Too many wrong codes were tried. ${advice}`, {
    retry_after_s: wait,
  });
}

export function refusalToSend(state: RecoveryState, now: Instant): ApiError | undefined {
  const { gap, sendCap, guessCap, longest } = waitsOf(state, now);
  if (guessCap > 0) return noTriesLeft(state, now);
  if (sendCap > 0) {
    const message = `Too many codes were asked for. ${comeBackIn(longest)}`;
    return new ApiError('too_many_codes', message, { retry_after_s: longest });
  }
  return gap > 0 ? new ApiError('too_soon', undefined, { retry_after_s: gap }) : undefined;
}

/** `state` already counts this guess. */
export function wrongCode(state: RecoveryState, hash: string, now: Instant): ApiError {
  const tries_left = triesLeft(state, now);
  // This holds for a replaced code too: with no tries left, the latest SMS would not work either.
  if (tries_left === 0) {
    const { capped, wait, advice } = afterLastTry(state, now);
    const message = `That code is not right, and no tries are left. ${advice}`;
    return new ApiError('invalid_code', message, { tries_left, ...(capped && { retry_after_s: wait }) });
  }
  const code = state.replaced.includes(hash) ? 'code_replaced' : 'invalid_code';
  const left = tries_left === 1 ? '1 try left' : `${tries_left} tries left`;
  return new ApiError(code, `${ERRORS[code].message} ${left}.`, { tries_left });
}
