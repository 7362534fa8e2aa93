// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- each workspace compiles this file and needs the declaration
/// <reference path="./moment-timezone-core.d.ts" />
import moment from 'moment-timezone/moment-timezone.js';
import type { Day, Instant } from './time';
import { forEachPeriod, type Period } from './vocabulary';

const ZONE = 'Africa/Accra';
// The library's data file holds every zone and weighs 730 kB; Accra has kept GMT all year since 1956.
moment.tz.add(`${ZONE}|GMT|0|0|`);

const DAY_FORMAT = 'YYYY-MM-DD';
const UNITS = { daily: 'day', weekly: 'isoWeek', monthly: 'month' } as const;

const inAccra = (time: Instant | Day) => moment.tz(time, ZONE);

export interface PeriodBounds {
  firstDay: Day;
  lastDay: Day;
  startsAt: Instant;
  /** The first instant of the next period. */
  resetsAt: Instant;
}
export type Periods = Readonly<Record<Period, PeriodBounds>>;

let latest: Periods | undefined;

/** The day, Monday-to-Sunday week and month that hold this instant. */
export function periodsAt(now: Instant): Periods {
  // Every purchase asks, and the answer changes once a day.
  if (latest && latest.daily.startsAt <= now && now < latest.daily.resetsAt) return latest;
  latest = forEachPeriod((period) => {
    const start = inAccra(now).startOf(UNITS[period]);
    const end = inAccra(now).endOf(UNITS[period]);
    return {
      firstDay: start.format(DAY_FORMAT),
      lastDay: end.format(DAY_FORMAT),
      startsAt: start.toISOString(),
      resetsAt: end.add(1, 'millisecond').toISOString(),
    };
  });
  return latest;
}

export function dayOf(instant: Instant): Day {
  return periodsAt(instant).daily.firstDay;
}

export function startOfDay(day: Day): Instant {
  return inAccra(day).toISOString();
}

export function addDays(day: Day, count: number): Day {
  return inAccra(day).add(count, 'day').format(DAY_FORMAT);
}

/** Formats in Accra time with a moment pattern, whatever zone the device is in. */
export function formatInAccra(time: Instant | Day, pattern: string): string {
  return inAccra(time).format(pattern);
}

export const formatTime = (instant: Instant) => formatInAccra(instant, 'HH:mm');
export const formatDate = (time: Instant | Day) => formatInAccra(time, 'D MMM YYYY');
export const formatDateTime = (instant: Instant) => formatInAccra(instant, 'D MMM YYYY, HH:mm');

/** "Today", "Yesterday" or "Monday 1 February 2027". */
export function formatDayHeading(day: Day, now: Instant): string {
  const today = dayOf(now);
  if (day === today) return 'Today';
  return day === addDays(today, -1) ? 'Yesterday' : formatInAccra(day, 'dddd D MMMM YYYY');
}

/** Completes "It resets …". */
export function describeReset(period: Period, resetsAt: Instant): string {
  if (period === 'daily') return 'at midnight';
  return period === 'weekly' ? 'on Monday' : `on ${formatInAccra(resetsAt, 'D MMMM')}`;
}
