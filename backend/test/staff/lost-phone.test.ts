import { accountApi, MINUTE_MS } from '@school-wallet/contract';
import { staffReportApi, staffSignInApi } from '@school-wallet/contract/staff';
import { describe, expect, it } from 'vitest';
import { prepareUnusedSlips, reissueUnusedSlips } from '../../src/domain/auth/reissue';
import { eventually, useBackend } from '../support/backend';
import { NEW_PASSWORD, recoveryOf } from '../support/recovery';
import { about, inboxOf, supportOf } from './office';

const backend = useBackend();

describe('when the phone is gone', () => {
  it("shows what became of a code but never its text, and this school's accounts on the number", async () => {
    const [{ staff, ward, guardian }, other] = [await backend.school(), await backend.school()];
    await staff.ok(staffSignInApi.changePhone, about(ward, { phone: guardian.phone }));
    await other.staff.ok(staffSignInApi.changePhone, about(other.ward, { phone: guardian.phone }));
    await recoveryOf(backend.url, guardian).getCode();
    await eventually(async () => {
      const { messages, sharing } = await staff.ok(staffSignInApi.phone, about(guardian));
      expect(messages).toEqual([
        {
          id: expect.any(String),
          kind: 'reset_code',
          phone: guardian.phone,
          status: expect.stringMatching(/sent|delivered/),
          detail: null,
          created_at: backend.now(),
        },
      ]);
      expect(sharing.map(({ id }) => id)).toEqual([ward.id]);
    });
  });

  it('changes the number: the old code dies, the old number is told, and the new one gets the next code', async () => {
    const school = await backend.school();
    const { guardian } = school;
    const code = await recoveryOf(backend.url, guardian).getCode();
    await school.staff.ok(staffSignInApi.changePhone, about(guardian, { phone: '+233 55 123 9876' }));
    expect((await recoveryOf(backend.url, guardian).reset(code)).code).toBe('code_expired');
    await eventually(async () =>
      expect((await school.smsTo(guardian))[0].body).toContain('changed the phone number'),
    );

    backend.advance(MINUTE_MS);
    const onNewPhone = recoveryOf(backend.url, { ...guardian, phone: '0551239876' });
    expect((await onNewPhone.reset(await onNewPhone.getCode())).status).toBe(204);
  });

  it('reissues a password, which ends sessions and clears the lock, the code and the counts', async () => {
    const { staff, ward, guardian } = await backend.school();
    const { access_token } = await ward.session();
    const recovery = recoveryOf(backend.url, ward);
    for (let round = 0; round < 2; round++) {
      await recovery.guessWrong(5, await recovery.getCode());
      backend.advance(MINUTE_MS);
    }
    for (let wrong = 0; wrong < 5; wrong++) await recovery.logIn('not-it-1');
    expect((await recovery.forgot()).code).toBe('too_many_tries');

    const slip = await staff.ok(staffSignInApi.reissue, about(ward));
    expect((await backend.client(access_token).call(accountApi.me)).status).toBe(401);
    expect((await recovery.logIn(ward.password)).status).toBe(401);
    expect((await recovery.logIn(slip.password)).body.must_change_password).toBe(true);
    expect((await recovery.forgot()).status).toBe(200);
    expect((await inboxOf(guardian))[0].kind).toBe('password_reset');
  });

  it("puts what support did in the school's own audit trail", async () => {
    const { staff, guardian } = await backend.school();
    const support = await supportOf(backend);
    await support.ok(staffSignInApi.changePhone, about(guardian, { phone: '0551239877' }));
    await support.ok(staffSignInApi.reissue, about(guardian));
    const { items } = await staff.ok(staffReportApi.audit, { query: { subject: guardian.id } });
    expect(items).toMatchObject([
      {
        actor: `staff:${support.username}`,
        action: 'POST /admin/accounts/:id/password',
        about: guardian.full_name,
      },
      { action: 'PUT /admin/accounts/:id/phone', details: { body: { phone: '0551239877' } } },
    ]);
  });
});

describe('slips for all who never signed in', () => {
  it('come a page at a time, again after a lost reply, and spare whoever has a password of their own', async () => {
    const school = await backend.school({ wards: 52 });
    const { staff, guardian, otherGuardian, ward } = school;
    await guardian.session();
    const byCode = recoveryOf(backend.url, ward);
    await byCode.reset(await byCode.getCode());
    expect(await staff.ok(staffSignInApi.countUnused, about(school))).toEqual({ count: 52 });

    const reissue = (cursor, key) =>
      staff.ok(staffSignInApi.reissueUnused, about(school, { cursor }, { key }));
    const first = await reissue(undefined, 'first page');
    expect(await reissue(undefined, 'first page')).toEqual(first);
    const second = await reissue(first.next_cursor);
    expect([first.items.length, second.items.length, second.next_cursor]).toEqual([50, 2, null]);

    const slip = [...first.items, ...second.items].find(({ id }) => id === otherGuardian.id);
    expect(slip.wards).toHaveLength(52);
    const { logIn } = recoveryOf(backend.url, otherGuardian);
    expect((await logIn(otherGuardian.password)).status).toBe(401);
    expect((await logIn(slip.password)).status).toBe(200);
    expect((await byCode.logIn(NEW_PASSWORD)).status).toBe(200);
  });

  it('spare someone who signs in while the passwords are being made', async () => {
    const school = await backend.school({ wards: 0 });
    const prepared = await prepareUnusedSlips(backend.context, school.id, undefined);
    await school.guardian.session();
    const { items } = await reissueUnusedSlips(backend.context, school.staff, school.id, prepared);
    expect(items.map(({ id }) => id)).toEqual([school.otherGuardian.id]);
  });
});
