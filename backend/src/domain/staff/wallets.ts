import { firstName, formatMoney, PAGE_SIZE, type Transaction, type Wallet } from '@school-wallet/contract';
import type { Account, WalletEntry } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { mapPage, toPage } from '../../common/paging';
import { notify } from '../notification/notify';
import { findPurchase, RETURNED_MINOR, reversePurchase } from '../purchase/returns';
import { beforeCursor, timeCursor } from '../wallet/history';
import { Ledger } from '../wallet/ledger';
import type { Scope } from './scope';

/** For a transfer, the school of the wallet at its other end. A payout has no other wallet. */
export const OTHER_SIDE_SCHOOL = sql<string | null>`(
  select other_owner.school_id from transactions other join wallets other_wallet on other_wallet.id = other.wallet_id
  join users other_owner on other_owner.id = other_wallet.owner_id
  where other.reference = transactions.reference and other.wallet_id <> transactions.wallet_id)`;

export async function walletEntries(
  { db }: Context,
  scope: Scope,
  account: Account,
  { reference, cursor }: { reference?: string; cursor?: string },
) {
  const newest = db
    .selectFrom('transactions')
    .selectAll()
    .select([RETURNED_MINOR.as('returned_minor'), OTHER_SIDE_SCHOOL.as('other_school')])
    .where('wallet_id', '=', db.selectFrom('wallets').select('id').where('owner_id', '=', account.id))
    .where(beforeCursor(cursor))
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
  const rows = await (reference ? newest.where('reference', '=', reference) : newest).execute();
  return mapPage(
    toPage(rows, PAGE_SIZE, timeCursor),
    ({ seq, original_id, other_school, ...entry }): WalletEntry => {
      if (other_school === null) return entry;
      const hidden = entry.type === 'transfer_out' && scope !== null && other_school !== scope;
      // A transfer's note is between a guardian and their ward.
      return { ...entry, note: null, counterparty: hidden ? 'A ward' : entry.counterparty };
    },
  );
}

function tellFamily(
  context: Context,
  account: Account,
  title: (wallet: string) => string,
  body: string,
  transaction_id?: string,
) {
  const subject = { ward_id: account.role === 'student' ? account.id : undefined, transaction_id };
  const notice = { kind: 'wallet_changed', body, subject } as const;
  return notify(context, [
    { ...notice, to: { user: account.id }, title: title('your wallet') },
    { ...notice, to: { guardiansOf: account.id }, title: title(`${firstName(account.full_name)}'s wallet`) },
  ]);
}

const STATUS_NEWS = {
  frozen: { verb: 'froze', body: 'It takes no purchases, top-ups or transfers. The money in it is safe.' },
  active: { verb: 'unfroze', body: 'It can be used again.' },
};

export async function setWalletStatus(
  context: Context,
  account: Account,
  status: Wallet['status'],
): Promise<void> {
  const wallet = (await Ledger.open(context, [account.id])).walletOf(account.id);
  if (wallet.status === status) return;
  await context.db.updateTable('wallets').set({ status }).where('id', '=', wallet.id).execute();
  const { verb, body } = STATUS_NEWS[status];
  await tellFamily(context, account, (whose) => `The school ${verb} ${whose}`, body);
}

/** Allowed from a frozen or closed wallet too: that is how a leaver's money gets out. */
export async function payOut(
  context: Context,
  account: Account,
  amountMinor: number,
  reason: string,
): Promise<Transaction> {
  const ledger = await Ledger.open(context, [account.id]);
  const wallet = ledger.walletOf(account.id);
  if (wallet.balance_minor < amountMinor) {
    const message = `This wallet holds only ${formatMoney(wallet.balance_minor)}.`;
    throw new ApiError('insufficient_balance', message, { field: 'amount_minor' });
  }
  const [payout] = ledger.add({
    amountMinor,
    channel: 'app',
    note: reason,
    sides: [{ wallet, type: 'transfer_out', counterparty: account.school_name }],
    outside: { type: 'school', id: account.school_id },
  });
  await ledger.post();
  const title = (whose: string) => `${formatMoney(amountMinor)} was paid out of ${whose}`;
  await tellFamily(context, account, title, `${account.school_name} recorded a payout: ${reason}`, payout.id);
  return payout;
}

export async function reverse(
  context: Context,
  account: Account,
  reference: string,
  reason: string,
): Promise<Transaction> {
  const purchase = await findPurchase(context, reference);
  if (purchase?.owner_id !== account.id) {
    throw new ApiError('not_found', 'This account has no purchase with that reference.', {
      field: 'reference',
    });
  }
  return reversePurchase(context, purchase, reason);
}
