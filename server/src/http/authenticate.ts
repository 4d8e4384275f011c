import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import { createContext, type Context } from '../context';
import { param, prepared } from '../db/prepared';
import { sessions, type SessionRow } from '../db/schema/signIn';
import type { Services } from '../services';
import { sessionIdOf } from './tokens';

const sessionById = prepared((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.id, param('id'))),
);

export async function requireSession(services: Services, request: Request): Promise<SessionRow> {
  const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new Refusal('signedOut');

  const id = await sessionIdOf(services, token);
  const session = sessionById(services.db).get({ id });
  if (!session) throw new Refusal('signedOut');
  services.rates.count(session.userId ?? session.id, limits.requestsPerMinute);
  return session;
}

export function contextOf(services: Services, session: SessionRow): Context {
  if (!session.userId) throw new Refusal('noCompany');
  return { ...createContext(services, session.userId), sessionId: session.id };
}
