import { destination, pino, type Logger } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

const MOST_BYTES_HELD = 1024 * 1024;

/** JSON lines on standard output. */
export function createLog(): Logger {
  const output = destination({ sync: true, maxLength: MOST_BYTES_HELD });
  // A log that cannot be written, as on a full disk, must not end the server.
  output.on('error', () => undefined);
  return pino({ serializers: { err: describeError } }, output);
}

/** Named fields only: libraries hang addresses, bodies and query parameters on their errors. */
export function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
