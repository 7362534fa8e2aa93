import { MINUTE_MS } from '@school-wallet/contract';
import { staffWalletApi } from '@school-wallet/contract/staff';
import { query } from '../../backend/test/support/postgres';
import { createSchool } from '../../backend/test/support/school';
import {
  act,
  dialog,
  follow,
  logIn,
  loseAnswer,
  loseNextReply,
  loseNextRequest,
  press,
} from '../support/console';
import { expect, expectAccessible, test } from '../support/fixtures';

test.use({ viewport: { width: 1200, height: 800 } });

const PAYOUTS = '**/payouts';
const payOut = (page, Amount = '10') => act(page, 'Record a payout', { Amount, Reason: 'Trip' });

async function expectEnding(page, title, text) {
  await expect(page.getByRole('dialog', { name: title, exact: true })).toContainText(text);
  await press(page, 'Done');
}

async function supportOf(backend) {
  const { staff } = await createSchool(backend.url, { wards: 0 });
  await query(
    backend.databaseUrl,
    "update staff set role = 'support', school_id = null where username = $1",
    [staff.username],
  );
  return staff;
}

/** Gives the console an answer that the demo's stand-ins never lead to. */
const alterAnswers = (page, url, alter) =>
  page.route(url, async (route) => route.fulfill({ json: alter(await (await route.fetch()).json()) }));

test.describe('a payout', () => {
  test.beforeEach(async ({ page, school }) => {
    await school.fund(school.ward, 5000);
    await page.clock.install();
    await logIn(page, school.staff);
    await follow(page, school.ward.full_name);
  });

  async function payOutUnanswered(page, fault = loseNextReply) {
    await loseAnswer(page, PAYOUTS, fault);
    await payOut(page);
    await expect(dialog(page).getByRole('alert')).toContainText('may have gone through');
  }

  test('whose reply was lost is made once when repeated 11 minutes later', async ({ page, school }) => {
    await payOutUnanswered(page);
    await press(page, 'Cancel');
    await expect(page.getByRole('region', { name: 'Unanswered payment' })).toContainText('GHS 10.00');
    await expectAccessible(page);
    await page.clock.fastForward(11 * MINUTE_MS);
    await payOut(page);
    await expectEnding(page, 'Recorded', 'Your earlier payout of GHS 10.00');
    expect(await school.balanceOf(school.ward)).toBe(4000);

    await payOut(page);
    await expectEnding(page, 'Recorded', 'The payout of GHS 10.00');
    expect(await school.balanceOf(school.ward)).toBe(3000);
  });

  test('that never arrived is told before another is sent', async ({ page, school }) => {
    await payOutUnanswered(page, loseNextRequest);
    await press(page, 'Cancel');
    await payOut(page, '7');
    await expectEnding(page, 'Not recorded', 'Your earlier payout of GHS 10.00');
    await expect(dialog(page).getByRole('alert')).toContainText('This was not sent');
    expect(await school.balanceOf(school.ward)).toBe(5000);
    await press(page, 'Record the payout');
    await expectEnding(page, 'Recorded', 'The payout of GHS 7.00');
    expect(await school.balanceOf(school.ward)).toBe(4300);
  });

  test('that never arrived can be repeated, which leaves no failure to tell', async ({ page, school }) => {
    await payOutUnanswered(page, loseNextRequest);
    await press(page, 'Record the payout');
    await expectEnding(page, 'Recorded', 'The payout of GHS 10.00');
    await payOut(page, '7');
    await expectEnding(page, 'Recorded', 'The payout of GHS 7.00');
    expect(await school.balanceOf(school.ward)).toBe(3300);
  });

  test('outlives a closed tab, and is shown only to who made it', async ({
    page,
    context,
    school,
    backend,
  }) => {
    await payOutUnanswered(page);
    await page.close();
    const next = await context.newPage();
    const settled = [];
    next.on('request', (request) => request.url().endsWith('/settle') && settled.push(request));
    await logIn(next, await supportOf(backend));
    await press(next, 'Log out');
    expect(settled).toEqual([]);

    await logIn(next, school.staff);
    await expect(dialog(next)).toContainText('went through');
    await expectAccessible(next);
    await next.reload();
    await expectEnding(next, 'Recorded', `payout of GHS 10.00 from ${school.ward.full_name}`);
    const kept = () => next.evaluate(() => Object.keys(localStorage).map((name) => name.split(':')[0]));
    await expect.poll(kept).toEqual(['known-device', 'known-device']);
  });

  test('is not made again after another tab has learned its outcome', async ({ page, context, school }) => {
    await payOutUnanswered(page);
    const other = await context.newPage();
    await logIn(other, school.staff);
    await expectEnding(other, 'Recorded', 'GHS 10.00');
    await press(page, 'Record the payout');
    await expectEnding(page, 'Recorded', 'Your earlier payout');
    expect(await school.balanceOf(school.ward)).toBe(4000);
  });

  test('that is slow shows its outcome despite Cancel and Escape', async ({ page, school }) => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(PAYOUTS, (route) => released.then(() => route.continue()));
    await payOut(page);
    await press(page, 'Cancel');
    await expect(dialog(page).getByRole('alert')).toContainText('cannot be stopped');
    await page.keyboard.press('Escape');
    await expect(dialog(page)).toBeVisible();
    await expectAccessible(page);
    release();
    await expectEnding(page, 'Recorded', 'The payout of GHS 10.00');
    await expect(dialog(page)).toBeHidden();
    expect(await school.balanceOf(school.ward)).toBe(4000);
  });

  test('that 0.1.0 left unanswered is told, in the same session or a later one', async ({ page, school }) => {
    const { method, path } = staffWalletApi.payOut;
    const input = { params: { id: school.ward.id }, body: { amount_minor: 1000, reason: 'Trip' } };
    for (const session of [await page.evaluate(() => sessionStorage['staff-token']), 'ended']) {
      const key = crypto.randomUUID();
      await school.staff.ok(staffWalletApi.payOut, { ...input, key });
      const left = JSON.stringify({ request: JSON.stringify([method, path, input]), session, key, until: 0 });
      await page.evaluate((text) => (sessionStorage['unanswered-payout'] = text), left);
      await page.reload();
      await expectEnding(page, 'Recorded', 'Your earlier payout of GHS 10.00 (Trip)');
    }
  });

  test('can be cancelled, which the statement shows', async ({ page, school }) => {
    await payOut(page);
    await expectEnding(page, 'Recorded', 'GHS 10.00');
    await loseNextReply(page, '**/payouts/cancel');
    await act(page, 'Cancel payout', { Reason: 'Wrong student' });
    await expectEnding(page, 'Recorded', 'The cancellation');
    await expect(page.getByRole('table', { name: 'Transactions' })).toContainText(
      /Payout cancellation · .*Payout · .*Cancelled/,
    );
    await expect(page.getByRole('button', { name: 'Cancel payout' })).toBeHidden();
    await expect(page.getByRole('table', { name: 'Audit trail' })).toContainText('Cancel a payout');
    await expectAccessible(page);
    const [{ created_at }] = await school.historyOf(school.ward);
    expect(await school.balanceOf(school.ward)).toBe(5000);

    const day = created_at.slice(0, 10);
    await page.goto(`/console/statements?from=${day}&to=${day}`);
    const payouts = page.getByRole('table', { name: 'Payouts' });
    await expect(payouts.getByRole('row', { name: /Cancellation/ })).toContainText('-10.00');
    await expect(payouts.getByRole('row', { name: /Total/ })).toHaveText('Total0.00');
  });
});

test('staff credit the amount that the network collected', async ({ page, school }) => {
  const msisdn = '0547771002';
  const { body: topUp } = await school.startTopUp(school.ward, 5000, { msisdn });
  await page.goto(`/console/phone?to=${msisdn}`);
  await act(page, 'Pay another amount', { Amount: '49.50' });
  await expect(page.getByText('Approved')).toBeVisible();

  await logIn(page, school.staff);
  await page.goto(`/console/topups/${topUp.id}`);
  await expect(page.getByText('collected GHS 49.50, not the GHS 50.00')).toBeVisible();
  await expectAccessible(page);
  await act(page, 'Credit GHS 49.50', { Reason: 'The network took a fee' });
  await expectEnding(page, 'Recorded', topUp.reference);
  await expect(page.getByRole('button', { name: /^Credit/ })).toBeHidden();
  expect(await school.balanceOf(school.ward)).toBe(4950);
});

test('only support is offered a credit of more than was asked for', async ({ page, school, backend }) => {
  const topUp = await school.payAnotherAmount(school.ward, 5000, 6000);
  await logIn(page, school.staff);
  await page.goto(`/console/topups/${topUp.id}`);
  await expect(page.getByText('Only support can credit more')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Credit|looked into/ })).toHaveCount(0);
  await press(page, 'Log out');

  await logIn(page, await supportOf(backend));
  await page.goto(`/console/topups/${topUp.id}`);
  await act(page, 'Credit GHS 60.00', { Reason: 'On the statement' });
  await expectEnding(page, 'Recorded', 'GHS 60.00');
  expect(await school.balanceOf(school.ward)).toBe(6000);
});

test('a top-up says what to do about each kind of trouble', async ({ page, school }) => {
  const { body: topUp } = await school.startTopUp(school.ward, 5000);
  await logIn(page, school.staff);
  for (const [trouble, words] of [
    [{ msisdn: '' }, 'Not known: credited after a restore'],
    [{ attention: 'mismatch' }, 'Ask the network again: if it confirms an amount'],
    [{ attention: 'set_up' }, /school-wallet check.*may have been paid/],
  ]) {
    await alterAnswers(page, `**/admin/topups/${topUp.id}`, (story) => ({ ...story, ...trouble }));
    await page.goto(`/console/topups/${topUp.id}`);
    await expect(page.getByRole('main')).toContainText(words);
  }
  await alterAnswers(page, '**/ask', (story) => ({ ...story, network_answered: false }));
  await press(page, 'Ask the network again');
  await expect(page.getByRole('alert')).toContainText('no usable answer');
  await expectAccessible(page);
});

test('staff see a band that needs a PIN, and an SMS that may have been sent', async ({ page, school }) => {
  const { ward } = school;
  await school.giveBand(ward);
  await alterAnswers(page, `**/admin/accounts/${ward.id}`, (account) => ({
    ...account,
    wristband: { ...account.wristband, needs_pin: true },
  }));
  const sms = { id: ward.id, kind: 'band_needs_pin', status: 'unconfirmed', phone: ward.phone };
  await alterAnswers(page, `**/admin/accounts/${ward.id}/phone`, (phone) => ({
    ...phone,
    messages: [{ ...sms, detail: null, created_at: '2027-01-04T09:00:00.000Z' }],
  }));
  await logIn(page, school.staff);
  await follow(page, ward.full_name);
  await expect(page.getByText('until a guardian sets a new PIN')).toBeVisible();
  await follow(page, 'Phone and password');
  await expect(page.getByRole('table', { name: 'SMS' })).toContainText(/needs a new PIN.*May have been sent/);
  await expectAccessible(page);
});
