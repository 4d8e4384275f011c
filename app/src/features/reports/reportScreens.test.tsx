import { riyals, units } from '@mizan/tests/amounts';
import { lockThrough } from '@mizan/tests/books';
import { findTappable, see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { waitFor } from '@testing-library/react-native';

const showsOnTile = (name, text) =>
  waitFor(async () => expect(await findTappable(name)).toHaveTextContent(text));

test("a sale on another phone moves the owner's tile", async () => {
  const shop = await openShop();
  await openApp(shop);

  await shop.sell({ qty: units(3) });

  await showsOnTile('مبيعات اليوم', /60\.00/);
});

test("a tile of one branch leads to that branch's records, under the same total", async () => {
  const shop = await openShop();
  const olaya = await shop.addBranch();
  await shop.sell();
  for (const qty of [units(2), units(3)]) {
    await shop.sell({ branchId: olaya.id, qty, overrideStock: true });
  }
  await openApp(shop);
  await tap('كل الفروع', 'فرع العليا');
  await showsOnTile('مبيعات اليوم', /100\.00/);

  await tap('مبيعات اليوم');
  await see('فاتورة رقم 3');

  expect(await see('100.00 ر.س')).toBeVisible();
  await seeNo('فاتورة رقم 1');
});

test("a product's row leads to the invoice behind it", async () => {
  const shop = await openShop();
  await shop.sell({ qty: units(3) });
  await openApp(shop);

  await tap('كل التقارير', 'المبيعات حسب الصنف', 'شاي', 'فاتورة رقم 1');

  expect(await see('69.00 ر.س')).toBeVisible();
});

test('a report is shared as CSV, for the period that was picked', async () => {
  const shop = await openShop();
  await shop.sell({ qty: units(3), soldAt: '2027-02-10T09:00:00Z' });
  const share = jest.fn(async (file) => void file);
  await openApp(shop, { files: { share } });

  await tap('كل التقارير', 'الأرباح', 'هذا الشهر', 'الشهر الماضي');
  await see('24.00 ر.س');
  await tap('مشاركة التقرير');
  await waitFor(() => expect(share).toHaveBeenCalled());

  const [{ name, bytes }] = share.mock.calls[0];
  expect(name).toBe('الأرباح 2027-02-01 2027-02-28.csv');
  expect(Buffer.from(bytes).toString()).toContain('صافي الربح,,24.00');
});

test('one tap in aging drafts a reminder of what is due', async () => {
  const shop = await openShop();
  await shop.sell({ customer: await shop.addCustomer({ phone: '0500000101' }) });
  const openUrl = jest.fn(async (url) => void url);
  await openApp(shop, { openUrl });

  await tap('الذمم المدينة', 'تذكير مقهى الأصيل');

  expect(decodeURIComponent(openUrl.mock.calls[0][0])).toMatch(
    /^https:\/\/wa\.me\/966500000101\?text=السلام عليكم.*23\.00/s,
  );
});

test('the VAT due is paid from its return', async () => {
  const shop = await openShop();
  await shop.sell({ unitPrice: riyals(1000) });
  await openApp(shop);

  await tap('كل التقارير', 'الإقرار الضريبي', 'تسجيل سداد الضريبة', 'حفظ');
  await see('عكس الحركة');

  expect(shop.accountBalance('bank')).toBe(riyals(-150));
});

test('a fee typed for a card settlement is dropped when the move becomes a deposit', async () => {
  const shop = await openShop();
  await openApp(shop);
  await tap('المزيد', 'الصندوق والبنك', 'حركة أموال جديدة', 'تسوية بطاقات');
  await type('المبلغ قبل الرسوم', '500');
  await type('رسوم البنك', '4');

  await tap('إيداع في البنك', 'حفظ');
  await see('عكس الحركة');

  expect(shop.accountBalance('bank')).toBe(riyals(500));
});

test('the owner locks the books through last month', async () => {
  await openApp(await openShop());

  await tap('كل التقارير', 'إقفال الفترة', 'أقفل الدفاتر');

  expect(await see('الدفاتر مقفلة حتى 28 فبراير 2027.')).toBeVisible();
});

test('locking through an earlier day warns that locked days will open', async () => {
  const shop = await openShop();
  await lockThrough(shop, '2027-03-05');
  const confirm = jest.fn().mockResolvedValue(false);
  await openApp(shop, { confirm });

  await tap('كل التقارير', 'إقفال الفترة', 'أقفل الدفاتر');

  expect(confirm.mock.calls[0][0].message).toContain('ستُفتح الأيام المقفلة');
});

test('staff are shown neither the month nor a way to the reports', async () => {
  await openApp(await (await openShop()).hire('staff'));
  await seeNo('مبيعات الشهر');

  await tap('المزيد');
  await see('سندات القبض');

  await seeNo(/التقارير|الصندوق والبنك/);
});
