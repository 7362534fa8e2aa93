import { tillApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { call, Failure } from '../api/client';
import { useRead } from '../api/queries';
import { tillKey } from '../api/stored';
import { Field, Form } from '../parts/Form';
import { Card, Page } from '../parts/Layout';

async function saveKey(typed: string): Promise<void> {
  const token = typed.replace(/[\s\p{Cf}]/gu, '');
  if (!/^[\w-]+$/.test(token)) throw new Failure('That is not a till key. Copy it again.', 400, 'key');
  await call(tillApi.sales, { query: {} }, { token });
  tillKey.set(token);
}

export function TillSetup() {
  const sample = useRead(demoApi.sample, {}).data;
  return (
    <main className="narrow">
      <Page title="Set up this till">
        <Card>
          <Form submit="Open the till" onSubmit={(typed) => saveKey(typed.text('key'))}>
            <Field
              name="key"
              label="Till key"
              type="password"
              hint="The school issues it. This browser remembers it."
              autoFocus
            />
          </Form>
        </Card>
        {sample && (
          <Card title="Or open a sample till">
            <div className="actions">
              {sample.tills.map((till) => (
                <button
                  key={till.terminal_key}
                  className="outline"
                  onClick={() => tillKey.set(till.terminal_key)}
                >
                  {till.merchant_name}
                </button>
              ))}
            </div>
          </Card>
        )}
      </Page>
    </main>
  );
}
