import { PASSWORD_MIN_LENGTH } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import { Failure } from '../api/client';
import { change } from '../api/queries';
import { Field, Form, type Typed } from '../parts/Form';
import { Card, Page } from '../parts/Layout';

async function changePassword(typed: Typed): Promise<void> {
  const body = { current_password: typed.text('current_password'), new_password: typed.text('new_password') };
  if (typed.text('repeated') !== body.new_password)
    throw new Failure('This is not the same as the new password.', 400, 'repeated');
  await change(staffSessionApi.changePassword, { body });
}

export function PasswordPage() {
  return (
    <Page title="Your password">
      <Card>
        <Form
          submit="Change the password"
          done="Changed. You are logged out everywhere else."
          clearOnSuccess
          onSubmit={changePassword}
        >
          <Field
            name="current_password"
            label="Current password"
            type="password"
            autoComplete="current-password"
          />
          <Field
            name="new_password"
            label="New password"
            type="password"
            autoComplete="new-password"
            hint={`At least ${PASSWORD_MIN_LENGTH} characters, with a letter and a digit.`}
          />
          <Field name="repeated" label="Type it again" type="password" autoComplete="new-password" />
        </Form>
      </Card>
    </Page>
  );
}
