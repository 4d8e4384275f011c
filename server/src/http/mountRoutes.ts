import { Refusal } from '@mizan/domain/refusals';
import type { Express, Request, Response } from 'express';
import type { Logger } from 'pino';
import { recordAudit } from '../changes/audit';
import { commit, type Context } from '../context';
import type { Services } from '../services';
import { contextOf, requireSession } from './authenticate';
import { FileAnswer } from './fileAnswer';
import { answerOnce } from './idempotency';
import type { Outcome } from './longReads';
import { readJson } from './readJson';
import { keepRefusal } from './refusedAttempts';
import type { Route } from './route';
import { sendSpooled } from './spool';

export function mountRoutes(app: Express, services: Services, routes: Route[]): void {
  for (const route of routes) {
    app[route.method](route.path, async (request, response) => {
      const session = await requireSession(services, request);
      if (route.method !== 'get') await readJson(request, response);
      const context = contextOf(services, session);
      if (route.method === 'get') await answerRead(services, context, route, request, response);
      else response.status(route.status).json(write(services, context, route, request));
    });
  }
}

async function answerRead(
  { readOffThread, log }: Services,
  context: Context,
  route: Route,
  request: Request,
  response: Response,
): Promise<void> {
  const query = { ...request.query };
  const id = idOf(request);
  if (route.isLong && readOffThread) {
    const read = { path: route.path, userId: context.actor.id, now: context.now, query, id };
    return sendOutcome(await readOffThread(read), response, log);
  }

  const answer = route.run(context, query, id);
  if (answer instanceof FileAnswer) {
    response.attachment().type(answer.mediaType).send(answer.toBuffer());
  } else response.json(answer);
}

async function sendOutcome(outcome: Outcome, response: Response, log: Logger): Promise<void> {
  if ('refusal' in outcome) throw new Refusal(outcome.refusal, outcome.fields);
  if ('json' in outcome) return void response.json(outcome.json);
  await sendSpooled(outcome.file, response).catch((error: unknown) =>
    log.warn({ err: error }, 'an export was cut short'),
  );
}

function write(services: Services, context: Context, route: Route, request: Request): object {
  return keepRefusal(context, request, () =>
    commit(services, context, () =>
      answerOnce(context, request, () => runAndAudit(context, route, request)),
    ),
  );
}

function runAndAudit(context: Context, route: Route, request: Request): object {
  const input: object = request.body ?? {};
  const answer = route.run(context, input, idOf(request));
  recordAudit(context, `${request.method} ${route.path}`, idOf(request), input, answer);
  return answer;
}

function idOf(request: Request): string {
  return String(request.params.id ?? '');
}
