import type { DocumentSummary } from '@mizan/domain/api/documents';
import { shiftDay } from '@mizan/domain/days';
import { ONE_UNIT } from '@mizan/domain/money';
import type { Context } from '../../server/src/context';
import { listDocuments } from '../../server/src/features/documents/queries';
import { commands } from './commands';
import type { Demo } from './team';

const lines = [{ position: 0, qty: ONE_UNIT }];

export function planReturnsAndVoid(demo: Demo): void {
  demo.plan(demo.manager, 16, (context) => {
    const id = recentSale(context, ({ partyId }) => partyId !== null);
    commands.returnFromInvoice(context, { lines, reason: 'زيادة عن الطلب' }, id);
  });
  demo.plan(demo.manager, 9, (context) => {
    const id = recentSale(context, ({ partyId }) => partyId === null);
    commands.returnFromInvoice(context, { lines, reason: 'عبوة تالفة' }, id);
  });
  demo.plan(demo.manager, 6, (context) => {
    const id = recentSale(context, ({ partyId }) => partyId === null);
    commands.voidInvoice(context, { reason: 'سُجّلت مرتين' }, id);
  });
}

function recentSale(context: Context, matches: (sale: DocumentSummary) => boolean): string {
  const sale = listDocuments(context, 'invoice', { to: shiftDay(context.today, -1) }).items.find(
    matches,
  );
  if (!sale) throw new Error('The demo company has made no such sale');
  return sale.id;
}
