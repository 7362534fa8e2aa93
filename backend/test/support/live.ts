import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createDemoSchool } from '../../src/modes/demo/schools';
import { openLive } from '../../src/modes/live/database';
import { createContext } from '../../src/platform/context';
import { freePorts } from './ports';
import { createDatabase, postgresProgram } from './postgres';
import { scratchFolder } from './process';

const CLI = fileURLToPath(new URL('../../src/modes/cli.ts', import.meta.url));

/** Live mode's settings for an empty database, with no network and an SMS gateway that is down. */
export async function liveEnvironment(overrides = {}) {
  const [port, closedPort] = await freePorts(2);
  return {
    DATABASE_URL: await createDatabase(),
    SECRET_KEY: randomBytes(32).toString('hex'),
    PORT: `${port}`,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    KANNEL_URL: `http://127.0.0.1:${closedPort}`,
    KANNEL_PASSWORD: 'invented-kannel-password',
    SMS_SENDER: 'SchoolWlt',
    ...overrides,
  };
}

/** Puts an invented school in a live database, and describes it as `POST /demo/schools` would. */
export async function addInventedSchool(env, wards) {
  const { database, ...parts } = await openLive({ ...env, LOG_LEVEL: 'error' });
  return createDemoSchool(createContext({ ...parts, db: database.db }), wards).finally(database.close);
}

export const runPostgresProgram = (name, ...args) =>
  promisify(execFile)(postgresProgram(name), args, { maxBuffer: 1e8 });

/** Dumps a database and restores it into an empty one, as docs/operating.md says. Answers the new one's URL. */
export async function restoredCopyOf(databaseUrl) {
  const [folder, copy] = [scratchFolder(), await createDatabase()];
  const dump = join(folder, 'wallet.dump');
  try {
    await runPostgresProgram('pg_dump', '--format=custom', `--file=${dump}`, databaseUrl);
    await runPostgresProgram('pg_restore', '--no-owner', '--single-transaction', `--dbname=${copy}`, dump);
    return copy;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Runs `school-wallet` to its end with only these settings. `field('Password')` reads a printed value. */
export function runCommand(env, ...args) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', CLI, ...args],
      { env, timeout: 90_000 },
      (error, stdout, stderr) =>
        resolve({
          code: error?.code ?? 0,
          stdout,
          stderr,
          field: (name) => new RegExp(`^${name}: (.+)$`, 'm').exec(stdout)?.[1],
        }),
    );
  });
}
