import type { Page } from '@mizan/domain/api/paging';
import type { ProductLine, ProductLinesQuery } from '@mizan/domain/api/reports';
import { and, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { documentLines, documents } from '../../db/schema/documents';
import { inScope } from '../../db/scope';
import { sum, within } from '../../db/sql';
import { findProduct } from '../products/queries';

const { seq, id, kind, number, date, status } = documents;
const { documentId, documentDate, productId, qty, net } = documentLines;

/** The invoices and credit notes behind one product's row. */
export function listProductLines(context: Context, query: ProductLinesQuery): Page<ProductLine> {
  const product = findProduct(context, query.productId);
  const paging = pageBy(documents, 'date', 'desc', query);
  const onPage = context.db
    .selectDistinct({ seq })
    .from(documentLines)
    // A cross join makes SQLite read the tables in the order given.
    .crossJoin(documents)
    .where(
      and(
        eq(productId, product.id),
        within(documentDate, { from: query.from, to: paging.lastKey ?? query.to }),
        eq(id, documentId),
        inScope(context, documents, query.branchId),
        inArray(kind, ['invoice', 'creditNote']),
        ne(status, 'draft'),
        paging.afterCursor,
      ),
    )
    .orderBy(desc(documentDate), desc(seq))
    .limit(paging.limit);

  const rows = context.db
    .select({ seq, id, kind, number, date, qty: lessReturns(qty), sales: lessReturns(net) })
    .from(documents)
    .crossJoin(documentLines)
    // The plus keeps SQLite off the index by product.
    .where(and(inArray(seq, onPage), eq(documentId, id), eq(sql`+${productId}`, product.id)))
    .groupBy(seq)
    .orderBy(...paging.order)
    .all();
  return paging.toPage(rows, ({ seq, ...line }) => line);
}

function lessReturns(column: SQLiteColumn): SQL<number> {
  return sum(sql`iif(${kind} = 'invoice', ${column}, -${column})`);
}
