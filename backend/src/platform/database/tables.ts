import type { Generated, GeneratedAlways } from 'kysely';

/**
 * The schema as Kysely sees it. Each folder that owns tables adds them in its own `tables.ts`, and is the only
 * code that writes them. Times are read and written as `Instant` strings.
 */
export interface Tables {
  /** Facts about the database itself, such as its mode. */
  stamps: { name: string; value: string };
}

/** A row whose id the database makes, with a `seq` that gives the order of writing. */
export type Listed<Fields> = Omit<Fields, 'id'> & { id: Generated<string>; seq: GeneratedAlways<number> };
