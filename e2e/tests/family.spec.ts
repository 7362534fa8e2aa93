import { DAY_MS, limitApi } from '@school-wallet/contract';
import { createSchool } from '../../backend/test/support/school';
import { button, field, heading, logIn, text, wardCard } from '../support/app';
import { expect, expectAccessible, test } from '../support/fixtures';

test.use({ viewport: { width: 360, height: 740 } });

const choice = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });

test('with nothing pending, three wards fit without scrolling, each in its own colour', async ({
  page,
  backend,
}) => {
  const school = await createSchool(backend.url, { wards: 3 });
  await school.setPolicy({ default_daily_minor: 1500 });
  for (const ward of school.wards) await school.equip(ward, 15_000);
  for (let day = 0; day < 4; day += 1) {
    await backend.clock.nextMorning();
    for (const ward of school.wards) await school.buy(ward, 700);
  }
  await logIn(page, school.guardian);

  for (const ward of school.wards)
    await expect(wardCard(page, ward)).toContainText(
      /GHS 122.00.*GHS 7.00 \/ 15.00 spent today.*Set by the school.*Band active.*Lasts about 17 school days/,
    );
  await expect(heading(page, 'Needs you')).toHaveCount(0);
  const scroller = page.getByRole('main').locator('[tabindex="0"]').first();
  expect(await scroller.evaluate((view) => view.scrollHeight - view.clientHeight)).toBe(0);
  await expect(button(page, /^Edit limits for/).last()).toBeInViewport({ ratio: 0.9 });
  const colours = await button(page, /^Edit limits for/).evaluateAll((all) =>
    all.map((node) => getComputedStyle(node.parentElement).backgroundColor),
  );
  expect(new Set(colours).size).toBe(3);
  await expectAccessible(page);
});

test('the editor keeps every digit, says how it read them, and saves after a category was changed', async ({
  page,
  school,
}) => {
  const { guardian, ward } = school;
  await school.setPolicy({ default_weekly_minor: 6000 });
  await school.equip(ward, 5000, { daily_minor: 1000 });
  await page.clock.install();
  await logIn(page, guardian);
  await button(page, `Edit limits for ${ward.full_name}`).click();
  await expect(text(page, 'Set by the school: GHS 60.00 a week.')).toBeVisible();

  await test.step('the first digit comes before any timer has run', async () => {
    await page.clock.pauseAt(Date.now() + 5000);
    await field(page, 'Daily limit').click();
    await page.keyboard.type('1');
    await page.clock.runFor(50);
    await page.clock.resume();
    await page.keyboard.type('2,505');
    await expect(field(page, 'Daily limit')).toHaveValue('12,505');
  });
  await expect(text(page, 'That is GHS 12,505.00 a day.')).toBeVisible();
  await page.keyboard.press('Backspace');
  await choice(page, 'Fees', "Doesn't count").click();
  await expect(choice(page, 'Fees', "Doesn't count")).toBeEnabled();
  await button(page, 'Save limits').click();
  await expect(wardCard(page, ward)).toContainText('GHS 12.50 left today');
  expect((await guardian.ok(limitApi.get, { params: { id: ward.id } })).exempt_categories).toEqual(['fees']);
});

test('Pay knows that an exempt category passes the limit', async ({ page, school }) => {
  await school.equip(school.ward, 9000, { daily_minor: 1000, exempt_categories: ['supplies'] });
  await logIn(page, school.ward);
  await button(page, 'Pay').click();
  await field(page, 'Amount').fill('60');
  await page.getByRole('combobox', { name: 'Pay to' }).selectOption({ label: 'Canteen' });
  await expect(text(page, 'This will be declined')).toBeVisible();
  await page.getByRole('combobox', { name: 'Pay to' }).selectOption({ label: 'Bookshop' });
  await expect(text(page, "This doesn't count toward your limits.")).toBeVisible();
  await expect(text(page, 'This will be declined')).toHaveCount(0);
});

test('Ward detail shows where the money went, week by week, and what was outside the limits', async ({
  page,
  school,
  backend,
}) => {
  const { guardian, ward } = school;
  const share = (name) => page.getByRole('img', { name, exact: true });
  await school.equip(ward, 15_000, { daily_minor: 2000, exempt_categories: ['supplies'] });
  await school.buy(ward, 900);
  await backend.clock.advance(7 * DAY_MS);
  await school.buy(ward, 1500);
  await school.buy(ward, 6000, { till: school.bookshop });
  await logIn(page, guardian);
  await expect(wardCard(page, ward)).toContainText('+ GHS 60.00 outside the limits');
  await wardCard(page, ward).click();

  await expect(share('Supplies: GHS 60.00, 80%, 1 purchase, GHS 60.00 outside the limits')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Earlier week').click();
  await expect(share('Meals: GHS 9.00, 100%, 1 purchase')).toBeVisible();
  await expect(button(page, 'Earlier week')).toBeDisabled();
  await button(page, 'Later week').click();
  await expect(share('Meals: GHS 15.00, 20%, 1 purchase')).toBeVisible();
  await expect(button(page, 'Later week')).toBeDisabled();

  await button(page, /^Bookshop/).click();
  await expect(text(page, /^Outside the limits$/).locator('..')).toContainText("Category doesn't count");
});

test('two guardians disagree, and the till follows each answer', async ({ page, school }) => {
  const { guardian, otherGuardian, ward } = school;
  const purchase = "Ama's GHS 36.00 at Canteen";
  await school.equip(ward, 9000, { daily_minor: 1000 });
  const params = { id: ward.id, decline_id: (await school.buy(ward, 3600)).body.error.details.decline_id };
  await ward.ok(limitApi.askToAllow, { params });
  await page.route('**/push/messages*', (route) => route.abort());
  await logIn(page, guardian);
  await expect(button(page, `Allow ${purchase}`)).toBeInViewport();

  await otherGuardian.ok(limitApi.refuseRequest, { params });
  await button(page, `Allow ${purchase}`).click();
  await expect(text(page, `${otherGuardian.full_name} has already said no to this.`)).toBeVisible();
  await button(page, 'Allow anyway').click();
  await wardCard(page, ward).click();
  await button(page, `Withdraw the approval of ${purchase}`).click();
  await expect(text(page, `Approval withdrawn by ${guardian.full_name}`)).toBeVisible();
  expect((await school.buy(ward, 3600)).body.error.code).toBe('limit_exceeded');

  await button(page, `Allow again ${purchase}`).click();
  await expect(text(page, /^Tried 2 times/)).toBeVisible();
  await expect(button(page, `Withdraw the approval of ${purchase}`)).toBeEnabled();
  expect((await school.buy(ward, 3600)).status).toBe(200);
  await button(page, `Withdraw the approval of ${purchase}`).click();
  await expect(text(page, 'This purchase has already been paid for.')).toBeVisible();
  await expect(text(page, 'Paid afterwards')).toBeVisible();
});
