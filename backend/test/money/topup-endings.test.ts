import { DAY_MS, dayOf, MINUTE_MS, topUpApi } from '@school-wallet/contract';
import { staffAccountApi, staffReportApi, staffTopUpApi } from '@school-wallet/contract/staff';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { about, inboxOf, supportOf } from '../staff/office';
import { eventually, times, useBackend } from '../support/backend';

const backend = useBackend();
afterEach(() => vi.restoreAllMocks());

const reason = 'It is on the statement';
const rowOf = async ({ id }) => (await backend.sql`select * from topups where id = ${id}`)[0];
const idsOf = ({ items }) => items.map(({ id }) => id);
const unresolved = async ({ staff }) =>
  idsOf(await staff.ok(staffTopUpApi.find, { query: { show: 'unresolved' } }));
const listed = async ({ guardian }, filter) =>
  idsOf(await guardian.ok(topUpApi.list, { query: { [filter]: 'true' } }));
const newsOf = async ({ guardian }) =>
  (await inboxOf(guardian)).filter(({ kind }) => kind === 'topup_result');
const credit = (staff, topUp, amount_minor) =>
  staff.call(staffTopUpApi.credit, about(topUp, { amount_minor, reason }));
const lookInto = ({ staff }, topUp) => staff.call(staffTopUpApi.markLookedInto, about(topUp, { reason }));

/** From now on MTN gives this answer about these top-ups. Answers a function that counts its queries about them. */
function networkSays(answer, ...topUps) {
  const { mtn } = backend.context.momo;
  mtn.queryStatus.mockRestore?.();
  const [usual, scripted] = [mtn.queryStatus, vi.fn(async () => answer)];
  vi.spyOn(mtn, 'queryStatus').mockImplementation((query) =>
    topUps.some(({ provider_ref }) => provider_ref === query.providerRef) ? scripted() : usual(query),
  );
  return () => scripted.mock.calls.length;
}

async function unanswered() {
  const school = await backend.school();
  const { body: topUp } = await school.startTopUp(school.ward, 5000);
  await eventually(async () => expect((await rowOf(topUp)).request_accepted).toBe(true));
  return { school, topUp };
}

describe('another amount than was asked for', () => {
  test('is told to the payer, and staff credit exactly that, once', async () => {
    const school = await backend.school();
    const { staff, ward } = school;
    const topUp = await school.payAnotherAmount(ward, 5000, 4950);
    expect(await unresolved(school)).toEqual([topUp.id]);
    expect(await school.guardian.ok(topUpApi.get, about(topUp))).toMatchObject({
      paid_minor: 4950,
      left_to_staff: true,
    });
    expect((await credit(staff, topUp, 5000)).body.error.message).toContain('GHS 49.50 was paid');
    expect((await lookInto(school, topUp)).code).toBe('not_possible');

    const answers = await times(3, () => credit(staff, topUp, 4950));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect([await school.balanceOf(ward), await unresolved(school)]).toEqual([4950, []]);
    expect(await newsOf(school)).toMatchObject([
      { body: expect.stringContaining('GHS 49.50 was added') },
      { body: expect.stringContaining('MTN says you paid GHS 49.50, not GHS 50.00') },
    ]);
    const query = { from: dayOf(backend.now()), to: dayOf(backend.now()) };
    expect((await staff.ok(staffReportApi.statement, { query })).networks[0].amount_minor).toBe(4950);
    expect(await staff.ok(staffReportApi.statementCsv, { params: { sheet: 'topups' }, query })).toContain(
      '49.50',
    );
    expect((await school.reconcile()).problems).toEqual([]);
  });

  test('is credited only by support when it is more', async () => {
    const school = await backend.school();
    const topUp = await school.payAnotherAmount(school.ward, 5000, 5050);
    expect((await credit(school.staff, topUp, 5050)).status).toBe(403);
    expect((await credit(await supportOf(backend), topUp, 5050)).status).toBe(200);
    expect(await school.balanceOf(school.ward)).toBe(5050);
  });
});

test.each([
  { state: 'pending' },
  { state: 'not_found' },
  { state: 'unknown', detail: 'timed out' },
  { state: 'failed', reason: 'declined', detail: 'declined' },
  { state: 'success', uncreditable: 'EUR 49.50' },
])('staff credit nothing when the network now says %j', async (answer) => {
  const school = await backend.school();
  const topUp = await school.payAnotherAmount(school.ward, 5000, 4950);
  networkSays(answer, topUp);
  expect((await credit(await supportOf(backend), topUp, 4950)).status).toBe(422);
  expect([await school.balanceOf(school.ward), await unresolved(school)]).toEqual([0, [topUp.id]]);
});

test('one network transaction credits one top-up, and staff see the others', async () => {
  const school = await backend.school();
  const topUps = (await times(4, () => school.startTopUp(school.ward, 5000))).map(({ body }) => body);
  networkSays({ state: 'success', networkTransactionId: 'INVENTED-1' }, ...topUps);
  await Promise.all(topUps.map((topUp) => school.answerPrompt(topUp, 'approve')));
  await eventually(async () => expect(await unresolved(school)).toHaveLength(3));
  expect((await credit(school.staff, { id: (await unresolved(school))[0] }, 5000)).status).toBe(422);
  expect(await school.balanceOf(school.ward)).toBe(5000);
});

describe('after a credit', () => {
  const reversed = { state: 'failed', reason: 'other', detail: 'Completed, then reversed' };

  test('the network is asked once more a day later, and a reversal goes to staff', async () => {
    const school = await backend.school();
    const [topUp, sound] = [await school.fund(school.ward, 500), await school.fund(school.ward, 700)];
    const queries = networkSays(reversed, topUp);
    backend.advance(DAY_MS);
    for (const each of [topUp, sound])
      await eventually(async () => expect((await rowOf(each)).next_poll_at).toBeNull());
    expect([queries(), await unresolved(school), await school.balanceOf(school.ward)]).toEqual([
      1,
      [topUp.id],
      1200,
    ]);
    expect((await lookInto(school, sound)).code).toBe('not_possible');
    expect((await lookInto(school, topUp)).body.timeline.at(-1).description).toContain(reason);
    expect(await unresolved(school)).toEqual([]);
  });

  test('a failure callback stays on the timeline, and is a conflict only if the network agrees', async () => {
    const school = await backend.school();
    const topUp = await school.fund(school.ward, 500);
    await school.answerPrompt(topUp, 'decline');
    const { attention, timeline } = await school.staff.ok(staffTopUpApi.get, about(topUp));
    expect(attention).toBeNull();
    expect(timeline.map(({ description }) => description)).toContain('A callback reported failure');
    networkSays(reversed, topUp);
    await school.answerPrompt(topUp, 'decline');
    expect(await rowOf(topUp)).toMatchObject({ status: 'success', attention: 'conflict' });
    expect(await school.balanceOf(school.ward)).toBe(500);
  });
});

describe('a prompt that is never answered', () => {
  test('goes to staff after a day, with a last word to the payer, and is asked about daily for a week', async () => {
    const { school, topUp } = await unanswered();
    const queries = networkSays({ state: 'not_found' }, topUp);
    for (let day = 1; day <= 8; day += 1) {
      backend.advance(DAY_MS);
      const next = day < 8 ? new Date(Date.parse(backend.now()) + DAY_MS).toISOString() : null;
      await eventually(async () => expect((await rowOf(topUp)).next_poll_at).toBe(next));
    }
    expect([queries(), await unresolved(school)]).toEqual([8, [topUp.id]]);
    const lastWord = { body: expect.stringContaining(`give the school reference ${topUp.reference}.`) };
    expect(await newsOf(school)).toMatchObject([lastWord]);
    expect([await listed(school, 'open'), await listed(school, 'undismissed')]).toEqual([[], [topUp.id]]);
  });

  test('is not listed again once staff have looked into it, and the payer is texted both times', async () => {
    const { school, topUp } = await unanswered();
    const texts = async () =>
      (await school.smsTo(school.guardian)).filter(({ body }) => body.endsWith(`${topUp.reference}.`));
    backend.advance(DAY_MS);
    await eventually(async () => expect(await texts()).toHaveLength(1));
    await lookInto(school, topUp);
    await eventually(async () => expect(await texts()).toHaveLength(2));
    expect(await school.staff.ok(staffTopUpApi.askAgain, about(topUp))).toMatchObject({
      attention: null,
      network_answered: true,
    });
  });

  test('can be dismissed once it has expired, and is still credited if it is paid', async () => {
    const { school, topUp } = await unanswered();
    const dismiss = () => school.guardian.call(topUpApi.dismiss, about(topUp));
    expect((await dismiss()).code).toBe('not_possible');
    backend.advance(3 * MINUTE_MS);
    await dismiss();
    expect([await listed(school, 'open'), await listed(school, 'undismissed')]).toEqual([[], []]);
    await school.answerPrompt(topUp, 'approve');
    expect(await school.balanceOf(school.ward)).toBe(5000);
  });
});

test('a failure stays on Home for a week', async () => {
  const { school, topUp } = await unanswered();
  await school.answerPrompt(topUp, 'decline');
  expect([await listed(school, 'open'), await listed(school, 'undismissed')]).toEqual([[], [topUp.id]]);
  backend.advance(7 * DAY_MS);
  expect(await listed(school, 'undismissed')).toEqual([]);
});

describe('a fault in our set-up reaches staff at once', () => {
  const fault = { detail: 'credentials refused', setUpFault: true };

  test('and fails a request', async () => {
    const school = await backend.school();
    vi.spyOn(backend.context.momo.mtn, 'requestPayment').mockResolvedValue({
      ...fault,
      state: 'failed',
      reason: 'service_problem',
    });
    const { body: topUp } = await school.startTopUp(school.ward, 5000);
    await eventually(async () =>
      expect(await rowOf(topUp)).toMatchObject({ status: 'failed', attention: 'set_up' }),
    );
  });

  test('and leaves a queried top-up open, and off the list once queries work again', async () => {
    const { school, topUp } = await unanswered();
    networkSays({ ...fault, state: 'unknown' }, topUp);
    expect(await school.staff.ok(staffTopUpApi.askAgain, about(topUp))).toMatchObject({
      status: 'awaiting_approval',
      attention: 'set_up',
      network_answered: false,
    });
    networkSays({ state: 'pending' }, topUp);
    backend.advance(5000);
    await eventually(async () => expect(await unresolved(school)).toEqual([]));
  });
});

test('a callback for a top-up that we do not have is logged with its reference', async () => {
  const warn = vi.spyOn(backend.context.log, 'warn').mockImplementation(() => {});
  const provider_ref = crypto.randomUUID();
  await backend.app.inject({
    method: 'POST',
    url: `/callbacks/momo/mtn/${provider_ref}`,
    payload: { claim: 'success' },
  });
  expect(warn).toHaveBeenCalledWith(
    { network: 'mtn', provider_ref, claim: 'success' },
    'callback for an unknown top-up',
  );
});

test('money that arrives after its account was closed goes on the list, and the payer is told where to collect it', async () => {
  const { school, topUp } = await unanswered();
  backend.advance(DAY_MS);
  await eventually(async () => expect((await lookInto(school, topUp)).status).toBe(200));
  await school.staff.ok(staffAccountApi.close, about(school.ward));
  await school.answerPrompt(topUp, 'approve');
  expect(await rowOf(topUp)).toMatchObject({ status: 'success', attention: 'closed' });
  expect((await newsOf(school))[0].body).toContain('Collect it from the school');
});

test('a request that never arrived stays failed through a later timeout, and does not keep its account open', async () => {
  const { school, topUp } = await unanswered();
  await backend.sql`update topups set request_accepted = false where id = ${topUp.id}`;
  for (const answer of [{ state: 'not_found' }, { state: 'unknown', detail: 'timed out' }]) {
    networkSays(answer, topUp);
    backend.advance(DAY_MS);
    expect(await school.staff.ok(staffTopUpApi.askAgain, about(topUp))).toMatchObject({
      status: 'failed',
      attention: null,
    });
  }
  await school.staff.ok(staffAccountApi.close, about(school.ward));
});

test('a request that a callback has called paid is never sent again', async () => {
  const { school, topUp } = await unanswered();
  await backend.sql`update topups set request_accepted = false where id = ${topUp.id}`;
  networkSays({ state: 'not_found' }, topUp);
  await school.answerPrompt(topUp, 'none');
  expect((await rowOf(topUp)).requests_sent).toBe(1);
});

test("top-ups that failed through no fault of the payer's do not count toward their fifteen", async () => {
  const school = await backend.school();
  vi.spyOn(backend.context.momo.mtn, 'requestPayment').mockResolvedValue({
    state: 'failed',
    reason: 'service_problem',
    detail: 'down',
  });
  for (let tries = 0; tries < 16; tries += 1) {
    const { status, body } = await school.startTopUp(school.ward, 100);
    expect(status).toBe(200);
    await eventually(async () => expect((await rowOf(body)).status).toBe('failed'));
  }
});
