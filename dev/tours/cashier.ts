import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour(visitor: Tour): Promise<void> {
  await visitor.signIn(demoEmails.cashier);
  await lookAround(visitor);
  await sellWithNoSignal(visitor);
  await closeTheDrawer(visitor);
}

async function lookAround({ tap, see, back, capture }: Tour): Promise<void> {
  await see('مبيعات اليوم');
  await capture('dashboard');
  await tap('الفريق');
  await capture('team');
  await tap('المزيد');
  await capture('more');
  await tap('الأصناف والمخزون');
  await tap(/عجوة المدينة/);
  await capture('product');
  await back();
  await back();
  await tap('سندات القبض');
  await see(/رقم/);
  await capture('vouchers');
  await back();
}

async function sellWithNoSignal({ page, tap, type, see, back, capture }: Tour): Promise<void> {
  await page.context().setOffline(true);
  await tap('جديد');
  await capture('create');
  await tap('فاتورة');
  await tap(/^أضف (?!صنفًا)/);
  await type('المبلغ المستلم', '500');
  await tap('إصدار الفاتورة');
  await see('بيع جديد');
  await capture('queued-sale');
  await back();
  await tap('قائمة الإرسال');
  await capture('outbox');
  await page.context().setOffline(false);
  await see('أُرسل كل شيء');
  await back();
}

async function closeTheDrawer({ tap, type, see, capture }: Tour): Promise<void> {
  await tap('إقفال الصندوق');
  await tap('إقفال جديد');
  await type('النقد المعدود', '3000');
  await tap('أقفل الصندوق');
  await see('أقفله');
  await capture('closing');
}
