import { expect, type Page } from '@playwright/test';

export const OWN_PASSWORD = 'kenkey and fish 42';

interface User {
  account_id: string;
  password: string;
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
export const wardCard = (page: Page, ward: { full_name: string }) =>
  button(page, new RegExp(`^${ward.full_name} Balance`));
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** Screens further down the stack stay in the page, hidden, so only visible text counts. */
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function submitLogin(page: Page, user: User) {
  await expect(field(page, 'Password')).toBeVisible();
  if (await field(page, 'Account ID').isHidden())
    await page.getByRole('radio', { name: 'Another account' }).click();
  await field(page, 'Account ID').fill(user.account_id);
  await field(page, 'Password').fill(user.password);
  await button(page, 'Log in').click();
}

/** Ends on Home. A temporary password is changed on the way, and `user.password` with it. */
export async function logIn(page: Page, user: User) {
  await page.goto('/app/login');
  await submitLogin(page, user);
  const home = heading(page, /^Hello, /);
  await expect(home.or(field(page, 'New password'))).toBeVisible();
  if (await home.isVisible()) return;

  await field(page, 'New password').fill(OWN_PASSWORD);
  await button(page, 'Save password').click();
  await button(page, 'Not now').click();
  user.password = OWN_PASSWORD;
  await expect(home).toBeVisible();
}

export async function logOut(page: Page) {
  await openTab(page, 'Profile');
  await button(page, 'Log out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Log out' }).click();
  await expect(button(page, 'Log in')).toBeVisible();
}

/** Sets the browser's text size, as its settings page does. The app reads it when it loads. */
export async function setTextSize(page: Page, percent: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}

/** From Home to the approval screen. `number` replaces the default one. */
export async function topUp(page: Page, wallet: string, amount: string, number?: string) {
  await button(page, 'Top up').click();
  await page.getByRole('radio', { name: wallet }).click();
  await field(page, 'Amount').fill(amount);
  if (number) await field(page, 'MoMo number').fill(number);
  await button(page, /^Top up GHS/).click();
}

/** From Home to the confirmation sheet. */
export async function startSending(page: Page, ward: string, amount: string, note = '') {
  await button(page, 'Send').click();
  await page.getByRole('radio', { name: ward }).click();
  await field(page, 'Amount').fill(amount);
  await field(page, 'Note (optional)').fill(note);
  await button(page, /^Send GHS/).click();
}

export async function confirmPayment(page: Page, user: User) {
  await field(page, 'Your password').fill(user.password);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Send|Pay) GHS/ })
    .click();
}

/** The rows of History, each of which ends with the balance after it. */
export const historyRows = (page: Page) => button(page, /Bal\. GHS/);
