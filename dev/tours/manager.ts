import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour({ page, signIn, tap, see, back, capture }: Tour): Promise<void> {
  async function glance(button: string | RegExp, name: string): Promise<void> {
    await tap(button);
    await capture(name);
    await back();
  }

  await signIn(demoEmails.manager);
  await see('مبيعات اليوم');
  await capture('dashboard');
  await tap('المزيد');
  await page.getByText('تسجيل الخروج').scrollIntoViewIfNeeded();
  await capture('more-end');
  await glance('التقارير', 'reports');
  await glance('مرتجعات المشتريات', 'supplier-returns');

  await tap('الموردون');
  await capture('suppliers');
  await glance(/جبال البن/, 'supplier');
  await back();

  await tap('العملاء');
  await tap(/مقهى الأصيل/);
  await glance('الفواتير', 'customer-invoices');
  await back();
  await back();

  await tap('الجرد');
  await tap(/بانتظار المراجعة/);
  await tap('اعتماد الجرد');
  await see('راجعه');
  await capture('approved-count');
}
