import { sql } from 'kysely';
import { LONG_WORK, type Db } from './database';

/** Lets the rest of this transaction read whole tables and take its time. */
export async function allowLongWork(db: Db): Promise<void> {
  await sql.raw(LONG_WORK).execute(db);
}

/** For `where(column, '=', anyOf(ids))`: unlike IN, it is one statement whatever the length of the list. */
export function anyOf<T>(values: readonly T[]) {
  return sql<T>`any(${values})`;
}

/** A list as one parameter, for `json_to_recordset`. */
export function asJson(rows: readonly unknown[]) {
  return sql`${JSON.stringify(rows)}::json`;
}
