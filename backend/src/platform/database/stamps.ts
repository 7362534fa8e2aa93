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

const stampOf = (secrets: Secrets) => secrets.digest('stamp', 'secret');

/** Whether this is the secret that the database is used with. Under any other, every band PIN would be wrong. */
export async function isOwnSecret(db: Db, secrets: Secrets): Promise<boolean> {
  return (await stampOnce(db, 'secret', stampOf(secrets))) === stampOf(secrets);
}

export async function stampNewSecret(db: Db, secrets: Secrets): Promise<void> {
  await db
    .updateTable('stamps')
    .set({ value: stampOf(secrets) })
    .where('name', '=', 'secret')
    .execute();
}
