import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour({ page, signIn, tap, see, back, capture }: Tour): Promise<void> {
  await signIn(demoEmails.owner);
  await tap('المزيد');
  await tap('المخزون المنخفض');
  await see('عجوة المدينة');
  await capture('low-stock');
  await tap(/عجوة المدينة/);
  await see('حركة الصنف');
  await capture('product');
  await tap('حركة الصنف');
  await see('تحويل مخزون');
  await capture('history');
  await tap(/^فاتورة رقم/);
  await page.getByText('طباعة', { exact: true }).scrollIntoViewIfNeeded();
  await capture('invoice');
  await back();
  await back();

  await tap('تحويل إلى فرع آخر');
  await capture('transfer-editor');
  await tap('تنفيذ التحويل');
  await see('نفّذه');
  await capture('transfer');
  await back();
  await back();
  await back();
  await tap('تحويلات المخزون');
  await capture('transfers');
  await back();

  await tap('الأصناف والمخزون');
  await capture('products');
  await back();
  await tap('الفروع');
  await tap('فرع العليا');
  await capture('branch');
  await back();
  await back();

  await tap('بيانات المنشأة والضريبة');
  await capture('company');
  await page.getByText(/^تسري التغييرات/).scrollIntoViewIfNeeded();
  await capture('company-address');
}
