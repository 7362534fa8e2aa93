import { staffSchoolApi, type Reconciliation } from '@school-wallet/contract/staff';
import { MINUTE_MS } from '@school-wallet/contract';
import { useState } from 'react';
import { call } from '../api/client';
import { Form } from '../parts/Form';
import { Card, Page } from '../parts/Layout';
import { Table } from '../parts/Table';
import { useSchool } from '../staff/school';

/** It reads every entry ever made. */
const PATIENCE = { patienceMs: 5 * MINUTE_MS };

function Findings({ result: { balanced, wallets_checked, problems } }: { result: Reconciliation }) {
  return (
    <>
      <p role="status" className={`notice ${balanced ? 'good' : 'bad'}`}>
        {balanced
          ? 'The books balance.'
          : 'The books do not balance. Send this list to whoever runs the server.'}{' '}
        Wallets checked: {wallets_checked.toLocaleString('en')}.
      </p>
      {!balanced && (
        <Card>
          <Table
            label="Problems"
            rows={problems}
            columns={[
              { title: 'Wallet', cell: (problem) => problem.wallet_id },
              { title: 'Problem', cell: (problem) => problem.message },
            ]}
            empty=""
          />
        </Card>
      )}
    </>
  );
}

export function ReconciliationPage() {
  const { school, params, isSupport } = useSchool();
  const [result, setResult] = useState<Reconciliation>();
  async function show(checking: Promise<Reconciliation>) {
    setResult(undefined);
    setResult(await checking);
  }
  return (
    <Page title="Reconciliation">
      <Card>
        <p>
          Compares each balance with its ledger entries and transactions, and each day&apos;s spending with
          the purchases behind it. It changes nothing, and tills can go on selling.
        </p>
        <div className="actions">
          <Form
            submit={`Check ${school.name}`}
            onSubmit={() => show(call(staffSchoolApi.reconcile, { params }, PATIENCE))}
          />
          {isSupport && (
            <Form
              submit="Check every wallet"
              onSubmit={() => show(call(staffSchoolApi.reconcileAll, {}, PATIENCE))}
            />
          )}
        </div>
      </Card>
      {result && <Findings result={result} />}
    </Page>
  );
}
