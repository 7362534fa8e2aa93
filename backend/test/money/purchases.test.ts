import { DAY_MS, limitApi, notificationApi, tillApi, walletApi } from '@school-wallet/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { inTransaction } from '../../src/platform/context';
import { reversePurchase } from '../../src/flows/purchase/returns';
import { times, useBackend } from '../support/backend';
import { PASSWORD } from '../support/school';

const backend = useBackend();
let school, ward;
beforeEach(async () => {
  school = await backend.school();
  ({ ward } = school);
  await school.equip(ward, 5000);
});

const pay = (amount_minor, merchant = school.canteen, password = PASSWORD) =>
  ward.call(walletApi.purchase, { body: { merchant_id: merchant.id, amount_minor, password } });
const freeze = (status = 'frozen') =>
  backend.sql`update wallets set status = ${status} where id = ${ward.wallet_id}`;
const reverse = (reference) =>
  inTransaction(backend.context, async (context) =>
    reversePurchase(context, ward.id, reference, 'Wrong band'),
  );

test("a till gets a reference and the student's name, never the balance", async () => {
  const { body } = await school.buy(ward, 750);
  expect(body).toEqual({ reference: expect.any(String), amount_minor: 750, student_name: ward.full_name });
  expect((await school.historyOf(ward))[0]).toMatchObject({
    type: 'purchase',
    channel: 'wristband',
    counterparty: 'Canteen',
    balance_after_minor: 4250,
    reference: body.reference,
  });
  expect(JSON.stringify((await school.buy(ward, 9999)).body)).not.toMatch(/4250|42\.50/);
});

test("a student pays in the app with their password, and the till's sales show both channels", async () => {
  expect((await ward.ok(walletApi.merchants)).items.map(({ name }) => name)).toEqual(['Bookshop', 'Canteen']);
  expect((await pay(300, school.canteen, 'wrong')).code).toBe('wrong_password');
  expect((await pay(300)).body).toMatchObject({
    type: 'purchase',
    channel: 'app',
    balance_after_minor: 4700,
  });
  await school.refund((await school.buy(ward, 500)).body.reference, 200);
  expect(await school.canteen.ok(tillApi.sales)).toMatchObject({
    sales_minor: 800,
    refunds_minor: 200,
    items: [
      { channel: 'wristband', refunded_minor: 200 },
      { channel: 'app', refunded_minor: 0 },
    ],
  });
});

test('refusals come in order, and are kept as declined attempts that History never shows', async () => {
  const block = (categories) =>
    school.guardian.ok(limitApi.saveBlockedCategories, { params: ward, body: { categories } });
  const band = (status) =>
    backend.sql`update wristbands set status = ${status} where serial = ${ward.serial}`;
  await Promise.all([
    band('suspended'),
    freeze(),
    block(['other']),
    school.setLimits(ward, { daily_minor: 100 }),
  ]);
  let pin = '0000';
  const mends = {
    band_not_active: () => band('active'),
    wrong_pin: () => (pin = undefined),
    wallet_frozen: () => freeze('active'),
    merchant_not_approved: () =>
      backend.sql`update merchants set approved = true where id = ${school.kiosk.id}`,
    category_blocked: () => block([]),
    limit_exceeded: () => school.setLimits(ward, { daily_minor: null }),
    insufficient_balance: () => undefined,
  };
  for (const [code, mend] of Object.entries(mends)) {
    // Only an approved till has its PIN checked.
    const till = code === 'wrong_pin' ? school.canteen : school.kiosk;
    expect(await school.buy(ward, 6000, { till, pin })).toMatchObject({ status: 422, code });
    await mend();
  }
  const { items } = await ward.ok(limitApi.declines, { params: ward });
  expect(items.map(({ reason }) => reason).reverse()).toEqual(Object.keys(mends));
  expect((await school.historyOf(ward)).map(({ type }) => type)).toEqual(['topup']);
});

test("another school's merchant, and an unknown or unassigned band, are refused", async () => {
  const { canteen } = await backend.school();
  expect((await school.buy(ward, 100, { till: canteen })).code).toBe('merchant_not_approved');
  expect((await pay(100, canteen)).code).toBe('merchant_not_approved');
  for (const serial of ['ZZZZZZZZZZ', school.spareSerials[0]])
    expect((await school.buy({ serial }, 100)).code).toBe('band_not_active');
});

test('sales in one instant have different ids, and references that a person can read out', async () => {
  await times(40, () => school.buy(ward, 1));
  const sales = (await school.historyOf(ward)).filter(({ type }) => type === 'purchase');
  const references = sales
    .map(({ reference }) => reference)
    .filter((text) => /^[A-HJ-NP-Z2-9]{12}$/.test(text));
  expect([new Set(references).size, new Set(sales.map(({ id }) => id)).size]).toEqual([40, 40]);
});

test('one key, in turn and at once, is one purchase', async () => {
  const answers = [
    ...(await times(10, () => school.buy(ward, 100, { key: 'k' }))),
    await school.buy(ward, 100, { key: 'k' }),
  ];
  expect(new Set(answers.map(({ body }) => body.reference)).size).toBe(1);
  expect((await school.buy(ward, 200, { key: 'k' })).code).toBe('key_reused');
  expect((await school.buy(ward, 100, { key: null })).status).toBe(400);
  expect(await school.balanceOf(ward)).toBe(4900);
});

test('a purchase that the database rejects does not fail those committed with it', async () => {
  await backend.sql`alter table transactions add constraint unlucky check (amount_minor <> 13) not valid`;
  backend.context.log.level = 'silent';
  const answers = await times(20, (index) => school.buy(ward, index + 1));
  await backend.sql`alter table transactions drop constraint unlucky`;
  expect(answers.map(({ status }) => status)).toEqual(
    answers.map((_, index) => (index + 1 === 13 ? 500 : 200)),
  );
  expect(await school.balanceOf(ward)).toBe(5000 - (210 - 13));
});

describe('refunds and reversals', () => {
  test('a till refunds its own sales, in parts, up to the price, whatever is frozen or limited', async () => {
    const { reference } = (await school.buy(ward, 800)).body;
    await Promise.all([freeze(), school.setLimits(ward, { daily_minor: 0 })]);
    expect((await school.refund(reference, 100, { till: school.bookshop })).status).toBe(404);
    const answers = await times(5, () => school.refund(reference.toLowerCase(), 300));
    expect(answers.map(({ code }) => code ?? 'ok').sort()).toEqual([
      'ok',
      'ok',
      ...Array(3).fill('refund_too_large'),
    ]);
    expect((await school.refund(reference, 200)).status).toBe(200);
    expect(await school.balanceOf(ward)).toBe(5000);
  });

  test('a reversed purchase stops counting on its own day and cannot be refunded', async () => {
    backend.setTime('2027-03-09T10:00:00Z');
    const { reference } = (await school.buy(ward, 800)).body;
    backend.advance(DAY_MS);
    await school.buy(ward, 100);
    await reverse(reference);
    expect(await school.spendingOf(ward)).toMatchObject({
      daily: { spent_minor: 100 },
      weekly: { spent_minor: 100 },
    });
    expect((await school.historyOf(ward)).map(({ type, status }) => `${type} ${status}`)).toEqual([
      'reversal success',
      'purchase success',
      'purchase reversed',
      'topup success',
    ]);
    expect((await school.refund(reference, 1)).code).toBe('refund_too_large');
    await expect(reverse(reference)).rejects.toThrow('already reversed');
    expect((await ward.ok(notificationApi.list)).items[0].title).toContain('GHS 8.00 returned');
    expect((await school.reconcile()).balanced).toBe(true);
  });

  test('a purchase with a refund cannot be reversed', async () => {
    const { reference } = (await school.buy(ward, 800)).body;
    await school.refund(reference, 1);
    await expect(reverse(reference)).rejects.toThrow('has a refund');
  });
});
