import { units } from '@mizan/tests/amounts';
import { findTappable, see, tap } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { connectSite } from '@mizan/tests/website';
import { screen, waitFor } from '@testing-library/react-native';

async function cashierAtWork() {
  const shop = await openShop();
  await shop.addProduct({ sku: 'TEA-250', stock: units(10) });
  const site = await connectSite(shop);
  await openApp(await shop.hire('staff'));
  return { shop, site };
}

test('a website order appears live as new, and is counted on the tab', async () => {
  const { site } = await cashierAtWork();
  await tap('الوارد');
  await see('لا طلبات بعد');

  await site.order();

  expect(await findTappable('Sample Buyer')).toHaveTextContent(/طلب جديد/);
  await waitFor(async () => expect(await findTappable('الوارد')).toHaveTextContent(/1/));
});

test("staff open an order from its notification, and convert it into the order's invoice", async () => {
  const { shop, site } = await cashierAtWork();
  const order = await site.order();

  await tap('الإشعارات', 'طلب جديد بمبلغ 37.00 ر.س', 'تحويل إلى فاتورة');
  expect(await screen.findByLabelText('كمية شاي')).toHaveDisplayValue('2');
  await tap('إصدار الفاتورة');
  await see('فاتورة رقم 1');

  expect(await see('4.83 ر.س')).toBeVisible();
  expect((await shop.get(`/orders/${order.id}`)).status).toBe('invoiced');
});
