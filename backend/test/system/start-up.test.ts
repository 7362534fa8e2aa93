import { rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import { demoSettings, readSettings } from '../../src/platform/settings/settings';
import { startDemo } from '../../src/modes/demo/start';
import { times } from '../support/backend';
import { query } from '../support/postgres';
import { testEnvironment } from '../support/process';

test.each(['false', 'true'])(
  'four backends that start at once on an empty database all come up (sample: %s)',
  async (sample) => {
    const env = await testEnvironment({ DEMO_SAMPLE: sample });
    const backends = await times(4, () => startDemo(readSettings(demoSettings, env)));
    expect(await times(4, async (index) => (await fetch(`${backends[index].url}/health`)).status)).toEqual([
      204, 204, 204, 204,
    ]);
    expect(await query(env.DATABASE_URL, 'select from schools')).toHaveLength(sample === 'true' ? 2 : 0);
    await Promise.all(backends.map((backend) => backend.stop()));
    rmSync(env.DATA_DIR, { recursive: true });
  },
);

test('a backend with another secret than the database was first used with is refused', async () => {
  const first = await testEnvironment();
  const second = await testEnvironment({ DATABASE_URL: first.DATABASE_URL });
  await (await startDemo(readSettings(demoSettings, first))).stop();
  await expect(startDemo(readSettings(demoSettings, second))).rejects.toThrow('another DATA_DIR');
  for (const env of [first, second]) rmSync(env.DATA_DIR, { recursive: true });
});
