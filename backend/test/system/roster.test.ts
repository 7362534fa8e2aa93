import { rosterApi } from '@school-wallet/contract/staff';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { csv, manyRows, upload } from '../roster/files';
import { eventually, times } from '../support/backend';
import { spawnBackends } from '../support/process';
import { createSchool } from '../support/school';

let cluster;
beforeAll(async () => {
  cluster = await spawnBackends(2);
});
afterAll(() => cluster.stop());

test('imports at once on two processes issue each account once', async () => {
  for (let round = 0; round < 5; round++) {
    const school = await createSchool(cluster.urls[0], { wards: 1 });
    // Each file has a student of its own, and a student and guardian that all share.
    const fileOf = (n) =>
      csv(
        `S${n},Sibling ${n},,Adwoa Quaye,0244100201,mother`,
        'J201,Esi Quaye,,Adwoa Quaye,0244100201,mother',
      );
    const answers = await times(6, (n) => upload(school, fileOf(n), { url: cluster.urls[n % 2] }));
    expect(answers.map(({ body }) => body.imported)).toEqual(Array(6).fill(true));
    const names = answers.flatMap(({ body }) => body.slips.map((slip) => slip.full_name));
    expect(names.filter((name) => name.endsWith('Quaye')).sort()).toEqual(['Adwoa Quaye', 'Esi Quaye']);
    expect(names).toHaveLength(8);
  }
});

test('a retry that overtakes its first try gets the same slips', async () => {
  const school = await createSchool(cluster.urls[0], { wards: 1 });
  const answers = await times(2, (n) =>
    upload(school, csv(...manyRows(10)), { key: 'one-import-key', url: cluster.urls[n] }),
  );
  expect(answers[0].body.slips).toHaveLength(20);
  expect(answers[1].body).toEqual(answers[0].body);
});

test('a process killed mid-import leaves nothing, and the file then imports elsewhere', async () => {
  const school = await createSchool(cluster.urls[0], { wards: 1 });
  const file = csv(...manyRows(150));
  const lost = upload(school, file, { url: cluster.urls[1] }).catch(() => 'lost');
  await eventually(async () => {
    const { items } = await school.staff.ok(rosterApi.recent, { params: { id: school.id } });
    expect(items[0].accounts_ready).toBeGreaterThan(0);
  });
  await cluster.backends[1].kill();
  expect(await lost).toBe('lost');
  expect((await upload(school, file)).body.slips).toHaveLength(300);
});
