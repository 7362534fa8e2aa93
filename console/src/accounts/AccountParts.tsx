import { formatAmount, formatPhone, nameOf, ROLE_NAMES } from '@school-wallet/contract';
import { staffAccountApi, type Account } from '@school-wallet/contract/staff';
import { useState } from 'react';
import { Link } from 'wouter';
import { usePages, useRead } from '../api/queries';
import { Choice, Field, type Typed } from '../parts/Form';
import { Status } from '../parts/Status';
import { PagedTable, type Column } from '../parts/Table';
import { Filters, useFilters } from '../staff/Filters';

export const phoneOf = ({ phone }: { phone: string | null }) => (
  <span className="unbroken">{phone ? formatPhone(phone) : 'No phone'}</span>
);

export function AccountStatus({ account }: { account: Account }) {
  if (account.closed_at) return <Status of="closed" />;
  if (account.wallet_status === 'frozen') return <Status of="frozen" />;
  return <Status of={account.first_login_at ? 'active' : 'unused'} />;
}

export function accountColumns(section: string): Column<Account>[] {
  return [
    {
      title: 'Name',
      cell: (account) => <Link href={`${section}/${account.id}`}>{account.full_name}</Link>,
      note: (account) =>
        [nameOf(account.role, ROLE_NAMES), account.class, account.admission_number]
          .filter(Boolean)
          .join(' · '),
    },
    { title: 'Account ID', cell: (account) => account.account_id },
    { title: 'Phone', cell: phoneOf },
    { title: 'Status', cell: (account) => <AccountStatus account={account} /> },
  ];
}

function ClassFilter() {
  const { filter, school } = useFilters();
  const chosen = filter('class');
  const classes = useRead(staffAccountApi.classes, { query: { school } }).data?.items ?? [];
  const names = chosen ? [...classes, chosen] : classes;
  if (names.length === 0) return null;
  const options = { '': 'All', ...Object.fromEntries(names.map((name) => [name, name])) };
  return <Choice name="class" label="Class" options={options} defaultValue={chosen ?? ''} />;
}

/** Each name leads to that account's page in `section`. */
export function AccountSearch({ section }: { section: string }) {
  const { filter, school, schoolColumn } = useFilters();
  const query = { school, search: filter('search'), class: filter('class') };
  return (
    <>
      <Filters search="Name, account ID, phone, admission number, serial or reference">
        <ClassFilter />
      </Filters>
      <PagedTable
        label="Accounts"
        query={usePages(staffAccountApi.find, { query })}
        columns={[
          ...accountColumns(section),
          ...schoolColumn,
          { title: 'Balance (GHS)', end: true, cell: (account) => formatAmount(account.balance_minor) },
        ]}
        empty={
          query.search || query.class
            ? `No account matches. Try ${query.class ? 'all classes' : 'part of the name'}.`
            : 'No accounts yet. Issue one, or import a roster.'
        }
      />
    </>
  );
}

export const readIdentity = (typed: Typed, isStudent: boolean) => ({
  full_name: typed.text('full_name'),
  ...(isStudent && { admission_number: typed.optional('admission_number'), class: typed.optional('class') }),
});

export function IdentityFields({ isStudent, account }: { isStudent: boolean; account?: Account }) {
  // Changes are judged against what the form opened with, even if the account is read again meanwhile.
  const [shown] = useState(account);
  return (
    <>
      <Field name="full_name" label="Full name" defaultValue={shown?.full_name} />
      {isStudent && (
        <>
          <Field
            name="admission_number"
            label="Admission number (optional)"
            required={false}
            defaultValue={shown?.admission_number ?? ''}
          />
          <Field name="class" label="Class (optional)" required={false} defaultValue={shown?.class ?? ''} />
        </>
      )}
    </>
  );
}
