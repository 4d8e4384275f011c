import type { LeaveQuery, LeaveRequest } from '@mizan/domain/api/leaveRequests';
import type { Page } from '@mizan/domain/api/paging';
import { and, count, eq, getTableColumns, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { users } from '../../db/schema/companies';
import { leaveRequests } from '../../db/schema/hr';
import { equalsIfGiven, type Condition } from '../../db/sql';
import { holds, requireVisible } from '../../db/visibility';
import { inPersonalScope, matchesColleague } from '../colleagues/queries';

const columns = { ...getTableColumns(leaveRequests), userName: users.displayName };
const isRequester = eq(users.id, leaveRequests.userId);

export function getLeaveRequest(context: Context, id: string): LeaveRequest {
  const found = context.db
    .select({ row: columns, isVisible: holds(inPersonalScope(context, leaveRequests)) })
    .from(leaveRequests)
    .innerJoin(users, isRequester)
    .where(eq(leaveRequests.id, id))
    .get();
  return toLeaveRequest(requireVisible(context, found));
}

export function listLeaveRequests(context: Context, query: LeaveQuery): Page<LeaveRequest> {
  // The approval queue starts with whoever has waited longest.
  const isQueue = query.toDecide === 'true';
  const paging = pageBy(leaveRequests, 'at', isQueue ? 'asc' : 'desc', query);
  const rows = context.db
    .select(columns)
    .from(leaveRequests)
    .innerJoin(users, isRequester)
    .where(
      and(
        inPersonalScope(context, leaveRequests),
        isQueue ? isOthersAndPending(context) : undefined,
        equalsIfGiven(leaveRequests.userId, query.userId),
        equalsIfGiven(leaveRequests.status, query.status),
        matchesColleague(context, leaveRequests.userId, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toLeaveRequest);
}

/** The first few requests that wait for the actor's decision. */
export function listLeaveToDecide(context: Context, limit = 3): LeaveRequest[] {
  return listLeaveRequests(context, { toDecide: 'true', limit: String(limit) }).items;
}

export function countLeaveToDecide(context: Context): number {
  const waiting = and(inPersonalScope(context, leaveRequests), isOthersAndPending(context));
  return context.db.select({ count: count() }).from(leaveRequests).where(waiting).get()?.count ?? 0;
}

function isOthersAndPending({ actor }: Context): Condition {
  return and(eq(leaveRequests.status, 'pending'), ne(leaveRequests.userId, actor.id));
}

type Row = typeof leaveRequests.$inferSelect & { userName: string };

function toLeaveRequest({ seq, companyId, ...request }: Row): LeaveRequest {
  return request;
}
