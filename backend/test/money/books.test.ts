import { DAY_MS, walletApi } from '@school-wallet/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useBackend } from '../support/backend';

const backend = useBackend();

test('the database refuses a negative balance, unbalanced entries and any change to an entry', async () => {
  const school = await backend.school();
  await school.fund(school.ward, 100);
  await expect(backend.sql`update wallets set balance_minor = -1`).rejects.toThrow('check constraint');
  await expect(
    backend.sql`insert into ledger_entries values ('X', 'network', 'mtn', 5, now())`,
  ).rejects.toThrow('add up to zero');
  await expect(backend.sql`update ledger_entries set amount_minor = 1`).rejects.toThrow('cannot be changed');
  await expect(backend.sql`delete from ledger_entries`).rejects.toThrow('cannot be changed');
});

test.each([
  [
    ['entries', 'transactions'],
    (id) => backend.sql`update wallets set balance_minor = balance_minor + 1 where id = ${id}`,
  ],
  [['spend_purchases'], (id) => backend.sql`delete from daily_spend where wallet_id = ${id}`],
  [['spend_refunds'], (id) => backend.sql`update daily_spend set refunds_minor = 7 where wallet_id = ${id}`],
  [['topups'], (id) => backend.sql`update topups set amount_minor = 7 where target_wallet_id = ${id}`],
])('reconciliation reports %j after tampering, in that school alone', async (kinds, tamper) => {
  const [school, other] = [await backend.school(), await backend.school()];
  await school.equip(school.ward, 1000);
  await school.buy(school.ward, 300);
  await tamper(school.ward.wallet_id);
  const { balanced, problems } = await school.reconcile();
  expect([balanced, problems.map(({ kind }) => kind).sort()]).toEqual([false, kinds]);
  expect(await other.reconcile()).toEqual({ balanced: true, problems: [], wallets_checked: 4 });
});

const amount = fc.integer({ min: 100, max: 3000 });
const step = fc.record({
  kind: fc.constantFrom(
    'topup',
    'topup',
    'callback',
    'transfer',
    'purchase',
    'purchase',
    'refund',
    'repeat',
    'wait',
  ),
  amount,
  pick: fc.nat(),
  outcome: fc.constantFrom('approve', 'approve', 'decline', 'none'),
});

test('after any run of top-ups, callbacks, transfers, purchases, refunds and repeats, the books reconcile', async () => {
  const play = async (rounds) => {
    const school = await backend.school();
    const { guardian, wards } = school;
    for (const ward of wards) await school.giveBand(ward);
    const [topUps, sales, sent] = [[], [], []];
    /** Money that came in or went out, once per reference however often it was acknowledged. */
    const outside = new Map();
    const answerPrompt = async (topUp, outcome, callbacks) => {
      if (topUp.answered === undefined && outcome !== 'none') topUp.answered = outcome;
      await school.answerPrompt(topUp, topUp.answered ?? outcome, callbacks);
      if (topUp.answered === 'approve') outside.set(topUp.reference, topUp.amount_minor);
    };
    const keyed = async (sign, request) => {
      const key = crypto.randomUUID();
      const first = await request(key);
      expect([200, 422]).toContain(first.status);
      sent.push(async () => expect((await request(key)).body).toEqual(first.body));
      if (first.status === 200 && sign) outside.set(first.body.reference, sign * first.body.amount_minor);
      return first.status === 200 ? first.body : undefined;
    };
    const act = async ({ kind, amount, pick, outcome }) => {
      const any = (list) => list[pick % list.length];
      const ward = any(wards);
      if (kind === 'topup') {
        const topUp = await keyed(0, (key) => school.startTopUp(any([guardian, ...wards]), amount, { key }));
        if (topUp) await answerPrompt(topUps[topUps.push({ ...topUp }) - 1], outcome, 1);
      } else if (kind === 'callback' && topUps.length > 0) await answerPrompt(any(topUps), outcome, 3);
      else if (kind === 'transfer') {
        const body = { ward_id: ward.id, amount_minor: amount >> 1, password: guardian.password };
        await keyed(0, (key) => guardian.call(walletApi.transfer, { key, body }));
      } else if (kind === 'purchase') {
        const sale = await keyed(-1, (key) => school.buy(ward, amount >> 2, { key }));
        if (sale) sales.push(sale);
      } else if (kind === 'refund' && sales.length > 0) {
        const { reference } = any(sales);
        await keyed(1, (key) => school.refund(reference, amount >> 3, { key }));
      } else if (kind === 'repeat' && sent.length > 0) await any(sent)();
    };
    for (const round of rounds) {
      await Promise.all(round.map(act));
      if (round[0].kind === 'wait') backend.advance(DAY_MS / 3);
    }

    const balances = await Promise.all([guardian, ...wards].map(school.balanceOf));
    const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
    expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
    expect(sum(balances)).toBe(sum([...outside.values()]));
    expect((await school.reconcile()).problems).toEqual([]);
  };
  const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 15, maxLength: 20 });
  await fc.assert(fc.asyncProperty(rounds, play), { seed: 2027, numRuns: 6, endOnFailure: true });
});
