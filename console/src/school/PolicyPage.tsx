import { PERIOD_NAMES, PERIODS, toDecimal } from '@school-wallet/contract';
import { staffSchoolApi } from '@school-wallet/contract/staff';
import { change, useRead } from '../api/queries';
import { AmountField, Field, Form, Tick, type Typed } from '../parts/Form';
import { Card, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { useSchool } from '../staff/school';

const readPolicy = (typed: Typed) => ({
  ...Object.fromEntries(PERIODS.map((period) => [`allow_${period}`, typed.checked(period)])),
  min_topup_minor: typed.amount('min_topup_minor'),
  max_topup_minor: typed.amount('max_topup_minor'),
});

export function PolicyPage() {
  const { params, school } = useSchool();
  // The form takes its values once, so they must not come from an earlier visit.
  const policy = useRead(staffSchoolApi.policy, { params }, { gcTime: 0 });
  return (
    <Page title="Policy">
      <Card>
        <Loaded query={policy}>
          {(saved) => (
            <Form
              submit="Save the policy"
              done="Saved."
              onSubmit={(typed) => change(staffSchoolApi.savePolicy, { params, body: readPolicy(typed) })}
            >
              <h2>Limits that guardians may set</h2>
              <p className="muted">
                A kind that is turned off stops being enforced, and guardians who had one are told. Their
                amounts are kept, and apply again if you turn it back on.
              </p>
              {PERIODS.map((period) => (
                <Tick
                  key={period}
                  name={period}
                  label={`${PERIOD_NAMES[period]} limits`}
                  defaultChecked={saved[`allow_${period}`]}
                />
              ))}
              <h2>Top-ups of a student&apos;s wallet</h2>
              <AmountField
                name="min_topup_minor"
                label="Smallest"
                defaultValue={toDecimal(saved.min_topup_minor)}
              />
              <AmountField
                name="max_topup_minor"
                label="Largest"
                defaultValue={toDecimal(saved.max_topup_minor)}
              />
            </Form>
          )}
        </Loaded>
      </Card>
      <Card>
        <Form
          submit="Save the details"
          done="Saved."
          onSubmit={(typed) =>
            change(staffSchoolApi.saveDetails, {
              params,
              body: { name: typed.text('name'), phone: typed.optional('phone') },
            })
          }
        >
          <h2>What families see</h2>
          <Field name="name" label="School name" defaultValue={school.name} />
          <Field
            name="phone"
            label="Phone number"
            hint="Shown in the app under Support."
            defaultValue={school.phone ?? ''}
          />
        </Form>
      </Card>
    </Page>
  );
}
