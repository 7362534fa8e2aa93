import type { ResponseOf, Wristband } from '@school-wallet/contract';
import { staffBandApi } from '@school-wallet/contract/staff';
import { useState } from 'react';
import { Link } from 'wouter';
import { change, usePages } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Choice, LongField, type Typed } from '../parts/Form';
import { Card, Page } from '../parts/Layout';
import { Status } from '../parts/Status';
import { PagedTable } from '../parts/Table';
import { Filters, useFilters } from '../staff/Filters';
import { useSchool } from '../staff/school';
import { readSerials } from './serials';

const STATUS_CHOICES = {
  '': 'All',
  unassigned: 'Unassigned',
  active: 'Active',
  suspended: 'Suspended',
  lost: 'Lost',
};

function RemoveSerial({ serial }: { serial: string }) {
  const params = { ...useSchool().params, serial };
  return (
    <Action
      label="Remove"
      title={`Remove ${serial}?`}
      look="row"
      danger
      onSubmit={() => change(staffBandApi.remove, { params })}
    >
      <p>No guardian can activate it, unless you load it again.</p>
    </Action>
  );
}

export function BandsPage() {
  const { params } = useSchool();
  const { filter } = useFilters();
  const query = { search: filter('search'), status: filter<Wristband['status']>('status') };
  const [loaded, setLoaded] = useState<ResponseOf<typeof staffBandApi.load>>();
  const load = async (typed: Typed) =>
    setLoaded(
      await change(staffBandApi.load, { params, body: { serials: readSerials(typed.text('serials')) } }),
    );
  return (
    <Page
      title="Bands"
      actions={
        <Action label="Load serials" submit="Load" look="main" onSubmit={load}>
          <LongField
            name="serials"
            label="Serials"
            rows={8}
            hint="One to a line. A column can be pasted from a spreadsheet."
          />
        </Action>
      }
    >
      {loaded && (
        <p role="status" className={`notice ${loaded.unavailable.length > 0 ? 'warning' : 'good'}`}>
          {loaded.added} added, {loaded.already_loaded} already loaded.
          {loaded.unavailable.length > 0 &&
            ` In use elsewhere, and left out: ${loaded.unavailable.join(', ')}.`}
        </p>
      )}
      <Card>
        <Filters search="Serial, or part of one" oneSchool>
          <Choice name="status" label="Status" options={STATUS_CHOICES} defaultValue={query.status} />
        </Filters>
        <PagedTable
          label="Bands"
          query={usePages(staffBandApi.list, { params, query })}
          columns={[
            { title: 'Serial', cell: (band) => band.serial },
            {
              title: 'Status',
              cell: (band) => (
                <>
                  <Status of={band.status} /> {band.needs_pin && <Status of="needs_pin" />}
                </>
              ),
            },
            {
              title: 'Student',
              cell: (band) =>
                band.student_id && <Link href={`/accounts/${band.student_id}`}>{band.student_name}</Link>,
            },
            {
              title: 'Change',
              end: true,
              // Keyed, so that an open question cannot pass to the band that takes this row.
              cell: ({ serial, status }) =>
                status === 'unassigned' && <RemoveSerial key={serial} serial={serial} />,
            },
          ]}
          empty="No bands here. A guardian can activate a band only once its serial is loaded."
        />
      </Card>
    </Page>
  );
}
