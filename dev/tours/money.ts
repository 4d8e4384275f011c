import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour(visitor: Tour): Promise<void> {
  await visitor.signIn(demoEmails.owner);
  await visitor.tap('المزيد');
  await visitCustomer(visitor);
  await visitPayments(visitor);
  await recordExpense(visitor);
}

async function visitCustomer({ tap, see, back, capture }: Tour): Promise<void> {
  async function glance(button: string | RegExp, name: string): Promise<void> {
    await tap(button);
    await capture(name);
    await back();
  }

  await tap('العملاء');
  await see('استراحات الوادي');
  await capture('customers');
  await tap(/استراحات الوادي/);
  await capture('customer');
  await glance('تعديل', 'customer-editor');
  await glance(/^رصيد افتتاحي/, 'opening-balance');
  await glance(/وزّعه على الفواتير/, 'credit-allocation');
  await glance('ردّ الرصيد للعميل', 'refund');

  await tap('كشف حساب');
  await see('خُصم من الرصيد');
  await capture('statement');
  await tap(/^عكس سند قبض/);
  await see('معكوس');
  await capture('reversed-voucher');
  await back();
  await back();

  await tap('حذف');
  await see('استعادة من الأرشيف');
  await capture('archived-customer');
  await back();
  await back();
}

async function visitPayments({ tap, see, back, capture }: Tour): Promise<void> {
  await tap('سندات الصرف');
  await see(/رقم/);
  await capture('payments');
  await tap('سند صرف جديد');
  await tap('حفظ');
  await capture('payment-problems');
  await back();
  await back();
}

async function recordExpense({ page, tap, type, see, capture }: Tour): Promise<void> {
  await tap('المصروفات');
  await see('معكوس');
  await capture('expenses');
  const picture = await page.screenshot();

  await tap('مصروف جديد');
  await type('المبلغ', '57.5');
  await tap('صيانة');
  await capture('expense-editor');
  const chooser = page.waitForEvent('filechooser');
  await tap('اختيار ملف');
  await (await chooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer: picture });
  await see('إزالة الإيصال');
  await page.context().setOffline(true);
  await tap('حفظ');
  await see('بانتظار الإرسال');
  await capture('queued-expense');
  await page.context().setOffline(false);
  await see('عكس المصروف');
  await capture('expense');
  await tap('عكس المصروف');
  await capture('reversal');
}
