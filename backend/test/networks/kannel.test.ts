import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createKannelGateway } from '../../src/platform/sms/kannel';
import { freePorts } from '../support/ports';
import { HANG_UP, NEVER, page, startServer } from './simulators/server';

const MESSAGE = { id: randomUUID(), to: '0241234567', text: 'Your code is 004217', validMinutes: 10 };

const gatewayAt = (url, timeoutMs?) =>
  createKannelGateway({
    url,
    reportUrl: url,
    username: 'user',
    password: 'hidden',
    sender: 'School',
    timeoutMs,
  });

describe('with a gateway that misbehaves', () => {
  async function sendTo(handle, timeoutMs?) {
    const server = await startServer(handle);
    onTestFinished(server.close);
    const outcome = await gatewayAt(server.url, timeoutMs).send(MESSAGE);
    return { outcome, call: server.calls[0], handOvers: server.calls.length };
  }

  test('a message that it queues is not sent again, and carries its validity', async () => {
    const { outcome, call } = await sendTo(() => ({ status: 202, body: '3: Queued for later delivery' }));
    expect(outcome).toEqual({ state: 'sent' });
    expect(call).toMatchObject({ headers: { 'x-kannel-validity': '10', 'x-kannel-to': '233241234567' } });
    expect(call.query).toEqual({});
  });

  test('a moment of congestion delays nobody until the next round', async () => {
    const busy = { status: 503, body: 'Temporal failure, try again later.' };
    const answers = [busy, busy, { status: 202, body: '0: Accepted for delivery' }];
    expect((await sendTo(() => answers.shift())).outcome).toEqual({ state: 'sent' });
  });

  test('after silence it may have the message', async () => {
    expect((await sendTo(NEVER, 100)).outcome).toEqual({ state: 'unknown', detail: 'no answer: timed out' });
  });

  test.each([HANG_UP, { status: 503 }, ...[200, 202, 400, 403, 404, 502, 503, 504].map(page)])(
    'after %j it may have the message too, and is not given it again at once',
    async (answer) => {
      expect(await sendTo(() => answer)).toMatchObject({ outcome: { state: 'unknown' }, handOvers: 1 });
    },
  );

  test.each(['127.0.0.1', 'localhost'])(
    'after a refused connection to %s it surely has not',
    async (host) => {
      const url = `http://${host}:${(await freePorts(1))[0]}`;
      expect(await gatewayAt(url).send(MESSAGE)).toEqual({
        state: 'retry',
        detail: expect.stringMatching(/^no answer: E/),
      });
    },
  );

  test('an answer that quotes the request is not repeated to staff', async () => {
    const { outcome } = await sendTo((call) => ({ status: 400, body: call.raw }));
    expect(outcome).toEqual({ state: 'unknown', detail: 'HTTP 400' });
  });
});
