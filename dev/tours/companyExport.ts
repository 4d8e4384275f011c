import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour({ page, signIn, tap, capture }: Tour): Promise<void> {
  await signIn(demoEmails.owner);
  await tap('المزيد');
  await tap('تصدير البيانات');
  await capture('export');
  await Promise.all([page.waitForEvent('download'), tap('تصدير الآن')]);
}
