import { sql, type Expression } from 'kysely';
import type { SchoolMerchant, TillCaller, TokenHolder } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { combineReads, defineListRead } from '../../platform/database/reads';
import type { Placeholder } from '../../platform/database/statements';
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

type TillRow = [keyHash: string, id: string, merchant: SchoolMerchant];

/** The till behind each key that has not been revoked, by the key's hash. */
export function tillsWithKeys(hashes: Expression<string[]>) {
  const query = sql<TillRow>`
    select json_build_array(key_hash, till_keys.id, merchants) from till_keys join merchants on merchants.id = merchant_id
    where key_hash = any(${hashes}) and revoked_at is null`;
  const toTill = ([keyHash, id, merchant]: TillRow): TillCaller => ({ kind: 'till', id, keyHash, merchant });
  return defineListRead(query, (rows) => new Map(rows.map((row) => [row[0], toTill(row)])));
}

const readTills = combineReads((hashes: Placeholder<string[]>) => [tillsWithKeys(hashes)]);

export async function findTills({ db }: Context, hashes: string[]): Promise<TokenHolder<TillCaller>[]> {
  const [tills] = await readTills(db, hashes);
  return Array.from(tills, ([hash, caller]) => ({ hash, caller }));
}
