import { riyals } from '@mizan/tests/amounts';
import { goBack, see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { screen } from '@testing-library/react-native';

test('an expense made in airplane mode is pending, then syncs and tells the owner', async () => {
  const shop = await openShop();
  const { network } = await openApp(await shop.hire('staff'));
  network.disconnect();
  await tap('جديد', 'مصروف', 'صيانة');
  await type('المبلغ', '٤٠');
  await tap('حفظ');
  expect(await see('بانتظار الإرسال')).toBeVisible();

  network.reconnect();
  await seeNo(/الإرسال/);

  expect(shop.accountBalance('expenses')).toBe(riyals(40));
  expect(await shop.notifications()).toMatchObject([{ refType: 'expense' }]);
});

test('deleting a customer with an invoice archives it and hides it from the picker', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  const other = await shop.addCustomer({ name: 'تموينات الحي' });
  await shop.sell({ customer });
  await openApp(shop);

  await tap('المزيد', 'العملاء', customer.name, 'حذف');
  await see('استعادة من الأرشيف');
  goBack();
  goBack();
  await tap('جديد', 'فاتورة', 'العميل');
  await see(other.name);

  expect(screen.queryByText(customer.name)).toBeNull();
  expect((await shop.get(`/parties/${customer.id}`)).archived).toBe(true);
});
