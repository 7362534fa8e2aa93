import { readFileSync } from 'node:fs';
import { accountApi, dayOf, MINUTE_MS, pathOf, supportApi } from '@school-wallet/contract';
import { staffWalletApi } from '@school-wallet/contract/staff';
import { openTicket } from '../../backend/test/staff/office';
import { query } from '../../backend/test/support/postgres';
import { recoveryOf } from '../../backend/test/support/recovery';
import { userAt } from '../../backend/test/support/school';
import { act, dialog, fill, follow, logIn, loseAnswer, loseNextReply, press } from '../support/console';
import { expect, expectAccessible, test } from '../support/fixtures';

test.use({ viewport: { width: 1200, height: 800 } });

async function takeSlip(page) {
  const values = dialog(page).getByRole('definition');
  await expect(values).toHaveCount(2);
  const [account_id, password] = await values.allInnerTexts();
  await press(page, 'Done');
  return { account_id, password };
}

test('staff set up a family, a band and a till', async ({ page, school, backend }) => {
  await logIn(page, school.staff);
  await act(page, 'New guardian', { 'Full name': 'Akua <b>Mensah</b>', Phone: '024 12' });
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(/10-digit number/);
  await expectAccessible(page);
  await fill(page, { Phone: '+233 24 123 4567' });
  await press(page, 'Issue the account');
  const guardian = userAt(backend.url, await takeSlip(page));

  await follow(page, 'Accounts');
  await act(page, 'New student', { 'Full name': 'Ɛsi Mensah', 'Admission number': 'B/17' });
  await takeSlip(page);
  await act(page, 'Link a guardian', {
    "Guardian's account ID": guardian.account_id,
    Relationship: 'Mother',
  });
  await expect(page.getByRole('table', { name: 'Guardians' })).toContainText('Akua <b>Mensah</b>');
  expect((await guardian.ok(accountApi.wards)).items).toMatchObject([{ full_name: 'Ɛsi Mensah' }]);

  await follow(page, 'Bands');
  const [known] = school.spareSerials;
  await act(page, 'Load serials', { Serials: `${known}\nSerial` });
  await expect(page.getByRole('alert')).toContainText('Line 2: "Serial"');
  await fill(dialog(page), { Serials: `${known}\r\nabcde 23456, QRSTU23456 QRSTU23457\n\n` });
  await press(page, 'Load');
  await expect(page.getByRole('status')).toHaveText('3 added, 1 already loaded.');

  await follow(page, 'Merchants');
  await act(page, 'New merchant', { Name: 'Tuck Shop' });
  const shop = page
    .getByRole('article')
    .filter({ has: page.getByRole('heading', { name: 'Tuck Shop', exact: true }) });
  await act(page, 'New till key', { 'Which till': 'Counter' }, shop);
  const till = { terminal_key: await page.getByLabel('Till key', { exact: true }).inputValue() };
  await press(page, 'Done');
  school.spareSerials.unshift('ABCDE23456');
  await school.equip(school.ward, 1000);
  expect((await school.buy(school.ward, 100, { till })).status).toBe(200);
  await act(page, 'Revoke', {}, shop);
  await expect(shop).toContainText('Revoked');
  expect((await school.buy(school.ward, 100, { till })).status).toBe(401);

  await follow(page, 'Policy');
  await page.getByLabel('Weekly limits').uncheck();
  await press(page, 'Save the policy');
  await expect(page.getByRole('status')).toHaveText(['Saved.', '']);
  expect((await school.spendingOf(school.ward)).weekly.allowed).toBe(false);

  await page.getByLabel('Phone number').fill('+233 30 000 0042');
  await press(page, 'Save the details');
  await expect.poll(async () => (await school.ward.ok(accountApi.me)).school.phone).toBe('0300000042');
});

test('staff reverse a purchase, pay a leaver out once despite a lost reply, and export the day', async ({
  page,
  school,
  backend,
}) => {
  const { ward } = school;
  await school.equip(ward, 150_000);
  await school.buy(ward, 1999);
  const { reference } = (await school.buy(ward, 820)).body;
  await logIn(page, school.staff);
  await fill(page, { Search: reference });
  await press(page, 'Find');
  await expect(page.getByRole('row')).toHaveCount(2);
  await follow(page, ward.full_name);
  const purchase = page
    .getByRole('table', { name: 'Transactions' })
    .getByRole('row')
    .filter({ hasText: reference });
  await act(page, 'Reverse', { Reason: 'Wrong student' }, purchase);
  await press(page, 'Done');
  await expect(purchase).toContainText('Reversed');

  await loseNextReply(page, '**/payouts');
  await act(page, 'Record a payout', { Amount: '480.01', Reason: '=leaver' });
  await press(page, 'Done');
  await expect(dialog(page)).toBeHidden();
  expect(await school.balanceOf(ward)).toBe(100_000);
  await act(page, 'Close the account');
  await expect(page.getByRole('alert')).toContainText('still holds GHS 1,000.00');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('table', { name: 'Audit trail' })).toContainText('Amount: GHS 480.01');
  await expectAccessible(page);

  await follow(page, 'Statements');
  const today = dayOf(await backend.clock.now());
  await fill(page, { From: today });
  await page.getByLabel('To', { exact: true }).fill(today);
  await press(page, 'Show');
  await expect(page.getByRole('row', { name: /Canteen/ }).getByRole('cell')).toHaveText([
    'Canteen',
    '2',
    '28.19',
    '0.00',
    '8.20',
    '19.99',
  ]);
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Payouts as CSV')]);
  expect(readFileSync(await file.path(), 'utf8')).toMatch(/^\uFEFF.*"'=leaver",480\.01\r\n$/s);

  await follow(page, 'Reconciliation');
  await page.getByRole('button', { name: /^Check/ }).click();
  await expect(page.getByRole('status')).toContainText('The books balance.');
});

test('a Freeze whose reply was lost does not turn into Unfreeze', async ({ page, school }) => {
  await logIn(page, school.staff);
  await follow(page, school.ward.full_name);
  await loseAnswer(page, `**${pathOf(staffWalletApi.setStatus, school.ward)}`);
  await act(page, 'Freeze');
  await expect(dialog(page)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Unfreeze' })).toBeVisible();
});

test('staff follow a ticket to its top-up, and answer it', async ({ page, school, backend }) => {
  const topUp = await school.fund(school.ward, 500);
  await query(backend.databaseUrl, "update demo_prompts set state = 'declined' where provider_ref = $1", [
    topUp.provider_ref,
  ]);
  await school.answerPrompt(topUp, 'decline');
  const ticket = await openTicket(school.guardian, topUp.reference);
  await logIn(page, school.staff);
  await follow(page, 'Tickets');
  await follow(page, ticket.subject);
  await fill(page, { 'Your answer': 'It is in the wallet: ɔ "5" <b>' });
  await press(page, 'Send the answer');
  await expect(page.getByRole('list', { name: 'Messages' })).toContainText('ɔ "5" <b>');
  await expectAccessible(page);
  expect((await school.guardian.ok(supportApi.thread, { params: ticket })).status).toBe('answered');

  await follow(page, 'top-up');
  await expect(page.getByRole('table')).toContainText('Conflict');
  await follow(page, topUp.reference);
  await press(page, 'Ask the network again');
  await expect(page.getByRole('table')).toContainText('Asked again');
  await expectAccessible(page);
  await act(page, 'Mark as looked into', { 'What you found': 'On the statement' });
  await expect(page.getByRole('table')).toContainText('On the statement');
});

test('staff help a parent whose phone is gone', async ({ page, school, backend }) => {
  const { guardian } = school;
  const recovery = recoveryOf(backend.url, guardian);
  const code = await recovery.getCode();
  await logIn(page, school.staff);
  await follow(page, 'Sign-in help');
  await follow(page, guardian.full_name);
  await expect(page.getByRole('table', { name: 'SMS' })).toContainText('Reset code');
  await expect(page.getByRole('main')).not.toContainText(code);
  await act(page, 'Change the number', { 'New number': '055 123 9876', identity: true });
  await expect(page.getByRole('definition').getByText('055 123 9876')).toBeVisible();
  await expectAccessible(page);
  await act(page, 'Reissue the password', { identity: true });
  expect((await recovery.logIn((await takeSlip(page)).password)).status).toBe(200);
});

test('reissued slips survive a lost reply and Escape, and are all that prints', async ({
  page,
  school,
  backend,
}) => {
  await logIn(page, school.staff);
  await press(page, 'Reissue unused slips');
  await expect(dialog(page)).toContainText('never signed in: 4');
  await loseAnswer(page, '**/slips');
  await press(page, 'Reissue');
  await expect(page.getByRole('alert')).toBeVisible();
  await press(page, 'Reissue');
  await expect(page.getByRole('heading', { name: '4 sign-in slips' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('heading')).toHaveCount(0);
  const printed = page.getByRole('definition');
  await expect(printed).toHaveCount(8);
  const [account_id, password] = await printed.allInnerTexts();
  expect((await recoveryOf(backend.url, { account_id }).logIn(password)).status).toBe(200);
});

test('every section is accessible, and an idle console logs itself out', async ({ page, school }) => {
  await page.clock.install();
  await logIn(page, school.staff);
  for (const [index, section] of (await page.getByRole('navigation').getByRole('link').all()).entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light', reducedMotion: 'reduce' });
    await section.click();
    await expect(section).toHaveAttribute('aria-current', 'page');
    await expect(page.getByText('Loading…')).toHaveCount(0);
    await expectAccessible(page);
  }
  await page.clock.fastForward(29 * MINUTE_MS);
  await expect(page.getByRole('navigation')).toBeVisible();
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByLabel('Username')).toBeVisible();
  await expectAccessible(page);
});

test("a console left open shows a newer server's statuses and errors", async ({ page, school }) => {
  await openTicket(school.guardian);
  await page.route(/\/admin\/tickets(\?|$)/, async (route) => {
    const list = await (await route.fetch()).json();
    await route.fulfill({
      json: {
        ...list,
        items: list.items.map((ticket) => ({ ...ticket, status: 'on_hold', category: 'school_bus' })),
      },
    });
  });
  const error = { code: 'ticket_archived', message: 'This ticket has been archived.', details: {} };
  await page.route('**/admin/tickets/*', (route) => route.fulfill({ status: 410, json: { error } }));
  await logIn(page, school.staff);
  await page.goto('/console/tickets');

  const row = page.getByRole('row').nth(1);
  await expect(row).toContainText(/School bus.*On hold/);
  await row.getByRole('link').click();
  await expect(page.getByText(error.message)).toBeVisible();
});
