import { formatPhone } from '@school-wallet/contract';
import type { RosterResult, RowMessage } from '@school-wallet/contract/staff';
import { useState } from 'react';
import { Table, type Column } from '../parts/Table';

const FIRST_ROWS = 20;

const unbroken = (phone: string) => formatPhone(phone).replaceAll(' ', '\u00a0');

/** A roster may have ten thousand rows, so the rest are drawn only when asked for. */
function ShortTable<Row>({ label, rows, columns }: { label: string; rows: Row[]; columns: Column<Row>[] }) {
  const [whole, setWhole] = useState(false);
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

export function RowMessages({ label, rows }: { label: string; rows: RowMessage[] }) {
  return (
    <ShortTable
      label={label}
      rows={rows}
      columns={[
        { title: 'Row', cell: ({ row, sheet }) => (sheet ? `${sheet}: ${row}` : row) },
        { title: label, cell: ({ message }) => message },
      ]}
    />
  );
}

export function Students({ rows }: { rows: RosterResult['students'] }) {
  return (
    <ShortTable
      label="Students"
      rows={rows}
      columns={[
        { title: 'Admission number', cell: (student) => student.admission_number },
        { title: 'Student', cell: (student) => student.full_name },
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
