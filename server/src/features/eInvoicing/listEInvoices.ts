import type { Trader } from '@mizan/domain/api/documents';
import type { EInvoiceQuery, EInvoiceSummary } from '@mizan/domain/api/eInvoicing';
import type { Page } from '@mizan/domain/api/paging';
import { limits } from '@mizan/domain/limits';
import { canManageEInvoicing } from '@mizan/domain/permissions';
import { and, eq, gte, inArray, isNotNull, min } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy, pageThrough } from '../../db/paging';
import { documents } from '../../db/schema/documents';
import { eInvoices } from '../../db/schema/eInvoicing';
import { inScope, requirePermission } from '../../db/scope';
import { equalsIfGiven, type Condition } from '../../db/sql';
import { searchRecords } from '../parties/queries';
import { countIn } from './queries';

const isItsDocument = eq(documents.id, eInvoices.documentId);

export function listEInvoices(context: Context, query: EInvoiceQuery): Page<EInvoiceSummary> {
  requirePermission(context, canManageEInvoicing);
  const search = searchRecords(context, documents, query.search);
  const hasState = equalsIfGiven(eInvoices.state, query.state);

  // The documents have the indexes that a search needs.
  if (search && !isRareState(context, query)) {
    const paging = pageBy(documents, 'date', 'desc', query);
    const wanted = and(search.matches, hasEInvoice(context, hasState));
    const rows = selectEInvoices(context, documents)
      .where(pageThrough(documents, `documents_${search.by}`, wanted, paging))
      .orderBy(...paging.order)
      .all();
    return paging.toPage(rows, toSummary);
  }

  const paging = pageBy(eInvoices, query.state ? 'queuedAt' : 'date', 'desc', query);
  const rows = selectEInvoices(context, eInvoices)
    .where(and(inScope(context, eInvoices), hasState, search?.matches, paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toSummary);
}

function isRareState(context: Context, { state }: EInvoiceQuery): boolean {
  return state !== undefined && countIn(context, state) < limits.eInvoiceCount;
}

function hasEInvoice(context: Context, hasState: Condition): Condition {
  const { db } = context;
  const firstDay = db
    .select({ day: min(eInvoices.date) })
    .from(eInvoices)
    .where(inScope(context, eInvoices));
  return and(
    inScope(context, documents),
    inArray(documents.kind, ['invoice', 'creditNote']),
    // Passes over the years before the company joined.
    gte(documents.date, firstDay),
    // Not `exists`, which SQLite makes a join of, and then reads on past a full page.
    isNotNull(
      db.select({ seq: eInvoices.seq }).from(eInvoices).where(and(isItsDocument, hasState)),
    ),
  );
}

function selectEInvoices({ db }: Context, pagedBy: typeof documents | typeof eInvoices) {
  return db
    .select({
      seq: pagedBy.seq,
      queuedAt: eInvoices.queuedAt,
      date: eInvoices.date,
      state: eInvoices.state,
      needsClearance: eInvoices.needsClearance,
      id: documents.id,
      kind: documents.kind,
      number: documents.number,
      total: documents.total,
      party: documents.party,
    })
    .from(eInvoices)
    .innerJoin(documents, isItsDocument);
}

type Row = Omit<EInvoiceSummary, 'partyName'> & {
  seq: number;
  queuedAt: string;
  party: Trader | null;
};

function toSummary({ seq, queuedAt, party, ...summary }: Row): EInvoiceSummary {
  return { ...summary, partyName: party?.name ?? null };
}
