import type { Page } from '@mizan/domain/api/paging';
import type { StockMove, StockQuery } from '@mizan/domain/api/stock';
import { canSeeCost } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { users } from '../../db/schema/companies';
import { documents } from '../../db/schema/documents';
import { stockAdjustments, stockMoves } from '../../db/schema/products';
import { inScope } from '../../db/scope';
import { findProduct } from '../products/queries';

const moveFields = {
  seq: stockMoves.seq,
  branchId: stockMoves.branchId,
  qty: stockMoves.qty,
  value: stockMoves.value,
  reason: stockMoves.reason,
  source: stockMoves.source,
  refId: stockMoves.refId,
  number: documents.number,
  note: stockAdjustments.reason,
  isOpening: stockAdjustments.isOpening,
  userName: users.displayName,
  date: stockMoves.date,
  at: stockMoves.at,
};

/** A product's history in the actor's branches, latest first. */
export function listMoves(
  context: Context,
  query: Omit<StockQuery, 'search'>,
  productId: string,
): Page<StockMove> {
  const paging = pageBy(stockMoves, 'at', 'desc', query);
  const rows = context.db
    .select(moveFields)
    .from(stockMoves)
    .innerJoin(users, eq(users.id, stockMoves.userId))
    .leftJoin(documents, eq(documents.id, stockMoves.refId))
    .leftJoin(stockAdjustments, eq(stockAdjustments.id, stockMoves.refId))
    .where(
      and(
        inScope(context, stockMoves, query.branchId),
        eq(stockMoves.productId, findProduct(context, productId).id),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, value, ...move }) => ({
    ...move,
    id: String(seq),
    value: canSeeCost(context.actor) ? value : undefined,
  }));
}
