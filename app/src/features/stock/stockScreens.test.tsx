import { units } from '@mizan/tests/amounts';
import { see, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';

async function openTwoBranches() {
  const shop = await openShop();
  const tea = await shop.addProduct({ stock: units(10), reorderLevel: units(5) });
  return { shop, tea, olaya: await shop.addBranch() };
}

async function sendTea(qty) {
  await tap('المزيد', 'تحويلات المخزون', 'تحويل جديد', 'أضف صنفًا', 'شاي');
  await type('كمية شاي', qty);
  await tap('تنفيذ التحويل');
}

test('staff are stopped from sending more than they hold, and then send less', async () => {
  const { shop, tea, olaya } = await openTwoBranches();
  await openApp(await shop.hire('staff'));
  await sendTea('11');
  await see('الكمية المتوفرة في الفرع لا تكفي.');

  await type('كمية شاي', '٤');
  await tap('تنفيذ التحويل');
  await see('4 علبة');

  expect(await shop.stockOf(tea, olaya.id)).toBe(units(4));
});

test('the owner is warned, and may send more than the branch holds', async () => {
  const { shop, tea } = await openTwoBranches();
  const { device } = await openApp(shop);

  await sendTea('11');
  await see('11 علبة');

  expect(device.confirm).toHaveBeenCalledTimes(1);
  expect(await shop.stockOf(tea)).toBe(units(-1));
});

test('low stock leads to the product, its history and the sale', async () => {
  const { shop, tea } = await openTwoBranches();
  await shop.sell({ product: tea, qty: units(7) });
  await openApp(shop);

  await tap('المزيد', 'المخزون المنخفض', 'شاي', 'حركة الصنف', '7 علبة');

  expect(await see('تحصيل')).toBeTruthy();
});

test("an adjustment opens from the product's history, and says that it was opening stock", async () => {
  await openApp((await openTwoBranches()).shop);

  await tap('المزيد', 'الأصناف والمخزون', 'شاي', 'حركة الصنف', 'وارد');

  expect(await see(/بضاعة كانت لديك قبل ميزان/)).toBeVisible();
});

test('a deleted product with history is archived, and can be restored', async () => {
  const { shop, tea } = await openTwoBranches();
  await openApp(shop);
  await tap('المزيد', 'الأصناف والمخزون', 'شاي', 'حذف الصنف');
  await see('مؤرشف');

  await tap('استعادة الصنف');
  await see('حذف الصنف');

  expect((await shop.get(`/products/${tea.id}`)).archived).toBe(false);
});

test('archiving a branch that holds stock says what to do first', async () => {
  await openApp((await openTwoBranches()).shop);

  await tap('المزيد', 'الفروع', 'الرئيسي', 'أرشفة الفرع');

  expect(await see(/في هذا الفرع مخزون/)).toBeTruthy();
});
