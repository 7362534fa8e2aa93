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
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Only the code is kept, because an error's message can quote a header that holds a credential. */
function errorCode(error: unknown): string {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof Error && 'code' in cause ? String(cause.code) : 'call failed';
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
      const why = call.signal.aborted ? String(call.signal.reason) : errorCode(error);
      return { answered: false, detail: `no answer: ${why}` };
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
