import type { Bill } from '@mizan/domain/api/bills';
import type { DocumentQuery, DocumentSummary } from '@mizan/domain/api/documents';
import type { Page } from '@mizan/domain/api/paging';
import { toSearchText } from '@mizan/domain/arabicText';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { supplierReferences } from '../../db/schema/bills';
import { documents } from '../../db/schema/documents';
import { inScope } from '../../db/scope';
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
  const { search, ...filters } = query;
  const bySupplierNumber = search ? findBySupplierNumber(context, search) : [];
  if (bySupplierNumber.length === 0) return listDocuments(context, 'bill', query);

  // Two lookups, because with an `or` between them SQLite would read every bill.
  const byOwnNumber = context.db
    .select({ seq: documents.seq })
    .from(documents)
    .where(
      and(
        inScope(context, documents),
        eq(documents.kind, 'bill'),
        eq(documents.number, Number(toSearchText(search))),
      ),
    )
    .all();
  const found = [...bySupplierNumber, ...byOwnNumber].map(({ seq }) => seq);
  return listDocuments(context, 'bill', filters, inArray(documents.seq, found));
}

/** Looks in every branch, since the same paper can be entered at two. */
export function hasBillNumbered(context: Context, partyId: string, number: string): boolean {
  return findBySupplierNumber(context, number).some(
    (bill) => bill.partyId === partyId && bill.status !== 'draft' && bill.status !== 'void',
  );
}

function findBySupplierNumber(context: Context, number: string): (typeof documents.$inferSelect)[] {
  const billIds = context.db
    .select({ id: supplierReferences.billId })
    .from(supplierReferences)
    .where(
      and(
        inScope(context, supplierReferences),
        eq(supplierReferences.numberKey, toSearchText(number)),
      ),
    );
  return context.db.select().from(documents).where(inArray(documents.id, billIds)).all();
}
