// Screens that were opened before something changed elsewhere, against the real backend.
import { accountApi, supportApi, wristbandApi } from '@school-wallet/contract';
import { staffAccountApi, staffTicketApi } from '@school-wallet/contract/staff';
import { about, openTicket } from '../../backend/test/staff/office';
import { createSchool, PIN } from '../../backend/test/support/school';
import { button, field, heading, logIn, openTab, text } from '../support/app';
import { expect, expectAccessible, test } from '../support/fixtures';

test("a double tap suspends a band, and Report lost spares the other guardian's new one", async ({
  page,
  school,
}) => {
  const { guardian, otherGuardian, ward } = school;
  await school.equip(ward, 5000);
  await logIn(page, guardian);
  await page.goto(`/app/wards/${ward.id}/wristband`);
  // Both taps are made in the page, so that a busy machine cannot stretch the gap between them.
  await button(page, 'Suspend').evaluate((control) => {
    setTimeout(() => control.click(), 300);
    control.click();
  });
  await expect(button(page, 'Resume')).toBeEnabled();
  expect((await school.buy(ward, 100)).body.error.code).toBe('band_not_active');

  await button(page, 'Report lost').click();
  ward.serial = school.spareSerials[0];
  await otherGuardian.ok(wristbandApi.activate, about(ward, { serial: ward.serial, pin: PIN }));
  await button(page.getByRole('dialog'), 'Report lost').click();
  await expect(text(page, /^The band has changed/)).toBeVisible();
  await expect(text(page, `Serial ${ward.serial}`)).toBeVisible();
  expect((await school.buy(ward, 100)).status).toBe(200);
});

test("a ticket reaches its ward's school, rises when answered, and its closing is told", async ({
  page,
  school: { guardian },
  backend,
}) => {
  const college = await createSchool(backend.url);
  const link = { account_id: guardian.account_id, relationship: 'uncle' };
  await college.staff.ok(staffAccountApi.link, about(college.ward, link));
  await guardian.ok(accountApi.answerInvitation, about(college.ward, { accept: true }));
  await logIn(page, guardian);
  await openTab(page, 'Support');
  await button(page, 'New ticket').click();
  await page.getByRole('combobox', { name: 'Who is it about?' }).selectOption(college.ward.id);
  await field(page, 'Subject').fill('No lunch');
  await field(page, 'Message').fill('Please look.');
  await expectAccessible(page);
  await button(page, 'Send ticket').click();
  await expect(button(page, /^No lunch/)).toBeVisible();

  const [old] = (await guardian.ok(supportApi.list)).items;
  await openTicket(guardian);
  await college.staff.ok(staffTicketApi.answer, about(old, { body: 'Mended.' }));
  await expect(page.getByRole('main').getByRole('button', { name: /Answered|Open/ })).toHaveText([
    /^No lunch/,
    /^Where is/,
  ]);
  await college.staff.ok(staffTicketApi.close, about(old));
  await page.goto('/app/notifications');
  await expect(text(page, /closed/).first()).toBeVisible();
});

test('the payer keeps the receipt of a top-up for a ward who was unlinked meanwhile', async ({
  page,
  school,
}) => {
  const { guardian, ward } = school;
  const { body: open } = await school.startTopUp(ward, 2000);
  await logIn(page, guardian);
  await button(page, new RegExp(open.reference)).click();
  await school.staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: guardian.id } });
  await school.answerPrompt(open, 'approve');
  await expect(heading(page, 'Top-up successful')).toBeVisible();
  await button(page, 'View receipt').click();
  await expect(text(page, '+GHS 20.00')).toBeVisible();
  await expect(text(page, 'Balance after')).toHaveCount(0);
});
