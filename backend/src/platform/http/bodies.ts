import type { Endpoint } from '@school-wallet/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { parse as parseJson } from 'secure-json-parse';
import { ApiError } from '../errors';

/** Turns a request's bytes into its body. A request that has no body gives no bytes. */
export type BodyReader = (bytes: Buffer, contentType: string, endpoint: Endpoint) => unknown;

export const unreadableRequest = () =>
  new ApiError('invalid_request', 'This request could not be read. Send JSON, as application/json.');

export const readJson: BodyReader = (bytes, contentType, endpoint) => {
  // A call whose fields are all optional needs no body.
  if (bytes.length === 0) return endpoint.body && {};
  if (!contentType.includes('json')) throw unreadableRequest();
  try {
    return parseJson(bytes) as unknown;
  } catch {
    throw unreadableRequest();
  }
};

/** Leaves every body as bytes, for its route's own reader. */
export function collectBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(['application/json', '*'], { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
}

export function readBody({ body, headers }: FastifyRequest, endpoint: Endpoint, reader: BodyReader): unknown {
  return reader(Buffer.isBuffer(body) ? body : Buffer.alloc(0), headers['content-type'] ?? '', endpoint);
}
