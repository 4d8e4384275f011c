import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour({ page, signIn, tap, type, see, back, capture }: Tour): Promise<void> {
  const scrollTo = (text: string): Promise<void> =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last().scrollIntoViewIfNeeded();

  await signIn(demoEmails.owner);
  await tap('المزيد');
  await tap('فواتير المشتريات');
  await see('مصنع واحة التمور');
  await capture('bills');

  await tap('فاتورة مشتريات جديدة');
  await tap('المورد');
  await tap(/جبال البن/);
  await tap('أضف صنفًا');
  await tap(/^بن خولاني/);
  await type('كمية بن خولاني فاخر', '10');
  await capture('bill-editor');
  await type('رقم فاتورة المورد', 'INV-5001');
  await tap('حوالة');
  await scrollTo('حفظ مسودة');
  await capture('bill-editor-end');
  await tap('حفظ مسودة');
  await see('تعديل');
  await capture('draft');
  await tap('استلام البضاعة');
  await see(/^فاتورة مشتريات رقم/);
  await capture('bill');
  await scrollTo('إلغاء الفاتورة');
  await capture('bill-end');

  await tap('مرتجع');
  await type('سبب الإرجاع', 'تحميص غير مطابق');
  await capture('return-editor');
  await tap('تسجيل المرتجع');
  await see('استرداد المبلغ');
  await capture('supplier-return');
  await back();
  await back();
  await back();

  await tap('مرتجعات المبيعات');
  await see('تمت تسويته');
  await capture('credit-notes');
  await tap(/رقم [2٢] /);
  await see(/^من فاتورة/);
  await capture('credit-note');
  await tap(/^من فاتورة/);
  await scrollTo('إلغاء الفاتورة');
  await capture('returned-invoice');
  await tap('مرتجع');
  await tap('تسجيل المرتجع');
  await see('هذا الحقل مطلوب.');
  await capture('return-problems');
  await back();
  await tap('إلغاء الفاتورة');
  await capture('void');
  await type('سبب الإلغاء', 'صدرت بالخطأ');
  await tap('تأكيد الإلغاء');
  await scrollTo('ملغاة');
  await capture('voided-invoice');
}
