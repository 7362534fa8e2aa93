import { randomUUID } from 'node:crypto';
import { authApi, limitApi, MINUTE_MS, plus, pushApi, supportApi, topUpApi } from '@school-wallet/contract';
import { staffAccountApi } from '@school-wallet/contract/staff';
import { readableCode } from '../../src/platform/random';
import { createClient } from './client';
import { recoveryOf } from './recovery';
import { PASSWORD, PIN, WAITING_NUMBER } from './school';
import { STAFF_EXAMPLES } from './staff-examples';

const logIn = ({ nobody }, { account_id, password }) =>
  nobody.ok(authApi.login, { body: { account_id, password } });
const asGuardian = (more) => (school) => ({ as: school.guardian, ...more });
const ofWard = (more) => (school) => ({ as: school.guardian, params: { id: school.ward.id }, ...more });
const ticketDraft = {
  subject: 'Lunch',
  category: 'payment',
  message: 'Charged twice',
  txn_reference: 'ABC123',
};
const momoNumber = { network: 'mtn', msisdn: WAITING_NUMBER, label: 'Mine' };

let limitsSaved = 0;
let refusals = 0;

/** A purchase over today's limit. Each has another amount, and so is a matter of its own. */
async function refusal(school) {
  const { daily } = await school.spendingOf(school.ward);
  refusals += 1;
  const { body } = await school.buy(school.ward, daily.limit_minor + daily.extra_minor + refusals);
  return { id: school.ward.id, decline_id: body.error.details.decline_id };
}

async function closeOpenRequest({ guardian, ward }) {
  const { items } = await guardian.ok(limitApi.declines, { params: ward });
  const open = items.find(({ request_status }) => request_status === 'open');
  if (open) await guardian.ok(limitApi.refuseRequest, { params: { id: ward.id, decline_id: open.id } });
}

async function withFreshBand(school, body) {
  const [, ward] = school.wards;
  await school.giveBand(ward);
  return { as: school.guardian, params: { id: ward.id }, body };
}

const inventedPhone = () => `024${readableCode(7, '0123456789')}`;

async function withLiveCode({ nobody, staff, id }, more) {
  const student = { role: 'student', full_name: 'Invented Pupil', admission_number: readableCode(8) };
  const phone = inventedPhone();
  const { account_id } = await staff.ok(staffAccountApi.issue, {
    params: { id },
    body: { ...student, phone },
  });
  const code = await recoveryOf(nobody.baseUrl, { account_id, phone }).getCode();
  return { as: nobody, body: { account_id, code, known_device_token: 'none', ...more } };
}

const withPushToken = async ({ nobody, guardian }) => ({
  as: createClient(nobody.baseUrl, (await guardian.ok(pushApi.register)).push_token),
});

const ownNumber = async ({ guardian }) => ({
  as: guardian,
  params: { id: (await guardian.ok(topUpApi.saveNumber, { body: momoNumber })).id },
});

const ownTicket = async ({ guardian }) => ({
  as: guardian,
  params: { id: (await guardian.ok(supportApi.open, { body: ticketDraft })).id },
});

/**
 * A successful call of every route: `{ as, params, query, body }`. Each can be made any number of times in a
 * school from `readyForExamples`. The access table, the malformed-input test and the benchmark start from these.
 */
export const EXAMPLES = {
  'GET /health': ({ nobody }) => ({ as: nobody }),
  'POST /auth/login': ({ nobody, guardian }) => ({
    as: nobody,
    body: { account_id: guardian.account_id, password: PASSWORD },
  }),
  'POST /auth/refresh': async (school) => ({
    as: school.nobody,
    body: { refresh_token: (await logIn(school, school.guardian)).refresh_token },
  }),
  'POST /auth/logout': async (school) => ({
    as: createClient(school.nobody.baseUrl, (await logIn(school, school.guardian)).access_token),
  }),
  async 'POST /auth/change-password'({ guardian, otherGuardian: user, sql }) {
    await user.session();
    await sql(
      'update users set password_hash = (select password_hash from users where id = $1) where id = $2',
      [guardian.id, user.id],
    );
    return { as: user, body: { current_password: PASSWORD, new_password: `${readableCode(12)}a7` } };
  },
  'POST /auth/forgot': ({ nobody }) => ({ as: nobody, body: { account_id: readableCode(10) } }),
  'POST /auth/reset': (school) => withLiveCode(school, { new_password: PASSWORD }),
  'POST /auth/check-code': (school) => withLiveCode(school),
  'POST /auth/account-ids': ({ nobody }) => ({ as: nobody, body: { phone: inventedPhone() } }),

  'GET /me': asGuardian(),
  'PATCH /me': asGuardian({ body: { sms_alerts: true, sms_over_half: false } }),
  'GET /wards': asGuardian(),
  async 'POST /wards/:id/invitation'({ otherGuardian, wards: [, ward], sql }) {
    await sql(
      `insert into guardian_links values ($1, $2, 'aunt', 'invited') on conflict (guardian_id, student_id) do update set status = 'invited'`,
      [otherGuardian.id, ward.id],
    );
    return { as: otherGuardian, params: { id: ward.id }, body: { accept: true } };
  },

  'GET /wallets/:id': ({ guardian, ward }) => ({ as: guardian, params: { id: ward.wallet_id } }),
  'GET /policy': ({ guardian, ward }) => ({ as: guardian, query: { ward: ward.id } }),
  'GET /transactions': ({ guardian, ward }) => ({
    as: guardian,
    query: { wallet: ward.wallet_id, from: '2020-01-01', limit: 20 },
  }),
  'GET /transactions/:id': async (school) => ({
    as: school.guardian,
    params: { id: (await school.historyOf(school.ward))[0].id },
  }),
  'POST /transfers': ({ guardian, ward }) => ({
    as: guardian,
    body: { ward_id: ward.id, amount_minor: 1, note: 'Lunch', password: PASSWORD },
  }),
  'GET /merchants': ({ ward }) => ({ as: ward }),
  'POST /purchases': ({ ward, canteen }) => ({
    as: ward,
    body: { merchant_id: canteen.id, amount_minor: 1, password: PASSWORD },
  }),
  'POST /payments/settle': ({ guardian }) => ({ as: guardian, body: { key: randomUUID() } }),

  async 'POST /topups'(school) {
    for (const topUp of (await school.guardian.ok(topUpApi.list, { query: { open: 'true' } })).items)
      await school.answerPrompt(topUp, 'approve');
    return {
      as: school.guardian,
      body: {
        target_wallet_id: school.ward.wallet_id,
        network: 'mtn',
        msisdn: WAITING_NUMBER,
        amount_minor: 500,
      },
    };
  },
  'GET /topups': asGuardian({ query: { open: 'true' } }),
  'GET /topups/:id': async ({ guardian }) => ({
    as: guardian,
    params: { id: (await guardian.ok(topUpApi.list)).items[0].id },
  }),
  'POST /topups/:id/dismiss': async (school) => ({
    as: school.guardian,
    params: { id: (await school.fund(school.ward, 100)).id },
  }),
  'GET /networks': asGuardian(),
  'GET /momo-numbers': asGuardian(),
  'POST /momo-numbers': asGuardian({ body: momoNumber }),
  'POST /momo-numbers/:id/default': ownNumber,
  'DELETE /momo-numbers/:id': ownNumber,
  ...Object.fromEntries(
    ['mtn', 'telecel', 'airteltigo'].flatMap((network) =>
      ['PUT', 'POST'].map((method) => [
        `${method} /callbacks/momo/${network}/:reference`,
        ({ nobody }) => ({ as: nobody, params: { reference: randomUUID() }, body: { claim: 'success' } }),
      ]),
    ),
  ),
  'GET /callbacks/sms/:id': ({ nobody }) => ({
    as: nobody,
    params: { id: randomUUID() },
    query: { event: 1 },
  }),

  'GET /wards/:id/limits': ofWard(),
  'PUT /wards/:id/limits': ({ guardian, wards }) => ({
    as: guardian,
    params: { id: wards[1].id },
    body: { daily_minor: 50_000 + (limitsSaved += 1), weekly_minor: null },
  }),
  'GET /wards/:id/limits/history': ofWard(),
  'GET /wards/:id/spend-days': ofWard(),
  'GET /wards/:id/spend-events': ofWard(),
  'GET /wards/:id/spending-by-category': ofWard({ query: { period: 'monthly' } }),
  'GET /wards/:id/low-balance': ofWard(),
  'PUT /wards/:id/low-balance': ofWard({ body: { threshold_minor: 1500 } }),
  'PUT /wards/:id/categories/:category': ({ guardian, ward }) => ({
    as: guardian,
    params: { id: ward.id, category: 'fees' },
    body: { setting: 'exempt' },
  }),
  'GET /wards/:id/blocked-categories': ofWard(),
  'PUT /wards/:id/blocked-categories': ofWard({ body: { categories: ['other'] } }),
  'PUT /wards/:id/blocked-categories/:category': ({ guardian, ward }) => ({
    as: guardian,
    params: { id: ward.id, category: 'fees' },
    body: { blocked: true },
  }),
  'GET /wards/:id/extras': ofWard(),
  'POST /wards/:id/extras': ofWard({ body: { period: 'daily', amount_minor: 1 } }),
  async 'DELETE /wards/:id/extras/:extra_id'({ guardian, ward }) {
    await guardian.ok(limitApi.grantExtra, { params: ward, body: { period: 'daily', amount_minor: 1 } });
    return {
      as: guardian,
      params: { id: ward.id, extra_id: (await guardian.ok(limitApi.extras, { params: ward })).items[0].id },
    };
  },
  'GET /wards/:id/declines': ofWard(),
  'POST /wards/:id/declines/:decline_id/allow': async (school) => ({
    as: school.guardian,
    params: await refusal(school),
    body: { despite_no: false },
  }),
  async 'DELETE /wards/:id/declines/:decline_id/allow'(school) {
    const params = await refusal(school);
    await school.guardian.ok(limitApi.allowDecline, { params });
    return { as: school.guardian, params };
  },
  async 'POST /wards/:id/declines/:decline_id/ask'(school) {
    await closeOpenRequest(school);
    return { as: school.ward, params: await refusal(school) };
  },
  async 'POST /wards/:id/declines/:decline_id/refuse'(school) {
    await closeOpenRequest(school);
    const params = await refusal(school);
    await school.ward.ok(limitApi.askToAllow, { params });
    return { as: school.guardian, params };
  },

  'POST /wards/:id/wristband/activate': (school) => ({
    as: school.guardian,
    params: { id: school.wards[1].id },
    body: { serial: school.spareSerials.shift(), pin: PIN },
  }),
  'POST /wards/:id/wristband/suspend': (school) => withFreshBand(school),
  'POST /wards/:id/wristband/resume': ofWard(),
  'POST /wards/:id/wristband/lost': (school) => withFreshBand(school),
  'POST /wards/:id/wristband/found': ofWard(),
  'POST /wards/:id/wristband/pin': ofWard({ body: { pin: PIN } }),
  'POST /wards/:id/wristband/missing': ({ ward }) => ({ as: ward, params: { id: ward.id } }),

  'POST /terminal/purchases': ({ canteen, ward }) => ({
    as: canteen,
    body: { serial: ward.serial, pin: PIN, amount_minor: 1 },
  }),
  'POST /terminal/refunds': async (school) => ({
    as: school.canteen,
    body: { reference: (await school.buy(school.ward, 1)).body.reference, amount_minor: 1 },
  }),
  'GET /terminal/sales': ({ canteen }) => ({ as: canteen }),
  'POST /terminal/settle': ({ canteen }) => ({ as: canteen, body: { key: randomUUID() } }),

  'GET /tickets': asGuardian(),
  'POST /tickets': asGuardian({ body: ticketDraft }),
  'GET /tickets/:id': ownTicket,
  'POST /tickets/:id/messages': async (school) => ({
    ...(await ownTicket(school)),
    body: { body: 'Any news?' },
  }),
  'POST /push/register': asGuardian(),
  'GET /push/messages': async (school) => ({ ...(await withPushToken(school)), query: { after: '0' } }),
  'DELETE /push/token': withPushToken,
  'GET /notifications': asGuardian(),
  'GET /notifications/unread': asGuardian(),
  'POST /notifications/read': asGuardian({ body: { ids: [randomUUID()] } }),

  'POST /demo/schools': ({ nobody }) => ({ as: nobody, body: { wards: 0 } }),
  async 'GET /demo/sample'({ nobody, sql }) {
    // Seeding the real sample takes seconds.
    const sample = { users: [], staff: [], tills: [], bands: [], spare_serials: [] };
    await sql(`insert into stamps (name, value) values ('sample', $1) on conflict do nothing`, [
      JSON.stringify(sample),
    ]);
    return { as: nobody };
  },
  async 'POST /demo/clock'({ nobody, guardian }) {
    const { headers } = await guardian.call(endpointOf('GET /me'));
    return { as: nobody, body: { now: plus(headers.get('x-server-time'), MINUTE_MS) } };
  },
  'GET /demo/sms': ({ nobody }) => ({ as: nobody, query: { to: WAITING_NUMBER } }),
  'GET /demo/momo': ({ nobody }) => ({ as: nobody, query: { to: WAITING_NUMBER } }),
  'POST /demo/momo/:topup_id': async (school) => ({
    as: school.nobody,
    params: { topup_id: (await school.fund(school.ward, 100)).id },
    body: { outcome: 'approve', callbacks: 1 },
  }),

  ...STAFF_EXAMPLES,
};

/** `sql(text, values)` runs a statement on the backend's database, and `support` is a support staff client. */
export async function readyForExamples(school, { sql, support }) {
  const serials = Array.from({ length: 400 }, () => readableCode(10));
  await sql('insert into wristbands (school_id, serial) select $1, unnest($2::text[])', [school.id, serials]);
  school.spareSerials.push(...serials);
  await school.equip(school.ward, 200_000, { daily_minor: 100_000 });
  await school.fund(school.guardian, 200_000);
  await Promise.all([...school.wards.slice(0, 2), school.otherGuardian].map((user) => user.session()));
  return Object.assign(school, { sql, support });
}

export function endpointOf(route) {
  const [method, path] = route.split(' ');
  return { method, path };
}

/** Every operation of the served OpenAPI document, by the names that EXAMPLES uses. */
export async function documentedRoutes(url) {
  const { paths } = await (await fetch(`${url}/docs/json`)).json();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/\{(\w+)\}\??/g, ':$1')}`,
      operation,
    ]),
  );
  return new Map(operations);
}
