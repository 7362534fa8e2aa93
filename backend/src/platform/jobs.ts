import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';

const TICK_MS = 1000;
const STOP_WITHIN_MS = 5000;

/**
 * Background work. What is due, and when, is kept in the owner's own table. `run` claims those rows, so any
 * number of processes can run the same job at once.
 */
export interface Job {
  name: string;
  run(context: Context): Promise<void>;
}

/** Runs every job once a second, and never two runs of one job at a time. */
export class JobRunner {
  private readonly workers = new Map<string, () => void>();
  private readonly running = new Map<string, Promise<void>>();
  private ticker?: NodeJS.Timeout;

  start(jobs: readonly Job[], context: Context): void {
    for (const job of jobs) this.workers.set(job.name, this.workerFor(job, context));
    const tick = () => this.workers.forEach((wake) => wake());
    this.ticker = setInterval(tick, TICK_MS);
    tick();
  }

  /** Runs a job now rather than at the next tick. */
  wake(name: string): void {
    this.workers.get(name)?.();
  }

  async stop(): Promise<void> {
    clearInterval(this.ticker);
    this.workers.clear();
    await Promise.race([
      Promise.all(this.running.values()),
      sleep(STOP_WITHIN_MS, undefined, { ref: false }),
    ]);
  }

  /** However often a running job is woken, it runs just once more. */
  private workerFor(job: Job, context: Context): () => void {
    let wanted = false;
    const runWhileWanted = async () => {
      while (wanted && this.workers.has(job.name)) {
        wanted = false;
        await job
          .run(context)
          .catch((err: unknown) => context.log.error({ err, job: job.name }, 'background work failed'));
      }
      this.running.delete(job.name);
    };
    return () => {
      wanted = true;
      if (!this.running.has(job.name)) this.running.set(job.name, runWhileWanted());
    };
  }
}
