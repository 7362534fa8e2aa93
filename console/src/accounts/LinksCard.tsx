import { staffAccountApi, type Account, type LinkedPerson } from '@school-wallet/contract/staff';
import { Link } from 'wouter';
import { change } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Field, type Typed } from '../parts/Form';
import { Card } from '../parts/Layout';
import { Status } from '../parts/Status';
import { Table } from '../parts/Table';

function LinkGuardian({ student }: { student: Account }) {
  const link = (typed: Typed) =>
    change(staffAccountApi.link, {
      params: { id: student.id },
      body: { account_id: typed.text('account_id'), relationship: typed.text('relationship') },
    });
  return (
    <Action label="Link a guardian" submit="Link" look="row" onSubmit={link}>
      <Field
        name="account_id"
        label="Guardian's account ID"
        hint="A guardian from another school is invited, and accepts in the app."
      />
      <Field name="relationship" label="Relationship" placeholder="Mother, uncle, …" />
    </Action>
  );
}

function Unlink({ account, other }: { account: Account; other: LinkedPerson }) {
  const [student, guardian] = account.role === 'student' ? [account, other] : [other, account];
  const params = { id: student.id, guardian_id: guardian.id };
  return (
    <Action label="Unlink" look="row" danger onSubmit={() => change(staffAccountApi.unlink, { params })}>
      {other.only_guardian && <p className="notice warning">{student.full_name} has no other guardian.</p>}
      <p>
        {guardian.full_name ?? guardian.account_id} will no longer see, top up or set limits on{' '}
        {student.full_name}&apos;s wallet.
      </p>
      <p>
        If {student.full_name} uses a phone number that only this guardian has, they are signed out, and their
        reset codes go to another guardian&apos;s number or, without one, nowhere.
      </p>
    </Action>
  );
}

export function LinksCard({ account, links }: { account: Account; links: LinkedPerson[] }) {
  const isStudent = account.role === 'student';
  const title = isStudent ? 'Guardians' : 'Wards';
  return (
    <Card title={title} actions={isStudent && <LinkGuardian student={account} />}>
      <Table
        label={title}
        rows={links}
        columns={[
          {
            title: 'Name',
            cell: ({ id, full_name, managed }) =>
              managed ? (
                <Link href={`/accounts/${id}`}>{full_name}</Link>
              ) : (
                (full_name ?? 'Shown once they accept')
              ),
            note: ({ managed }) => !managed && 'From another school',
          },
          { title: 'Account ID', cell: (person) => person.account_id },
          { title: 'Relationship', cell: (person) => person.relationship },
          { title: 'Link', cell: (person) => <Status of={person.status} /> },
          { title: 'Change', end: true, cell: (person) => <Unlink account={account} other={person} /> },
        ]}
        empty={
          isStudent
            ? 'No guardian is linked, so nobody can top up this wallet.'
            : `No wards here yet. Open a student's page and link ${account.account_id}.`
        }
      />
    </Card>
  );
}
