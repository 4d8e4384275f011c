import type { DocumentQuery, DocumentSummary, TradeDocument } from '@mizan/domain/api/documents';
import type { Page } from '@mizan/domain/api/paging';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { documentLines, documents } from '../../db/schema/documents';
import { inScope, requireInScope } from '../../db/scope';
import { equalsIfGiven, within, type Condition } from '../../db/sql';
import { matchesNumberOrParty } from '../parties/queries';

const documentById = prepared((db) =>
  db
    .select()
    .from(documents)
    .where(eq(documents.id, param('id'))),
);

const linesOfDocument = prepared((db) =>
  db
    .select()
    .from(documentLines)
    .where(eq(documentLines.documentId, param('id')))
    .orderBy(documentLines.position),
);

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

export function getDocument(context: Context, kind: DocumentKind, id: string): TradeDocument {
  const { seq, companyId, ...document } = findDocument(context, kind, id);
  const lines = linesOfDocument(context.db).all({ id });
  return { ...document, lines: lines.map(({ documentId, cost, ...line }) => line) };
}

const summaryFields = {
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
  total: documents.total,
  paid: documents.paid,
};

export function listDocuments(
  context: Context,
  kind: DocumentKind,
  query: DocumentQuery,
): Page<DocumentSummary> {
  const paging = pageBy(documents, 'date', 'desc', query);
  const rows = context.db
    .select(summaryFields)
    .from(documents)
    .where(
      and(
        inScope(context, documents, query.branchId),
        eq(documents.kind, kind),
        hasStatus(query.status),
        equalsIfGiven(documents.partyId, query.partyId),
        within(documents.date, query),
        matchesNumberOrParty(context, documents, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, ...summary }) => summary);
}

function hasStatus(status: DocumentQuery['status']): Condition {
  if (status === 'unpaid') return inArray(documents.status, ['issued', 'received', 'partPaid']);
  if (status === 'held')
    return and(eq(documents.status, 'draft'), eq(documents.heldForOwner, true));
  return equalsIfGiven(documents.status, status);
}
