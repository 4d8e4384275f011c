import type { Page } from '@mizan/domain/api/paging';
import type {
  PagedReportQuery,
  ProductLine,
  ProductLinesQuery,
  ReportQuery,
  SalesByProduct,
} from '@mizan/domain/api/reports';
import { sumOf } from '@mizan/domain/money';
import { wholeMonthsOf } from '@mizan/domain/periods';
import { and, eq, inArray, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { documentLines, documents } from '../../db/schema/documents';
import { productSales } from '../../db/schema/journal';
import { stockMoves } from '../../db/schema/products';
import { inScope } from '../../db/scope';
import { sum, within, type Condition } from '../../db/sql';
import { findProduct } from '../products/queries';
import { pageRanked } from './ranking';

interface Sold {
  id: string;
  qty: number;
  sales: number;
  cost: number;
}

export function getSalesByProduct(context: Context, query: PagedReportQuery): SalesByProduct {
  const byProduct = new Map<string, Sold>();
  for (const { id, qty, sales, cost } of readSold(context, query)) {
    const soFar = byProduct.get(id) ?? { qty: 0, sales: 0, cost: 0 };
    byProduct.set(id, {
      id,
      qty: soFar.qty + qty,
      sales: soFar.sales + sales,
      cost: soFar.cost + cost,
    });
  }

  const rows = [...byProduct.values()];
  const page = pageRanked(
    rows,
    (row) => row.sales,
    query,
    (row) => {
      const { sku, name, unit } = findProduct(context, row.id);
      return { ...row, sku, name, unit };
    },
  );
  return { ...page, sales: sumOf(rows, (row) => row.sales), cost: sumOf(rows, (row) => row.cost) };
}

/** Whole months come from the kept totals, and only the days around them from documents. */
function readSold(context: Context, query: ReportQuery): Sold[] {
  const { branchId } = query;
  const { months, days } = wholeMonthsOf(query, context.today);
  return [
    ...(months ? soldInMonths(context, { ...months, branchId }) : []),
    ...days.flatMap((period) => soldOnDays(context, { ...period, branchId })),
  ];
}

function soldInMonths(context: Context, { branchId, ...months }: ReportQuery): Sold[] {
  const { productId, month, qty, net, cost } = productSales;
  return context.db
    .select({ id: productId, qty: sum(qty), sales: sum(net), cost: sum(cost) })
    .from(productSales)
    .where(and(inScope(context, productSales, branchId), within(month, months)))
    .groupBy(productId)
    .all();
}

function soldOnDays(context: Context, query: ReportQuery): Sold[] {
  const { productId, qty, net, cost } = documentLines;
  return context.db
    .select({
      id: productId,
      qty: lessReturns(qty),
      sales: lessReturns(net),
      cost: lessReturns(cost),
    })
    .from(documents)
    .innerJoin(documentLines, eq(documentLines.documentId, documents.id))
    .where(isSaleOrReturn(context, query))
    .groupBy(productId)
    .all();
}

/** The invoices and credit notes behind one product's row. */
export function listProductLines(context: Context, query: ProductLinesQuery): Page<ProductLine> {
  const { seq, id, kind, number, date } = documents;
  const { documentId, productId, qty, net } = documentLines;
  const paging = pageBy(documents, 'date', 'desc', query);
  const rows = context.db
    .select({ seq, id, kind, number, date, qty: lessReturns(qty), sales: lessReturns(net) })
    .from(documentLines)
    // A cross join makes SQLite start from the lines.
    .crossJoin(documents)
    .where(
      and(
        inArray(documentId, documentsToRead(context, query)),
        eq(id, documentId),
        isSaleOrReturn(context, query),
        eq(productId, query.productId),
        paging.afterCursor,
      ),
    )
    .groupBy(date, seq)
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, ...line }) => line);
}

/** Stock moves have an index by product, which document lines do not. A service has no moves. */
function documentsToRead(context: Context, query: ProductLinesQuery): SQLWrapper {
  const { db } = context;
  if (findProduct(context, query.productId).isService) {
    return db.select({ id: documents.id }).from(documents).where(isSaleOrReturn(context, query));
  }
  return db
    .select({ id: stockMoves.refId })
    .from(stockMoves)
    .where(and(eq(stockMoves.productId, query.productId), within(stockMoves.date, query)));
}

function isSaleOrReturn(context: Context, query: ReportQuery): Condition {
  return and(
    inScope(context, documents, query.branchId),
    inArray(documents.kind, ['invoice', 'creditNote']),
    ne(documents.status, 'draft'),
    within(documents.date, query),
  );
}

function lessReturns(column: SQLiteColumn): SQL<number> {
  return sum(sql`iif(${documents.kind} = 'invoice', ${column}, -${column})`);
}
