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

const { seq, id, sku, name, unit, cost, stockQty, stockValue } = products;

/** SQL for each product's stock at the end of a day: what it is now, less what has moved since. */
interface Held {
  qty: SQL<number>;
  value: SQL<number>;
}

export function getStockValue(context: Context, query: StockValueQuery): StockValue {
  const { db } = context;
  const { asOf = context.today } = query;
  const branchIds = branchesInScope(context, query.branchId);
  const { qty, value } = branchIds
    ? heldInBranches(context, asOf, branchIds)
    : heldByCompany(context, asOf);
  const valued = db.$with('valued').as(
    db
      .select({ seq, value: value.as('value') })
      .from(products)
      .where(inScope(context, products))
      // With a limit, SQLite values each product once for both the page and the total.
      .limit(Number.MAX_SAFE_INTEGER),
  );
  // The inventory account has the company's total, and none for a branch.
  const total = branchIds
    ? db.select({ total: sum(valued.value) }).from(valued)
    : netDebit(context, ['inventory'], { to: asOf });

  const ranking = rankProducts(valued.value, sql`${qty} <> 0`, query);
  const rows = db
    .with(valued)
    .select({
      held: { id, sku, name, unit, qty, value: valued.value },
      total: sql<number>`${total}`,
    })
    .from(valued)
    .crossJoin(products)
    .where(and(eq(seq, valued.seq), ranking.afterCursor))
    .orderBy(...ranking.order)
    .limit(ranking.limit)
    .all();
  const held = rows.map((row) => row.held).filter((row) => row.value !== 0 || row.qty !== 0);
  return { ...pageRanked(held, (row) => row.value, query), value: rows[0]?.total ?? 0 };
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
