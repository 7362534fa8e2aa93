import { type Wallet } from '@school-wallet/contract';
import type { Account } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context';
import { asJson } from '../../platform/database/sql';
import { notify } from '../notification/notify';

export async function openWallets(
  { db }: Context,
  wallets: Pick<Wallet, 'id' | 'owner_id'>[],
): Promise<void> {
  await sql`
    insert into wallets (id, owner_id)
    select id, owner_id from json_populate_recordset(null::wallets, ${asJson(wallets)})`.execute(db);
}

/** Answers whether that changed anything. The update itself waits for the wallet's lock. */
export async function setWalletStatus(
  { db }: TransactionContext,
  ownerId: string,
  status: Wallet['status'],
): Promise<boolean> {
  const changed = await db
    .updateTable('wallets')
    .set({ status })
    .where('owner_id', '=', ownerId)
    .where('status', '<>', status)
    .returning('id')
    .executeTakeFirst();
  return changed !== undefined;
}

/** Tells the wallet's owner and their guardians. `title` is given "your wallet" or, say, "Ama's wallet". */
export function tellFamily(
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
    { ...notice, to: { guardiansOf: account.id }, title: title(`${account.full_name}'s wallet`) },
  ]);
}

const STATUS_NEWS = {
  frozen: { verb: 'froze', body: 'It takes no purchases, top-ups or transfers. The money in it is safe.' },
  active: { verb: 'unfroze', body: 'It can be used again.' },
};

export async function freezeOrUnfreeze(
  context: TransactionContext,
  account: Account,
  status: Wallet['status'],
): Promise<void> {
  if (!(await setWalletStatus(context, account.id, status))) return;
  const { verb, body } = STATUS_NEWS[status];
  await tellFamily(context, account, (whose) => `The school ${verb} ${whose}`, body);
}
