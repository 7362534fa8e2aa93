import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePorts } from './ports';

const run = promisify(execFile);
const DEBIAN_HOME = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name) {
  const newest = existsSync(DEBIAN_HOME) && readdirSync(DEBIAN_HOME).sort((a, b) => b - a)[0];
  return newest ? join(DEBIAN_HOME, newest, 'bin', name) : name;
}

/** PostgreSQL refuses to run as root. */
async function serverUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throwaway server on loopback. `settings` are postgresql.conf values. */
export async function startPostgres(settings = {}) {
  const [folder, [port], user] = [
    mkdtempSync(join(tmpdir(), 'wallet-pg-')),
    await freePorts(1),
    await serverUser(),
  ];
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const program = (name, ...args) => run(postgresProgram(name), args, { ...user, cwd: folder });
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  };
  const options = Object.entries(all)
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');

  await program(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C',
    '--no-sync',
  );
  const start = () => program('pg_ctl', 'start', '-w', '-D', data, '-l', join(folder, 'log'), '-o', options);
  const stop = (mode = 'fast') => program('pg_ctl', 'stop', '-w', '-D', data, '-m', mode);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate').catch(() => undefined);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export async function query(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Answers the URL of a new database on that server: an empty one, or a copy of the one at `templateUrl`. */
export async function createDatabase(serverUrl = process.env.TEST_POSTGRES_URL, templateUrl = undefined) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const template = templateUrl ? new URL(templateUrl).pathname.slice(1) : 'default';
  await query(serverUrl, `create database ${name} template ${template}`);
  return new URL(name, serverUrl).href;
}
