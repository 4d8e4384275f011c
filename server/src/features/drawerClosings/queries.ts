import type { DrawerClosing, DrawerClosingQuery } from '@mizan/domain/api/drawerClosings';
import type { Page } from '@mizan/domain/api/paging';
import { canSeeReports } from '@mizan/domain/permissions';
import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { drawerClosings } from '../../db/schema/drawerClosings';
import { inScope, requireInScope, requirePermission } from '../../db/scope';
import { matchesSearch } from '../../db/sql';

// A past day's summary is a report, so staff see only today's closings and their own.

export function getClosing(context: Context, id: string): DrawerClosing {
  const { db, actor, today } = context;
  const row = db.select().from(drawerClosings).where(eq(drawerClosings.id, id)).get();
  const closing = toClosing(requireInScope(context, row));
  if (closing.date !== today && closing.createdBy !== actor.id) {
    requirePermission(context, canSeeReports);
  }
  return closing;
}

export function listClosings(context: Context, query: DrawerClosingQuery): Page<DrawerClosing> {
  const { db, actor, today } = context;
  const paging = pageBy(drawerClosings, 'at', 'desc', query);
  const isTodaysOrOwn = or(eq(drawerClosings.date, today), eq(drawerClosings.createdBy, actor.id));
  const rows = db
    .select()
    .from(drawerClosings)
    .where(
      and(
        inScope(context, drawerClosings, query.branchId),
        canSeeReports(actor) ? undefined : isTodaysOrOwn,
        matchesSearch(drawerClosings.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toClosing);
}

function toClosing(row: typeof drawerClosings.$inferSelect): DrawerClosing {
  const { seq, companyId, searchText, ...closing } = row;
  return { ...closing, difference: row.counted - row.expected };
}
