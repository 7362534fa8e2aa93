import { DAY_MS, dayOf, supportApi, tillApi } from '@school-wallet/contract';
import {
  staffAccountApi,
  staffMerchantApi,
  staffReportApi,
  staffSessionApi,
  staffTicketApi,
  staffTopUpApi,
  staffWalletApi,
} from '@school-wallet/contract/staff';
import { describe, expect, it } from 'vitest';
import { eventually, times, useBackend } from '../support/backend';
import { about, inboxOf, openTicket, payOut, reverse, supportOf } from './office';

const backend = useBackend();

async function fundedSchool() {
  const school = await backend.school();
  await school.equip(school.ward, 2000, { daily_minor: 1000 });
  return school;
}

describe('wallets', () => {
  it('freezes and unfreezes, telling the guardians once each time', async () => {
    const school = await fundedSchool();
    const set = (status) => school.staff.ok(staffWalletApi.setStatus, about(school.ward, { status }));
    await set('frozen');
    await set('frozen');
    expect((await school.buy(school.ward, 100)).code).toBe('wallet_frozen');
    await set('active');
    expect((await school.buy(school.ward, 100)).status).toBe(200);
    const told = (await inboxOf(school.guardian)).filter(({ kind }) => kind === 'wallet_changed');
    expect(told.map(({ title }) => title)).toEqual([
      "The school unfroze Ama Sample's wallet",
      "The school froze Ama Sample's wallet",
    ]);
  });

  it('pays out once per key, never more than the balance, also from a frozen wallet', async () => {
    const school = await fundedSchool();
    const { staff, ward } = school;
    await staff.ok(staffWalletApi.setStatus, about(ward, { status: 'frozen' }));
    expect((await payOut(staff, ward, 500, { key: null })).status).toBe(400);
    expect((await payOut(staff, ward, -500)).status).toBe(400);
    expect((await payOut(staff, ward, 2001)).code).toBe('insufficient_balance');
    const payout = await payOut(staff, ward, 500, { key: 'leaver' });
    expect((await payOut(staff, ward, 500, { key: 'leaver' })).body).toEqual(payout.body);
    expect(payout.body).toMatchObject({
      type: 'transfer_out',
      note: 'Left the school',
      balance_after_minor: 1500,
    });
    expect(await school.balanceOf(ward)).toBe(1500);
    expect((await school.spendingOf(ward)).daily.spent_minor).toBe(0);
    expect((await inboxOf(school.otherGuardian))[0].title).toBe(
      "GHS 5.00 was paid out of Ama Sample's wallet",
    );
    expect((await school.reconcile()).problems).toEqual([]);
  });

  it("learns a payout's outcome from its key, however much later, and cancels one that never arrived", async () => {
    const school = await fundedSchool();
    const { staff, ward } = school;
    const settle = (key) => staff.ok(staffSessionApi.settle, { body: { key } });
    const payout = await payOut(staff, ward, 500, { key: 'arrived' });
    backend.advance(30 * DAY_MS);
    expect(await settle('arrived')).toEqual({ status: 200, body: payout.body });
    expect((await settle('late')).status).toBe(422);
    expect((await payOut(staff, ward, 500, { key: 'late' })).code).toBe('payment_cancelled');
    expect(await school.balanceOf(ward)).toBe(1500);
  });

  const cancel = ({ staff, ward }, { reference }) =>
    staff.call(staffWalletApi.cancelPayout, about(ward, { reference, reason: 'Wrong child' }));
  const cancellable = async ({ staff, ward }) =>
    (await staff.ok(staffWalletApi.transactions, about(ward))).items.filter(({ can_cancel }) => can_cancel);

  it('cancels a payout once, dated that day, and tells the guardians', async () => {
    const school = await fundedSchool();
    const { staff, ward } = school;
    const { body: payout } = await payOut(staff, ward, 500);
    backend.advance(7 * DAY_MS - 1);
    expect(await cancellable(school)).toMatchObject([{ id: payout.id }]);

    const answers = await times(3, () => cancel(school, payout));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect((await school.historyOf(ward)).slice(0, 2)).toMatchObject([
      { type: 'reversal', amount_minor: 500, balance_after_minor: 2000, created_at: backend.now() },
      { id: payout.id, status: 'reversed' },
    ]);
    expect(await cancellable(school)).toEqual([]);
    expect((await inboxOf(school.guardian))[0].body).toContain('cancelled a payout: Wrong child');
    const payoutsOn = async (instant) =>
      (await staff.ok(staffReportApi.statement, { query: { from: dayOf(instant), to: dayOf(instant) } }))
        .payouts;
    expect(await payoutsOn(payout.created_at)).toMatchObject([{ amount_minor: 500 }]);
    expect(await payoutsOn(backend.now())).toMatchObject([
      { amount_minor: -500, reason: `Cancels ${payout.reference}: Wrong child` },
    ]);
    expect((await school.reconcile()).problems).toEqual([]);
  });

  it('cancels no purchase, no payout of a week ago and none of a closed account', async () => {
    const school = await fundedSchool();
    const { staff, ward } = school;
    expect((await cancel(school, (await school.buy(ward, 500)).body)).status).toBe(404);
    const { body: old } = await payOut(staff, ward, 500);
    backend.advance(7 * DAY_MS);
    expect((await cancel(school, old)).body.error.message).toContain('only 7 days');
    const { body: last } = await payOut(staff, ward, 1000);
    await staff.ok(staffAccountApi.close, about(ward));
    expect((await cancel(school, last)).body.error.message).toBe('This account is closed.');
    expect(await cancellable(school)).toEqual([]);
  });

  it('reverses a purchase once, which gives back the money and the room under the limit', async () => {
    const school = await fundedSchool();
    const { staff, ward, wards } = school;
    const { reference } = (await school.buy(ward, 800)).body;
    expect((await reverse(staff, wards[1], reference)).status).toBe(404);
    expect((await reverse(staff, ward, reference)).body).toMatchObject({
      type: 'reversal',
      balance_after_minor: 2000,
    });
    expect((await reverse(staff, ward, reference)).code).toBe('not_possible');
    expect((await school.refund(reference, 1)).code).toBe('refund_too_large');
    expect((await school.spendingOf(ward)).daily.remaining_minor).toBe(1000);
    const { items } = await staff.ok(
      staffWalletApi.transactions,
      about(ward, undefined, { query: { reference } }),
    );
    expect(items).toMatchObject([{ status: 'reversed', returned_minor: 800 }]);
    expect((await school.reconcile()).problems).toEqual([]);
  });

  it('does not reverse a purchase that has a refund', async () => {
    const school = await fundedSchool();
    const { reference } = (await school.buy(school.ward, 800)).body;
    await school.refund(reference, 100);
    expect((await reverse(school.staff, school.ward, reference)).code).toBe('not_possible');
  });
});

describe('top-ups', () => {
  const find = async (staff, query) =>
    (await staff.ok(staffTopUpApi.find, { query })).items.map(({ id }) => id);

  it('are found by either reference or by number', async () => {
    const school = await backend.school();
    await school.fund(school.ward, 100);
    const { body: topUp } = await school.startTopUp(school.ward, 500, { msisdn: '0559876002' });
    for (const search of [topUp.reference.toLowerCase(), topUp.provider_ref, '+233 55 987 6002']) {
      expect(await find(school.staff, { search }), search).toEqual([topUp.id]);
    }
  });

  it('that stayed unknown for a day are listed, and credited once when the network is asked again', async () => {
    const school = await backend.school();
    const { staff, ward } = school;
    const { body: topUp } = await school.startTopUp(ward, 500);
    backend.advance(DAY_MS + 1);
    await eventually(async () => expect(await find(staff, { show: 'unresolved' })).toEqual([topUp.id]));
    expect((await staff.ok(staffTopUpApi.askAgain, about(topUp))).status).toBe('expired');
    expect(await school.balanceOf(ward)).toBe(0);

    await school.answerPrompt(topUp, 'approve', 0);
    await staff.ok(staffTopUpApi.askAgain, about(topUp));
    const story = await staff.ok(staffTopUpApi.askAgain, about(topUp));
    expect(story).toMatchObject({ status: 'success', attention: null });
    expect(story.timeline).toContainEqual(
      expect.objectContaining({ description: 'Wallet credited', times: 1 }),
    );
    expect(await school.balanceOf(ward)).toBe(500);
  });
});

it("a merchant's key sells only while the merchant is approved and the key is not revoked", async () => {
  const school = await fundedSchool();
  const { staff, ward } = school;
  const merchant = await staff.ok(
    staffMerchantApi.add,
    about(school, { name: 'Tuck Shop', category: 'meals', approved: false }),
  );
  const { id, key } = await staff.ok(staffMerchantApi.issueKey, about(merchant, { label: 'Counter' }));
  const buy = () => school.buy(ward, 100, { till: { terminal_key: key } });
  expect((await buy()).code).toBe('merchant_not_approved');
  await staff.ok(staffMerchantApi.change, about(merchant, {}));
  await staff.ok(staffMerchantApi.change, about(merchant, { approved: true }));
  expect((await buy()).status).toBe(200);

  await staff.ok(staffMerchantApi.revokeKey, { params: { id: merchant.id, key_id: id } });
  expect((await buy()).status).toBe(401);
  const { items } = await staff.ok(staffMerchantApi.list, about(school));
  expect(items.at(-1)).toMatchObject({
    name: 'Tuck Shop',
    till_keys: [{ label: 'Counter', revoked_at: backend.now() }],
  });
  expect(JSON.stringify(items)).not.toContain(key);
});

it('a till learns what became of a payment from its key, and cancels one that never arrived', async () => {
  const school = await fundedSchool();
  const settle = (key, till = school.canteen) => till.ok(tillApi.settle, { body: { key } });
  const sale = await school.buy(school.ward, 100, { key: 'arrived' });
  expect(await settle('arrived')).toEqual({ status: 200, body: sale.body });
  expect((await settle('arrived', school.bookshop)).status).toBe(422);
  expect((await settle('late')).status).toBe(422);
  expect((await school.buy(school.ward, 100, { key: 'late' })).code).toBe('payment_cancelled');
  expect(await school.balanceOf(school.ward)).toBe(1900);
});

it('a till with a new key is the same till, so a sale whose reply was lost is not charged again', async () => {
  const school = await fundedSchool();
  const { staff, canteen, ward } = school;
  const sale = await school.buy(ward, 100, { key: 'lost' });
  const params = { id: canteen.id, key_id: canteen.till_id };
  await staff.ok(staffMerchantApi.revokeKey, { params });
  const { id, key } = await staff.ok(staffMerchantApi.replaceKey, { params });

  expect((await school.buy(ward, 100)).status).toBe(401);
  expect([id, (await backend.client(key).ok(tillApi.sales)).till_id]).toEqual([
    canteen.till_id,
    canteen.till_id,
  ]);
  expect(await backend.client(key).ok(tillApi.settle, { body: { key: 'lost' } })).toEqual({
    status: 200,
    body: sale.body,
  });
  expect((await school.buy(ward, 100, { key: 'lost', till: { terminal_key: key } })).body).toEqual(sale.body);
  expect(await school.balanceOf(ward)).toBe(1900);
});

it("an unapproved till, or another school's, neither checks nor counts a PIN", async () => {
  const school = await fundedSchool();
  for (const till of [school.kiosk, (await backend.school()).canteen]) {
    const answers = await times(5, () => school.buy(school.ward, 100, { till, pin: '0000' }));
    expect(answers.map(({ code }) => code)).toEqual(Array(5).fill('merchant_not_approved'));
  }
  expect((await school.buy(school.ward, 100, { pin: '0000' })).body.error.message).toContain('4 tries left');
});

it('a ticket is answered, closed, and reopened by a reply; support sees it too', async () => {
  const { staff, guardian } = await backend.school();
  const ticket = await openTicket(guardian);
  const listed = async (reader, status) =>
    (await reader.ok(staffTicketApi.list, { query: { status } })).items.map(({ id }) => id);
  expect(await listed(await supportOf(backend), 'open')).toContain(ticket.id);

  await staff.ok(staffTicketApi.answer, about(ticket, { body: 'It arrived <b>today</b>.' }));
  expect(await guardian.ok(supportApi.thread, about(ticket))).toMatchObject({
    status: 'answered',
    messages: [{ author: 'user' }, { author: 'staff', body: 'It arrived <b>today</b>.' }],
  });
  expect((await inboxOf(guardian))[0]).toMatchObject({
    kind: 'ticket_answered',
    subject: { ticket_id: ticket.id },
  });
  await staff.ok(staffTicketApi.close, about(ticket));
  expect([await listed(staff, 'open'), await listed(staff, 'closed')]).toEqual([[], [ticket.id]]);
  await guardian.ok(supportApi.reply, about(ticket, { body: 'Not yet.' }));
  expect((await staff.ok(staffTicketApi.thread, about(ticket))).status).toBe('open');
});
