import { expect, onTestFinished, test } from 'vitest';
import { deliver } from '../networks/simulators';
import { startMtn } from '../networks/simulators/mtn';
import { eventually, times } from '../support/backend';
import { spawnBackends } from '../support/process';
import { createSchool } from '../support/school';

test('two processes on a sandbox together stay under ten status queries a second', async () => {
  const mtn = await startMtn({ sandbox: true });
  onTestFinished(mtn.close);
  const { urls, stop } = await spawnBackends(2, mtn.env);
  onTestFinished(stop);
  const schools = await times(5, () => createSchool(urls[0], { wards: 1 }));
  for (const school of schools) await times(5, () => school.startTopUp(school.ward, 100));
  await eventually(() => expect(mtn.prompts()).toHaveLength(25));

  const [earlier, began] = [mtn.callsOf('status').length, performance.now()];
  await Promise.all(
    mtn.prompts().flatMap(({ ref }) => {
      mtn.settle(ref, 'paid');
      return urls.map((url) => deliver(mtn.callbackFor(ref), url, 'mtn'));
    }),
  );
  for (const school of schools)
    await eventually(async () => expect(await school.balanceOf(school.ward)).toBe(500));

  // A slow machine only makes queries later, so this bound holds on any.
  const queries = mtn.callsOf('status').slice(earlier);
  expect(queries.length).toBeGreaterThanOrEqual(25);
  expect(queries.filter(({ at }, index) => index + 1 > 10 * Math.ceil((at - began) / 1000))).toEqual([]);
});
