import { afterAll, beforeAll, expect, test } from 'vitest';
import { providersFrom } from './connect';
import { startSimulators } from './simulators';

// Building a client calls nobody, so the real addresses below are only ever read as text.
let production, sandbox;
beforeAll(async () => {
  [production, sandbox] = await Promise.all([startSimulators(), startSimulators({ sandbox: true })]);
});
afterAll(() => Promise.all([production.close(), sandbox.close()]));

function problemsOf(variables, mode) {
  try {
    providersFrom(variables, mode);
    return [];
  } catch (error) {
    return error.problems;
  }
}

test('a network without credentials is absent', () => {
  expect(providersFrom({ MTN_API_KEY: ' ', TELECEL_URL: '' }, 'live')).toEqual({});
  expect(Object.keys(providersFrom(production.telecel.env, 'live'))).toEqual(['telecel']);
  expect(Object.keys(providersFrom(sandbox.env, 'demo'))).toEqual(['mtn', 'telecel', 'airteltigo']);
});

test('each network has its own query rate', () => {
  const ratesWith = (variables) =>
    Object.values(providersFrom({ ...production.env, ...variables }, 'live')).map(
      (provider) => provider.queriesPerSecond,
    );
  expect(ratesWith({})).toEqual([10, 5, 3]);
  expect(
    ratesWith({
      MTN_QUERIES_PER_SECOND: '150',
      TELECEL_QUERIES_PER_SECOND: '1',
      AIRTELTIGO_QUERIES_PER_SECOND: '8',
    }),
  ).toEqual([150, 1, 8]);
});

test('half-given credentials name everything that is missing', () => {
  const variables = { ...production.env, MTN_API_KEY: '', MTN_URL: undefined, AIRTELTIGO_CLIENT_ID: '' };
  expect(problemsOf(variables, 'live')).toEqual([
    'MTN_URL is missing',
    'MTN_API_KEY is missing',
    'AIRTELTIGO_CLIENT_ID is missing',
  ]);
});

test.each([
  ['MTN_ENVIRONMENT', 'sandbox'],
  ['MTN_URL', 'https://SANDBOX.momodeveloper.mtn.com'],
  ['TELECEL_ENVIRONMENT', 'sandbox'],
  ['TELECEL_URL', 'https://openapi.m-pesa.com/sandbox/ipg/v2/vodafoneGHA/'],
  ['TELECEL_SHORT_CODE', '000000'],
  ['AIRTELTIGO_ENVIRONMENT', 'sandbox'],
  ['AIRTELTIGO_URL', 'https://sandbox.network.example/v1.2/mm'],
])('live mode refuses %s=%s', (name, value) => {
  expect(problemsOf({ ...production.env, [name]: value }, 'live')).toEqual([
    expect.stringMatching(`^${name} .*live mode refuses a sandbox`),
  ]);
});

test.each([
  ['MTN_ENVIRONMENT', 'production'],
  ['MTN_URL', 'https://Proxy.momoapi.mtn.com/'],
  ['TELECEL_URL', 'https://openapi.m-pesa.com:443/openapi/ipg/v2/vodafoneGHA/'],
  ['AIRTELTIGO_ENVIRONMENT', 'production'],
])('demo mode refuses %s=%s', (name, value) => {
  expect(problemsOf({ ...sandbox.env, [name]: value }, 'demo')).toEqual([
    expect.stringMatching(`^${name} .*demo mode refuses production`),
  ]);
});

test.each([
  ['MTN_URL', 'http://network.example', 'https'],
  ['MTN_URL', 'http://localhost.network.example', 'https'],
  ['MTN_URL', 'network.example', 'address'],
  ['MTN_URL', 'https://user:hidden@network.example', 'user name'],
  ['MTN_API_KEY', 'hidden\nkey', 'ASCII'],
  ['TELECEL_PUBLIC_KEY', 'hidden', 'RSA public key'],
  ['MTN_QUERIES_PER_SECOND', '-5', 'whole number'],
  ['TELECEL_SESSION_MINUTES', '1e3', 'whole number'],
])('%s=%j is explained without being quoted', (name, value, cause) => {
  const problems = problemsOf({ ...production.env, [name]: value }, 'live');
  expect(problems).toEqual([expect.stringMatching(`^${name} .*${cause}`)]);
  expect(problems[0]).not.toContain(value);
});
