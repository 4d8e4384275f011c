import { riyals, units } from '@mizan/tests/amounts';
import { startInvoice } from '@mizan/tests/flows';
import { see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { screen, waitFor } from '@testing-library/react-native';

/** Answers with a function that taps a button and gives the job that the printer got. */
async function openWithPrinter(shop) {
  const jobs = [];
  const take = async (job) => void jobs.push(job);
  const readFonts = async () => ({ regular: '', bold: '' });
  const phone = await openApp(shop, { printer: { readFonts, share: take, print: take } });

  async function jobFrom(button) {
    await tap(button);
    await waitFor(() => expect(jobs).toHaveLength(1));
    return jobs.pop();
  }
  return { ...phone, jobFrom };
}

test('once the VAT number is in the settings, a sale prints as a tax receipt', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ stock: units(5) });
  const { jobFrom } = await openWithPrinter(shop);
  await tap('المزيد', 'بيانات المنشأة والضريبة');
  await type('الرقم الضريبي', '٣٠٠٠٠٠٠٠٠٠٠٠٠٠٣');
  await tap('حفظ');
  await seeNo('الاسم النظامي');
  await startInvoice(tea);
  await tap('إصدار الفاتورة');
  await see('فاتورة رقم 1');
  await tap('إيصال 80 مم');
  await screen.findByRole('radio', { name: 'إيصال 80 مم', checked: true });

  expect(await jobFrom('طباعة')).toMatchObject({
    name: 'فاتورة ضريبية مبسطة 1',
    page: { width: 227 },
    html: expect.stringContaining('<svg'),
  });
});

test('a wrong VAT number is explained under its field', async () => {
  await openApp(await openShop());
  await tap('المزيد', 'بيانات المنشأة والضريبة');

  await type('الرقم الضريبي', '12345');
  await tap('حفظ');

  expect(await see(/الرقم الضريبي خمسة عشر رقمًا/)).toBeTruthy();
});

test('another currency brings its VAT rate and time zone', async () => {
  const shop = await openShop();
  await openApp(shop);

  await tap('المزيد', 'بيانات المنشأة والضريبة', 'العملة', 'درهم إماراتي', 'حفظ');
  await seeNo('الاسم النظامي');

  expect(await shop.get('/company')).toMatchObject({ vatRate: 500, timeZone: 'Asia/Dubai' });
});

test('a sale made offline is shared as provisional, with no QR', async () => {
  const shop = await openShop();
  await shop.patch('/company', { vatNumber: '300000000000003' });
  const tea = await shop.addProduct({ price: riyals(20), stock: units(5) });
  const { jobFrom, network } = await openWithPrinter(shop);
  network.disconnect();
  await startInvoice(tea, '3');
  await tap('إصدار الفاتورة');

  const { name, html } = await jobFrom('مشاركة');

  expect(name).toBe('فاتورة مؤقتة');
  expect(html).toContain('69.00');
  expect(html).not.toContain('<svg');
});

test('a receipt made offline is provisional until the server numbers it', async () => {
  const shop = await openShop();
  await shop.sell();
  const { jobFrom, network } = await openWithPrinter(shop);
  await tap('المبيعات', 'مقهى الأصيل', 'تحصيل');
  network.disconnect();
  await tap('حفظ');
  await see('بانتظار الإرسال');
  const queued = await jobFrom('مشاركة');

  network.reconnect();
  await see('سند قبض رقم 1');

  expect([queued.name, (await jobFrom('مشاركة')).name]).toEqual(['سند قبض مؤقت', 'سند قبض 1']);
});

test('a statement prints whole, though the screen has loaded one page of it', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  for (let count = 0; count < 201; count++) await shop.collect({ customer, amount: riyals(1) });
  const { jobFrom } = await openWithPrinter(shop);
  await tap('المزيد', 'العملاء', customer.name, 'كشف حساب');

  const { html } = await jobFrom('طباعة');

  expect(html.match(/سند قبض رقم/g)).toHaveLength(201);
});

test('offline, a statement prints from the saved copy and says so', async () => {
  const shop = await openShop();
  await shop.sell();
  const { jobFrom, network } = await openWithPrinter(shop);
  await tap('المزيد', 'العملاء', 'مقهى الأصيل', 'كشف حساب');
  await see('فاتورة رقم 1');
  await see('طباعة');
  network.disconnect();

  const { html } = await jobFrom('طباعة');

  expect(html).toContain('فاتورة رقم 1');
  expect(html).toContain('دون اتصال');
});
