import type { PagedReportQuery, ProductSales, SalesByProduct } from '@mizan/domain/api/reports';
import { and, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { creditOf, debitOf, totalsBySource } from '../../books/accountTotals';
import { productTotal } from '../../books/productTotals';
import type { Context } from '../../context';
import { pageSizeOf } from '../../db/paging';
import { products } from '../../db/schema/products';
import { branchesInScope } from '../../db/scope';
import { productsThatMayReach } from './productsThatMayReach';
import { lastRankOf, pageRanked, rankProducts } from './ranking';

export function getSalesByProduct(context: Context, query: PagedReportQuery): SalesByProduct {
  const totals = totalsBySource(context, ['sales', 'costOfGoods'], query);
  const sales = creditOf(totals, 'sales');
  const leaders = readLeaders(context, query, guessBar(sales, query));
  return {
    ...pageRanked(leaders, (row) => row.sales, query),
    sales,
    cost: debitOf(totals, 'costOfGoods', 'invoice') + debitOf(totals, 'costOfGoods', 'creditNote'),
  };
}

/** What the page's last product sold. Any guess gives the same page, and a good one in one reading. */
function guessBar(allSales: number, query: PagedReportQuery): number {
  const lastSeen = lastRankOf(query);
  const evenShare = allSales / pageSizeOf(query);
  return Math.floor(lastSeen ? lastSeen.amount / 2 : evenShare / 12);
}

/** Sums only the products that may reach a bar, and lowers it until a whole page does reach it. */
function readLeaders(context: Context, query: PagedReportQuery, bar: number): ProductSales[] {
  const rows = readPage(context, query, productsThatMayReach(context, query, bar));
  const afterPage = rows[pageSizeOf(query)];
  if (bar <= 0 || (afterPage && afterPage.sales >= bar)) return rows;
  return readLeaders(context, query, afterPage?.sales ?? Math.floor(bar / 4));
}

function readPage(context: Context, query: PagedReportQuery, among: SQLWrapper): ProductSales[] {
  const { id, sku, name, unit } = products;
  const filter = { ...query, branchIds: branchesInScope(context, query.branchId) };
  const qty = productTotal(context, id, 'soldQty', filter);
  const sales = productTotal(context, id, 'sales', filter);
  const cost = productTotal(context, id, 'soldCost', filter);
  const ranking = rankProducts(sales, sql`${qty} <> 0 or ${cost} <> 0`, query);
  return context.db
    .select({ id, sku, name, unit, qty, sales, cost })
    .from(products)
    .where(and(inArray(id, among), ranking.afterCursor))
    .orderBy(...ranking.order)
    .limit(ranking.limit)
    .all()
    .filter((row) => row.sales !== 0 || row.qty !== 0 || row.cost !== 0);
}
