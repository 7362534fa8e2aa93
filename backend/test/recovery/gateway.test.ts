import { DAY_MS, MINUTE_MS, SECOND_MS } from '@school-wallet/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { inTransaction } from '../../src/platform/context';
import { queueSms } from '../../src/domain/notification/sms-outbox';
import { eventually, useBackend } from '../support/backend';
import { codeIn, inventedAccount, recoveryOf } from '../support/recovery';

const up = async () => ({ state: 'sent' });
const down = async () => ({ state: 'retry', detail: 'No answer' });
let release = () => {};
const slow = () => new Promise((resolve) => (release = () => resolve(up())));

const send = vi.fn(up);
const backend = useBackend({}, { sms: { send } });
let guardian, school, recovery;

beforeEach(async () => {
  school = await backend.school();
  guardian = school.guardian;
  recovery = recoveryOf(backend.url, guardian);
  send.mockClear().mockImplementation(down);
});
afterEach(() => {
  send.mockImplementation(up);
  release();
  backend.advance(DAY_MS);
});

const offered = () => send.mock.calls.map(([message]) => message).filter(({ to }) => to === guardian.phone);
const outbox = () => backend.sql`
  select status, sealed_text is not null as has_text from sms_messages
  where user_id = ${guardian.id} and kind = 'reset_code' order by seq`;
const erased = (status) => ({ status, has_text: false });

/** Asks for a code that the gateway turns away, and reads it from the attempt. */
async function unsentCode() {
  await recovery.forgot();
  await eventually(async () =>
    expect(
      await backend.sql`select from sms_messages where user_id = ${guardian.id} and detail is not null`,
    ).toHaveLength(1),
  );
  return codeIn(offered()[0].text);
}

test.each([
  ['up', up],
  ['slow', slow],
  ['down', down],
])('with the gateway %s, real, invented, phoneless and closed accounts answer alike', async (_, gateway) => {
  send.mockImplementation(gateway);
  const [phoneless, closed] = school.wards;
  await backend.sql`update users set phone = null where id = ${phoneless.id}`;
  await backend.sql`update users set closed_at = ${backend.now()} where id = ${closed.id}`;

  const transcripts = [];
  for (const person of [guardian, inventedAccount(), phoneless, closed]) {
    const { forgot, guessWrong } = recoveryOf(backend.url, person);
    const asked = [await forgot(), await forgot()];
    await eventually(() => expect(offered()).toHaveLength(1));
    const answers = [...asked, ...(await guessWrong(6, codeIn(offered()[0].text)))];
    transcripts.push(
      answers.map(({ status, body, headers }) => ({
        status,
        body,
        headers: [...headers].filter(([name]) => name !== 'date'),
      })),
    );
  }
  expect(transcripts[0].map(({ status }) => status)).toEqual([200, 429, 422, 422, 422, 422, 422, 429]);
  expect(transcripts).toEqual(Array(4).fill(transcripts[0]));
  expect(send.mock.calls.map(([{ to }]) => to)).not.toContain(closed.phone);
});

test('a code is retried, valid no longer than it lives, and erased once sent', async () => {
  const code = await unsentCode();
  expect(await outbox()).toEqual([{ status: 'waiting', has_text: true }]);
  send.mockImplementation(up);
  backend.advance(3 * MINUTE_MS + SECOND_MS);

  await eventually(async () => expect(await outbox()).toEqual([erased('sent')]));
  expect(offered().map(({ text, validMinutes }) => [codeIn(text), validMinutes])).toEqual([
    [code, 10],
    [code, 6],
  ]);
});

test('an expired code is erased and never sent', async () => {
  await unsentCode();
  backend.advance(10 * MINUTE_MS);
  await eventually(async () => expect(await outbox()).toEqual([erased('expired')]));
  expect(offered()).toHaveLength(1);
});

test.each([
  ['used', (code) => recovery.reset(code)],
  ['out of tries', (code) => recovery.guessWrong(5, code)],
  ['cancelled by a password change', () => guardian.session()],
  ['replaced', () => (backend.advance(MINUTE_MS), recovery.forgot())],
])('the waiting SMS is erased once its code is %s', async (_, end) => {
  await end(await unsentCode());
  expect((await outbox())[0]).toEqual(erased('cancelled'));
});

test('a code goes ahead of messages that were waiting before it', async () => {
  send.mockImplementation(up).mockImplementationOnce(slow);
  const queueAlerts = (count) =>
    inTransaction(backend.context, async (context) => {
      for (let queued = 0; queued < count; queued++)
        await queueSms(context, { userId: null, phone: school.ward.phone, kind: 'alert', text: 'An alert' });
    });
  await queueAlerts(1);
  await eventually(() => expect(send).toHaveBeenCalledOnce());
  await queueAlerts(30);
  await recovery.forgot();
  release();

  await eventually(() => expect(send).toHaveBeenCalledTimes(32));
  expect(send.mock.calls.findIndex(([{ to }]) => to === guardian.phone)).toBeLessThanOrEqual(10);
});

test('a message whose replies are lost is handed over three times at most, and a report still finds it', async () => {
  send.mockImplementation(async () => ({ state: 'unknown', detail: 'timed out' }));
  await unsentCode();
  for (const handedOver of [2, 3]) {
    backend.advance(MINUTE_MS);
    await eventually(() => expect(offered()).toHaveLength(handedOver));
  }
  backend.advance(MINUTE_MS);
  await eventually(async () => expect(await outbox()).toEqual([erased('unconfirmed')]));
  expect(offered()).toHaveLength(3);

  await fetch(`${backend.url}/callbacks/sms/${offered()[0].id}?event=1`);
  expect(await outbox()).toEqual([erased('delivered')]);
});

test.each([
  [1, 'delivered'],
  [2, 'undelivered'],
  [8, 'sent'],
  [16, 'refused'],
  [34, 'expired'],
])('a report of event %i is acknowledged with 200, and leaves the message %s', async (event, status) => {
  send.mockImplementation(up);
  await recovery.forgot();
  await eventually(async () => expect(await outbox()).toEqual([erased('sent')]));
  expect((await fetch(`${backend.url}/callbacks/sms/${offered()[0].id}?event=${event}`)).status).toBe(200);
  expect(await outbox()).toEqual([erased(status)]);
});
