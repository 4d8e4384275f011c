import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

const HEADER = 'الكود;اسم الصنف;Cost;السعر;الكمية;الرف';
const badRows = ['00417;شاي أخضر;12;عشرون;10;أ', '00418;قهوة;#N/A;45;4;ب', '00417;هيل;30;55;2;ج'];
const goodRows = Array.from(
  { length: 3000 },
  (_, index) => `X-${index};علبة هدايا ${index};12;20 ر.س;10;أ`,
);

export async function tour({ page, signIn, tap, see, capture }: Tour): Promise<void> {
  async function pick(button: string, rows: string[]): Promise<void> {
    const chooser = page.waitForEvent('filechooser');
    await tap(button);
    const buffer = Buffer.from([HEADER, ...rows].join('\n'));
    await (await chooser).setFiles({ name: 'أصناف المتجر.csv', mimeType: 'text/csv', buffer });
  }

  await signIn(demoEmails.owner);
  await tap('المزيد');
  await tap('الاستيراد والتصدير');
  await capture('choose');

  await pick('اختيار ملف', badRows);
  await see('صفوف تحتاج إلى تصحيح');
  await capture('bad-rows');

  await pick('اختيار ملف آخر', goodRows);
  await see('الملف سليم');
  await capture('review');
  await tap(/^سعر البيع/);
  await capture('matching');
  await tap('إغلاق');

  await tap(/^استيراد /);
  await see('جارٍ الاستيراد');
  await capture('under-way');
  await see('اكتمل الاستيراد');
  await capture('done');
}
