import { formatDateTime, formatMoney, inPlainWords, type Endpoint } from '@school-wallet/contract';
import * as staffContract from '@school-wallet/contract/staff';
import { usePages } from '../api/queries';
import { Card, Page } from '../parts/Layout';
import { PagedTable, type Column } from '../parts/Table';
import { Filters, useFilters } from '../staff/Filters';
import { useSchool } from '../staff/school';

/** A staff change is recorded as its route, and shown as that route's summary, less its advice for programmers. */
const SUMMARIES = new Map(
  Object.entries(staffContract)
    .filter(([name]) => name.endsWith('Api'))
    .flatMap(([, table]) => Object.values(table) as Endpoint[])
    .map(({ method, path, summary }) => [`${method} ${path}`, summary.split('. ')[0]]),
);

const ACTOR_NAMES: Record<string, string> = {
  recovery: 'Someone using Forgot password',
  operator: 'Whoever runs the server',
};

function describeActor(actor: string): string {
  if (actor.startsWith('user:')) return 'The account holder';
  return ACTOR_NAMES[actor] ?? actor.replace(/^staff:/, '');
}

const DETAIL_NAMES: Record<string, string> = {
  account_id: 'Account ID',
  new_account_id: 'New account ID',
  withheld: 'Not sent',
};

function describeValue(name: string, value: unknown): string {
  if (value === null) return 'none';
  if (Array.isArray(value)) return value.length.toLocaleString('en');
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return name.endsWith('_minor') ? formatMoney(Number(value)) : String(value);
}

function describeDetails({ params, body, ...rest }: Record<string, unknown>): string {
  const { serial } = (params ?? {}) as { serial?: string };
  return Object.entries({ ...(serial && { serial }), ...(body as object | undefined), ...rest })
    .filter(([name]) => name !== 'cursor')
    .map(
      ([name, value]) =>
        `${DETAIL_NAMES[name] ?? inPlainWords(name.replace(/_minor$/, ''))}: ${describeValue(name, value)}`,
    )
    .join(' · ');
}

const COLUMNS: Column<staffContract.AuditEntry>[] = [
  { title: 'When', cell: (entry) => <time>{formatDateTime(entry.created_at)}</time> },
  { title: 'Who', cell: ({ actor }) => describeActor(actor) },
  {
    title: 'What',
    cell: ({ action }) => SUMMARIES.get(action) ?? inPlainWords(action),
    note: (entry) => describeDetails(entry.details),
  },
];

export function AuditTable(query: { school?: string; subject?: string }) {
  return (
    <PagedTable
      label="Audit trail"
      query={usePages(staffContract.staffReportApi.audit, { query })}
      columns={query.subject ? COLUMNS : [...COLUMNS, { title: 'About', cell: (entry) => entry.about }]}
      empty="Nothing has been recorded yet."
    />
  );
}

export function AuditPage() {
  const { school } = useFilters();
  const { isSupport } = useSchool();
  return (
    <Page title="Audit trail">
      <Card>
        {isSupport && <Filters />}
        <AuditTable school={school} />
      </Card>
    </Page>
  );
}
