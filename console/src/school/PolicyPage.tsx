import { PERIOD_NAMES, PERIODS, toDecimal, type SchoolPolicy } from '@school-wallet/contract';
import { staffSchoolApi } from '@school-wallet/contract/staff';
import { useState } from 'react';
import { change, useRead } from '../api/queries';
import { AmountField, Field, Form, Tick, type Typed } from '../parts/Form';
import { Card, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { useSchool } from '../staff/school';

const readPolicy = (typed: Typed) => ({
  ...Object.fromEntries(PERIODS.map((period) => [`allow_${period}`, typed.checked(`allow_${period}`)])),
  ...Object.fromEntries(
    PERIODS.map((period) => `default_${period}_minor`).map((name) => [
      name,
      typed.optional(name) === null ? null : typed.amount(name),
    ]),
  ),
  min_topup_minor: typed.amount('min_topup_minor'),
  max_topup_minor: typed.amount('max_topup_minor'),
});

function PolicyForm({ loaded }: { loaded: SchoolPolicy }) {
  const { params } = useSchool();
  const [policy, setPolicy] = useState(loaded);
  const save = async (typed: Typed) =>
    setPolicy(
      await change(staffSchoolApi.savePolicy, { params, body: typed.onlyChanged(readPolicy(typed)) }),
    );
  function amount(name: keyof SchoolPolicy & `${string}_minor`) {
    const minor = policy[name];
    return { name, defaultValue: minor === null ? '' : toDecimal(minor) };
  }
  return (
    <Form submit="Save the policy" done="Saved." clearOnSuccess onSubmit={save}>
      <h2>Limits that guardians may set</h2>
      <p className="muted">
        A kind that is turned off stops being enforced, and guardians who had one are told. Their amounts are
        kept, and apply again if you turn it back on.
      </p>
      {PERIODS.map((period) => (
        <Tick
          key={period}
          name={`allow_${period}`}
          label={`${PERIOD_NAMES[period]} limits`}
          defaultChecked={policy[`allow_${period}`]}
        />
      ))}
      <h2>The school&apos;s defaults</h2>
      <p className="muted">
        While its kind is on, a default is the limit of every student whose guardians have set none, and they
        are told of each change. A guardian&apos;s own limit, higher or lower, replaces it.
      </p>
      {PERIODS.map((period) => (
        <AmountField
          key={period}
          label={`${PERIOD_NAMES[period]} default`}
          placeholder="None"
          required={false}
          {...amount(`default_${period}_minor`)}
        />
      ))}
      <h2>Top-ups of a student&apos;s wallet</h2>
      <AmountField label="Smallest" {...amount('min_topup_minor')} />
      <AmountField label="Largest" {...amount('max_topup_minor')} />
    </Form>
  );
}

function DetailsForm() {
  const { params, school } = useSchool();
  const [details, setDetails] = useState(school);
  async function save(typed: Typed) {
    const body = typed.onlyChanged({ name: typed.text('name'), phone: typed.optional('phone') });
    setDetails(await change(staffSchoolApi.saveDetails, { params, body }));
  }
  return (
    <Form submit="Save the details" done="Saved." clearOnSuccess onSubmit={save}>
      <h2>What families see</h2>
      <Field name="name" label="School name" defaultValue={details.name} />
      <Field
        name="phone"
        label="Phone number"
        type="tel"
        required={false}
        hint="Shown in the app under Support."
        defaultValue={details.phone ?? ''}
      />
    </Form>
  );
}

export function PolicyPage() {
  const { params } = useSchool();
  // The form takes its values once, so they must not come from an earlier visit.
  const policy = useRead(staffSchoolApi.policy, { params }, { gcTime: 0 });
  return (
    <Page title="Policy">
      <Card>
        <Loaded query={policy}>{(loaded) => <PolicyForm loaded={loaded} />}</Loaded>
      </Card>
      <Card>
        <DetailsForm />
      </Card>
    </Page>
  );
}
