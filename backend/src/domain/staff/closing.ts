import { formatMoney } from '@school-wallet/contract';
import type { Account } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { endUserSessions } from '../auth/sessions';
import { notify } from '../notification/notify';
import { cancelResetCode } from '../recovery/cancel';
import { Ledger } from '../wallet/ledger';

/** Takes the wallet's lock, under which a top-up is started or credited, and only then looks. */
async function obstacleToClosing(context: Context, account: Account): Promise<string | undefined> {
  const wallet = (await Ledger.open(context, [account.id])).walletOf(account.id);
  if (wallet.balance_minor > 0) {
    return `This wallet still holds ${formatMoney(wallet.balance_minor)}. Record a payout first.`;
  }
  const mayArrive = await context.db
    .selectFrom('topups')
    .select('reference')
    .where('target_wallet_id', '=', wallet.id)
    .where('status', '<>', 'success')
    .where(sql<boolean>`(next_poll_at is not null or attention is not null)`)
    .executeTakeFirst();
  if (mayArrive) {
    return `Top-up ${mayArrive.reference} may still arrive in this wallet. Freeze it for now, and close the account once that is resolved.`;
  }
  const wardElsewhere = await context.db
    .selectFrom('guardian_links')
    .innerJoin('users', 'users.id', 'student_id')
    .select('student_id')
    .where('guardian_id', '=', account.id)
    .where('active', '=', true)
    .where('users.school_id', '<>', account.school_id)
    .executeTakeFirst();
  return (
    wardElsewhere &&
    'This account is still in use outside your school. Unlink its wards here and leave it open.'
  );
}

/** For good. The frozen wallet is what stops a payment that passed its other checks a moment earlier. */
export async function closeAccount(context: Context, account: Account): Promise<void> {
  const obstacle = await obstacleToClosing(context, account);
  if (obstacle) throw new ApiError('not_possible', obstacle);

  const { db, clock } = context;
  await cancelResetCode(context, account.account_id);
  await notify(context, {
    to: { guardiansOf: account.id },
    kind: 'wallet_changed',
    title: `${account.full_name}'s account was closed`,
    body: `${account.school_name} closed it. The wallet was empty.`,
    subject: {},
  });
  await db.updateTable('users').set({ closed_at: clock.now() }).where('id', '=', account.id).execute();
  await db.updateTable('wallets').set({ status: 'frozen' }).where('owner_id', '=', account.id).execute();
  await db.updateTable('wristbands').set({ status: 'lost' }).where('student_id', '=', account.id).execute();
  await db
    .updateTable('guardian_links')
    .set({ status: 'removed' })
    .where(account.role === 'student' ? 'student_id' : 'guardian_id', '=', account.id)
    .execute();
  await endUserSessions(context, account.id);
}
