import { formatMoney, NETWORK_NAMES } from '@school-wallet/contract';
import { inTransaction, type Context, type TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { Ledger } from '../ledger/ledger';
import { lockWallets } from '../ledger/wallet-locks';
import { notify } from '../notification/notify';
import { ownerOf, tellPayer } from './news';
import { addToTimeline, TOPUP_COLUMNS } from './records';
import type { TopUpRow } from './tables';
import { nextStep, type TopUpEvent } from './transition';

/** Answers the id of the Transaction. */
async function credit(context: TransactionContext, row: TopUpRow): Promise<string> {
  const owner = await ownerOf(context, row);
  const ledger = new Ledger(context, await lockWallets(context, [owner.id]));
  // The counterparty names no number: the ward's other guardians read this row too.
  const [transaction] = ledger.add({
    amountMinor: row.amount_minor,
    channel: 'momo',
    reference: row.reference,
    sides: [
      {
        ownerId: owner.id,
        type: 'topup',
        counterparty: `${NETWORK_NAMES[row.network]} Mobile Money`,
      },
    ],
    outside: { type: 'network', id: row.network },
  });
  await ledger.post();
  await tellPayer(context, row, owner, { transactionId: transaction.id });
  if (owner.id !== row.payer_id) {
    await notify(context, {
      to: { user: owner.id },
      kind: 'wallet_changed',
      title: `${formatMoney(row.amount_minor)} was added`,
      body: 'A guardian topped up your wallet.',
      subject: { ward_id: owner.id, transaction_id: transaction.id },
    });
  }
  await addToTimeline(context, row.id, 'Wallet credited');
  return transaction.id;
}

/**
 * The only way in which a top-up's row changes. The row is locked first, so however many answers and callbacks
 * arrive at once, the wallet is credited once.
 */
export function advanceTopUp(outer: Context, id: string, event: TopUpEvent) {
  return inTransaction(outer, async (context) => {
    const { db, clock } = context;
    const before = await db
      .selectFrom('topups')
      .select(TOPUP_COLUMNS)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const step = nextStep(before, event, clock.now());
    if (step instanceof ApiError) throw step;

    if (step.note) await addToTimeline(context, id, step.note);
    const row = { ...before, ...step.changes };
    if (row.status !== before.status) {
      if (row.status === 'success') row.transaction_id = await credit(context, row);
      if (row.failure) await tellPayer(context, row, await ownerOf(context, row), { failure: row.failure });
      row.updated_at = clock.now();
    }
    await db.updateTable('topups').set(row).where('id', '=', id).execute();
    return { row, resend: step.resend };
  });
}
