import { beforeAll, expect, test } from 'vitest';
import { useBackend } from '../support/backend';
import { documentedRoutes, endpointOf, EXAMPLES } from '../support/examples';
import { exampleSchool } from './scene';

const backend = useBackend();
const OK = 'ok';

// Each call is about one ward, or that ward's guardian or school. The columns are who makes it:
//                       nobody, the ward, a classmate, an unlinked guardian, a till of another merchant
const ANYONE = [OK, OK, OK, OK, OK];
const ANY_USER = [401, OK, OK, OK, 401];
const ANY_GUARDIAN = [401, 403, 403, OK, 401];
const THE_FAMILY = [401, OK, 404, 404, 401];
const THE_GUARDIAN = [401, 403, 403, 404, 401];
const ITS_AUTHOR = [401, 404, 404, 404, 401];
const ANY_STUDENT = [401, OK, OK, 403, 401];
const THE_STUDENT = [401, OK, 404, 403, 401];
const ANY_TILL = [401, 401, 401, 401, OK];
const THE_TILL = [401, 401, 401, 401, 404];
const NONE_OF_THEM = [401, 401, 401, 401, 401];

const routes = (expected, list) =>
  list
    .trim()
    .split(/\s*[,\n]\s*/)
    .map((route) => [route, expected]);
const TABLE = [
  ...routes(
    ANYONE,
    `
    GET /health, POST /auth/login, POST /auth/refresh, POST /auth/forgot, POST /auth/reset, POST /admin/login
    POST /auth/check-code, POST /auth/account-ids
    PUT /callbacks/momo/mtn/:reference, POST /callbacks/momo/mtn/:reference
    PUT /callbacks/momo/telecel/:reference, POST /callbacks/momo/telecel/:reference
    PUT /callbacks/momo/airteltigo/:reference, POST /callbacks/momo/airteltigo/:reference, GET /callbacks/sms/:id
    POST /demo/schools, GET /demo/sample, POST /demo/clock, GET /demo/sms, GET /demo/momo, POST /demo/momo/:topup_id`,
  ),
  ...routes(
    ANY_USER,
    `
    GET /me, PATCH /me, POST /payments/settle, GET /tickets, POST /tickets, POST /auth/logout
    GET /notifications, GET /notifications/unread, POST /notifications/read, POST /push/register`,
  ),
  ...routes(ANY_GUARDIAN, 'GET /wards, GET /topups, GET /networks, GET /momo-numbers, POST /momo-numbers'),
  ...routes(
    THE_FAMILY,
    `
    GET /wallets/:id, GET /policy, GET /transactions, GET /transactions/:id
    GET /wards/:id/limits, GET /wards/:id/limits/history, GET /wards/:id/spend-days, GET /wards/:id/spend-events
    GET /wards/:id/blocked-categories, GET /wards/:id/extras, GET /wards/:id/declines
    GET /wards/:id/low-balance, GET /wards/:id/spending-by-category`,
  ),
  ...routes(
    THE_GUARDIAN,
    `
    POST /transfers, POST /topups, GET /topups/:id, POST /topups/:id/dismiss, POST /momo-numbers/:id/default
    DELETE /momo-numbers/:id, POST /wards/:id/invitation
    PUT /wards/:id/limits, PUT /wards/:id/blocked-categories, PUT /wards/:id/blocked-categories/:category
    POST /wards/:id/extras, DELETE /wards/:id/extras/:extra_id
    POST /wards/:id/declines/:decline_id/allow, POST /wards/:id/declines/:decline_id/refuse
    POST /wards/:id/wristband/activate, POST /wards/:id/wristband/suspend, POST /wards/:id/wristband/resume
    POST /wards/:id/wristband/lost, POST /wards/:id/wristband/pin, POST /wards/:id/wristband/found
    PUT /wards/:id/low-balance, PUT /wards/:id/categories/:category, DELETE /wards/:id/declines/:decline_id/allow`,
  ),
  ...routes(ITS_AUTHOR, 'GET /tickets/:id, POST /tickets/:id/messages'),
  ...routes(ANY_STUDENT, 'GET /merchants, POST /purchases'),
  ...routes(THE_STUDENT, 'POST /wards/:id/declines/:decline_id/ask, POST /wards/:id/wristband/missing'),
  ...routes(ANY_TILL, 'POST /terminal/purchases, GET /terminal/sales, POST /terminal/settle'),
  ...routes(THE_TILL, 'POST /terminal/refunds'),
  ...routes(
    NONE_OF_THEM,
    `
    GET /push/messages, DELETE /push/token
    POST /admin/logout, POST /admin/settle, GET /admin/me, GET /admin/reconciliation, GET /admin/audit
    PUT /admin/schools/:id, GET /admin/schools/:id/policy, PUT /admin/schools/:id/policy, GET /admin/schools/:id/reconciliation
    POST /admin/schools/:id/accounts, GET /admin/schools/:id/slips, POST /admin/schools/:id/slips
    POST /admin/schools/:id/roster, GET /admin/schools/:id/merchants, POST /admin/schools/:id/merchants
    GET /admin/schools/:id/wristbands, POST /admin/schools/:id/wristbands
    GET /admin/accounts, GET /admin/accounts/:id, PATCH /admin/accounts/:id, POST /admin/accounts/:id/close
    POST /admin/accounts/:id/guardians, DELETE /admin/accounts/:id/guardians/:guardian_id
    GET /admin/accounts/:id/phone, PUT /admin/accounts/:id/phone, POST /admin/accounts/:id/password
    GET /admin/accounts/:id/transactions, PUT /admin/accounts/:id/wallet, POST /admin/accounts/:id/payouts
    POST /admin/accounts/:id/payouts/cancel, POST /admin/accounts/:id/reversals, POST /admin/accounts/:id/wristband/suspend
    GET /admin/topups, GET /admin/topups/:id, POST /admin/topups/:id/ask, POST /admin/topups/:id/looked-into
    POST /admin/topups/:id/credit, POST /admin/merchants/:id/till-keys/:key_id/replace
    PATCH /admin/merchants/:id, POST /admin/merchants/:id/till-keys, DELETE /admin/merchants/:id/till-keys/:key_id
    GET /admin/tickets, GET /admin/tickets/:id, POST /admin/tickets/:id/messages, POST /admin/tickets/:id/close
    GET /admin/schools/:id/roster-imports, POST /admin/schools/:id/roster-imports/:import_id/slips
    POST /admin/change-password, GET /admin/classes, GET /admin/waiting, DELETE /admin/schools/:id/wristbands/:serial
    GET /admin/statement, GET /admin/statement/:sheet`,
  ),
  // Last, because it changes the callers' own passwords.
  ...routes(ANY_USER, 'POST /auth/change-password'),
];

let school, callers;
beforeAll(async () => {
  school = await exampleSchool(backend);
  await school.fund(school.wards[1], 1000);
  callers = [school.nobody, school.ward, school.wards[1], (await backend.school()).guardian, school.bookshop];
});

test('every route is in the table and has an example', async () => {
  const served = [...(await documentedRoutes(backend.url)).keys()].sort();
  expect(TABLE.map(([route]) => route).sort()).toEqual(served);
  expect(Object.keys(EXAMPLES).sort()).toEqual(served);
});

test.each(TABLE)('%s answers %j, and succeeds for its rightful caller', async (route, expected) => {
  const outcomes = [];
  for (const caller of [...callers, undefined]) {
    const { as, ...input } = await EXAMPLES[route](school);
    const { status } = await (caller ?? as).call(endpointOf(route), input);
    outcomes.push(status < 300 ? OK : status);
  }
  expect(outcomes).toEqual([...expected, OK]);
});

test('/demo is hidden from other computers, even through a proxy on this one', async () => {
  const statusFrom = async (options) =>
    (await backend.app.inject({ url: '/demo/sms', ...options })).statusCode;
  expect(await statusFrom({ remoteAddress: '::1' })).toBe(200);
  expect(await statusFrom({ remoteAddress: '192.0.2.7' })).toBe(404);
  expect(await statusFrom({ headers: { 'x-forwarded-for': '192.0.2.7' } })).toBe(404);
});
