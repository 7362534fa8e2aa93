import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createDatabase } from './postgres';

const CLI = fileURLToPath(new URL('../../src/modes/cli.ts', import.meta.url));
const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'wallet-test-'));

/** Settings for a test backend with an empty database of its own: on PostgreSQL when there is one, else embedded. */
export async function testEnvironment(overrides = {}) {
  return {
    PORT: '0',
    HOST: '127.0.0.1',
    DATA_DIR: overrides.DATA_DIR ?? scratchFolder(),
    DATABASE_URL: overrides.DATABASE_URL ?? (process.env.TEST_POSTGRES_URL ? await createDatabase() : ''),
    DEMO_SAMPLE: 'false',
    RATE_LIMIT_PER_MINUTE: '100000000',
    ...overrides,
  };
}

/** The same with a copy of the migrated database that with-template.ts made, which starts much sooner. */
export async function migratedEnvironment(overrides = {}) {
  const { TEST_POSTGRES_URL, TEST_TEMPLATE_DATA_DIR, TEST_TEMPLATE_DATABASE_URL } = process.env;
  const DATA_DIR = scratchFolder();
  cpSync(TEST_TEMPLATE_DATA_DIR, DATA_DIR, { recursive: true });
  const DATABASE_URL = TEST_POSTGRES_URL
    ? await createDatabase(TEST_POSTGRES_URL, TEST_TEMPLATE_DATABASE_URL)
    : '';
  return testEnvironment({ DATA_DIR, DATABASE_URL, ...overrides });
}

/** Runs `school-wallet <command>` from source, or the built file in `env.BUILT_CLI`, and waits until it names its address. */
export async function spawnBackend(env, command = 'demo') {
  const program = env.BUILT_CLI ? [env.BUILT_CLI] : ['--import', 'tsx', CLI];
  const child = spawn(process.execPath, [...program, command], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const address = /running at (http:\S+)/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(([code]) =>
      reject(Object.assign(new Error(`The backend exited with ${code}: ${output}`), { code })),
    );
  });
  const end = async (signal) => {
    child.kill(signal);
    return (await exited)[0];
  };
  return {
    url,
    pid: child.pid,
    output: () => output,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}

/** Several processes on one database and one secret. More than one needs PostgreSQL. */
export async function spawnBackends(count, overrides = {}) {
  const env = await testEnvironment(overrides);
  const backends = await Promise.all(Array.from({ length: count }, () => spawnBackend(env)));
  return {
    env,
    backends,
    urls: backends.map((backend) => backend.url),
    async stop() {
      await Promise.all(backends.map((backend) => backend.kill()));
      rmSync(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
