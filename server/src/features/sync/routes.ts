import { changesQuerySchema } from '@mizan/domain/api/changes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import type { Context } from '../../context';
import { sessions, type SessionRow } from '../../db/schema/signIn';
import { contextOf, requireSession } from '../../http/authenticate';
import { validate } from '../../http/input';
import type { Services } from '../../services';
import { openStream } from './openStream';
import { pullChanges } from './pullChanges';
import { resumeStream } from './resumeStream';

export function syncRouter(services: Services): Router {
  const router = Router();

  router.get('/changes', async (request, response) => {
    const session = await requireSession(services, request);
    const context = contextOf(services, session);
    noteSync(context, session);
    response.json(pullChanges(context, validate(changesQuerySchema, { ...request.query })));
  });

  router.get('/stream', async (request, response) => {
    const session = await requireSession(services, request);
    const context = contextOf(services, session);
    // The phone may have hung up while its token was being checked.
    if (request.socket.destroyed) return;
    const stream = openStream(
      services.streams,
      { companyId: context.company.id, userId: context.actor.id, sessionId: session.id },
      response,
    );
    resumeStream(context, stream, request.get('Last-Event-ID'));
  });

  return router;
}

/** Kept to the minute, so that most pulls write nothing. */
function noteSync({ db, now }: Context, { id, lastSyncAt }: SessionRow): void {
  if (lastSyncAt && differenceInMinutes(now, lastSyncAt) < 1) return;
  db.update(sessions).set({ lastSyncAt: now.toISOString() }).where(eq(sessions.id, id)).run();
}
