import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isDatabaseAway } from '../database/failures';
import { ApiError } from '../errors';
import { errorAnswer, send } from './answer';
import { unreadableRequest } from './bodies';

// The message for a field whose schema has none. zod's own messages are written for programmers.
z.config({
  customError: ({ path = [], input }) => {
    const field = path.length > 0 ? `"${path.join('.')}"` : 'The request';
    return `${field} is ${input === undefined ? 'missing' : 'not valid'}.`;
  },
});

function describeSize(bytes: number): string {
  return bytes >= 1024 ** 2 ? `${Math.round(bytes / 1024 ** 2)} MB` : `${Math.round(bytes / 1024)} kB`;
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const [issue] = error.validation ?? [];
  if (issue)
    return new ApiError('invalid_request', issue.message, {
      field: issue.instancePath.slice(1) || undefined,
    });
  if (error.statusCode === 413) {
    return new ApiError(
      'too_large',
      `This is too large. The most is ${describeSize(request.routeOptions.bodyLimit)}.`,
    );
  }
  if (error.statusCode === 403 || error.statusCode === 404) return new ApiError('not_found');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return unreadableRequest();
  }
  const away = isDatabaseAway(error);
  request.log[away ? 'warn' : 'error']({ err: error, route: request.routeOptions.url }, 'request failed');
  return new ApiError(away ? 'unavailable' : 'internal');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error, request);
  const { retry_after_s } = refusal.details;
  if (retry_after_s !== undefined) void reply.header('retry-after', retry_after_s);
  send(reply, errorAnswer(refusal));
}
