import { eq } from 'drizzle-orm';
import { createContext, type Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { companies } from '../../db/schema/companies';
import type { Services } from '../../services';

const lastTurns = new Map<string, Promise<unknown>>();

/** A company has one exchange with the gateway at a time, so that nothing is sent or joined twice. */
export function inTurn<Result>(companyId: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastTurns.get(companyId) ?? Promise.resolve()).then(work, work);
  lastTurns.set(companyId, turn);
  return turn;
}

const ownerOfCompany = prepared((db) =>
  db
    .select({ id: companies.ownerId })
    .from(companies)
    .where(eq(companies.id, param('companyId'))),
);

/** Work that nobody asked for is done in the owner's name. */
export function ownerContext(services: Services, companyId: string): Context {
  const owner = ownerOfCompany(services.db).get({ companyId });
  if (!owner) throw new Error(`There is no company ${companyId}`);
  return createContext(services, owner.id);
}
