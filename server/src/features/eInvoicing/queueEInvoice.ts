import type { TradeDocument } from '@mizan/domain/api/documents';
import {
  findBuyerProblems,
  findEInvoiceProblem,
  needsClearance,
} from '@mizan/domain/eInvoiceRules';
import { Refusal } from '@mizan/domain/refusals';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { preparedInsert } from '../../db/prepared';
import { documents } from '../../db/schema/documents';
import { eInvoices } from '../../db/schema/eInvoicing';
import { findDocument } from '../documents/queries';
import { getParty } from '../parties/queries';
import { sendWaiting } from './sendWaiting';
import { stampDocument } from './stampDocument';
import { findWorkingUnit } from './units';

/** The authority allows 24 hours. */
const WARNING_AFTER_HOURS = 18;

const insertEInvoice = preparedInsert(eInvoices);

export function queueEInvoice(context: Context, invoice: TradeDocument): void {
  if (!context.company.eInvoicing) return;
  const { code, line } = findEInvoiceProblem(invoice) ?? {};
  if (code) throw new Refusal(code, line && { [`lines[${line.position}].productId`]: code });
  stampAndQueue(context, invoice);
}

/** A return is never refused for the details of its invoice, which may be from before joining. */
export function queueECreditNote(context: Context, note: TradeDocument): void {
  if (!context.company.eInvoicing || amendsSaleBeforeVat(context, note)) return;
  const { party, partyId, company } = note;
  if (!party || !partyId || Object.keys(findBuyerProblems(party, company)).length === 0) {
    return stampAndQueue(context, note);
  }

  const buyer = { ...party, address: getParty(context, partyId).address };
  stampAndQueue(context, changeTraders(context, note, { company, party: buyer }));
}

/** A sale made before registering for VAT was no tax invoice, and the rules would refuse its note. */
function amendsSaleBeforeVat(context: Context, { originalId, vatRate }: TradeDocument): boolean {
  if (!originalId || vatRate !== 0) return false;
  return !findDocument(context, 'invoice', originalId).company.taxNo;
}

export function changeTraders(
  { db }: Context,
  document: TradeDocument,
  traders: Pick<TradeDocument, 'company' | 'party'>,
): TradeDocument {
  db.update(documents).set(traders).where(eq(documents.id, document.id)).run();
  return { ...document, ...traders };
}

/** With no working unit the sale still goes through, and is stamped once there is one. */
export function stampAndQueue(context: Context, document: TradeDocument): void {
  const { db, company, now } = context;
  const unit = findWorkingUnit(context);
  insertEInvoice(db, {
    documentId: document.id,
    companyId: company.id,
    date: document.date,
    state: 'waiting',
    needsClearance: needsClearance(document),
    messages: [],
    stampSeq: unit && stampDocument(context, unit, document),
    queuedAt: now.toISOString(),
    warnAt: addHours(document.at, WARNING_AFTER_HOURS).toISOString(),
  });
  context.afterCommit.push((services) => void sendWaiting(services, company.id));
}
