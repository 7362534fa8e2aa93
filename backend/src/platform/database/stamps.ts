import type { Secrets } from '../secrets';
import type { Db } from './database';

/** Stores a value under this name unless there is one already. Answers whichever is stored. */
export async function stampOnce(db: Db, name: string, value: string): Promise<string> {
  const stamp = await db
    .insertInto('stamps')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return stamp.value;
}

/**
 * Whether this is the secret that the database was first used with. Under any other, every band PIN would be
 * wrong. With `adopt`, the database takes this one in place of the old.
 */
export async function isOwnSecret(db: Db, secrets: Secrets, adopt = false): Promise<boolean> {
  const fingerprint = secrets.digest('stamp', 'secret');
  if (adopt) await db.deleteFrom('stamps').where('name', '=', 'secret').execute();
  return (await stampOnce(db, 'secret', fingerprint)) === fingerprint;
}
