import { createHash } from 'node:crypto';
import { staffReportApi } from '@school-wallet/contract/staff';
import { parse } from 'csv-parse/sync';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { csvHeading } from '../../src/reports/csv';
import { CSV_FILES } from '../../src/reports/statement-csv';
import { eventually, useBackend } from '../support/backend';

const backend = useBackend();
const query = { from: '2027-03-01', to: '2027-03-01' };
let school;
beforeAll(async () => void (school = await backend.school()));
afterEach(() => vi.restoreAllMocks());

it.each([
  ['sales', 'purchase', 4500],
  ['topups', 'topup', 600],
])('lists %s once each and in order, across pieces that share an instant', async (sheet, type, count) => {
  const merchant = type === 'purchase' ? school.canteen.id : null;
  await backend.sql`
    with made as (
      insert into transactions (id, wallet_id, type, amount_minor, fee_minor, balance_after_minor, status, counterparty,
        merchant_id, channel, reference, created_at)
      select gen_random_uuid(), ${school.ward.wallet_id}, ${type}, n, 0, 0, 'success', 'Invented', ${merchant}, 'app',
        ${sheet}::text || n, ${backend.now()}::timestamptz + n / 1500 * interval '1 microsecond'
      from generate_series(1, ${count}::integer) n returning *)
    insert into topups (payer_id, target_wallet_id, network, msisdn, amount_minor, status, provider_ref, reference,
      transaction_id, created_at, updated_at)
    select ${school.guardian.id}, wallet_id, 'mtn', '', amount_minor, status, id, reference, id, created_at, created_at
    from made where type = 'topup'`;
  const file = await school.staff.ok(staffReportApi.statementCsv, { params: { sheet }, query });
  expect(parse(file, { columns: true }).map((row) => row.Reference)).toEqual(
    Array.from({ length: count }, (_, index) => sheet + (index + 1)),
  );
});

describe.each(['gzip', 'identity'])('a file sent as %s', (encoding) => {
  // Noise fills the connection's buffers even as gzip. It begins as a real file does, because the compressor
  // takes some openings for data that is compressed already.
  const piece = csvHeading(['Noise']) + createHash('shake128', { outputLength: 100_000 }).digest('base64');

  const loggedErrors = () => backend.context.log.error.mock.calls.map(([, message]) => message);

  async function download(pieces) {
    vi.spyOn(backend.context.log, 'error').mockImplementation(() => undefined);
    vi.spyOn(CSV_FILES, 'sales').mockImplementation(pieces);
    const authorization = `Bearer ${(await school.staff.session()).access_token}`;
    return fetch(new URL(`/admin/statement/sales?${new URLSearchParams(query)}`, backend.url), {
      headers: { authorization, 'accept-encoding': encoding },
    });
  }

  it('that fails midway does not arrive as a whole one', async () => {
    let fail;
    const failure = new Promise((resolve) => (fail = resolve));
    const response = await download(async function* () {
      yield piece;
      throw await failure;
    });
    fail(new Error('The database went away'));
    await expect(response.text()).rejects.toThrow();
    expect(loggedErrors()).toEqual(['a download failed']);
  });

  it('waits for a caller who is not reading, and ends when they leave', async () => {
    let [made, ended] = [0, false];
    const response = await download(async function* () {
      try {
        for (; made < 1000; made += 1) yield piece;
      } finally {
        ended = true;
      }
    });
    let before;
    await eventually(() => {
      const isWaiting = made === before;
      before = made;
      expect(isWaiting).toBe(true);
    });
    expect(ended).toBe(false);
    await response.body.cancel();
    await eventually(() => expect(ended).toBe(true));
    expect(made).toBeLessThan(1000);
    expect(loggedErrors()).toEqual([]);
  });
});
