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

export function send(reply: FastifyReply, { status, text, headers }: Answer): void {
  if (text !== null) void reply.type('application/json; charset=utf-8');
  void reply
    .code(status)
    .headers(headers)
    .send(text ?? undefined);
}
