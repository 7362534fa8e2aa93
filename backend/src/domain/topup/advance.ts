import { formatMoney, NETWORK_NAMES } from '@school-wallet/contract';
import { inTransaction, type Context, type TransactionContext } from '../../platform/context';
import { lockName } from '../../platform/database/sql';
import { ApiError } from '../../platform/errors';
import { Ledger } from '../ledger/ledger';
import { lockWallets } from '../ledger/wallet-locks';
import { notify } from '../notification/notify';
import { ownerOf, tellPayer } from './news';
import { TOPUP_COLUMNS } from './records';
import type { TopUpRow } from './tables';
import { addToTimeline } from './timeline';
import { nextStep, type TopUpEvent } from './transition';

/** Answers the id of the Transaction. */
async function credit(context: TransactionContext, row: TopUpRow): Promise<string> {
  const owner = await ownerOf(context, row);
  const amountMinor = row.paid_minor ?? row.amount_minor;
  const ledger = new Ledger(context, await lockWallets(context, [owner.id]));
  // The counterparty names no number: the ward's other guardians read this row too.
  const [transaction] = ledger.add({
    amountMinor,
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
  if (owner.id !== row.payer_id) {
    await notify(context, {
      to: { user: owner.id },
      kind: 'wallet_changed',
      title: `${formatMoney(amountMinor)} was added`,
      body: 'A guardian topped up your wallet.',
      subject: { ward_id: owner.id, transaction_id: transaction.id },
    });
  }
  await addToTimeline(context, row.id, 'Wallet credited');
  return transaction.id;
}

/**
 * One network transaction credits once, so a "paid" answer is checked against the other top-ups. The transaction's
 * id is locked, in case two are answered with it at the same moment.
 */
async function checked({ db }: TransactionContext, row: TopUpRow, event: TopUpEvent): Promise<TopUpEvent> {
  if (!('answer' in event) || event.answer.state !== 'success' || !event.answer.networkTransactionId)
    return event;
  const id = event.answer.networkTransactionId;
  await lockName(db, `${row.network} payment ${id}`);
  const other = await db
    .selectFrom('topups')
    .select('reference')
    .where('network_transaction_id', '=', id)
    .where('network', '=', row.network)
    .where('status', '=', 'success')
    .where('id', '<>', row.id)
    .executeTakeFirst();
  return { ...event, answer: { ...event.answer, creditedAs: other?.reference } };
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
    const step = nextStep(before, await checked(context, before, event), clock.now());
    if (step instanceof ApiError) throw step;

    if (step.note) await addToTimeline(context, id, step.note);
    const row = { ...before, ...step.changes };
    if (step.news === 'credited') {
      row.transaction_id = await credit(context, row);
      // Nobody can spend from a closed account, so staff must pay the money out.
      if ((await ownerOf(context, row)).closed_at !== null) row.attention = 'closed';
    }
    if (step.news) await tellPayer(context, row, step.news);
    await db.updateTable('topups').set(row).where('id', '=', id).execute();
    return { before, row, resend: step.resend };
  });
}
