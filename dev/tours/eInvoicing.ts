import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';
import { PORTAL_CODE, UNREGISTERED_VAT_NUMBER } from '../zatca/createAuthority';

export async function tour(visitor: Tour): Promise<void> {
  await visitor.signIn(demoEmails.owner);
  await join(visitor);
  await sellAndCorrect(visitor);
}

async function join({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('المزيد');
  await tap('بيانات المنشأة والضريبة');
  await type('رقم السجل التجاري', '');
  await tap('حفظ');
  await tap('الفوترة الإلكترونية');
  await see('أكمل هذه البيانات أولًا');
  await capture('missing-details');
  await tap('إكمال بيانات المنشأة');
  await type('رقم السجل التجاري', '1010203040');
  await tap('حفظ');

  await tap('بدء الربط');
  await type('رمز التحقق', PORTAL_CODE);
  await capture('portal-code');
  await tap('ربط المنشأة');
  await see('الربط يعمل');
  await capture('status');
  await back();
}

async function sellAndCorrect({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('الرئيسية');
  await tap('جديد');
  await tap('فاتورة');
  await tap('العميل');
  await tap('عميل جديد');
  await type('الاسم', 'شركة الضيافة المتحدة');
  await type('الرقم الضريبي', UNREGISTERED_VAT_NUMBER);
  await tap('حفظ');
  await tap('أضف صنفًا');
  await tap(/^بن خولاني/);
  await see(/أكمل العنوان الوطني/);
  await capture('editor-warning');

  await tap(/أكمل العنوان الوطني/);
  await type('المدينة', 'الرياض');
  await type('الحي', 'الورود');
  await type('الشارع', 'شارع العليا');
  await type('رقم المبنى', '7410');
  await type('الرمز البريدي', '12251');
  await tap('حفظ');
  await tap('إصدار الفاتورة');
  await see('مرفوضة');
  await capture('rejected');
  await back();

  await see(/مستندات رفضتها الهيئة/);
  await capture('dashboard');
  await tap(/مستندات رفضتها الهيئة/);
  await see(/فاتورة رقم/);
  await capture('list');
  await tap(/فاتورة رقم/);
  await tap('تصحيح وإعادة إرسال');
  await capture('correction');
  await type('الرقم الضريبي', '310000000000003');
  await tap('إعادة الإرسال');
  await see('معتمدة');
  await capture('cleared');
}
