import { staffReportApi } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { Ledger } from '../../src/domain/ledger/ledger';
import { lockWallets } from '../../src/domain/ledger/wallet-locks';
import { inTransaction } from '../../src/platform/context';
import { eventually, useBackend } from '../support/backend';

const backend = useBackend();
const query = { from: '2027-03-01', to: '2027-03-01' };

// The embedded database runs one transaction at a time, so nothing can happen during a statement there.
it.runIf(process.env.TEST_POSTGRES_URL)(
  'a sale made while a statement is read leaves its sums true',
  async () => {
    const { staff, ward, canteen, fund } = await backend.school();
    await fund(ward, 5000);
    const before = await staff.ok(staffReportApi.statement, { query });
    let reading;
    await inTransaction(backend.context, async (context) => {
      // The statement reads the balances, and then waits here for the movements.
      await sql`lock table transactions`.execute(context.db);
      reading = staff.ok(staffReportApi.statement, { query });
      await eventually(async () =>
        expect(
          await backend.sql`select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock' and query like '%is_later%'`,
        ).toHaveLength(1),
      );
      const ledger = new Ledger(context, await lockWallets(context, [ward.id]));
      ledger.add({
        amountMinor: 700,
        channel: 'app',
        sides: [{ ownerId: ward.id, type: 'purchase', counterparty: 'Canteen' }],
        outside: { type: 'merchant', id: canteen.id },
      });
      await ledger.post();
    });
    expect(before.wallets).toMatchObject({ opening_minor: 0, closing_minor: 5000 });
    expect(await reading).toEqual(before);
  },
);
