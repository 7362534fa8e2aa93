import {
  firstName,
  formatMoney,
  MINUTE_MS,
  NETWORK_NAMES,
  TOPUP_APPROVAL_MS,
  TOPUP_FAILURES,
  type TopUpFailure,
} from '@school-wallet/contract';
import type { Updateable } from 'kysely';
import { inTransaction, type Context } from '../../common/context';
import type { Tables } from '../../infrastructure/database/tables';
import type { PaymentStatus } from '../../infrastructure/momo/provider';
import { notify } from '../notification/notify';
import { queueSmsAlert } from '../notification/sms-outbox';
import { smsName } from '../notification/sms-text';
import { Ledger } from '../wallet/ledger';
import { addToTimeline, ageMs, FOLLOW_UP_MS, statusAt, type TopUpRow } from './records';

const NOT_FOUND_GRACE_MS = 15 * MINUTE_MS;

type Changes = Updateable<Tables['topups']>;

function ownerOf({ db }: Context, row: TopUpRow) {
  return db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(['users.id', 'full_name'])
    .where('wallets.id', '=', row.target_wallet_id)
    .executeTakeFirstOrThrow();
}
type Owner = Awaited<ReturnType<typeof ownerOf>>;

/** Also by SMS when the result comes after expiry, by which time the payer has closed the app. */
async function tellPayer(
  context: Context,
  row: TopUpRow,
  owner: Owner,
  result: { transactionId: string } | { failure: TopUpFailure },
) {
  const own = owner.id === row.payer_id;
  const amount = formatMoney(row.amount_minor);
  const sentence = (name: string) => {
    const wallet = own ? 'your wallet' : `${name}'s wallet`;
    return 'failure' in result
      ? `${amount} was not added to ${wallet}. ${TOPUP_FAILURES[result.failure]}`
      : `${amount} was added to ${wallet}. Reference ${row.reference}.`;
  };
  await notify(context, {
    to: { user: row.payer_id },
    kind: 'topup_result',
    title: 'failure' in result ? 'Top-up failed' : 'Top-up successful',
    body: sentence(firstName(owner.full_name)),
    subject: {
      topup_id: row.id,
      ward_id: own ? undefined : owner.id,
      transaction_id: 'failure' in result ? undefined : result.transactionId,
    },
  });
  if (ageMs(row, context.clock.now()) >= TOPUP_APPROVAL_MS) {
    const text = `School Wallet: ${sentence(smsName(firstName(owner.full_name)))}`;
    await queueSmsAlert(context, { user: row.payer_id }, { kind: 'topup_result', text });
  }
}

async function credit(
  context: Context,
  row: TopUpRow,
  networkTransactionId: string | undefined,
): Promise<Changes> {
  const owner = await ownerOf(context, row);
  const ledger = await Ledger.open(context, [owner.id]);
  // The counterparty names no number: the ward's other guardians read this row too.
  const [transaction] = ledger.add({
    amountMinor: row.amount_minor,
    channel: 'momo',
    reference: row.reference,
    sides: [
      {
        wallet: ledger.walletOf(owner.id),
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
  const contradicted = row.failure !== null && row.failure !== 'not_received';
  return {
    status: 'success',
    failure: null,
    transaction_id: transaction.id,
    network_transaction_id: networkTransactionId,
    attention: contradicted ? 'conflict' : null,
  };
}

async function fail(context: Context, row: TopUpRow, failure: TopUpFailure): Promise<Changes> {
  if (row.status !== 'failed') await tellPayer(context, row, await ownerOf(context, row), { failure });
  // A request that the network cannot find may still turn up, so it goes on being polled.
  return {
    status: 'failed',
    failure,
    attention: null,
    ...(failure !== 'not_received' && { next_poll_at: null }),
  };
}

async function decide(context: Context, row: TopUpRow, answer: PaymentStatus): Promise<Changes> {
  const now = context.clock.now();
  if (row.status === 'success') return answer.state === 'failed' ? { attention: 'conflict' } : {};
  if (answer.state === 'success') {
    return answer.mismatch
      ? { attention: 'mismatch', next_poll_at: null }
      : credit(context, row, answer.networkTransactionId);
  }
  if (answer.state === 'failed') return fail(context, row, answer.reason);
  if (row.attention === 'mismatch') return {};
  if (answer.state === 'not_found') {
    const overdue = row.status !== 'failed' && ageMs(row, now) >= NOT_FOUND_GRACE_MS;
    return overdue ? fail(context, row, 'not_received') : { status: statusAt(row, now) };
  }
  const undecided = row.failure === null || row.failure === 'not_received';
  return {
    status: statusAt(row, now),
    ...(undecided && ageMs(row, now) >= FOLLOW_UP_MS && { attention: 'unknown' }),
  };
}

function describe(answer: PaymentStatus): string {
  switch (answer.state) {
    case 'success':
      return answer.mismatch
        ? `The network reports another payment: ${answer.mismatch}`
        : 'The network says paid';
    case 'failed':
      return `The network says failed: ${answer.detail}`;
    case 'unknown':
      return `No usable answer from the network: ${answer.detail}`;
    case 'not_found':
      return 'The network has no such request';
    case 'pending':
      return 'The network says pending';
  }
}

/** Applies the network's own answer. The row's lock makes any number of these at once credit the wallet once. */
export function applyAnswer(outer: Context, topUpId: string, answer: PaymentStatus): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db, clock } = context;
    const row = await db
      .selectFrom('topups')
      .selectAll()
      .where('id', '=', topUpId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    await addToTimeline(context, row.id, describe(answer));
    const changes = await decide(context, row, answer);
    const status = changes.status ?? row.status;
    if (ageMs(row, clock.now()) >= FOLLOW_UP_MS || status === 'success') {
      changes.next_poll_at = null;
    }
    const updatedAt = status === row.status ? row.updated_at : clock.now();
    await db
      .updateTable('topups')
      .set({ ...changes, updated_at: updatedAt })
      .where('id', '=', row.id)
      .execute();
  });
}
