import { formatDateTime } from '@school-wallet/contract';
import { rosterApi, type RosterImport } from '@school-wallet/contract/staff';
import { useMutation } from '@tanstack/react-query';
import { Failure } from '../api/client';
import { change } from '../api/queries';
import { Card } from '../parts/Layout';
import { Problem } from '../parts/Loaded';
import { showSlips } from '../parts/ShownOnce';
import { Table } from '../parts/Table';
import { useSchool } from '../staff/school';

export function Progress({ of: { accounts, accounts_ready, started_by } }: { of: RosterImport }) {
  return (
    <Card title="Importing">
      <progress aria-label="Accounts prepared" value={accounts_ready} max={accounts} />
      <p className="muted">
        {accounts_ready.toLocaleString('en')} of {accounts.toLocaleString('en')} accounts prepared for{' '}
        {started_by}. If you leave this page, the import carries on and its slips wait here.
      </p>
    </Card>
  );
}

export function RecentImports({ imports }: { imports: RosterImport[] }) {
  const { params } = useSchool();
  const reprint = useMutation({
    async mutationFn(import_id: string) {
      const { items } = await change(rosterApi.slips, { params: { ...params, import_id } });
      if (items.length === 0) throw new Failure('Every slip of this import has been used or replaced.');
      showSlips(items);
    },
  });
  return (
    <Card title="Imports in the last 7 days">
      <Problem error={reprint.error} />
      <Table
        label="Imports"
        rows={imports}
        empty="None. An import's unused slips can be printed again from here for 7 days."
        columns={[
          { title: 'Started', cell: ({ started_at }) => formatDateTime(started_at) },
          { title: 'By', cell: ({ started_by }) => started_by },
          {
            title: 'Accounts',
            cell: ({ status, accounts }) =>
              status === 'done'
                ? accounts.toLocaleString('en')
                : 'None: it was interrupted. Import the file again.',
          },
          {
            title: 'Slips',
            end: true,
            cell: ({ id, status }) =>
              status === 'done' && (
                <button
                  className="outline small"
                  aria-busy={reprint.isPending && reprint.variables === id}
                  onClick={() => reprint.isPending || reprint.mutate(id)}
                >
                  Print unused slips
                </button>
              ),
          },
        ]}
      />
    </Card>
  );
}
