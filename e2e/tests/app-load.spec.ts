import { walletApi } from '@school-wallet/contract';
import { createSchool } from '../../backend/test/support/school';
import { logIn, openTab, text } from '../support/app';
import { expect, test } from '../support/fixtures';

test('Home paints from the cache, and asks in one round however many wards there are', async ({
  page,
  backend,
}) => {
  const school = await createSchool(backend.url, { wards: 12 });
  await school.fund(school.guardian, 4200);
  await logIn(page, school.guardian);
  await expect.poll(() => page.evaluate(() => localStorage.reads)).toContain(school.ward.full_name);
  await school.fund(school.guardian, 100);

  const asked = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  // News is held too: word of that top-up would rightly have Home read again.
  await page.route(
    ({ pathname }) => !/^\/(app|auth|health)/.test(pathname),
    async (route) => {
      const { pathname } = new URL(route.request().url());
      if (!/^\/(notifications|push)/.test(pathname)) asked.push(pathname);
      await held;
      await route.continue();
    },
  );
  await page.reload();

  await expect(text(page, /^GHS 42\.00$/)).toBeVisible();
  await expect(text(page, school.ward.full_name).first()).toBeVisible();
  await expect.poll(() => asked.toSorted()).toEqual(['/me', '/topups', '/wards']);
  release();
  await expect(text(page, /^GHS 43\.00$/)).toBeVisible();
  expect(new Set(asked).size).toBe(3);
});

test('scrolling 5,000 History rows keeps few mounted and few saved', async ({ page, school }) => {
  test.slow();
  const TOTAL = 5000;
  await school.fund(school.guardian, 100);
  const [sample] = (await school.guardian.ok(walletApi.transactions)).items;
  await page.route(/\/transactions(\?|$)/, (route) => {
    const first = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: 50 }, (_, n) => ({
      ...sample,
      id: `row-${first + n}`,
      counterparty: `Row ${first + n + 1}`,
    }));
    return route.fulfill({ json: { items, next_cursor: first + 50 < TOTAL ? String(first + 50) : null } });
  });
  await logIn(page, school.guardian);
  await openTab(page, 'History');
  await expect(text(page, /^Row 1$/)).toBeVisible();

  const mostMounted = await page.evaluate(async (last) => {
    const buttons = () =>
      [...document.querySelectorAll('[role=main] [role=button]')].filter((node) => node.checkVisibility());
    let most = 0;
    for (let now = buttons(); !now.some((node) => node.textContent.includes(last)); now = buttons()) {
      most = Math.max(most, now.length);
      const list = now[0].closest('[role=main]').querySelector('[tabindex="0"]');
      if (list.scrollTop + list.clientHeight >= list.scrollHeight - 1)
        now.find((node) => node.textContent === 'Show older')?.click();
      list.scrollTop = list.scrollHeight;
      await new Promise((resolve) => setTimeout(resolve, 30));
    }
    return most;
  }, `Row ${TOTAL}`);

  expect(mostMounted).toBeLessThan(200);
  expect(await page.evaluate(() => localStorage.reads.match(/Row \d+/g).length)).toBe(50);
});
