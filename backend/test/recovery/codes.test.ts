import crypto from 'node:crypto';
import { accountApi, authApi, MINUTE_MS, notificationApi, SECOND_MS } from '@school-wallet/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { eventually, useBackend } from '../support/backend';
import { spyOnBuiltin } from '../support/builtins';
import { NEW_PASSWORD, otherThan, recoveryOf } from '../support/recovery';
import { PASSWORD } from '../support/school';

const drawNext = (number) => spyOnBuiltin(crypto, 'randomInt').mockReturnValueOnce(number);

const backend = useBackend();
let school, guardian, recovery;

beforeEach(async () => {
  school = await backend.school();
  guardian = school.guardian;
  recovery = recoveryOf(backend.url, guardian);
});

const update = (person, column, value) =>
  backend.context.db.updateTable('users').set(column, value).where('id', '=', person.id).execute();

describe('a code', () => {
  it('works at 9:59', async () => {
    const code = await recovery.getCode();
    backend.advance(10 * MINUTE_MS - SECOND_MS);
    expect((await recovery.reset(code)).status).toBe(204);
    expect((await recovery.logIn(NEW_PASSWORD)).status).toBe(200);
    expect((await recovery.logIn(guardian.password)).code).toBe('invalid_credentials');
  });

  it('is refused at 10:00', async () => {
    const code = await recovery.getCode();
    backend.advance(10 * MINUTE_MS);
    expect(await recovery.reset(code)).toMatchObject({ status: 422, code: 'code_expired' });
    expect((await recovery.logIn(NEW_PASSWORD)).code).toBe('invalid_credentials');
  });

  it('keeps its leading zeros', async () => {
    drawNext(4217);
    expect(await recovery.getCode()).toBe('004217');
    expect((await recovery.reset('4217')).code).toBe('invalid_request');
    expect((await recovery.reset(4217)).code).toBe('invalid_request');
    expect((await recovery.reset('004217')).status).toBe(204);
  });

  it('is taken with spaces, under an ID in lower case', async () => {
    const code = await recovery.getCode();
    const typed = recoveryOf(backend.url, { account_id: ` ${guardian.account_id.toLowerCase()} ` });
    expect((await typed.reset(`${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(204);
  });

  it('gives way to a newer one, at the cost of a guess, and works once', async () => {
    drawNext(111_111);
    const first = await recovery.getCode();
    backend.advance(MINUTE_MS);
    drawNext(222_222);
    const second = await recovery.getCode();

    expect((await recovery.reset(first)).body.error).toMatchObject({
      code: 'code_replaced',
      details: { tries_left: 4 },
    });
    expect((await recovery.reset(second)).status).toBe(204);
    expect((await recovery.reset(second, 'another-8-one')).code).toBe('code_expired');
  });

  it('belongs to one account, even on a shared phone', async () => {
    await update(school.ward, 'phone', guardian.phone);
    const wardRecovery = recoveryOf(backend.url, { ...school.ward, phone: guardian.phone });
    drawNext(111_111);
    const code = await recovery.getCode();
    drawNext(222_222);
    await wardRecovery.getCode();
    expect((await wardRecovery.reset(code)).code).toBe('invalid_code');
  });

  it('is cancelled by a password change', async () => {
    const code = await recovery.getCode();
    await guardian.session();
    expect((await recovery.reset(code)).code).toBe('code_expired');
  });

  it('stops matching when the number changes or the account closes', async () => {
    const code = await recovery.getCode();
    await update(guardian, 'phone', '0209999999');
    expect((await recovery.reset(code)).code).toBe('invalid_code');
    await update(guardian, 'phone', guardian.phone);
    await update(guardian, 'closed_at', backend.now());
    expect((await recovery.reset(code)).code).toBe('invalid_code');
  });

  it('cannot be guessed when it was never sent', async () => {
    await update(guardian, 'phone', null);
    drawNext(123_456);
    await recovery.forgot();
    expect((await recovery.reset('123456')).code).toBe('invalid_code');
  });

  it.each([
    ['Ɛsi Ɔwusu', "Esi Owusu's password"],
    ['Mrs. Adwoa Sample', "Mrs. Adwoa Sample's password"],
    ['Kwεku Ad)mako', "Kweku Adomako's password"],
    ['Ewurabena Akosua Panyin Frimpong-Boateng', "Ewurabena Akosua Panyin Frimpong-Boa's password"],
    ['Kofi2 Mensah 3rd', "Kofi Mensah rd's password"],
    ['123456 Nana-Yaa²', "Nana-Yaa's password"],
    ['王 654321', 'your password'],
    ['A'.repeat(120), `${'A'.repeat(36)}'s password`],
  ])('comes for %s in one GSM-7 message with one run of digits', async (name, whose) => {
    await update(guardian, 'full_name', name);
    const code = await recovery.getCode();
    const [{ body }] = await school.smsTo(guardian);
    expect(body).toContain(`reset ${whose}.`);
    expect(body.match(/\d+/g)).toEqual([code]);
    expect(body).toMatch(/^[A-Za-z\d .,'-]{1,159}\.$/);
    expect(body).toMatch(/with the school\.$/);
  });
});

describe('the new password', () => {
  it('costs neither the code nor a guess when it is weak', async () => {
    const code = await recovery.getCode();
    for (const weak of ['short1', 'no-digits-here', '1234567890', 'Password1', 'a1'.repeat(65), '']) {
      expect((await recovery.reset(otherThan(code), weak)).code).toBe('weak_password');
      expect((await recovery.reset(code, weak)).code).toBe('weak_password');
    }
    expect((await recovery.reset(code, guardian.account_id)).code).toBe('weak_password');
    expect((await recovery.reset(otherThan(code))).body.error.details.tries_left).toBe(4);
    expect((await recovery.reset(code)).status).toBe(204);
  });

  it('is held against the current one only after a right code, which stays usable on its last try', async () => {
    const code = await recovery.getCode();
    expect((await recovery.reset(otherThan(code), guardian.password)).code).toBe('invalid_code');
    await recovery.guessWrong(3, code);
    expect((await recovery.reset(code, guardian.password)).code).toBe('weak_password');
    expect((await recovery.reset(code)).status).toBe(204);
  });
});

describe('asking for a code', () => {
  it('signs nobody out, and leaves a lock and a temporary password standing', async () => {
    const { body: session } = await recovery.logIn(guardian.password);
    for (let tries = 0; tries < 5; tries++) await recovery.logIn('wrong-password-1');

    expect((await recovery.forgot()).body).toEqual({ expires_in_s: 600, resend_in_s: 60 });
    const me = await backend.client(session.access_token).ok(accountApi.me);
    expect(me.must_change_password).toBe(true);
    expect((await recovery.logIn(guardian.password)).code).toBe('locked');
  });
});

describe('a reset', () => {
  it("ends another phone's access and refresh tokens", async () => {
    const { access_token, refresh_token } = await guardian.session();
    await recovery.reset(await recovery.getCode());
    expect((await backend.client(access_token).call(accountApi.me)).status).toBe(401);
    expect((await school.nobody.call(authApi.refresh, { body: { refresh_token } })).status).toBe(401);
  });

  it('clears the login lock and the temporary password', async () => {
    for (let tries = 0; tries < 5; tries++) await recovery.logIn('wrong-password-1');
    expect((await recovery.logIn(guardian.password)).code).toBe('locked');
    await recovery.reset(await recovery.getCode());
    expect((await recovery.logIn(NEW_PASSWORD)).body.must_change_password).toBe(false);
  });

  it("tells the phone, even with alerts off, and each of a student's guardians", async () => {
    await update(school.ward, 'sms_alerts', false);
    const wardRecovery = recoveryOf(backend.url, school.ward);
    await wardRecovery.reset(await wardRecovery.getCode());

    await eventually(async () =>
      expect((await school.smsTo(school.ward))[0].body).toMatch(/^\D+just reset\D+$/),
    );
    for (const reader of [guardian, school.otherGuardian]) {
      const { items } = await reader.ok(notificationApi.list);
      expect(items).toMatchObject([{ kind: 'password_reset', subject: { ward_id: school.ward.id } }]);
    }
  });

  it('changes nothing when its last write fails', async () => {
    const { access_token } = await guardian.session();
    const code = await recovery.getCode();
    await backend.sql`alter table audit_events add constraint broken check (action not like 'reset%') not valid`;
    const failed = await recovery.reset(code);
    await backend.sql`alter table audit_events drop constraint broken`;

    expect(failed.status).toBe(500);
    expect((await backend.client(access_token).call(accountApi.me)).status).toBe(200);
    expect((await recovery.logIn(PASSWORD)).status).toBe(200);
    expect((await recovery.reset(code)).status).toBe(204);
  });

  it('leaves an audit event for each step', async () => {
    const code = await recovery.getCode();
    await recovery.guessWrong(1, code);
    await recovery.reset(code);
    expect(
      await backend.sql`select action, details from audit_events
        where subject_id = ${guardian.id} and school_id = ${school.id} order by seq`,
    ).toEqual([
      { action: 'asked for a reset code', details: {} },
      { action: 'tried a wrong reset code', details: { tries_left: 4 } },
      { action: 'reset password with a code', details: {} },
    ]);
  });
});

describe('a call whose reply was lost', () => {
  it('asks for one code, however often it is repeated', async () => {
    const code = await recovery.codeAfter(() => recovery.forgot({ key: 'lost-forgot' }));
    expect((await recovery.forgot({ key: 'lost-forgot' })).status).toBe(200);
    backend.advance(MINUTE_MS);
    await recovery.forgot({ key: 'lost-forgot' });
    expect((await recovery.reset(code)).status).toBe(204);
  });

  it('counts a wrong code once', async () => {
    const wrong = otherThan(await recovery.getCode());
    await recovery.reset(wrong, NEW_PASSWORD, { key: 'lost-guess' });
    await recovery.reset(wrong, NEW_PASSWORD, { key: 'lost-guess' });
    expect((await recovery.reset(wrong, NEW_PASSWORD, { key: null })).body.error.details.tries_left).toBe(3);
  });

  it('succeeds again as a reset, without ending the session opened since', async () => {
    const code = await recovery.getCode();
    await recovery.reset(code, NEW_PASSWORD, { key: 'lost-reset' });
    const { body: session } = await recovery.logIn(NEW_PASSWORD);

    expect((await recovery.reset(code, NEW_PASSWORD, { key: 'lost-reset' })).status).toBe(204);
    expect((await recovery.reset(code, 'another-8-one', { key: 'lost-reset' })).code).toBe('key_reused');
    expect((await backend.client(session.access_token).call(accountApi.me)).status).toBe(200);
  });
});
