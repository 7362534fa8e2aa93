import { formatPhone } from '@school-wallet/contract';
import type { RosterNote, RosterResult, RowMessage } from '@school-wallet/contract/staff';
import { useState } from 'react';
import { Table, type Column } from '../parts/Table';

const FIRST_ROWS = 20;

const unbroken = (phone: string) => formatPhone(phone).replaceAll(' ', '\u00a0');

interface ListProps<Row> {
  label: string;
  rows: Row[];
  startsWhole?: boolean;
}

/** A roster may have ten thousand rows, so the rest are drawn only when asked for. */
function ShortTable<Row>({
  label,
  rows,
  columns,
  startsWhole = false,
}: ListProps<Row> & { columns: Column<Row>[] }) {
  const [whole, setWhole] = useState(startsWhole);
  return (
    <>
      <Table label={label} rows={whole ? rows : rows.slice(0, FIRST_ROWS)} columns={columns} empty="None." />
      {!whole && rows.length > FIRST_ROWS && (
        <p>
          <button type="button" className="outline small" onClick={() => setWhole(true)}>
            Show all {rows.length.toLocaleString('en')}
          </button>
        </p>
      )}
    </>
  );
}

export function RowMessages(list: ListProps<RowMessage>) {
  return (
    <ShortTable
      {...list}
      columns={[
        { title: 'Row', cell: ({ row, sheet }) => (sheet ? `${sheet}: ${row}` : row) },
        { title: list.label, cell: ({ message }) => message },
      ]}
    />
  );
}

const NOTE_TITLES: Record<NonNullable<RosterNote['kind']>, string> = {
  left_out: 'Left out',
  second_account: 'May have an account already',
  merge: 'Taken as one guardian',
  new_class: 'Changes of class',
  contact: 'Phones and guardians to check',
  reading: 'How it was read',
  kept: 'Left as it is',
};

export function Notes({ notes }: { notes: RosterNote[] }) {
  return Object.entries(NOTE_TITLES).map(([kind, label]) => {
    const rows = notes.filter((note) => (note.kind ?? 'kept') === kind);
    return (
      rows.length > 0 && (
        <div key={kind}>
          <RowMessages label={label} rows={rows} startsWhole={kind === 'merge'} />
          {kind === 'merge' && (
            <p className="muted">
              Each of these shares an account, and so sees the other row&apos;s student. If two people are
              meant, tell their names apart in the file before importing.
            </p>
          )}
        </div>
      )
    );
  });
}

export function Students({ rows }: { rows: RosterResult['students'] }) {
  return (
    <ShortTable
      label="Students"
      rows={rows}
      columns={[
        { title: 'Admission number', cell: (student) => student.admission_number },
        { title: 'Student', cell: (student) => student.full_name },
        { title: 'Class', cell: (student) => student.class },
        { title: 'Phone', cell: ({ phone }) => (phone ? unbroken(phone) : 'None') },
        {
          title: 'Guardians',
          cell: ({ guardians }) =>
            guardians.map(({ full_name, relationship, phone }, index) => (
              <div key={index}>
                {[full_name, relationship, phone && unbroken(phone)].filter(Boolean).join(' · ')}
              </div>
            )),
        },
      ]}
    />
  );
}
