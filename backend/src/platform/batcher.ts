import { setImmediate } from 'node:timers/promises';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatchOptions<Item, Result> {
  /** Answers in the order of its items. */
  run(items: Item[]): Promise<Result[]>;
  /** How many batches may run at once. */
  lanes: number;
  maxSize: number;
  /** Whether the members of a batch that failed this way are tried again, each alone. */
  retryAlone?(error: unknown): boolean;
}

let turnEnding: Promise<void> | undefined;

/** Resolves, for all who ask at once, when this turn of the event loop has read every request that has arrived. */
export function endOfTurn(): Promise<void> {
  return (turnEnding ??= setImmediate().then(() => (turnEnding = undefined)));
}

/**
 * Gathers items into batches. An item that arrives while nothing is running starts at once. Those that arrive
 * while a batch is running wait, and then run together.
 */
export function createBatcher<Item, Result>(
  options: BatchOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let busyLanes = 0;
  let itemsRunning = 0;
  let dispatchDue = false;

  async function settle(batch: Waiting<Item, Result>[], mayRetry: boolean): Promise<void> {
    try {
      const results = await options.run(batch.map((waiting) => waiting.item));
      batch.forEach((waiting, index) => waiting.resolve(results[index] as Result));
    } catch (error) {
      if (mayRetry && options.retryAlone?.(error))
        for (const waiting of batch) await settle([waiting], false);
      else batch.forEach((waiting) => waiting.reject(error));
    }
  }

  // Each batch has a fixed cost, so another starts beside those running only when it would be as large as they are.
  const laneWanted = () =>
    busyLanes < options.lanes && queue.length > 0 && queue.length * busyLanes >= itemsRunning;

  function dispatch(): void {
    dispatchDue = false;
    while (laneWanted()) {
      // An even share keeps every lane at work. One large batch would leave the others idle.
      const share = Math.ceil((itemsRunning + queue.length) / options.lanes);
      const batch = queue.splice(0, Math.min(share, options.maxSize));
      busyLanes += 1;
      itemsRunning += batch.length;
      void settle(batch, true).then(() => {
        itemsRunning -= batch.length;
        busyLanes -= 1;
        dispatch();
      });
    }
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (dispatchDue || !laneWanted()) return;
      dispatchDue = true;
      void endOfTurn().then(dispatch);
    });
}

/** For a read that every Home makes about its user: requests that arrive together share its statements. */
export const shareRead = <Result>(read: (userIds: string[]) => Promise<Result[]>) =>
  createBatcher({ lanes: 1, maxSize: 50, run: read });
