import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { closerOf } from '../../src/platform/http/closing';

test('a server that is stopping answers a request whose first byte is late, then lets an unused connection go', async () => {
  const app = Fastify({ return503OnClosing: false }).get('/', () => 'answered');
  const close = closerOf(app);
  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  async function open() {
    const socket = connect(Number(port), '127.0.0.1');
    await once(app.server, 'connection');
    return socket;
  }
  const [slow, unused] = [await open(), await open()];
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());

  const closed = close();
  vi.advanceTimersByTime(1500);
  slow.write('GET / HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\r\n');
  expect(await text(slow)).toContain('answered');
  vi.advanceTimersByTime(500);
  expect(await text(unused)).toBe('');
  await closed;
});
