import { accountApi, limitApi, periodsAt, plus, SECOND_MS } from '@school-wallet/contract';
import { staffAccountApi } from '@school-wallet/contract/staff';
import { createSchool, PIN } from '../../backend/test/support/school';
import { button, confirmPayment, field, logIn, text, wardCard } from '../support/app';
import { expect, expectAccessible, test as base } from '../support/fixtures';

const test = base.extend({
  otherPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

const editLimits = (page, ward) => button(page, `Edit limits for ${ward.full_name}`).click();
/** A banner can begin with the ward's name too. */
const openWard = (page, ward) => wardCard(page.getByRole('main'), ward).click();
const canSpendNow = (page) => text(page, 'Can spend now').locator('..');
const inDialog = (page, name) => button(page.getByRole('dialog'), name);

test('a limit refuses lunch, the student asks, the guardian allows, and that one purchase passes', async ({
  page,
  otherPhone,
  school,
  backend,
}) => {
  // It waits three times for a ten-second poll.
  test.slow();
  const { guardian, ward } = school;
  await school.equip(ward, 5000);
  await logIn(page, guardian);

  await test.step('three taps and typing, from Home', async () => {
    await editLimits(page, ward);
    await field(page, 'Daily limit').click();
    await page.keyboard.type('10', { delay: 100 });
    await expectAccessible(page);
    await button(page, 'Save limits').click();
  });
  await expect(wardCard(page, ward)).toContainText('GHS 10.00 left today');

  expect((await school.buy(ward, 800)).status).toBe(200);
  await logIn(otherPhone, ward);
  await expect(canSpendNow(otherPhone)).toContainText('GHS 2.00');
  expect((await school.buy(ward, 500)).body.error.code).toBe('limit_exceeded');
  await expect(text(otherPhone, 'Over the daily limit: GHS 2.00 left today.')).toBeInViewport();
  await expectAccessible(otherPhone);
  await button(otherPhone, 'Ask a guardian to allow it').click();
  await expect(text(otherPhone, 'Asked, waiting for an answer')).toBeVisible();

  await expect(text(page, 'Ama asks to spend GHS 5.00 at Canteen')).toBeVisible();
  await expectAccessible(page);
  await button(page, "Allow Ama's GHS 5.00 at Canteen").click();
  await expect(text(otherPhone, `Allowed by ${guardian.full_name}`)).toBeVisible();
  expect((await school.buy(ward, 500)).status).toBe(200);
  expect((await school.buy(ward, 500)).body.error.code).toBe('limit_exceeded');

  await openWard(page, ward);
  await expect(text(page, 'GHS 8.00 / 10.00 spent')).toBeVisible();
  await expect(text(page, '+ GHS 5.00 outside the limits')).toHaveCount(4);
  await expect(page.getByRole('img', { name: /^Chart: GHS 8.00 spent this week/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See all declined attempts').click();
  await expect(text(page, /^Declined · Today/)).toHaveCount(2);
  await expectAccessible(page);

  await backend.clock.nextMorning();
  await logIn(otherPhone, ward);
  await expect(text(otherPhone, 'GHS 0.00 / 10.00 spent')).toBeVisible();
  await expect(text(otherPhone, /extra/)).toHaveCount(0);
  expect((await school.buy(ward, 1001)).body.error.code).toBe('limit_exceeded');
});

test('two guardians edit at once, and neither change is lost', async ({ page, otherPhone, school }) => {
  const { guardian, otherGuardian, ward } = school;
  await school.setLimits(ward, { daily_minor: 1000 });
  for (const [phone, user] of [
    [page, guardian],
    [otherPhone, otherGuardian],
  ]) {
    await logIn(phone, user);
    await editLimits(phone, ward);
  }
  await field(page, 'Daily limit').fill('15');
  await field(otherPhone, 'Daily limit').fill('20');
  await field(otherPhone, 'Weekly limit').fill('80');
  await button(otherPhone, 'Save limits').click();
  await expect(wardCard(otherPhone, ward)).toContainText('GHS 20.00 left today');

  await button(page, 'Save limits').click();
  await expect(
    text(page, /Kwame Sample raised the daily limit from GHS 10.00 to GHS 20.00.*still here/),
  ).toBeVisible();
  await expect(field(page, 'Daily limit')).toHaveValue('15');
  await expect(field(page, 'Weekly limit')).toHaveValue('80.00');
  await expectAccessible(page);
  await button(page, 'Save limits').click();

  await openWard(page, ward);
  await button(page, 'History of changes').click();
  await expect(
    page.getByRole('group', { name: /^Efua Sample lowered the daily limit from GHS 20.00 to GHS 15.00/ }),
  ).toBeVisible();
  await expectAccessible(page);
  expect(await guardian.ok(limitApi.get, { params: { id: ward.id } })).toMatchObject({
    daily_minor: 1500,
    weekly_minor: 8000,
  });
});

test('an extra is granted and withdrawn, and the open screen rolls over at midnight', async ({
  page,
  school,
  backend,
}) => {
  const { guardian, ward } = school;
  const midnight = periodsAt(await backend.clock.now()).daily.resetsAt;
  await backend.clock.moveTo(plus(midnight, -600 * SECOND_MS));
  await school.equip(ward, 5000, { daily_minor: 1000 });
  await school.buy(ward, 400);
  await logIn(page, guardian);
  await openWard(page, ward);

  await button(page, 'Allow extra').click();
  await field(page, 'Extra amount').fill('2.50');
  await expectAccessible(page);
  await button(page, 'Allow GHS 2.50 extra').click();
  await expect(canSpendNow(page)).toContainText('GHS 8.50');
  await button(page, 'Withdraw GHS 2.50 extra today').click();
  await expect(canSpendNow(page)).toContainText('GHS 6.00');

  await backend.clock.moveTo(midnight);
  await expect(canSpendNow(page)).toContainText('GHS 10.00');
  await expect(text(page, 'GHS 0.00 / 10.00 spent')).toBeVisible();
});

test("a guardian with wards in two schools gets each school's own fields", async ({
  page,
  school,
  backend,
}) => {
  const { guardian, ward } = school;
  const college = await createSchool(backend.url, { wards: 3 });
  const yaa = college.wards[2];
  await college.setLimits(yaa, { daily_minor: 1000, weekly_minor: 9000 });
  await college.setPolicy({ allow_daily: false });
  const link = { account_id: guardian.account_id, relationship: 'aunt' };
  await college.staff.ok(staffAccountApi.link, { params: { id: yaa.id }, body: link });
  await guardian.ok(accountApi.answerInvitation, { params: { id: yaa.id }, body: { accept: true } });

  const fields = page.getByRole('textbox');
  await logIn(page, guardian);
  await editLimits(page, ward);
  await expect(fields).toHaveCount(3);
  await page.goBack();
  await editLimits(page, yaa);
  await expect(text(page, 'does not use daily limits.')).toBeVisible();
  await expect(fields).toHaveCount(2);
  await expect(field(page, 'Weekly limit')).toHaveValue('90.00');
});

test('Pay warns of a refusal, lets the student ask, and goes through once allowed', async ({
  page,
  school,
}) => {
  const { guardian, ward } = school;
  await school.equip(ward, 5000, { daily_minor: 1000 });
  await logIn(page, ward);
  await button(page, 'Pay').click();
  await page.getByRole('combobox', { name: 'Pay to' }).selectOption({ label: 'Bookshop' });
  await field(page, 'Amount').fill('12');
  await expect(text(page, 'This will be declined')).toBeVisible();
  await button(page, 'Pay GHS 12.00').click();
  await confirmPayment(page, ward);
  await button(page, 'Ask a guardian to allow it').click();
  await expect(text(page, 'Asked, waiting for an answer')).toBeVisible();
  await expectAccessible(page);

  const { open_request } = (await guardian.ok(accountApi.wards)).items.find(({ id }) => id === ward.id);
  await guardian.ok(limitApi.allowDecline, { params: { id: ward.id, decline_id: open_request.decline_id } });
  await expect(text(page, `Allowed by ${guardian.full_name}`)).toBeVisible();
  await button(page, 'Pay GHS 12.00').click();
  await confirmPayment(page, ward);
  await expect(text(page, '−GHS 12.00')).toBeVisible();
  expect(await school.balanceOf(ward)).toBe(3800);
});

test("a band's life, as the till sees it", async ({ page, otherPhone, school }) => {
  const { guardian, ward, spareSerials } = school;
  const outcome = async (pin = PIN) => (await school.buy(ward, 100, { pin })).body.error?.code ?? 'paid';
  await school.equip(ward, 5000);
  for (let tries = 0; tries < 5; tries += 1) await outcome('0000');
  await logIn(page, guardian);
  await openWard(page, ward);
  await button(page, 'Wristband').click();
  await button(page, 'Resume').click();
  await expect(button(page, 'Suspend')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Set a new PIN').click();
  await field(page, 'New band PIN').fill('0719');
  await button(page, 'Save PIN').click();
  await expect(text(page, 'PIN changed.')).toBeVisible();
  expect([await outcome(), await outcome('0719')]).toEqual(['wrong_pin', 'paid']);

  await logIn(otherPhone, ward);
  await button(otherPhone, 'I lost my band').click();
  await inDialog(otherPhone, 'Tell them').click();
  await expect(text(otherPhone, 'Your guardians and the school have been told')).toBeVisible();
  await button(page, 'Suspend').click();
  await expect(button(page, 'Resume')).toBeVisible();
  expect(await outcome('0719')).toBe('band_not_active');

  await button(page, 'Activate a new band').click();
  await expect(text(page, `This replaces band ${ward.serial}`)).toBeVisible();
  await field(page, 'Band serial').fill(spareSerials[0].toLowerCase());
  await field(page, 'Band PIN').fill(PIN);
  await expectAccessible(page);
  await button(page, 'Activate').click();
  await expect(text(page, `Serial ${spareSerials[0]}`)).toBeVisible();
  ward.serial = spareSerials[0];
  expect(await outcome()).toBe('paid');

  await button(page, 'Report lost').click();
  await inDialog(page, 'Report lost').click();
  await expect(button(page, 'Activate a band')).toBeVisible();
  expect(await outcome()).toBe('band_not_active');
});
