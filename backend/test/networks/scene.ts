import { NETWORKS, topUpApi } from '@school-wallet/contract';
import { staffTopUpApi } from '@school-wallet/contract/staff';
import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { eventually, useBackend } from '../support/backend';
import { providersFrom, PUBLIC_URL } from './connect';
import { deliver, startSimulators } from './simulators';

/** A backend whose real clients call the three simulators, with a new school for each test. */
export async function useNetworks(simulate = {}) {
  const simulators = await startSimulators(simulate);
  const momo = providersFrom(simulators.env, 'live', { publicUrl: PUBLIC_URL, warmUpMs: 0 });
  const backend = useBackend({}, { momo });
  const school = {};

  beforeEach(async () => {
    // Pacing runs in real time, so only its own tests turn it on.
    for (const provider of Object.values(momo)) provider.queriesPerSecond = Infinity;
    Object.assign(school, await backend.school({ wards: 1 }));
  });
  afterEach(async () => {
    await backend.sql`update topups set next_poll_at = null`;
    for (const network of NETWORKS) simulators[network].heal();
  });
  afterAll(simulators.close);

  const start = async (network = 'mtn') => (await school.startTopUp(school.ward, 1999, { network })).body;
  const read = ({ id }) => school.guardian.ok(topUpApi.get, { params: { id } });
  const reaches = (topUp, expected) =>
    eventually(async () => expect(await read(topUp)).toMatchObject(expected));
  const noted = (topUp, pattern, times = 1) =>
    eventually(async () => {
      const events =
        await backend.sql`select description, times from topup_events where topup_id = ${topUp.id}`;
      expect(events.find(({ description }) => pattern.test(description))?.times).toBe(times);
    });

  return {
    simulators,
    backend,
    school,
    start,
    read,
    reaches,
    noted,
    /** Why the school's staff see it among the unresolved top-ups, if they do. */
    async attentionOf({ id }) {
      const { items } = await school.staff.ok(staffTopUpApi.find, { query: { show: 'unresolved' } });
      return items.find((listed) => listed.id === id)?.attention;
    },
    async prompted(network = 'mtn') {
      const topUp = await start(network);
      await noted(topUp, /^Accepted/);
      return topUp;
    },
    callBack: ({ network, provider_ref }, outcome?) =>
      deliver(simulators[network].callbackFor(provider_ref, outcome), backend.url, network),
    async expectCreditedOnce(topUp, amountMinor = 1999) {
      await reaches(topUp, { status: 'success' });
      expect(await school.historyOf(school.ward)).toMatchObject([
        { type: 'topup', balance_after_minor: amountMinor },
      ]);
    },
  };
}
