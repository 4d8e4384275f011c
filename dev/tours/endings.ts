import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

/** Records once they are decided, cancelled, archived or locked. */
export async function tour(visitor: Tour): Promise<void> {
  await visitor.signIn(demoEmails.owner);
  await decideOrder(visitor);
  await clearTheTeamTab(visitor);
  await visitor.tap('المزيد');
  await archive(visitor);
  await lockTheBooks(visitor);
}

async function decideOrder({ tap, see, back, capture }: Tour): Promise<void> {
  await tap(/^الوارد/);
  await tap(/W-1041/);
  await tap('قبول الطلب');
  await see('مقبول');
  await capture('accepted-order');
  await tap('رفض الطلب');
  await see('مرفوض');
  await capture('rejected-order');
  await back();
}

async function clearTheTeamTab({ tap, see, back, capture }: Tour): Promise<void> {
  await tap('الفريق');
  await tap('الإجازات');
  await tap(/تنتظر قرارك/);
  await tap(/^موافقة/);
  await see('لا طلبات تنتظر قرارك');
  await capture('empty-leave-queue');
  await tap('كل الطلبات');
  await back();
  await tap(/اجتماع الفريق/);
  await tap('إلغاء الموعد');
}

async function archive({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('الأصناف والمخزون');
  await tap(/عجوة المدينة/);
  await tap('حذف الصنف');
  await see('استعادة الصنف');
  await capture('archived-product');
  await back();
  await back();

  await tap('الفروع');
  await tap('فرع جديد');
  await type('اسم الفرع', 'فرع المعرض');
  await tap('حفظ');
  await tap('فرع المعرض');
  await tap('أرشفة الفرع');
  await see('مؤرشف');
  await capture('branches');
  await tap(/فرع المعرض/);
  await capture('archived-branch');
  await back();
  await back();
}

async function lockTheBooks({ tap, see, back, capture }: Tour): Promise<void> {
  await tap('التقارير');
  await tap('إقفال الفترة');
  await tap('أقفل الدفاتر');
  await see('الدفاتر مقفلة');
  await capture('locked-period');
  await back();
  await back();

  await tap('سجل العمليات');
  await see('إلغاء موعد');
  await capture('audit-log');
  await tap(/^إلغاء موعد/);
  await see('ملغى');
  await capture('cancelled-event');
}
