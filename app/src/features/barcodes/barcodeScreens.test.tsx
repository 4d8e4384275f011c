import { units } from '@mizan/tests/amounts';
import { see, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { createCamera, scan, showToCamera } from '@mizan/tests/scanning';
import { openShop } from '@mizan/tests/shop';

const BARCODE = '0036000291452';

async function appWithTea(scanner = createCamera()) {
  const shop = await openShop();
  const tea = await shop.addProduct({ sku: 'TEA-250', barcode: BARCODE, stock: units(10) });
  return { shop, tea, ...(await openApp(shop, { scanner })) };
}

test('offline, each reading of a barcode or SKU adds one to the same line', async () => {
  const { network } = await appWithTea();
  network.disconnect();
  await tap('جديد', 'فاتورة');

  for (const code of [BARCODE, '036000291452', '٠٠٣٦٠٠٠٢٩١٤٥٢', 'tea-250']) await scan(code);

  expect(await see('92.00 ر.س')).toBeVisible();
});

test('a code scanned into a quantity leaves the quantity, and adds its product', async () => {
  await appWithTea();
  await tap('جديد', 'فاتورة');
  await scan(BARCODE);

  await type('كمية شاي', BARCODE);
  await scan(BARCODE, 'كمية شاي');

  expect(await see('46.00 ر.س')).toBeVisible();
});

test('the camera adds a product to a bill', async () => {
  await appWithTea();
  await tap('جديد', 'فاتورة مشتريات', 'مسح بالكاميرا');

  await showToCamera(BARCODE);

  expect(await see('شاي، الكمية 1')).toBeVisible();
});

test('an unknown barcode is still named after the next product is scanned', async () => {
  await appWithTea();
  await tap('جديد', 'فاتورة');

  await scan('999');
  await scan(BARCODE);
  await see('23.00 ر.س');

  expect(await see(/لا صنف بالباركود .999/)).toBeVisible();
});

test('with the camera denied, scanning leads to the settings', async () => {
  const scanner = createCamera({ isAllowed: async () => false, openSettings: jest.fn() });
  await appWithTea(scanner);

  await tap('جديد', 'فاتورة', 'مسح بالكاميرا', 'فتح الإعدادات');

  expect(scanner.openSettings).toHaveBeenCalled();
});

test('a product is found by its barcode, and given another with the camera', async () => {
  const { shop, tea } = await appWithTea();
  await tap('المزيد', 'الأصناف والمخزون');
  await scan(BARCODE, 'ابحث بالاسم أو الرمز');

  await tap('تعديل', 'مسح بالكاميرا');
  await showToCamera('6281000000014');
  await tap('حفظ');
  await see(/6281000000014/);

  expect(await shop.get(`/products/${tea.id}`)).toMatchObject({ barcode: '6281000000014' });
});
