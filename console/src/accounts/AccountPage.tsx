import { formatMoney, nameOf, ROLE_NAMES, type ResponseOf } from '@school-wallet/contract';
import { staffAccountApi, staffBandApi, type Account } from '@school-wallet/contract/staff';
import { Link, useParams } from 'wouter';
import { change, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import type { Typed } from '../parts/Form';
import { Card, Facts, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { Status } from '../parts/Status';
import { AuditTable } from '../reports/AuditPage';
import { AccountStatus, IdentityFields, phoneOf } from './AccountParts';
import { LinksCard } from './LinksCard';
import { WalletCard } from './WalletCard';

function AccountActions({ account }: { account: Account }) {
  const params = { id: account.id };
  const correct = (typed: Typed) =>
    change(staffAccountApi.correct, {
      params,
      body: { full_name: typed.text('full_name'), admission_number: typed.optional('admission_number') },
    });
  return (
    <>
      <Link href={`/sign-in-help/${account.id}`} className="button">
        Phone and password
      </Link>
      <Action label="Correct the name" submit="Save" onSubmit={correct}>
        <IdentityFields isStudent={account.role === 'student'} account={account} />
      </Action>
      <Action
        label="Close the account"
        title={`Close ${account.full_name}'s account?`}
        danger
        onSubmit={() => change(staffAccountApi.close, { params })}
      >
        <p>
          This cannot be undone. Nobody can sign in to it again, its links are removed and its band stops
          working. The wallet must be empty.
        </p>
      </Action>
    </>
  );
}

function AccountView({ account }: { account: ResponseOf<typeof staffAccountApi.get> }) {
  const band = account.wristband;
  return (
    <Page title={account.full_name} actions={!account.closed_at && <AccountActions account={account} />}>
      <Card>
        <Facts
          of={{
            [nameOf(account.role, ROLE_NAMES)]: account.school_name,
            'Account ID': account.account_id,
            'Admission number': account.admission_number,
            Phone: phoneOf(account),
            Balance: formatMoney(account.balance_minor),
            Status: <AccountStatus account={account} />,
          }}
        />
      </Card>
      {band && (
        <Card
          title="Band"
          actions={
            band.status === 'active' && (
              <Action
                label="Suspend the band"
                look="row"
                danger
                onSubmit={() => change(staffBandApi.suspend, { params: { id: account.id } })}
              >
                <p>Tills refuse it from now on. The guardians are told, and only they can resume it.</p>
              </Action>
            )
          }
        >
          <p>
            {band.serial} <Status of={band.status} /> {band.needs_pin && <Status of="needs_pin" />}
          </p>
          {band.needs_pin && (
            <p className="muted">Tills refuse it until a guardian sets a new PIN in the app.</p>
          )}
        </Card>
      )}
      {!account.closed_at && <LinksCard account={account} links={account.links} />}
      <WalletCard account={account} />
      <Card title="Audit trail">
        <AuditTable subject={account.id} />
      </Card>
    </Page>
  );
}

export function AccountPage() {
  const account = useRead(staffAccountApi.get, { params: useParams<{ id: string }>() });
  return <Loaded query={account}>{(loaded) => <AccountView key={loaded.id} account={loaded} />}</Loaded>;
}
