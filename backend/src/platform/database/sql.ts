import { sql } from 'kysely';

/** For `where(column, '=', anyOf(ids))`: unlike IN, it is one statement whatever the length of the list. */
export function anyOf<T>(values: readonly T[]) {
  return sql<T>`any(${values})`;
}

/** A list as one parameter, for `json_to_recordset`. */
export function asJson(rows: readonly unknown[]) {
  return sql`${JSON.stringify(rows)}::json`;
}
