import type { OpenItem } from '@mizan/domain/api/openItems';
import { statusFromPaid } from '@mizan/domain/documentStatus';
import { eq, sql } from 'drizzle-orm';
import { recordChange } from '../changes/recordChange';
import type { Context } from '../context';
import { param, prepared, preparedInsert } from '../db/prepared';
import { documents } from '../db/schema/documents';
import { openItems, parties, partyTotals, type OpenItemRow } from '../db/schema/parties';
import { requireInScope } from '../db/scope';
import { addToOpenTotal } from './openTotals';

const insertItem = preparedInsert(openItems);
const itemById = prepared((db) =>
  db
    .select()
    .from(openItems)
    .where(eq(openItems.id, param('id'))),
);

const addToBalance = prepared((db) =>
  db
    .update(parties)
    .set({ balance: sql`${parties.balance} + ${param('amount')}` })
    .where(eq(parties.id, param('partyId'))),
);

const addToDayTotal = prepared((db) =>
  db
    .insert(partyTotals)
    .values({
      companyId: param('companyId'),
      partyId: param('partyId'),
      date: param('date'),
      branchId: param('branchId'),
      added: param('added'),
      deducted: param('deducted'),
    })
    .onConflictDoUpdate({
      target: [partyTotals.partyId, partyTotals.date, partyTotals.branchId],
      set: { added: sql`added + excluded.added`, deducted: sql`deducted + excluded.deducted` },
    }),
);

const updateRemaining = prepared((db) =>
  db
    .update(openItems)
    .set({ remaining: sql`${param('remaining')}` })
    .where(eq(openItems.id, param('id'))),
);

const updatePaid = prepared((db) =>
  db
    .update(documents)
    .set({
      paid: sql`${param('paid')}`,
      status: sql`iif(${documents.status} = 'void', 'void', ${param('status')})`,
    })
    .where(eq(documents.id, param('id'))),
);

interface NewOpenItem extends Omit<OpenItem, 'remaining'> {
  reversesId?: string;
}

/** The only way in which a party's balance changes. */
export function addOpenItem(context: Context, item: NewOpenItem): void {
  const { db, company } = context;
  const { id, kind, number, partyId, branchId, date, dueDate, amount, reversesId } = item;
  const place = { companyId: company.id, partyId, branchId, date };
  insertItem(db, { id, kind, number, dueDate, amount, remaining: amount, reversesId, ...place });
  addToBalance(db).run({ partyId, amount });
  addToDayTotal(db).run({ added: Math.max(amount, 0), deducted: Math.max(-amount, 0), ...place });
  addToOpenTotal(context, item, amount);
  recordChange(context, 'party', partyId);
  recordChange(context, 'openItem', id, amount === 0);
}

export function findOpenItem(context: Context, id: string): OpenItemRow {
  return requireInScope(context, itemById(context.db).get({ id }));
}

export function toOpenItem({ seq, companyId, reversesId, ...item }: OpenItemRow): OpenItem {
  return item;
}

/** A document's `paid` and status follow from here, except that a void stays void. */
export function setRemaining(context: Context, item: OpenItem, remaining: number): void {
  const { id, kind, amount } = item;
  addToOpenTotal(context, item, remaining - item.remaining);
  updateRemaining(context.db).run({ id, remaining });
  recordChange(context, 'openItem', id, remaining === 0);

  if (kind === 'invoice' || kind === 'bill' || kind === 'creditNote' || kind === 'supplierReturn') {
    const paid = Math.abs(amount - remaining);
    updatePaid(context.db).run({ id, paid, status: statusFromPaid(kind, Math.abs(amount), paid) });
  }
}
