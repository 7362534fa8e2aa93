import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const OWN_PASSWORD = 'kenkey and fish 42';

interface User {
  account_id: string;
  password: string;
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** Screens further down the stack stay in the page, hidden, so only visible text counts. */
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function submitLogin(page: Page, user: User) {
  await field(page, 'Account ID').fill(user.account_id);
  await field(page, 'Password').fill(user.password);
  await button(page, 'Log in').click();
}

/** Ends on Home. A temporary password is changed on the way, and `user.password` with it. */
export async function logIn(page: Page, user: User) {
  await page.goto('/app/login');
  await submitLogin(page, user);
  const home = page.getByRole('heading', { name: /^Hello, / });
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

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
