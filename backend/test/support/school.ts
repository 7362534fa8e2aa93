import { authApi, limitApi, tillApi, topUpApi, walletApi, wristbandApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { staffSchoolApi, staffSessionApi } from '@school-wallet/contract/staff';
import { createClient, withOk } from './client';

export const PASSWORD = 'plantain-7-market';
export const PIN = '4821';
/** The Mobile Money stand-in leaves this number's prompts unanswered. */
export const WAITING_NUMBER = '0241234002';

/** A client that logs in when first used, and again whenever a move of the clock has ended its session. */
function signedIn(url, person, logIn) {
  let session;
  const current = () => (session ??= logIn(createClient(url), actor));
  const actor = withOk({
    ...person,
    session: current,
    async call(endpoint, input = {}) {
      const attempt = async () =>
        createClient(input.url ?? url, (await current()).access_token).call(endpoint, input);
      const used = current();
      const answer = await attempt();
      if (answer.status !== 401) return answer;
      if (session === used) session = undefined;
      return attempt();
    },
  });
  return actor;
}

async function logInUser(client, user) {
  const { account_id, password } = user;
  const session = await client.ok(authApi.login, { body: { account_id, password } });
  if (session.must_change_password) {
    const body = { current_password: password, new_password: PASSWORD };
    await createClient(client.baseUrl, session.access_token).ok(authApi.changePassword, { body });
    user.password = PASSWORD;
  }
  return session;
}

export const userAt = (url, user) => signedIn(url, user, logInUser);
export const staffAt = (url, staff) =>
  signedIn(url, staff, (client, { username, password }) =>
    client.ok(staffSessionApi.login, { body: { username, password } }),
  );

/**
 * A fresh school on the backend at `url`. Each person is a client (`call`, `ok`) whose first call replaces their
 * temporary password with PASSWORD; until then `password` is the temporary one. `url` in a call's input sends it
 * to another process.
 */
export async function createSchool(url, { wards = 2 } = {}) {
  return schoolAt(url, await createClient(url).ok(demoApi.createSchool, { body: { wards } }));
}

/** The same for a school that exists, described as `POST /demo/schools` describes one. */
export function schoolAt(url, made) {
  const nobody = createClient(url);
  const [guardian, otherGuardian] = made.guardians.map((user) => userAt(url, user));
  const students = made.wards.map((user) => userAt(url, user));
  const [canteen, bookshop, kiosk] = made.merchants.map((merchant) => ({
    ...merchant,
    ...createClient(url, merchant.terminal_key),
  }));
  const staff = staffAt(url, made.staff);
  const spareSerials = [...made.serials];

  const school = {
    id: made.school_id,
    nobody,
    guardian,
    otherGuardian,
    wards: students,
    ward: students[0],
    staff,
    canteen,
    bookshop,
    kiosk,
    spareSerials,

    startTopUp: (target, amount_minor, { msisdn = WAITING_NUMBER, network = 'mtn', ...input } = {}) =>
      guardian.call(topUpApi.start, {
        ...input,
        body: { target_wallet_id: target.wallet_id, network, msisdn, amount_minor },
      }),
    answerPrompt: (topUp, outcome, callbacks = 1) =>
      nobody.ok(demoApi.answerPrompt, { params: { topup_id: topUp.id }, body: { outcome, callbacks } }),
    async fund(target, amountMinor) {
      const { body: topUp } = await school.startTopUp(target, amountMinor);
      await school.answerPrompt(topUp, 'approve');
      return topUp;
    },
    /** A top-up for which the network reports that another amount was paid. */
    async payAnotherAmount(target, askedMinor, paid_minor) {
      const { body: topUp } = await school.startTopUp(target, askedMinor);
      await nobody.ok(demoApi.answerPrompt, {
        params: { topup_id: topUp.id },
        body: { outcome: 'approve', paid_minor },
      });
      return topUp;
    },
    async giveBand(ward) {
      const serial = spareSerials.shift();
      await guardian.ok(wristbandApi.activate, { params: { id: ward.id }, body: { serial, pin: PIN } });
      ward.serial = serial;
    },
    /** Money and a band, and limits if any are given. */
    async equip(ward, balanceMinor, limits = undefined) {
      await school.fund(ward, balanceMinor);
      await school.giveBand(ward);
      if (limits) await school.setLimits(ward, limits);
    },
    setLimits: (ward, body) => guardian.ok(limitApi.save, { params: { id: ward.id }, body }),
    buy: (ward, amount_minor, { till = canteen, pin = PIN, key, url: at = url } = {}) =>
      createClient(at, till.terminal_key).call(tillApi.purchase, {
        key,
        body: { serial: ward.serial, pin, amount_minor },
      }),
    refund: (reference, amount_minor, { till = canteen, key } = {}) =>
      till.call(tillApi.refund, { key, body: { reference, amount_minor } }),
    balanceOf: async (person) =>
      (await guardian.ok(walletApi.wallet, { params: { id: person.wallet_id } })).balance_minor,
    historyOf: async (person) =>
      (await guardian.ok(walletApi.transactions, { query: { wallet: person.wallet_id } })).items,
    spendingOf: async (ward) => (await guardian.ok(limitApi.get, { params: { id: ward.id } })).spending,
    smsTo: async (person) => (await nobody.ok(demoApi.sms, { query: { to: person.phone } })).items,
    setPolicy: (body) => staff.ok(staffSchoolApi.savePolicy, { params: { id: made.school_id }, body }),
    reconcile: () => staff.ok(staffSchoolApi.reconcile, { params: { id: made.school_id } }),
  };
  return school;
}
