import { formatMoney, parseAmount } from '@school-wallet/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { AMA, ESI, KOFI, openCounter, PIN } from './counter';

const { constantFrom: oneOf, record, constant } = fc;
const step = (name, ...args) => fc.tuple(constant(name), ...args);
const amount = oneOf('8', '12.50', '0,5', '191');
const band = oneOf(AMA, KOFI, ESI);
const fingers = [fc.integer({ min: 10, max: 400 }), oneOf('key', 'keypad')];
const ending = oneOf('\n', '\t', '\n\n');
const click = fc.oneof(
  record({ type: constant('choose'), field: constant('amount') }),
  record({ type: oneOf('key', 'keypad'), key: oneOf('Escape', 'Backspace', 'Enter') }),
  record({ type: constant('refund'), sale: oneOf(undefined, { reference: '2QNFFY9XSF8E', amount: '8.00' }) }),
  record({ type: constant('change_key'), isAsked: fc.boolean() }),
);
const steps = fc.array(
  fc.oneof(
    step('type', oneOf(...'0159.x\n\t'), ...fingers),
    step('type', amount, ...fingers),
    { weight: 2, arbitrary: step('type', oneOf(`${PIN}\n`, `${PIN}\n\n`, PIN, '0012\n'), ...fingers) },
    { weight: 2, arbitrary: step('scan', band, ending, fc.integer({ min: 0, max: 70 })) },
    step('scan', oneOf('00191', '04A1B2C3D4E5F6'), ending),
    step('sell', amount, band),
    step('act', click, fc.nat(300)),
    step('wait', fc.nat(12_000)),
  ),
  { maxLength: 30, size: 'max' },
);
const faults = fc.array(oneOf('none', 'slow', 'request lost', 'reply lost', 401, 429, 503));

test('whatever is charged is the amount on show, to the band last scanned, once', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  let charges = 0;
  const property = fc.asyncProperty(steps, faults, async (plan, planned) => {
    const till = await openCounter(planned);
    for (const [name, ...args] of plan) await till[name](...args);
    const charged = await till.charged();
    till.close();

    for (const charge of till.server.charges) {
      const { amountOnShow, lastScanned } = till.orders.get(charge);
      expect(charge).toMatchObject({ amount_minor: parseAmount(amountOnShow).minor, serial: lastScanned });
      expect(amountOnShow, 'a PIN or a serial was taken for the amount').not.toMatch(
        /^(4821|0012)$|00191|004821/,
      );
    }
    const scanOfEach = till.server.charges.map((charge) => till.orders.get(charge).scans);
    expect(scanOfEach, 'one scan paid twice').toEqual([...new Set(scanOfEach)]);
    expect([...till.orders.values()].filter(({ isScanning }) => isScanning)).toEqual([]);
    expect(till.headlines().filter((headline) => headline.startsWith('Paid'))).toEqual(
      charged.map(([amountMinor]) => `Paid ${formatMoney(amountMinor)}`),
    );
    expect(till.display().open).toBeUndefined();
    charges += charged.length;
  });
  await fc.assert(property, { seed: 191, numRuns: 500 });
  expect(charges).toBeGreaterThan(400);
});
