import type { Merchant } from '@school-wallet/contract';
import type { MerchantWithKeys } from '@school-wallet/contract/staff';
import type { SchoolMerchant, StaffCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { found } from '../../platform/errors';
import { requireSchool } from '../school/schools';

const COLUMNS = ['id', 'school_id', 'name', 'category', 'approved'] as const;

export function approvedMerchants({ db }: Context, schoolId: string): Promise<Merchant[]> {
  return db
    .selectFrom('merchants')
    .select(['id', 'name', 'category'])
    .where('school_id', '=', schoolId)
    .where('approved', '=', true)
    .orderBy('name')
    .execute();
}

export async function getMerchant({ db }: Context, id: string): Promise<SchoolMerchant> {
  return found(await db.selectFrom('merchants').select(COLUMNS).where('id', '=', id).executeTakeFirst());
}

export async function managedMerchant(
  context: Context,
  staff: StaffCaller,
  id: string,
): Promise<SchoolMerchant> {
  const merchant = await getMerchant(context, id);
  requireSchool(staff, merchant.school_id);
  return merchant;
}

export async function listMerchants({ db }: Context, schoolId: string): Promise<MerchantWithKeys[]> {
  const merchants = await db
    .selectFrom('merchants')
    .select(COLUMNS)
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

export function createMerchant({ db }: Context, merchant: Omit<SchoolMerchant, 'id'>) {
  return db.insertInto('merchants').values(merchant).returning(COLUMNS).executeTakeFirstOrThrow();
}

export function changeMerchant(
  { db }: Context,
  { id }: SchoolMerchant,
  changes: Partial<SchoolMerchant>,
): Promise<SchoolMerchant> {
  // An update must set something, and `changes` may be empty, so the id is set to itself.
  return db
    .updateTable('merchants')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}
