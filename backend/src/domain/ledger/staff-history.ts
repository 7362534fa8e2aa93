import { PAGE_SIZE } from '@school-wallet/contract';
import type { Account, WalletEntry } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { mapPage, toPage } from '../../platform/paging';
import type { Scope } from '../school/scope';
import { beforeCursor, timeCursor, TRANSACTION_COLUMNS } from './history';
import { obstacleToCancelling } from './payouts';
import { RETURNED_MINOR } from './purchases';

/** For money sent to a ward, the school of the wallet at the other end. */
const OTHER_SIDE_SCHOOL = sql<string | null>`(
  select other_owner.school_id from transactions other join wallets other_wallet on other_wallet.id = other.wallet_id
  join users other_owner on other_owner.id = other_wallet.owner_id
  where other.reference = transactions.reference and other.wallet_id <> transactions.wallet_id)`;

export async function walletEntries(
  { db, clock }: Context,
  scope: Scope,
  account: Account,
  { reference, cursor }: { reference?: string; cursor?: string },
) {
  const newest = db
    .selectFrom('transactions')
    .select([...TRANSACTION_COLUMNS, 'seq', 'is_payout'])
    .select([RETURNED_MINOR.as('returned_minor'), OTHER_SIDE_SCHOOL.as('other_school')])
    .where('wallet_id', '=', db.selectFrom('wallets').select('id').where('owner_id', '=', account.id))
    .where(beforeCursor(cursor))
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
  const rows = await (reference ? newest.where('reference', '=', reference) : newest).execute();
  return mapPage(toPage(rows, PAGE_SIZE, timeCursor), ({ other_school, ...row }): WalletEntry => {
    const isPayout = row.type === 'transfer_out' && row.is_payout === true;
    const entry = {
      ...row,
      is_payout: row.is_payout === true,
      can_cancel: isPayout && !obstacleToCancelling(row, account, clock.now()),
    };
    if (!entry.type.startsWith('transfer') || isPayout) return entry;
    const hidden = entry.type === 'transfer_out' && scope !== null && other_school !== scope;
    // A transfer's note is between a guardian and their ward.
    return { ...entry, note: null, counterparty: hidden ? 'A ward' : entry.counterparty };
  });
}
