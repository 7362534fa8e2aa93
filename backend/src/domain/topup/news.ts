import {
  firstName,
  formatMoney,
  TOPUP_APPROVAL_MS,
  TOPUP_FAILURES,
  type TopUpFailure,
} from '@school-wallet/contract';
import type { Context } from '../../platform/context';
import { notify } from '../notification/notify';
import { queueSmsAlert } from '../notification/sms-outbox';
import { smsName } from '../notification/sms-text';
import { ageMs } from './schedule';
import type { TopUpRow } from './tables';

export function ownerOf({ db }: Context, row: TopUpRow) {
  return db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(['users.id', 'full_name'])
    .where('wallets.id', '=', row.target_wallet_id)
    .executeTakeFirstOrThrow();
}

type Owner = Awaited<ReturnType<typeof ownerOf>>;

/** Notifies the payer. A result that comes after expiry also goes by SMS, since they will have closed the app. */
export async function tellPayer(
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
