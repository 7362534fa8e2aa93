import { addDays, startOfDay, type Day } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Scope } from '../domain/school/scope';

/** The schools and days that a statement is about. Both dates are included. */
export interface Coverage {
  scope: Scope;
  from: Day;
  to: Day;
}

/** The first instant that is no longer covered. */
export const endOf = ({ to }: Coverage) => startOfDay(addDays(to, 1));

/** Everything counts on the day its money moved, so the statement of a past day never changes. */
export const inRange = (coverage: Coverage) =>
  sql<boolean>`(transactions.created_at >= ${startOfDay(coverage.from)} and transactions.created_at < ${endOf(coverage)})`;
