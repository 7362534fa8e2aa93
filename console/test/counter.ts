import { PayOnce } from '@school-wallet/contract';
import { vi } from 'vitest';
import { displayOf } from '../src/till/display';
import { createRunner } from '../src/till/runner';

export const [AMA, KOFI, ESI] = ['0000000191', 'K7F1Q2B9ZX', '0000004821'];
export const PIN = '4821';

/** Keeps keys as the backend does. Each call takes 300 ms and meets the next of `faults`. */
function createServer(faults) {
  const server = { charges: [], refunds: [], wrongPins: [] };
  const answers = new Map();
  const refusal = (code) => ({ status: 422, body: { status: 422, code, message: code } });
  function decide(body) {
    if (body.reference) server.refunds.push(body);
    else if (![AMA, KOFI, ESI].includes(body.serial)) return refusal('band_not_active');
    else if (body.pin !== PIN) return (server.wrongPins.push(body.serial), refusal('wrong_pin'));
    else server.charges.push(body);
    return { status: 200, body: { reference: 'R' } };
  }
  async function reach(key, firstAnswer) {
    const fault = faults.shift();
    await new Promise((resolve) => setTimeout(resolve, fault === 'slow' ? 4000 : 300));
    if (fault === 'request lost') throw {};
    if (typeof fault === 'number') throw { status: fault, message: 'Turned away.' };
    if (!answers.has(key)) answers.set(key, firstAnswer());
    if (fault === 'reply lost') throw {};
    return answers.get(key);
  }
  server.settle = (key) => reach(key, () => refusal('payment_cancelled'));
  server.send = (key, sent) =>
    reach(key, () => decide(sent)).then(({ status, body }) => (status === 200 ? body : Promise.reject(body)));
  return server;
}

/** The real machine, runner and PayOnce, with people and a reader in front of them. It needs fake timers. */
export async function openCounter(faults = []) {
  const server = createServer([...faults]);
  let [saved, keys] = [null, 0];
  const once = new PayOnce({
    saved: { read: () => saved, write: (attempt) => (saved = attempt), remove: () => (saved = null) },
    newKey: () => `key ${(keys += 1)}`,
    settle: server.settle,
    errorOf: (_, body) => body,
    isRefusal: ({ status }) => status <= 422,
  });
  /** For each body sent, how things stood just before the event that sent it. */
  const orders = new Map();
  const results = new Set();
  let [moment, lastScanned, isScanning, scans] = [undefined, undefined, false, 0];
  const runner = createRunner({
    open: async () => ({
      id: 'till',
      learn: () => once.learn(),
      acknowledge: (key) => once.acknowledge(key),
      pay(payment, body, shouldRepeat) {
        orders.set(body, moment);
        return once.pay(payment, (key) => server.send(key, body), shouldRepeat);
      },
    }),
    onIdentified() {},
    onSettled() {},
  });
  runner.subscribe(() => results.add(runner.getState().result));
  const wait = (ms) => vi.advanceTimersByTimeAsync(ms);
  async function act(event, afterMs = 150) {
    await wait(afterMs);
    moment = { amountOnShow: runner.getState().entry.amount, lastScanned, isScanning, scans };
    runner.dispatch(event);
  }
  /** A new line is Enter. */
  async function type(text, gapMs = 150, on = 'key') {
    for (const key of text) await act({ type: on, key: { '\n': 'Enter', '\t': 'Tab' }[key] ?? key }, gapMs);
  }
  async function scan(serial, ending = '\n', gapMs = 8) {
    await wait(200);
    [lastScanned, isScanning, scans] = [serial, true, scans + 1];
    await type(serial + ending, gapMs);
    isScanning = false;
  }
  async function sell(amount, serial, pin = PIN) {
    await type(`${amount}\n`);
    await scan(serial);
    await type(`${pin}\n`);
  }
  const close = runner.start();
  await wait(0);
  return {
    server,
    orders,
    wait,
    act,
    type,
    scan,
    sell,
    close,
    entry: () => runner.getState().entry,
    display: () => displayOf(runner.getState()),
    headlines: () => [...results].map((result) => result?.headline ?? ''),
    async charged() {
      await vi.runAllTimersAsync();
      return server.charges.map(({ amount_minor, serial }) => [amount_minor, serial]);
    },
  };
}
