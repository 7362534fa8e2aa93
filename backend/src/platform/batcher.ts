import { setImmediate } from 'node:timers/promises';

/** How long items wait for company while a lane is free. */
const LONGEST_WAIT_MS = 20;

interface Waiting<Item, Result> {
  item: Item;
  group: string | undefined;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatchOptions<Item, Result> {
  /** Answers in the order of its items. */
  run(items: Item[]): Promise<Result[]>;
  /** How many batches may run at once. */
  lanes: number;
  maxSize: number;
  /** Names items that would get in each other's way in two batches. They run in one, or in turn. */
  groupOf?(item: Item): string;
  /** Whether the members of a batch that failed this way are tried again, each alone. */
  retryAlone?(error: unknown): boolean;
}

let turnEnding: Promise<void> | undefined;

/** Resolves, for all who ask at once, when this turn of the event loop has read every request that has arrived. */
export function endOfTurn(): Promise<void> {
  return (turnEnding ??= setImmediate().then(() => (turnEnding = undefined)));
}

/**
 * Gathers items into batches. An item that arrives while nothing is running starts at once. Others wait for a free
 * lane, and for a moment for more to join them.
 */
export function createBatcher<Item, Result>(
  options: BatchOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  type Batch = Waiting<Item, Result>[];
  let queue: Batch = [];
  const groupsRunning = new Set<string | undefined>();
  let busyLanes = 0;
  let itemsRunning = 0;
  let dispatchDue = false;
  let waitTimer: NodeJS.Timeout | undefined;

  async function settle(batch: Batch, mayRetry: boolean): Promise<void> {
    try {
      const results = await options.run(batch.map((waiting) => waiting.item));
      batch.forEach((waiting, index) => waiting.resolve(results[index] as Result));
    } catch (error) {
      if (mayRetry && options.retryAlone?.(error))
        for (const waiting of batch) await settle([waiting], false);
      else batch.forEach((waiting) => waiting.reject(error));
    }
  }

  /** The oldest items, and the rest of their groups. An even share keeps every lane at work. */
  function takeBatch(): Batch {
    const share = Math.ceil((itemsRunning + queue.length) / options.lanes);
    const [batch, left]: [Batch, Batch] = [[], []];
    const groups = new Set<string | undefined>();
    for (const waiting of queue) {
      const { group } = waiting;
      const hasRoom = batch.length < options.maxSize && (batch.length < share || groups.has(group));
      const joins = hasRoom && !groupsRunning.has(group);
      (joins ? batch : left).push(waiting);
      if (joins && group !== undefined) groups.add(group);
    }
    groups.forEach((group) => groupsRunning.add(group));
    queue = left;
    return batch;
  }

  async function runInLane(batch: Batch): Promise<void> {
    busyLanes += 1;
    itemsRunning += batch.length;
    await settle(batch, true);
    busyLanes -= 1;
    itemsRunning -= batch.length;
    batch.forEach(({ group }) => groupsRunning.delete(group));
    dispatch();
  }

  function dispatch({ waitIsOver = false } = {}): void {
    while (busyLanes < options.lanes && queue.length > 0) {
      // Each batch has a fixed cost, so one that would be smaller than those running waits to grow.
      if (!waitIsOver && queue.length * busyLanes < itemsRunning) {
        waitTimer ??= setTimeout(dispatch, LONGEST_WAIT_MS, { waitIsOver: true });
        return;
      }
      clearTimeout(waitTimer);
      waitTimer = undefined;
      const batch = takeBatch();
      if (batch.length === 0) return;
      void runInLane(batch);
    }
  }

  async function dispatchAtEndOfTurn(): Promise<void> {
    dispatchDue = true;
    await endOfTurn();
    dispatchDue = false;
    dispatch();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, group: options.groupOf?.(item), resolve, reject });
      if (!dispatchDue) void dispatchAtEndOfTurn();
    });
}

/** Lets callers who ask at the same time share a read by id. It waits for no lock, so one lane is enough. */
export const shareRead = <Result>(read: (ids: string[]) => Promise<Result[]>) =>
  createBatcher({ lanes: 1, maxSize: 50, run: read });
