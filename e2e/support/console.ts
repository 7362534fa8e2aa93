import { expect } from '@playwright/test';

export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
export const follow = (page, name) => page.getByRole('link', { name, exact: true }).click();
export const dialog = (page) => page.getByRole('dialog');

export async function fill(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    await (value === true ? scope.getByLabel(label).check() : scope.getByLabel(label).fill(value));
  }
}

/** Opens a dialog by its button, fills it in and submits it. */
export async function act(page, label, values = {}, scope = page) {
  await press(scope, label);
  await fill(dialog(page), values);
  await dialog(page).getByRole('button').first().click();
}

export async function logIn(page, { username, password }) {
  await page.goto('/console/');
  await fill(page, { Username: username, Password: password });
  await press(page, 'Log in');
  await expect(page.getByRole('heading', { name: 'Accounts' })).toBeVisible();
}

/** The server does the work of the next such request, and its reply never arrives. */
export const loseNextReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

/** The next such request meets a fault, and the page's first try at learning its outcome fails too. */
export async function loseAnswer(page, url, fault = loseNextReply) {
  await fault(page, url);
  await loseNextRequest(page, '**/settle');
}

export const loseNextRequest = (page, url) => page.route(url, (route) => route.abort(), { times: 1 });
