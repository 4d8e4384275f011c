import type { PagedReportQuery, ProductSales, SalesByProduct } from '@mizan/domain/api/reports';
import { monthOf } from '@mizan/domain/days';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { creditOf, debitOf, totalsBySource } from '../../books/accountTotals';
import { productTotal } from '../../books/productTotals';
import type { Context } from '../../context';
import { pageSizeOf } from '../../db/paging';
import { accountMonths } from '../../db/schema/journal';
import { products } from '../../db/schema/products';
import { isByMonth, productTotals } from '../../db/schema/productTotals';
import { branchesInScope, inScope } from '../../db/scope';
import { within, type Condition } from '../../db/sql';
import { lastRankOf, pageRanked, rankProducts } from './ranking';

export function getSalesByProduct(context: Context, query: PagedReportQuery): SalesByProduct {
  const totals = totalsBySource(context, ['sales', 'costOfGoods'], query);
  const sales = creditOf(totals, 'sales');
  return {
    ...pageRanked(readLeaders(context, query, sales), (row) => row.sales, query),
    sales,
    cost: debitOf(totals, 'costOfGoods', 'invoice') + debitOf(totals, 'costOfGoods', 'creditNote'),
  };
}

/** Sums only the products that may reach a bar, and lowers it until a whole page does reach it. */
function readLeaders(context: Context, query: PagedReportQuery, allSales: number): ProductSales[] {
  const size = pageSizeOf(query);
  let bar = (lastRankOf(query)?.amount ?? allSales / size) / 4;
  while (bar >= 1) {
    const rows = readPage(context, query, mayReach(context, query, bar));
    const firstOfNextPage = rows[size];
    if (firstOfNextPage && firstOfNextPage.sales >= bar) return rows;
    bar = Math.max(bar / 4, firstOfNextPage?.sales ?? 0);
  }
  return readPage(context, query, inScope(context, products));
}

/** To reach the bar, a product must have an even share of it in some branch in some month. */
function mayReach(context: Context, query: PagedReportQuery, bar: number): Condition {
  const { db } = context;
  const { from, to } = query;
  const { branchId, month, account, source } = accountMonths;
  const isTradingMonth = and(
    inScope(context, accountMonths, query.branchId),
    eq(account, 'sales'),
    eq(source, 'invoice'),
    within(month, { from: from && monthOf(from), to: to && monthOf(to) }),
  );
  const shares = db.select({ month }).from(accountMonths).where(isTradingMonth).all().length;

  const hasShare = and(
    isByMonth,
    eq(productTotals.branchId, branchId),
    eq(productTotals.period, month),
    gte(productTotals.invoiced, Math.floor(bar / shares)),
  );
  return inArray(
    products.id,
    db
      .select({ id: productTotals.productId })
      .from(accountMonths)
      .crossJoin(productTotals)
      .where(and(isTradingMonth, hasShare)),
  );
}

function readPage(context: Context, query: PagedReportQuery, among: Condition): ProductSales[] {
  const { id, sku, name, unit } = products;
  const filter = { ...query, branchIds: branchesInScope(context, query.branchId) };
  const qty = productTotal(context, id, 'soldQty', filter);
  const sales = productTotal(context, id, 'sales', filter);
  const cost = productTotal(context, id, 'soldCost', filter);
  const ranking = rankProducts(sales, sql`${qty} <> 0 or ${cost} <> 0`, query);
  return context.db
    .select({ id, sku, name, unit, qty, sales, cost })
    .from(products)
    .where(and(among, ranking.afterCursor))
    .orderBy(...ranking.order)
    .limit(ranking.limit)
    .all()
    .filter((row) => row.sales !== 0 || row.qty !== 0 || row.cost !== 0);
}
