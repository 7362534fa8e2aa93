import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';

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

/** Runs reads as one statement: they cost one round trip, and see the database at one moment. */
export async function readTogether<Results extends unknown[]>(
  db: Db,
  ...reads: { [Index in keyof Results]: Read<Results[Index]> }
): Promise<Results> {
  const lists = reads.map(({ query }) => sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`);
  const { rows } = await sql<{
    lists: never[][];
  }>`select json_build_array(${sql.join(lists)}) as lists`.execute(db);
  return reads.map((read, index) => read.interpret(rows[0]?.lists[index] ?? [])) as Results;
}
