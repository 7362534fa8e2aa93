import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { defineStatement, wholeInput, type Placeholder } from './statements';

/**
 * A query that has not run yet, with the function that interprets its rows. The rows come back as JSON, which
 * writes times in another form than `Instant`, so they must hold none.
 */
export interface Read<Result> {
  rows: RawBuilder<unknown>;
  interpret(rows: never[]): Result;
}

/** For a query whose one column is a `json_build_array`. A list is quicker to write and read than named columns. */
export function defineListRead<Row extends unknown[], Result>(
  query: RawBuilder<Row>,
  interpret: (rows: Row[]) => Result,
): Read<Result> {
  return { rows: sql`array(${query})`, interpret };
}

export function defineRead<Row, Result>(
  query: RawBuilder<Row>,
  interpret: (rows: Row[]) => Result,
): Read<Result> {
  return { rows: sql`array(select found from (${query}) found)`, interpret };
}

/** Makes one statement of several reads: they cost one round trip, and see the database at one moment. */
export function combineReads<Input, Results extends unknown[]>(
  readsOf: (input: Placeholder<Input>) => readonly [...{ [Index in keyof Results]: Read<Results[Index]> }],
): (db: Db, input: Input) => Promise<Results> {
  const reads: readonly Read<unknown>[] = readsOf(wholeInput());
  const lists = sql.join(reads.map(({ rows }) => rows));
  const statement = defineStatement(
    () => sql<{ lists: never[][] }>`select json_build_array(${lists}) as lists`,
  );
  return async (db, input) => {
    const { rows } = await db.executeQuery(statement(input));
    return reads.map((read, index) => read.interpret(rows[0]?.lists[index] ?? [])) as Results;
  };
}
