import crypto from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@school-wallet/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pruneLocks } from '../../src/domain/auth/lock';
import { pruneRecoveries } from '../../src/domain/auth/recovery/records';
import { useBackend } from '../support/backend';
import { spyOnBuiltin } from '../support/builtins';
import { inventedAccount, recoveryOf } from '../support/recovery';

const backend = useBackend();

const repeat = (count, step) => Array(count).fill(step);
const JUMPS = [
  59 * SECOND_MS,
  MINUTE_MS,
  10 * MINUTE_MS - 1,
  15 * MINUTE_MS,
  5 * HOUR_MS,
  DAY_MS,
  200 * DAY_MS,
];
const freshCode = (guesses) => [MINUTE_MS, 'forgot', ...repeat(guesses, 'guess')];

/** A step is a call's name or a jump of the clock. They come in bursts, or the caps would seldom be reached. */
const burst = fc.oneof(
  { weight: 5, arbitrary: fc.nat(6).map(freshCode) },
  { weight: 2, arbitrary: fc.constantFrom(...JUMPS).map((ms) => [ms]) },
  { weight: 2, arbitrary: fc.constantFrom(['forgot'], ['guess'], ['weakGuess'], ['prune']) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 6 }).map((count) => repeat(count, 'logIn')) },
);
const patientGuesser = repeat(11, [...freshCode(5), ...freshCode(5), 20 * DAY_MS, 'prune']);

const CALLS = {
  forgot: (recovery) => recovery.forgot(),
  guess: (recovery) => recovery.reset('123456'),
  weakGuess: (recovery) => recovery.reset('123456', 'password1'),
  logIn: (recovery) => recovery.logIn('wrong-password-1'),
};

const mostWithin = (ms, instants) =>
  Math.max(0, ...instants.map((from) => instants.filter((at) => at >= from && at < from + ms).length));

test('a real and an invented ID answer alike, and neither passes a cap', async () => {
  // Every code is 500000, so that no guess is right by luck.
  const { randomInt } = crypto;
  spyOnBuiltin(crypto, 'randomInt').mockImplementation((...range) =>
    range[0] === 1_000_000 ? 500_000 : randomInt(...range),
  );
  const { wards } = await backend.school({ wards: 20 });
  const seen = new Set();
  let mostInAYear = 0;

  async function play(bursts) {
    const ward = wards.pop() ?? (await backend.school()).ward;
    const pair = [ward, inventedAccount()].map((person) => recoveryOf(backend.url, person));
    const [sends, guesses] = [[], []];

    for (const step of bursts.flat()) {
      if (typeof step === 'number') backend.advance(step);
      if (step === 'prune')
        await Promise.all([pruneRecoveries(backend.context), pruneLocks(backend.context)]);
      if (!(step in CALLS)) continue;
      const [real, invented] = await Promise.all(pair.map(CALLS[step]));
      expect([invented.status, invented.body]).toEqual([real.status, real.body]);
      seen.add(real.code ?? 'sent');

      const now = Date.parse(backend.now());
      if (real.status === 200) sends.push({ at: now, guesses: 0 });
      if (real.code !== 'invalid_code') continue;
      guesses.push(now);
      expect(++sends.at(-1).guesses).toBeLessThanOrEqual(5);
      expect(now - sends.at(-1).at).toBeLessThan(10 * MINUTE_MS);
    }

    const sentAt = sends.map(({ at }) => at);
    expect(mostWithin(MINUTE_MS, sentAt)).toBeLessThanOrEqual(1);
    expect(mostWithin(DAY_MS, sentAt)).toBeLessThanOrEqual(5);
    expect(mostWithin(DAY_MS, guesses)).toBeLessThanOrEqual(10);
    mostInAYear = Math.max(mostInAYear, mostWithin(365 * DAY_MS, guesses));
  }

  await fc.assert(fc.asyncProperty(fc.array(burst, { minLength: 12, maxLength: 24 }), play), {
    seed: 4217,
    numRuns: 14,
    examples: [[patientGuesser]],
    endOnFailure: true,
  });
  expect(mostInAYear).toBe(100);
  expect([...seen].sort()).toEqual([
    'code_expired',
    'invalid_code',
    'invalid_credentials',
    'locked',
    'sent',
    'too_many_codes',
    'too_many_tries',
    'too_soon',
    'weak_password',
  ]);
});
