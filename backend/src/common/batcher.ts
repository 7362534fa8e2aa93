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

/** Runs together whatever arrived while the lanes were busy. An item that finds a free lane waits for no company. */
export function createBatcher<Item, Result>(
  options: BatchOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let busyLanes = 0;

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

  async function drain(): Promise<void> {
    busyLanes += 1;
    while (queue.length > 0) await settle(queue.splice(0, options.maxSize), true);
    busyLanes -= 1;
  }

  const startLane = () => {
    if (busyLanes < options.lanes) void drain();
  };

  return (item) =>
    new Promise((resolve, reject) => {
      // Deferred to the end of this turn of the event loop, which gathers the requests that were read with it.
      if (queue.push({ item, resolve, reject }) === 1) setImmediate(startLane);
    });
}
