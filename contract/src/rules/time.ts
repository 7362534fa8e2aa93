/** A point in time as `Date.toISOString` writes it. In that one form, `<` and `>` compare instants correctly. */
export type Instant = string;
/** A calendar date in Accra, YYYY-MM-DD. */
export type Day = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SESSION_IDLE_MS = 30 * MINUTE_MS;
export const TOPUP_APPROVAL_MS = 3 * MINUTE_MS;
export const RESET_CODE_LIFE_MS = 10 * MINUTE_MS;
export const RESEND_GAP_MS = 60 * SECOND_MS;

export function plus(instant: Instant, ms: number): Instant {
  return new Date(Date.parse(instant) + ms).toISOString();
}

/** Rounded up, so that whoever waits this long is never early. */
export function secondsUntil(deadline: Instant, now: Instant): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - Date.parse(now)) / SECOND_MS));
}

const count = (amount: number, unit: string) => `${amount} ${unit}${amount === 1 ? '' : 's'}`;

/** "15 minutes", "3 hours" or "4 days". Rounded up, so that coming back at the stated time works. */
export function describeWait(seconds: number): string {
  const [minutes, hours] = [Math.ceil(seconds / 60), Math.ceil(seconds / 3600)];
  if (minutes < 60) return count(minutes, 'minute');
  return hours <= 48 ? count(hours, 'hour') : count(Math.ceil(hours / 24), 'day');
}
