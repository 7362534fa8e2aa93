import { sql, type Transaction } from 'kysely';
import type { Tables } from './tables';

/** For `where(column, '=', anyOf(ids))`: unlike IN, it is one statement whatever the length of the list. */
export function anyOf<T>(values: readonly T[]) {
  return sql<T>`any(${values})`;
}

/** A list as one parameter, for `json_to_recordset`. */
export function asJson(rows: readonly unknown[]) {
  return sql`${JSON.stringify(rows)}::json`;
}

/** Locks something that has no row of its own, until the transaction ends. */
export async function lockName(db: Transaction<Tables>, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
