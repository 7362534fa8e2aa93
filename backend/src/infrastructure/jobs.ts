import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import { createBatcher } from '../common/batcher';
import type { Log } from './log';

const TICK_MS = 1000;
const STOP_WITHIN_MS = 5000;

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

export class JobRunner<Context> {
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, () => Promise<void>>();
  private readonly stopping = new AbortController();
  private readonly running = new Set<Promise<void>>();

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

  async start(jobs: readonly Job<Context>[], context: Context): Promise<void> {
    await createQueues(
      this.pool,
      jobs.map((job) => job.name),
    );
    await this.boss.start();
    for (const job of jobs) {
      // However many wakings pile up while the job runs, they make one more run.
      const work = createBatcher<void, void>({
        lanes: 1,
        maxSize: Infinity,
        run: () => this.work(job, context).then(() => []),
      });
      this.workers.set(job.name, work);
    }
    this.track(this.tick(jobs, context));
  }

  /** Runs a job now rather than at the next tick. */
  wake(name: string): void {
    const work = this.workers.get(name);
    if (work) this.track(work());
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.race([Promise.all(this.running), sleep(STOP_WITHIN_MS, undefined, { ref: false })]);
    await this.boss.stop({ graceful: false });
  }

  /** Not pg-boss's own worker: that leaves its last query unwatched, so a database outage would end the process. */
  private async work(job: Job<Context>, context: Context): Promise<void> {
    if (this.stopping.signal.aborted) return;
    await this.boss.send(job.name, {});
    for (const { id } of await this.boss.fetch(job.name)) {
      await job.run(context).catch(this.report);
      await this.boss.deleteJob(job.name, id);
    }
  }

  private async tick(jobs: readonly Job<Context>[], context: Context): Promise<void> {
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

  private track(work: Promise<void>): void {
    const done: Promise<void> = work.catch(this.report).finally(() => this.running.delete(done));
    this.running.add(done);
  }

  private readonly report = (err: unknown) => this.log.error({ err }, 'background work failed');
}
