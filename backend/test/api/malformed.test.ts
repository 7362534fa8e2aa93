import { beforeAll, expect, test } from 'vitest';
import { useBackend } from '../support/backend';
import { documentedRoutes, endpointOf, EXAMPLES } from '../support/examples';
import { exampleSchool } from './scene';

const backend = useBackend();

const raw = (text) => Buffer.from(text);
const WRONG_FOR = {
  string: [7, true, ['x'], { a: 1 }, 'nul\0byte', '\ud83d', 'x'.repeat(20_000)],
  integer: ['7', 1.5, -1, 2 ** 53, 1e300, true, [1]],
  boolean: ['true', 0, {}],
  array: ['x', [null], [['x']], ['nul\0byte'], Array(5000).fill('x')],
};
const WRONG_IN_URL = [
  '\0',
  "'; --",
  '-1',
  '1e999',
  '9'.repeat(40),
  '0000-00-00',
  '9999-12-31',
  'x'.repeat(3000),
  '😀',
];
const WRONG_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"a":1}}',
  `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
].map(raw);

/** The example with one thing wrong, for every parameter and field that the OpenAPI document gives the route. */
function* malformed(operation, input) {
  for (const { name, in: place } of operation.parameters ?? []) {
    const part = place === 'path' ? 'params' : 'query';
    for (const value of WRONG_IN_URL) yield { ...input, [part]: { ...input[part], [name]: value } };
  }
  const properties = operation.requestBody?.content['application/json']?.schema.properties ?? {};
  for (const [name, schema] of Object.entries(properties)) {
    // Beside a right password, a device key is not looked at.
    const rest = name === 'device_key' ? { ...input.body, password: undefined } : input.body;
    for (const value of WRONG_FOR[schema.type ?? schema.anyOf[0].type])
      yield { ...input, body: { ...rest, [name]: value } };
  }
  if (input.body !== undefined) yield* withWrongBodies(input);
}

function* withWrongBodies(input) {
  for (const body of WRONG_BODIES) yield { ...input, body };
  yield { ...input, body: raw('a=1'), headers: { 'content-type': 'application/x-www-form-urlencoded' } };
}

/** A route that takes no input can still be sent a query, a body or a key that it never asked for. */
function* uncalledFor({ method }, input) {
  for (const value of WRONG_IN_URL) yield { ...input, query: { cursor: value, [value]: '' } };
  if (method === 'GET') return;
  yield { ...input, key: 'k'.repeat(3000) };
  yield* withWrongBodies(input);
}

let school, operations;
beforeAll(async () => {
  [school, operations] = [await exampleSchool(backend), await documentedRoutes(backend.url)];
});

const balances = () => backend.sql`select id, balance_minor from wallets where balance_minor > 0 order by id`;

test.each(Object.keys(EXAMPLES))(
  '%s meets malformed input with no 5xx and no change of balance',
  async (route) => {
    const { as, ...input } = await EXAMPLES[route](school);
    const before = await balances();
    const attempts = [...malformed(operations.get(route), input)];
    if (attempts.length === 0) attempts.push(...uncalledFor(endpointOf(route), input));
    for (const attempt of attempts) {
      const { status } = await as.call(endpointOf(route), attempt);
      expect(status, JSON.stringify(attempt).slice(0, 300)).toBeLessThan(500);
    }
    expect(await balances()).toEqual(before);
    await backend.sql`delete from login_guards`;
  },
);

test('an oversized body, amount or idempotency key is refused with its limit', async () => {
  const transfer = async (input) =>
    (await school.guardian.call(endpointOf('POST /transfers'), input)).body.error;
  const { body } = EXAMPLES['POST /transfers'](school);
  expect(await transfer({ body: { ...body, note: 'x'.repeat(70_000) } })).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('64 kB'),
  });
  expect((await transfer({ body: { ...body, amount_minor: 100_000_001 } })).message).toContain(
    'GHS 1,000,000.00',
  );
  expect((await transfer({ body, key: 'k'.repeat(201) })).message).toContain('200');
});
