import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour({ page, signIn, tap, see, back, capture }: Tour): Promise<void> {
  await signIn(demoEmails.owner);
  await see('مبيعات اليوم');
  await capture('dashboard');
  await tap('المزيد');
  await capture('more');
  await tap('المبيعات');
  await capture('invoices');
  await tap('كل الفترات');
  await capture('period');
  await tap('إغلاق');

  await tap('جديد');
  await tap('فاتورة');
  await tap('العميل');
  await see('استراحات الوادي');
  await capture('customer-picker');
  await tap(/مقهى الأصيل/);
  await tap('أضف صنفًا');
  await see(/COF-KHW/);
  await capture('product-picker');
  await tap(/^بن خولاني/);
  await capture('invoice-editor');
  await tap('إصدار الفاتورة');
  await see('تحصيل');
  await capture('invoice');

  await tap('تحصيل');
  await capture('voucher-editor');
  await page.context().setOffline(true);
  await tap('حفظ');
  await see('بانتظار الإرسال');
  await capture('queued-voucher');
  await page.context().setOffline(false);
  await see(/^سند قبض رقم/);
  await capture('voucher');

  await back();
  await back();
  await tap('الإشعارات');
  await capture('notifications');
}
