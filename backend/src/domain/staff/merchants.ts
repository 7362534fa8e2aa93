import type { MerchantWithKeys } from '@school-wallet/contract/staff';
import { requireSchool } from '../../common/access';
import type { Seller, StaffCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';
import { anyOf } from '../../infrastructure/database/sql';
import { getMerchant } from '../purchase/merchants';

export async function managedMerchant(context: Context, staff: StaffCaller, id: string): Promise<Seller> {
  const merchant = await getMerchant(context, id);
  requireSchool(staff, merchant.school_id);
  return merchant;
}

export async function listMerchants({ db }: Context, schoolId: string): Promise<MerchantWithKeys[]> {
  const merchants = await db
    .selectFrom('merchants')
    .selectAll()
    .where('school_id', '=', schoolId)
    .orderBy('name')
    .orderBy('id')
    .execute();
  const keys = await db
    .selectFrom('till_keys')
    .select(['id', 'merchant_id', 'label', 'created_at', 'revoked_at'])
    .where('merchant_id', '=', anyOf(merchants.map(({ id }) => id)))
    .orderBy('created_at', 'desc')
    .execute();
  return merchants.map((merchant) => ({
    ...merchant,
    till_keys: keys.filter((key) => key.merchant_id === merchant.id),
  }));
}

export function changeMerchant({ db }: Context, { id }: Seller, changes: Partial<Seller>): Promise<Seller> {
  // Setting the id to itself keeps the statement whole when nothing else was sent.
  return db
    .updateTable('merchants')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function revokeTillKey({ db, clock }: Context, merchant: Seller, keyId: string): Promise<void> {
  found(
    await db
      .updateTable('till_keys')
      .set(({ fn, val }) => ({ revoked_at: fn.coalesce('revoked_at', val(clock.now())) }))
      .where('id', '=', keyId)
      .where('merchant_id', '=', merchant.id)
      .returning('id')
      .executeTakeFirst(),
  );
}
