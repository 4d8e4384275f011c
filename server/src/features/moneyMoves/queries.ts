import type { MoneyMove, MoneyMoveQuery } from '@mizan/domain/api/moneyMoves';
import type { Page } from '@mizan/domain/api/paging';
import { canMoveMoney } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { moneyMoves } from '../../db/schema/moneyMoves';
import { inScope, requireInScope, requirePermission } from '../../db/scope';
import { matchesSearch, within } from '../../db/sql';

export function getMoneyMove(context: Context, id: string): MoneyMove {
  requirePermission(context, canMoveMoney);
  const row = context.db.select().from(moneyMoves).where(eq(moneyMoves.id, id)).get();
  return toMove(requireInScope(context, row));
}

export function listMoneyMoves(context: Context, query: MoneyMoveQuery): Page<MoneyMove> {
  requirePermission(context, canMoveMoney);
  const paging = pageBy(moneyMoves, 'date', 'desc', query);
  const rows = context.db
    .select()
    .from(moneyMoves)
    .where(
      and(
        inScope(context, moneyMoves, query.branchId),
        within(moneyMoves.date, query),
        matchesSearch(moneyMoves.searchText, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toMove);
}

function toMove({
  seq,
  companyId,
  searchText,
  ...move
}: typeof moneyMoves.$inferSelect): MoneyMove {
  return move;
}
