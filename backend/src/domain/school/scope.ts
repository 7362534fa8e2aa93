import { sql } from 'kysely';
import type { StaffCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { managedSchool } from './schools';

/** One school's id, or null for every school, which only support ever gets. */
export type Scope = string | null;

export async function scopeOf(
  context: Context,
  staff: StaffCaller,
  asked: string | undefined,
): Promise<Scope> {
  return asked === undefined ? staff.schoolId : (await managedSchool(context, staff, asked)).id;
}

/** Whether the school that a column names is within the scope. */
export function within(scope: Scope, column: string) {
  return scope === null ? sql<boolean>`true` : sql<boolean>`(${sql.ref(column)} = ${scope})`;
}
