import { riyals, units } from '@mizan/tests/amounts';
import { see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { openTeam, requestLeave } from '@mizan/tests/teamwork';

// Each test starts on the dashboard and lists every tap, so a job that needs one more fails here.

test('a cash sale of any product takes five taps', async () => {
  const shop = await openShop();
  await shop.addProduct({ stock: units(10) });
  await openApp(shop);

  await tap('جديد', 'فاتورة', 'أضف صنفًا', 'شاي', 'إصدار الفاتورة');
  await see('فاتورة رقم 1');

  expect(shop.accountBalance('cash')).toBe(riyals(23));
});

test('collecting an unpaid invoice in full takes four taps', async () => {
  const shop = await openShop();
  const invoice = await shop.sell();
  await openApp(shop);

  await tap('المبيعات', 'مقهى الأصيل', 'تحصيل', 'حفظ');
  await see(/^سند قبض رقم/);

  expect(await shop.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'paid' });
});

test('recording an expense takes four taps', async () => {
  const shop = await openShop();
  await openApp(shop);

  await tap('جديد', 'مصروف');
  await type('المبلغ', '40');
  await tap('صيانة', 'حفظ');
  await seeNo('حفظ');

  expect(shop.accountBalance('expenses')).toBe(riyals(40));
});

test('approving leave takes two taps', async () => {
  const { manager, cashier } = await openTeam();
  const request = await requestLeave(cashier);
  await openApp(manager);

  await tap('طلب إجازة واحد', 'موافقة');
  await seeNo('موافقة');

  expect(await cashier.get(`/leave-requests/${request.id}`)).toMatchObject({ status: 'approved' });
});
