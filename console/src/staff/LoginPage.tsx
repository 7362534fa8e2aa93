import { staffSessionApi } from '@school-wallet/contract/staff';
import { Link } from 'wouter';
import { call } from '../api/client';
import { knownDeviceOf, staffToken } from '../api/stored';
import { Field, Form, type Typed } from '../parts/Form';
import { Card, Page } from '../parts/Layout';

async function logIn(typed: Typed): Promise<void> {
  const username = typed.text('username');
  const device = knownDeviceOf(username);
  const session = await call(staffSessionApi.login, {
    body: { username, password: typed.text('password'), known_device_token: device.get() },
  });
  device.set(session.known_device_token);
  staffToken.set(session.access_token);
}

export function LoginPage() {
  return (
    <main className="narrow">
      <Page title="School Wallet for staff">
        <Card>
          <Form submit="Log in" onSubmit={logIn}>
            <Field name="username" label="Username" autoComplete="username" autoCapitalize="none" autoFocus />
            <Field name="password" label="Password" type="password" autoComplete="current-password" />
          </Form>
        </Card>
        <p className="muted">
          Selling to students? <Link href="/till">Open the till</Link>.
        </p>
      </Page>
    </main>
  );
}
