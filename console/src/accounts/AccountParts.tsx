import { formatAmount, formatPhone, nameOf, ROLE_NAMES } from '@school-wallet/contract';
import { staffAccountApi, type Account } from '@school-wallet/contract/staff';
import { Link } from 'wouter';
import { usePages } from '../api/queries';
import { Field } from '../parts/Form';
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
        [nameOf(account.role, ROLE_NAMES), account.admission_number].filter(Boolean).join(' · '),
    },
    { title: 'Account ID', cell: (account) => account.account_id },
    { title: 'Phone', cell: phoneOf },
    { title: 'Status', cell: (account) => <AccountStatus account={account} /> },
  ];
}

/** Each name leads to that account's page in `section`. */
export function AccountSearch({ section }: { section: string }) {
  const { filter, school, schoolColumn } = useFilters();
  const search = filter('search');
  return (
    <>
      <Filters search="Name, account ID, phone, admission number, serial or reference" />
      <PagedTable
        label="Accounts"
        query={usePages(staffAccountApi.find, { query: { school, search } })}
        columns={[
          ...accountColumns(section),
          ...schoolColumn,
          { title: 'Balance (GHS)', end: true, cell: (account) => formatAmount(account.balance_minor) },
        ]}
        empty={
          search
            ? 'No account matches. Try part of the name.'
            : 'No accounts yet. Issue one, or import a roster.'
        }
      />
    </>
  );
}

export function IdentityFields({ isStudent, account }: { isStudent: boolean; account?: Account }) {
  return (
    <>
      <Field name="full_name" label="Full name" defaultValue={account?.full_name} />
      {isStudent && (
        <Field
          name="admission_number"
          label="Admission number (optional)"
          required={false}
          defaultValue={account?.admission_number ?? ''}
        />
      )}
    </>
  );
}
