import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Log } from './log';

const TICK_MS = 1000;

/**
 * Background work. pg-boss runs on the database's time and ours can be moved, so a job carries no payload and no
 * due time: both live in our own tables, and `run` claims whatever is due.
 */
export interface Job<Context> {
  name: string;
  isDue(context: Context): Promise<boolean>;
  run(context: Context): Promise<void>;
}

/** One process at a time, because two that create the same queues at once deadlock. */
async function createQueues(pool: pg.Pool, names: readonly string[]): Promise<void> {
  const client = await pool.connect();
  const db = { executeSql: (text: string, values: unknown[]) => client.query(text, values) };
  const installer = new PgBoss({ db, schedule: false, supervise: false });
  try {
    await client.query(`select pg_advisory_lock(hashtext('job queues'))`);
    await installer.start();
    // "short" keeps at most one waiting, however many processes ask.
    for (const name of names) await installer.createQueue(name, { name, policy: 'short', retryLimit: 0 });
    await client.query('select pg_advisory_unlock_all()');
  } finally {
    await installer.stop({ graceful: false });
    client.release();
  }
}

export class JobRunner {
  private readonly boss: PgBoss;
  private readonly workerIds = new Map<string, string>();
  private readonly stopping = new AbortController();
  private ticking: Promise<void> | undefined;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Log,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      schedule: false,
      archiveCompletedAfterSeconds: 60,
      deleteAfterMinutes: 10,
    });
    this.boss.on('error', this.report);
  }

  async start<Context>(jobs: readonly Job<Context>[], context: Context): Promise<void> {
    await createQueues(
      this.pool,
      jobs.map((job) => job.name),
    );
    await this.boss.start();
    for (const job of jobs) {
      const work = () => job.run(context).catch(this.report);
      this.workerIds.set(job.name, await this.boss.work(job.name, { pollingIntervalSeconds: 30 }, work));
    }
    this.ticking = this.tick(jobs, context);
  }

  /** Runs a job now rather than at the next tick. */
  wake(name: string): void {
    const workerId = this.workerIds.get(name);
    if (workerId === undefined || this.stopping.signal.aborted) return;
    this.boss.send(name, {}).then(() => this.boss.notifyWorker(workerId), this.report);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.ticking;
    await this.boss.stop({ graceful: true, timeout: 5000 });
  }

  private async tick<Context>(jobs: readonly Job<Context>[], context: Context): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      try {
        for (const job of jobs) if (await job.isDue(context)) this.wake(job.name);
      } catch (error) {
        this.report(error);
      }
      await sleep(TICK_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private readonly report = (err: unknown) => this.log.error({ err }, 'background work failed');
}
