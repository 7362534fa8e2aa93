import { MINUTE_MS } from './time';

const RETRY_WINDOW_MS = 10 * MINUTE_MS;

/** A write that was sent and not answered. */
export interface UnansweredWrite {
  request: string;
  session: unknown;
  key: string;
  until: number;
}

interface Client {
  newKey(): string;
  now(): number;
  /** True for an error that shows the write was not made. */
  isRefusal(error: unknown): boolean;
  /** Where the write is kept, if it must outlive memory. */
  slot?: { write?: UnansweredWrite };
}

/**
 * Gives writes their Idempotency-Key. One sent again after no answer keeps its key, so it takes effect once. Only
 * the latest is kept, briefly and for one session: after suspend, resume and suspend, the third is a new wish.
 */
export function withRetryKeys({ newKey, now, isRefusal, slot = {} }: Client) {
  return async <Answer>(asked: unknown, session: unknown, send: (key: string) => Promise<Answer>) => {
    const request = JSON.stringify(asked);
    const last = slot.write;
    const isRetry = last?.request === request && last.session === session && now() <= last.until;
    const write = isRetry ? last : { request, session, key: newKey(), until: now() + RETRY_WINDOW_MS };
    slot.write = write;
    const answered = () => {
      if (slot.write?.key === write.key) slot.write = undefined;
    };
    try {
      const answer = await send(write.key);
      answered();
      return answer;
    } catch (error) {
      if (isRefusal(error)) answered();
      throw error;
    }
  };
}
