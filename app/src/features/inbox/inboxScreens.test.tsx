import { units } from '@mizan/tests/amounts';
import { findTappable, goBack, see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { connectSite, sampleOrder } from '@mizan/tests/website';
import { screen } from '@testing-library/react-native';

async function shopWithSite(connection = {}) {
  const shop = await openShop();
  await shop.addProduct({ sku: 'TEA-250', stock: units(10) });
  return { shop, site: await connectSite(shop, connection) };
}

const giftBox = { items: [{ sku: 'GIFT-01', name: 'صندوق هدايا', qty: 1, price: 37 }] };

test('a screen reader says how much is waiting in the inbox', async () => {
  const { shop, site } = await shopWithSite();
  await site.order();

  await openApp(shop);

  expect(await screen.findByLabelText('الوارد، بانتظارك 1')).toBeVisible();
});

test('converting fills in the customer, the shipping and the coupon', async () => {
  const { shop, site } = await shopWithSite({ pricesIncludeVat: false });
  const customer = await shop.addCustomer({ phone: '0500000123' });
  const items = [{ sku: 'TEA-250', qty: 2, price: 50 }];
  await site.order({ phone: '+966500000123', items, discount: 20, shipping: 15, total: 109.25 });
  await openApp(shop);

  await tap('الوارد', 'Sample Buyer', 'قبول الطلب');
  await see('مقبول');
  await tap('تحويل إلى فاتورة', 'إصدار الفاتورة');
  await see('فاتورة رقم 1');

  expect((await shop.get('/invoices')).items).toMatchObject([
    { partyId: customer.id, total: 10925 },
  ]);
});

test('the editor shows how far the invoice is from what the buyer was charged', async () => {
  const { shop, site } = await shopWithSite();
  await site.order();
  await openApp(shop);

  await tap('الوارد', 'Sample Buyer', 'تحويل إلى فاتورة');
  await type('كمية شاي', '3');

  expect(await see(/تزيد 18\.50 ر\.س/)).toBeVisible();
});

test('staff match an unknown SKU and can then convert', async () => {
  const { shop, site } = await shopWithSite();
  await site.order(giftBox);
  await openApp(await shop.hire('staff'));

  await tap('الوارد', 'Sample Buyer', 'ربط بصنف', 'شاي', 'تحويل إلى فاتورة');

  expect(await screen.findByLabelText('كمية شاي')).toHaveDisplayValue('1');
});

test('the owner creates the product for an unknown SKU and can then convert', async () => {
  const { shop, site } = await shopWithSite({ pricesIncludeVat: false });
  await site.order(giftBox);
  await openApp(shop);

  await tap('الوارد', 'Sample Buyer', 'إنشاء صنف', 'حفظ');
  await findTappable('تسوية مخزون');
  goBack();

  expect(await findTappable('تحويل إلى فاتورة')).toBeVisible();
});

test('an order converted with no signal is invoiced on reconnecting', async () => {
  const { shop, site } = await shopWithSite();
  await site.order();
  const { network } = await openApp(shop);
  await tap('الوارد', 'Sample Buyer', 'تحويل إلى فاتورة');

  network.disconnect();
  await tap('إصدار الفاتورة');
  await see('بانتظار الإرسال');
  goBack();
  await findTappable('عرض الفاتورة المؤقتة');
  network.reconnect();

  expect(await see('صدرت فاتورته')).toBeVisible();
});

test('a reply shows as waiting until the website collects it', async () => {
  const { shop, site } = await shopWithSite();
  await site.message();
  await openApp(shop);

  await tap('الوارد', 'الرسائل (1)', 'مخبز الريف');
  await type('اكتب ردك', 'نعم، متوفر.');
  await tap('إرسال');
  await see('بانتظار استلام الموقع');
  await site.collectReplies();

  expect(await see('استلمه الموقع')).toBeVisible();
});

test('leaving after a reply was sent asks nothing', async () => {
  const { shop, site } = await shopWithSite();
  await site.message();
  const { device } = await openApp(shop);
  await tap('الوارد', 'الرسائل (1)', 'مخبز الريف');
  await type('اكتب ردك', 'نعم، متوفر. ');
  await tap('إرسال');
  await seeNo('إرسال');

  goBack();

  await seeNo('إنهاء المحادثة');
  expect(device.confirm).not.toHaveBeenCalled();
});

test('a handled thread opens again when the customer writes', async () => {
  const { shop, site } = await shopWithSite();
  await site.message();
  await openApp(shop);
  await tap('الوارد', 'الرسائل (1)', 'مخبز الريف', 'إنهاء المحادثة');
  await see('منتهية');

  await site.message({ body: 'وكم سعره؟' });

  expect(await findTappable('إنهاء المحادثة')).toBeVisible();
});

test('a thread with a phone number offers WhatsApp', async () => {
  const { shop, site } = await shopWithSite();
  await site.message({ phone: '050 000 0123' });
  const { device } = await openApp(shop, { openUrl: jest.fn(async () => undefined) });

  await tap('الوارد', 'الرسائل (1)', 'مخبز الريف', 'واتساب');

  expect(device.openUrl).toHaveBeenCalledWith('https://wa.me/966500000123?text=');
});

test('the owner makes a connection and copies its address and secret', async () => {
  const shop = await openShop();
  const { device } = await openApp(shop, { copyText: jest.fn(async () => undefined) });

  await tap('المزيد', 'ربط الموقع', 'ربط جديد', 'موقع خاص', 'حفظ');
  await tap('نسخ رابط الطلبات', 'نسخ المفتاح السري');

  const [{ id, secret }] = (await shop.get('/website-connections')).items;
  expect(device.copyText.mock.calls).toEqual([
    [`${shop.server.url}/webhooks/orders?connection=${id}`],
    [secret],
  ]);
});

test('a connection says why its last delivery was refused', async () => {
  const { shop, site } = await shopWithSite();
  await expect(site.send('orders', sampleOrder, 'wrong')).rejects.toMatchObject({ status: 401 });
  await openApp(shop);

  await tap('المزيد', 'ربط الموقع', 'رُفض آخر إرسال');

  expect(await see(/التوقيع غير صحيح/)).toBeVisible();
});
