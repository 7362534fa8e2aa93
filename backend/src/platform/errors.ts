import { ERRORS, type ErrorCode, type ErrorDetails } from '@school-wallet/contract';

/** A refusal or failure from the contract's catalogue, with a message fit to show the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code].message,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/**
 * Throws `not_found` for a missing value. Things that belong to someone else get the same answer, so that
 * their existence is not given away.
 */
export function found<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new ApiError('not_found');
  return value;
}
