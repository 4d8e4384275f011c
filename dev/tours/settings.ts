import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour({ page, signIn, tap, see, back, capture }: Tour): Promise<void> {
  await signIn(demoEmails.owner);
  await tap('المزيد');
  await tap('المظهر والأرقام');
  await tap('١٢٣');
  await capture('appearance');
  await back();

  await tap('الإشعارات');
  await see(/بمبلغ/);
  await capture('notifications');
  await back();

  await tap('المستخدمون');
  await capture('users');
  await tap(/owner@/);
  await see('هذا الجهاز');
  await capture('owner');
  await tap('تعديل');
  await capture('own-name');
  await back();
  await back();

  await tap(/cashier@/);
  await capture('user');
  await tap('تعديل');
  await capture('user-editor');
  await back();
  await tap('إيقاف المستخدم');
  await capture('deactivation');
  await tap(/وإيقافه|تأكيد الإيقاف/);
  await tap('إعادة التفعيل');
  await see('نقل الملكية إليه');
  await back();
  await back();

  await tap('جديد');
  await tap('فاتورة');
  await tap('أضف صنفًا');
  await tap(/^بن خولاني/);
  await tap('إصدار الفاتورة');
  await see('مدفوعة');
  await back();
  await tap('سجل العمليات');
  await see('إيقاف مستخدم');
  await capture('audit-log');
  await back();

  await tap('قفل التطبيق');
  await tap('القفل بالبصمة أو الوجه');
  await capture('lock-setting');
  // The preview asks in a dialog in place of a fingerprint, and this one is refused.
  await page.addInitScript('window.confirm = () => false');
  await page.reload();
  await see('فتح القفل');
  await capture('locked');
}
