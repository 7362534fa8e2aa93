import { setTimeout as sleep } from 'node:timers/promises';

export interface HttpCall {
  method?: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  timeoutMs?: number;
}

export interface HttpAnswer {
  answered: true;
  status: number;
  text: string;
  /** Undefined when the body is not JSON. */
  json: unknown;
}

export interface NoAnswer {
  answered: false;
  detail: string;
  /** No connection was made, so the other side surely does not have the call. */
  neverConnected?: boolean;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Only the code is kept, because an error's message can quote a header that holds a credential. */
function noAnswerFrom(error: unknown): NoAnswer {
  const cause = error instanceof Error ? error.cause : undefined;
  const { code = 'call failed', syscall = '' } = (cause ?? {}) as Partial<NodeJS.ErrnoException>;
  const neverConnected =
    ['connect', 'getaddrinfo'].includes(syscall) ||
    // Node tried each of the host's addresses.
    cause instanceof AggregateError ||
    /CONNECT_TIMEOUT|CERT|UNABLE_TO_VERIFY/.test(code);
  return { answered: false, detail: `no answer: ${code}`, neverConnected };
}

/** Calls one outside service. It never throws, and never follows a redirect with our credentials. */
export class HttpClient {
  private readonly closing = new AbortController();
  private readonly inFlight = new Set<AbortController>();

  constructor(
    private readonly baseUrl: string,
    private readonly timeoutMs = 15_000,
  ) {}

  async call(
    path: string,
    { timeoutMs = this.timeoutMs, ...init }: HttpCall,
  ): Promise<HttpAnswer | NoAnswer> {
    if (this.closing.signal.aborted) return { answered: false, detail: 'no answer: shutting down' };
    const call = new AbortController();
    const timer = setTimeout(() => call.abort('timed out'), timeoutMs);
    this.inFlight.add(call);
    try {
      const response = await fetch(this.baseUrl + path, { ...init, redirect: 'manual', signal: call.signal });
      const text = await response.text();
      return { answered: true, status: response.status, text, json: parseJson(text) };
    } catch (error) {
      if (!call.signal.aborted) return noAnswerFrom(error);
      return { answered: false, detail: `no answer: ${String(call.signal.reason)}` };
    } finally {
      clearTimeout(timer);
      this.inFlight.delete(call);
    }
  }

  /** A wait between calls, which `close` cuts short. */
  async pause(ms: number): Promise<void> {
    await sleep(ms, undefined, { signal: this.closing.signal }).catch(() => undefined);
  }

  close(): void {
    this.closing.abort();
    for (const call of this.inFlight) call.abort('shutting down');
  }
}
