import { riyals } from '@mizan/tests/amounts';
import { see, tap } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';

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
