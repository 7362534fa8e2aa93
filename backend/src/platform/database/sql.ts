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

/**
 * For a list of rows that every sale passes. Give each column's SQL type. `names` lists the columns, and `of` stands
 * where a table would. PostgreSQL takes rows apart faster from jsonb than from json.
 */
export function defineRows<Column extends string>(types: Record<Column, string>) {
  const columns = sql.raw(
    Object.entries<string>(types)
      .map((column) => column.join(' '))
      .join(', '),
  );
  return {
    names: sql.raw(Object.keys(types).join(', ')),
    of: (rows: readonly Partial<Record<Column, unknown>>[]) =>
      sql`jsonb_to_recordset(${JSON.stringify(rows)}) as given(${columns})`,
  };
}

/** Locks something that has no row of its own, until the transaction ends. */
export async function lockName(db: Transaction<Tables>, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
