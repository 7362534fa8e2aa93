import { walletApi } from '@school-wallet/contract';
import { staffMerchantApi } from '@school-wallet/contract/staff';
import { PIN } from '../../backend/test/support/school';
import { expect, expectAccessible, test } from '../support/fixtures';

const PURCHASES = '**/terminal/purchases';
const result = (page) => page.getByRole('status');

async function typeLines(page, ...lines) {
  for (const line of lines) {
    await page.keyboard.type(line);
    await page.keyboard.press('Enter');
  }
}

async function charge(page, amount, ward, pin = PIN) {
  await expect(page.getByLabel('Amount (GHS)')).toBeFocused();
  await typeLines(page, amount, ward.serial.toLowerCase(), pin);
}

/** The server does the work, and its reply never arrives. */
const loseReply = async (route) => {
  await route.fetch();
  await route.abort();
};

test.beforeEach(async ({ page, school }) => {
  await school.equip(school.ward, 5000, { daily_minor: 2000 });
  await page.goto('/console/till');
  await expect(page.getByLabel('Till key')).toBeFocused();
  await typeLines(page, ` ${school.canteen.terminal_key} `);
  await expect(page.getByRole('heading', { name: 'Canteen' })).toBeVisible();
});

test('the till sells, refuses and refunds by keyboard alone', async ({ page, school }) => {
  const { ward } = school;
  await charge(page, '1.234', ward);
  await expect(page.getByRole('alert')).toContainText('at most two digits');
  await page.keyboard.press('Escape');

  await charge(page, '12,50', ward, '0000');
  await expect(result(page)).toContainText('Wrong band PIN. 4 tries left.');
  await expect(page.getByLabel('Band PIN')).toBeFocused();
  await expectAccessible(page);
  await typeLines(page, PIN);
  await expect(result(page)).toContainText('Paid GHS 12.50');

  await charge(page, '8', ward);
  await expect(result(page)).toContainText(/Not paid: GHS 8\.00.*limit/);

  const { device_key } = await ward.session();
  await ward.ok(walletApi.purchase, {
    body: { merchant_id: school.canteen.id, amount_minor: 435, device_key },
  });
  const newest = page.getByRole('row').nth(1);
  await expect(newest).toContainText(/App.*4\.35/);
  const refund = newest.getByRole('button', { name: 'Refund' });
  for (let presses = 0; presses < 6; presses++) await page.keyboard.press('Tab');
  await expect(refund).toBeFocused();
  await page.keyboard.press('Enter');
  await typeLines(page, '1.15');
  await expect(result(page)).toContainText('Refunded GHS 1.15');
  await expect(page.getByLabel('Amount (GHS)')).toBeFocused();
  await expect(page.getByText('GHS 15.70')).toBeVisible();
  expect(await school.balanceOf(ward)).toBe(5000 - 1570);
  await expectAccessible(page);
});

test('a sale whose reply timed out is charged once', async ({ page, school }) => {
  await page.route(PURCHASES, (route) => route.fetch(), { times: 1 });
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText('No answer for GHS 5.00');
  await expect(page.getByLabel('Amount (GHS)')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText('Paid GHS 5.00');
  expect(await school.balanceOf(school.ward)).toBe(4500);
});

test('after a reload the till says what became of a sale, and has kept no PIN', async ({ page, school }) => {
  for (const [fault, verdict] of [
    [loseReply, 'Paid GHS 5.00'],
    [(route) => route.abort(), 'Not paid: GHS 5.00'],
  ]) {
    await page.route(PURCHASES, fault, { times: 1 });
    await charge(page, '5', school.ward);
    await expect(result(page)).toContainText('No answer');
    const saved = await page.evaluate(() => JSON.parse(localStorage['till-unsettled']));
    expect(Object.keys(saved)).toEqual(['key', 'kind', 'amountMinor']);
    await page.reload();
    await expect(result(page)).toContainText(verdict);
    expect(await school.balanceOf(school.ward)).toBe(4500);
  }
});

test('a key revoked after a lost reply does not make the sale read as unpaid', async ({ page, school }) => {
  await page.route(PURCHASES, loseReply, { times: 1 });
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText('No answer');
  await school.staff.ok(staffMerchantApi.revokeKey, {
    params: { id: school.canteen.id, key_id: school.canteen.till_id },
  });
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText(/No answer.*look for this payment in today's sales/);
});

test("an error code added later shows the server's message", async ({ page, school }) => {
  const failWith = (status, code, message) =>
    page.route(
      PURCHASES,
      (route) => route.fulfill({ status, json: { error: { code, message, details: {} } } }),
      { times: 1 },
    );

  await failWith(422, 'outside_hours', 'Lunch is sold from noon.');
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText(/Not paid: GHS 5\.00.*Lunch is sold from noon\./);

  await failWith(503, 'upgrading', 'Back in five minutes.');
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText('Back in five minutes. It may have gone through.');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(result(page)).toContainText('Paid GHS 5.00');
});
