const codeOf = (error: unknown) => (error instanceof Error && 'code' in error ? String(error.code) : '');

// Connection failures, shutdowns, cancellations, exhausted resources, timeouts and a read-only server, then the socket's own errors.
const AWAY_CODES =
  /^(08|57|53|55P03|25P03|25006|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// node-postgres gives its own errors no code.
const AWAY_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|after calling end/;

export const isTimeout = (error: unknown) => error instanceof Error && error.message === 'Query read timeout';

export function isDatabaseAway(error: unknown): boolean {
  return (
    isTimeout(error) ||
    AWAY_CODES.test(codeOf(error)) ||
    (error instanceof Error && AWAY_MESSAGES.test(error.message))
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return codeOf(error) === '23505';
}

export const isLockTimeout = (error: unknown) => codeOf(error) === '55P03';
