// The specification's twelve acceptance checks, through the app and against the real backend.
import { MINUTE_MS, topUpApi, wristbandApi } from '@school-wallet/contract';
import { NEW_PASSWORD, recoveryOf } from '../../backend/test/support/recovery';
import { PIN, WAITING_NUMBER } from '../../backend/test/support/school';
import {
  button,
  confirmPayment,
  field,
  heading,
  historyRows,
  logIn,
  logOut,
  openTab,
  OWN_PASSWORD,
  startSending,
  submitLogin,
  text,
  topUp,
  wardCard,
} from '../support/app';
import { expect, test } from '../support/fixtures';

async function openWristband(page, ward) {
  await wardCard(page, ward).click();
  await button(page, /^Wristband/).click();
}

test('1. Login: a temporary password must be changed before Guardian Home', async ({ page, school }) => {
  await page.goto('/app/');
  await submitLogin(page, school.guardian);
  await field(page, 'New password').fill(OWN_PASSWORD);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await button(page, 'Save password').click();
  await button(page, 'Allow notifications').click();

  await expect(text(page, 'Your wards')).toBeVisible();
  await expect(wardCard(page, school.ward)).toBeVisible();
});

test('2. Password reset: a code works within 10 minutes and not after', async ({ page, school, backend }) => {
  const { account_id } = school.guardian;
  const recovery = recoveryOf(backend.url, school.guardian);
  await page.goto('/app/');
  await field(page, 'Account ID').fill(account_id);

  async function enterCodeAfter(minutes) {
    await button(page, 'Forgot password').click();
    const code = await recovery.codeAfter(() => button(page, 'Send code').click());
    await backend.clock.advance(minutes * MINUTE_MS);
    await field(page, '6-digit code').fill(code);
  }

  await enterCodeAfter(9);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(text(page, 'Your password was changed')).toBeVisible();
  await submitLogin(page, { account_id, password: NEW_PASSWORD });
  await expect(heading(page, /^Hello, /)).toBeVisible();

  await logOut(page);
  await enterCodeAfter(10);
  await expect(text(page, 'No code works for this account now')).toBeVisible();
  await expect(field(page, 'New password')).toHaveCount(0);
});

test('3. Top-up success: GHS 50 by MTN gives GHS 50 and one transaction', async ({ page, school }) => {
  await logIn(page, school.guardian);
  await expect(wardCard(page, school.ward)).toContainText('GHS 0.00');
  await topUp(page, school.ward.full_name, '50', '024 123 4567');
  await expect(text(page, 'MTN 024 123 4567')).toBeVisible();
  await expect(heading(page, 'Top-up successful')).toBeVisible();
  await button(page, 'Done').click();

  await expect(wardCard(page, school.ward)).toContainText('GHS 50.00');
  expect(await school.historyOf(school.ward)).toMatchObject([
    { type: 'topup', amount_minor: 5000, balance_after_minor: 5000 },
  ]);
});

test('4. Duplicate callback: the balance is credited once', async ({ school }) => {
  const paid = await school.fund(school.ward, 5000);
  await school.answerPrompt(paid, 'approve', 2);

  expect(await school.balanceOf(school.ward)).toBe(5000);
  expect(await school.historyOf(school.ward)).toHaveLength(1);
});

test('5. Top-up expiry: unapproved for 3 minutes, it shows expired', async ({ page, school, backend }) => {
  await logIn(page, school.guardian);
  await topUp(page, school.ward.full_name, '50', WAITING_NUMBER);
  await expect(text(page, 'Approve the prompt on your phone')).toBeVisible();
  await backend.clock.advance(3 * MINUTE_MS);

  await expect(heading(page, 'Top-up expired')).toBeVisible();
  expect((await school.guardian.ok(topUpApi.list)).items).toMatchObject([{ status: 'expired' }]);
  expect(await school.balanceOf(school.ward)).toBe(0);
});

test('6. Insufficient balance: GHS 30 cannot be sent from GHS 20', async ({ page, school }) => {
  await school.fund(school.guardian, 2000);
  await logIn(page, school.guardian);
  await startSending(page, school.ward.full_name, '30');
  await confirmPayment(page, school.guardian);

  await expect(text(page, 'Insufficient balance')).toBeVisible();
  expect([await school.balanceOf(school.guardian), await school.balanceOf(school.ward)]).toEqual([2000, 0]);
});

test('7. Daily limit: GHS 5 is refused after 8 of 10, and History does not show it', async ({
  page,
  school,
}) => {
  const { ward } = school;
  await school.equip(ward, 5000);
  await logIn(page, school.guardian);
  await button(page, `Edit limits for ${ward.full_name}`).click();
  await field(page, 'Daily limit').fill('10');
  await button(page, 'Save limits').click();
  await expect(heading(page, /^Hello, /)).toBeVisible();

  expect((await school.buy(ward, 800)).status).toBeLessThan(300);
  expect((await school.buy(ward, 500)).code).toBe('limit_exceeded');
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveText([/−GHS 8\.00/, /\+GHS 50\.00/]);
});

test('8. Band activation: the band shows active to guardian and student', async ({ page, school }) => {
  await logIn(page, school.guardian);
  await openWristband(page, school.ward);
  await button(page, 'Activate a band').click();
  await field(page, 'Band serial').fill(school.spareSerials[0]);
  await field(page, 'Band PIN').fill(PIN);
  await button(page, 'Activate').click();
  await expect(text(page, 'Band active').first()).toBeVisible();
  await page.goto('/app/home');
  await expect(wardCard(page, school.ward)).toContainText('Band active');

  await logOut(page);
  await logIn(page, school.ward);
  await expect(text(page, 'Band active')).toBeVisible();
});

test('9. Lost band: it pays for nothing and cannot be resumed', async ({ page, school }) => {
  const { ward, guardian } = school;
  await school.equip(ward, 5000);
  await logIn(page, guardian);
  await openWristband(page, ward);
  await button(page, 'Report lost').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Report lost' }).click();

  await expect(text(page, 'Band lost').first()).toBeVisible();
  await expect(button(page, 'Resume')).toHaveCount(0);
  expect((await school.buy(ward, 100)).code).toBe('band_not_active');
  expect((await guardian.call(wristbandApi.resume, { params: { id: ward.id } })).code).toBe('band_lost');
});

test('10. Offline: Top up is disabled and the saved balance shows its time', async ({
  page,
  context,
  school,
  backend,
}) => {
  await backend.clock.nextMorning();
  await school.fund(school.ward, 1234);
  await logIn(page, school.guardian);
  await expect(wardCard(page, school.ward)).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Top up').click();
  await field(page, 'Amount').fill('50');

  await expect(button(page, 'Top up GHS 50.00')).toBeDisabled();
  await expect(text(page, "You're offline").last()).toBeVisible();
  await expect(page.getByRole('radio', { name: school.ward.full_name })).toContainText('GHS 12.34');
  await expect(text(page, /^Last updated 09:0\d$/)).toBeVisible();
});

test("11. Privacy: a student's History holds only their own wallet", async ({ page, school }) => {
  const [student, sibling] = school.wards;
  await school.fund(student, 1100);
  await school.fund(sibling, 2200);
  await school.fund(school.guardian, 3300);
  await logIn(page, student);
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveText([/\+GHS 11\.00/]);

  await page.goto(`/app/history?walletId=${sibling.wallet_id}`);
  await expect(text(page, "We couldn't find that.")).toBeVisible();
  await expect(historyRows(page)).toHaveCount(0);
});

test('12. Support ticket: one that cites a reference appears as open with it', async ({ page, school }) => {
  const { reference } = await school.fund(school.ward, 5000);
  await logIn(page, school.guardian);
  await openTab(page, 'Support');
  await expect(text(page, /^No tickets/)).toBeVisible();

  await openTab(page, 'History');
  await historyRows(page).click();
  await button(page, 'Report a problem').click();
  await field(page, 'Subject').fill('Charged twice');
  await field(page, 'Message').fill('MTN took GHS 50 two times.');
  await button(page, 'Send ticket').click();

  const ticket = button(page, /Charged twice/);
  await expect(ticket).toContainText('Open');
  await expect(ticket).toContainText(reference);
});
