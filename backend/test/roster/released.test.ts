import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { read } from './read';

// Each line has a file that 0.1.0 imported, and what `read` gave for it in a checkout of that release.
const recorded = readFileSync(new URL('./read-by-0.1.0.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(recorded)('$about: the same accounts as in 0.1.0', async ({ about, file, ...accounts }) => {
  expect(await read(file)).toMatchObject({ ...accounts, problems: [] });
});
