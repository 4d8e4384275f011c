import { riyals, units } from '@mizan/tests/amounts';
import { see, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { buy } from '@mizan/tests/trade';

const paidInFull = { payments: [{ method: 'card', amount: riyals(69) }] };

async function openInvoiceOfThreeTeas(fields = {}) {
  const shop = await openShop();
  const product = await shop.addProduct({ stock: units(10) });
  await shop.sell({ product, qty: units(3), ...fields });
  await openApp(shop);
  await tap('المبيعات', 'مقهى الأصيل');
  return { shop, product };
}

test('two of three are returned and refunded in cash', async () => {
  const { shop, product } = await openInvoiceOfThreeTeas(paidInFull);

  await tap('مرتجع', 'زيادة شاي', 'نقدًا');
  await type('سبب الإرجاع', 'عبوة تالفة');
  await tap('تسجيل المرتجع');

  expect(await see('إشعار دائن رقم 1')).toBeVisible();
  expect(await shop.stockOf(product)).toBe(units(9));
  expect(shop.accountBalance('cash')).toBe(riyals(-46));
});

test('a return that was kept as credit is refunded later', async () => {
  const { shop } = await openInvoiceOfThreeTeas(paidInFull);
  await tap('مرتجع');
  await type('سبب الإرجاع', 'عبوة تالفة');

  await tap('تسجيل المرتجع', 'رد المبلغ', 'حفظ');

  expect(await see('سند صرف رقم 1')).toBeVisible();
  expect((await shop.get('/credit-notes')).items).toMatchObject([{ paid: riyals(23) }]);
});

test('a cash sale that was paid in two ways goes back in both', async () => {
  const shop = await openShop();
  const payments = [
    { method: 'cash', amount: riyals(3) },
    { method: 'card', amount: riyals(20) },
  ];
  await shop.sell({ customer: null, payments });
  await openApp(shop);

  await tap('المبيعات', 'بيع نقدي', 'مرتجع');
  await type('سبب الإرجاع', 'عبوة تالفة');
  await tap('تسجيل المرتجع');
  await see('إشعار دائن رقم 1');

  expect(shop.accountBalance('cash')).toBe(0);
  expect(shop.accountBalance('card')).toBe(0);
});

test('the last line of a long invoice is found by name and returned', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ stock: units(20) });
  const coffee = await shop.addProduct({ name: 'قهوة', stock: units(1) });
  const lineOf = ({ id, price }) => ({ productId: id, qty: units(1), unitPrice: price });
  await shop.sell({ lines: [...Array(20).fill(tea), coffee].map(lineOf) });
  await openApp(shop);
  await tap('المبيعات', 'مقهى الأصيل', 'مرتجع');

  await type('ابحث عن الصنف بالاسم أو الرمز', 'قهوه');
  await tap('زيادة قهوة');
  await type('سبب الإرجاع', 'عبوة تالفة');
  await tap('تسجيل المرتجع');
  await see('إشعار دائن رقم 1');

  expect(await shop.stockOf(coffee)).toBe(units(1));
});

test('returning more than was sold is explained under its line', async () => {
  await openInvoiceOfThreeTeas();
  await tap('مرتجع');

  await type('كمية شاي', '4');
  await tap('تسجيل المرتجع');

  expect(await see('الكمية أكبر مما بقي في الفاتورة دون إرجاع.')).toBeVisible();
});

test('an invoice is voided with a reason', async () => {
  await openInvoiceOfThreeTeas();

  await tap('إلغاء الفاتورة');
  await type('سبب الإلغاء', 'سُجّلت مرتين');
  await tap('تأكيد الإلغاء');

  expect(await see('ملغاة')).toBeVisible();
  expect(await see(/سُجّلت مرتين/)).toBeVisible();
});

test('the owner is warned before returning to a supplier what has been sold', async () => {
  const shop = await openShop();
  const product = await shop.addProduct();
  await buy(shop, { product });
  await shop.sell({ product });
  const { device } = await openApp(shop);

  await tap('المزيد', 'فواتير المشتريات', 'مؤسسة التموين', 'مرتجع');
  await type('سبب الإرجاع', 'عبوة تالفة');
  await tap('تسجيل المرتجع');

  expect(await see('مرتجع مشتريات رقم 1')).toBeVisible();
  expect(device.confirm.mock.calls).toMatchObject([[{ title: 'الكمية لا تكفي' }]]);
});
