import { pino, type Logger } from 'pino';

export type Log = Logger;

/** Only these fields are kept, because a database error's other fields repeat the values of the failed row. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  };
}

export function createLog(level: string): Log {
  return pino({ level, serializers: { err: describeError } });
}
