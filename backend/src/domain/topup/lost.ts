// A payment that was made after the backup from which the database was restored. Only the network still knows it.
import { formatMoney, NETWORK_NAMES, type Network } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { Paid } from '../../platform/momo/provider';
import { newReference } from '../../platform/random';
import { notify } from '../notification/notify';
import { advanceTopUp } from './advance';
import { addToTimeline, describeAnswer } from './timeline';

interface LostPayment {
  network: Network;
  providerRef: string;
  amountMinor?: number;
}
type ConfirmedPayment = Required<LostPayment> & { answer: Paid };

const refusal = (why: string) => new ApiError('not_possible', `Nothing was credited. ${why}`);

/** Call it outside a transaction, as it waits for the network. */
export async function confirmLostPayment({ momo }: Context, lost: LostPayment): Promise<ConfirmedPayment> {
  const name = NETWORK_NAMES[lost.network];
  const answer = await momo[lost.network]?.queryStatus({ providerRef: lost.providerRef, patient: true });
  if (!answer) throw refusal(`${name} is not set up here.`);
  if (answer.state !== 'success' || answer.uncreditable) throw refusal(`${describeAnswer(answer)}.`);

  const amountMinor = answer.amountMinor ?? lost.amountMinor;
  if (amountMinor === undefined) throw refusal(`${name} reports no amount. Give the one on its statement.`);
  if (amountMinor !== (lost.amountMinor ?? amountMinor))
    throw refusal(`${name} says that ${formatMoney(amountMinor)} was paid.`);
  return { ...lost, amountMinor, answer };
}

export async function creditLostPayment(
  context: TransactionContext,
  payment: ConfirmedPayment,
  accountId: string,
) {
  const { db, clock } = context;
  const owner = await db
    .selectFrom('users')
    .innerJoin('wallets', 'owner_id', 'users.id')
    .select(['users.id', 'full_name', 'school_id', 'wallets.id as wallet_id'])
    .where('account_id', '=', accountId)
    .where('closed_at', 'is', null)
    .forNoKeyUpdate('users')
    .executeTakeFirst();
  if (!owner) throw refusal('No open account has that ID.');

  const added = await db
    .insertInto('topups')
    .values({
      // Who paid is not known, so the wallet's owner stands as the payer, with no number.
      payer_id: owner.id,
      msisdn: '',
      target_wallet_id: owner.wallet_id,
      network: payment.network,
      amount_minor: payment.amountMinor,
      status: 'expired',
      provider_ref: payment.providerRef,
      reference: newReference(),
      created_at: clock.now(),
      updated_at: clock.now(),
    })
    .onConflict((conflict) => conflict.column('provider_ref').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw refusal("This payment is here already. Search the console's top-ups for its request ID.");

  await addToTimeline(context, added.id, 'Entered by the operator after a restore');
  const { row } = await advanceTopUp(context, added.id, { type: 'status_answered', answer: payment.answer });
  if (!row.transaction_id) throw refusal("The network's transaction has already credited another top-up.");
  await notify(context, {
    to: { guardiansOf: owner.id },
    kind: 'wallet_changed',
    title: `${formatMoney(payment.amountMinor)} was added to ${owner.full_name}'s wallet`,
    body: `It is an earlier top-up that was missing from our records. Reference ${row.reference}.`,
    subject: { ward_id: owner.id, transaction_id: row.transaction_id },
  });
  return { owner, reference: row.reference };
}
