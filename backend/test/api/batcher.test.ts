import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createBatcher, endOfTurn } from '../../src/platform/batcher';

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => vi.useRealTimers());

function heldBatcher(groupOf) {
  const batches = [];
  const add = createBatcher({
    lanes: 3,
    maxSize: 100,
    groupOf,
    run: (items) => new Promise((resolve) => batches.push({ items, finish: () => resolve(items) })),
  });
  return {
    add,
    batches,
    sizes: () => batches.map(({ items }) => items.length),
    async arrive(count) {
      for (let item = 0; item < count; item += 1) void add(item);
      await endOfTurn();
    },
  };
}

test.each([
  [1, [1]],
  [9, [3, 3, 3]],
  [60, [20, 20, 20]],
  [900, [100, 100, 100]],
])('%i items that arrive together are shared among the lanes', async (count, sizes) => {
  const batcher = heldBatcher();
  await batcher.arrive(count);
  expect(batcher.sizes()).toEqual(sizes);
});

test('a few items wait for more while larger batches run, and go once those have ended', async () => {
  const { arrive, batches, sizes } = heldBatcher();
  await arrive(9);
  batches[0].finish();
  await arrive(2);
  expect(sizes()).toEqual([3, 3, 3]);
  await arrive(1);
  expect(sizes()).toEqual([3, 3, 3, 3]);
  await arrive(1);
  batches.forEach(({ finish }) => finish());
  await endOfTurn();
  expect(sizes()).toEqual([3, 3, 3, 3, 1]);
});

test('a batch that stalls holds up later items only for a moment', async () => {
  const { arrive, batches, sizes } = heldBatcher();
  await arrive(90);
  batches.slice(1).forEach(({ finish }) => finish());
  await arrive(2);
  vi.runAllTimers();
  expect(sizes()).toEqual([30, 30, 30, 2]);
});

test("a group's items share a batch or go in turn, and hold up no others", async () => {
  const { add, batches } = heldBatcher((item) => item[0]);
  const arrive = (...items) => (items.forEach(add), endOfTurn());
  await arrive('a1', 'b1', 'c1', 'c2', 'c3', 'a2');
  await arrive('a3', 'a4', 'd1');
  batches[1].finish();
  await endOfTurn();
  vi.runAllTimers();
  expect(batches.map(({ items }) => items)).toEqual([['a1', 'b1', 'a2'], ['c1', 'c2', 'c3'], ['d1']]);
  batches[0].finish();
  await endOfTurn();
  expect(batches[3].items).toEqual(['a3', 'a4']);
});
