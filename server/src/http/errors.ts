import { Refusal, refusals, type RefusalBody } from '@mizan/domain/refusals';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

export function answerNotFound(): never {
  throw new Refusal('notFound');
}

export function answerError(log: Logger): ErrorRequestHandler {
  return (error: Error, request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, fields } = toRefusal(error);
    if (code === 'serverError')
      log.error({ err: error, method: request.method, path: request.path }, 'request failed');
    const body: RefusalBody = { error: { code, message, fields } };
    response.status(refusals[code].status).json(body);
  };
}

// Express and its body parser mark what was wrong with a request by a `status`.
function toRefusal(error: Error & { status?: number }): Refusal {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('bodyTooLarge');
  if (error.status && error.status < 500) return new Refusal('invalidInput');
  if (/^UNIQUE constraint failed: \w+\.id$/.test(error.message)) return new Refusal('idTaken');
  return new Refusal('serverError');
}
