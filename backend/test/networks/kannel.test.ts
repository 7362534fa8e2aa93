import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createKannelGateway } from '../../src/platform/sms/kannel';
import { NEVER, startServer } from './simulators/server';

const MESSAGE = { id: randomUUID(), to: '0241234567', text: 'Your code is 004217', validMinutes: 10 };

describe('with a gateway that misbehaves', () => {
  async function sendTo(handle, timeoutMs?) {
    const server = await startServer(handle);
    onTestFinished(server.close);
    const options = {
      url: server.url,
      reportUrl: server.url,
      username: 'user',
      password: 'hidden',
      sender: 'School',
    };
    const outcome = await createKannelGateway({ ...options, timeoutMs }).send(MESSAGE);
    return { outcome, call: server.calls[0] };
  }

  test('a message that it queues is not sent again, and carries its validity', async () => {
    const { outcome, call } = await sendTo(() => ({ status: 202, body: '3: Queued for later delivery' }));
    expect(outcome).toEqual({ state: 'sent' });
    expect(call).toMatchObject({ headers: { 'x-kannel-validity': '10', 'x-kannel-to': '233241234567' } });
    expect(call.query).toEqual({});
  });

  test('a moment of congestion delays nobody until the next round', async () => {
    const statuses = [503, 503, 202];
    expect((await sendTo(() => ({ status: statuses.shift() }))).outcome).toEqual({ state: 'sent' });
  });

  test('silence means retry', async () => {
    expect((await sendTo(NEVER, 100)).outcome).toEqual({ state: 'retry', detail: 'no answer: timed out' });
  });

  test('an answer that quotes the request is not repeated to staff', async () => {
    const { outcome } = await sendTo((call) => ({ status: 400, body: call.raw }));
    expect(outcome).toEqual({ state: 'refused', detail: 'HTTP 400' });
  });
});
