import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

const plainReports = {
  profit: 'الأرباح',
  'sales-by-period': 'المبيعات حسب الفترة',
  'sales-by-branch': 'المبيعات حسب الفرع',
  'cash-flow': 'التدفق النقدي',
  'vat-return': 'الإقرار الضريبي',
  'stock-value': 'قيمة المخزون',
  ledger: 'دفتر الأستاذ',
  'trial-balance': 'ميزان المراجعة',
  'balance-sheet': 'قائمة المركز المالي',
  'period-lock': 'إقفال الفترة',
};

export async function tour({ page, signIn, tap, see, back, capture }: Tour): Promise<void> {
  async function visit(
    name: string,
    link: string | RegExp,
    inside?: () => Promise<void>,
  ): Promise<void> {
    await tap(link);
    await capture(name);
    await inside?.();
    await back();
  }

  await signIn(demoEmails.owner);
  await see('مبيعات اليوم');
  await capture('dashboard');
  await visit('figure-records', /^مبيعات الشهر/, async () => {
    await tap(/^(هذا الشهر|اليوم)$/);
    await capture('periods');
    await tap('إغلاق');
  });
  await visit('aging', /^الذمم المدينة/, () => visit('party-aging', /^مقهى الأصيل/));
  await page.getByText('كل التقارير').scrollIntoViewIfNeeded();
  await capture('dashboard-end');

  await tap('كل التقارير');
  await capture('menu');
  await page.getByText(/^تصدير دفتر اليومية/).scrollIntoViewIfNeeded();
  await capture('menu-end');
  await visit('sales-by-product', 'المبيعات حسب الصنف', () => visit('product-sales', /الربح/));
  for (const [name, link] of Object.entries(plainReports)) await visit(name, link);
  await back();

  await tap('المزيد');
  await visit('money-moves', 'الصندوق والبنك', async () => {
    await visit('money-move', /^تسوية بطاقات/);
    await visit('money-move-editor', 'حركة أموال جديدة');
  });
}
