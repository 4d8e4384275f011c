import type { StockValue, StockValueQuery } from '@mizan/domain/api/reports';
import { shiftDay, type Day } from '@mizan/domain/days';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { netDebit } from '../../books/accountTotals';
import { productTotal } from '../../books/productTotals';
import type { Context } from '../../context';
import { products, stockLevels } from '../../db/schema/products';
import { branchesInScope, inScope } from '../../db/scope';
import { sum } from '../../db/sql';
import { pageRanked, rankProducts } from './ranking';

const { id, sku, name, unit, cost, stockQty, stockValue } = products;

/** SQL for each product's stock at the end of a day: what it is now, less what has moved since. */
interface Held {
  qty: SQL<number>;
  value: SQL<number>;
}

export function getStockValue(context: Context, query: StockValueQuery): StockValue {
  const { asOf = context.today } = query;
  const branchIds = branchesInScope(context, query.branchId);
  const { qty, value } = branchIds
    ? heldInBranches(context, asOf, branchIds)
    : heldByCompany(context, asOf);

  const ranking = rankProducts(value, sql`${qty} <> 0`, query);
  const rows = context.db
    .select({ id, sku, name, unit, qty, value })
    .from(products)
    .where(and(inScope(context, products), ranking.afterCursor))
    .orderBy(...ranking.order)
    .limit(ranking.limit)
    .all()
    .filter((row) => row.value !== 0 || row.qty !== 0);
  return {
    ...pageRanked(rows, (row) => row.value, query),
    // The inventory account has the company's total, and none for a branch.
    value: branchIds
      ? sumOverProducts(context, value)
      : netDebit(context, ['inventory'], { to: asOf }),
  };
}

function heldByCompany(context: Context, asOf: Day): Held {
  const since = { from: shiftDay(asOf, 1) };
  return {
    qty: sql`(${stockQty} - ${productTotal(context, id, 'movedQty', since)})`,
    value: sql`(${stockValue} - ${productTotal(context, id, 'movedValue', since)})`,
  };
}

/** Cost is company-wide, so a branch's stock is worth its quantity at the average. */
function heldInBranches(context: Context, asOf: Day, branchIds: string[]): Held {
  const since = { from: shiftDay(asOf, 1), branchIds };
  const qtyNow = context.db
    .select({ qty: sum(stockLevels.qty) })
    .from(stockLevels)
    .where(and(eq(stockLevels.productId, id), inArray(stockLevels.branchId, branchIds)));
  const qty = sql<number>`(${qtyNow} - ${productTotal(context, id, 'movedQty', since)})`;
  const company = heldByCompany(context, asOf);
  return { qty, value: sql`value_at_average(${company.qty}, ${company.value}, ${cost}, ${qty})` };
}

function sumOverProducts(context: Context, value: SQL<number>): number {
  const all = context.db
    .select({ value: sum(value) })
    .from(products)
    .where(inScope(context, products))
    .get();
  return all?.value ?? 0;
}
