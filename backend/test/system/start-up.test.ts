import { rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import { demoSettings, readSettings } from '../../src/config/settings';
import { startDemo } from '../../src/demo/start';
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
