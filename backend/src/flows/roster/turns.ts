import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_PER_TURN = 50;

/** A loop that pauses often, so that the tills on this process are served during a long roster. */
export async function eachInTurns<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  let count = 0;
  for (const item of items) {
    if (count++ % ITEMS_PER_TURN === 0) await nextTurn();
    visit(item);
  }
}

export async function groupInTurns<Item>(items: Iterable<Item>, keysOf: (item: Item) => string[]) {
  const groups = new Map<string, Item[]>();
  await eachInTurns(items, (item) => {
    for (const key of keysOf(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  });
  return groups;
}
