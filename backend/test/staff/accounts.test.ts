import { accountApi, authApi, DAY_MS, walletApi } from '@school-wallet/contract';
import {
  staffAccountApi,
  staffBandApi,
  staffReportApi,
  staffTopUpApi,
  staffWalletApi,
} from '@school-wallet/contract/staff';
import { describe, expect, it } from 'vitest';
import { eventually, useBackend } from '../support/backend';
import { userAt } from '../support/school';
import { about, inboxOf, link, linkAcross, payOut, reverse, supportOf } from './office';

const backend = useBackend();

const wardIds = async (guardian) => (await guardian.ok(accountApi.wards)).items.map(({ id }) => id);
const close = (school, person) => school.staff.call(staffAccountApi.close, about(person));

describe('issuing and finding', () => {
  const student = {
    role: 'student',
    full_name: "Ɛsi O'Neil-Ɔwusu",
    phone: '+233 24 555 0101',
    admission_number: 'b/17',
  };

  it('issues an account whose slip signs in, and gives the same slip after a lost reply', async () => {
    const school = await backend.school();
    const issue = () => school.staff.ok(staffAccountApi.issue, about(school, student, { key: 'once' }));
    const slip = await issue();
    expect(await issue()).toEqual(slip);
    expect(await userAt(backend.url, slip).ok(accountApi.me)).toMatchObject({
      full_name: student.full_name,
      phone: '0245550101',
      wallet: { balance_minor: 0 },
    });
    const kept =
      await backend.sql`select body from idempotency_keys union all select details::text from audit_events`;
    expect(JSON.stringify(kept)).not.toContain(slip.password);
  });

  it('refuses an admission number that is taken, when issuing and when correcting', async () => {
    const school = await backend.school();
    const issue = (body, key) => school.staff.call(staffAccountApi.issue, about(school, body, { key }));
    const correct = (body) => school.staff.call(staffAccountApi.correct, about(school.ward, body));
    await issue(student);
    for (const answer of [
      await issue({ ...student, admission_number: ' B/17' }),
      await issue(student, null),
      await issue({ ...student, role: 'guardian', admission_number: 'B/18' }),
      await correct({ full_name: 'Ama Boateng', admission_number: 'B/17' }),
    ]) {
      expect(answer.body.error).toMatchObject({
        code: 'not_possible',
        details: { field: 'admission_number' },
      });
    }
    await correct({ full_name: 'Ama Boateng', admission_number: 'B/18' });
    expect((await school.ward.ok(accountApi.me)).full_name).toBe('Ama Boateng');
  });

  it('finds an account by anything that a parent might quote', async () => {
    const school = await backend.school();
    const slip = await school.staff.ok(staffAccountApi.issue, about(school, student));
    const find = async (search) =>
      (await school.staff.ok(staffAccountApi.find, { query: { search } })).items.map(({ id }) => id);
    for (const search of ["o'neil, Ɛsi", slip.account_id.toLowerCase(), '024 555 0101', 'B/17']) {
      expect(await find(search), search).toEqual([slip.id]);
    }
    await school.equip(school.ward, 1000);
    const sale = await school.buy(school.ward, 100);
    expect(await find(school.ward.serial)).toEqual([school.ward.id]);
    expect(await find(sale.body.reference)).toEqual([school.ward.id]);
    expect(await find('%')).toEqual([]);
  });

  it('pages through everyone once', async () => {
    const { staff } = await backend.school({ wards: 50 });
    const first = await staff.ok(staffAccountApi.find);
    const second = await staff.ok(staffAccountApi.find, { query: { cursor: first.next_cursor } });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(52);
    expect(second.next_cursor).toBeNull();
    expect((await staff.call(staffAccountApi.find, { query: { cursor: '-1' } })).status).toBe(400);
  });
});

describe('links', () => {
  it("unlinks and relinks the school's own guardian at once", async () => {
    const { staff, ward, guardian } = await backend.school();
    await staff.ok(staffAccountApi.unlink, { params: { id: ward.id, guardian_id: guardian.id } });
    expect(await wardIds(guardian)).not.toContain(ward.id);
    expect(
      (await staff.ok(staffReportApi.audit, { query: { subject: ward.id } })).items[0].details.guardian,
    ).toBe(guardian.account_id);
    expect((await link(staff, ward, guardian)).body).toEqual({ status: 'active' });
    expect(await wardIds(guardian)).toContain(ward.id);
  });

  it('links only a guardian, and only to a student', async () => {
    const { staff, wards, guardian, otherGuardian } = await backend.school();
    expect((await link(staff, wards[0], wards[1])).status).toBe(404);
    expect((await link(staff, otherGuardian, guardian)).code).toBe('not_possible');
  });

  it("invites another school's guardian, even when support asks, and names them only once they accept", async () => {
    const [{ guardian }, school] = [await backend.school(), await backend.school()];
    const seen = async () =>
      (await school.staff.ok(staffAccountApi.get, about(school.ward))).links.find(
        ({ id }) => id === guardian.id,
      );
    expect((await link(await supportOf(backend), school.ward, guardian)).body.status).toBe('invited');
    expect((await link(school.staff, school.ward, guardian)).body.status).toBe('invited');
    expect((await inboxOf(guardian)).map(({ kind }) => kind)).toEqual(['ward_invitation']);
    expect(await wardIds(guardian)).not.toContain(school.ward.id);
    expect(await seen()).toMatchObject({ full_name: null, status: 'invited', managed: false });

    await guardian.ok(accountApi.answerInvitation, about(school.ward, { accept: true }));
    expect((await link(school.staff, school.ward, guardian)).body.status).toBe('active');
    expect(await seen()).toMatchObject({ full_name: guardian.full_name, status: 'active', managed: false });
  });
});

describe('closing', () => {
  it('waits for the money to be paid out, and then nothing gets in or out', async () => {
    const school = await backend.school();
    const { ward, guardian, staff } = school;
    await school.equip(ward, 1000);
    await school.fund(guardian, 500);
    const { reference } = (await school.buy(ward, 300)).body;
    const { access_token } = await ward.session();
    expect((await close(school, ward)).body.error.message).toContain('still holds GHS 7.00');
    await payOut(staff, ward, 700);
    expect((await close(school, ward)).status).toBe(204);

    const { account_id, password } = ward;
    const transfer = { ward_id: ward.id, amount_minor: 100, password: guardian.password };
    expect((await backend.client(access_token).call(accountApi.me)).status).toBe(401);
    expect((await school.nobody.call(authApi.login, { body: { account_id, password } })).status).toBe(401);
    expect((await school.buy(ward, 1)).code).toBe('band_not_active');
    expect((await school.startTopUp(ward, 100)).status).toBe(404);
    expect((await guardian.call(walletApi.transfer, { body: transfer })).status).toBe(404);
    for (const answer of [
      await school.refund(reference, 100),
      await reverse(staff, ward, reference),
      await link(staff, ward, guardian),
      await staff.call(staffWalletApi.setStatus, about(ward, { status: 'active' })),
    ]) {
      expect(answer.body.error).toMatchObject({
        code: 'not_possible',
        message: expect.stringContaining('closed'),
      });
    }
    expect(await staff.ok(staffAccountApi.get, about(ward))).toMatchObject({
      balance_minor: 0,
      wallet_status: 'frozen',
      links: [],
    });
    expect((await inboxOf(guardian))[0].title).toBe("Ama Sample's account was closed");
  });

  it('waits for a top-up that may still arrive, until staff have looked into it', async () => {
    const school = await backend.school();
    const { body: topUp } = await school.startTopUp(school.ward, 500);
    expect((await close(school, school.ward)).body.error.message).toContain(topUp.reference);
    backend.advance(DAY_MS + 1);
    await eventually(async () =>
      expect((await school.staff.ok(staffTopUpApi.get, about(topUp))).attention).toBe('unknown'),
    );
    expect((await close(school, school.ward)).code).toBe('not_possible');
    await school.staff.ok(staffTopUpApi.markLookedInto, about(topUp, { reason: 'Not on the statement' }));
    expect((await close(school, school.ward)).status).toBe(204);
  });

  it("does not cut another school's student off from their guardian", async () => {
    const [issuer, other] = [await backend.school(), await backend.school()];
    await linkAcross(other, issuer.guardian);
    expect((await close(issuer, issuer.guardian)).code).toBe('not_possible');
    expect((await close(issuer, issuer.otherGuardian)).status).toBe(204);
    expect((await issuer.staff.ok(staffAccountApi.get, about(issuer.ward))).links).toHaveLength(1);
  });
});

describe('bands', () => {
  it("loads serials as people type them, and leaves out another school's", async () => {
    const [school, other] = [await backend.school(), await backend.school()];
    const serials = ['abcde-23456', 'ABCDE23456', school.spareSerials[0], other.spareSerials[0]];
    expect(await school.staff.ok(staffBandApi.load, about(school, { serials }))).toEqual({
      added: 1,
      already_loaded: 1,
      unavailable: [other.spareSerials[0]],
    });
    school.spareSerials.unshift('ABCDE23456');
    await school.giveBand(school.ward);
    for (const query of [{ search: 'cde-234' }, { status: 'active' }]) {
      expect((await school.staff.ok(staffBandApi.list, about(school, undefined, { query }))).items).toEqual([
        {
          serial: 'ABCDE23456',
          status: 'active',
          needs_pin: false,
          student_id: school.ward.id,
          student_name: 'Ama Sample',
        },
      ]);
    }
  });

  it('suspends a band and tells the guardians', async () => {
    const school = await backend.school();
    await school.equip(school.ward, 1000);
    await school.staff.ok(staffBandApi.suspend, about(school.ward));
    expect((await inboxOf(school.guardian))[0].kind).toBe('band_suspended');
    expect((await school.buy(school.ward, 100)).code).toBe('band_not_active');
    expect((await school.staff.ok(staffAccountApi.get, about(school.ward))).wristband.status).toBe(
      'suspended',
    );
  });
});
