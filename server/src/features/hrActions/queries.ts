import type { HrAction, HrActionQuery } from '@mizan/domain/api/hrActions';
import type { Page } from '@mizan/domain/api/paging';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { users } from '../../db/schema/companies';
import { hrActions } from '../../db/schema/hr';
import { equalsIfGiven } from '../../db/sql';
import { holds, requireVisible } from '../../db/visibility';
import { inPersonalScope, matchesColleague } from '../colleagues/queries';

const columns = { ...getTableColumns(hrActions), userName: users.displayName };
const isSubject = eq(users.id, hrActions.userId);

export function getHrAction(context: Context, id: string): HrAction {
  const found = context.db
    .select({ row: columns, isVisible: holds(inPersonalScope(context, hrActions)) })
    .from(hrActions)
    .innerJoin(users, isSubject)
    .where(eq(hrActions.id, id))
    .get();
  return toHrAction(requireVisible(context, found));
}

export function listHrActions(context: Context, query: HrActionQuery): Page<HrAction> {
  const paging = pageBy(hrActions, 'at', 'desc', query);
  const rows = context.db
    .select(columns)
    .from(hrActions)
    .innerJoin(users, isSubject)
    .where(
      and(
        inPersonalScope(context, hrActions),
        equalsIfGiven(hrActions.userId, query.userId),
        equalsIfGiven(hrActions.kind, query.kind),
        matchesColleague(context, hrActions.userId, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toHrAction);
}

type Row = typeof hrActions.$inferSelect & { userName: string };

function toHrAction({ seq, companyId, ...action }: Row): HrAction {
  return action;
}
