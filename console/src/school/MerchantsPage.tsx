import { CATEGORY_NAMES, formatDate, nameOf, type Category } from '@school-wallet/contract';
import { staffMerchantApi, type MerchantWithKeys } from '@school-wallet/contract/staff';
import { useState } from 'react';
import { change, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Choice, Field, Tick, type Typed } from '../parts/Form';
import { Badge, Card, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { showOnce } from '../parts/ShownOnce';
import { Table } from '../parts/Table';
import { useSchool } from '../staff/school';
import { TillKey } from './TillKey';

const readMerchant = (typed: Typed) => ({
  name: typed.text('name'),
  category: typed.text<Category>('category'),
  approved: typed.checked('approved'),
});

/** Sending the rest too would undo what a colleague has changed meanwhile. */
function readChanges(typed: Typed) {
  const { category, ...inputs } = readMerchant(typed);
  return { ...typed.onlyChanged(inputs), ...(category !== typed.text('shown_category') && { category }) };
}

function MerchantFields(props: { merchant?: MerchantWithKeys }) {
  // As it was when the form opened, even if the list is read again.
  const [merchant] = useState(props.merchant);
  return (
    <>
      <input type="hidden" name="shown_category" value={merchant?.category ?? ''} />
      <Field name="name" label="Name" defaultValue={merchant?.name} />
      <Choice
        name="category"
        label="Category"
        options={CATEGORY_NAMES}
        defaultValue={merchant?.category}
        hint="Guardians can block a category."
      />
      <Tick
        name="approved"
        label="Approved to sell to students"
        defaultChecked={merchant?.approved ?? true}
      />
    </>
  );
}

function showKey(merchant: MerchantWithKeys, { key }: { key: string }): void {
  showOnce(`Till key for ${merchant.name}`, <TillKey tillKey={key} />);
}

function IssueKey({ merchant }: { merchant: MerchantWithKeys }) {
  async function issue(typed: Typed) {
    const input = { params: { id: merchant.id }, body: { label: typed.text('label') } };
    showKey(merchant, await change(staffMerchantApi.issueKey, input));
  }
  return (
    <Action label="New till key" submit="Issue the key" look="row" onSubmit={issue}>
      {merchant.till_keys.length > 0 && (
        <p>This adds a till. For one that is already listed, use Replace key.</p>
      )}
      <Field name="label" label="Which till is it for?" placeholder="Front counter" />
    </Action>
  );
}

function TillActions({
  merchant,
  till,
}: {
  merchant: MerchantWithKeys;
  till: MerchantWithKeys['till_keys'][number];
}) {
  const params = { id: merchant.id, key_id: till.id };
  const replace = async () => showKey(merchant, await change(staffMerchantApi.replaceKey, { params }));
  return (
    <div className="actions">
      <Action
        label="Replace key"
        title={`Replace the key of “${till.label}”?`}
        submit="Replace the key"
        look="row"
        onSubmit={replace}
      >
        <p>
          {till.revoked_at
            ? 'The till can sell again with the new key. The old one stays revoked.'
            : 'The old key stops working at once.'}{' '}
          It stays the same till, so it can still learn what became of a sale that got no answer.
        </p>
      </Action>
      {!till.revoked_at && (
        <Action
          label="Revoke"
          look="row"
          danger
          onSubmit={() => change(staffMerchantApi.revokeKey, { params })}
        >
          <p>The till “{till.label}” stops selling at once, until its key is replaced.</p>
        </Action>
      )}
    </div>
  );
}

function MerchantCard({ merchant }: { merchant: MerchantWithKeys }) {
  const params = { id: merchant.id };
  return (
    <Card
      title={merchant.name}
      actions={
        <>
          <Action
            label="Edit"
            title={`Edit ${merchant.name}`}
            submit="Save"
            look="row"
            onSubmit={(typed) => change(staffMerchantApi.change, { params, body: readChanges(typed) })}
          >
            <MerchantFields merchant={merchant} />
          </Action>
          <IssueKey merchant={merchant} />
        </>
      }
    >
      <p>
        {nameOf(merchant.category, CATEGORY_NAMES)}{' '}
        {merchant.approved ? <Badge tone="good">Approved</Badge> : <Badge tone="warning">Not approved</Badge>}
      </p>
      <Table
        label={`Till keys of ${merchant.name}`}
        rows={merchant.till_keys}
        columns={[
          {
            title: 'Till',
            cell: (till) => (
              <>
                {till.label} {till.revoked_at && <Badge tone="quiet">Revoked</Badge>}
              </>
            ),
            note: (till) => `Added ${formatDate(till.created_at)}`,
          },
          { title: 'Change', end: true, cell: (till) => <TillActions merchant={merchant} till={till} /> },
        ]}
        empty="No till key yet. It needs one to take bands and to see its sales."
      />
    </Card>
  );
}

export function MerchantsPage() {
  const { params } = useSchool();
  return (
    <Page
      title="Merchants"
      actions={
        <Action
          label="New merchant"
          submit="Add the merchant"
          look="main"
          onSubmit={(typed) => change(staffMerchantApi.add, { params, body: readMerchant(typed) })}
        >
          <MerchantFields />
        </Action>
      }
    >
      <Loaded query={useRead(staffMerchantApi.list, { params })}>
        {({ items }) => (
          <div className="columns">
            {items.length === 0 && <p className="muted">No merchants yet. Add the canteen first.</p>}
            {items.map((merchant) => (
              <MerchantCard key={merchant.id} merchant={merchant} />
            ))}
          </div>
        )}
      </Loaded>
    </Page>
  );
}
