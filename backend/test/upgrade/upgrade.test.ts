// Today's code opens what each release stored. story.ts says who the people are and what they did.
// A migration that fills or reshapes data gets a test here, on the recorded data, of what it made of it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  accountApi,
  authApi,
  limitApi,
  MINUTE_MS,
  tillApi,
  topUpApi,
  walletApi,
  wristbandApi,
} from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { rosterApi, staffSchoolApi, staffSessionApi, staffTopUpApi } from '@school-wallet/contract/staff';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { eventually } from '../support/backend';
import { endpointOf } from '../support/examples';
import { NEW_PASSWORD, recoveryOf } from '../support/recovery';
import { expectedAnswers } from './meant-changes';
import { RELEASES, useRelease } from './release';

/** A CSV sheet becomes rows of named cells, so that it too may gain a column. */
const comparable = (body) => (typeof body === 'string' ? parse(body, { columns: true, bom: true }) : body);

describe.each(RELEASES)('the data of release %s', (version) => {
  const release = useRelease(version);
  const { backend, as, people, topUps } = release;
  const { efua, kwame, esi, ama, kofi, yaa, yaw } = people;

  const answers = expectedAnswers(version, release);

  const logIn = ({ account_id, password }) =>
    backend.client().call(authApi.login, { body: { account_id, password } });
  const balanceOf = async ({ wallet_id }) =>
    (await as('efua').ok(walletApi.wallet, { params: { id: wallet_id } })).balance_minor;
  const buy = ({ serial }, amount_minor, { till = 'canteen', pin = release.pin } = {}) =>
    as(till).call(tillApi.purchase, { body: { serial, pin, amount_minor } });
  const outcomeOf = async (call) => (await call).code ?? 'passes';

  // These come first, while nothing has been written and the clock has not moved.
  describe('is all there', () => {
    // A field added since is ignored. A value or row that is lost, changed or added is not.
    test.each(answers)('$as: $route', async ({ as: caller, route, query, body }) => {
      const today = await as(caller).ok(endpointOf(route), { query });
      expect(comparable(today)).toMatchObject(comparable(body));
    });

    test('with a top-up in every state', async () => {
      const states = {};
      for (const [name, params] of Object.entries(topUps)) {
        const { status, attention } = await as('staff').ok(staffTopUpApi.get, { params });
        states[name] = [status, attention];
      }
      expect(states).toEqual({
        awaiting: ['awaiting_approval', null],
        expired: ['expired', null],
        unknown: ['expired', 'unknown'],
        lookedInto: ['expired', null],
        mismatched: ['expired', 'mismatch'],
        credited: ['success', null],
        late: ['success', null],
        contradicted: ['success', 'conflict'],
        declined: ['failed', null],
        neverReceived: ['failed', null],
      });
    });

    test("with the top-ups that have no ending yet on the payer's Home, and no old failures", async () => {
      const { items } = await as('efua').ok(topUpApi.list, { query: { undismissed: 'true' } });
      expect(items.map(({ id, left_to_staff }) => [id, left_to_staff])).toEqual([
        [topUps.awaiting.id, false],
        [topUps.expired.id, false],
        [topUps.unknown.id, true],
        [topUps.mismatched.id, true],
      ]);
    });

    test('with those that the release may have misjudged due to be asked about again', async () => {
      const due =
        await backend.sql`select id from topups where next_poll_at > ${backend.now()}::timestamptz + '1 day' order by seq`;
      expect(due.map(({ id }) => id)).toEqual([
        topUps.neverReceived.id,
        topUps.mismatched.id,
        topUps.unknown.id,
      ]);
    });

    test('with each refusal in its matter, and no earlier Allow turned into an approval as well', async () => {
      const states = async (ward) =>
        (await as('efua').ok(limitApi.declines, { params: ward })).items.map(({ amount_minor, state }) => [
          amount_minor,
          state,
        ]);
      expect(await states(ama)).toEqual([
        [1200, 'asked'],
        [2300, 'paid'],
      ]);
      expect(await states(kofi)).toContainEqual([1500, 'denied']);
      expect(await backend.sql`select from matters where answer = 'allowed'`).toEqual([]);
    });

    test('with each transfer marked as a payout or as money sent to a ward', async () => {
      expect(
        await backend.sql`
          select distinct type, is_payout, counterparty in (select name from schools) as to_a_school
          from transactions where is_payout or type like 'transfer%' order by type, is_payout`,
      ).toEqual([
        { type: 'transfer_in', is_payout: false, to_a_school: false },
        { type: 'transfer_out', is_payout: false, to_a_school: false },
        { type: 'transfer_out', is_payout: true, to_a_school: true },
      ]);
    });

    // A dump loads into any version of PostgreSQL, but a data folder opens only in the one that made it.
    test.skipIf(process.env.TEST_POSTGRES_URL)('in files of the same embedded PostgreSQL version', () => {
      const format = readFileSync(join(release.settings.DATA_DIR, 'database/PG_VERSION'), 'utf8');
      expect(format.trim()).toBe(release.embeddedFormat);
    });
  });

  test.each(release.repeats)(
    '$as repeats $route, gets the first answer and moves no money',
    async ({ as: caller, route, input: { file, ...input }, status, body }) => {
      const balances = () => backend.sql`select id, balance_minor from wallets order by id`;
      const before = await balances();
      const sent = file ? { ...input, body: Buffer.from(file) } : input;
      expect(await as(caller).call(endpointOf(route), sent)).toMatchObject({ status, body });
      expect(await balances()).toEqual(before);
    },
  );

  test('a payment whose reply was lost is settled with its first answer', async () => {
    for (const [route, settle] of [
      ['POST /transfers', walletApi.settlePayment],
      ['POST /terminal/purchases', tillApi.settle],
    ]) {
      const { as: caller, input, body } = release.repeats.find((repeat) => repeat.route === route);
      expect(await as(caller).ok(settle, { body: { key: input.key } })).toMatchObject({ status: 200, body });
    }
  });

  test('passwords, a refresh token and a device key still work', async () => {
    for (const user of [efua, kwame, esi, ama, kofi])
      expect((await logIn(user)).body).toMatchObject({ user_id: user.id, must_change_password: false });
    for (const body of [release.staff.staff, release.staff.support])
      await backend.client().ok(staffSessionApi.login, { body });

    const { refresh_token, device_key } = efua;
    const { access_token } = await backend.client().ok(authApi.refresh, { body: { refresh_token } });
    const before = await balanceOf(kofi);
    const body = { ward_id: kofi.id, amount_minor: 100, device_key };
    await backend.client(access_token).ok(walletApi.transfer, { body });
    expect(await balanceOf(kofi)).toBe(before + 100);
  });

  test("a roster's slips can be printed again, and sign in", async () => {
    const id = release.schoolId;
    const [{ id: import_id }] = (await as('staff').ok(rosterApi.recent, { params: { id } })).items;
    const { items } = await as('staff').ok(rosterApi.slips, { params: { id, import_id } });
    expect(items).toMatchObject(release.slips);
    expect((await logIn(items[0])).body).toMatchObject({ must_change_password: true });
  });

  test('whoever was shut out stays out', async () => {
    expect({
      locked: await outcomeOf(logIn(people.lockedOut)),
      closed: await outcomeOf(logIn(yaw)),
      unlinked: await outcomeOf(as('esi').call(limitApi.get, { params: yaa })),
      onlyInvited: await outcomeOf(as('efua').call(limitApi.get, { params: people.invited })),
      revokedTill: await outcomeOf(buy(ama, 1, { till: 'revokedTill' })),
      lostBand: await outcomeOf(buy({ serial: release.lostSerial }, 1)),
      suspendedBand: await outcomeOf(buy(yaa, 1)),
    }).toEqual({
      locked: 'locked',
      closed: 'invalid_credentials',
      unlinked: 'not_found',
      onlyInvited: 'not_found',
      revokedTill: 'unauthorised',
      lostBand: 'band_not_active',
      suspendedBand: 'band_not_active',
    });
  });

  test('an invitation can be accepted', async () => {
    await as('efua').ok(accountApi.answerInvitation, { params: people.invited, body: { accept: true } });
    expect(await balanceOf(people.invited)).toBe(0);
  });

  test('a band keeps its PIN, its count of wrong ones and its blocks, and a spare can replace it', async () => {
    expect((await buy(kofi, 1, { pin: '0000' })).body.error.message).toContain('3 tries left');
    expect(await outcomeOf(buy(kofi, 1))).toBe('passes');
    expect(await outcomeOf(buy(kofi, 1, { till: 'bookshop' }))).toBe('category_blocked');
    const spare = { serial: release.spareSerial, pin: release.pin };
    await as('efua').ok(wristbandApi.activate, { params: kofi, body: spare });
    expect(await outcomeOf(buy(spare, 1))).toBe('passes');
  });

  test("a limit counts the day's spending and extras, and the open request can be allowed", async () => {
    const { items } = await as('efua').ok(limitApi.declines, { params: ama });
    const request = items.find(({ request_status }) => request_status === 'open');
    const recorded = answers.find(({ route }) => route === `GET /wards/${ama.id}/limits`);
    const left = recorded.body.spending.daily.remaining_minor;
    expect([await outcomeOf(buy(ama, left + 1)), await outcomeOf(buy(ama, left))]).toEqual([
      'limit_exceeded',
      'passes',
    ]);
    await as('efua').ok(limitApi.allowDecline, { params: { id: ama.id, decline_id: request.id } });
    expect([await outcomeOf(buy(ama, request.amount_minor)), await outcomeOf(buy(ama, 1))]).toEqual([
      'passes',
      'limit_exceeded',
    ]);
  });

  test('an old sale can be refunded as far as it has not been', async () => {
    const { partlyRefunded, reversed } = release.sales;
    const refund = ({ reference }, amount_minor) =>
      outcomeOf(as('canteen').call(tillApi.refund, { body: { reference, amount_minor } }));
    expect([
      await refund(reversed, 1),
      await refund(partlyRefunded, partlyRefunded.left_minor + 1),
      await refund(partlyRefunded, partlyRefunded.left_minor),
    ]).toEqual(['refund_too_large', 'refund_too_large', 'passes']);
  });

  test('the reset code is accepted, and its wrong guess still counts', async () => {
    const recovery = recoveryOf(backend.url, kwame);
    const [guess] = await recovery.guessWrong(1, release.reset.code);
    expect(guess.body.error.details.tries_left).toBe(release.reset.tries_left - 1);
    expect(await outcomeOf(recovery.reset(release.reset.code))).toBe('passes');
    expect(await outcomeOf(recovery.logIn(NEW_PASSWORD))).toBe('passes');
    expect(await outcomeOf(as('kwame').call(accountApi.me))).toBe('unauthorised');
  });

  test('the waiting SMS is sent', async () => {
    const { to, body } = release.waitingSms;
    const copies = async () =>
      (await backend.client().ok(demoApi.sms, { query: { to } })).items.filter((sms) => sms.body === body);
    expect(await copies()).toEqual([]);
    backend.advance(MINUTE_MS);
    await eventually(async () => expect(await copies()).toHaveLength(1));
  });

  test.each([
    ['by its callbacks', topUps.awaiting, ama, 2],
    ['by polling', topUps.expired, kofi, 0],
  ])('an open top-up is credited once, %s', async (_, topUp, ward, callbacks) => {
    const before = await balanceOf(ward);
    const answer = { params: { topup_id: topUp.id }, body: { outcome: 'approve', callbacks } };
    await backend.client().ok(demoApi.answerPrompt, answer);
    if (callbacks === 0) backend.advance(MINUTE_MS);
    await eventually(async () => expect(await balanceOf(ward)).toBe(before + topUp.amount_minor));
  });

  test('after all this, the books reconcile', async () => {
    expect(await as('support').ok(staffSchoolApi.reconcileAll)).toMatchObject({
      balanced: true,
      problems: [],
      wallets_checked: 13,
    });
  });
});
