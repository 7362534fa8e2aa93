import { tillApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { call, Failure } from '../api/client';
import { useRead } from '../api/queries';
import { tillKey } from '../api/stored';
import { Field, Form } from '../parts/Form';
import { Card, Page } from '../parts/Layout';
import { Problem } from '../parts/Loaded';
import { CodeCamera } from './CodeCamera';

async function saveKey(typed: string): Promise<void> {
  const token = typed.replace(/[\s\p{Cf}]/gu, '');
  if (!/^[\w-]+$/.test(token))
    throw new Failure('That is not a till key. Scan or copy it again.', 400, 'key');
  await call(tillApi.sales, { query: {} }, { token });
  tillKey.set(token);
}

/** The page reads the code itself. A link opened by the phone's camera would leave the key in its history. */
function ScanKey() {
  const [isScanning, setScanning] = useState(false);
  const saving = useMutation({ mutationFn: saveKey, onMutate: () => setScanning(false) });
  return (
    <Card>
      <p>The school shows this till&apos;s QR code on its Merchants page.</p>
      {isScanning ? <CodeCamera onRead={saving.mutate} /> : <Problem error={saving.error} />}
      <button
        className={isScanning ? 'outline' : undefined}
        aria-busy={saving.isPending}
        onClick={() => setScanning(!isScanning)}
      >
        {isScanning ? 'Stop scanning' : 'Scan the QR code'}
      </button>
    </Card>
  );
}

export function TillSetup() {
  const sample = useRead(demoApi.sample, {}).data;
  return (
    <main className="narrow">
      <Page title="Set up this till">
        <ScanKey />
        <Card title="Or paste the key">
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
