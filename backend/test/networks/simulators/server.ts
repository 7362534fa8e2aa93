import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const HTML_PAGE = { status: 200, body: '<html><body>Request Rejected</body></html>' };
export const NEVER = () => new Promise(() => {});
export const HANG_UP = { hangUp: true };

/** What a firewall or proxy in front of a network shows. */
export const page = (status) => ({ ...HTML_PAGE, status });

/** The network acts on the call, and the caller gets `answer` in place of its reply. */
export const arrivesBut = (answer) => (proceed) => (proceed(), answer);

/** A loopback server that records its calls. `handle` returns `{ status, body?, headers? }`. */
export async function startServer(handle) {
  const calls = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    const raw = await text(request).catch(() => '');
    const isJson = raw && request.headers['content-type']?.startsWith('application/json');
    const call = {
      method: request.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      raw,
      body: isJson ? JSON.parse(raw) : undefined,
      at: performance.now(),
    };
    calls.push(call);

    const { status, body = '', headers, hangUp } = await handle(call);
    if (hangUp) return request.socket.destroy();
    const isText = typeof body === 'string';
    response.writeHead(status, { 'content-type': isText ? 'text/html' : 'application/json', ...headers });
    response.end(isText ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    calls,
    async close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
