import { describeAction } from './describeAction';

test.each([
  ['POST /invoices', 'issued', 'إصدار فاتورة'],
  ['POST /invoices', 'draft', 'حفظ مسودة فاتورة'],
  ['POST /invoices/:id/returns', undefined, 'إصدار إشعار دائن'],
  ['POST /bills/:id/void', undefined, 'إلغاء فاتورة مشتريات'],
  ['PATCH /products/:id', 'archived', 'تعديل صنف'],
  ['DELETE /products/:id', 'archived', 'أرشفة صنف'],
  ['DELETE /products/:id', undefined, 'حذف صنف'],
  ['DELETE /events/:id', undefined, 'إلغاء موعد'],
  ['DELETE /website-connections/:id', undefined, 'إلغاء ربط موقع'],
  ['POST /leave-requests/:id/decision', 'rejected', 'رفض طلب إجازة'],
  ['POST /stock-counts/:id/decision', 'approved', 'اعتماد جرد'],
])('%s with outcome %s reads %s', (action, outcome, title) => {
  expect(describeAction({ action, outcome }).title).toBe(title);
});

test('a cancelled event can still be opened', () => {
  expect(describeAction({ action: 'DELETE /events/:id' }).isGone).toBe(false);
});

test('a voucher is named by its kind', () => {
  expect(describeAction({ action: 'POST /vouchers', kind: 'payment' }).title).toBe('تسجيل سند صرف');
});

test.each(['POST /rockets', 'POST /invoices/:id/launch'])('%s has no wording', (action) => {
  expect(describeAction({ action }).title).toBeUndefined();
});
