import { gunzipSync } from 'node:zlib';
import { and, eq } from 'drizzle-orm';
import { commit, type Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { documents } from '../../db/schema/documents';
import {
  eInvoices,
  eInvoiceStamps,
  type EInvoiceRow,
  type StampRow,
} from '../../db/schema/eInvoicing';
import type { Services } from '../../services';
import { getDocument } from '../documents/queries';
import { inTurn, ownerContext } from './background';
import type { Gateway, Verdict } from './parts';
import { changeEInvoice, recordVerdict } from './recordVerdict';
import { stampDocument } from './stampDocument';
import { credentialsOf, findWorkingUnit } from './units';

const firstWaiting = prepared((db) =>
  db
    .select({
      entry: eInvoices,
      stamp: eInvoiceStamps,
      document: { id: documents.id, kind: documents.kind, number: documents.number },
    })
    .from(eInvoices)
    .innerJoin(documents, eq(documents.id, eInvoices.documentId))
    .leftJoin(eInvoiceStamps, eq(eInvoiceStamps.seq, eInvoices.stampSeq))
    .where(and(eq(eInvoices.companyId, param('companyId')), eq(eInvoices.state, 'waiting')))
    .orderBy(eInvoices.queuedAt, eInvoices.seq),
);

/** Sends a company's documents, oldest first, until none is left or the gateway fails. */
export function sendWaiting(services: Services, companyId: string): Promise<void> {
  return inTurn(companyId, async () => {
    let mayHaveMore = true;
    while (mayHaveMore) mayHaveMore = await takeNextStep(services, companyId);
  }).catch((error: unknown) =>
    services.log.error({ err: error, companyId }, 'sending e-invoices failed'),
  );
}

async function takeNextStep(services: Services, companyId: string): Promise<boolean> {
  const context = ownerContext(services, companyId);
  const unit = findWorkingUnit(context);
  if (!services.eInvoicing || !unit) return false;
  if (unit.retryAt && unit.retryAt > context.now.toISOString()) return false;
  const next = firstWaiting(context.db).get({ companyId });
  if (!next) return false;

  const { entry, stamp, document } = next;
  if (!stamp) {
    commit(services, context, () => {
      const stampSeq = stampDocument(
        context,
        unit,
        getDocument(context, document.kind, document.id),
      );
      changeEInvoice(context, entry, { stampSeq });
    });
    return true;
  }

  const verdict = await send(context, services.eInvoicing.gateway, entry, stamp);
  const answered = ownerContext(services, companyId);
  commit(services, answered, () =>
    recordVerdict(answered, { unit, entry, stamp, document }, verdict),
  );
  return true;
}

async function send(
  context: Context,
  gateway: Gateway,
  entry: EInvoiceRow,
  stamp: StampRow,
): Promise<Verdict> {
  const credentials = credentialsOf(context, stamp.unitId);
  if (!credentials) return { outcome: 'unauthorized' };

  const submission = { ...stamp, xml: gunzipSync(stamp.xml).toString() };
  return entry.needsClearance
    ? gateway.clear(credentials, submission)
    : gateway.report(credentials, submission);
}
