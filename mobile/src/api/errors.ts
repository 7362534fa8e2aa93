import { errorIn, type ErrorDetails, type ReceivedError } from '@school-wallet/contract';
import { MESSAGES } from '@/constants/messages';

/** `unreachable`: no answer came from our server. `signed_out`: the session ended while the call was out. */
type Code = ReceivedError['code'] | 'unreachable' | 'signed_out';

/** What every call rejects with. Its message is fit to show. */
export class ApiError extends Error {
  /** The phone's time from which a locked or limited call may be tried again. */
  readonly retryAt: number | undefined;

  constructor(
    readonly code: Code,
    message: string,
    readonly status = 0,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.retryAt =
      details.retry_after_s === undefined ? undefined : Date.now() + details.retry_after_s * 1000;
  }
}

export const unreachable = () => new ApiError('unreachable', MESSAGES.unreachable);
export const signedOut = () => new ApiError('signed_out', 'Please log in again.');

/** Anything but our own error body, such as a proxy's page, says nothing of what the server did. */
export function errorFromAnswer(status: number, body: unknown): ApiError {
  const error = errorIn(body);
  return error ? new ApiError(error.code, error.message, status, error.details) : unreachable();
}

export function hasCode(error: unknown, ...codes: Code[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The server said no, as against an outcome that is not known. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

/** A refusal that the server stores as its key's answer. "Locked" and "too many" say nothing of an earlier try. */
export const isFinalRefusal = (error: unknown) =>
  error instanceof ApiError && isRefusal(error) && error.status <= 422;

/** The fault lies with the connection or the server, so the same call may work in a moment. */
export function isTemporary(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'unreachable' || error.status >= 500);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : MESSAGES.unexpected;
}
