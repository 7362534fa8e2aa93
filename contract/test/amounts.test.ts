import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, MAX_AMOUNT_MINOR, parseAmount, toDecimal } from '../src';

test.each([
  ['19.99', 1999],
  ['8.20', 820],
  ['4.35', 435],
  ['1.15', 115],
  ['12.50', 1250],
  ['12,50', 1250],
  ['12,5', 1250],
  ['GHS 12.5', 1250],
  ['₵12.50', 1250],
  ['GH₵ 12.50', 1250],
  [' 12.50 cedis ', 1250],
  ['1,250', 125_000],
  ['1,250.00', 125_000],
  ['1 250', 125_000],
  ['.5', 50],
  ['7.', 700],
  ['0', 0],
  ['1,000,000', MAX_AMOUNT_MINOR],
])('%j is %i pesewas', (typed, minor) => {
  expect(parseAmount(typed)).toEqual({ ok: true, minor });
});

test.each([
  ['1.234', 'two digits after the point'],
  ['1e3', 'in figures'],
  ['-5', 'negative'],
  ['', 'Enter an amount.'],
  ['.', 'in figures'],
  ['0,500', 'in figures'],
  ['1,25,0', 'in figures'],
  ['1.250,00', 'in figures'],
  ['12 50', 'in figures'],
  ['1000000.01', 'at most GHS 1,000,000.00'],
  ['9'.repeat(400), 'at most'],
])('%j gets a message', (typed, message) => {
  expect(parseAmount(typed)).toEqual({ ok: false, message: expect.stringContaining(message) });
});

test('amounts are written with two decimals', () => {
  expect([5, 1999, 150_000].map(toDecimal)).toEqual(['0.05', '19.99', '1500.00']);
  expect([0, 150_000, -123_456].map(formatMoney)).toEqual(['GHS 0.00', 'GHS 1,500.00', 'GHS -1,234.56']);
});

test('whatever we write reads back as the same amount', () => {
  const roundTrips = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }), (minor) => {
    expect([toDecimal(minor), formatMoney(minor)].map((text) => parseAmount(text).minor)).toEqual([
      minor,
      minor,
    ]);
  });
  fc.assert(roundTrips, { seed: 1, numRuns: 500 });
});
