import {
  formatDateTime,
  formatMoney,
  formatPhone,
  nameOf,
  NETWORK_NAMES,
  SECOND_MS,
  type InputOf,
  type ResponseOf,
} from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { useMutation } from '@tanstack/react-query';
import { useSearchParams } from 'wouter';
import { call, Failure } from '../api/client';
import { queryClient, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { AmountField, Field, Form } from '../parts/Form';
import { Badge, Card, Page } from '../parts/Layout';
import { Loaded, Problem } from '../parts/Loaded';

const ANSWERED_SHOWN = 3;

type Prompt = ResponseOf<typeof demoApi.prompts>['items'][number];

function PromptItem({ prompt }: { prompt: Prompt }) {
  async function send(body: InputOf<typeof demoApi.answerPrompt>['body']) {
    await call(demoApi.answerPrompt, { params: { topup_id: prompt.topup_id }, body });
    await queryClient.invalidateQueries();
  }
  const answer = useMutation({ mutationFn: (outcome: 'approve' | 'decline') => send({ outcome }) });
  return (
    <li>
      <small>
        {nameOf(prompt.network, NETWORK_NAMES)} · {formatPhone(prompt.msisdn)} ·{' '}
        {formatDateTime(prompt.created_at)}
      </small>
      <p>
        Pay <strong>{formatMoney(prompt.amount_minor)}</strong> to School Wallet?{' '}
        {prompt.state === 'approved' && <Badge tone="good">Approved</Badge>}
        {prompt.state === 'declined' && <Badge tone="bad">Declined</Badge>}
      </p>
      <Problem error={answer.error} />
      {prompt.state === 'pending' && (
        <div className="actions">
          <button onClick={() => answer.mutate('approve')}>Approve</button>
          <button className="outline" onClick={() => answer.mutate('decline')}>
            Decline
          </button>
          <Action
            label="Pay another amount"
            submit="Pay"
            onSubmit={(typed) => send({ outcome: 'approve', paid_minor: typed.amount('paid_minor') })}
          >
            <AmountField
              name="paid_minor"
              label="Amount"
              hint="The network reports this, and staff credit it."
            />
          </Action>
        </div>
      )}
    </li>
  );
}

function Inbox({ to }: { to: string | undefined }) {
  const prompts = useRead(demoApi.prompts, { query: { to } }, { refetchInterval: SECOND_MS });
  const messages = useRead(demoApi.sms, { query: { to } }, { refetchInterval: SECOND_MS });
  if (prompts.error instanceof Failure && prompts.error.status === 404) {
    return <p className="notice warning">This page works only in demo mode, on the computer that runs it.</p>;
  }
  return (
    <>
      <Card title="Mobile Money prompts">
        <Loaded query={prompts}>
          {({ items }) => (
            <ul className="messages" aria-label="Prompts">
              {items
                .filter(({ state }, index) => state === 'pending' || index < ANSWERED_SHOWN)
                .map((prompt) => (
                  <PromptItem key={prompt.topup_id} prompt={prompt} />
                ))}
            </ul>
          )}
        </Loaded>
        <p className="muted">
          A top-up approves itself after a few seconds. From a number ending in 001 it fails, and from one
          ending in 002 it waits for your answer here.
        </p>
      </Card>
      <Card title="SMS">
        <Loaded query={messages}>
          {({ items }) =>
            items.length === 0 ? (
              <p className="muted">No messages yet. Reset codes and alerts arrive here.</p>
            ) : (
              <ul className="messages" aria-label="SMS">
                {items.map((message, index) => (
                  <li key={items.length - index}>
                    <small>
                      To {formatPhone(message.to)} · {formatDateTime(message.sent_at)}
                    </small>
                    <p>{message.body}</p>
                  </li>
                ))}
              </ul>
            )
          }
        </Loaded>
      </Card>
    </>
  );
}

/** Stands in for every payer's and parent's phone in demo mode. */
export function PhonePage() {
  const [search, setSearch] = useSearchParams();
  const to = search.get('to') || undefined;
  return (
    <main className="narrow">
      <Page title="Demo phone">
        <Form inline submit="Show" onSubmit={(typed) => setSearch({ to: typed.text('to').trim() })}>
          <Field
            name="to"
            label="Phone number"
            placeholder="All numbers"
            type="tel"
            required={false}
            defaultValue={to}
          />
        </Form>
        <Inbox to={to} />
      </Page>
    </main>
  );
}
