import { rmSync } from 'node:fs';
import { sql } from 'kysely';
import { afterAll, beforeAll, vi } from 'vitest';
import { demoSettings, readSettings } from '../../src/platform/settings/settings';
import { DemoClock } from '../../src/modes/demo/clock';
import { startDemo } from '../../src/modes/demo/start';
import { createClient } from './client';
import { migratedEnvironment, testEnvironment } from './process';
import { createSchool } from './school';

/**
 * A demo backend in this process for the tests of one file. Its clock stands still until a test moves it, so a
 * test can sit on the last second of a day however slow the machine is. Its database is new, unless the settings
 * in `overrides` bring a DATA_DIR.
 */
export function useBackend(overrides = {}, outside = {}) {
  let now = '2027-03-01T09:00:00.000Z';
  let env;
  const backend = {
    now: () => now,
    setTime: (instant) => void (now = new Date(instant).toISOString()),
    advance: (ms) => backend.setTime(Date.parse(now) + ms),
    school: (options) => createSchool(backend.url, options),
    client: (token) => createClient(backend.url, token),
    sql: async (strings, ...values) => (await sql(strings, ...values).execute(backend.context.db)).rows,
  };
  beforeAll(async () => {
    env = await (overrides.DATA_DIR ? testEnvironment : migratedEnvironment)(overrides);
    // Background work begins during the start, and must not see the real date either.
    const whileStarting = vi.spyOn(DemoClock.prototype, 'now').mockImplementation(backend.now);
    Object.assign(backend, await startDemo(readSettings(demoSettings, env), outside));
    backend.context.clock.now = backend.now;
    whileStarting.mockRestore();
  });
  afterAll(async () => {
    await backend.stop?.();
    rmSync(env.DATA_DIR, { recursive: true, force: true });
  });
  return backend;
}

/** Waits for background work: repeats `check` until it stops throwing. */
export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 50 });

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
