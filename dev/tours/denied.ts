import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

/** A phone that allows no camera or notifications, and has no biometrics. */
export async function tour({ page, signIn, tap, see, back, capture }: Tour): Promise<void> {
  await page.goto(`${page.url()}?denied`);
  await signIn(demoEmails.owner);
  await tap('الإشعارات');
  await see('متوقفة على هذا الجهاز');
  await capture('notifications');
  await back();

  await tap('المزيد');
  await tap('قفل التطبيق');
  await see('لا توجد بصمة');
  await capture('lock-setting');
  await back();

  await tap('جديد');
  await tap('مصروف');
  await page.getByText('اختيار ملف').scrollIntoViewIfNeeded();
  await capture('expense-editor');
  await back();

  await tap('جديد');
  await tap('فاتورة');
  await tap('مسح بالكاميرا');
  await see('إذن الكاميرا غير مفعّل');
  await capture('scanner');
}
