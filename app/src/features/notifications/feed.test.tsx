import { riyals } from '@mizan/tests/amounts';
import { goBack, see, seeNo, tap } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { screen } from '@testing-library/react-native';

test("a voucher appears live in the owner's feed, and a tap opens it", async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  await openApp(shop);
  await tap('الإشعارات');
  await see('لا إشعارات بعد');

  await cashier.collect({ customer: await cashier.addCustomer(), amount: riyals(50) });
  await tap('سند قبض بمبلغ 50.00 ر.س');

  expect(await see('سند قبض رقم 1')).toBeVisible();
});

test('marking all read clears the bell', async () => {
  const shop = await openShop();
  await shop.collect({ customer: await shop.addCustomer(), amount: riyals(50) });
  await openApp(shop);
  await screen.findByRole('button', { value: { text: 'غير المقروءة: 1' } });

  await tap('الإشعارات', 'تحديد الكل كمقروء');
  goBack();

  expect(await screen.findByRole('button', { value: { text: 'غير المقروءة: 0' } })).toBeVisible();
});

test('with permission denied a banner leads to the settings, and goes once it is given', async () => {
  const phone = await openApp(await openShop());
  const { notifications } = phone.device;
  Object.assign(notifications, { allowed: false, openSettings: jest.fn() });

  await tap('الإشعارات', /إشعارات ميزان متوقفة/);
  expect(notifications.openSettings).toHaveBeenCalled();

  notifications.allowed = true;
  phone.appState.set('active');
  await seeNo(/إشعارات ميزان متوقفة/);
});

test("with Arabic-Indic digits chosen, the amount changes and the customer's name does not", async () => {
  const shop = await openShop();
  await shop.collect({ customer: await shop.addCustomer({ name: 'مقهى 24' }), amount: riyals(50) });
  await openApp(shop);

  await tap('المزيد', 'المظهر والأرقام', '١٢٣');
  goBack();
  await tap('الإشعارات');

  expect(await see('سند قبض بمبلغ ٥٠٫٠٠ ر.س')).toBeVisible();
  expect(await see(/من مقهى 24/)).toBeVisible();
});
