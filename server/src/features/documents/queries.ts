import type { DocumentQuery, DocumentSummary, TradeDocument } from '@mizan/domain/api/documents';
import type { Page } from '@mizan/domain/api/paging';
import type { ReturnableDocument } from '@mizan/domain/api/returns';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import { and, eq, inArray, sql, getTableColumns } from 'drizzle-orm';
import { settlementsOf } from '../../books/allocations';
import type { Context } from '../../context';
import { pageBy, pageThrough } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { documentLines, documents, type DocumentRow } from '../../db/schema/documents';
import { inScope, requireInScope } from '../../db/scope';
import { equalsIfGiven, within, type Condition } from '../../db/sql';
import { searchRecords, type RecordSearch } from '../parties/queries';

const documentById = prepared((db) =>
  db
    .select()
    .from(documents)
    .where(eq(documents.id, param('id'))),
);

const { documentDate, ...lineFields } = getTableColumns(documentLines);
const linesOfDocument = prepared((db) =>
  db
    .select(lineFields)
    .from(documentLines)
    .where(eq(documentLines.documentId, param('id')))
    .orderBy(documentLines.position),
);

const returnsOfDocument = prepared((db) =>
  db
    .select()
    .from(documents)
    .where(eq(documents.originalId, param('id')))
    .orderBy(documents.seq),
);

type LineRow = Omit<typeof documentLines.$inferSelect, 'documentDate'>;
export type CostedLine = LineRow & { returnedQty: number };

export function documentExists(context: Context, id: string): boolean {
  return documentById(context.db).get({ id }) !== undefined;
}

export function findDocument(
  context: Context,
  kind: DocumentKind,
  id: string,
): typeof documents.$inferSelect {
  const row = documentById(context.db).get({ id });
  return requireInScope(context, row?.kind === kind ? row : undefined);
}

/** The lines, with their cost, of a document that the caller has already found. */
function findLines(context: Context, { id }: { id: string }): LineRow[] {
  return linesOfDocument(context.db).all({ id });
}

/** The returns from a document that the caller has already found, oldest first. */
export function findReturns(context: Context, { id }: { id: string }): DocumentRow[] {
  return returnsOfDocument(context.db).all({ id });
}

export function getDocument(context: Context, kind: DocumentKind, id: string): TradeDocument {
  const { seq, companyId, ...document } = findDocument(context, kind, id);
  const lines = findLines(context, document);
  return { ...document, lines: lines.map(({ documentId, cost, ...line }) => line) };
}

export function findReturnableLines(
  context: Context,
  document: { id: string },
  returns: { id: string }[],
): CostedLine[] {
  const returned = new Map<number, number>();
  for (const { position, qty } of returns.flatMap((note) => findLines(context, note))) {
    returned.set(position, (returned.get(position) ?? 0) + qty);
  }
  return findLines(context, document).map((line) => ({
    ...line,
    returnedQty: returned.get(line.position) ?? 0,
  }));
}

export function getReturnable(
  context: Context,
  kind: 'invoice' | 'bill',
  id: string,
): ReturnableDocument {
  const { seq, companyId, ...document } = findDocument(context, kind, id);
  const returns = findReturns(context, document);
  const lines = findReturnableLines(context, document, returns);
  return {
    ...document,
    lines: lines.map(({ documentId, cost, ...line }) => line),
    returns: returns.map((row) => ({ ...toSummary(row), note: row.note })),
    settlements: document.partyId ? settlementsOf(context, document) : [],
  };
}

const summaryColumns = {
  seq: documents.seq,
  id: documents.id,
  kind: documents.kind,
  number: documents.number,
  status: documents.status,
  heldForOwner: documents.heldForOwner,
  branchId: documents.branchId,
  partyId: documents.partyId,
  party: documents.party,
  date: documents.date,
  dueDate: documents.dueDate,
  subtotal: documents.subtotal,
  vat: documents.vat,
  total: documents.total,
  paid: documents.paid,
};

export function toSummary(row: DocumentSummary): DocumentSummary {
  return {
    id: row.id,
    kind: row.kind,
    number: row.number,
    status: row.status,
    heldForOwner: row.heldForOwner,
    branchId: row.branchId,
    partyId: row.partyId,
    party: row.party,
    date: row.date,
    dueDate: row.dueDate,
    subtotal: row.subtotal,
    vat: row.vat,
    total: row.total,
    paid: row.paid,
  };
}

export function listDocuments(
  context: Context,
  kind: DocumentKind,
  query: DocumentQuery,
  only?: Condition,
): Page<DocumentSummary> {
  const paging = pageBy(documents, 'date', 'desc', query);
  const search = searchRecords(context, documents, query.search);
  const wanted = and(
    inScope(context, documents, query.branchId),
    eq(documents.kind, kind),
    hasStatus(query.status),
    equalsIfGiven(documents.partyId, query.partyId),
    within(documents.date, query),
    search?.matches,
    only,
  );
  const index = narrowestIndex(query, search);
  const rows = context.db
    .select(summaryColumns)
    .from(documents)
    .where(index ? pageThrough(documents, index, wanted, paging) : and(wanted, paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toSummary);
}

function narrowestIndex(query: DocumentQuery, search?: RecordSearch): string | undefined {
  const { status, partyId } = query;
  if (search?.by === 'number') return 'documents_number';
  // A company has fewer of these than a good customer has invoices.
  if (status === 'draft' || status === 'held' || status === 'void') return 'documents_status';
  if (search || partyId) return 'documents_party';
  return status && status !== 'paid' ? 'documents_status' : undefined;
}

// Spelled as the index by status spells it, so that SQLite can use that index.
const isNotPaid = sql`${documents.status} <> 'paid'`;

export function hasStatus(status: DocumentQuery['status']): Condition {
  if (status === undefined || status === 'paid') return equalsIfGiven(documents.status, status);
  if (status === 'unpaid') {
    return and(isNotPaid, inArray(documents.status, ['issued', 'received', 'partPaid']));
  }
  if (status === 'held') return and(hasStatus('draft'), eq(documents.heldForOwner, true));
  return and(isNotPaid, eq(documents.status, status));
}
