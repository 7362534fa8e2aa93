import type { Role } from '@school-wallet/contract';
import { staffAccountApi, staffSignInApi, type Slip } from '@school-wallet/contract/staff';
import { useRef, useState } from 'react';
import { useLocation } from 'wouter';
import { change, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Field, type Typed } from '../parts/Form';
import { Card, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { showSlips, useLeaveWarning } from '../parts/ShownOnce';
import { useSchool } from '../staff/school';
import { AccountSearch, IdentityFields, readIdentity } from './AccountParts';

function IssueAccount({ role }: { role: Role }) {
  const { school, params } = useSchool();
  const [, navigate] = useLocation();
  async function issue(typed: Typed) {
    const body = { role, ...readIdentity(typed, role === 'student'), phone: typed.optional('phone') };
    const slip = await change(staffAccountApi.issue, { params, body });
    navigate(`/accounts/${slip.id}`);
    showSlips([slip]);
  }
  return (
    <Action
      label={`New ${role}`}
      title={`New ${role} at ${school.name}`}
      submit="Issue the account"
      look="main"
      onSubmit={issue}
    >
      <IdentityFields isStudent={role === 'student'} />
      <Field
        name="phone"
        label="Phone (optional)"
        type="tel"
        required={false}
        hint="Password reset codes go to it. A family can share one."
      />
    </Action>
  );
}

function UnusedCount() {
  const { school, params } = useSchool();
  return (
    <Loaded query={useRead(staffSignInApi.countUnused, { params })}>
      {({ count }) => (
        <p>
          Accounts at {school.name} that have never signed in: <strong>{count.toLocaleString('en')}</strong>.
          Each gets a new temporary password, and the slip it has now stops working.
        </p>
      )}
    </Loaded>
  );
}

function ReissueSlips() {
  const { params } = useSchool();
  const [made, setMade] = useState<number>();
  // Kept after a failure, so that trying again goes on from there and spoils no slip already printed.
  const cursor = useRef<string>(undefined);
  useLeaveWarning(made !== undefined);

  async function reissue() {
    const slips: Slip[] = [];
    try {
      do {
        setMade(slips.length);
        const page = await change(staffSignInApi.reissueUnused, { params, body: { cursor: cursor.current } });
        slips.push(...page.items);
        cursor.current = page.next_cursor ?? undefined;
      } while (cursor.current);
    } finally {
      setMade(undefined);
      if (slips.length > 0) showSlips(slips);
    }
  }
  return (
    <Action label="Reissue unused slips" submit="Reissue" danger onSubmit={reissue}>
      <UnusedCount />
      <p role="status">{made !== undefined && `${made.toLocaleString('en')} made so far…`}</p>
    </Action>
  );
}

export function AccountsPage() {
  return (
    <Page
      title="Accounts"
      actions={
        <>
          <ReissueSlips />
          <IssueAccount role="student" />
          <IssueAccount role="guardian" />
        </>
      }
    >
      <Card>
        <AccountSearch section="/accounts" />
      </Card>
    </Page>
  );
}
