import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { isMasked } from '../src/till/display';
import { AMA, KOFI, openCounter, PIN } from './counter';

const REFUND = { type: 'refund', sale: { reference: '2QNFFY9XSF8E', amount: '8.00', studentName: 'Ama' } };
const CANCEL = { type: 'keypad', key: 'Escape' };
let till;

beforeEach(async () => {
  vi.useFakeTimers();
  till = await openCounter();
});
afterEach(() => vi.useRealTimers());

test.each(['\n', '\t', '\n\n'])(
  'a scan ending in %j ends the amount, and a PIN pad may send a burst',
  async (ending) => {
    await till.type('12,50');
    await till.scan(AMA, ending);
    await till.type(`${PIN}\n`, 5);
    expect(await till.charged()).toEqual([[1250, AMA]]);
  },
);

test.each([[[REFUND, CANCEL]], [[REFUND]]])('a scan and a PIN never make a refund (%#)', async (taps) => {
  for (const tap of taps) await till.act(tap);
  await till.scan(AMA, '\n\n');
  await till.type('0005\n');
  expect([till.orders.size, till.entry().kind]).toEqual([0, 'purchase']);
});

test('a click on Refund in the middle of a burst does not hand it the Enter', async () => {
  await till.type(AMA, 8);
  await till.act(REFUND, 4);
  await till.type('\n', 4);
  expect([till.orders.size, till.entry().serial]).toEqual([0, AMA]);
});

test("nor does one between the reader's two Enters", async () => {
  await till.scan(AMA);
  await till.act(REFUND, 20);
  await till.type('\n', 20);
  expect(till.orders.size).toBe(0);
});

test.each([8, 120])(
  'a scan into the amount, at %i ms a key, is the band, and the PIN is no amount',
  async (gapMs) => {
    await till.scan(AMA, '\n', gapMs);
    await till.scan(AMA, '\n', gapMs);
    await till.type(`${PIN}\n${PIN}\n`);
    expect(till.entry()).toMatchObject({ serial: AMA, amount: '', problem: expect.stringContaining('PIN') });
    await till.type(`3\n${PIN}\n`);
    expect(await till.charged()).toEqual([[300, AMA]]);
  },
);

test.each(['00191', '00000000191'])(
  'the misread %s is no amount, and drops the band before it',
  async (misread) => {
    await till.scan(misread);
    expect(till.entry().amount).toBe('');
    await till.type('5\n');
    await till.scan(KOFI);
    await till.scan(misread);
    await till.type(`${PIN}\n`);
    expect([till.orders.size, till.entry().amount]).toEqual([0, '5']);
  },
);

test('a scan in the middle of an amount does not leave half of it to be charged', async () => {
  await till.type('1');
  await till.scan(AMA);
  await till.type(`2.50\n${PIN}\n`);
  expect([till.orders.size, till.entry().amount]).toEqual([0, '']);
});

test('after a wrong PIN, the same child types only the PIN again', async () => {
  await till.sell('8', AMA, '0000');
  await till.wait(500);
  expect(till.display().headline).toBe('Not paid: GHS 8.00');
  await till.type(`${PIN}\n`);
  expect(await till.charged()).toEqual([[800, AMA]]);
});

test("after a wrong PIN, the next child's scan starts a new sale", async () => {
  await till.sell('8', AMA, '0000');
  await till.wait(500);
  await till.scan(KOFI);
  await till.type(`${PIN}\n3\n${PIN}\n`);
  expect([await till.charged(), till.server.wrongPins]).toEqual([[[300, KOFI]], [AMA]]);
});

test('the result stays when the same band brushes the reader, and gives way to the next sale', async () => {
  await till.sell('8', AMA);
  await till.wait(500);
  await till.scan(AMA, '\n\n');
  expect([till.display().headline, till.entry().serial]).toEqual(['Paid GHS 8.00', '']);
  await till.type('3');
  expect(till.display()).toMatchObject({ headline: 'GHS 3.00', tone: 'quiet' });
  await till.act({ type: 'key', key: 'Backspace' });
  expect(till.display().headline).toBe('Ready');
});

test('a sale begun during "One moment…" keeps every key, and the last result is still shown', async () => {
  await till.sell('8', AMA);
  await till.type('1');
  expect(till.display().headline).toBe('One moment…');
  await till.type('2.50\n');
  expect(till.display()).toMatchObject({ caption: 'The one before', headline: 'Paid GHS 8.00' });
  await till.scan(KOFI);
  await till.type(`${PIN}\n`);
  expect((await till.charged())[1]).toEqual([1250, KOFI]);
});

test('after a cancelled refund by reference, the next keys are a sale', async () => {
  await till.act({ type: 'refund' });
  await till.act(CANCEL);
  await till.sell('4', AMA);
  expect([await till.charged(), till.server.refunds]).toEqual([[[400, AMA]], []]);
});

test.each([
  [['request lost', 'request lost'], 'Paid GHS 8.00', 1],
  [['reply lost', 401, 401], 'Paid GHS 8.00', 1],
  [['reply lost', 429, 429, 429], 'Paid GHS 8.00', 1],
  [Array(3).fill('request lost'), 'Not paid: GHS 8.00', 0],
  [Array(9).fill('request lost'), 'Not paid: GHS 8.00', 0],
])('after %j the till says "%s" by itself', async (faults, headline, charges) => {
  till = await openCounter(faults);
  await till.sell('8', AMA);
  expect([(await till.charged()).length, till.display().headline]).toEqual([charges, headline]);
});

test('a sale finished while the last is unknown is neither sent nor queued', async () => {
  till = await openCounter(Array(6).fill('reply lost'));
  await till.sell('8', AMA);
  await till.sell('3', KOFI);
  expect(await till.charged()).toEqual([[800, AMA]]);
  await till.type('\n');
  expect((await till.charged())[1]).toEqual([300, KOFI]);
});

test.each(['Enter', '9'])('a double tap on Refund does not press the %s that comes under it', async (key) => {
  await till.act(REFUND);
  await till.act({ type: 'keypad', key }, 150);
  expect([till.orders.size, till.entry().amount]).toEqual([0, '8.00']);
  await till.act({ type: 'keypad', key: 'Enter' }, 800);
  expect(till.orders.size).toBe(1);
});

test.each([
  ['3\n', false],
  ['3', false],
  ['3\n', true],
  ['3', true],
])(
  "the next child's %j is never charged as the 20 of one who walked off (scanned: %s)",
  async (typed, hadScanned) => {
    await till.type('20\n');
    if (hadScanned) await till.scan(AMA);
    await till.type(typed);
    await till.scan(KOFI);
    await till.type(`${PIN}\n3\n${PIN}\n`);
    expect(await till.charged()).toEqual([[300, KOFI]]);
  },
);

test('a PIN typed where the amount is due is masked', async () => {
  await till.scan(AMA);
  await till.type(PIN);
  expect(isMasked(till.entry(), 'amount')).toBe(true);
  await till.type('\n12.50');
  expect(isMasked(till.entry(), 'amount')).toBe(false);
});
