import { describeWait, MINUTE_MS, SECOND_MS, type Instant } from '@school-wallet/contract';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { ApiError, messageOf } from '@/api/errors';
import { toServerTime, useClock } from '@/store/clock';

/** Reads a value from the clock twice a second and on return from the background; renders only on a change. */
function useClockReading(read: () => number, running = true): number {
  const subscribe = useCallback(
    (check: () => void) => {
      if (!running) return () => {};
      const timer = setInterval(check, SECOND_MS / 2);
      const resume = AppState.addEventListener('change', check);
      return () => {
        clearInterval(timer);
        resume.remove();
      };
    },
    [running],
  );
  return useSyncExternalStore(subscribe, read);
}

/** The server's time, to the minute. "Today" is the server's: the phone's clock may be wrong. */
export function useServerNow(): Instant {
  const offsetMs = useClock((clock) => clock.offsetMs);
  const minute = useClockReading(() => Math.floor((Date.now() + offsetMs) / MINUTE_MS));
  return toServerTime(minute * MINUTE_MS, 0);
}

/** Whole seconds left until a time on the phone's clock; 0 when it has passed or there is none. */
export function useCountdown(deadline: number | null | undefined): number {
  return useClockReading(
    () => Math.max(0, Math.ceil(((deadline ?? 0) - Date.now()) / SECOND_MS)),
    Boolean(deadline),
  );
}

/** An error's words. A wait that they name runs down, and once it is over there is nothing left to say. */
export function useErrorMessage(error: unknown): string | undefined {
  const refusal = error instanceof ApiError ? error : undefined;
  const secondsLeft = useCountdown(refusal?.retryAt);
  if (!error) return undefined;
  const message = messageOf(error);
  const firstWait = refusal?.details.retry_after_s;
  if (!firstWait || !message.includes(describeWait(firstWait))) return message;
  return secondsLeft > 0 ? message.replace(describeWait(firstWait), describeWait(secondsLeft)) : undefined;
}

/** True once `condition` has held for this long without a break. */
export function useLasting(condition: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return condition && lasted;
}

/** 75 is "1:15". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
