import { sql } from 'kysely';
import { within, type Scope } from '../domain/school/scope';
import { topUpsWithin } from '../domain/topup/desk';
import type { Context } from '../platform/context';

const COUNT = sql<number>`count(*)`.as('count');

export function countWaiting(context: Context, scope: Scope) {
  const tickets = context.db
    .selectFrom('tickets')
    .where(within(scope, 'school_id'))
    .where('status', '=', sql.lit('open'));
  const topUps = topUpsWithin(context, scope).where('attention', 'is not', null);
  return context.db
    .selectNoFrom([
      sql<number>`${tickets.select(COUNT)}`.as('open_tickets'),
      sql<number>`${topUps.select(COUNT)}`.as('unresolved_topups'),
    ])
    .executeTakeFirstOrThrow();
}
