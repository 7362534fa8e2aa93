import { accountApi, notificationApi, topUpApi } from '@school-wallet/contract';
import { expect, test } from 'vitest';
import { times, useBackend } from '../support/backend';

const backend = useBackend();

test('people who open Home at the same moment each get what they would get alone', async () => {
  const [busy, quiet] = [await backend.school(), await backend.school()];
  await busy.equip(busy.ward, 5000, { daily_minor: 100 });
  await busy.buy(busy.ward, 500);
  for (let count = 0; count < 6; count += 1) await busy.fund(busy.ward, 500);
  const { body: waiting } = await busy.startTopUp(busy.ward, 700);
  await quiet.fund(quiet.ward, 500);

  const people = [busy.guardian, quiet.guardian, quiet.otherGuardian];
  const homeOf = (person) =>
    Promise.all([
      person.ok(notificationApi.unread),
      person.ok(topUpApi.list, { query: { undismissed: 'true' } }),
      person.ok(accountApi.me),
      person.ok(accountApi.wards),
    ]);
  const alone = [];
  for (const person of people) alone.push(await homeOf(person));

  expect(
    alone.map(([{ count, latest }, { items }]) => [count, latest.length, items.map(({ id }) => id)]),
  ).toEqual([
    [8, 5, [waiting.id]],
    [1, 1, []],
    [0, 0, []],
  ]);
  expect(await times(5, () => Promise.all(people.map(homeOf)))).toEqual(Array(5).fill(alone));
});

test('a bad cursor is refused, also for a payer who has nothing to list', async () => {
  const { guardian } = await backend.school();
  const answer = await guardian.call(topUpApi.list, { query: { undismissed: 'true', cursor: 'next' } });
  expect(answer.code).toBe('invalid_request');
});
