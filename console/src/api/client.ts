import {
  errorIn,
  HOUR_MS,
  pathOf,
  SECOND_MS,
  type Endpoint,
  type InputOf,
  type ReceivedError,
  type ResponseOf,
} from '@school-wallet/contract';
import { staffToken, tillKey } from './stored';

const PATIENCE_MS = 60 * SECOND_MS;
const NO_ANSWER = "Can't connect, try again";

/** A refusal by the server or by a form. Without a status, no answer came. */
export class Failure extends Error {
  constructor(
    message: string,
    readonly status?: number,
    readonly field?: string,
    readonly code?: ReceivedError['code'],
  ) {
    super(message);
  }

  /** Anything but our own error body, such as a proxy's page, counts as no answer. */
  static of(status: number, body: unknown): Failure {
    const error = errorIn(body);
    return error
      ? new Failure(error.message, status, error.details.field, error.code)
      : new Failure(NO_ANSWER);
  }
}

/** The change may have been made, so its key must be settled. */
export const isUncertain = (error: unknown) =>
  !(error instanceof Failure) || error.status === undefined || error.status > 422;

/** `crypto.randomUUID` is missing on a plain-http address, such as a demo on the local network. */
export const newKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

interface CallOptions {
  key?: string;
  patienceMs?: number;
  /** Sent as it is, in place of a JSON body. */
  file?: Blob;
  token?: string;
}

const savedToken = ({ access }: Endpoint) =>
  access === 'public' ? null : (access === 'till' ? tillKey : staffToken).get();

async function request<T>(
  endpoint: Endpoint,
  input: object,
  { key, patienceMs = PATIENCE_MS, file, token = savedToken(endpoint) ?? undefined }: CallOptions,
  read: (response: Response) => Promise<T>,
): Promise<T> {
  const { params, query = {}, body } = input as Record<string, Record<string, unknown> | undefined>;
  const url = new URL(pathOf(endpoint, params), location.origin);
  for (const [name, value] of Object.entries(query))
    if (value !== undefined && value !== '') url.searchParams.set(name, String(value));
  try {
    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': key }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: file ?? JSON.stringify(body),
      signal: AbortSignal.timeout(patienceMs),
    });
    if (response.ok) return await read(response);
    if (response.status === 401 && token === staffToken.get()) staffToken.set(null);
    throw Failure.of(response.status, await response.json());
  } catch (error) {
    throw error instanceof Failure ? error : new Failure(NO_ANSWER);
  }
}

export function call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: CallOptions = {}) {
  return request<ResponseOf<E>>(endpoint, input, options, async (response) =>
    response.status === 204 ? undefined : response.json(),
  );
}

/** A link cannot carry the bearer token, so the file is fetched, and handed to the browser once it is whole. */
export async function download<E extends Endpoint>(endpoint: E, input: InputOf<E>, fileName: string) {
  const file = await request(endpoint, input, { patienceMs: HOUR_MS }, (response) => response.blob());
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
