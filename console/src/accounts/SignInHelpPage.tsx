import { formatDateTime, nameOf, ROLE_NAMES } from '@school-wallet/contract';
import { staffAccountApi, staffSignInApi, type Account, type SmsStatus } from '@school-wallet/contract/staff';
import { Link, useParams } from 'wouter';
import { change, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Field, Tick, type Typed } from '../parts/Form';
import { Card, Facts, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { showSlips } from '../parts/ShownOnce';
import { Status } from '../parts/Status';
import { Table, type Column } from '../parts/Table';
import { accountColumns, AccountSearch, AccountStatus, phoneOf } from './AccountParts';

const SECTION = '/sign-in-help';

const SMS_NAMES: Record<string, string> = {
  reset_code: 'Reset code',
  known_device_code: 'Reset code, asked for on a known device',
  account_ids: 'Reminder of account IDs',
  account_set_up: 'Notice that the slip was used',
  password_reset: 'Notice of a reset',
  password_reissued: 'Notice of a reissue',
  phone_changed: 'Notice of a new number',
  band_needs_pin: 'Notice that a band needs a new PIN',
  band_suspended: 'Alert of a suspended band',
  band_reported_missing: 'Alert of a missing band',
  purchase_declined: 'Alert of a refusal',
  purchase_over_half_daily: 'Alert of a large purchase',
  extra_requested: "Alert of a student's request",
  low_balance: 'Alert of a low balance',
  topup_result: 'News of a top-up',
};

const SMS_COLUMNS: Column<SmsStatus>[] = [
  { title: 'When', cell: (sms) => formatDateTime(sms.created_at) },
  { title: 'Kind', cell: (sms) => SMS_NAMES[sms.kind] ?? 'Alert' },
  { title: 'To', cell: phoneOf },
  { title: 'Delivery', cell: (sms) => <Status of={sms.status} />, note: (sms) => sms.detail },
];

function Remedies({ account }: { account: Account }) {
  const params = { id: account.id };
  const identityChecked = <Tick label="I have checked this person's identity in person" required />;
  const changePhone = (typed: Typed) =>
    change(staffSignInApi.changePhone, { params, body: { phone: typed.optional('phone') } });
  async function reissue(typed: Typed) {
    const body = { new_account_id: typed.checked('new_account_id') };
    showSlips([await change(staffSignInApi.reissue, { params, body })]);
  }
  return (
    <>
      <Action label="Change the number" look="main" onSubmit={changePhone}>
        <p>
          Whoever holds the new number can reset this account. {account.full_name} is signed out everywhere,
          and {account.phone ? 'the old and new numbers are' : 'the new number is'} told by SMS.
        </p>
        {account.role === 'guardian' && account.phone && (
          <p>
            Wards who use the old number, at any school, are signed out too and move to the new one. With no
            new one, they get another guardian&apos;s or none. The old number also leaves the saved Mobile
            Money numbers.
          </p>
        )}
        <Field
          name="phone"
          label="New number"
          type="tel"
          required={false}
          hint="Leave it empty to remove the number."
        />
        {identityChecked}
      </Action>
      <Action label="Reissue the password" look="main" onSubmit={reissue}>
        <p>
          {account.full_name} is signed out everywhere and gets a slip with a temporary password. Any lock is
          lifted.
        </p>
        <Tick name="new_account_id" label="Give a new account ID too, because someone is misusing this one" />
        {identityChecked}
      </Action>
    </>
  );
}

function Help({ account }: { account: Account }) {
  const phone = useRead(staffSignInApi.phone, { params: { id: account.id } });
  return (
    <Page
      title={`Help ${account.full_name} sign in`}
      actions={!account.closed_at && <Remedies account={account} />}
    >
      <Card>
        <Facts
          of={{
            [nameOf(account.role, ROLE_NAMES)]: (
              <Link href={`/accounts/${account.id}`}>{account.full_name}</Link>
            ),
            'Account ID': account.account_id,
            Phone: phoneOf(account),
            Password: account.must_change_password ? 'Temporary' : 'Their own',
            Status: <AccountStatus account={account} />,
          }}
        />
      </Card>
      <Loaded query={phone}>
        {({ messages, sharing }) => (
          <>
            <Card title="Other accounts on this number">
              {sharing.length > 0 && (
                <p className="muted">
                  If the phone is gone, change their numbers first, then come back to this one.
                </p>
              )}
              <Table label="Other accounts" rows={sharing} columns={accountColumns(SECTION)} empty="None." />
            </Card>
            <Card title="Latest SMS">
              <Table
                label="SMS"
                rows={messages}
                columns={SMS_COLUMNS}
                empty="None lately. If they asked for a code, check the account ID that they typed."
              />
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function AccountHelpPage() {
  const account = useRead(staffAccountApi.get, { params: useParams<{ id: string }>() });
  return <Loaded query={account}>{(loaded) => <Help key={loaded.id} account={loaded} />}</Loaded>;
}

export function SignInHelpPage() {
  return (
    <Page title="Sign-in help">
      <Card>
        <p className="muted">
          For a lost phone, a code that never came or a lost slip. Find the account first.
        </p>
        <AccountSearch section={SECTION} />
      </Card>
    </Page>
  );
}
