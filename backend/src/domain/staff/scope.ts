import { PAGE_SIZE, type Page } from '@school-wallet/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { StaffCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { badCursor, toPage } from '../../common/paging';
import { managedSchool } from '../school/schools';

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

/** For a list in order of name, which is at most a few schools long. */
export async function pageByOffset<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  cursor = '0',
): Promise<Page<Row>> {
  if (!/^\d{1,9}$/.test(cursor)) throw badCursor();
  const offset = Number(cursor);
  const rows = (await query
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute()) as Row[];
  return toPage(rows, PAGE_SIZE, () => String(offset + PAGE_SIZE));
}
