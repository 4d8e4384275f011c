import type { Page } from '@mizan/domain/api/paging';
import type { StockQuery } from '@mizan/domain/api/stock';
import type { StockTransfer, StockTransferSummary } from '@mizan/domain/api/stockTransfers';
import { canUseBranch } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { products } from '../../db/schema/products';
import { stockTransferLines, stockTransfers } from '../../db/schema/stockTransfers';
import { inScope, requireInScope } from '../../db/scope';
import { searchAmong } from '../../db/search';
import { findUser } from '../users/queries';

// A transfer belongs to both of its branches.

export function getTransfer(context: Context, id: string): StockTransfer {
  const { db, actor } = context;
  const row = db.select().from(stockTransfers).where(eq(stockTransfers.id, id)).get();
  const transfer = toSummary(requireInScope(context, row));
  if (!canUseBranch(actor, transfer.fromBranchId) && !canUseBranch(actor, transfer.toBranchId)) {
    throw new Refusal('notYourBranch');
  }

  const { sku, name, unit } = products;
  const lines = db
    .select({ productId: products.id, sku, name, unit, qty: stockTransferLines.qty })
    .from(stockTransferLines)
    .innerJoin(products, eq(products.id, stockTransferLines.productId))
    .where(eq(stockTransferLines.transferId, id))
    .orderBy(stockTransferLines.position)
    .all();
  return { ...transfer, createdByName: findUser(context, transfer.createdBy).displayName, lines };
}

export function listTransfers(context: Context, query: StockQuery): Page<StockTransferSummary> {
  const { companyId, fromBranchId, toBranchId } = stockTransfers;
  const paging = pageBy(stockTransfers, 'date', 'desc', query);
  const wanted = and(
    inScope(context, stockTransfers),
    or(
      inScope(context, { companyId, branchId: fromBranchId }, query.branchId),
      inScope(context, { companyId, branchId: toBranchId }, query.branchId),
    ),
    paging.afterCursor,
  );
  const rows = context.db
    .select()
    .from(stockTransfers)
    .where(searchAmong(context.db, stockTransfers, query.search, wanted))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toSummary);
}

function toSummary(row: typeof stockTransfers.$inferSelect): StockTransferSummary {
  const { seq, companyId, searchText, ...summary } = row;
  return summary;
}
