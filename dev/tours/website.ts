import type { Tour } from '../browser/tour';
import { sendFromDemoSite } from '../demo/site';
import { demoEmails } from '../demo/team';

export async function tour({ page, signIn, tap, type, see, back, capture }: Tour): Promise<void> {
  await signIn(demoEmails.owner);
  await tap(/^الوارد/);
  await see('مخبز الريف');
  await capture('orders');
  await tap(/W-1038/);
  await see('عرض الفاتورة');
  await capture('order-invoiced');
  await back();

  await tap(/W-1040/);
  await see('صنف غير معروف');
  await capture('order-unknown-sku');
  await back();

  await tap(/W-1041/);
  await see('تحويل إلى فاتورة');
  await capture('order');
  await tap('تحويل إلى فاتورة');
  await type('كمية عسل سدر جبلي', '2');
  await capture('order-in-editor');
  await type('كمية عسل سدر جبلي', '1');
  await back();
  await back();

  await tap(/^الرسائل/);
  await see(/مئة علبة/);
  await capture('threads');
  await tap(/مئة علبة/);
  await type('اكتب ردك', 'بألف ومئتي ريال، والتوصيل علينا.');
  await tap('إرسال');
  await page.getByText('إرسال', { exact: true }).waitFor({ state: 'detached' });
  await capture('thread');
  await tap('إنهاء المحادثة');
  await see('منتهية');
  await capture('thread-handled');
  await back();

  await tap('المزيد');
  await tap('ربط الموقع');
  await see('موقع خاص');
  await capture('connections');
  await tap(/موقع خاص/);
  await see('المفتاح السري');
  await capture('connection');
  await tap('تعديل');
  await capture('connection-change');
  await back();
  await sendFromDemoSite(new URL(page.url()).origin, 'orders', { externalRef: 'W-1042' });
  await see(/^رُفض في/);
  await capture('connection-refused');
  await back();
  await tap('ربط جديد');
  await capture('connection-editor');
  await tap('حفظ');
  await see('لم يصل شيء من الموقع بعد.');
  await capture('connection-new');
}
