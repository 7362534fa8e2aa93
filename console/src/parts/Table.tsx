import type { Page } from '@school-wallet/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded } from './Loaded';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** A smaller line under the cell. */
  note?: (row: Row) => ReactNode;
  /** Aligned right: figures and buttons. */
  end?: boolean;
  total?: ReactNode;
}

interface TableProps<Row> {
  label: string;
  columns: Column<NoInfer<Row>>[];
  /** What to say, and what to do next, when there are no rows. */
  empty: string;
}

export function Table<Row>({ label, columns, empty, rows }: TableProps<Row> & { rows: readonly Row[] }) {
  if (rows.length === 0) return <p className="muted">{empty}</p>;
  const cells = (Cell: 'th' | 'td', content: (column: Column<Row>) => ReactNode) =>
    columns.map((column) => (
      <Cell key={column.title} className={column.end ? 'end' : undefined}>
        {content(column)}
      </Cell>
    ));
  return (
    <div className="overflow-auto" role="region" aria-label={`${label} table`} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>{cells('th', ({ title }) => title)}</tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={(row as { id?: string }).id ?? index}>
              {cells('td', ({ cell, note }) => (
                <>
                  {cell(row)}
                  {note && <small>{note(row)}</small>}
                </>
              ))}
            </tr>
          ))}
        </tbody>
        {columns.some(({ total }) => total) && (
          <tfoot>
            <tr>{cells('td', ({ total }) => total)}</tr>
          </tfoot>
        )}
      </table>
    </div>
  );
}

export function PagedTable<Row>({
  query,
  ...table
}: TableProps<Row> & { query: UseInfiniteQueryResult<InfiniteData<Page<Row>>> }) {
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <>
          <Table {...table} rows={pages.flatMap((page) => page.items)} />
          {query.hasNextPage && (
            <button className="outline" aria-busy={query.isFetching} onClick={() => query.fetchNextPage()}>
              Show more
            </button>
          )}
        </>
      )}
    </Loaded>
  );
}
