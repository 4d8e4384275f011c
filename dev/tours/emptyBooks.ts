import type { Tour } from '../browser/tour';

const lists = {
  customers: 'العملاء',
  suppliers: 'الموردون',
  bills: 'فواتير المشتريات',
  receipts: 'سندات القبض',
  payments: 'سندات الصرف',
  expenses: 'المصروفات',
  products: 'الأصناف والمخزون',
  'low-stock': 'المخزون المنخفض',
  counts: 'الجرد',
  'audit-log': 'سجل العمليات',
};

const reports = {
  profit: 'الأرباح',
  'sales-by-product': 'المبيعات حسب الصنف',
  aging: 'أعمار ديون الموردين',
  'cash-flow': 'التدفق النقدي',
  'vat-return': 'الإقرار الضريبي',
  'stock-value': 'قيمة المخزون',
  ledger: 'دفتر الأستاذ',
  'trial-balance': 'ميزان المراجعة',
  'balance-sheet': 'قائمة المركز المالي',
};

/** Lists and reports before a company has recorded anything, and then with no signal. */
export async function tour({ page, signIn, tap, type, see, back, capture }: Tour): Promise<void> {
  async function glanceAt(screens: Record<string, string>): Promise<void> {
    for (const [name, link] of Object.entries(screens)) {
      await tap(link);
      await capture(name);
      await back();
    }
  }

  await signIn('new@example.com');
  await type('اسم المنشأة', 'متجر التجربة');
  await type('اسم الفرع الأول', 'الرئيسي');
  await tap('أنشئ المنشأة');
  await tap('المزيد');
  await capture('more');
  await glanceAt(lists);
  await tap('التقارير');
  await glanceAt(reports);

  await page.context().setOffline(true);
  await tap('المبيعات حسب الفرع');
  await see('تعذّر التحميل');
  await capture('offline');
}
