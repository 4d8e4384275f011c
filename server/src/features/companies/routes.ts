import { newCompanySchema, type NewCompany } from '@mizan/domain/api/companies';
import { companyChangesSchema } from '@mizan/domain/api/companySettings';
import { noInput } from '@mizan/domain/api/fields';
import type { User } from '@mizan/domain/api/users';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { Router, type Request } from 'express';
import { recordAudit } from '../../changes/audit';
import { createContext } from '../../context';
import { sessions, type SessionRow } from '../../db/schema/signIn';
import { requireSession } from '../../http/authenticate';
import { answerOnce } from '../../http/idempotency';
import { validate } from '../../http/input';
import { readJson } from '../../http/readJson';
import { route } from '../../http/route';
import type { Services } from '../../services';
import { describeSignIn } from '../auth/signIn';
import { changeCompany } from './changeCompany';
import { createCompany } from './createCompany';
import { getCompanySettings } from './queries';

export const companyRoutes = [
  route.get('/company', noInput, getCompanySettings),
  route.patch('/company', companyChangesSchema, changeCompany),
];

export function newCompanyRouter(services: Services): Router {
  return Router().post('/companies', async (request, response) => {
    const session = await requireSession(services, request);
    await readJson(request, response);
    const input = validate(newCompanySchema, request.body);
    const owner = services.db.transaction(() => becomeOwner(services, session, request, input));
    response.status(201).json(await describeSignIn(services, session.id, owner));
  });
}

function becomeOwner(
  services: Services,
  session: SessionRow,
  request: Request,
  input: NewCompany,
): User {
  const userId = session.userId ?? createCompany(services, session.email, input).id;
  const context = createContext(services, userId);

  // A session that already has a company gets past this only by repeating the request that made it.
  answerOnce(context, request, () => {
    if (session.userId) throw new Refusal('emailTaken');
    context.db.update(sessions).set({ userId }).where(eq(sessions.id, session.id)).run();
    recordAudit(context, 'POST /companies', context.company.id, input);
    return {};
  });
  return context.actor;
}
