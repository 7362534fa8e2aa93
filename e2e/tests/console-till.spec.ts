import { walletApi } from '@school-wallet/contract';
import { staffMerchantApi } from '@school-wallet/contract/staff';
import { reverse } from '../../backend/test/staff/office';
import { PIN } from '../../backend/test/support/school';
import { act, follow, logIn, loseNextReply, loseNextRequest, press } from '../support/console';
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
  await expect(result(page)).not.toContainText('One moment');
  await typeLines(page, amount, ward.serial.toLowerCase(), pin);
}

/** Every payment and every question about one is lost, until the function returned is called. */
async function cutOff(page) {
  let isCut = true;
  await page.route(/terminal\/(purchases|settle)/, (route) => (isCut ? route.abort() : route.fallback()));
  return () => (isCut = false);
}

async function chargeUnanswered(page, ward, fault = loseNextReply) {
  const reconnect = await cutOff(page);
  await fault(page, PURCHASES);
  await charge(page, '5', ward);
  await expect(result(page)).toContainText('No answer for GHS 5.00');
  return reconnect;
}

/** Keys carry their own times, as a real reader's do, so a busy test machine cannot stretch the burst. */
async function scan(page, serial, ending = ['Enter']) {
  const browser = await page.context().newCDPSession(page);
  await page.waitForTimeout(100);
  const timestamp = Date.now() / 1000;
  const named = { Enter: { text: '\r', windowsVirtualKeyCode: 13 }, Tab: { windowsVirtualKeyCode: 9 } };
  for (const key of [...serial, ...ending])
    await browser.send('Input.dispatchKeyEvent', {
      type: 'keyDown',
      key,
      timestamp,
      ...(named[key] ?? { text: key }),
    });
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
  await typeLines(page, '1.234');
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
  for (let presses = 0; presses < 7; presses++) await page.keyboard.press('Tab');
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
  const reconnect = await chargeUnanswered(page, school.ward, () =>
    page.route(PURCHASES, (route) => route.fetch(), { times: 1 }),
  );
  await typeLines(page, '7', school.ward.serial, PIN);
  await expect(page.getByRole('alert')).toContainText('This one is not sent');
  reconnect();
  await expect(result(page)).toContainText('Paid GHS 5.00');
  expect(await school.balanceOf(school.ward)).toBe(4500);
});

test('after a reload the till says what became of a sale, and has kept no PIN', async ({ page, school }) => {
  for (const [fault, verdict] of [
    [loseNextReply, 'Paid GHS 5.00'],
    [loseNextRequest, 'Not paid: GHS 5.00'],
  ]) {
    const reconnect = await chargeUnanswered(page, school.ward, fault);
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
    reconnect();
    await expect(result(page)).toContainText(verdict);
    expect(await school.balanceOf(school.ward)).toBe(4500);
  }
});

test('a revoked till learns of a lost sale once its key is replaced', async ({ page, context, school }) => {
  const reconnect = await chargeUnanswered(page, school.ward);
  await school.staff.ok(staffMerchantApi.revokeKey, {
    params: { id: school.canteen.id, key_id: school.canteen.till_id },
  });
  reconnect();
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
  const reconnect = await chargeUnanswered(page, school.ward);
  const posted = [];
  await act(page, 'Change till key');
  page.on('request', (request) => request.method() === 'POST' && posted.push(request.url()));
  reconnect();
  await typeLines(page, school.bookshop.terminal_key);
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
  const reconnect = await chargeUnanswered(page, school.ward);
  await charge(other, '8', school.ward);
  await expect(result(other)).toContainText(/Not paid: GHS 8\.00.*earlier sale of GHS 5\.00 went through/);
  reconnect();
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

  await failWith(401, 'unauthenticated', 'This refusal of a repeat says nothing of the first try.');
  await loseNextReply(page, PURCHASES);
  await failWith(503, 'upgrading', 'Back in five minutes.', '**/settle');
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText('Back in five minutes. It may have gone through.');
  await expect(result(page)).toContainText('Paid GHS 5.00');
});

test('a lost request is sent again under its key, and a repeated wrong PIN counts once', async ({
  page,
  school,
}) => {
  const keys = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/purchases') && keys.push(request.headers()['idempotency-key']),
  );
  await loseNextRequest(page, PURCHASES);
  await charge(page, '5', school.ward);
  await expect(result(page)).toContainText('Paid GHS 5.00');
  expect(keys).toEqual([expect.any(String), keys[0]]);

  await loseNextReply(page, PURCHASES);
  await charge(page, '5', school.ward, '0000');
  await expect(result(page)).toContainText('4 tries left');
});

test('a reader presses no button, and keys need no focus', async ({ page, school }) => {
  const { ward } = school;
  await charge(page, '8', ward);
  await expect(result(page)).toContainText('Paid GHS 8.00');
  await scan(page, ward.serial, ['Tab']);
  await expect(result(page)).toContainText('Paid GHS 8.00');
  await expect(page.getByLabel('Amount (GHS)')).toBeFocused();

  for (const buttons of [
    ['Refund', 'Cancel'],
    ['Refund'],
    ['Change till key'],
    ['Change till key', 'Cancel'],
  ]) {
    for (const name of buttons) await press(page, name);
    await scan(page, ward.serial, ['Enter', 'Enter']);
    await expect(page.getByLabel('Band serial')).toHaveValue(ward.serial);
    await expect(page.getByRole('dialog')).toBeHidden();
    await press(page, 'Clear');
  }

  await press(page, 'Refund by reference');
  await press(page, 'Cancel');
  await page.getByRole('heading', { name: "Today's sales" }).click();
  await page.keyboard.type('11.50');
  await expect(result(page)).not.toContainText('Paid');
  await scan(page, ward.serial, ['Tab']);
  await page.keyboard.type(PIN);
  await expect(page.getByLabel('Band PIN')).toHaveValue(PIN);
  await expect(page.getByLabel('Band PIN')).toHaveCSS('-webkit-text-security', 'disc');
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText('Paid GHS 11.50');
  expect(await school.balanceOf(ward)).toBe(5000 - 800 - 1150);
});

test("Taken counts the reversal of yesterday's sale, and an older sale is refunded by its reference", async ({
  page,
  school,
  backend,
}) => {
  const [reversed, refunded] = [await school.buy(school.ward, 700), await school.buy(school.ward, 200)];
  await backend.clock.nextMorning();
  await reverse(school.staff, school.ward, reversed.body.reference);
  await charge(page, '10', school.ward);
  const taken = page.getByText('Taken').locator('..');
  await expect(taken).toContainText('GHS 3.00');
  await expect(result(page)).toContainText('Paid GHS 10.00');
  await press(page, 'Refund by reference');
  await typeLines(page, refunded.body.reference, '2');
  await expect(taken).toContainText('GHS 1.00');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

  test('a sale is made by touch, with the result and every key in sight', async ({ page, school }) => {
    const button = (name) => page.getByRole('button', { name, exact: true });
    for (const name of [...'12.9', 'Delete', '5', 'Next']) await button(name).tap();
    await page.keyboard.insertText(school.ward.serial.toLowerCase());
    for (const name of ['Next', ...'0000', 'Charge GHS 12.50']) await button(name).tap();
    await expect(result(page)).toContainText('Wrong band PIN');
    await expect(button('Charge GHS 12.50')).toBeInViewport({ ratio: 1 });
    for (const name of [...PIN, 'Charge GHS 12.50']) await button(name).tap();
    await expect(result(page)).toContainText('Paid GHS 12.50');
    for (const part of [result(page), button('1'), button('Next')])
      await expect(part).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
});

test("a till is set up from the Merchants page's QR code, and the key is in no address", async ({
  page,
  context,
  school,
}) => {
  const addresses = [];
  context.on('request', (request) => addresses.push(request.url()));
  page.on('framenavigated', (frame) => addresses.push(frame.url()));
  const office = await context.newPage();
  await logIn(office, school.staff);
  await follow(office, 'Merchants');
  const bookshop = office.getByRole('article').filter({ hasText: 'Bookshop' });

  for (const [action, values] of [
    ['Replace key', {}],
    ['New till key', { 'Which till is it for?': 'Back door' }],
  ]) {
    await act(office, action, values, bookshop);
    const key = await office.getByLabel('Till key', { exact: true }).inputValue();
    const picture = await office.getByRole('img', { name: 'QR code' }).screenshot();
    await press(office, 'Done');

    await act(page, 'Change till key');
    // A stand-in camera, which films that picture.
    await page.evaluate(
      async (bytes) => {
        const code = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
        setInterval(() => canvas.getContext('2d').drawImage(code, 170, 90, 300, 300), 100);
        navigator.mediaDevices.getUserMedia = async () => (globalThis.film = canvas.captureStream());
      },
      [...picture],
    );
    await press(page, 'Scan the QR code');
    await expect(page.getByRole('heading', { name: 'Bookshop' })).toBeVisible();
    expect(await page.evaluate(() => [localStorage['till-key'], globalThis.film.active])).toEqual([
      key,
      false,
    ]);
    expect(addresses.filter((address) => address.includes(key))).toEqual([]);
  }
});

test("editing a merchant leaves a colleague's changes alone", async ({ page, school }) => {
  await logIn(page, school.staff);
  await follow(page, 'Merchants');
  const canteen = page.getByRole('article').filter({ hasText: 'Canteen' });
  await expect(canteen).toContainText('Approved');
  const body = { approved: false, category: 'other' };
  await school.staff.ok(staffMerchantApi.change, { params: { id: school.canteen.id }, body });
  await act(page, 'Edit', { Name: 'Main Canteen' }, canteen);
  await expect(canteen.first()).toContainText(/Main Canteen.*Other.*Not approved/);
});
