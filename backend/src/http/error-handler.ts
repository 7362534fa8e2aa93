import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../common/errors';
import { isDatabaseAway } from '../infrastructure/database/failures';

// For fields whose schema has no sentence of its own; zod's defaults speak of types.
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
    return new ApiError('invalid_request', 'This request could not be read. Send JSON, as application/json.');
  }
  const away = isDatabaseAway(error);
  request.log[away ? 'warn' : 'error']({ err: error, route: request.routeOptions.url }, 'request failed');
  return new ApiError(away ? 'unavailable' : 'internal');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body, details } = toApiError(error, request);
  if (details.retry_after_s !== undefined) void reply.header('retry-after', details.retry_after_s);
  void reply.code(status).send(body);
}
