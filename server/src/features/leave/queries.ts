import type { LeaveQuery, LeaveRequest } from '@mizan/domain/api/leaveRequests';
import type { Page } from '@mizan/domain/api/paging';
import { and, eq, getTableColumns, ne, type Placeholder } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { users } from '../../db/schema/companies';
import { leaveRequests } from '../../db/schema/hr';
import { equalsIfGiven, type Condition } from '../../db/sql';
import { holds, requireVisible } from '../../db/visibility';
import { inPersonalScope, matchesColleague, selfAndSupervised } from '../colleagues/queries';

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
        isQueue ? isOthersAndPending(context.actor.id) : undefined,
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

const othersWaiting = prepared((db) =>
  db
    .select({ userId: leaveRequests.userId })
    .from(leaveRequests)
    .where(
      and(eq(leaveRequests.companyId, param('companyId')), isOthersAndPending(param('actorId'))),
    ),
);

export function countLeaveToDecide(context: Context): number {
  const { db, company, actor } = context;
  const waiting = othersWaiting(db).all({ companyId: company.id, actorId: actor.id });
  if (waiting.length === 0) return 0;
  const supervised = selfAndSupervised(context);
  return waiting.filter(({ userId }) => supervised.includes(userId)).length;
}

function isOthersAndPending(actorId: string | Placeholder): Condition {
  return and(eq(leaveRequests.status, 'pending'), ne(leaveRequests.userId, actorId));
}

type Row = typeof leaveRequests.$inferSelect & { userName: string };

function toLeaveRequest({ seq, companyId, ...request }: Row): LeaveRequest {
  return request;
}
