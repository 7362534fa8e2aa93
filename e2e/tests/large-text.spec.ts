import { walletApi } from '@school-wallet/contract';
import { button, logIn, setTextSize, text, wardCard } from '../support/app';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

/** The words that cross the window's edge, other than in a strip made to scroll sideways. */
function overflowingWords() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input, select')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < 0 || right > innerWidth) && !scrollsSideways(element);
    })
    .map((element) => element.textContent);
}

test('the main screens fit a small phone at 200% text', async ({ page, school }) => {
  const { guardian, ward } = school;
  await school.equip(ward, 150_000);
  await school.buy(ward, 850);
  await setTextSize(page, 200);
  await logIn(page, guardian);
  expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe('32px');

  const screens = {
    home: wardCard(page, ward),
    history: button(page, /Bal\. GHS/),
    'top-up': button(page, 'Top up'),
    send: button(page, 'Send'),
    [`wards/${ward.id}`]: button(page, 'Edit limits'),
    [`wards/${ward.id}/limits`]: button(page, 'Save limits'),
    support: button(page, 'New ticket'),
    profile: button(page, 'Log out'),
  };
  for (const [path, landmark] of Object.entries(screens)) {
    await page.goto(`/app/${path}`);
    await expect(landmark.first()).toBeVisible();
    expect(await page.evaluate(overflowingWords), path).toEqual([]);
  }
});

test('a long unbroken word stays inside the receipt and its PDF', async ({ page, school }) => {
  const { guardian, ward } = school;
  const note = 'W'.repeat(140);
  await school.fund(guardian, 2000);
  const body = { ward_id: ward.id, amount_minor: 500, note, password: guardian.password };
  const { id } = await guardian.ok(walletApi.transfer, { body });
  await page.addInitScript(() => {
    window.print = () => (top.printed = document.documentElement.outerHTML);
  });
  await logIn(page, guardian);
  await page.goto(`/app/receipts/${id}`);
  await expect(text(page, note)).toBeVisible();
  expect(await page.evaluate(overflowingWords)).toEqual([]);

  await button(page, 'Share as PDF').click();
  await page.setContent(await (await page.waitForFunction(() => window.printed)).jsonValue());
  await expect(text(page, note)).toBeVisible();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
});
