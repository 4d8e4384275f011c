import type { Tour } from '../browser/tour';
import { sendFromDemoSite } from '../demo/site';
import { demoEmails } from '../demo/team';

const REFERENCE = '1234567890'.repeat(6);
const COLLEAGUE = 'مشرف الوردية المسائية وأمين الصندوق الأول في الفرع الرئيسي';
const TITLE = 'مراجعة عقود التوريد السنوية مع مصانع التمور وتحديث الأسعار قبل بداية موسم رمضان';
const buyer = {
  customerName: 'الشركة العربية المتحدة لخدمات الإعاشة والتموين وتشغيل الفنادق المحدودة',
  phone: '+966500000199',
};

/** The team and the inbox with long names, a long reference, nine figures, and no signal. */
export async function tour(visitor: Tour): Promise<void> {
  await hearFromTheWebsite(new URL(visitor.page.url()).origin);
  await visitor.signIn(demoEmails.owner);
  await visitInbox(visitor);
  await renameTheCashier(visitor);
  await visitTeam(visitor);
  await visitCalendar(visitor);
  await loseTheSignal(visitor);
  await lookAsTheCashier(visitor);
}

async function hearFromTheWebsite(serverUrl: string): Promise<void> {
  const price = 765432109.87;
  await sendFromDemoSite(serverUrl, 'orders', {
    ...buyer,
    externalRef: REFERENCE,
    items: [{ sku: 'ROASTING-LINE-AUTOMATIC-2400', name: 'خط تحميص وتعبئة آلي', qty: 1, price }],
    total: price,
  });
  await sendFromDemoSite(serverUrl, 'messages', {
    ...buyer,
    externalRef: 'M-9',
    threadRef: 'T-9',
    body: `Hello, is this in stock? https://example.com/products/${REFERENCE}`,
  });
}

async function visitInbox({ tap, see, back, capture }: Tour): Promise<void> {
  await tap(/^الوارد/);
  await see(/الشركة العربية/);
  await capture('orders');
  await tap(/الشركة العربية/);
  await see('قبول الطلب');
  await capture('order');
  await tap('ربط بصنف');
  await capture('order-picker');
  await tap(/بن خولاني/);
  await see('تغيير الربط');
  await capture('order-matched');
  await back();
  await tap(/^الرسائل/);
  await see(/in stock/);
  await capture('threads');
  await tap(/in stock/);
  await see('إنهاء المحادثة');
  await capture('thread');
  await back();
}

async function renameTheCashier({ tap, type, see, back }: Tour): Promise<void> {
  await tap('المزيد');
  await tap('المستخدمون');
  await tap(/أمين الصندوق/);
  await tap('تعديل');
  await type('الاسم', COLLEAGUE);
  await tap('حفظ');
  await see(COLLEAGUE);
  await back();
  await back();
}

async function visitTeam({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('الفريق');
  await see('موافقة');
  await capture('team');
  await tap(/سنوية/);
  await see('نوع الإجازة');
  await capture('leave-request');
  await back();
  await tap('المهام');
  await tap('مهمة جديدة');
  await type('العنوان', TITLE);
  await tap('المكلَّف');
  await tap(/مشرف الوردية/);
  await capture('task-editor');
  await tap('حفظ');
  await see(/لا تعليقات/);
  await capture('task');
  await back();
  await capture('tasks');
  await back();
}

async function visitCalendar({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap(/اجتماع الفريق/);
  await tap('تعديل');
  await type('الموضوع', TITLE);
  await capture('event-editor');
  await tap('حفظ');
  await see('أنشأه');
  await capture('event');

  await tap('تعديل');
  await tap('يظهر في تقويم');
  await tap('فرع العليا');
  await tap(`إزالة ${COLLEAGUE}`);
  await tap('حفظ');
  await see('أنشأه');
  await back();
}

async function loseTheSignal({ page, tap, type, see, back, capture }: Tour): Promise<void> {
  await page.context().setOffline(true);
  await tap('موافقة');
  await see(/تُعرض آخر بيانات/);
  await capture('offline-decision');
  await tap('التذاكر');
  await see('تعذّر التحميل');
  await capture('offline-unloaded');
  await back();
  await tap(/^الوارد/);
  await tap(/in stock/);
  await type('اكتب ردك', 'نعم، متوفر.');
  await tap('إرسال');
  await capture('offline-reply');
  await back();
  await page.context().setOffline(false);
}

async function lookAsTheCashier({ signIn, tap, see, back, capture }: Tour): Promise<void> {
  await tap('المزيد');
  await tap('تسجيل الخروج');
  await signIn(demoEmails.cashier);
  await tap('الإشعارات');
  await see(/الشركة العربية/);
  await capture('notifications');
  await tap(/أُلغيت دعوتك/);
  await see('لم يعد هذا الموعد في تقويمك');
  await capture('event-taken-off');
  await back();
  await back();
  await tap('الفريق');
  await tap('التذاكر');
  await tap(/طابعة الإيصالات/);
  await see('إغلاق التذكرة');
  await capture('own-ticket');
  await back();
  await back();
  await tap('الإجازات');
  await tap(/سنوية/);
  await see('سحب الطلب');
  await capture('own-leave');
}
