import { pathOf, SECOND_MS, type Endpoint, type ResponseOf } from '@school-wallet/contract';
import { create } from 'axios';
import { apiUrl } from '@/constants/api-url';
import { noteServerTime } from '@/store/clock';
import { setOnline } from '@/store/connection';
import { errorFromAnswer, unreachable } from './errors';

export interface Input {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

const http = create({ baseURL: apiUrl(), timeout: 15 * SECOND_MS, validateStatus: null });

/** One request and its answer, with no notion of a session. */
export async function send<E extends Endpoint>(
  endpoint: E,
  { params, query, body }: Input,
  { token, key }: { token?: string; key?: string } = {},
): Promise<ResponseOf<E>> {
  const { status, data, headers } = await http
    .request<unknown>({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      // Android gives a POST with no body a form's content type, which the server refuses.
      data: endpoint.method === 'POST' ? (body ?? {}) : body,
      headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': key },
    })
    .catch(() => Promise.reject(unreachable()));

  // Any answer proves a connection, whatever the phone last said.
  setOnline(true);
  const serverTime: unknown = headers['x-server-time'];
  if (typeof serverTime === 'string') noteServerTime(serverTime);
  if (status < 200 || status >= 300) throw errorFromAnswer(status, data);
  // A Wi-Fi sign-in page also answers 200.
  if (endpoint.response ? typeof data !== 'object' : status !== 204) throw unreachable();
  return data as ResponseOf<E>;
}
