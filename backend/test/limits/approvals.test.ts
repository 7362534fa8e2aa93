import { accountApi, DAY_MS, limitApi, wristbandApi } from '@school-wallet/contract';
import { staffWalletApi } from '@school-wallet/contract/staff';
import { beforeEach, expect, test } from 'vitest';
import { about, inboxOf } from '../staff/office';
import { times, useBackend } from '../support/backend';

const backend = useBackend();
let school, ward, guardian, otherGuardian;
beforeEach(async () => {
  school = await backend.school({ wards: 1 });
  ({ ward, guardian, otherGuardian } = school);
  await school.equip(ward, 10_000, { daily_minor: 1000, weekly_minor: 3000 });
});

const buy = async (amount, till) => (await school.buy(ward, amount, { till })).code ?? 'passes';
async function refused(amount, till) {
  const { body } = await school.buy(ward, amount, { till });
  return { params: { id: ward.id, decline_id: body.error.details.decline_id } };
}
const allow = (refusal, by = guardian, body = {}) => by.call(limitApi.allowDecline, { ...refusal, body });
const states = async (query) =>
  (await ward.ok(limitApi.declines, { params: ward, query })).items.map(({ state }) => state);
const answersToStudent = async () => (await inboxOf(ward)).filter(({ kind }) => kind === 'extra_answered');

test('two approvals each pass once, and use none of the limits', async () => {
  await buy(800);
  const refusals = [await refused(500), await refused(2000, school.bookshop)];
  await times(8, (index) => allow(refusals[index % 2], index < 4 ? guardian : otherGuardian));
  expect(await answersToStudent()).toHaveLength(2);
  expect([await buy(501), await buy(500, school.bookshop)]).toEqual(['limit_exceeded', 'limit_exceeded']);
  expect(await buy(2000, school.bookshop)).toBe('passes');
  expect((await times(3, () => buy(500))).sort()).toEqual(['limit_exceeded', 'limit_exceeded', 'passes']);
  expect((await school.spendingOf(ward)).weekly).toMatchObject({
    spent_minor: 800,
    outside_minor: 2500,
    extra_minor: 0,
  });
  expect((await school.reconcile()).problems).toEqual([]);
});

test('paying by way of an extra closes the request, and it cannot be allowed after that', async () => {
  const refusal = await refused(2600);
  await ward.ok(limitApi.askToAllow, refusal);
  await guardian.ok(limitApi.grantExtra, about(ward, { period: 'daily', amount_minor: 1600 }));
  expect((await ward.ok(accountApi.me)).refusals_today).toMatchObject([
    { state: 'asked', still_refused_by: null },
  ]);
  await buy(2600);
  expect((await guardian.ok(accountApi.wards)).items).toMatchObject([
    { open_request: null, refusals_today: [] },
  ]);
  expect((await allow(refusal, otherGuardian)).code).toBe('cannot_allow');
  expect((await ward.ok(limitApi.askToAllow, await refused(2600))).state).toBe('asked');
  expect(await states()).toEqual(['asked', 'paid']);
});

test('a repeat at the till is the same matter, on every screen', async () => {
  const first = await refused(1500);
  await ward.ok(limitApi.askToAllow, first);
  const twin = await refused(1500);
  expect((await ward.ok(limitApi.askToAllow, twin)).state).toBe('asked');
  await allow(first);
  expect([await states(), await states({ folded: 'true' })]).toEqual([['allowed', 'allowed'], ['allowed']]);
  expect((await ward.ok(accountApi.me)).refusals_today).toMatchObject([
    { state: 'allowed', times: 2, can_ask: false, can_allow: false, answered_by_name: guardian.full_name },
  ]);
  await buy(1500);
  expect([(await allow(twin)).code, await buy(1500)]).toEqual(['cannot_allow', 'limit_exceeded']);
});

test.each([
  [
    'wallet_frozen',
    'frozen',
    () => school.staff.ok(staffWalletApi.setStatus, about(ward, { status: 'frozen' })),
  ],
  [
    'category_blocked',
    'blocked',
    () => guardian.ok(limitApi.saveBlockedCategories, about(ward, { categories: ['meals'] })),
  ],
  [
    'band_not_active',
    'band',
    () => backend.sql`update wristbands set pin_hash = null where serial = ${ward.serial}`,
  ],
  ['band_not_active', 'band', () => guardian.ok(wristbandApi.suspend, about(ward))],
  [
    'insufficient_balance',
    'not enough',
    () => school.staff.ok(staffWalletApi.payOut, about(ward, { amount_minor: 9000, reason: 'A test' })),
  ],
])('Allow says that %s would still stop the purchase', async (code, words, obstruct) => {
  const refusal = await refused(1500);
  await obstruct();
  expect((await allow(refusal)).body).toMatchObject({
    still_refused_by: code,
    balance_short_minor: code === 'insufficient_balance' ? 500 : 0,
  });
  expect(await answersToStudent()).toMatchObject([{ body: expect.stringContaining(words) }]);
  expect([await buy(1500), await states({ folded: 'true' })]).toEqual([code, ['allowed']]);
});

test("after one guardian's No, the other is told of it and can allow anyway", async () => {
  const refusal = await refused(1500);
  await ward.ok(limitApi.askToAllow, refusal);
  await guardian.ok(limitApi.refuseRequest, refusal);
  expect(await allow(refusal, otherGuardian)).toMatchObject({
    status: 409,
    body: {
      error: { code: 'already_answered', message: `${guardian.full_name} has already said no to this.` },
    },
  });
  expect(await answersToStudent()).toHaveLength(1);
  await allow(refusal, otherGuardian, { despite_no: true });
  expect((await guardian.ok(limitApi.refuseRequest, refusal)).state).toBe('allowed');
  expect(await buy(1500)).toBe('passes');
});

test('an approval can be withdrawn and given again, and lapses at midnight', async () => {
  const refusal = await refused(1500);
  await allow(refusal);
  expect(await otherGuardian.ok(limitApi.withdrawApproval, refusal)).toMatchObject({
    state: 'withdrawn',
    answered_by_name: otherGuardian.full_name,
    allowed_by_name: null,
  });
  expect(await buy(1500)).toBe('limit_exceeded');
  await allow(refusal);
  backend.advance(DAY_MS);
  expect([await states({ folded: 'true' }), await buy(1500)]).toEqual([['unused'], 'limit_exceeded']);
});

test.each([
  ['Withdraw', (refusal) => otherGuardian.ok(limitApi.withdrawApproval, refusal)],
  ['limit of zero', () => otherGuardian.ok(limitApi.save, about(ward, { daily_minor: 0 }))],
])(
  "Allow on an old screen undoes the other guardian's %s only once it has been seen",
  async (_, withdraw) => {
    const refusal = await refused(1500);
    await allow(refusal, otherGuardian);
    await withdraw(refusal);
    const { status, body } = await allow(refusal, guardian, { seen_answered_at: null });
    expect([status, body.error?.message, await buy(1500)]).toEqual([
      409,
      `${otherGuardian.full_name} has withdrawn an earlier approval of this.`,
      'limit_exceeded',
    ]);
    await allow(refusal, guardian, { seen_answered_at: body.error.details.answered_at });
    expect(await buy(1500)).toBe('passes');
  },
);

test('allowing anyway overrules the answer that was seen, and not a later one', async () => {
  const refusal = await refused(1500);
  const allowAndWithdraw = async () => {
    backend.advance(1);
    await allow(refusal, otherGuardian);
    return otherGuardian.ok(limitApi.withdrawApproval, refusal);
  };
  const anyway = { despite_no: true, seen_answered_at: (await allowAndWithdraw()).answered_at };
  await allowAndWithdraw();
  expect((await allow(refusal, guardian, anyway)).code).toBe('already_answered');
  // A guardian needs no telling of what they did themselves.
  expect((await allow(refusal, otherGuardian, anyway)).body.decline.state).toBe('allowed');
});

test('an Allow that 0.1.0 gave as an extra is withdrawn as an extra, and is no approval', async () => {
  const refusal = await refused(1500);
  await guardian.ok(limitApi.grantExtra, about(ward, { period: 'daily', amount_minor: 500 }));
  await backend.sql`update matters set answer = 'extra' where student_id = ${ward.id}`;
  await allow(refusal);
  expect((await guardian.call(limitApi.withdrawApproval, refusal)).code).toBe('not_possible');
  expect([await buy(1500), await buy(1)]).toEqual(['passes', 'limit_exceeded']);
});
