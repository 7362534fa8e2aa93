import { PAGE_SIZE, type Page } from '@school-wallet/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { ApiError } from './errors';

export const badCursor = () =>
  new ApiError('invalid_request', 'That cursor is not valid.', { field: 'cursor' });

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

/** Makes a page from rows that were fetched with one extra. The extra row shows that there is a next page. */
export function toPage<Row>(rows: Row[], size: number, cursorOf: (last: Row) => string): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next_cursor: last ? cursorOf(last) : null };
}

/** A page, newest first, of a query over a table with a `seq` column. */
export async function pageBySeq<Tables, Table extends keyof Tables & string, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: Table,
  cursor: string | undefined,
): Promise<Page<Row>> {
  if (cursor !== undefined && !/^\d{1,15}$/.test(cursor)) throw badCursor();
  const seq = sql.ref<number>(`${table}.seq`);
  const rows = await query
    .select(seq.as('page_position'))
    .where(seq, '<', cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor))
    .orderBy(seq, 'desc')
    .limit(PAGE_SIZE + 1)
    .$castTo<Row & { page_position: number }>()
    .execute();
  const page = toPage(rows, PAGE_SIZE, (last) => String(last.page_position));
  return mapPage(page, ({ page_position, ...row }) => row as Row);
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), next_cursor: page.next_cursor };
}

/**
 * For a list in order of name. Offsets get slower with depth, but such a list is at most a few schools long.
 */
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
