import type { Product } from '@mizan/domain/api/products';
import { shiftDay } from '@mizan/domain/days';
import { ONE_UNIT } from '@mizan/domain/money';
import { listDocuments } from '../../server/src/features/documents/queries';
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

export function planPurchases(demo: Demo, { products }: Catalogue): void {
  for (const { skuPrefix, deliveredDaysAgo, ...supplier } of suppliers) {
    const { id } = demo.act(demo.manager, DAYS_OF_TRADING, (context) =>
      commands.addParty(context, { ...supplier, kind: 'supplier' }),
    );
    const goods = products.filter(({ sku }) => sku.startsWith(skuPrefix));
    for (const daysAgo of deliveredDaysAgo) planDelivery(demo, id, goods, daysAgo);
  }

  const damaged = { reason: 'وصلت الأكياس ممزقة', lines: [{ position: 0, qty: 2 * ONE_UNIT }] };
  demo.plan(demo.manager, 5, (context) => {
    const [latest] = listDocuments(context, 'bill', {}).items;
    commands.returnFromBill(context, damaged, latest?.id ?? '');
  });
}

function planDelivery(demo: Demo, partyId: string, goods: Product[], daysAgo: number): void {
  const branchId = demo.mainBranchId;
  demo.plan(demo.manager, daysAgo, (context) => {
    const { id, total: amount } = commands.saveBill(context, {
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
    });
    if (daysAgo < PAID_AFTER_DAYS) return;

    demo.plan(demo.manager, daysAgo - PAID_AFTER_DAYS, (later) =>
      commands.recordVoucher(later, {
        type: 'payment',
        method: 'transfer',
        branchId,
        partyId,
        amount,
        allocations: [{ documentId: id, amount }],
      }),
    );
  });
}
