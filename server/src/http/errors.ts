import { Refusal, refusals, type RefusalBody } from '@mizan/domain/refusals';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

// SQLite's codes for the database, and the system's for photos.
const DISK_FAILURE = /^(SQLITE_(FULL|IOERR)|ENOSPC|EDQUOT|EFBIG|EIO|EROFS)/;

export function answerNotFound(): never {
  throw new Refusal('notFound');
}

export function answerError(log: Logger): ErrorRequestHandler {
  return (error: Error, request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, fields } = toRefusal(error);
    if (code === 'serverError' || code === 'storageFailed') {
      log.error({ err: error, method: request.method, path: request.path }, 'request failed');
    }
    const body: RefusalBody = { error: { code, message, fields } };
    response.status(refusals[code].status).json(body);
  };
}

// Express and its body parser mark what was wrong with a request by a `status`.
export function toRefusal(error: Error & { status?: number; code?: string }): Refusal {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('bodyTooLarge');
  if (error.status && error.status < 500) return new Refusal('invalidInput');
  if (/^UNIQUE constraint failed: \w+\.id$/.test(error.message)) return new Refusal('idTaken');
  if (DISK_FAILURE.test(error.code ?? '')) return new Refusal('storageFailed');
  return new Refusal('serverError');
}
