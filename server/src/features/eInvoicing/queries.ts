import type { EInvoice, EInvoiceState, EInvoicingStatus } from '@mizan/domain/api/eInvoicing';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import { findSellerProblems } from '@mizan/domain/eInvoiceRules';
import { limits } from '@mizan/domain/limits';
import { canManageEInvoicing } from '@mizan/domain/permissions';
import { companyAsTrader } from '@mizan/domain/traders';
import { and, count, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { documents } from '../../db/schema/documents';
import { eInvoices, eInvoiceStamps } from '../../db/schema/eInvoicing';
import { inScope, requireInScope, requirePermission } from '../../db/scope';
import { findLatestUnit, standingOf } from './units';

const eInvoiceByDocument = prepared((db) =>
  db
    .select({
      companyId: eInvoices.companyId,
      branchId: documents.branchId,
      kind: documents.kind,
      state: eInvoices.state,
      needsClearance: eInvoices.needsClearance,
      messages: eInvoices.messages,
      qr: eInvoiceStamps.qr,
    })
    .from(eInvoices)
    .innerJoin(documents, eq(documents.id, eInvoices.documentId))
    .leftJoin(eInvoiceStamps, eq(eInvoiceStamps.seq, eInvoices.stampSeq))
    .where(eq(eInvoices.documentId, param('id'))),
);

export function findEInvoice(
  context: Context,
  id: string,
): { state: EInvoiceState; kind: DocumentKind } {
  return requireInScope(context, eInvoiceByDocument(context.db).get({ id }));
}

/** For a document that the caller has already found. A draft, or one from before joining, has none. */
export function eInvoiceOf({ db, company }: Context, id: string): EInvoice | undefined {
  const found = company.eInvoicing ? eInvoiceByDocument(db).get({ id }) : undefined;
  if (!found) return undefined;

  const { state, needsClearance, messages, qr } = found;
  const isHeldBack = state === 'rejected' || (state === 'waiting' && needsClearance);
  return { state, needsClearance, messages, qr: isHeldBack ? null : qr };
}

export function getStatus(context: Context): EInvoicingStatus {
  requirePermission(context, canManageEInvoicing);
  const unit = findLatestUnit(context);
  return {
    isServerSetUp: context.vault !== undefined,
    standing: standingOf(context, unit),
    missing: findSellerProblems(companyAsTrader(context.company)),
    certificateEndsAt: unit && !unit.retired ? unit.certificateEndsAt : null,
    counts: {
      waiting: countIn(context, 'waiting'),
      warned: countIn(context, 'warned'),
      rejected: countIn(context, 'rejected'),
    },
  };
}

export function countIn(context: Context, state: EInvoiceState): number {
  const { db } = context;
  const first = db
    .select({ seq: eInvoices.seq })
    .from(eInvoices)
    .where(and(inScope(context, eInvoices), eq(eInvoices.state, state)))
    .limit(limits.eInvoiceCount)
    .as('first');
  return db.select({ rows: count() }).from(first).get()?.rows ?? 0;
}
