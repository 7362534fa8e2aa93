import { walletApi } from '@school-wallet/contract';
import { staffMerchantApi } from '@school-wallet/contract/staff';
import { PIN } from '../../backend/test/support/school';
import { act, follow, logIn, loseAnswer, loseNextReply, loseNextRequest, press } from '../support/console';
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

async function chargeUnanswered(page, ward, fault = loseNextReply) {
  await loseAnswer(page, PURCHASES, fault);
  await charge(page, '5', ward);
  await expect(result(page)).toContainText('No answer for GHS 5.00');
}

async function changeKey(page, key) {
  await act(page, 'Change till key');
  await page.getByLabel('Till key').fill(key);
  await press(page, 'Open the till');
}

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
  await chargeUnanswered(page, school.ward, () =>
    page.route(PURCHASES, (route) => route.fetch(), { times: 1 }),
  );
  await expect(page.getByLabel('Amount (GHS)')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText('Paid GHS 5.00');
  expect(await school.balanceOf(school.ward)).toBe(4500);
});

test('after a reload the till says what became of a sale, and has kept no PIN', async ({ page, school }) => {
  for (const [fault, verdict] of [
    [loseNextReply, 'Paid GHS 5.00'],
    [loseNextRequest, 'Not paid: GHS 5.00'],
  ]) {
    await chargeUnanswered(page, school.ward, fault);
    const saved = await page.evaluate(() =>
      Object.entries(localStorage).filter(([name]) => name !== 'till-key'),
    );
    expect(saved.map(([, text]) => JSON.parse(text))).toEqual([
      {
        key: expect.any(String),
        callerId: school.canteen.till_id,
        note: { kind: 'purchase', amountMinor: 500 },
      },
    ]);
    await page.reload();
    await expect(result(page)).toContainText(verdict);
    expect(await school.balanceOf(school.ward)).toBe(4500);
  }
});

test('a revoked till learns of a lost sale once its key is replaced', async ({ page, context, school }) => {
  await chargeUnanswered(page, school.ward);
  await school.staff.ok(staffMerchantApi.revokeKey, {
    params: { id: school.canteen.id, key_id: school.canteen.till_id },
  });
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText(/No answer.*ask the school to replace the key/);
  await page.reload();
  await expect(page.getByText('A sale of GHS 5.00 got no answer')).toBeVisible();
  await expectAccessible(page);

  const office = await context.newPage();
  await logIn(office, school.staff);
  await follow(office, 'Merchants');
  const tills = office.getByRole('table', { name: 'Till keys of Canteen' });
  await expect(tills).toContainText('Revoked');
  await expectAccessible(office);
  await act(office, 'Replace key', {}, tills);
  await changeKey(page, await office.getByLabel('Till key', { exact: true }).inputValue());
  await expect(result(page)).toContainText('Paid GHS 5.00');
  expect(await school.balanceOf(school.ward)).toBe(4500);
});

test("a lost sale is left alone under another till's key", async ({ page, school }) => {
  await chargeUnanswered(page, school.ward);
  const posted = [];
  page.on('request', (request) => request.method() === 'POST' && posted.push(request.url()));
  await changeKey(page, school.bookshop.terminal_key);
  await expect(result(page)).toContainText('Ready');
  await expect(page.getByRole('alert')).toContainText('Only the till that sent it');
  await expectAccessible(page);
  expect(posted).toEqual([]);

  await changeKey(page, school.canteen.terminal_key);
  await expect(result(page)).toContainText('Paid GHS 5.00');
  expect(await school.balanceOf(school.ward)).toBe(4500);
});

test("another tab's lost sale does not make this one read as paid", async ({ page, context, school }) => {
  const other = await context.newPage();
  await other.goto('/console/till');
  await expect(result(other)).toContainText('Ready');
  await chargeUnanswered(page, school.ward);
  await charge(other, '8', school.ward);
  await expect(result(other)).toContainText(/Not paid: GHS 8\.00.*earlier sale of GHS 5\.00 went through/);
  await press(page, 'Try again');
  await expect(result(page)).toContainText('Paid GHS 5.00');
  expect(await school.balanceOf(school.ward)).toBe(4500);
});

test('a sale that 0.1.0 left unsettled is told, and is not called unpaid by another till', async ({
  page,
  school,
}) => {
  const key = crypto.randomUUID();
  await school.buy(school.ward, 500, { key });
  const left = JSON.stringify({ key, kind: 'purchase', amountMinor: 500 });
  const leave = () => page.evaluate((text) => (localStorage['till-unsettled'] = text), left);
  await expect(result(page)).toContainText('Ready');
  await leave();
  await page.reload();
  await expect(result(page)).toContainText('Paid GHS 5.00');

  await leave();
  await changeKey(page, school.bookshop.terminal_key);
  await expect(result(page)).toContainText(/No answer for GHS 5\.00.*earlier key/);
});

test("an error code added later shows the server's message", async ({ page, school }) => {
  const failWith = (status, code, message, url = PURCHASES) =>
    page.route(url, (route) => route.fulfill({ status, json: { error: { code, message, details: {} } } }), {
      times: 1,
    });

  await failWith(422, 'outside_hours', 'Lunch is sold from noon.');
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText(/Not paid: GHS 5\.00.*Lunch is sold from noon\./);

  await loseNextReply(page, PURCHASES);
  await failWith(503, 'upgrading', 'Back in five minutes.', '**/settle');
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText('Back in five minutes. It may have gone through.');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(result(page)).toContainText('Paid GHS 5.00');
});
