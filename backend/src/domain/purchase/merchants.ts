import type { Merchant } from '@school-wallet/contract';
import type { Seller } from '../../common/callers';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';

export function approvedMerchants({ db }: Context, schoolId: string): Promise<Merchant[]> {
  return db
    .selectFrom('merchants')
    .select(['id', 'name', 'category'])
    .where('school_id', '=', schoolId)
    .where('approved', '=', true)
    .orderBy('name')
    .execute();
}

export async function getMerchant({ db }: Context, id: string): Promise<Seller> {
  return found(await db.selectFrom('merchants').selectAll().where('id', '=', id).executeTakeFirst());
}
