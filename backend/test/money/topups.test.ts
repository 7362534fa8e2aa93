import {
  HOUR_MS,
  MINUTE_MS,
  notificationApi,
  topUpApi,
  accountApi,
  walletApi,
} from '@school-wallet/contract';
import { staffAccountApi } from '@school-wallet/contract/staff';
import { describe, expect, test, vi } from 'vitest';
import { eventually, times, useBackend } from '../support/backend';

const backend = useBackend({ DEMO_MOMO_DELAY_MS: '4000' });

const statusOf = async ({ guardian }, { id }) => (await guardian.ok(topUpApi.get, { params: { id } })).status;
const resultsOf = async (user) =>
  (await user.ok(notificationApi.list)).items.filter(({ kind }) => kind === 'topup_result');
const alertsTo = ({ id }) => backend.sql`select from sms_messages where user_id = ${id} and is_alert`;
const rowOf = async ({ id }) => (await backend.sql`select * from topups where id = ${id}`)[0];

async function started(amount = 5000, options = {}) {
  const school = await backend.school();
  const { body: topUp } = await school.startTopUp(school.ward, amount, options);
  await eventually(async () => expect((await rowOf(topUp)).request_accepted).toBe(true));
  return { school, topUp, ward: school.ward };
}

/** As if the request had been lost on its way. */
async function loseRequest(topUp) {
  await backend.sql`delete from demo_prompts where provider_ref = ${topUp.provider_ref}`;
  await backend.sql`update topups set request_accepted = false where id = ${topUp.id}`;
}

describe('starting', () => {
  test('answers awaiting_approval with the number normalised, and writes no transaction yet', async () => {
    const { school, topUp, ward } = await started(5000, { msisdn: '+233 24-123 4002' });
    expect(topUp).toMatchObject({ status: 'awaiting_approval', msisdn: '0241234002', expires_in_s: 180 });
    expect(await school.historyOf(ward)).toEqual([]);
    expect((await school.guardian.ok(topUpApi.list, { query: { open: 'true' } })).items).toEqual([topUp]);
  });

  test("a ward's wallet follows the school's range, and the guardian's own the defaults", async () => {
    const school = await backend.school();
    await school.setPolicy({ min_topup_minor: 500, max_topup_minor: 1000 });
    const codes = async (target, amounts) =>
      (await Promise.all(amounts.map((amount) => school.startTopUp(target, amount)))).map(
        ({ code }) => code ?? 'ok',
      );
    const refused = 'amount_out_of_range';
    expect(await codes(school.ward, [499, 500, 1000, 1001])).toEqual([refused, 'ok', 'ok', refused]);
    expect(await codes(school.guardian, [99, 100, 200_000, 200_001])).toEqual([refused, 'ok', 'ok', refused]);
  });

  test('a payer may have five awaiting approval, and expired ones make room', async () => {
    const school = await backend.school();
    const answers = await times(8, () => school.startTopUp(school.ward, 100));
    expect(answers.filter(({ code }) => code === 'too_many_open')).toHaveLength(3);
    backend.advance(3 * MINUTE_MS);
    expect((await school.startTopUp(school.ward, 100)).status).toBe(200);
  });

  test('a payer may have 15 unpaid in 24 hours, and gets at most 10 alerts a day', async () => {
    const school = await backend.school();
    const start = () => school.startTopUp(school.ward, 100);
    for (let round = 0; round < 3; round += 1) {
      const answers = await times(5, start);
      backend.advance(3 * MINUTE_MS);
      for (const { body } of answers) await school.answerPrompt(body, 'decline');
    }
    expect((await start()).body.error).toMatchObject({
      code: 'too_many_open',
      message: '15 of your top-ups in the last 24 hours were not paid. Try again in 24 hours.',
    });
    await eventually(async () =>
      expect(
        await backend.sql`select status, count(*) from sms_messages
          where user_id = ${school.guardian.id} and is_alert group by 1 order by 1`,
      ).toEqual([
        { status: 'sent', count: 10 },
        { status: 'withheld', count: 5 },
      ]),
    );
    backend.advance(24 * HOUR_MS - 9 * MINUTE_MS);
    expect((await start()).status).toBe(200);
  });

  test('one key twice, in turn and at once, is one prompt; another amount under it is refused', async () => {
    const school = await backend.school();
    const start = (amount) => school.startTopUp(school.ward, amount, { key: 'same' });
    const answers = [...(await times(5, () => start(5000))), await start(5000)];
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await start(6000)).toMatchObject({ status: 409, code: 'key_reused' });
    expect((await school.guardian.ok(topUpApi.list)).items).toHaveLength(1);
    expect((await school.startTopUp(school.ward, 5000, { key: null })).status).toBe(400);
  });

  test('a frozen wallet refuses a new top-up but is credited by one in flight', async () => {
    const { school, topUp, ward } = await started();
    await backend.sql`update wallets set status = 'frozen' where id = ${ward.wallet_id}`;
    expect((await school.startTopUp(ward, 5000)).code).toBe('wallet_frozen');
    await school.answerPrompt(topUp, 'approve');
    expect(await school.balanceOf(ward)).toBe(5000);
  });
});

describe('the outcome', () => {
  test('the stand-in approves after its delay, and declines a number ending in 001', async () => {
    const { school, topUp, ward } = await started(5000, { msisdn: '0241234567' });
    const { body: declined } = await school.startTopUp(ward, 700, { msisdn: '0241234001' });
    await eventually(async () => expect((await rowOf(declined)).request_accepted).toBe(true));
    backend.advance(4000);
    await eventually(async () =>
      expect([await statusOf(school, topUp), await statusOf(school, declined)]).toEqual([
        'success',
        'failed',
      ]),
    );
    expect(await school.historyOf(ward)).toMatchObject([
      { type: 'topup', channel: 'momo', amount_minor: 5000, reference: topUp.reference },
    ]);
    expect((await resultsOf(school.guardian)).map(({ body }) => body).join()).toContain(
      'The prompt was declined.',
    );
  });

  test('twenty callbacks and a poll at once make one credit, transaction and notification', async () => {
    const { school, topUp, ward } = await started(150_000);
    backend.advance(5000);
    await school.answerPrompt(topUp, 'approve', 20);
    expect(await school.balanceOf(ward)).toBe(150_000);
    expect(await school.historyOf(ward)).toHaveLength(1);
    expect(await resultsOf(school.guardian)).toMatchObject([
      { body: expect.stringContaining('GHS 1,500.00') },
    ]);
    expect(await alertsTo(school.guardian)).toEqual([]);
  });

  test('a success callback while the network says pending credits nothing', async () => {
    const { school, topUp, ward } = await started();
    await school.answerPrompt(topUp, 'none', 3);
    expect([await statusOf(school, topUp), await school.balanceOf(ward)]).toEqual(['awaiting_approval', 0]);
  });

  test('with no callback, polling credits it', async () => {
    const { school, topUp, ward } = await started();
    await school.answerPrompt(topUp, 'approve', 0);
    backend.advance(5000);
    await eventually(async () => expect(await school.balanceOf(ward)).toBe(5000));
  });

  test.each([4, 10])(
    'expired at 3:00, approved at %i:00: credited once, told in the app and by SMS',
    async (minutes) => {
      const { school, topUp, ward } = await started();
      backend.advance(3 * MINUTE_MS - 1);
      expect(await statusOf(school, topUp)).toBe('awaiting_approval');
      backend.advance(1);
      expect([await statusOf(school, topUp), await school.balanceOf(ward)]).toEqual(['expired', 0]);

      backend.advance((minutes - 3) * MINUTE_MS);
      await school.answerPrompt(topUp, 'approve', 2);
      expect([await statusOf(school, topUp), await school.balanceOf(ward)]).toEqual(['success', 5000]);
      expect(await resultsOf(school.guardian)).toHaveLength(1);
      await eventually(async () =>
        expect(await school.smsTo(school.guardian)).toMatchObject([
          { body: expect.stringContaining('GHS 50.00 was added') },
          { body: expect.stringContaining('was set up') },
        ]),
      );
    },
  );

  test('a late refusal fails it and tells the payer, without an SMS if they turned those off', async () => {
    const { school, topUp } = await started();
    await school.guardian.ok(accountApi.updateMe, { body: { sms_alerts: false } });
    backend.advance(4 * MINUTE_MS);
    await school.answerPrompt(topUp, 'decline', 3);
    expect(await statusOf(school, topUp)).toBe('failed');
    expect(await resultsOf(school.guardian)).toMatchObject([{ title: 'Top-up failed' }]);
    expect(await alertsTo(school.guardian)).toEqual([]);
  });

  test('a request the network cannot find fails after 15 minutes, and can still succeed', async () => {
    const { school, topUp, ward } = await started();
    await loseRequest(topUp);
    backend.advance(14 * MINUTE_MS);
    await eventually(async () => expect((await rowOf(topUp)).status).toBe('expired'));
    backend.advance(MINUTE_MS);
    await eventually(async () => expect(await statusOf(school, topUp)).toBe('failed'));

    await school.answerPrompt(topUp, 'approve', 0);
    backend.advance(5 * MINUTE_MS);
    await eventually(async () => expect(await school.balanceOf(ward)).toBe(5000));
  });

  test('a request that never reached the network is sent again under the same reference', async () => {
    const { topUp } = await started();
    await loseRequest(topUp);
    backend.advance(5000);
    await eventually(async () =>
      expect(
        await backend.sql`select from demo_prompts where provider_ref = ${topUp.provider_ref}`,
      ).toHaveLength(1),
    );
  });

  test('a success callback after a failure is followed up even when its own query gets no answer', async () => {
    const { school, topUp, ward } = await started();
    await school.answerPrompt(topUp, 'decline');
    await backend.sql`delete from demo_prompts where provider_ref = ${topUp.provider_ref}`;
    const silence = vi
      .spyOn(backend.context.momo.mtn, 'queryStatus')
      .mockResolvedValue({ state: 'unknown', detail: 'timeout' });
    await school.answerPrompt(topUp, 'approve');
    expect(await rowOf(topUp)).toMatchObject({ status: 'failed', attention: 'unknown' });
    silence.mockRestore();
    backend.advance(5000);
    await eventually(async () => expect(await school.balanceOf(ward)).toBe(5000));
  });

  test('a request sent twice fails once both copies are refused, and not before', async () => {
    const refusals = [];
    const slow = vi
      .spyOn(backend.context.momo.telecel, 'requestPayment')
      .mockImplementation(() => new Promise((answer) => refusals.push(answer)));
    const school = await backend.school();
    const { body: topUp } = await school.startTopUp(school.ward, 5000, { network: 'telecel' });
    backend.advance(5000);
    await eventually(() => expect(refusals).toHaveLength(2));
    slow.mockRestore();
    const refusal = { state: 'failed', reason: 'payer_not_found', detail: 'no wallet' };
    refusals[0](refusal);
    await eventually(async () =>
      expect(await rowOf(topUp)).toMatchObject({ requests_refused: 1, status: 'awaiting_approval' }),
    );
    refusals[1](refusal);
    await eventually(async () =>
      expect(await rowOf(topUp)).toMatchObject({ status: 'failed', failure: 'payer_not_found' }),
    );
  });

  test('a request that was not found, then turned up and stayed pending, goes to staff too', async () => {
    const { school, topUp } = await started();
    await loseRequest(topUp);
    backend.advance(15 * MINUTE_MS);
    await eventually(async () => expect(await statusOf(school, topUp)).toBe('failed'));
    await school.answerPrompt(topUp, 'none', 0);
    backend.advance(24 * HOUR_MS);
    await eventually(async () => expect((await rowOf(topUp)).attention).toBe('unknown'));
  });
});

test("saved numbers are the guardian's own, each once, and the default changes only by choice", async () => {
  const { guardian, otherGuardian } = await backend.school();
  const save = (msisdn, label) =>
    guardian.ok(topUpApi.saveNumber, { body: { network: 'mtn', msisdn, label } });
  const first = await save('024 000 0001', 'Mine');
  const second = await save('0240000002');
  expect(await save('233240000001', 'Shop')).toEqual({ ...first, label: 'Shop' });
  expect((await otherGuardian.call(topUpApi.deleteNumber, { params: first })).status).toBe(404);
  expect((await guardian.ok(topUpApi.savedNumbers)).items[0].id).toBe(first.id);
  await guardian.ok(topUpApi.chooseNumber, { params: second });
  expect((await guardian.ok(topUpApi.savedNumbers)).items.map(({ msisdn }) => msisdn)).toEqual([
    '0240000002',
    '0240000001',
  ]);
  await guardian.ok(topUpApi.deleteNumber, { params: first });
  expect((await guardian.ok(topUpApi.savedNumbers)).items).toHaveLength(1);
});

test("a payer who is unlinked keeps their top-up's receipt, without the ward's balance", async () => {
  const { school, topUp, ward } = await started();
  const { guardian, otherGuardian } = school;
  for (const { id } of [guardian, otherGuardian])
    await school.staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: id } });
  await school.answerPrompt(topUp, 'approve');
  const params = { id: (await guardian.ok(topUpApi.get, { params: topUp })).transaction_id };
  expect(await guardian.ok(walletApi.transaction, { params })).toMatchObject({
    reference: topUp.reference,
    amount_minor: 5000,
    balance_after_minor: null,
  });
  expect((await otherGuardian.call(walletApi.transaction, { params })).status).toBe(404);
});
