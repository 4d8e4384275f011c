import type { Product } from '@mizan/domain/api/products';
import { shiftDay } from '@mizan/domain/days';
import { ONE_UNIT } from '@mizan/domain/money';
import type { Catalogue } from './catalogue';
import { commands } from './commands';
import { DAYS_OF_TRADING, type Demo } from './team';

const suppliers = [
  {
    name: 'شركة جبال البن للتجارة',
    phone: '0500000201',
    skuPrefix: 'COF',
    deliveredDaysAgo: [58, 36, 6],
  },
  { name: 'مصنع واحة التمور', phone: '0500000202', skuPrefix: 'DAT', deliveredDaysAgo: [47, 19] },
  { name: 'مؤسسة درب التوابل', phone: '0500000203', skuPrefix: 'SPC', deliveredDaysAgo: [42, 12] },
];

const CREDIT_DAYS = 30;
const PAID_AFTER_DAYS = 40;

export function buyFromSuppliers(demo: Demo, { products }: Catalogue): void {
  const deliveries = suppliers.flatMap(({ skuPrefix, deliveredDaysAgo, ...supplier }) => {
    const { id } = demo.act(demo.manager, DAYS_OF_TRADING, (context) =>
      commands.addParty(context, { ...supplier, kind: 'supplier' }),
    );
    const goods = products.filter(({ sku }) => sku.startsWith(skuPrefix));
    return deliveredDaysAgo.map((daysAgo) => ({ partyId: id, goods, daysAgo }));
  });

  deliveries.sort((first, second) => second.daysAgo - first.daysAgo);
  const billIds = deliveries.map(({ partyId, goods, daysAgo }) =>
    receive(demo, partyId, goods, daysAgo),
  );

  const damaged = { reason: 'وصلت الأكياس ممزقة', lines: [{ position: 0, qty: 2 * ONE_UNIT }] };
  demo.act(demo.manager, 5, (context) =>
    commands.returnFromBill(context, damaged, billIds.at(-1) ?? ''),
  );
}

function receive(demo: Demo, partyId: string, goods: Product[], daysAgo: number): string {
  const branchId = demo.mainBranchId;
  const { id, total: amount } = demo.act(demo.manager, daysAgo, (context) =>
    commands.saveBill(context, {
      status: 'received',
      branchId,
      partyId,
      supplierNumber: `INV-${4100 - daysAgo}`,
      supplierDate: shiftDay(context.today, -1),
      dueDate: shiftDay(context.today, CREDIT_DAYS),
      lines: goods.map((product) => ({
        productId: product.id,
        qty: 12 * ONE_UNIT,
        unitPrice: product.cost ?? 0,
      })),
    }),
  );

  if (daysAgo >= PAID_AFTER_DAYS) {
    const allocations = [{ documentId: id, amount }];
    demo.act(demo.manager, daysAgo - PAID_AFTER_DAYS, (context) =>
      commands.recordVoucher(context, {
        type: 'payment',
        method: 'transfer',
        branchId,
        partyId,
        amount,
        allocations,
      }),
    );
  }
  return id;
}
