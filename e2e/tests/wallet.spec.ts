import { formatInAccra, limitApi, MINUTE_MS, periodsAt, plus, walletApi } from '@school-wallet/contract';
import { query } from '../../backend/test/support/postgres';
import { WAITING_NUMBER } from '../../backend/test/support/school';
import {
  button,
  confirmPayment,
  field,
  heading,
  historyRows,
  logIn,
  logOut,
  openTab,
  startSending,
  text,
  topUp,
  wardCard,
} from '../support/app';
import { expect, expectAccessible, test } from '../support/fixtures';

test('from first login to the receipt of a lunch', async ({ page, school }) => {
  const { guardian, ward } = school;
  await page.goto('/');
  await expect(button(page, 'Log in')).toBeVisible();
  await expectAccessible(page);
  await logIn(page, guardian);

  await topUp(page, ward.full_name, '50');
  await expect(text(page, 'Approve the prompt on your phone')).toBeVisible();
  await expectAccessible(page);
  await expect(heading(page, 'Top-up successful')).toBeVisible();
  await button(page, 'Done').click();
  await expect(wardCard(page, ward)).toContainText('GHS 50.00');
  await expectAccessible(page);

  await topUp(page, 'My wallet', '30');
  await button(page, 'Done').click();
  await startSending(page, ward.full_name, '12,50');
  await expectAccessible(page);
  await confirmPayment(page, guardian);
  await expect(text(page, '−GHS 12.50')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'GHS 17.50')).toBeVisible();

  await school.giveBand(ward);
  const { body: lunch } = await school.buy(ward, 850);
  await logOut(page);
  // Only Login's list of accounts keeps the guardian's name, and nothing keeps a ward or a figure.
  const stored = await page.evaluate(() =>
    [localStorage, sessionStorage].flatMap((each) => Object.entries(each)),
  );
  const holding = (words) => stored.filter(([, value]) => value.includes(words)).map(([key]) => key);
  expect([guardian.full_name, ward.full_name, '_minor'].map(holding)).toEqual([['known_accounts'], [], []]);

  await logIn(page, ward);
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(3);
  await expectAccessible(page);
  await historyRows(page).first().click();
  for (const fact of [lunch.reference, '−GHS 8.50', 'GHS 54.00', /^Wristband$/, /^Successful$/])
    await expect(text(page, fact)).toBeVisible();
  await expectAccessible(page);
});

test('GHS 1,500 and odd text read the same on every screen and in the PDF', async ({ page, school }) => {
  const note = `<b>Ama's</b> "kɔkɔɔ" & bɛtɛ 🍲`;
  const amount = 'GHS 1,500.00';
  await page.addInitScript(() => {
    window.print = () =>
      (top.printed = { text: document.body.textContent, bold: document.querySelectorAll('b').length });
  });
  await logIn(page, school.guardian);
  await topUp(page, 'My wallet', '1,500');
  await expect(heading(page, 'Top-up successful')).toBeVisible();
  await expect(text(page, amount).first()).toBeVisible();
  await button(page, 'Done').click();

  await startSending(page, school.ward.full_name, '1500', note);
  await confirmPayment(page, school.guardian);
  await expect(text(page, note)).toBeVisible();
  await expect(text(page, `−${amount}`)).toBeVisible();
  await button(page, 'Share as PDF').click();
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toEqual({ text: expect.stringContaining(note), bold: 0 });
  expect(await page.evaluate(() => window.printed.text)).toContain(`Amount${amount}`);

  await page.goto('/app/history');
  await expect(historyRows(page).filter({ hasText: amount })).toHaveCount(3);
});

test('a phone in New York files 00:30 on the 1st under the 1st', async ({ page, school, backend }) => {
  await school.equip(school.ward, 2000);
  const bought = plus(periodsAt(await backend.clock.now()).monthly.resetsAt, 30 * MINUTE_MS);
  await backend.clock.moveTo(bought);
  await school.buy(school.ward, 500);
  await backend.clock.nextMorning();
  await backend.clock.nextMorning();

  await logIn(page, school.guardian);
  await openTab(page, 'History');
  await button(page, 'Filter').click();
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Purchase');
  for (const end of ['From', 'To']) await page.getByLabel(end, { exact: true }).fill(bought.slice(0, 10));
  await expectAccessible(page);
  await button(page, 'Show results').click();

  await expect(historyRows(page)).toHaveText([/00:30.*−GHS 5\.00/]);
  await expect(
    page.getByRole('heading', { name: formatInAccra(bought, 'dddd [1] MMMM YYYY') }),
  ).toBeVisible();
});

test('an open top-up shows on Home after a restart, and another asks first', async ({ page, school }) => {
  const { body: open } = await school.startTopUp(school.ward, 2000);
  await logIn(page, school.guardian);
  await page.reload();
  await expect(text(page, open.reference)).toBeVisible();

  await topUp(page, school.ward.full_name, '20', WAITING_NUMBER);
  await expect(text(page, 'Start another top-up?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await expectAccessible(page);
  await page.getByRole('link', { name: /back/i }).click();
  await button(page, 'Discard').click();

  await button(page, new RegExp(open.reference)).click();
  await school.answerPrompt(open, 'decline');
  await expect(heading(page, 'Top-up failed')).toBeVisible();
});

test('top-ups that ended while the app was closed each get their ending', async ({
  page,
  school,
  backend,
}) => {
  const { guardian, ward } = school;
  const { body: expired } = await school.startTopUp(ward, 2000);
  const { body: failed } = await school.startTopUp(ward, 3000);
  await school.answerPrompt(failed, 'decline');
  const short = await school.payAnotherAmount(ward, 5000, 4950);
  await backend.clock.advance(4 * MINUTE_MS);
  const row = ({ reference }) => button(page, new RegExp(reference));
  await logIn(page, guardian);
  await expect(row(failed)).toContainText('Failed');
  await expectAccessible(page);

  await Promise.all([page.waitForResponse('**/dismiss'), row(failed).click()]);
  await button(page, 'Done').click();
  await row(short).click();
  await expect(text(page, 'says you paid GHS 49.50, not GHS 50.00')).toContainText(short.reference);
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(row(expired)).toBeVisible();
  await expect(row(failed)).toBeHidden();

  await row(expired).click();
  await expect(heading(page, 'Top-up expired')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(field(page, 'Amount')).toHaveValue('20.00');
  await page.goto('/app/home');
  await button(page, /^Dismiss GHS 20.00 top-up/).click();
  await expect(row(expired)).toBeHidden();
  await page.reload();
  await expect(row(short)).toBeVisible();
  await expect(row(expired)).toBeHidden();
});

test('an extra whose reply is lost is granted once, though a retry gets 429', async ({ page, school }) => {
  const { guardian, ward } = school;
  await school.equip(ward, 5000, { daily_minor: 1000 });
  await logIn(page, guardian);
  await wardCard(page, ward).click();
  await button(page, 'Allow extra').click();
  await field(page, 'Extra amount').fill('5');
  const tooMany = {
    status: 429,
    json: { error: { code: 'rate_limited', message: 'Too many requests.', details: {} } },
  };

  for (const [answer, words] of [
    [(route) => route.fetch().then(() => route.abort()), "Can't connect, try again"],
    [(route) => route.fulfill(tooMany), 'Too many requests.'],
    [(route) => route.continue(), /has GHS 5.00 extra today/],
  ]) {
    await page.route(/extras|settle/, (route) =>
      route.request().method() === 'POST' ? answer(route) : route.continue(),
    );
    await button(page, 'Allow GHS 5.00 extra').click();
    await expect(text(page, words)).toBeVisible();
  }
  expect((await guardian.ok(limitApi.extras, { params: { id: ward.id } })).items).toHaveLength(1);
});

test('a band whose PIN went with the old secret pays again once a guardian sets one', async ({
  page,
  school,
  backend,
}) => {
  const { guardian, ward } = school;
  await school.equip(ward, 5000);
  await query(backend.databaseUrl, 'update wristbands set pin_hash = null where student_id = $1', [ward.id]);

  await logIn(page, guardian);
  await expect(wardCard(page, ward)).toContainText('Band needs a new PIN');
  await expectAccessible(page);
  await button(page, /^Set PIN: /).click();
  await expectAccessible(page);
  await button(page, 'Set a new PIN').click();
  await page.getByLabel('New band PIN', { exact: true }).fill('7305');
  await button(page, 'Save PIN').click();
  await expect(text(page, 'Band active')).toBeVisible();
  expect((await school.buy(ward, 100, { pin: '7305' })).status).toBe(200);
});

test('offline, Send is disabled and History and receipts still open; online, Send is back', async ({
  page,
  context,
  school,
}) => {
  const { reference } = await school.fund(school.guardian, 2000);
  await logIn(page, school.guardian);
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(1);
  await context.setOffline(true);

  await expect(text(page, /^Last updated \d\d:\d\d$/)).toBeVisible();
  await historyRows(page).click();
  await expect(text(page, reference)).toBeVisible();
  await page.goBack();
  await openTab(page, 'Home');
  await button(page, 'Send').click();
  await field(page, 'Amount').fill('5');
  await expect(button(page, 'Send GHS 5.00')).toBeDisabled();

  await context.setOffline(false);
  await expect(button(page, 'Send GHS 5.00')).toBeEnabled();
});

test.describe('when the connection breaks during Send', () => {
  const transfers = async (school) =>
    (await school.guardian.ok(walletApi.transactions, { query: { type: 'transfer_out' } })).items;

  async function sendAndLose(page, school, { arrives }) {
    await school.fund(school.guardian, 5000);
    await logIn(page, school.guardian);
    await page.route('**/payments/settle', (route) => route.abort());
    await page.route('**/transfers', async (route) => {
      if (arrives) await route.fetch();
      await route.abort();
    });
    await startSending(page, school.ward.full_name, '15');
    await confirmPayment(page, school.guardian);
    await expect(page.getByRole('dialog')).toContainText(
      `GHS 15.00 to ${school.ward.full_name} may have been sent`,
    );
    await page.unrouteAll();
  }

  for (const arrives of [true, false]) {
    test(`trying again pays once if the request ${arrives ? 'arrived' : 'was lost'}`, async ({
      page,
      school,
    }) => {
      await sendAndLose(page, school, { arrives });
      await confirmPayment(page, school.guardian);

      await expect(text(page, '−GHS 15.00')).toBeVisible();
      expect(await transfers(school)).toHaveLength(1);
    });
  }

  test('another amount is held back until the first is acknowledged', async ({ page, school }) => {
    await sendAndLose(page, school, { arrives: true });
    await button(page, 'Close').click();
    await field(page, 'Amount').fill('2');
    await button(page, 'Send GHS 2.00').click();
    await confirmPayment(page, school.guardian);

    await expect(text(page, /^Nothing new has been sent/)).toBeInViewport();
    await expect(field(page, 'Amount')).toHaveValue('2');
    await button(page, 'View it').click();
    await expect(text(page, '−GHS 15.00')).toBeVisible();
    expect(await transfers(school)).toHaveLength(1);
  });

  test('the form is left empty when it went through after all', async ({ page, school }) => {
    await sendAndLose(page, school, { arrives: true });
    await button(page, 'Close').click();
    await expectAccessible(page);
    await button(page, 'Check again').click();

    await expect(text(page, /GHS 15.00 to .+ went through$/)).toBeVisible();
    await expect(field(page, 'Amount')).toHaveValue('');
  });

  test('Home names a payment that did not go through', async ({ page, school }) => {
    await sendAndLose(page, school, { arrives: false });
    await page.goto('/app/home');
    await expect(text(page, `GHS 15.00 to ${school.ward.full_name} did not go through`)).toBeVisible();
  });

  test('Home tells the outcome after a restart', async ({ page, school }) => {
    await sendAndLose(page, school, { arrives: true });
    await page.goto('/app/home');

    await expect(text(page, /^Your earlier payment of GHS 15.00 to .+ went through$/)).toBeVisible();
    await expectAccessible(page);
    expect(await transfers(school)).toHaveLength(1);
  });
});
