import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { ERRORS, type Endpoint, type ErrorBody } from '@school-wallet/contract';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../errors';

/** A finished HTTP answer, in the form in which it is sent, and stored for a repeat. */
export class Answer {
  constructor(
    readonly status: number,
    readonly text: string | null,
    readonly headers: Record<string, string | number> = {},
  ) {}
}

/**
 * A long answer to a read. Each piece is asked for only once the caller has taken those before it, and none after
 * they leave. A failure midway cuts the connection, so that part of a file cannot pass for the whole.
 */
export class StreamedAnswer extends Answer {
  constructor(
    type: string,
    readonly pieces: AsyncIterable<string>,
  ) {
    super(200, null, { 'content-type': type });
  }
}

/** Lets other requests run between pieces, even when making one waits for nothing. */
async function* givingWay(pieces: AsyncIterable<string>) {
  for await (const piece of pieces) {
    if (piece) yield piece;
    await setImmediate();
  }
}

/** The compressor logs an error whenever a caller leaves, so this reply's log is kept for failures of our own. */
function streamTo(reply: FastifyReply, { pieces }: StreamedAnswer): Readable {
  const { log } = reply;
  reply.log = log.child({}, { level: 'silent' });
  return Readable.from(givingWay(pieces), { objectMode: false }).on('error', (err) =>
    log.error({ err }, 'a download failed'),
  );
}

export function errorAnswer({ code, message, details }: ApiError): Answer {
  const body: ErrorBody = { error: { code, message, details } };
  const wait = details.retry_after_s;
  return new Answer(
    ERRORS[code].status,
    JSON.stringify(body),
    wait === undefined ? {} : { 'retry-after': wait },
  );
}

/** Turns what a call produced into its answer. */
export type Presenter = (result: unknown) => Answer;

/** Writes only the fields that the contract gives the endpoint, whatever else a row has picked up on the way. */
export function presenterOf({ response }: Endpoint): Presenter {
  let serialize: ((result: unknown) => string) | undefined;
  return (result) => {
    if (result instanceof Answer) return result;
    if (result instanceof ApiError) return errorAnswer(result);
    if (!response) return new Answer(204, null);
    // OpenAPI 3.0 marks a field `nullable`. Later dialects use `anyOf`, which is much slower to serialize.
    serialize ??= buildSerializer(z.toJSONSchema(response, { target: 'openapi-3.0' }) as Schema);
    return new Answer(200, serialize(result));
  };
}

export function send(reply: FastifyReply, answer: Answer): void {
  const { status, text, headers } = answer;
  if (text !== null) void reply.type('application/json; charset=utf-8');
  const body = answer instanceof StreamedAnswer ? streamTo(reply, answer) : text;
  void reply
    .code(status)
    .headers(headers)
    .send(body ?? undefined);
}
