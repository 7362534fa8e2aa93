import { accountApi, authApi, DAY_MS, MINUTE_MS, notificationApi } from '@school-wallet/contract';
import { rosterApi, staffAccountApi } from '@school-wallet/contract/staff';
import { describe, expect, test } from 'vitest';
import { pruneImports, startRecord } from '../../src/flows/roster/records';
import { eventually, useBackend } from '../support/backend';
import { userAt } from '../support/school';
import {
  CLEAN,
  csv,
  HEADINGS,
  manyRows,
  NEEDS_A_MESSAGE,
  SAVED_BY_EXCEL,
  TYPED_WITH_SEMICOLONS,
  upload,
  workbook,
} from './files';

const backend = useBackend();
const NO_CHANGES = { students: 0, guardians: 0, links: 0, invitations: 0, classes: 0 };
const AUNT = 'J201,Esi Quaye,,Araba Sam,0244100205,aunt';

const everythingIn = (school) => backend.sql`
  select to_jsonb(users), (select jsonb_agg(links order by guardian_id) from guardian_links links where student_id = users.id)
  from users where school_id = ${school.id} order by id`;
const slipOf = (slips, name) => slips.find((slip) => slip.full_name === name);
const wardsOf = async (guardian) => (await guardian.ok(accountApi.wards)).items.map((ward) => ward.full_name);
const recent = async (school) =>
  (await school.staff.ok(rosterApi.recent, { params: { id: school.id } })).items;

async function imported(file = CLEAN) {
  const school = await backend.school({ wards: 1 });
  const { body } = await upload(school, file);
  expect(body).toMatchObject({ imported: true, problems: [] });
  return { school, slips: body.slips };
}

async function expectNoChange(school, file, options = {}) {
  const before = await everythingIn(school);
  const answer = await upload(school, file, options);
  expect(await everythingIn(school)).toEqual(before);
  return answer.body;
}

describe('a first import', () => {
  test('issues slips that sign in, family by family, with one account for a shared guardian', async () => {
    const { school, slips } = await imported();
    expect(slips.map((slip) => slip.full_name)).toEqual([
      'Esi Quaye',
      'Adwoa Quaye',
      'Yaw Quaye',
      'Kojo Quaye',
      "Sɛlɔm D'Almeida",
      'Kɔku Agbo, Snr',
    ]);
    expect(slips[1].wards).toEqual(['Esi Quaye', 'Kojo Quaye']);
    expect(await wardsOf(userAt(backend.url, slips[1]))).toEqual(['Esi Quaye', 'Kojo Quaye']);
    expect(await userAt(backend.url, slips[0]).ok(accountApi.me)).toMatchObject({
      role: 'student',
      phone: '0244100201',
    });
    expect((await school.reconcile()).balanced).toBe(true);
  });

  test('a shared phone or a shared name alone is two guardians', async () => {
    const { slips } = await imported(
      csv('J1,Esi,,Adwoa,0244100201,', 'J1,Esi,,Yaw,0244100201,', 'J2,Kojo,,Adwoa,0204100202,'),
    );
    expect(slips.filter((slip) => slip.role === 'guardian')).toHaveLength(3);
  });

  test('a dry run, a misspelt dry run and a file with any problem change nothing', async () => {
    const school = await backend.school();
    expect(await expectNoChange(school, CLEAN, { dry_run: true })).toMatchObject({
      imported: false,
      slips: [],
    });
    expect(await expectNoChange(school, CLEAN, { dryrun: true })).toMatchObject({
      error: { code: 'invalid_request' },
    });
    expect(await expectNoChange(school, NEEDS_A_MESSAGE)).toMatchObject({ imported: false, slips: [] });
  });

  test('a failure at the last step leaves nothing', async () => {
    const school = await backend.school();
    await backend.sql`alter table guardian_links add constraint refuses_one check (relationship <> 'refused')`;
    expect(await expectNoChange(school, `${CLEAN}\nJ9,Ato,,Ekow,0244100209,refused`)).toMatchObject({
      error: { code: 'internal' },
    });
    expect(await recent(school)).toEqual([]);
  });

  test('shows its progress, and one whose process died shows as stopped', async () => {
    const school = await backend.school();
    const importing = upload(school, csv(...manyRows(100)));
    await eventually(async () => {
      const [running] = await recent(school);
      expect(running).toMatchObject({ status: 'running', accounts: 200 });
      expect(running.accounts_ready).toBeGreaterThan(0);
    });
    await importing;
    await startRecord(backend.context, school.id, 'someone', 10);
    backend.advance(3 * MINUTE_MS);
    expect(await recent(school)).toMatchObject([
      { status: 'stopped' },
      { status: 'done', accounts_ready: 200 },
    ]);
  });
});

describe('importing again', () => {
  test('changes nothing, however the file was saved', async () => {
    const { school } = await imported();
    for (const file of [CLEAN, SAVED_BY_EXCEL, TYPED_WITH_SEMICOLONS, CLEAN.replace("D'A", 'D’A')]) {
      expect(await expectNoChange(school, file)).toMatchObject({
        imported: true,
        changes: NO_CHANGES,
        slips: [],
      });
    }
    expect(await recent(school)).toHaveLength(1);
  });

  test('knows a student whose admission number has lost its zeros', async () => {
    const { school } = await imported(csv('0042,Esi,,Adwoa,0244100201,'));
    expect((await expectNoChange(school, csv('42,Esi,,Adwoa,244100201,'))).imported).toBe(true);
  });

  test("refuses another student's admission number", async () => {
    const { school } = await imported();
    const { problems } = await expectNoChange(school, csv('j201,Efua Sam,,Araba Sam,0244100205,aunt'));
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining('already belongs to Esi Quaye') }]);
  });

  test("gives a new sibling the guardian's account, even after a change of phone", async () => {
    const { school, slips } = await imported();
    const adwoa = slipOf(slips, 'Adwoa Quaye');
    await backend.sql`update users set phone = '0594100299' where id = ${adwoa.id}`;
    const { body } = await upload(school, `${CLEAN}\nJ205,Ato Quaye,,Adwoa Quaye,0244100201,mother`);
    expect(body.slips.map((slip) => slip.full_name)).toEqual(['Ato Quaye']);
    expect(await wardsOf(userAt(backend.url, adwoa))).toContain('Ato Quaye');
  });

  test('never restores a removed link, under another phone or spelling', async () => {
    const { school, slips } = await imported();
    await backend.sql`update guardian_links set status = 'removed' where guardian_id = ${slipOf(slips, 'Yaw Quaye').id}`;
    for (const file of [CLEAN, CLEAN.replace('0204100202', '0204100299'), CLEAN.replace('Yaw', 'Mr Yaw')]) {
      expect(await expectNoChange(school, file)).toMatchObject({
        imported: true,
        additions: [],
        notes: [{ row: 3, message: expect.stringContaining('stays removed') }],
      });
    }
  });

  test('never reopens or replaces a closed account', async () => {
    const { school, slips } = await imported();
    await backend.sql`update users set closed_at = now() where id in (${slipOf(slips, 'Yaw Quaye').id}, ${slipOf(slips, 'Kojo Quaye').id})`;
    expect(await expectNoChange(school, CLEAN)).toMatchObject({
      imported: true,
      notes: [{ row: 3 }, { row: 4 }],
    });
  });

  test('asks before giving an existing student a guardian, and the answer covers only what was asked', async () => {
    const { school } = await imported();
    const file = `${CLEAN}\n${AUNT}`;
    const asked = await expectNoChange(school, file, { dry_run: true });
    expect(asked).toMatchObject({
      problems: [],
      additions: [{ row: 6, message: expect.stringContaining('Araba Sam') }],
    });
    expect(await expectNoChange(school, file)).toMatchObject({ imported: false, problems: [{ row: 6 }] });
    const agreed = { add_guardians: asked.additions_token };
    expect((await expectNoChange(school, file.replace('0244100205', '0244100206'), agreed)).imported).toBe(
      false,
    );

    const without = await upload(school, `${file}\nJ206,Ato Mills,,Ekow Mills,0244100207,father`, {
      add_guardians: 'none',
    });
    expect(without.body.slips.map((slip) => slip.full_name)).toEqual(['Ato Mills', 'Ekow Mills']);
    const { body } = await upload(school, file, agreed);
    expect(await wardsOf(userAt(backend.url, body.slips[0]))).toEqual(['Esi Quaye']);
  });
});

describe('a later file', () => {
  const inClasses = (...classes) =>
    [
      'Adm No,Name,Parent,Contact,Class',
      ...classes.map((name, n) => `J${n},Pupil ${n},Adwoa Quaye,0244100201,${name}`),
    ].join('\n');
  const note = (kind, words) => ({ kind, message: expect.stringContaining(words) });

  test('says which classes change, then changes those and no others', async () => {
    const { school, slips } = await imported(inClasses('JHS 1', 'BS 4', 'BS 2'));
    expect(slips.map((slip) => slip.class)).toEqual(['JHS 1', 'JHS 1', 'BS 4', 'BS 2']);
    const file = inClasses('JHS 2', 'BS 4', '');
    expect(await expectNoChange(school, file, { dry_run: true })).toMatchObject({
      changes: { ...NO_CHANGES, classes: 1 },
      notes: [note('new_class', 'Pupil 0 moves from JHS 1 to JHS 2')],
    });
    await upload(school, file);
    const stored =
      await backend.sql`select class from users where school_id = ${school.id} and class is not null order by admission_number`;
    expect(stored.map((user) => user.class)).toEqual(['JHS 2', 'BS 4', 'BS 2']);
  });

  test("gives a sibling the guardian's account under another spelling, but not his wife's", async () => {
    const { school, slips } = await imported(csv('J1,Esi,,John Quaye,0244100201,father'));
    const wife = await upload(school, csv('J2,Ato,,Mrs John Quaye,0244100201,'), { dry_run: true });
    expect(wife.body).toMatchObject({ changes: { guardians: 1 }, notes: [] });
    const { body } = await upload(school, csv('J3,Aba,,Mr QUAYE JOHN,0244100201,'));
    expect(body.notes).toMatchObject([note('merge', slips[1].account_id)]);
    expect(await wardsOf(userAt(backend.url, slips[1]))).toEqual(['Aba', 'Esi']);
  });

  test('issues nobody twice who has no phone or guardian, and matches nobody by name alone', async () => {
    const file = csv('J1,Esi,,Adwoa Quaye,,', 'J2,Ato,,Yaw Sam,+44 7700 900123,', 'J3,Aba,,,,');
    const { school, slips } = await imported(file);
    expect(slips).toHaveLength(5);
    expect((await expectNoChange(school, file)).imported).toBe(true);
    expect((await upload(school, csv('J4,Ebo,,Adwoa Quaye,,'))).body.slips).toHaveLength(2);
    expect((await upload(school, csv('J5,Efua,,,,'))).body.slips).toHaveLength(1);
  });

  test('knows accounts that 0.1.0 made with half a name, a landline or one spelling each', async () => {
    const { school, slips } = await imported(
      csv('J1,Esi,,Adwoa Quaye,0244100201,', 'J2,Ato,,Mrs Adwoa Quaye,0244100202,'),
    );
    await backend.sql`update users set phone = '0302100201' where id in (${slips[1].id}, ${slips[3].id})`;
    const file = csv('J1,Esi Quaye,,Adwoa Quaye,0302100201,', 'J2,Ato,,Mrs Adwoa Quaye,0302100201,');
    const again = await expectNoChange(school, file);
    expect(again.imported).toBe(true);
    expect(again.notes).toContainEqual({ row: 2, ...note('kept', 'keeps the name Esi') });
    expect((await upload(school, csv('J3,Aba,,Adwoa Quaye,0302100201,'))).body.changes.guardians).toBe(0);
  });

  test.each([null, 'J-0201'])(
    'points out an account issued by hand with the number %s',
    async (admission_number) => {
      const school = await backend.school();
      const body = { role: 'student', full_name: 'QUAYE Esi Nhyira', admission_number };
      const { id, account_id } = await school.staff.ok(staffAccountApi.issue, {
        params: { id: school.id },
        body,
      });
      const check = async () => (await upload(school, CLEAN, { dry_run: true })).body;
      expect((await check()).notes).toMatchObject([note('second_account', account_id)]);
      await school.staff.ok(staffAccountApi.correct, {
        params: { id },
        body: { full_name: body.full_name, admission_number: 'J201' },
      });
      expect(await check()).toMatchObject({ problems: [], changes: { students: 2 } });
    },
  );

  test("imports with the clerk's columns, from a sheet whose name cannot be stored", async () => {
    const { school } = await imported();
    const rows = [
      ['Adm No', 'Name', 'Sponsor', 'Tel'],
      ['J201', 'Esi Quaye', 'Araba Sam', 244100205],
    ];
    const file = workbook({ 'A&#0;&#xD800;': rows, Notes: [['None']] });
    const columns = '1C:guardian_name';
    const { additions_token } = await expectNoChange(school, file, { columns, dry_run: true });
    const { body } = await upload(school, file, { columns, add_guardians: additions_token });
    expect(body.slips).toMatchObject([{ full_name: 'Araba Sam' }]);
  });
});

describe('a guardian given by account ID', () => {
  const withId = (...rows) => [`${HEADINGS},guardian_account_id`, ...rows].join('\n');

  test('from another school is invited once, sees nothing until accepting, and is not described', async () => {
    const { guardian } = await backend.school({ wards: 1 });
    const { full_name, phone } = await guardian.ok(accountApi.me);
    const school = await backend.school();
    const file = withId(`J1,Esi Quaye,,,,mother,${guardian.account_id.toLowerCase()}`);
    const { body } = await upload(school, file);
    expect(body.changes).toEqual({ students: 1, guardians: 0, links: 0, invitations: 1, classes: 0 });
    for (const secret of [full_name, phone]) expect(JSON.stringify(body)).not.toContain(secret);

    await expectNoChange(school, file);
    expect((await guardian.ok(notificationApi.list)).items).toMatchObject([{ kind: 'ward_invitation' }]);
    expect(await wardsOf(guardian)).not.toContain('Esi Quaye');
    await guardian.ok(accountApi.answerInvitation, {
      params: { id: body.slips[0].id },
      body: { accept: true },
    });
    expect(await wardsOf(guardian)).toContain('Esi Quaye');
  });

  test('from this school is linked at once', async () => {
    const school = await backend.school();
    await upload(school, withId(`J1,Esi Quaye,,,,mother,${school.guardian.account_id}`));
    expect(await wardsOf(school.guardian)).toContain('Esi Quaye');
  });

  test("must be a guardian's, and this guardian's", async () => {
    const school = await backend.school();
    const file = withId(
      'J1,Esi,,,,,ZZZZZZZZZZ',
      `J2,Kojo,,,,,${school.ward.account_id}`,
      `J3,Ato,,Ekow Mills,0244100207,,${school.guardian.account_id}`,
    );
    expect((await expectNoChange(school, file)).problems.map(({ row }) => row)).toEqual([2, 3, 4]);
  });

  test("without one, another school's guardian is never matched", async () => {
    await imported();
    expect((await imported()).slips).toHaveLength(6);
  });
});

describe('a lost reply', () => {
  test('is answered again under the same key, which no other file or dry run can use up', async () => {
    const school = await backend.school();
    const key = 'one-import-key';
    await upload(school, CLEAN, { key, dry_run: true });
    const first = await upload(school, CLEAN, { key });
    expect(first.body.slips).toHaveLength(6);
    expect((await upload(school, CLEAN, { key })).body).toEqual(first.body);
    expect((await upload(school, SAVED_BY_EXCEL, { key })).code).toBe('key_reused');
  });

  test('leaves the unused slips with the school for a week, encrypted', async () => {
    const { school, slips } = await imported();
    const [{ id: import_id }] = await recent(school);
    const slipsAt = ({ staff, id }) => staff.call(rosterApi.slips, { params: { id, import_id } });
    const [used, ...unused] = slips;
    await userAt(backend.url, used).ok(accountApi.me);
    expect((await slipsAt(school)).body.items).toEqual(unused);
    await school.nobody.ok(authApi.login, { body: unused[0] });

    const stored =
      await backend.sql`select (select jsonb_agg(t) from roster_imports t) a, (select jsonb_agg(t) from idempotency_keys t) b, (select jsonb_agg(t) from audit_events t) c`;
    expect(JSON.stringify(stored)).not.toContain(unused[0].password);
    const other = await backend.school();
    expect((await slipsAt(other)).status).toBe(404);
    expect((await slipsAt({ ...other, id: school.id })).status).toBe(404);
    expect((await upload({ ...other, id: school.id }, CLEAN)).status).toBe(404);

    backend.advance(8 * DAY_MS);
    expect((await slipsAt(school)).status).toBe(404);
    await pruneImports(backend.context);
    expect(await backend.sql`select id from roster_imports`).toEqual([]);
  });
});
