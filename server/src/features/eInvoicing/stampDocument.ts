import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { TradeDocument } from '@mizan/domain/api/documents';
import { exemptionOf } from '@mizan/domain/exemptionReasons';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared, preparedInsert } from '../../db/prepared';
import { eInvoiceStamps, eInvoiceUnits } from '../../db/schema/eInvoicing';
import { findDocument } from '../documents/queries';
import { findProduct } from '../products/queries';
import type { WorkingUnit } from './units';
import { stampXml } from './xml/stampXml';
import type { TaxDocument } from './xml/taxDocument';

const insertStamp = preparedInsert(eInvoiceStamps);
const advanceChain = prepared((db) =>
  db
    .update(eInvoiceUnits)
    .set({ lastCounter: sql`${param('counter')}`, lastHash: sql`${param('hash')}` })
    .where(eq(eInvoiceUnits.id, param('id'))),
);

/** Makes the document the next link in the unit's chain, and answers with the stamp's `seq`. */
export function stampDocument(
  context: Context,
  unit: WorkingUnit,
  document: TradeDocument,
): number {
  const { db, now } = context;
  const link = { uuid: randomUUID(), counter: unit.lastCounter + 1, previousHash: unit.lastHash };
  const stamp = stampXml(toTaxDocument(context, document), link, unit.credentials, now);

  advanceChain(db).run({ id: unit.id, counter: stamp.counter, hash: stamp.hash });
  return insertStamp(db, {
    ...stamp,
    unitId: unit.id,
    documentId: document.id,
    xml: gzipSync(stamp.xml),
  });
}

function toTaxDocument(context: Context, document: TradeDocument): TaxDocument {
  if (!document.originalId) return { ...document, kind: 'invoice' };

  const { number, at } = findDocument(context, 'invoice', document.originalId);
  // An invoice from before joining may have no reason on its lines, where its products now do.
  const lines = document.lines.map((line) =>
    line.taxCategory === 'standard' || exemptionOf(line)
      ? line
      : { ...line, exemptionReason: findProduct(context, line.productId).exemptionReason },
  );
  return { ...document, kind: 'creditNote', lines, amends: { number, at, reason: document.note } };
}
