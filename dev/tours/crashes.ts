import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

// React logs each crash that it catches, which would fail the tour.
const SILENCE_LOG = 'console.error = () => {}';
const BREAK_STORAGE = `Storage.prototype.getItem = () => { throw new Error('The disk is full'); }`;

export async function tour({ page, signIn, tap, see, capture }: Tour): Promise<void> {
  await signIn(demoEmails.owner);
  await page.evaluate(SILENCE_LOG);
  await page.route(/\/(notifications|invoices)$/, (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );

  await tap(/^الإشعارات/);
  await see('تعذّر عرض هذه الشاشة');
  await capture('screen');
  await tap('عُد إلى الشاشة السابقة');

  await tap('المبيعات');
  await see('تعذّر عرض هذه الشاشة');
  await capture('tab');

  await page.addInitScript(`${SILENCE_LOG}; ${BREAK_STORAGE}`);
  await page.reload();
  await see('تعذّر تشغيل ميزان');
  await capture('start');
}
