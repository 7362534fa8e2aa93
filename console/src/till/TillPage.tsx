import './till.css';
import { tillApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { usePages, useRead } from '../api/queries';
import { tillKey, useStored } from '../api/stored';
import { Dialog } from '../parts/Dialog';
import { Card, Facts, Page } from '../parts/Layout';
import { Counter } from './Counter';
import { Sales } from './Sales';
import { StrandedPayments } from './StrandedPayments';
import { TillSetup } from './TillSetup';
import { useTill } from './useTill';

function SampleBands() {
  const sample = useRead(demoApi.sample, {}).data;
  if (!sample?.tills.some((till) => till.terminal_key === tillKey.get())) return null;
  const bands = sample.bands.map((band) => [band.student_name, `${band.serial}, PIN ${band.pin}`]);
  return (
    <Card title="Sample bands">
      <Facts of={Object.fromEntries(bands)} />
    </Card>
  );
}

/** The machine opens and closes this question, so that no sale is typed out of sight behind it. */
function ChangeKey({ isAsked, ask }: { isAsked?: boolean; ask(isAsked: boolean): void }) {
  return (
    <>
      <button className="outline small" onClick={() => ask(true)}>
        Change till key
      </button>
      {isAsked && (
        <Dialog title="Change till key" onDismiss={() => ask(false)}>
          <p>This browser forgets its key. You will need one to sell again.</p>
          <div className="actions">
            <button className="danger" onClick={() => tillKey.set(null)}>
              Forget the key
            </button>
            <button className="outline" onClick={() => ask(false)}>
              Cancel
            </button>
          </div>
        </Dialog>
      )}
    </>
  );
}

function Till({ token }: { token: string }) {
  const merchantName = usePages(tillApi.sales, { query: {} }).data?.pages[0]?.merchant_name;
  const { tillId, state, dispatch } = useTill(token);
  return (
    <main className="till">
      <Page
        title={merchantName ?? 'Till'}
        actions={
          !state.result?.isOnItsWay && (
            <ChangeKey
              isAsked={state.isChangingKey}
              ask={(isAsked) => dispatch({ type: 'change_key', isAsked })}
            />
          )
        }
      >
        {tillId !== undefined && <StrandedPayments tillId={tillId} />}
        <div className="columns">
          <Counter state={state} dispatch={dispatch} />
          <div>
            <SampleBands />
            <Sales dispatch={dispatch} />
          </div>
        </div>
      </Page>
    </main>
  );
}

export function TillPage() {
  const token = useStored(tillKey);
  return token ? <Till key={token} token={token} /> : <TillSetup />;
}
