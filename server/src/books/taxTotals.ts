import type { TradeDocument } from '@mizan/domain/api/documents';
import type { TaxCategory } from '@mizan/domain/totals';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { taxTotals } from '../db/schema/journal';

const addToDay = prepared((db) =>
  db
    .insert(taxTotals)
    .values({
      companyId: param('companyId'),
      date: param('date'),
      branchId: param('branchId'),
      kind: param('kind'),
      category: param('category'),
      net: param('net'),
    })
    .onConflictDoUpdate({
      target: [
        taxTotals.companyId,
        taxTotals.date,
        taxTotals.branchId,
        taxTotals.kind,
        taxTotals.category,
      ],
      set: { net: sql`net + excluded.net` },
    }),
);

type TaxedDocument = Pick<
  TradeDocument,
  'kind' | 'branchId' | 'date' | 'vatRate' | 'vat' | 'lines'
>;

export function addToTaxTotals({ db, company }: Context, document: TaxedDocument): void {
  const { kind, branchId, date } = document;
  // A standard product on a document at 0%, such as an export, is declared as zero-rated.
  const isUntaxed = document.vatRate === 0 && document.vat === 0;

  const nets = new Map<TaxCategory, number>();
  for (const { taxCategory, net } of document.lines) {
    const category = isUntaxed && taxCategory === 'standard' ? 'zeroRated' : taxCategory;
    nets.set(category, (nets.get(category) ?? 0) + net);
  }
  for (const [category, net] of nets) {
    addToDay(db).run({ companyId: company.id, date, branchId, kind, category, net });
  }
}
