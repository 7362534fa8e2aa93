import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PayOnce } from '../src';

/** A server that keeps keys as ours does, behind a connection that fails as `faults` says, call by call. */
function createWorld(faults) {
  const world = { paid: [], saved: null };
  const answers = new Map();
  let keys = 0;
  async function over(serve) {
    const fault = faults.shift();
    if (fault === 'request lost') throw { lost: true };
    if (fault === 'too many requests') throw { status: 429 };
    const answer = serve();
    if (fault === 'reply lost') throw { lost: true };
    return answer;
  }
  const answerTo = (key, first) => answers.get(key) ?? answers.set(key, first()).get(key);
  world.arrive = (key) =>
    answerTo(key, () => (world.paid.push(key), { status: 200, body: `receipt ${key}` }));
  world.send = (key) => over(() => world.arrive(key).body);
  world.start = () =>
    new PayOnce({
      saved: {
        read: () => world.saved,
        write: (attempt) => void (world.saved = attempt),
        remove: () => void (world.saved = null),
      },
      newKey: () => String((keys += 1)),
      settle: (key) => over(() => answerTo(key, () => ({ status: 422 }))),
      errorOf: (status) => ({ status }),
      isRefusal: (error) => !error.lost,
    });
  return world;
}

test('a lost reply, then a retry that gets 429, then another retry make one payment', async () => {
  const world = createWorld(['reply lost', 'request lost', 'too many requests']);
  const payOnce = world.start();
  expect(await payOnce.pay('lunch', world.send)).toMatchObject({ state: 'unknown', isEarlier: false });
  expect(await payOnce.pay('lunch', world.send)).toMatchObject({ state: 'unknown', isEarlier: true });
  expect(await payOnce.pay('lunch', world.send)).toMatchObject({
    state: 'done',
    isEarlier: true,
    answer: 'receipt 1',
  });
  expect(world.paid).toEqual(['1']);
});

test.each([
  [['request lost', 'request lost'], 'done', ['1']],
  [['reply lost', 'reply lost', 'reply lost'], 'done', ['1']],
  [['request lost', 'request lost', 'request lost'], 'refused', []],
  [['reply lost', 'too many requests'], 'done', ['1']],
  [['reply lost', 'too many requests', 'too many requests'], 'unknown', ['1']],
])('with up to three tries under one key, %j ends as %s', async (faults, state, paid) => {
  const world = createWorld([...faults]);
  expect(await world.start().pay('lunch', world.send, (tries) => tries < 3)).toMatchObject({ state });
  expect(world.paid).toEqual(paid);
});

test('a write sent again gets its first answer, but after another write it is a new wish', async () => {
  const world = createWorld(['reply lost', 'request lost', 'none', 'reply lost', 'request lost']);
  const payOnce = world.start();
  const submit = (note) => payOnce.submit(note, world.send).catch(() => 'no answer');
  const answers = [];
  for (const note of ['suspend', 'suspend', 'resume', 'suspend', 'resume']) answers.push(await submit(note));
  expect(answers).toEqual(['no answer', 'receipt 1', 'no answer', 'receipt 3', 'receipt 4']);
});

test('asking for an outcome waits for the payment that is on its way, and so does not cancel it', async () => {
  const world = createWorld([]);
  const payOnce = world.start();
  let learning;
  const paying = payOnce.pay('lunch', async (key) => {
    learning = payOnce.learn();
    await new Promise((resolve) => setTimeout(resolve));
    return world.send(key);
  });
  expect([(await paying).answer, await learning]).toEqual(['receipt 1', null]);
});

test('through any faults and restarts, the payments made are exactly those that a person was shown', async () => {
  const faults = fc.array(fc.constantFrom('none', 'request lost', 'reply lost', 'too many requests'), {
    maxLength: 30,
    size: 'max',
  });
  const steps = fc.array(fc.constantFrom('pay', 'learn', 'restart'), { maxLength: 15, size: 'max' });
  const property = fc.asyncProperty(faults, steps, async (planned, plan) => {
    const remaining = [...planned];
    const world = createWorld(remaining);
    const [shown, sent] = [[], []];
    let payOnce = world.start();
    const send = (key) =>
      world.send(key).catch((error) => (error.lost && sent.push(key), Promise.reject(error)));
    async function show(outcome) {
      if (outcome?.state === 'done') shown.push(outcome.key);
      if (outcome && outcome.state !== 'unknown') await payOnce.acknowledge(outcome.key);
    }
    for (const step of plan) {
      if (step === 'restart') payOnce = world.start();
      else await show(await (step === 'pay' ? payOnce.pay('lunch', send) : payOnce.learn()));
      expect(world.paid.length - shown.length).toBeLessThanOrEqual(1);
    }
    remaining.length = 0;
    await show(await payOnce.learn());
    // Requests that seemed lost may only have been slow.
    sent.forEach(world.arrive);
    expect([shown, world.saved]).toEqual([world.paid, null]);
  });
  await fc.assert(property, { seed: 20270301, numRuns: 500 });
});
