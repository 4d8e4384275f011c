import { deleteParty } from '../../server/src/features/parties/deleteParty';
import { commands } from './commands';
import { DAYS_OF_TRADING, type Demo } from './team';

const monthlyCosts = [
  { category: 'إيجار', amount: 115_000, vat: 15_000 },
  { category: 'رواتب', amount: 250_000 },
  { category: 'كهرباء وماء', amount: 34_500, vat: 4500 },
];

const pettyCosts = [
  { category: 'نقل ووقود', note: 'وقود سيارة التوصيل' },
  { category: 'ضيافة', note: 'أكواب ومياه' },
  { category: 'صيانة', note: 'صيانة المطحنة' },
];

export function payExpenses(demo: Demo): void {
  const { random, mainBranchId } = demo;
  for (let daysAgo = 64; daysAgo > 0; daysAgo -= 30) {
    demo.act(demo.owner, daysAgo, (context) => {
      for (const branchId of [mainBranchId, demo.secondBranchId]) {
        for (const cost of monthlyCosts) {
          commands.recordExpense(context, { ...cost, branchId, method: 'transfer' });
        }
      }
    });
  }

  const inCash = { branchId: mainBranchId, method: 'cash' } as const;
  for (let daysAgo = 66; daysAgo >= 0; daysAgo -= 3) {
    const cost = { ...random.pick(pettyCosts), amount: random.between(3, 12) * 500 };
    demo.act(demo.cashier, daysAgo, (context) =>
      commands.recordExpense(context, { ...inCash, ...cost }),
    );
  }

  demo.act(demo.manager, 2, (context) => {
    const { id } = commands.recordExpense(context, {
      ...inCash,
      category: 'تسويق',
      amount: 18_000,
    });
    commands.reverseExpense(context, { reason: 'أُلغي الإعلان ورُدّ المبلغ' }, id);
  });
}

/** Two customers who owed from before: one is paying it off, and the other is archived. */
export function planOldDebts(demo: Demo): void {
  const branchId = demo.mainBranchId;
  const partyId = demo.act(demo.owner, DAYS_OF_TRADING, (context) => {
    const closed = commands.addParty(context, { kind: 'customer', name: 'بقالة الروضة' });
    commands.setOpeningBalance(context, { branchId, amount: 32_000 }, closed.id);
    deleteParty(context, closed.id);

    const { id } = commands.addParty(context, {
      kind: 'customer',
      name: 'استراحات الوادي',
      phone: '0500000107',
      taxNo: '300000000000073',
      address: {
        buildingNumber: '7420',
        street: 'طريق الثمامة',
        district: 'الرمال',
        city: 'الرياض',
        postcode: '13455',
      },
    });
    commands.setOpeningBalance(context, { branchId, amount: 240_000 }, id);
    return id;
  });

  const receipt = { type: 'receipt', method: 'transfer', branchId, partyId } as const;
  demo.plan(demo.cashier, 20, (context) => {
    const { id } = commands.recordVoucher(context, { ...receipt, amount: 100_000 });
    demo.plan(demo.manager, 18, (later) =>
      commands.reverseVoucher(later, { reason: 'لم تصل الحوالة إلى البنك' }, id),
    );
  });
  demo.plan(demo.cashier, 9, (context) =>
    commands.recordVoucher(context, { ...receipt, amount: 80_000 }),
  );
}
