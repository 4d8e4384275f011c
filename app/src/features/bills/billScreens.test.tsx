import { riyals, units } from '@mizan/tests/amounts';
import { findTappable, see, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { buy } from '@mizan/tests/trade';

async function shopWithSupplier() {
  const shop = await openShop();
  return { shop, product: await shop.addProduct(), supplier: await shop.addSupplier() };
}

async function startBillOfTenTeas() {
  await tap('جديد', 'فاتورة مشتريات', 'المورد', 'مؤسسة التموين', 'أضف صنفًا', 'شاي');
  await type('كمية شاي', '10');
}

test('a bill is received at the price and VAT that the supplier printed', async () => {
  const { shop, product, supplier } = await shopWithSupplier();
  await openApp(shop);
  await startBillOfTenTeas();

  await type('سعر الوحدة', '10');
  await type('الضريبة في فاتورة المورد', '15.02');
  await tap('استلام البضاعة');

  expect(await see('مستلمة')).toBeVisible();
  expect(await shop.stockOf(product)).toBe(units(10));
  expect(await shop.balanceOf(supplier)).toBe(riyals(115.02));
});

test("a bill's picker shows what a product costs, not what it sells for", async () => {
  await openApp((await shopWithSupplier()).shop);

  await tap('جديد', 'فاتورة مشتريات', 'أضف صنفًا');

  expect(await findTappable('شاي')).toHaveTextContent(/12\.00/);
});

test('staff, who are sent no cost, must type the price', async () => {
  const { shop } = await shopWithSupplier();
  await openApp(await shop.hire('staff'));
  await startBillOfTenTeas();

  await tap('استلام البضاعة');

  expect(await see('أدخل رقمًا.')).toBeVisible();
});

test("a supplier's repeated number is received only after a warning", async () => {
  const { shop, product, supplier } = await shopWithSupplier();
  await buy(shop, { product, supplier, supplierNumber: 'A-17' });
  const { device } = await openApp(shop);
  await startBillOfTenTeas();

  await type('رقم فاتورة المورد', 'A-17');
  await tap('استلام البضاعة');

  expect(await see('فاتورة مشتريات رقم 2')).toBeVisible();
  expect(device.confirm.mock.calls).toMatchObject([[{ title: 'رقم الفاتورة مكرر' }]]);
});

test('a draft keeps its corrected VAT and its payment when it is received', async () => {
  const shop = await openShop();
  const payments = [{ method: 'transfer', amount: riyals(11.52) }];
  await buy(shop, { status: 'draft', printedVat: riyals(1.52), payments });
  await openApp(shop);

  await tap('المزيد', 'فواتير المشتريات', 'مؤسسة التموين', 'استلام البضاعة');

  expect(await see('مدفوعة')).toBeVisible();
  expect(shop.accountBalance('bank')).toBe(riyals(-11.52));
});

test('a bill is paid in full from its screen', async () => {
  const { shop, supplier } = await shopWithSupplier();
  await buy(shop, { supplier });
  await openApp(shop);

  await tap('المزيد', 'فواتير المشتريات', 'مؤسسة التموين', 'سداد', 'حفظ');

  expect(await see('سند صرف رقم 1')).toBeVisible();
  expect(await shop.balanceOf(supplier)).toBe(0);
});

test("an archived branch's bill is paid from an open branch", async () => {
  const shop = await openShop();
  const { id: branchId } = await shop.addBranch();
  await buy(shop, { branchId, product: await shop.addProduct({ isService: true }) });
  await shop.post(`/branches/${branchId}/archive`);
  await openApp(shop);

  await tap('المزيد', 'فواتير المشتريات', 'مؤسسة التموين', 'سداد', 'حفظ');
  await see('سند صرف رقم 1');

  expect((await shop.get('/vouchers')).items).toMatchObject([{ branchId: shop.branchId }]);
});
