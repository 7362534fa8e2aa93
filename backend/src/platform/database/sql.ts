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
 * Passes a list of rows as one array for each column, which PostgreSQL reads much faster than JSON. Give each column's
 * SQL type. `names` lists the columns, and `of` stands where a table would.
 */
export function defineRows<Column extends string>(types: Record<Column, string>) {
  const columns = (Object.keys(types) as Column[]).map((name) => ({
    name,
    type: sql.raw(`${types[name]}[]`),
  }));
  const names = sql.raw(Object.keys(types).join(', '));
  return {
    names,
    of(rows: readonly Partial<Record<Column, unknown>>[]) {
      const arrays = columns.map(({ name, type }) => sql`${rows.map((row) => row[name])}::${type}`);
      return sql`unnest(${sql.join(arrays)}) as given(${names})`;
    },
  };
}

/** Locks something that has no row of its own, until the transaction ends. */
export async function lockName(db: Transaction<Tables>, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
