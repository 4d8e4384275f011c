import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

/** Sales that are not issued yet: refused by the form, kept as a draft, or held for the owner. */
export async function tour({ page, signIn, tap, type, see, back, capture }: Tour): Promise<void> {
  await signIn(demoEmails.cashier);
  await tap('جديد');
  await tap('فاتورة');
  await type('امسح الباركود', '6281000000014');
  await page.keyboard.press('Enter');
  await see(/^لا صنف بالباركود/);
  await tap('إصدار الفاتورة');
  await capture('till-problems');

  await tap('أضف صنفًا');
  await tap(/^بن خولاني/);
  await type('كمية بن خولاني فاخر', '12500.375');
  await capture('long-quantity');
  await tap('الضريبة والملاحظة');
  await type('ملاحظة', 'التسليم في المستودع صباح الأحد');
  await capture('options');
  await tap('حفظ مسودة');
  await see('تعديل');
  await capture('draft');
  await tap('إصدار الفاتورة');
  await see('بانتظار المالك');
  await capture('held');
  await back();

  await tap('المبيعات');
  await tap('كل الحالات');
  await capture('statuses');
}
