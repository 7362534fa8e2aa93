import { MINUTE_MS, SECOND_MS } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { createClient } from '../../backend/test/support/client';
import { NEW_PASSWORD, otherThan, recoveryOf } from '../../backend/test/support/recovery';
import { button, field, heading, logIn, logOut, setTextSize, submitLogin, text } from '../support/app';
import { expect, expectAccessible, test as base } from '../support/fixtures';

const NO_CODE = 'No code works for this account now';
const codeField = (page) => field(page, '6-digit code');

/** A guardian's way through the screens, with the demo phone beside them. */
const test = base.extend({
  async parent({ page, backend, school }, use) {
    const api = recoveryOf(backend.url, school.guardian);
    await page.clock.install();
    await use({
      api,
      accountId: school.guardian.account_id,
      open: () => page.goto(`/app/forgot?accountId=${school.guardian.account_id}`),
      codeAfterPressing: (label) => api.codeAfter(() => button(page, label).click()),
      /** Moves the server's clock and the phone's. */
      async wait(ms) {
        await backend.clock.advance(ms);
        await page.clock.fastForward(ms);
      },
      async enter(code, password = NEW_PASSWORD) {
        await codeField(page).fill(code);
        await field(page, 'New password').fill(password);
        await button(page, 'Save password').click();
      },
      async expectReset() {
        await expect(text(page, 'Your password was changed')).toBeVisible();
        await expect(field(page, 'Account ID')).toHaveValue(school.guardian.account_id);
        expect((await api.logIn(NEW_PASSWORD)).status).toBe(200);
      },
    });
  },
});

async function expectSays(page, words) {
  await expect(text(page, words)).toBeVisible();
  await expectAccessible(page);
}

test('a parent who has only their phone reaches Home', async ({ page, backend, school, parent }) => {
  const { phone } = school.guardian;
  const textedId = async () => {
    const { items } = await createClient(backend.url).ok(demoApi.sms, { query: { to: phone } });
    return /account ID\. [^:]+: (\w+)\./.exec(JSON.stringify(items))?.[1];
  };
  await page.goto('/app/');
  await field(page, 'Account ID').fill(phone);
  await expectSays(page, 'That looks like a phone number.');
  await button(page, /^Text my ID to /).click();
  await expectSays(page, 'What is your phone number?');
  await button(page, 'Send my ID').click();
  await expectSays(page, 'Enter the ID from the SMS');
  expect(page.url()).not.toContain(phone);

  await expect.poll(textedId).toBeTruthy();
  await field(page, 'Account ID').fill(await textedId());
  await parent.enter(await parent.codeAfterPressing('Send code'));
  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Log in').click();
  await expect(heading(page, /^Hello, /)).toBeVisible();
});

test("a stranger's wrong passwords do not keep a parent out of a phone they have used", async ({
  page,
  school: { guardian },
  parent,
}) => {
  await logIn(page, guardian);
  await logOut(page);
  for (let tries = 0; tries < 5; tries++) await parent.api.logIn('wrong-password-1');
  expect((await parent.api.logIn(guardian.password)).code).toBe('locked');

  await page.reload();
  await page.getByRole('radio', { name: guardian.full_name }).click();
  await expectAccessible(page);
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(guardian.password);
  await page.keyboard.press('Enter');
  await expect(heading(page, /^Hello, /)).toBeVisible();
});

test('with large text on a shared phone, a reset ends with its notice in sight', async ({
  page,
  school,
  parent,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await setTextSize(page, 200);
  for (const user of [school.ward, school.guardian]) {
    await logIn(page, user);
    await logOut(page);
  }
  await button(page, 'Help logging in').scrollIntoViewIfNeeded();
  await button(page, 'Forgot password').click();
  await parent.enter(await parent.codeAfterPressing('Send code'));
  await expect(text(page, 'Your password was changed')).toBeInViewport({ ratio: 1 });
});

test('a locked-out parent resets from the lock message and logs in at once', async ({ page, parent }) => {
  for (let tries = 0; tries < 5; tries++) await parent.api.logIn('wrong-password-1');
  await page.goto('/app/login');
  await submitLogin(page, { account_id: parent.accountId, password: 'wrong-password-1' });
  await expectSays(page, 'Too many wrong passwords');
  await button(page, 'Reset your password now').click();
  await expectSays(page, 'Which account?');

  const code = await parent.codeAfterPressing('Send code');
  await expectSays(page, /^Expires in (10:00|9:\d\d)$/);
  await expect(codeField(page)).toBeFocused();
  await page.keyboard.type(code);
  await expectSays(page, 'Choose a new password');
  await page.keyboard.type(NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await parent.expectReset();

  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Log in').click();
  await expect(page.getByRole('heading', { name: /^Hello, / })).toBeVisible();
});

test('the boxes take a paste whole, and edit from the end', async ({ page, context, parent }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await parent.open();
  await button(page, 'I already have a code').click();
  await expect(codeField(page)).toHaveAttribute('autocomplete', 'one-time-code');
  await expect(codeField(page)).toHaveAttribute('inputmode', 'numeric');

  for (const [pasted, held] of [
    ['004217', '004217'],
    ['004 217 ', '004217'],
    ["908070 is the School Wallet code to reset Ama's password.", '908070'],
  ]) {
    await page.evaluate((words) => navigator.clipboard.writeText(words), pasted);
    await codeField(page).press('ControlOrMeta+V');
    await expect(codeField(page)).toHaveValue(held);
    await expect(text(page, NO_CODE)).toBeVisible();
  }
  await codeField(page).click({ position: { x: 20, y: 30 } });
  await page.keyboard.press('Backspace');
  await expect(codeField(page)).toHaveValue('90807');
});

test('a wrong or replaced code is refused before a password is asked for', async ({ page, parent }) => {
  await parent.open();
  const first = await parent.codeAfterPressing('Send code');
  await codeField(page).fill(otherThan(first));
  await expectSays(page, 'That code is not right. 4 tries left.');
  await expect(codeField(page)).toHaveValue(otherThan(first));

  await expect(button(page, /^Resend in /)).toBeDisabled();
  await parent.wait(MINUTE_MS);
  const second = await parent.codeAfterPressing('Resend');
  await expectSays(page, 'A new code is on its way');
  await codeField(page).fill(first);
  await expectSays(page, 'replaced by a newer one');
  await parent.enter(second);
  await parent.expectReset();
});

test('an expired code offers a new one, whichever clock notices', async ({ page, backend, parent }) => {
  await parent.open();
  await parent.codeAfterPressing('Send code');
  await parent.wait(10 * MINUTE_MS);
  await expectSays(page, NO_CODE);

  const late = await parent.codeAfterPressing('Send a new code');
  await backend.clock.advance(10 * MINUTE_MS);
  await codeField(page).fill(late);
  await expect(text(page, NO_CODE)).toBeVisible();
  await parent.wait(MINUTE_MS);
  await parent.enter(await parent.codeAfterPressing('Send a new code'));
  await parent.expectReset();
});

test("the last try offers a new code, and the day's last try offers the school", async ({ page, parent }) => {
  await parent.open();
  const first = await parent.codeAfterPressing('Send code');
  await parent.api.guessWrong(4, first);
  await codeField(page).fill(otherThan(first));
  await expectSays(page, 'no tries are left. Ask for a new code.');

  await parent.wait(MINUTE_MS);
  const second = await parent.codeAfterPressing('Send a new code');
  await parent.api.guessWrong(4, second);
  await codeField(page).fill(otherThan(second));
  await expectSays(page, 'no tries are left. Try again in 24 hours');
  await button(page, 'What the school can do').click();
  await expectSays(page, 'give you a temporary password');
});

test('too many codes leaves the last one usable', async ({ page, backend, parent }) => {
  let code;
  for (let sent = 0; sent < 5; sent++) {
    code = await parent.api.getCode();
    await backend.clock.advance(61 * SECOND_MS);
  }
  await parent.open();
  await button(page, 'Send code').click();
  await expectSays(page, 'Too many codes were asked for. Try again in 24 hours');
  await button(page, 'I already have a code').click();
  await parent.enter(code);
  await parent.expectReset();
});

test('a weak, common or current password stays on its step and costs nothing', async ({
  page,
  school,
  parent,
}) => {
  await parent.open();
  await parent.enter(await parent.codeAfterPressing('Send code'), 'only letters');
  await expectSays(page, 'Include at least one digit.');
  for (const [password, words] of [
    ['password1', 'too common'],
    [school.guardian.password, 'That is your current password'],
  ]) {
    await field(page, 'New password').fill(password);
    await button(page, 'Save password').click();
    await expect(text(page, words)).toBeVisible();
    await expect(field(page, 'New password')).toHaveValue(password);
  }
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await parent.expectReset();
});

test('lost replies and going offline keep what was typed', async ({ page, context, parent }) => {
  const loseReply = (path) =>
    page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await parent.open();
  await loseReply('/auth/forgot');
  const code = await parent.codeAfterPressing('Send code');
  await expectSays(page, "Can't connect, try again");
  await button(page, 'Send code').click();

  await loseReply('/auth/reset');
  await parent.enter(code);
  await expectSays(page, "Can't connect, try again");
  await context.setOffline(true);
  await expectSays(page, "You're offline");
  await expect(button(page, 'Save password')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Save password').click();
  await parent.expectReset();
  expect(await parent.api.codes()).toEqual([code]);
});

test('a restart reopens at the code step, having saved neither code nor password', async ({
  page,
  parent,
}) => {
  const stored = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage, history.state]));
  await parent.open();
  const code = await parent.codeAfterPressing('Send code');
  await codeField(page).fill(code);
  await field(page, 'New password').fill(NEW_PASSWORD);
  expect(page.url() + (await stored())).not.toMatch(new RegExp(`\\b${code}\\b|${NEW_PASSWORD}`));

  await parent.wait(4 * MINUTE_MS);
  await page.goto('/app/');
  await expect(text(page, /^Expires in [45]:\d\d$/)).toBeVisible();
  await button(page, 'No code?').click();
  await expectSays(page, 'A mistyped ID gets no code');
  await button(page, 'Got it').click();
  await parent.enter(code);
  await parent.expectReset();
  expect(await stored()).not.toContain(parent.accountId);

  await page.reload();
  await expect(button(page, 'Log in')).toBeVisible();
  await expect(text(page, 'Your password was changed')).toHaveCount(0);
});

test("the browser's Back goes one step at a time", async ({ page, parent }) => {
  await page.goto('/app/forgot/reset');
  await field(page, 'Account ID').fill(parent.accountId);
  await button(page, 'I already have a code').click();
  await expect(codeField(page)).toBeVisible();

  await page.goBack();
  await expect(text(page, 'Which account?')).toBeVisible();
});
