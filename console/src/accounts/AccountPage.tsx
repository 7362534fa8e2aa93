import { formatMoney, nameOf, ROLE_NAMES } from '@school-wallet/contract';
import { staffAccountApi, staffBandApi, type AccountInFull } from '@school-wallet/contract/staff';
import { Link, useParams } from 'wouter';
import { change, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import type { Typed } from '../parts/Form';
import { Card, Facts, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { Status } from '../parts/Status';
import { AuditTable } from '../reports/AuditPage';
import { UncreditedTopUps } from '../topups/TopUpTables';
import { AccountStatus, IdentityFields, phoneOf, readIdentity } from './AccountParts';
import { LimitsCard, RefusalsCard } from './LimitCards';
import { LinksCard } from './LinksCard';
import { WalletCard } from './WalletCard';

function AccountActions({ account }: { account: AccountInFull }) {
  const params = { id: account.id };
  const isStudent = account.role === 'student';
  const leftAlone = isStudent ? [] : account.links.filter((ward) => ward.only_guardian);
  const correct = (typed: Typed) =>
    change(staffAccountApi.correct, {
      params,
      body: typed.onlyChanged(readIdentity(typed, isStudent)),
    });
  return (
    <>
      <Link href={`/sign-in-help/${account.id}`} className="button">
        Phone and password
      </Link>
      <Action label={isStudent ? 'Correct the details' : 'Correct the name'} submit="Save" onSubmit={correct}>
        <IdentityFields isStudent={isStudent} account={account} />
      </Action>
      <Action
        label="Close the account"
        title={`Close ${account.full_name}'s account?`}
        danger
        onSubmit={() => change(staffAccountApi.close, { params })}
      >
        {leftAlone.length > 0 && (
          <p className="notice warning">
            {account.full_name} is the only guardian of {leftAlone.map((ward) => ward.full_name).join(', ')}.
            Until you link another, nobody can top up their wallet, change their limits or resume their band.
          </p>
        )}
        <p>
          This cannot be undone. Nobody can sign in to it again, and its links are removed. The wallet must be
          empty.
          {isStudent
            ? ' The band stops working.'
            : " A ward who uses a number that only this guardian has is signed out, and gets another guardian's or none."}
        </p>
      </Action>
    </>
  );
}

function AccountView({ account }: { account: AccountInFull }) {
  const band = account.wristband;
  return (
    <Page title={account.full_name} actions={!account.closed_at && <AccountActions account={account} />}>
      <Card>
        <Facts
          of={{
            [nameOf(account.role, ROLE_NAMES)]: account.school_name,
            'Account ID': account.account_id,
            'Admission number': account.admission_number,
            Class: account.class,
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
      {account.limits && (
        <>
          <LimitsCard limits={account.limits} />
          <RefusalsCard refusals={account.refusals} />
        </>
      )}
      <UncreditedTopUps topUps={account.uncredited_topups} />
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
