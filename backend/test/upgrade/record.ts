// Records what a release stores, for upgrade.test.ts. Give it a checkout of the release with its packages installed:
//
//   npm run test:record-release -- <checkout>
//
// It plays story.ts through that release's API on a throwaway PostgreSQL, and writes releases/<version>/.
// Every person, password and key in a recording is invented. A recording is never edited or made again.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { postgresProgram, query, startPostgres } from '../support/postgres';
import { scratchFolder } from '../support/process';
import { readEverything } from './reads';
import { playStory } from './story';

/** Longer than the pause between two looks for background work. */
const SETTLE_MS = 2500;

if (!process.argv[2]) throw new Error('Give the path of a checkout of the release.');
const checkout = resolve(process.argv[2]);
const run = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' });

/** Found by name, since each release lays its files out in its own way. */
async function fromRelease(name, folder) {
  const declaration = `^export (async function|function|const|class) ${name}[ (]`;
  const file = run('git', '-C', checkout, 'grep', '-lE', declaration, '--', folder).trim();
  return (await import(pathToFileURL(join(checkout, file)).href))[name];
}

const release = {};
for (const name of ['startDemo', 'readSettings', 'demoSettings', 'DemoClock'])
  release[name] = await fromRelease(name, 'backend/src');
for (const name of ['createClient', 'createSchool', 'userAt', 'supportOf', 'recoveryOf', 'PIN'])
  release[name] = await fromRelease(name, 'backend/test');

let now = '2026-01-01T00:00:00.000Z';
release.DemoClock.prototype.now = () => now;

/** Moves the clock, and lets background work finish on both sides of the move. */
async function at(instant) {
  await sleep(SETTLE_MS);
  now = new Date(instant).toISOString();
  await sleep(SETTLE_MS);
}

async function withBackend(settings, work) {
  const DATA_DIR = scratchFolder();
  const backend = await release.startDemo(
    release.readSettings(release.demoSettings, { PORT: '0', DEMO_SAMPLE: 'false', DATA_DIR, ...settings }),
  );
  try {
    return await work(backend, (path) => readFileSync(join(DATA_DIR, path), 'utf8'));
  } finally {
    await backend.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
}

async function requireRowsInEveryTable(url) {
  for (const { tablename } of await query(
    url,
    `select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const rows = await query(url, `select from ${tablename} limit 1`);
    if (rows.length === 0) throw new Error(`The story leaves ${tablename} empty. Add to story.ts.`);
  }
}

/** Plain statements that any client can run: psql's own commands and pg_dump's comments are left out. */
function dump(url) {
  const options = ['--no-owner', '--column-inserts', '--rows-per-insert=1000'];
  return run(postgresProgram('pg_dump'), ...options, url)
    .replace(/^(--|\\(un)?restrict ).*\n/gm, '')
    .replace(/;\n{3,}/g, ';\n\n')
    .trim();
}

const postgres = await startPostgres({ fsync: 'off', timezone: 'UTC' });
try {
  const { answers, ...facts } = await withBackend({ DATABASE_URL: postgres.url }, async (backend, read) => {
    const story = await playStory({ ...release, backend, at });
    await sleep(SETTLE_MS);
    const clientOf = (name) => release.createClient(backend.url, story.tokens[name]);
    return { now, secret: read('secret'), ...story, answers: await readEverything(story, clientOf) };
  });
  facts.embeddedFormat = await withBackend({}, (_, read) => read('database/PG_VERSION').trim());
  await requireRowsInEveryTable(postgres.url);

  const { version } = JSON.parse(readFileSync(join(checkout, 'package.json'), 'utf8'));
  const commit = run('git', '-C', checkout, 'rev-parse', '--short', 'HEAD').trim();
  const heading = `-- What release ${version} (commit ${commit}) stored. Everything in it is invented. Do not edit.`;
  const folder = join(import.meta.dirname, 'releases', version);
  mkdirSync(folder);
  writeFileSync(join(folder, 'database.sql'), `${heading}\n\n${dump(postgres.url)}\n`);
  writeFileSync(join(folder, 'answers.jsonl'), answers.map((each) => `${JSON.stringify(each)}\n`).join(''));
  writeFileSync(join(folder, 'facts.json'), JSON.stringify(facts));
  run('npx', 'prettier', '--write', join(folder, 'facts.json'));
  console.log(`Recorded ${answers.length} answers in ${folder}`);
} finally {
  await postgres.remove();
}
