import type { StockValue, StockValueQuery } from '@mizan/domain/api/reports';
import { sumOf } from '@mizan/domain/money';
import { valueAtAverage, type Holding } from '@mizan/domain/stock';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { products, stockLevels, stockMoves } from '../../db/schema/products';
import { branchesInScope, inScope } from '../../db/scope';
import { sum, type Condition } from '../../db/sql';
import { findProduct } from '../products/queries';
import { pageRanked } from './ranking';

interface Held {
  id: string;
  qty: number;
  value: number;
}

export function getStockValue(context: Context, query: StockValueQuery): StockValue {
  const isWholeCompany = !branchesInScope(context, query.branchId);
  const holdings = readHoldings(context, query);
  const held = isWholeCompany
    ? holdings.map(({ id, stockQty, stockValue }) => ({ id, qty: stockQty, value: stockValue }))
    : heldInBranches(context, query, holdings);

  const rows = held.filter(({ qty, value }) => qty !== 0 || value !== 0);
  const page = pageRanked(
    rows,
    (row) => row.value,
    query,
    (row) => {
      const { sku, name, unit } = findProduct(context, row.id);
      return { ...row, sku, name, unit };
    },
  );
  return { ...page, value: sumOf(rows, (row) => row.value) };
}

/** What the company holds now, less what has moved since the day asked for. */
function readHoldings(context: Context, query: StockValueQuery): (Holding & { id: string })[] {
  const { id, cost, stockQty, stockValue } = products;
  const later = movedSince(context, query, eq(stockMoves.companyId, context.company.id));
  return context.db
    .select({ id, cost, stockQty, stockValue })
    .from(products)
    .where(inScope(context, products))
    .all()
    .map((now) => ({
      ...now,
      stockQty: now.stockQty - (later.get(now.id)?.qty ?? 0),
      stockValue: now.stockValue - (later.get(now.id)?.value ?? 0),
    }));
}

/** Cost is company-wide, so a branch's stock is worth its quantity at the average. */
function heldInBranches(
  context: Context,
  query: StockValueQuery,
  holdings: (Holding & { id: string })[],
): Held[] {
  const later = movedSince(context, query, inScope(context, stockMoves, query.branchId));
  const branchIds = query.branchId ? [query.branchId] : context.actor.branchIds;
  const levels = context.db
    .select({ id: stockLevels.productId, qty: sum(stockLevels.qty) })
    .from(stockLevels)
    .where(inArray(stockLevels.branchId, branchIds))
    .groupBy(stockLevels.productId)
    .all();
  const qtyNow = new Map(levels.map(({ id, qty }) => [id, qty]));

  return holdings.map((holding) => {
    const qty = (qtyNow.get(holding.id) ?? 0) - (later.get(holding.id)?.qty ?? 0);
    return { id: holding.id, qty, value: valueAtAverage(holding, qty) };
  });
}

function movedSince(
  context: Context,
  { asOf = context.today }: StockValueQuery,
  scope: Condition,
): Map<string, Held> {
  const { productId, qty, value, date } = stockMoves;
  const rows = context.db
    .select({ id: productId, qty: sum(qty), value: sum(value) })
    .from(stockMoves)
    .where(and(scope, gt(date, asOf)))
    .groupBy(productId)
    .all();
  return new Map(rows.map((row) => [row.id, row]));
}
