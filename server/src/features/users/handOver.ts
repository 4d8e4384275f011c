import type { User } from '@mizan/domain/api/users';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { companies, users } from '../../db/schema/companies';
import { leaveRequests } from '../../db/schema/hr';
import { listCompanyBranches } from '../branches/queries';
import { ownershipReceived } from './notices';
import { listPhones } from './phones';
import { getUser } from './queries';

/** The former owner stays on, as a manager of every branch. */
export function handOver(context: Context, heirId: string): User {
  const { db, actor, company } = context;
  const heir = getUser(context, heirId);
  // A mistyped invitation would leave the company with an owner who can never sign in.
  const isSignedIn = listPhones(context, heir.id).items.length > 0;
  if (heir.id === actor.id || !isSignedIn) throw new Refusal('heirNotSignedIn');

  const branchIds = listCompanyBranches(context).map(({ id }) => id);
  db.update(users).set({ role: 'manager', branchIds }).where(eq(users.id, actor.id)).run();
  db.update(users).set({ role: 'owner' }).where(eq(users.id, heir.id)).run();
  db.update(companies).set({ ownerId: heir.id }).where(eq(companies.id, company.id)).run();
  withdrawPendingLeave(context, heir);

  notify(context, ownershipReceived(context, heir));
  return { ...heir, role: 'owner' };
}

/** Nobody stands above the new owner to decide it. */
function withdrawPendingLeave({ db, company }: Context, heir: User): void {
  db.update(leaveRequests)
    .set({ status: 'withdrawn' })
    .where(
      and(
        eq(leaveRequests.companyId, company.id),
        eq(leaveRequests.userId, heir.id),
        eq(leaveRequests.status, 'pending'),
      ),
    )
    .run();
}
