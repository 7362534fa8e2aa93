import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { defineStatement, type Placeholder } from './statements';

/**
 * A query that has not run yet, with the function that interprets its rows. The rows come back as JSON, which
 * writes times in another form than `Instant`, so they must hold none.
 */
export interface Read<Result> {
  query: RawBuilder<unknown>;
  interpret(rows: never[]): Result;
}

export function defineRead<Row, Result>(
  query: RawBuilder<Row>,
  interpret: (rows: Row[]) => Result,
): Read<Result> {
  return { query, interpret };
}

/** Makes one statement of several reads: they cost one round trip, and see the database at one moment. */
export function combineReads<Input, Results extends unknown[]>(
  readsOf: (input: Placeholder<Input>) => readonly [...{ [Index in keyof Results]: Read<Results[Index]> }],
): (db: Db, input: Input) => Promise<Results> {
  let reads: readonly Read<unknown>[];
  const statement = defineStatement((input: Placeholder<Input>) => {
    reads = readsOf(input);
    const lists = reads.map(
      ({ query }) => sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`,
    );
    return sql<{ lists: never[][] }>`select json_build_array(${sql.join(lists)}) as lists`;
  });
  return async (db, input) => {
    const { rows } = await db.executeQuery(statement(input));
    return reads.map((read, index) => read.interpret(rows[0]?.lists[index] ?? [])) as Results;
  };
}
