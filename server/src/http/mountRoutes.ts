import type { Express, Request } from 'express';
import { recordAudit } from '../changes/audit';
import { commit, type Context } from '../context';
import type { Services } from '../services';
import { contextOf, requireSession } from './authenticate';
import { FileAnswer } from './fileAnswer';
import { answerOnce } from './idempotency';
import { readJson } from './readJson';
import { keepRefusal } from './refusedAttempts';
import type { Route } from './route';

export function mountRoutes(app: Express, services: Services, routes: Route[]): void {
  for (const route of routes) {
    app[route.method](route.path, async (request, response) => {
      const session = await requireSession(services, request);
      if (route.method !== 'get') await readJson(request, response);
      const context = contextOf(services, session);
      const answer =
        route.method === 'get'
          ? await read(services, context, route, request)
          : write(services, context, route, request);
      if (answer instanceof FileAnswer) {
        response.attachment().type(answer.mediaType).send(answer.bytes);
      } else response.status(route.status).json(answer);
    });
  }
}

async function read(
  { readOffThread }: Services,
  context: Context,
  route: Route,
  request: Request,
): Promise<object> {
  const query = { ...request.query };
  const id = idOf(request);
  if (!route.isLong || !readOffThread) return route.run(context, query, id);
  return readOffThread({ path: route.path, userId: context.actor.id, now: context.now, query, id });
}

function write(services: Services, context: Context, route: Route, request: Request): object {
  return keepRefusal(context, request, () =>
    commit(services, context, () => runOnce(context, route, request)),
  );
}

function runOnce(context: Context, route: Route, request: Request): object {
  return answerOnce(context, request, () => {
    const input: object = request.body ?? {};
    const answer = route.run(context, input, idOf(request));
    recordAudit(context, `${request.method} ${route.path}`, idOf(request), input, answer);
    return answer;
  });
}

function idOf(request: Request): string {
  return String(request.params.id ?? '');
}
