import { expect, test } from 'vitest';
import { createBatcher, endOfTurn } from '../../src/platform/batcher';

function heldBatcher() {
  const batches = [];
  const add = createBatcher({
    lanes: 3,
    maxSize: 100,
    run: (items) => new Promise((resolve) => batches.push({ items, finish: () => resolve(items) })),
  });
  return {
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
