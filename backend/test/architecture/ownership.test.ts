import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { MIGRATIONS } from '../../src/platform/database/migrations';

const SOURCE = join(import.meta.dirname, '../../src');
const files = readdirSync(SOURCE, { recursive: true })
  .filter((path) => path.endsWith('.ts') && !path.includes('migrations'))
  .map((path) => ({ path, text: readFileSync(join(SOURCE, path), 'utf8') }));
const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

/** A table belongs to the folder whose tables.ts gives its type. */
const declared = files
  .filter(({ path }) => path.endsWith('tables.ts'))
  .flatMap(({ path, text }) => {
    const [, indent] = /^( *)(?:export )?(?:interface|type) \w*Tables\b/m.exec(text);
    const [, members] = new RegExp(`Tables (?:= )?\\{\\n(.*?)\\n${indent}\\}`, 's').exec(text);
    return namesIn(members, new RegExp(`^${indent}  (\\w+):`, 'gm')).map((table) => [table, dirname(path)]);
  });
const owners = new Map(declared);

const WRITES = [
  /\.(?:insertInto|updateTable|deleteFrom|mergeInto)\(\s*['"`](\w+)/g,
  /\b(?:insert\s+into|update|delete\s+from|merge\s+into|truncate)\s+(?:only\s+|table\s+)?"?(\w+)/gi,
];
const writes = files.flatMap(({ path, text }) =>
  WRITES.flatMap((pattern) => namesIn(text, pattern))
    .filter((table) => owners.has(table))
    .map((table) => ({ table, path })),
);

test('every table has exactly one owner', () => {
  const scripts = [...Object.values(MIGRATIONS), ...files.map(({ text }) => text)].join('\n');
  expect(declared.map(([table]) => table).sort()).toEqual(namesIn(scripts, /^create table (\w+)/gm).sort());
});

test('a table is written only from its owner’s folder', () => {
  expect(writes.filter(({ table, path }) => !path.startsWith(`${owners.get(table)}/`))).toEqual([]);
  // If the patterns missed a way of writing, some table would seem to have no writer.
  expect(new Set(writes.map(({ table }) => table))).toEqual(new Set(owners.keys()));
});

test('docs/architecture.md names the same owners', () => {
  const page = readFileSync(join(SOURCE, '../../docs/architecture.md'), 'utf8');
  const section = page.split('## Who owns each table')[1].split('\n## ')[0];
  const documented = [...section.matchAll(/^\| `([\w/]+)` \|([^|]*)\|/gm)].flatMap(([, folder, tables]) =>
    namesIn(tables, /`(\w+)`/g).map((table) => [table, folder]),
  );
  expect(new Map(documented)).toEqual(owners);
});
