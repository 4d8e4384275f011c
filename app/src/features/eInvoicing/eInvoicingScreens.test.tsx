import { units } from '@mizan/tests/amounts';
import { MINUTES, openJoinedShop, openRegisteredShop } from '@mizan/tests/eInvoicing';
import { startInvoice } from '@mizan/tests/flows';
import { see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { act, screen, waitFor } from '@testing-library/react-native';

test('the owner fills in what is missing, and joins with the code', async () => {
  const shop = await openRegisteredShop();
  await shop.patch('/company', { registrationNumber: null });
  await openApp(shop);

  await tap('المزيد', 'الفوترة الإلكترونية', 'إكمال بيانات المنشأة');
  await type('رقم السجل التجاري', '1010203040');
  await tap('حفظ', 'بدء الربط');
  await type('رمز التحقق', '١٢٣٤٥٦');
  await tap('ربط المنشأة');

  await see('الربط يعمل');
  expect(await shop.standing()).toBe('active');
});

test('offline, the editor stops a product with no exemption reason', async () => {
  const shop = await openJoinedShop();
  const medicine = await shop.addProduct({
    name: 'مسكن',
    taxCategory: 'zeroRated',
    stock: units(1),
  });
  const { network } = await openApp(shop);
  act(() => network.disconnect());

  await startInvoice(medicine);
  await tap('إصدار الفاتورة');

  // Once as a warning in the form, and once as the reason that nothing was issued.
  await waitFor(() => expect(screen.getAllByText(/«مسكن»: حدّد سبب الإعفاء/)).toHaveLength(2));
});

test("the editor's warning leads to the product's exemption reason", async () => {
  const shop = await openJoinedShop();
  const medicine = await shop.addProduct({ name: 'مسكن', taxCategory: 'zeroRated' });
  await openApp(shop);
  await startInvoice(medicine);

  await tap(/حدّد سبب الإعفاء/, 'سبب النسبة الصفرية', 'الأدوية والمعدات الطبية', 'حفظ');
  await seeNo('سبب النسبة الصفرية');

  expect((await shop.get(`/products/${medicine.id}`)).exemptionReason).toBe('VATEX-SA-35');
});

test("a tax invoice's XML is shared once it is cleared", async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(503);
  await shop.sell({ customer: await shop.addTaxpayer() });
  const share = jest.fn();
  await openApp(shop, { files: { share } });
  await tap('المبيعات', 'مقهى الأصيل');
  await see('بانتظار الاعتماد');

  await shop.wait(1 * MINUTES);
  await tap('مشاركة ملف XML');

  await waitFor(() =>
    expect(share.mock.calls[0][0].name).toBe('300000000000003_20270310T120000_1.xml'),
  );
});

test('the owner corrects a rejected invoice from the dashboard', async () => {
  const shop = await openJoinedShop();
  shop.gateway.answerNext(400);
  await shop.eInvoiceOf(await shop.sell({ customer: await shop.addTaxpayer() }));
  await openApp(shop);

  await tap(/مستندات رفضتها الهيئة/, 'فاتورة رقم 1', 'تصحيح وإعادة إرسال');
  await type('الرقم الضريبي', '311111111100003');
  await tap('إعادة الإرسال');

  await see('معتمدة');
  expect((await shop.sent())[1].xml).toContain('311111111100003');
});
