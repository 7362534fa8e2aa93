import { dayOf, supportApi } from '@school-wallet/contract';
import {
  rosterApi,
  staffAccountApi,
  staffBandApi,
  staffMerchantApi,
  staffSessionApi,
  staffWalletApi,
} from '@school-wallet/contract/staff';
import { readableCode } from '../../src/platform/random';
import { createClient } from './client';
import { PASSWORD, staffAt } from './school';

const onSchool =
  (more) =>
  ({ staff, id }) => ({ as: staff, params: { id }, ...more });
const onWard =
  (more) =>
  ({ staff, ward }) => ({ as: staff, params: { id: ward.id }, ...more });
const inSchool =
  (query) =>
  ({ staff, id }) => ({ as: staff, query: { school: id, ...query } });
const logInBody = ({ staff: { username, password } }) => ({ username, password });
const newStudent = () => ({
  role: 'student',
  full_name: 'Invented Pupil',
  phone: '0240000777',
  admission_number: readableCode(8),
});
const reason = 'An example';

const onNewAccount =
  (body) =>
  async ({ staff, id }) => {
    const account = await staff.ok(staffAccountApi.issue, { params: { id }, body: newStudent() });
    return { as: staff, params: { id: account.id }, body };
  };
const onTicket =
  (body) =>
  async ({ staff, guardian }) => {
    const ticket = await guardian.ok(supportApi.open, {
      body: { subject: 'Help', category: 'other', message: 'Please' },
    });
    return { as: staff, params: { id: ticket.id }, body };
  };
const onTopUp = (body) => async (school) => {
  const topUp = await school.fund(school.ward, 100);
  await school.sql(`update topups set attention = 'conflict' where id = $1`, [topUp.id]);
  return { as: school.staff, params: { id: topUp.id }, body };
};

async function onSpareTill({ staff, bookshop: { id } }) {
  const key = await staff.ok(staffMerchantApi.issueKey, { params: { id }, body: { label: 'Spare' } });
  return { as: staff, params: { id, key_id: key.id } };
}

async function statementDay(school) {
  const day = dayOf((await school.staff.call(staffSessionApi.me)).headers.get('x-server-time'));
  return { school: school.id, from: day, to: day };
}

async function linkOfNewStudent(school) {
  const { params } = await onNewAccount()(school);
  return {
    as: school.staff,
    params,
    body: { account_id: school.otherGuardian.account_id, relationship: 'aunt' },
  };
}

function newRoster({ staff, id }) {
  const header = 'admission_number,student_name,guardian_name,guardian_phone,relationship';
  const body = Buffer.from(
    `${header}\nE${readableCode(8)},Invented Pupil,Invented Parent,0240000999,mother\n`,
  );
  return { as: staff, params: { id }, headers: { 'content-type': 'text/csv' }, body };
}

export const STAFF_EXAMPLES = {
  'POST /admin/login': (school) => ({ as: school.nobody, body: logInBody(school) }),
  async 'POST /admin/logout'(school) {
    const { access_token } = await school.nobody.ok(staffSessionApi.login, { body: logInBody(school) });
    return { as: createClient(school.nobody.baseUrl, access_token) };
  },
  async 'POST /admin/change-password'({ sql, support, nobody }) {
    const username = `clerk-${readableCode(10).toLowerCase()}`;
    await sql(
      `insert into staff (username, role, password_hash, created_at)
      select $1, role, password_hash, created_at from staff where username = $2`,
      [username, support.username],
    );
    const body = { current_password: PASSWORD, new_password: `${readableCode(12)}a7` };
    return { as: staffAt(nobody.baseUrl, { username, password: PASSWORD }), body };
  },
  'POST /admin/settle': ({ staff }) => ({ as: staff, body: { key: readableCode(20) } }),
  'GET /admin/me': ({ staff }) => ({ as: staff }),
  'PUT /admin/schools/:id': onSchool({ body: { name: 'Invented School', phone: '0300000009' } }),
  'GET /admin/schools/:id/policy': onSchool(),
  'PUT /admin/schools/:id/policy': onSchool({ body: { allow_daily: true, min_topup_minor: 100 } }),
  'GET /admin/schools/:id/reconciliation': onSchool(),
  'GET /admin/reconciliation': ({ support }) => ({ as: support }),

  'GET /admin/accounts': inSchool({ search: 'Invented' }),
  'GET /admin/classes': inSchool(),
  'GET /admin/accounts/:id': onWard(),
  'POST /admin/schools/:id/accounts': (school) => onSchool({ body: newStudent() })(school),
  'PATCH /admin/accounts/:id': onNewAccount({ full_name: 'Invented Name' }),
  'POST /admin/accounts/:id/close': onNewAccount(),
  'POST /admin/accounts/:id/guardians': linkOfNewStudent,
  async 'DELETE /admin/accounts/:id/guardians/:guardian_id'(school) {
    const link = await linkOfNewStudent(school);
    await school.staff.ok(staffAccountApi.link, link);
    return { as: school.staff, params: { ...link.params, guardian_id: school.otherGuardian.id } };
  },
  'GET /admin/accounts/:id/phone': onWard(),
  'PUT /admin/accounts/:id/phone': onNewAccount({ phone: '0240000888' }),
  'POST /admin/accounts/:id/password': onNewAccount(),
  'GET /admin/schools/:id/slips': onSchool(),
  async 'POST /admin/schools/:id/slips'(school) {
    await school.sql('update users set first_login_at = created_at where first_login_at is null');
    await onNewAccount()(school);
    return onSchool({ body: {} })(school);
  },
  'POST /admin/schools/:id/roster': (school) => ({ ...newRoster(school), query: { dry_run: 'true' } }),
  'GET /admin/schools/:id/roster-imports': onSchool(),
  async 'POST /admin/schools/:id/roster-imports/:import_id/slips'(school) {
    const { as, ...input } = newRoster(school);
    await as.ok(rosterApi.upload, input);
    const { items } = await as.ok(rosterApi.recent, { params: input.params });
    return { as, params: { id: school.id, import_id: items[0].id } };
  },

  'GET /admin/accounts/:id/transactions': onWard(),
  'PUT /admin/accounts/:id/wallet': onNewAccount({ status: 'frozen' }),
  'POST /admin/accounts/:id/payouts': onWard({ body: { amount_minor: 1, reason } }),
  async 'POST /admin/accounts/:id/payouts/cancel'(school) {
    const payout = await school.staff.ok(staffWalletApi.payOut, {
      params: school.ward,
      body: { amount_minor: 1, reason },
    });
    return onWard({ body: { reference: payout.reference, reason } })(school);
  },
  'POST /admin/accounts/:id/reversals': async (school) =>
    onWard({ body: { reference: (await school.buy(school.ward, 1)).body.reference, reason } })(school),
  'GET /admin/topups': inSchool({ show: 'all' }),
  'GET /admin/topups/:id': onTopUp(),
  'POST /admin/topups/:id/ask': onTopUp(),
  async 'POST /admin/topups/:id/credit'(school) {
    const { id } = await school.payAnotherAmount(school.ward, 200, 150);
    return { as: school.staff, params: { id }, body: { amount_minor: 150, reason } };
  },
  'POST /admin/topups/:id/looked-into': onTopUp({ reason }),

  'GET /admin/schools/:id/merchants': onSchool(),
  'POST /admin/schools/:id/merchants': (school) =>
    onSchool({ body: { name: `Stall ${readableCode(6)}`, category: 'other', approved: false } })(school),
  'PATCH /admin/merchants/:id': ({ staff, bookshop }) => ({
    as: staff,
    params: { id: bookshop.id },
    body: { approved: true },
  }),
  'POST /admin/merchants/:id/till-keys': ({ staff, bookshop }) => ({
    as: staff,
    params: { id: bookshop.id },
    body: { label: 'Spare' },
  }),
  'POST /admin/merchants/:id/till-keys/:key_id/replace': onSpareTill,
  'DELETE /admin/merchants/:id/till-keys/:key_id': onSpareTill,
  'GET /admin/schools/:id/wristbands': onSchool({ query: { status: 'active' } }),
  'POST /admin/schools/:id/wristbands': (school) =>
    onSchool({ body: { serials: [readableCode(10)] } })(school),
  async 'DELETE /admin/schools/:id/wristbands/:serial'({ staff, id }) {
    const serial = readableCode(10);
    await staff.ok(staffBandApi.load, { params: { id }, body: { serials: [serial] } });
    return { as: staff, params: { id, serial } };
  },
  async 'POST /admin/accounts/:id/wristband/suspend'(school) {
    await school.giveBand(school.wards[1]);
    return { as: school.staff, params: { id: school.wards[1].id } };
  },

  'GET /admin/tickets': inSchool({ status: 'open' }),
  'GET /admin/tickets/:id': onTicket(),
  'POST /admin/tickets/:id/messages': onTicket({ body: 'We are looking' }),
  'POST /admin/tickets/:id/close': onTicket(),
  'GET /admin/statement': async (school) => ({ as: school.staff, query: await statementDay(school) }),
  'GET /admin/statement/:sheet': async (school) => ({
    as: school.staff,
    params: { sheet: 'topups' },
    query: await statementDay(school),
  }),
  'GET /admin/waiting': inSchool(),
  'GET /admin/audit': inSchool(),
};
