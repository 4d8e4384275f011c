import { gunzipSync } from 'node:zlib';
import type { Page } from '@mizan/domain/api/paging';
import type { Period } from '@mizan/domain/days';
import { xmlFileNameOf } from '@mizan/domain/eInvoiceNames';
import { limits } from '@mizan/domain/limits';
import { canManageEInvoicing } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { and, count, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { documents } from '../../db/schema/documents';
import { eInvoices, eInvoiceStamps } from '../../db/schema/eInvoicing';
import { inScope, requirePermission } from '../../db/scope';
import { within, type Condition } from '../../db/sql';
import { FileAnswer } from '../../http/fileAnswer';
import { writeZip, type ZipFile } from '../../http/zip';
import { eInvoiceOf, findEInvoice } from './queries';

const FILES_A_STEP = '20';

export function getXml(context: Context, id: string): FileAnswer {
  findEInvoice(context, id);
  const [file] = readFiles(context, eq(eInvoices.documentId, id)).items;
  if (!file || !eInvoiceOf(context, id)?.qr) throw new Refusal('xmlNotReady');
  return new FileAnswer('application/xml', [file.bytes]);
}

/** A zip of every stamped document. What is not accepted is in a folder named for its state. */
export function exportXml(context: Context, period: Period): AsyncIterable<Uint8Array> {
  requirePermission(context, canManageEInvoicing);
  const chosen = and(
    inScope(context, eInvoices),
    within(eInvoices.date, period),
    isNotNull(eInvoices.stampSeq),
  );
  const files = context.db.select({ rows: count() }).from(eInvoices).where(chosen).get()?.rows;
  if (!files) throw new Refusal('noEInvoices');
  if (files > limits.eInvoiceExport) throw new Refusal('tooManyEInvoices');
  return writeZip(listInSteps(context, chosen), context.now);
}

async function* listInSteps(context: Context, chosen: Condition): AsyncGenerator<ZipFile> {
  let cursor: string | undefined;
  do {
    const page = readFiles(context, chosen, cursor);
    for (const { name, bytes } of page.items) yield { name, parts: [bytes] };
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

function readFiles(
  { db }: Context,
  chosen: Condition,
  cursor?: string,
): Page<{ name: string; bytes: Buffer }> {
  const paging = pageBy(eInvoices, 'date', 'asc', { cursor, limit: FILES_A_STEP });
  const { kind, number, at, company } = documents;
  const rows = db
    .select({
      seq: eInvoices.seq,
      date: eInvoices.date,
      state: eInvoices.state,
      xml: eInvoiceStamps.xml,
      clearedXml: eInvoiceStamps.clearedXml,
      document: { kind, number, at, company },
    })
    .from(eInvoices)
    .innerJoin(documents, eq(documents.id, eInvoices.documentId))
    .innerJoin(eInvoiceStamps, eq(eInvoiceStamps.seq, eInvoices.stampSeq))
    .where(and(chosen, paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();

  return paging.toPage(rows, ({ state, xml, clearedXml, document }) => {
    const folder = state === 'waiting' || state === 'rejected' ? `${state}/` : '';
    return { name: folder + xmlFileNameOf(document), bytes: gunzipSync(clearedXml ?? xml) };
  });
}
