import type { VoucherType } from '@mizan/domain/api/vouchers';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { counters } from '../db/schema/journal';

const advanceCounter = prepared((db) =>
  db
    .insert(counters)
    .values({ companyId: param('companyId'), series: param('series'), last: 1 })
    .onConflictDoUpdate({
      target: [counters.companyId, counters.series],
      set: { last: sql`${counters.last} + 1` },
    })
    .returning({ last: counters.last }),
);

/** A refused write rolls the counter back with everything else, so numbers have no gaps. */
export function takeNextNumber(context: Context, series: DocumentKind | VoucherType): number {
  return advanceCounter(context.db).get({ companyId: context.company.id, series }).last;
}
