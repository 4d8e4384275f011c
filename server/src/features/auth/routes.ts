import { codeEntrySchema, codeRequestSchema } from '@mizan/domain/api/auth';
import { Refusal } from '@mizan/domain/refusals';
import { Router, type Request, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { requireSession } from '../../http/authenticate';
import { validate } from '../../http/input';
import { readJson } from '../../http/readJson';
import type { Services } from '../../services';
import { requestCode, signOut, verifyCode } from './signIn';

const CODES_PER_EMAIL = 5;
// A whole shop's phones can sign in from one address.
const REQUESTS_PER_ADDRESS = 300;

function perQuarterHour(
  limit: number,
  keyGenerator?: (request: Request) => string,
): RequestHandler {
  return rateLimit({
    windowMs: 15 * 60 * 1000,
    limit,
    keyGenerator,
    handler: (_request, _response, next) => next(new Refusal('tooManyRequests')),
  });
}

const readBody: RequestHandler = async (request, response, next) => {
  await readJson(request, response);
  next();
};

function emailOf(request: Request): string {
  return validate(codeRequestSchema, request.body).email.toLowerCase();
}

export function authRouter(services: Services): Router {
  const router = Router();

  router.post(
    '/auth/request-code',
    perQuarterHour(REQUESTS_PER_ADDRESS),
    readBody,
    perQuarterHour(CODES_PER_EMAIL, emailOf),
    async (request, response) => {
      await requestCode(services, validate(codeRequestSchema, request.body));
      response.json({});
    },
  );

  router.post(
    '/auth/verify-code',
    perQuarterHour(REQUESTS_PER_ADDRESS),
    readBody,
    async (request, response) => {
      response.json(await verifyCode(services, validate(codeEntrySchema, request.body)));
    },
  );

  router.post('/auth/sign-out', async (request, response) => {
    const session = await requireSession(services, request);
    signOut(services, session.id);
    response.json({});
  });

  return router;
}
