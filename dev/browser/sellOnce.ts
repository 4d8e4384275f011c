import { demoEmails } from '../demo/team';
import { withPreview } from './withPreview';

void withPreview(async ({ signIn, tap, see }) => {
  await signIn(demoEmails.cashier);
  await tap('جديد');
  await tap('فاتورة');
  await tap('أضف صنفًا');
  await tap(/^بن خولاني/);
  await tap('إصدار الفاتورة');
  await see(/^فاتورة رقم \d+$/);
  await see('166.75');
  console.log('The preview made a sale.');
});
