import { topUpApi, walletApi } from '@school-wallet/contract';
import * as staffContract from '@school-wallet/contract/staff';
import { beforeAll, describe, expect, it } from 'vitest';
import { CLEAN, csv, upload } from '../roster/files';
import { useBackend } from '../support/backend';
import { about, linkAcross, openTicket, payOut } from './office';

const { staffAccountApi, staffBandApi, staffMerchantApi, staffReportApi, staffSchoolApi, staffSessionApi } =
  staffContract;
const { rosterApi, staffSignInApi, staffTicketApi, staffTopUpApi, staffWalletApi } = staffContract;

const backend = useBackend();
const RANGE = { from: '2027-03-01', to: '2027-03-01' };
const reason = 'A test';

/** One of everything that a call can name. */
async function busySchool() {
  const school = await backend.school();
  await school.giveBand(school.ward);
  const topUp = await school.fund(school.ward, 5000);
  await backend.sql`update topups set attention = 'conflict' where id = ${topUp.id}`;
  const { reference } = (await school.buy(school.ward, 100)).body;
  await upload(school, csv('X1,Ato,,Ekow,0244100209,'));
  const [rosterImport] = (await school.staff.ok(rosterApi.recent, about(school))).items;
  return {
    ...school,
    rosterImport,
    topUp,
    underpaid: await school.payAnotherAmount(school.ward, 200, 150),
    payout: (await payOut(school.staff, school.ward, 100)).body,
    reference,
    ticket: await openTicket(school.guardian),
    leaver: school.wards[1],
  };
}

const inSchool = (s, query = {}) => ({ query: { school: s.id, ...query } });

/** Each call, aimed at the things of school `s`, in an order in which all succeed for that school's own staff. */
const CALLS = [
  [staffSchoolApi.saveDetails, (s) => about(s, { name: 'Renamed School', phone: null })],
  [staffSchoolApi.policy, (s) => about(s)],
  [staffSchoolApi.savePolicy, (s) => about(s, { allow_daily: false })],
  [staffSchoolApi.reconcile, (s) => about(s)],
  [staffAccountApi.find, inSchool],
  [staffAccountApi.classes, inSchool],
  [staffAccountApi.get, (s) => about(s.guardian)],
  [staffAccountApi.issue, (s) => about(s, { role: 'student', full_name: 'New Student' })],
  [staffAccountApi.correct, (s) => about(s.guardian, { full_name: 'Another Name' })],
  [staffAccountApi.close, (s) => about(s.leaver)],
  [staffAccountApi.link, (s) => about(s.ward, { account_id: s.guardian.account_id, relationship: 'uncle' })],
  [staffAccountApi.unlink, (s) => ({ params: { id: s.ward.id, guardian_id: s.guardian.id } })],
  [staffSignInApi.phone, (s) => about(s.guardian)],
  [staffSignInApi.changePhone, (s) => about(s.guardian, { phone: '0551112222' })],
  [staffSignInApi.reissue, (s) => about(s.guardian)],
  [staffSignInApi.countUnused, (s) => about(s)],
  [staffSignInApi.reissueUnused, (s) => about(s, {})],
  [staffWalletApi.transactions, (s) => about(s.guardian)],
  [staffWalletApi.setStatus, (s) => about(s.guardian, { status: 'frozen' })],
  [staffWalletApi.payOut, (s) => about(s.ward, { amount_minor: 100, reason })],
  [staffWalletApi.cancelPayout, (s) => about(s.ward, { reference: s.payout.reference, reason })],
  [staffWalletApi.reverse, (s) => about(s.ward, { reference: s.reference, reason })],
  [staffTopUpApi.find, inSchool],
  [staffTopUpApi.get, (s) => about(s.topUp)],
  [staffTopUpApi.askAgain, (s) => about(s.topUp)],
  [staffTopUpApi.credit, (s) => about(s.underpaid, { amount_minor: 150, reason })],
  [staffTopUpApi.markLookedInto, (s) => about(s.topUp, { reason })],
  [staffMerchantApi.list, (s) => about(s)],
  [staffMerchantApi.add, (s) => about(s, { name: 'Stall', category: 'other', approved: true })],
  [staffMerchantApi.change, (s) => about(s.kiosk, { approved: true })],
  [staffMerchantApi.issueKey, (s) => about(s.canteen, { label: 'Second' })],
  [staffMerchantApi.replaceKey, (s) => ({ params: { id: s.canteen.id, key_id: s.canteen.till_id } })],
  [staffMerchantApi.revokeKey, (s) => ({ params: { id: s.canteen.id, key_id: s.canteen.till_id } })],
  [staffBandApi.list, (s) => about(s)],
  [staffBandApi.load, (s) => about(s, { serials: ['ZZZZZ22222'] })],
  [staffBandApi.remove, (s) => ({ params: { id: s.id, serial: s.spareSerials[0] } })],
  [staffBandApi.suspend, (s) => about(s.ward)],
  [staffTicketApi.list, inSchool],
  [staffTicketApi.thread, (s) => about(s.ticket)],
  [staffTicketApi.answer, (s) => about(s.ticket, { body: 'Hello' })],
  [staffTicketApi.close, (s) => about(s.ticket)],
  [rosterApi.upload, (s) => ({ ...about(s, Buffer.from(CLEAN)), headers: { 'content-type': 'text/csv' } })],
  [rosterApi.recent, (s) => about(s)],
  [rosterApi.slips, (s) => ({ params: { id: s.id, import_id: s.rosterImport.id } })],
  [staffReportApi.statement, (s) => inSchool(s, RANGE)],
  [staffReportApi.statementCsv, (s) => ({ ...inSchool(s, RANGE), params: { sheet: 'topups' } })],
  [staffReportApi.waiting, inSchool],
  [staffReportApi.audit, inSchool],
];
const NAMING_NO_SCHOOL = [...Object.values(staffSessionApi), staffSchoolApi.reconcileAll];

const routeOf = ({ method, path }) => `${method} ${path}`;

/** Every row of every table, but for those that a refused call may touch. */
async function everything() {
  const tables = await backend.sql`
    select query_to_xml(format('select * from %I t order by t::text', tablename), false, false, '')::text as rows
    from pg_tables where schemaname = 'public' and tablename not in ('sessions', 'idempotency_keys') order by tablename`;
  return tables.map(({ rows }) => rows);
}

let ours, theirs;
beforeAll(async () => {
  [ours, theirs] = [await busySchool(), await busySchool()];
  // Their guardian has a ward with us, which must open nothing else of theirs.
  await linkAcross(ours, theirs.guardian);
});

it('has every /admin route in its table', async () => {
  const { paths } = await backend.client().ok({ method: 'GET', path: '/docs/json' });
  const served = Object.entries(paths)
    .filter(([path]) => path.startsWith('/admin'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)}/g, ':$1')}`),
    );
  expect([...CALLS.map(([endpoint]) => endpoint), ...NAMING_NO_SCHOOL].map(routeOf).sort()).toEqual(
    served.sort(),
  );
});

it("answers 404 for each of another school's things, and changes nothing", async () => {
  const before = await everything();
  for (const [endpoint, aim] of CALLS) {
    expect((await ours.staff.call(endpoint, aim(theirs))).status, routeOf(endpoint)).toBe(404);
  }
  const foreignKey = { params: { id: ours.canteen.id, key_id: theirs.canteen.till_id } };
  const foreignPurchase = about(ours.ward, { reference: theirs.reference, reason });
  const foreignPayout = about(ours.ward, { reference: theirs.payout.reference, reason });
  expect((await ours.staff.call(staffWalletApi.cancelPayout, foreignPayout)).status).toBe(404);
  expect((await ours.staff.call(staffMerchantApi.replaceKey, foreignKey)).status).toBe(404);
  expect((await ours.staff.call(staffMerchantApi.revokeKey, foreignKey)).status).toBe(404);
  expect((await ours.staff.call(staffWalletApi.reverse, foreignPurchase)).status).toBe(404);
  expect((await ours.staff.call(staffSchoolApi.reconcileAll)).status).toBe(403);
  expect(await everything()).toEqual(before);
});

it('lets the same calls through for the own school, and audits each change', async () => {
  const school = await busySchool();
  for (const [endpoint, aim] of CALLS) await school.staff.ok(endpoint, aim(school));
  const audited = (await school.staff.ok(staffReportApi.audit)).items.map(({ action }) => action);
  const changes = CALLS.map(([endpoint]) => endpoint).filter(({ method }) => method !== 'GET');
  expect(audited).toEqual(expect.arrayContaining(changes.map(routeOf)));
});

it("lists and finds nothing of another school's when no school is named", async () => {
  const traces = [
    theirs.id,
    theirs.ward.id,
    theirs.ticket.id,
    theirs.topUp.reference,
    theirs.canteen.id,
    theirs.staff.username,
  ];
  await theirs.staff.session();
  for (const [endpoint, aim] of CALLS.filter(([, aim]) => aim(theirs).query?.school)) {
    for (const search of [undefined, theirs.guardian.phone, theirs.reference, theirs.topUp.reference]) {
      const input = aim(theirs);
      const answer = JSON.stringify(
        await ours.staff.ok(endpoint, { ...input, query: { ...input.query, school: undefined, search } }),
      );
      expect(
        traces.filter((trace) => answer.includes(trace)),
        routeOf(endpoint),
      ).toEqual([]);
    }
  }
});

describe('a guardian with wards in two schools', () => {
  it("shows the ward's school neither their phone nor their paying number", async () => {
    const { guardian } = theirs;
    const body = {
      target_wallet_id: ours.ward.wallet_id,
      network: 'mtn',
      msisdn: '0557654002',
      amount_minor: 100,
    };
    const topUp = await guardian.ok(topUpApi.start, { body });
    const ticket = await openTicket(guardian, topUp.reference);
    const seen = [
      await ours.staff.ok(staffTopUpApi.get, about(topUp)),
      await ours.staff.ok(staffTicketApi.thread, about(ticket)),
      await ours.staff.ok(staffAccountApi.get, about(ours.ward)),
    ];
    expect(seen.slice(0, 2)).toMatchObject([{ msisdn: '…002' }, { user_managed: false }]);
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${guardian.phone}|${body.msisdn}`));
    expect((await theirs.staff.call(staffTopUpApi.get, about(topUp))).status).toBe(404);
  });

  it('shows the issuing school nothing of the ward elsewhere', async () => {
    const { guardian, staff } = theirs;
    await ours.staff.ok(staffAccountApi.correct, about(ours.ward, { full_name: 'Hidden Child' }));
    await theirs.fund(guardian, 500);
    const body = {
      ward_id: ours.ward.id,
      amount_minor: 100,
      note: 'For Hidden',
      password: guardian.password,
    };
    await guardian.ok(walletApi.transfer, { body });
    const seen = [
      await staff.ok(staffWalletApi.transactions, about(guardian)),
      await staff.ok(staffAccountApi.get, about(guardian)),
      await staff.ok(staffSignInApi.reissue, about(guardian)),
    ];
    expect(seen[0].items[0]).toMatchObject({ type: 'transfer_out', counterparty: 'A ward' });
    expect(JSON.stringify(seen)).not.toContain('Hidden');
  });
});
