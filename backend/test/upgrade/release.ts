import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { beforeAll } from 'vitest';
import { useBackend } from '../support/backend';
import { createDatabase, query } from '../support/postgres';
import { scratchFolder } from '../support/process';

const RECORDINGS = join(import.meta.dirname, 'releases');

export const RELEASES = readdirSync(RECORDINGS);

/** 0.1.0 let these two columns into the staff's list of merchants. They were never in the contract. */
const withoutStrayColumns = (name, value) =>
  ['school_id', 'merchant_id'].includes(name) ? undefined : value;

/** Puts a release's data where the release left it, with no help from today's code. Answers the settings. */
async function restore(dump, secret) {
  const DATA_DIR = scratchFolder();
  writeFileSync(join(DATA_DIR, 'secret'), secret);
  if (process.env.TEST_POSTGRES_URL) {
    const DATABASE_URL = await createDatabase();
    await query(DATABASE_URL, dump);
    return { DATA_DIR, DATABASE_URL };
  }
  const embedded = await PGlite.create(join(DATA_DIR, 'database'));
  await embedded.exec(dump);
  await embedded.close();
  return { DATA_DIR, DATABASE_URL: '' };
}

/**
 * Today's backend, started on what a release stored. Its clock stands at the moment of the recording, so the
 * recorded sessions and codes are live whatever the real date is.
 */
export function useRelease(version) {
  const read = (file) => readFileSync(join(RECORDINGS, version, file), 'utf8');
  const facts = JSON.parse(read('facts.json'));
  const answers = read('answers.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line, line.includes('"till_keys"') ? withoutStrayColumns : undefined));
  const settings = {};
  beforeAll(async () => void Object.assign(settings, await restore(read('database.sql'), facts.secret)));
  const backend = useBackend(settings);
  backend.setTime(facts.now);
  return {
    ...facts,
    answers,
    backend,
    settings,
    /** A client that holds the bearer token which the release gave this caller. */
    as: (name) => backend.client(facts.tokens[name]),
  };
}
