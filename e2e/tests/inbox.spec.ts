import { accountApi, supportApi, topUpApi, walletApi } from '@school-wallet/contract';
import { staffTicketApi } from '@school-wallet/contract/staff';
import { about, openTicket } from '../../backend/test/staff/office';
import { button, field, logIn, logOut, openTab, text } from '../support/app';
import { expect, expectAccessible, test } from '../support/fixtures';

const ODD = `<b>"Kɔfi's" ɛ</b> & 🙂`;
const banner = (page, words) => page.getByRole('status').getByRole('button', { name: words });
const answerDialog = (page, name) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();

async function logInAs(page, user) {
  await user.session();
  await logIn(page, user);
}

test('a ticket is opened, answered by banner, closed and reopened, with its words as typed', async ({
  page,
  school,
}) => {
  await logInAs(page, school.guardian);
  await openTab(page, 'Support');
  await expect(text(page, 'No tickets yet.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New ticket').click();
  await button(page, 'Send ticket').click();
  await expect(text(page, 'The subject cannot be empty.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Subject').fill(ODD);
  await field(page, 'Message').fill(`Mine: ${ODD}`);
  await button(page, 'Send ticket').click();
  await expect(button(page, /^<b>"Kɔfi's" ɛ<\/b> & 🙂.*Open/)).toBeVisible();

  const [ticket] = (await school.guardian.ok(supportApi.list)).items;
  await school.staff.ok(staffTicketApi.answer, about(ticket, { body: `Ours: ${ODD}` }));
  await school.staff.ok(staffTicketApi.close, about(ticket));
  await banner(page, /Kɔfi/).first().click();
  await expect(text(page, `Mine: ${ODD}`)).toBeVisible();
  await expect(text(page, `Ours: ${ODD}`)).toBeVisible();
  await expect(text(page, 'This ticket is closed.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Your reply').fill('Not yet mended');
  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await answerDialog(page, 'Keep editing');
  await button(page, 'Send reply').click();
  await expect(field(page, 'Your reply')).toHaveValue('');
  await expect(text(page, 'Not yet mended')).toHaveCount(1);
  await expect(text(page, /^Open$/)).toBeVisible();
});

test('Profile saves, chooses and deletes a number, and turns SMS alerts off', async ({
  page,
  school: { guardian },
}) => {
  await logInAs(page, guardian);
  await openTab(page, 'Profile');
  await expect(text(page, guardian.account_id)).toBeVisible();
  await page.getByRole('switch', { name: 'SMS alerts' }).click();
  await expect.poll(async () => (await guardian.ok(accountApi.me)).sms_alerts).toBe(false);
  await expect(page.getByRole('switch', { name: 'SMS alerts' })).not.toBeChecked();
  await expectAccessible(page);

  await button(page, 'Saved MoMo numbers').click();
  await button(page, 'Add a number').click();
  await field(page, 'MoMo number').fill('+233 20 555 0101');
  await expect(page.getByRole('combobox', { name: 'Network' })).toHaveValue('telecel');
  await page.getByRole('combobox', { name: 'Network' }).selectOption('mtn');
  await expect(text(page, 'Number may not match network')).toBeVisible();
  await field(page, 'Label (optional)').fill(ODD);
  await expectAccessible(page);
  await button(page, 'Close').click();
  await answerDialog(page, 'Keep editing');
  await button(page, 'Save number').click();
  await expect(text(page, `MTN · ${ODD}`)).toBeVisible();
  await expectAccessible(page);

  const saved = async () => (await guardian.ok(topUpApi.savedNumbers)).items.map(({ msisdn }) => msisdn);
  expect(await saved()).toEqual([guardian.phone, '0205550101']);
  await button(page, 'Make default: 020 555 0101').click();
  await expect.poll(saved).toEqual(['0205550101', guardian.phone]);
  await button(page, 'Delete 020 555 0101').click();
  await answerDialog(page, 'Delete');
  await expect(text(page, '020 555 0101')).toHaveCount(0);
  expect(await saved()).toEqual([guardian.phone]);
});

test("a guardian's alerts open their screens, and the next user of the phone gets only their own", async ({
  page,
  school,
}) => {
  const { guardian, ward } = school;
  await school.equip(ward, 5000, { daily_minor: 1000 });
  await school.fund(guardian, 2000);
  await school.buy(ward, 600);
  await logInAs(page, guardian);
  await expect(button(page, 'Notifications, 3 unread')).toBeVisible();
  await expect(banner(page, /./)).toHaveCount(0);

  for (let wrong = 0; wrong < 5; wrong++) await school.buy(ward, 100, { pin: '0000' });
  await expect(text(page, 'Band suspended')).toBeVisible();
  await button(page, /^Notifications, \d unread$/).click();
  await expect(text(page, /spent GHS 6.00/)).toBeVisible();
  await expectAccessible(page);
  for (const [words, path] of [
    [/band was suspended/, `wards/${ward.id}/wristband`],
    [/spent GHS 6.00/, 'receipts/'],
    [/GHS 20.00/, 'top-up/'],
  ]) {
    await page.getByRole('main').getByRole('button', { name: words }).click();
    await expect(page).toHaveURL(new RegExp(path));
    await page.goBack();
  }
  await button(page, 'Mark all as read').click();
  await expect(text(page, /^New$/)).toHaveCount(0);
  await page.goBack();
  await expect(button(page, 'Notifications')).toBeVisible();

  await logOut(page);
  await logInAs(page, ward);
  const body = { ward_id: ward.id, amount_minor: 500, note: ODD, password: guardian.password };
  await guardian.ok(walletApi.transfer, { body });
  await expect(banner(page, /GHS 5.00/)).toBeVisible();
  await banner(page, /GHS 5.00/).click();
  await expect(page).toHaveURL(/receipts/);
  await page.goto('/app/notifications');
  await expect(text(page, 'Your band was suspended')).toBeVisible();
  await expect(text(page, /GHS 20.00|spent GHS/)).toHaveCount(0);
});

test('offline, what was seen stays with its time, and every write is disabled', async ({
  page,
  context,
  school,
}) => {
  const { guardian } = school;
  const { subject } = await openTicket(guardian);
  await school.fund(guardian, 2000);
  await guardian.ok(topUpApi.saveNumber, { body: { network: 'mtn', msisdn: '0245550101' } });
  await logInAs(page, guardian);

  const visits = [
    ['Home', /^Notifications/, /GHS 20.00/, ['Mark all as read']],
    ['Support', undefined, subject, ['New ticket']],
    ['Support', /^Where is my top-up/, 'Please help.', ['Send reply']],
    ['Profile', 'Saved MoMo numbers', '024 555 0101', ['Add a number', 'Delete 024 555 0101']],
  ];
  for (const offline of [false, true]) {
    await context.setOffline(offline);
    for (const [tab, opener, words, writes] of visits) {
      await openTab(page, tab);
      if (opener) await button(page, opener).click();
      await expect(text(page, words).first()).toBeVisible();
      for (const write of writes) await expect(button(page, write)).toBeEnabled({ enabled: !offline });
      await expect(text(page, /^Last updated \d\d:\d\d/)).toHaveCount(offline ? 1 : 0);
      if (opener) await page.goBack();
    }
  }
  await expect(page.getByRole('switch', { name: 'SMS alerts' })).toBeDisabled();
  await expect(button(page, 'Log out')).toBeEnabled();
});
