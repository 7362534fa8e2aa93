import { CATEGORY_NAMES, formatDate, nameOf, type Category } from '@school-wallet/contract';
import { staffMerchantApi, type MerchantWithKeys } from '@school-wallet/contract/staff';
import { change, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Choice, Field, LongField, Tick, type Typed } from '../parts/Form';
import { Badge, Card, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { showOnce } from '../parts/ShownOnce';
import { Table } from '../parts/Table';
import { useSchool } from '../staff/school';

const readMerchant = (typed: Typed) => ({
  name: typed.text('name'),
  category: typed.text<Category>('category'),
  approved: typed.checked('approved'),
});

function MerchantFields({ merchant }: { merchant?: MerchantWithKeys }) {
  return (
    <>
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

function IssueKey({ merchant }: { merchant: MerchantWithKeys }) {
  async function issue(typed: Typed) {
    const { key } = await change(staffMerchantApi.issueKey, {
      params: { id: merchant.id },
      body: { label: typed.text('label') },
    });
    showOnce(
      `Till key for ${merchant.name}`,
      <LongField
        className="secret"
        rows={2}
        name="key"
        label="Till key"
        hint={`It is shown only now. Enter it at ${location.origin}/console/till on the till's own device.`}
        value={key}
        readOnly
        onFocus={(event) => event.currentTarget.select()}
      />,
    );
  }
  return (
    <Action label="New till key" submit="Issue the key" look="row" onSubmit={issue}>
      <Field name="label" label="Which till is it for?" placeholder="Front counter" />
    </Action>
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
            onSubmit={(typed) => change(staffMerchantApi.change, { params, body: readMerchant(typed) })}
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
          { title: 'Till', cell: (key) => key.label },
          { title: 'Key issued', cell: (key) => formatDate(key.created_at) },
          {
            title: 'Change',
            end: true,
            cell: (key) =>
              key.revoked_at ? (
                <Badge tone="quiet">Revoked</Badge>
              ) : (
                <Action
                  label="Revoke"
                  look="row"
                  danger
                  onSubmit={() =>
                    change(staffMerchantApi.revokeKey, { params: { ...params, key_id: key.id } })
                  }
                >
                  <p>The till “{key.label}” stops selling at once, until it is given a new key.</p>
                </Action>
              ),
          },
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
