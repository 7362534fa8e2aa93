import { expect, test } from 'vitest';
import { dayOf, formatDateTime, formatDayHeading, periodsAt } from '../src';

test('these tests run away from UTC', () => {
  expect(new Date('2027-02-01').getTimezoneOffset()).not.toBe(0);
});

test.each([
  ['2027-03-07T23:59:59.999Z', 'weekly', '2027-03-01', '2027-03-08'],
  ['2027-03-08T00:00:00.000Z', 'weekly', '2027-03-08', '2027-03-15'],
  ['2027-01-01T12:00:00.000Z', 'weekly', '2026-12-28', '2027-01-04'],
  ['2027-03-31T23:59:59.999Z', 'monthly', '2027-03-01', '2027-04-01'],
  ['2028-02-29T00:00:00.000Z', 'monthly', '2028-02-01', '2028-03-01'],
  ['2027-03-14T06:30:00.000Z', 'daily', '2027-03-14', '2027-03-15'],
])('%s is in the %s period from %s until %s', (now, period, first, next) => {
  expect(periodsAt(now)[period]).toMatchObject({
    firstDay: first,
    startsAt: `${first}T00:00:00.000Z`,
    resetsAt: `${next}T00:00:00.000Z`,
  });
});

test('00:30 UTC on 1 February is shown as that, wherever the phone is', () => {
  const instant = '2027-02-01T00:30:00.000Z';
  expect(formatDateTime(instant)).toBe('1 Feb 2027, 00:30');
  const headingOn = (day) => formatDayHeading(dayOf(instant), `${day}T00:00:00.000Z`);
  expect(['2027-02-01', '2027-02-02', '2027-02-03'].map(headingOn)).toEqual([
    'Today',
    'Yesterday',
    'Monday 1 February 2027',
  ]);
});
