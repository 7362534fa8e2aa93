import { sql } from 'kysely';
import type { SchoolMerchant, TillCaller, TokenHolder } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { defineStatement, type Placeholder } from '../../platform/database/statements';
import { found } from '../../platform/errors';
import { hashToken, newToken } from '../../platform/random';

const newTillKey = () => `till_${newToken()}`;

/** Only its hash is kept, so this is the one time the key can be shown. */
export async function issueTillKey({ db, clock }: Context, merchantId: string, label: string) {
  const key = newTillKey();
  const { id } = await db
    .insertInto('till_keys')
    .values({ merchant_id: merchantId, key_hash: hashToken(key), label, created_at: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, key };
}

/**
 * The till stays the same caller, so under its new key it can still learn what became of its payments. A revoked
 * till works again.
 */
export async function replaceTillKey({ db }: Context, merchant: SchoolMerchant, id: string) {
  const key = newTillKey();
  found(
    await db
      .updateTable('till_keys')
      .set({ key_hash: hashToken(key), revoked_at: null })
      .where('id', '=', id)
      .where('merchant_id', '=', merchant.id)
      .returning('id')
      .executeTakeFirst(),
  );
  return { id, key };
}

export async function revokeTillKey(
  { db, clock }: Context,
  merchant: SchoolMerchant,
  keyId: string,
): Promise<void> {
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

const tillsWithKeys = defineStatement(
  (hashes: Placeholder<string[]>) => sql<TokenHolder<TillCaller>>`
    select key_hash as hash, json_build_object('kind', 'till', 'id', till_keys.id, 'merchant', merchants) as caller
    from till_keys join merchants on merchants.id = merchant_id
    where key_hash = any(${hashes}) and revoked_at is null`,
);

/** The till behind each key that has not been revoked. */
export async function findTills({ db }: Context, hashes: string[]) {
  return (await db.executeQuery(tillsWithKeys(hashes))).rows;
}
