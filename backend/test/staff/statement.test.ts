import { walletApi } from '@school-wallet/contract';
import {
  STATEMENT_SHEETS,
  staffAccountApi,
  staffMerchantApi,
  staffReportApi,
  staffWalletApi,
} from '@school-wallet/contract/staff';
import { parse } from 'csv-parse/sync';
import { beforeAll, expect, it } from 'vitest';
import { useBackend } from '../support/backend';
import { about, reverse, supportOf } from './office';

const backend = useBackend();
const [MONDAY, TUESDAY] = ['2027-03-01', '2027-03-02'];
let school;

const statement = (from, to, staff = school.staff) =>
  staff.ok(staffReportApi.statement, { query: { from, to } });
const csv = (sheet, from, to) =>
  school.staff.call(staffReportApi.statementCsv, { params: { sheet }, query: { from, to } });
const rowsOf = async (...sheet) => parse((await csv(...sheet)).body, { columns: true });

beforeAll(async () => {
  school = await backend.school();
  const { staff, ward, guardian } = school;
  await backend.sql`update schools set name = '@SUM(A1)' where id = ${school.id}`;
  await staff.ok(staffMerchantApi.change, about(school.canteen, { name: '=HYPERLINK("x"), Ɛsi' }));
  await staff.ok(staffAccountApi.correct, about(ward, { full_name: '=1+1' }));
  await school.equip(ward, 150_000);
  await school.fund(guardian, 1999);
  await school.startTopUp(ward, 777, { network: 'telecel' });
  await guardian.ok(walletApi.transfer, {
    body: { ward_id: ward.id, amount_minor: 100, password: guardian.password },
  });
  const refunded = await school.buy(ward, 820);
  backend.setTime(`${MONDAY}T23:59:59.999Z`);
  const reversed = await school.buy(ward, 435);
  backend.setTime(`${TUESDAY}T00:00:00.000Z`);
  await school.refund(refunded.body.reference, 115);
  await reverse(staff, ward, reversed.body.reference);
  await staff.ok(staffWalletApi.payOut, about(ward, { amount_minor: 250, reason: '-2+3' }));
});

const canteenIn = ({ merchants }) => merchants.find(({ id }) => id === school.canteen.id);

it('counts each movement on the Accra day it happened, both end dates included', async () => {
  const [monday, tuesday] = [await statement(MONDAY, MONDAY), await statement(TUESDAY, TUESDAY)];
  expect(canteenIn(monday)).toMatchObject({ sales: 2, sales_minor: 1255, net_minor: 1255 });
  expect(canteenIn(tuesday)).toMatchObject({
    sales: 0,
    refunds_minor: 115,
    reversals_minor: 435,
    net_minor: -550,
  });
  expect(canteenIn(await statement(MONDAY, TUESDAY)).net_minor).toBe(705);
  expect(monday.networks).toEqual([
    { network: 'mtn', topups: 2, amount_minor: 151_999 },
    { network: 'telecel', topups: 0, amount_minor: 0 },
    { network: 'airteltigo', topups: 0, amount_minor: 0 },
  ]);
  expect([monday.payouts, tuesday.payouts]).toMatchObject([[], [{ amount_minor: 250 }]]);
});

it('covers every school for support, as a network does', async () => {
  const other = await backend.school();
  await other.fund(other.ward, 500);
  expect((await statement(TUESDAY, TUESDAY)).networks[0].amount_minor).toBe(0);
  expect((await statement(MONDAY, TUESDAY, await supportOf(backend))).networks[0].amount_minor).toBe(152_499);
});

it.each(STATEMENT_SHEETS)('keeps every name in the %s CSV as text', async (sheet) => {
  const { headers, body } = await csv(sheet, MONDAY, TUESDAY);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  const rows = parse(body);
  expect(rows.length).toBeGreaterThan(1);
  const returns = sheet === 'sales' ? ['-1.15', '-4.35'] : [];
  expect(rows.flat().filter((cell) => /^[=+@-]/.test(cell))).toEqual(returns);
});

it('writes names whole and amounts as plain numbers, negative ones too', async () => {
  expect(await rowsOf('merchants', TUESDAY, TUESDAY)).toContainEqual(
    expect.objectContaining({ Merchant: `'=HYPERLINK("x"), Ɛsi`, 'Net (GHS)': '-5.50' }),
  );
  expect(await rowsOf('topups', MONDAY, MONDAY)).toMatchObject([
    { Wallet: "'=1+1", Credited: '2027-03-01 09:00:00', 'Amount (GHS)': '1500.00' },
    { 'Amount (GHS)': '19.99' },
  ]);
});

it('lists each sale, and each return with the purchase that it returns', async () => {
  const rows = await rowsOf('sales', MONDAY, TUESDAY);
  expect(rows).toMatchObject([
    { Time: '2027-03-01 09:00:00', Kind: 'Purchase', Student: "'=1+1", 'Amount (GHS)': '8.20' },
    { Time: '2027-03-01 23:59:59', 'Of purchase': '', Merchant: `'=HYPERLINK("x"), Ɛsi` },
    { Kind: 'Refund', 'Of purchase': rows[0].Reference },
    { Kind: 'Reversal', 'Of purchase': rows[1].Reference },
  ]);
});

it('refuses a range that is backwards or longer than a year', async () => {
  expect((await csv('merchants', TUESDAY, MONDAY)).body.error.message).toContain('before the start');
  expect((await csv('merchants', '2026-03-01', TUESDAY)).body.error.message).toContain('366 days');
});
