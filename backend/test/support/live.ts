import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { freePorts } from './ports';
import { createDatabase } from './postgres';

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
