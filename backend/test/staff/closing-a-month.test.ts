import { addDays, DAY_MS, dayOf, walletApi } from '@school-wallet/contract';
import {
  staffAccountApi,
  staffReportApi,
  staffWalletApi,
  WALLET_MOVEMENTS,
} from '@school-wallet/contract/staff';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useBackend } from '../support/backend';
import { about, linkAcross, payOut, reverse, supportOf } from './office';

const backend = useBackend();

const send = (guardian, ward, amount_minor) =>
  guardian.call(walletApi.transfer, {
    body: { ward_id: ward.id, amount_minor, password: guardian.password },
  });
const rowsOf = async (staff, sheet, query) =>
  parse(await staff.ok(staffReportApi.statementCsv, { params: { sheet }, query }), { columns: true });
const totalOf = (rows, column) => rows.reduce((sum, row) => sum + Number(row[column].replace('.', '')), 0);

/** Any of them may be refused, and then moves nothing. */
const STEPS = {
  topUp: ({ school, person, amount }) => school.fund(person, amount),
  send: ({ school, amount }) => send(school.guardian, school.ward, amount),
  sendAcross: ({ school, other, amount }) => send(school.guardian, other.ward, amount),
  buy: async ({ school, amount }) =>
    school.sales.push((await school.buy(school.ward, amount)).body.reference),
  refund: ({ school, amount }) => school.refund(school.sales.at(-1), amount % 100),
  reverse: ({ school }) => reverse(school.staff, school.ward, school.sales.pop()),
  payOut: async ({ school, person, amount }) =>
    school.payouts.push(
      about(person, {
        reference: (await payOut(school.staff, person, amount)).body.reference,
        reason: 'A slip',
      }),
    ),
  cancel: ({ school }) =>
    school.payouts.length > 0 && school.staff.call(staffWalletApi.cancelPayout, school.payouts.pop()),
  nextDay: () => backend.advance(DAY_MS),
};

const step = fc.record({
  kind: fc.noBias(fc.constantFrom(...Object.keys(STEPS), 'buy')),
  at: fc.nat(1),
  who: fc.constantFrom('ward', 'guardian'),
  amount: fc.integer({ min: 100, max: 3000 }),
});

async function heldByLedger(schoolId, day) {
  const [{ held }] = await backend.sql`
    select coalesce(sum(amount_minor), 0) as held from ledger_entries entry
    join wallets on wallets.id::text = entry.account_id join users on users.id = owner_id
    where school_id = coalesce(${schoolId}, school_id) and entry.created_at < ${`${day}T00:00Z`}`;
  return held;
}

async function checkStatement({ id, staff }, query) {
  const { wallets, merchants, networks, payouts } = await staff.ok(staffReportApi.statement, { query });
  const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
  const net = wallets.sales_minor - wallets.refunds_minor - wallets.reversals_minor;
  const paidOut = wallets.payouts_minor - wallets.cancelled_payouts_minor;
  const transferred = wallets.transfers_in_minor - wallets.transfers_out_minor;
  expect(wallets.opening_minor + wallets.topups_minor + transferred - net - paidOut).toBe(
    wallets.closing_minor,
  );
  expect(wallets.opening_minor).toBe(await heldByLedger(id, query.from));
  expect(wallets.closing_minor).toBe(await heldByLedger(id, addDays(query.to, 1)));
  expect([net, wallets.topups_minor, paidOut]).toEqual([
    sum(merchants, 'net_minor'),
    sum(networks, 'amount_minor'),
    sum(payouts, 'amount_minor'),
  ]);
  expect(totalOf(await rowsOf(staff, 'balances', query), 'Balance (GHS)')).toBe(wallets.closing_minor);
  expect(totalOf(await rowsOf(staff, 'sales', query), 'Amount (GHS)')).toBe(net);
  expect(totalOf(await rowsOf(staff, 'topups', query), 'Amount (GHS)')).toBe(wallets.topups_minor);
  return wallets;
}

it('leads from opening to closing, which equals the ledger, for random histories and dates', async () => {
  const everySchool = { id: null, staff: await supportOf(backend) };
  const seen = new Set();
  async function play(steps, time, ranges) {
    const firstDay = addDays(dayOf(backend.now()), 1);
    backend.setTime(`${firstDay}T${time}Z`);
    const schools = [await backend.school({ wards: 1 }), await backend.school({ wards: 1 })];
    for (const [at, school] of schools.entries()) {
      await linkAcross(school, schools[1 - at].guardian);
      await school.equip(school.ward, 5000);
      await school.fund(school.guardian, 5000);
      Object.assign(school, { sales: [], payouts: [] });
    }
    for (const { kind, at, who, amount } of steps)
      await STEPS[kind]({ school: schools[at], other: schools[1 - at], person: schools[at][who], amount });
    for (const [start, length] of ranges) {
      const query = { from: addDays(firstDay, start), to: addDays(firstDay, start + length) };
      for (const reader of [...schools, everySchool]) {
        const wallets = await checkStatement(reader, query);
        WALLET_MOVEMENTS.filter((name) => wallets[name] > 0).forEach((name) => seen.add(name));
      }
    }
  }
  const history = fc.array(step, { minLength: 40, maxLength: 50 });
  const ranges = fc.array(fc.tuple(fc.integer({ min: -1, max: 4 }), fc.nat(3)), {
    minLength: 4,
    maxLength: 4,
  });
  await fc.assert(fc.asyncProperty(history, fc.constantFrom('00:00:00.000', '23:59:59.999'), ranges, play), {
    seed: 2027,
    numRuns: 3,
    endOnFailure: true,
  });
  expect(seen).toEqual(new Set(WALLET_MOVEMENTS));
}, 120_000);

it("adds up when a second backend's clock is still before midnight, and counts no transfer inside the school", async () => {
  const day = addDays(dayOf(backend.now()), 1);
  backend.setTime(`${day}T23:59:00Z`);
  const school = await backend.school();
  await school.equip(school.ward, 5000);
  await school.fund(school.guardian, 1000);
  await send(school.guardian, school.ward, 400);
  backend.advance(61_000);
  await school.buy(school.ward, 700);
  backend.advance(-2000);
  await school.buy(school.ward, 200);
  expect(await checkStatement(school, { from: day, to: day })).toMatchObject({
    closing_minor: 5800,
    transfers_in_minor: 0,
    transfers_out_minor: 0,
  });
});

it('lists the balance of an account only for days on which it was open', async () => {
  backend.advance(DAY_MS);
  const school = await backend.school();
  const { staff, ward } = school;
  const day = dayOf(backend.now());
  await school.fund(ward, 1250);
  backend.advance(DAY_MS);
  await payOut(staff, ward, 1250);
  await staff.ok(staffAccountApi.close, about(ward));
  const balanceOn = async (to) =>
    (await rowsOf(staff, 'balances', { from: to, to })).find(
      (row) => row['Account ID'] === ward.account_id,
    )?.['Balance (GHS)'];
  const balances = await Promise.all([-1, 0, 1].map((days) => balanceOn(addDays(day, days))));
  expect(balances).toEqual([undefined, '12.50', undefined]);
});
