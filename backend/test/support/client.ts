import { randomUUID } from 'node:crypto';
import { errorBody, pathOf } from '@school-wallet/contract';

/** Calls endpoints over HTTP, and holds every answer against the contract. */
export function createClient(baseUrl, token = undefined) {
  /** `key: null` sends no Idempotency-Key; by default each write gets a fresh one. */
  async function call(endpoint, { params, query = {}, body, key = randomUUID(), headers } = {}) {
    const url = new URL(pathOf(endpoint, params), baseUrl);
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) url.searchParams.set(name, value);
    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(key && endpoint.method !== 'GET' && { 'idempotency-key': key }),
        ...headers,
      },
      body: body === undefined || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const answer = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : text || undefined;
    (response.ok ? endpoint.response : errorBody)?.parse(answer);
    return { status: response.status, body: answer, code: answer?.error?.code, headers: response.headers };
  }
  return withOk({ baseUrl, token, call });
}

/** Adds `ok`, which answers the body of a call that must succeed. */
export function withOk(client) {
  client.ok = async (endpoint, input) => {
    const { status, body } = await client.call(endpoint, input);
    if (status >= 300)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    return body;
  };
  return client;
}
