import type { Bill } from '@mizan/domain/api/bills';
import type { DocumentQuery, DocumentSummary } from '@mizan/domain/api/documents';
import type { Page } from '@mizan/domain/api/paging';
import { toSearchText } from '@mizan/domain/arabicText';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { supplierReferences } from '../../db/schema/bills';
import { documents } from '../../db/schema/documents';
import { inScope } from '../../db/scope';
import type { Condition } from '../../db/sql';
import { getReturnable, listDocuments } from '../documents/queries';

const referenceOfBill = prepared((db) =>
  db
    .select()
    .from(supplierReferences)
    .where(eq(supplierReferences.billId, param('id'))),
);

export function getBill(context: Context, id: string): Bill {
  const bill = getReturnable(context, 'bill', id);
  const reference = referenceOfBill(context.db).get({ id });
  return {
    ...bill,
    supplierNumber: reference?.number ?? null,
    supplierDate: reference?.date ?? null,
  };
}

/** A search also finds a bill by the supplier's own number. */
export function listBills(context: Context, query: DocumentQuery): Page<DocumentSummary> {
  if (!query.search) return listDocuments(context, 'bill', query);
  const numbered = context.db
    .select({ id: supplierReferences.billId })
    .from(supplierReferences)
    .where(hasSupplierNumber(context, query.search));
  return listDocuments(context, 'bill', query, inArray(documents.id, numbered));
}

/** Looks in every branch, since the same paper can be entered at two. */
export function hasBillNumbered(context: Context, partyId: string, number: string): boolean {
  const earlier = context.db
    .select({ id: documents.id })
    .from(supplierReferences)
    // A cross join makes SQLite start from the number, not from all of the supplier's bills.
    .crossJoin(documents)
    .where(
      and(
        hasSupplierNumber(context, number),
        eq(documents.id, supplierReferences.billId),
        eq(documents.partyId, partyId),
        notInArray(documents.status, ['draft', 'void']),
      ),
    )
    .get();
  return earlier !== undefined;
}

function hasSupplierNumber(context: Context, number: string): Condition {
  return and(
    inScope(context, supplierReferences),
    eq(supplierReferences.numberKey, toSearchText(number)),
  );
}
