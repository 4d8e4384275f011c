import type { Invoice } from '@mizan/domain/api/invoices';
import { shiftDay } from '@mizan/domain/days';
import { ONE_UNIT, prorate } from '@mizan/domain/money';
import { calculateTotals } from '@mizan/domain/totals';
import type { Context } from '../../server/src/context';
import type { Catalogue } from './catalogue';
import { commands } from './commands';
import type { Demo } from './team';

const DAYS_BETWEEN_SALES = 0.13;

export function sellAndCollect(demo: Demo, catalogue: Catalogue, daysAgo: number): void {
  const { random } = demo;
  for (let salesLeft = random.between(3, 7); salesLeft > 0; salesLeft--) {
    const atMain = random.chance(0.6);
    const seller = atMain ? demo.cashier : demo.owner;
    const branchId = atMain ? demo.mainBranchId : demo.secondBranchId;
    demo.act(seller, daysAgo + salesLeft * DAYS_BETWEEN_SALES, (context) => {
      const invoice = sell(context, demo, catalogue, branchId);
      const half = prorate(invoice.total, 1, 2);
      if (random.chance(0.8)) collect(context, invoice, random.chance(0.85) ? invoice.total : half);
    });
  }
}

function sell(context: Context, { random }: Demo, catalogue: Catalogue, branchId: string): Invoice {
  const basket = new Set(
    Array.from({ length: random.between(1, 4) }, () => random.pick(catalogue.products)),
  );
  const lines = [...basket].map(({ id, price, taxCategory }) => ({
    productId: id,
    qty: random.between(1, 3) * ONE_UNIT,
    unitPrice: price,
    discount: 0,
    taxCategory,
  }));

  if (random.chance(0.3)) {
    const partyId = random.pick(catalogue.customers).id;
    return commands.saveInvoice(context, {
      status: 'issued',
      branchId,
      lines,
      partyId,
      dueDate: shiftDay(context.today, 14),
    });
  }
  const { total } = calculateTotals(
    lines,
    context.company.vatRate,
    context.company.pricesIncludeVat,
  );
  return commands.saveInvoice(context, {
    status: 'issued',
    branchId,
    lines,
    payments: [{ method: random.chance(0.6) ? 'card' : 'cash', amount: total }],
  });
}

function collect(context: Context, { id, partyId, branchId }: Invoice, amount: number): void {
  if (!partyId) return;
  commands.recordVoucher(context, {
    type: 'receipt',
    method: 'transfer',
    branchId,
    partyId,
    amount,
    allocations: [{ documentId: id, amount }],
  });
}
