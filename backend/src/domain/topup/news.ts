import { formatMoney, NETWORK_NAMES, TOPUP_APPROVAL_MS, TOPUP_FAILURES } from '@school-wallet/contract';
import type { Context } from '../../platform/context';
import { notify } from '../notification/notify';
import { queueSmsAlerts } from '../notification/sms-alerts';
import { smsName } from '../notification/sms-text';
import type { News } from './network-word';
import { ageMs } from './schedule';
import type { TopUpRow } from './tables';

export function ownerOf({ db }: Context, row: TopUpRow) {
  return db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(['users.id', 'full_name', 'closed_at'])
    .where('wallets.id', '=', row.target_wallet_id)
    .executeTakeFirstOrThrow();
}

const TITLES: Record<News, string> = {
  credited: 'Top-up successful',
  failed: 'Top-up failed',
  other_payment: 'The school is checking your top-up',
  no_outcome: 'Top-up not confirmed',
  looked_into: 'The school has checked your top-up',
};

/** Each is short enough for one SMS. */
function describe(row: TopUpRow, news: News, wallet: string): string {
  const [network, asked] = [NETWORK_NAMES[row.network], formatMoney(row.amount_minor)];
  const paid = row.paid_minor === null ? undefined : formatMoney(row.paid_minor);
  switch (news) {
    case 'credited':
      return row.attention === 'closed'
        ? `Your ${paid ?? asked} arrived after the account was closed. Collect it from the school with reference ${row.reference}.`
        : `${paid ?? asked} was added to ${wallet}. Reference ${row.reference}.`;
    case 'failed':
      return `${asked} was not added to ${wallet}. ${TOPUP_FAILURES[row.failure ?? 'other']}`;
    case 'other_payment':
      return paid
        ? `${network} says you paid ${paid}, not ${asked}. The school is asked to add it. Reference ${row.reference}.`
        : `${network}'s record differs from your ${asked} top-up. The school is asked to check. Reference ${row.reference}.`;
    case 'no_outcome':
      return `${network} never confirmed your ${asked} top-up. If you were charged, give the school reference ${row.reference}.`;
    case 'looked_into':
      return `The school checked your ${asked} top-up and added nothing. If you were charged, give it reference ${row.reference}.`;
  }
}

/** Notifies the payer. News that comes after expiry also goes by SMS, since they will have closed the app. */
export async function tellPayer(context: Context, row: TopUpRow, news: News): Promise<void> {
  const owner = await ownerOf(context, row);
  const own = owner.id === row.payer_id;
  const sentence = (name: string) => describe(row, news, own ? 'your wallet' : `${name}'s wallet`);
  await notify(context, {
    to: { user: row.payer_id },
    kind: 'topup_result',
    title: TITLES[news],
    body: sentence(owner.full_name),
    subject: {
      topup_id: row.id,
      ward_id: own ? undefined : owner.id,
      transaction_id: row.transaction_id ?? undefined,
    },
  });
  if (ageMs(row, context.clock.now()) >= TOPUP_APPROVAL_MS) {
    const sentences = [sentence(smsName(owner.full_name))];
    await queueSmsAlerts(context, { to: { user: row.payer_id }, kind: 'topup_result', sentences });
  }
}
