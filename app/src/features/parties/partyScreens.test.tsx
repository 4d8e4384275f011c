import { riyals } from '@mizan/tests/amounts';
import { goBack, see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { screen } from '@testing-library/react-native';

test('a phone number opens the dialler and WhatsApp', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer({ phone: '050 000 0101' });
  const { device } = await openApp(shop, { openUrl: jest.fn() });

  await tap('المزيد', 'العملاء', customer.name, 'اتصال', 'واتساب');

  expect(device.openUrl.mock.calls).toEqual([
    ['tel:0500000101'],
    ['https://wa.me/966500000101?text='],
  ]);
});

test('an archived customer pays from the statement', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  const invoice = await shop.sell({ customer });
  await shop.delete(`/parties/${customer.id}`);
  await openApp(shop);

  await tap('المزيد', 'العملاء', 'النشطون', 'المؤرشفون', customer.name, 'كشف حساب');
  await see('الرصيد 23.00 عليه');
  await tap('سند قبض');
  await type('المبلغ', '23');
  await tap('حفظ');
  await see('سند قبض رقم 1');

  expect((await shop.get(`/invoices/${invoice.id}`)).status).toBe('paid');
});

test('an opening balance that a supplier owes is negative', async () => {
  const shop = await openShop();
  const supplier = await shop.addSupplier();
  await openApp(shop);

  await tap('المزيد', 'الموردون', supplier.name, 'رصيد افتتاحي', 'عليه');
  await type('المبلغ', '500');
  await tap('حفظ');
  await see('500.00 عليه');

  expect(await shop.balanceOf(supplier)).toBe(riyals(-500));
});

test("a customer's credit pays an invoice, and the rest is refunded", async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  await shop.collect({ customer, amount: riyals(100) });
  const invoice = await shop.sell({ customer });
  await openApp(shop);

  await tap('المزيد', 'العملاء', customer.name, 'وزّعه على الفواتير', 'حفظ');
  await seeNo('حفظ');
  await tap('ردّ الرصيد للعميل', 'حفظ');
  await see('سند صرف رقم 1');

  expect((await shop.get(`/invoices/${invoice.id}`)).status).toBe('paid');
  expect(shop.accountBalance('cash')).toBe(riyals(23));
});

test('a receipt opened from an invoice shows that invoice first', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  await shop.sell({ customer });
  await shop.sell({ customer });
  await openApp(shop);

  await tap('المبيعات', /رقم 2/, 'تحصيل');

  expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/فاتورة رقم 2/);
});

test('a queued payment is listed with payments and not with receipts', async () => {
  const shop = await openShop();
  const supplier = await shop.addSupplier();
  const { network } = await openApp(shop);
  network.disconnect();
  await tap('جديد', 'سند صرف', 'المورد', supplier.name);
  await type('المبلغ', '50');
  await tap('حفظ');
  await see('سند صرف مؤقت');

  goBack();
  await tap('المزيد', 'سندات الصرف');
  await see(supplier.name);
  goBack();
  await tap('سندات القبض');
  await see('تعذّر التحميل');

  expect(screen.queryByText(supplier.name)).toBeNull();
});
