const WORTH_A_LANE = 12;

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

/** Runs together whatever arrived while the lanes were busy. An item that finds them all idle waits for no company. */
export function createBatcher<Item, Result>(
  options: BatchOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let busyLanes = 0;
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

  // A batch has a fixed cost, so a further lane opens only for one worth that cost.
  const laneWanted = () => busyLanes < options.lanes && queue.length > (busyLanes === 0 ? 0 : WORTH_A_LANE);

  function dispatch(): void {
    dispatchDue = false;
    while (laneWanted()) {
      busyLanes += 1;
      void settle(queue.splice(0, options.maxSize), true).then(() => {
        busyLanes -= 1;
        dispatch();
      });
    }
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (dispatchDue || !laneWanted()) return;
      // Deferred to the end of this turn of the event loop, which gathers the requests that were read with it.
      dispatchDue = true;
      setImmediate(dispatch);
    });
}
