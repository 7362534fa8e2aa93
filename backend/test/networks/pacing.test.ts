import { plus } from '@school-wallet/contract';
import { beforeEach, expect, test } from 'vitest';
import { advanceTopUp } from '../../src/domain/topup/advance';
import { eventually } from '../support/backend';
import { useNetworks } from './scene';

const { simulators, backend, noted, prompted, callBack, expectCreditedOnce } = await useNetworks();
const { mtn } = simulators;

beforeEach(() => {
  backend.context.momo.mtn.queriesPerSecond = 10;
});

test('polling goes on when the database’s clock steps back', async () => {
  const topUp = await prompted();
  backend.advance(5000);
  await noted(topUp, /says pending/);
  // This is how the last turn looks once the clock has gone back an hour.
  expect(
    await backend.sql`update network_pacing set last_turn_at = last_turn_at + interval '1 hour' returning network`,
  ).toEqual([{ network: 'mtn' }]);
  mtn.settle(topUp.provider_ref, 'paid');
  backend.advance(5000);
  await expectCreditedOnce(topUp);
});

test.each([
  ['gets a turn itself', callBack],
  [
    'finds every turn taken',
    ({ id }) => advanceTopUp(backend.context, id, { type: 'callback', claim: 'success' }),
  ],
])('behind a backlog of polls, a success callback that %s is asked about next', async (_, arrive) => {
  const topUp = await prompted();
  const queries = () => mtn.callsOf('status');
  const beforeBacklog = queries().length;
  await backend.sql`
    insert into topups (payer_id, target_wallet_id, network, msisdn, amount_minor, status, provider_ref, reference,
      request_accepted, next_poll_at, created_at, updated_at)
    select payer_id, target_wallet_id, network, msisdn, amount_minor, status, gen_random_uuid(), reference || n,
      true, ${plus(backend.now(), -1000)}, created_at, updated_at
    from topups, generate_series(1, 600) n where id = ${topUp.id}`;
  await eventually(() => expect(queries().length).toBeGreaterThan(beforeBacklog + 1));

  mtn.settle(topUp.provider_ref, 'paid');
  await arrive(topUp);
  await noted(topUp, /callback reported success/);
  const askedByThen = queries().length;
  await expectCreditedOnce(topUp);
  // A poll or two may have been on the way already.
  expect(queries().findIndex(({ path }) => path.endsWith(topUp.provider_ref))).toBeLessThanOrEqual(
    askedByThen + 2,
  );
});
