import { DAY_MS, MINUTE_MS, NETWORKS, TOPUP_FAILURES } from '@school-wallet/contract';
import { staffTopUpApi } from '@school-wallet/contract/staff';
import { describe, expect, test } from 'vitest';
import { about, inboxOf } from '../staff/office';
import { eventually } from '../support/backend';
import { useNetworks } from './scene';
import { arrivesBut, page } from './simulators/server';
import { telecelAnswer } from './simulators/telecel';

const scene = await useNetworks({ synchronous: true });
const { simulators, backend, school, reaches, attentionOf, noted, expectCreditedOnce } = scene;
const { mtn, telecel, airteltigo } = simulators;

const listedAs = (topUp, attention) =>
  eventually(async () => expect(await attentionOf(topUp)).toBe(attention));

/** A top-up whose prompt is on the payer's phone, whatever we have been told. */
async function onPhone(network) {
  const topUp = await scene.start(network);
  await eventually(() => expect(simulators[network].promptFor(topUp.provider_ref)).toBeDefined());
  return topUp;
}

describe('MTN is paid while its status queries get a 404 page', () => {
  async function paidBehindAPage() {
    const topUp = await scene.prompted();
    mtn.settle(topUp.provider_ref, 'paid');
    mtn.inject('status', page(404), Infinity);
    backend.advance(16 * MINUTE_MS);
    await noted(topUp, /No usable answer.*HTTP 404/);
    await reaches(topUp, { status: 'expired', failure_message: null });
    return topUp;
  }

  test('it stays open until MTN answers', async () => {
    const topUp = await paidBehindAPage();
    mtn.heal();
    backend.advance(2 * MINUTE_MS);
    await expectCreditedOnce(topUp);
  });

  test('after a day it is with staff, who can ask again', async () => {
    const topUp = await paidBehindAPage();
    backend.advance(DAY_MS);
    await listedAs(topUp, 'unknown');
    mtn.heal();
    await school.staff.ok(staffTopUpApi.askAgain, about(topUp));
    await expectCreditedOnce(topUp);
  });
});

describe.each(NETWORKS)('%s', (network) => {
  test.each([400, 401, 403, 404])('a request that arrives behind a %i page is credited', async (status) => {
    simulators[network].inject('request', arrivesBut(page(status)), Infinity);
    const topUp = await onPhone(network);
    await noted(topUp, new RegExp(`No usable answer.*HTTP ${status}`));
    await reaches(topUp, { status: 'awaiting_approval' });
    simulators[network].settle(topUp.provider_ref, 'paid');
    backend.advance(5000);
    await expectCreditedOnce(topUp);
  });
});

test.each([
  ['INS-997', 400, /INS-997/, 'set_up'],
  ['INS-23', 400, /no such request/, undefined],
  ['INS-0', 200, /no status/, 'set_up'],
])(
  'Telecel’s own "paid" credits although its query answers only %s',
  async (code, status, note, attention) => {
    telecel.inject('status', telecelAnswer(status, code), Infinity);
    const topUp = await onPhone('telecel');
    backend.advance(5000);
    await noted(topUp, note);
    expect(await attentionOf(topUp)).toBe(attention);
    telecel.settle(topUp.provider_ref, 'paid');
    await expectCreditedOnce(topUp);
  },
);

test.each([
  ['telecel', { reversed: 'true' }],
  ['airteltigo', { transactionStatus: 'Reversed' }],
])('staff see a payment that %s reverses after its credit', async (network, reversal) => {
  const topUp = await onPhone(network);
  simulators[network].settle(topUp.provider_ref, 'paid');
  await scene.callBack(topUp);
  await expectCreditedOnce(topUp);
  simulators[network].settle(topUp.provider_ref, 'paid', reversal);
  backend.advance(DAY_MS);
  await listedAs(topUp, 'conflict');
  await expectCreditedOnce(topUp);
});

test('a GSMA payment that is refused, and so has no transaction, fails with its reason', async () => {
  const topUp = await scene.prompted('airteltigo');
  airteltigo.settle(topUp.provider_ref, 'short');
  backend.advance(5000);
  await reaches(topUp, { status: 'failed', failure_message: TOPUP_FAILURES.insufficient_funds });
});

test.each(['mtn', 'airteltigo'])(
  'when %s collects less, the payer is told and staff credit that',
  async (network) => {
    const topUp = await scene.prompted(network);
    simulators[network].settle(topUp.provider_ref, 'paid', { amount: '19.5' });
    backend.advance(5000);
    await listedAs(topUp, 'mismatch');
    expect(await inboxOf(school.guardian)).toMatchObject([{ body: expect.stringContaining('19.50') }]);
    await school.staff.ok(
      staffTopUpApi.credit,
      about(topUp, { amount_minor: 1950, reason: 'On the statement' }),
    );
    await expectCreditedOnce(topUp, 1950);
  },
);

test('a query refused for our set-up reaches staff at once, and polling goes on', async () => {
  const topUp = await scene.prompted();
  mtn.settle(topUp.provider_ref, 'paid');
  mtn.inject('status', { status: 500, body: { code: 'NOT_ALLOWED' } }, Infinity);
  backend.advance(5000);
  await listedAs(topUp, 'set_up');
  await reaches(topUp, { status: 'awaiting_approval' });
  mtn.heal();
  backend.advance(5000);
  await expectCreditedOnce(topUp);
  expect(await attentionOf(topUp)).toBeUndefined();
});
