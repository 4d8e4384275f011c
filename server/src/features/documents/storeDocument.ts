import { statusFromPaid } from '@mizan/domain/documentStatus';
import { canChangeHeldSale } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import { takeNextNumber } from '../../books/numbering';
import { addToTaxTotals } from '../../books/taxTotals';
import type { Context } from '../../context';
import { preparedInsert } from '../../db/prepared';
import { documentLines, documents, type DocumentRow } from '../../db/schema/documents';
import type { NewDocument } from './composeDocument';
import { documentExists, findDocument } from './queries';

const insertRow = preparedInsert(documents);
const insertLine = preparedInsert(documentLines);

/** With no party there is nobody to owe anything, so the document starts out paid. */
export function numberDocument<Draft extends NewDocument>(context: Context, draft: Draft): Draft {
  const paid = draft.partyId ? 0 : draft.total;
  return {
    ...draft,
    number: takeNextNumber(context, draft.kind),
    paid,
    status: statusFromPaid(draft.kind, draft.total, paid),
    heldForOwner: false,
  };
}

export function insertDocument(context: Context, document: NewDocument): void {
  const { db } = context;
  insertRow(db, document);
  const { id: documentId, date: documentDate } = document;
  for (const line of document.lines) insertLine(db, { ...line, documentId, documentDate });
  if (document.number !== null) addToTaxTotals(context, document);
}

/** Answers with the draft as it was. */
export function deleteDraft(context: Context, kind: DocumentRow['kind'], id: string): DocumentRow {
  const draft = findDocument(context, kind, id);
  if (draft.status !== 'draft') throw new Refusal('notADraft');
  if (draft.heldForOwner && !canChangeHeldSale(context.actor)) throw new Refusal('heldForOwner');

  context.db.delete(documents).where(eq(documents.id, id)).run();
  return draft;
}

/** Saving under a draft's id replaces that draft. */
export function deleteEarlierDraft(
  context: Context,
  kind: DocumentRow['kind'],
  id: string | undefined,
): DocumentRow | undefined {
  return id && documentExists(context, id) ? deleteDraft(context, kind, id) : undefined;
}
