import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { useBackend } from '../support/backend';
import { endpointOf, EXAMPLES } from '../support/examples';
import { exampleSchool } from './scene';

const backend = useBackend();
let school;

async function callExample(route) {
  const { as, ...input } = await EXAMPLES[route](school);
  return as.ok(endpointOf(route), input);
}

// Every call is made once, so that its statements are prepared before the tables change under them.
beforeAll(async () => {
  school = await exampleSchool(backend);
  for (const route of Object.keys(EXAMPLES)) await callExample(route);
  for (const { tablename } of await backend.sql`select tablename from pg_tables where schemaname = 'public'`)
    await backend.sql`alter table ${sql.id(tablename)} add column added_later text not null default 'private'`;
  school = await exampleSchool(backend);
});

test.each(Object.keys(EXAMPLES))(
  'after a migration adds a column to every table, %s still works and does not show it',
  async (route) => {
    const body = await callExample(route);
    expect(JSON.stringify(body ?? null)).not.toContain('added_later');
  },
);
