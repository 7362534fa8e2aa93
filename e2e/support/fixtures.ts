import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { addDays, dayOf, HOUR_MS, plus, startOfDay } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { createClient } from '../../backend/test/support/client';
import { spawnBackends } from '../../backend/test/support/process';
import { createSchool } from '../../backend/test/support/school';

function clockOf(url) {
  const client = createClient(url);
  const now = async () => (await client.call(demoApi.sms)).headers.get('x-server-time');
  const moveTo = (instant) => client.ok(demoApi.moveClock, { body: { now: instant } });
  return {
    now,
    moveTo,
    advance: async (ms) => moveTo(plus(await now(), ms)),
    nextMorning: async () => moveTo(plus(startOfDay(addDays(dayOf(await now()), 1)), 9 * HOUR_MS)),
  };
}

/** Each worker has its own backend and so its own clock. `school` is a fresh one with API clients for its people. */
export const test = base.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const { urls, env, stop } = await spawnBackends(1, { DEMO_MOMO_DELAY_MS: '500' });
      const clock = clockOf(urls[0]);
      // So that no test runs into midnight by accident.
      await clock.nextMorning();
      await use({ url: urls[0], databaseUrl: env.DATABASE_URL, clock });
      await stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ backend }, use) => use(backend.url),
  school: async ({ backend }, use) => use(await createSchool(backend.url)),
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`)).toEqual([]);
}

export { expect };
