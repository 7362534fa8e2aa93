import { readFileSync } from 'node:fs';
import { dayOf } from '@school-wallet/contract';
import { staffAccountApi, staffSchoolApi, staffSessionApi } from '@school-wallet/contract/staff';
import { about, openTicket } from '../../backend/test/staff/office';
import { act, dialog, fill, follow, logIn, loseNextReply, press } from '../support/console';
import { expect, expectAccessible, test } from '../support/fixtures';

test.use({ viewport: { width: 1200, height: 800 } });

const table = (page, name) => page.getByRole('table', { name, exact: true });

test("the office answers a parent's questions and closes the day", async ({ page, school, backend }) => {
  const { ward } = school;
  await school.equip(ward, 5000, { daily_minor: 500 });
  await school.buy(ward, 200);
  await school.buy(ward, 400);
  const topUp = await school.payAnotherAmount(ward, 1000, 950);
  await logIn(page, school.staff);
  await expect(page.getByRole('link', { name: 'Top-ups' })).toHaveAccessibleDescription('1 unresolved');
  await openTicket(school.guardian);
  await follow(page, ward.full_name);
  await expect(page.getByRole('link', { name: 'Tickets' })).toHaveAccessibleDescription('1 open');
  await expect(table(page, 'Limits')).toContainText('Set by a guardian5.002.003.00');
  await expect(table(page, 'Refusals')).toContainText('Over the daily limit');
  await expect(table(page, 'Top-ups not credited')).toContainText(topUp.reference);
  await expectAccessible(page);

  const today = dayOf(await backend.clock.now());
  await page.goto(`/console/statements?from=${today}&to=${today}`);
  await expect(table(page, 'Wallets')).toContainText(
    /0\.00Top-ups\+50\.00Sales−2\.00Held at the end.*48\.00/,
  );
  await expectAccessible(page);
  for (const [button, line] of [
    ['Every sale as CSV', `,2\\.00,.*"${ward.full_name}",,`],
    ['Closing balances as CSV', `"${ward.full_name}".*,48\\.00`],
  ]) {
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
    expect(readFileSync(await file.path(), 'utf8')).toMatch(new RegExp(`${line}\r\n`));
  }
});

test("a form left open does not undo a colleague's save", async ({ page, school }) => {
  const { staff, ward } = school;
  await logIn(page, staff);
  await follow(page, 'Policy');
  await fill(page, { 'Daily default': '15' });
  await school.setPolicy({ allow_weekly: false, max_topup_minor: 30_000 });
  await press(page, 'Save the policy');
  await expect(page.getByLabel('Largest')).toHaveValue('300.00');
  await expect(page.getByLabel('Weekly limits')).not.toBeChecked();
  expect((await school.spendingOf(ward)).daily).toMatchObject({ limit_minor: 1500, set_by: 'school' });
  await expectAccessible(page);
  await fill(page, { 'Daily default': '', 'Weekly limits': true });
  await press(page, 'Save the policy');
  await expect
    .poll(() => staff.ok(staffSchoolApi.policy, about(school)))
    .toMatchObject({ default_daily_minor: null, allow_weekly: true, max_topup_minor: 30_000 });

  await page.goto(`/console/accounts/${ward.id}`);
  await press(page, 'Correct the details');
  await staff.ok(staffAccountApi.correct, about(ward, { full_name: 'Ato Mensah' }));
  await fill(page, { Class: 'JHS 1' });
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ato Mensah' })).toBeVisible();
  await follow(page, 'Accounts');
  await page.getByLabel('Class').selectOption('JHS 1');
  await press(page, 'Find');
  await expect(page.getByRole('row')).toHaveText([/Name/, /Ato Mensah.*JHS 1/]);
  await expect(page.getByLabel('Class')).toHaveValue('JHS 1');
  await expectAccessible(page);
});

test('closing a guardian warns of a ward whom a colleague has just left with no other', async ({
  page,
  school,
}) => {
  const { staff, ward, guardian, otherGuardian } = school;
  await logIn(page, staff);
  await follow(page, guardian.full_name);
  await expect(table(page, 'Wards')).toBeVisible();
  await staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: otherGuardian.id } });
  await press(page, 'Close the account');
  await expect(dialog(page)).toContainText(`is the only guardian of ${ward.full_name}.`);
});

test('an account and a statement fit a phone with text at twice the size', async ({ page, school }) => {
  await school.equip(school.ward, 5000);
  await page.setViewportSize({ width: 390, height: 844 });
  await logIn(page, school.staff);
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  for (const [link, name] of [
    [school.ward.full_name, 'Limits'],
    ['Statements', 'Wallets'],
  ]) {
    await follow(page, link);
    await expect(table(page, name)).toBeVisible();
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  }
});

test("staff change their password, and a stranger's guesses do not lock their browser", async ({
  page,
  school,
}) => {
  const [{ username }, password] = [school.staff, 'kenkey-and-3-fish'];
  await logIn(page, school.staff);
  await follow(page, 'Your password');
  await fill(page, { 'Current password': school.staff.password, 'New password': password, again: 'kenkey' });
  await press(page, 'Change the password');
  await expect(page.getByLabel('again')).toHaveAccessibleDescription(/not the same/);
  await expectAccessible(page);
  await fill(page, { again: password });
  await loseNextReply(page, '**/change-password');
  await press(page, 'Change the password');
  await expect(page.getByRole('status')).toContainText('Changed');
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(password);
  await press(page, 'Log out');

  const guess = () => school.nobody.call(staffSessionApi.login, { body: { username, password: 'a guess' } });
  await expect.poll(async () => (await guess()).code, { intervals: [0] }).toBe('locked');
  await logIn(page, { username: ` ${username.toUpperCase()}`, password });
});

test("staff give a new ID, and are told before closing a student's only guardian", async ({
  page,
  school,
}) => {
  const { staff, guardian, ward } = school;
  await staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: school.otherGuardian.id } });
  await logIn(page, staff);
  await page.goto(`/console/sign-in-help/${guardian.id}`);
  await act(page, 'Reissue the password', { 'new account ID': true, identity: true });
  await press(page, 'Done');
  await follow(page, guardian.full_name);
  await expect(table(page, 'Audit trail')).toContainText('New account ID: yes');
  await expect(page.getByRole('main')).not.toContainText(guardian.account_id);
  await press(page, 'Close the account');
  await expect(dialog(page)).toContainText(`the only guardian of ${ward.full_name}. `);
  await expectAccessible(page);
});

test('a heading is not loaded as a band, and a mistaken serial can be removed', async ({ page, school }) => {
  await logIn(page, school.staff);
  await follow(page, 'Bands');
  await act(page, 'Load serials', { Serials: 'WRISTBANDS\n2222MISTAK' });
  await expect(page.getByRole('alert')).toContainText('Line 1: "WRISTBANDS" looks like a heading');
  await fill(dialog(page), { Serials: '2222MISTAK' });
  await press(page, 'Load');
  const row = page.getByRole('row', { name: /2222MISTAK/ });
  await act(page, 'Remove', {}, row);
  await expect(row).toBeHidden();
  await expect(page.getByRole('row')).toHaveCount(school.spareSerials.length + 1);
  await expectAccessible(page);
});
