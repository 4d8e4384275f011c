import type { User } from '@mizan/domain/api/users';
import { dayOf, type Day } from '@mizan/domain/days';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Database } from './db/database';
import { param, prepared } from './db/prepared';
import { companies, users, type CompanyRow } from './db/schema/companies';
import type { Vault } from './features/eInvoicing/parts';
import type { Services } from './services';

/** Who is acting, for which company, and when. Every command and query takes one. */
export interface Context {
  db: Database;
  actor: User;
  /** The phone that is asking, where one is. */
  sessionId?: string;
  company: CompanyRow;
  now: Date;
  today: Day;
  /** Opens e-invoicing keys, on a server that is set up for them. */
  vault?: Vault;
  /** Effects on the outside world, which must not happen if the write is rolled back. */
  afterCommit: ((services: Services) => void)[];
}

const userWithCompany = prepared((db) =>
  db
    .select({ actor: users, company: companies })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, param('userId'))),
);

/** Reads the user's current row, so that a change of role holds from the next request. */
export function createContext(
  { db, clock, eInvoicing }: Pick<Services, 'db' | 'clock' | 'eInvoicing'>,
  userId: string,
): Context {
  const found = userWithCompany(db).get({ userId });
  if (!found?.actor.active) throw new Refusal('signedOut');
  const now = clock();
  return {
    db,
    ...found,
    now,
    today: dayOf(now, found.company.timeZone),
    vault: eInvoicing?.vault,
    afterCommit: [],
  };
}

/** Runs a write in one synchronous transaction, and only then tells the phones. */
export function commit<Result>(services: Services, context: Context, write: () => Result): Result {
  const result = context.db.transaction(write, { behavior: 'immediate' });
  for (const effect of context.afterCommit.splice(0)) effect(services);
  services.streams.announceChange(context.company.id);
  return result;
}
