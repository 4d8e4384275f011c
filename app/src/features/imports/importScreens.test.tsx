import { riyals } from '@mizan/tests/amounts';
import { goBack, see, seeNo, tap } from '@mizan/tests/gestures';
import { csv, partiesOf, productsOf } from '@mizan/tests/imports';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { waitFor } from '@testing-library/react-native';

async function openImports(bytes = csv()) {
  const shop = await openShop();
  const picked = {
    name: 'list.csv',
    mediaType: 'text/csv',
    size: bytes.length,
    read: async () => bytes,
  };
  const files = { pick: async () => picked, share: jest.fn() };
  const phone = await openApp(shop, { files });
  await tap('المزيد', 'الاستيراد والتصدير');
  return { shop, phone, files };
}

test('products are written only once the user confirms, and then show in their list', async () => {
  const { shop } = await openImports(csv('الرمز;الاسم;السعر', '00417;شاي أخضر;20 ر.س'));
  await tap('اختيار ملف');
  await see(/الملف سليم/);
  expect(await productsOf(shop)).toEqual([]);

  await tap('استيراد صف واحد', 'عرض الأصناف');

  expect(await see('شاي أخضر')).toBeVisible();
});

test('a bad row shows with its number and cause, and nothing can be confirmed', async () => {
  await openImports(csv('sku,name,price', 'A,شاي,20', 'A,قهوة,30'));

  await tap('اختيار ملف');

  expect(await see(/^الصف 3، رمز الصنف/)).toBeVisible();
  expect(await see('مكرر، فقد ورد في الصف 2.')).toBeVisible();
  await seeNo('استيراد صفين');
});

test('a column with an unknown header is matched by hand', async () => {
  const { shop } = await openImports(csv('الاسم,المتبقي عليه', 'مقهى الأصيل,500'));
  await tap('العملاء', 'اختيار ملف', 'الرصيد الافتتاحي', /المتبقي عليه/);
  await see(/^من «.المتبقي عليه/);

  await tap('استيراد صف واحد');
  await see('اكتمل الاستيراد');

  expect(await partiesOf(shop)).toMatchObject([{ balance: riyals(500) }]);
});

test('going back asks before it discards columns that were matched by hand', async () => {
  const { phone } = await openImports(csv('الاسم,المتبقي عليه', 'مقهى الأصيل,500'));
  await tap('العملاء', 'اختيار ملف', 'الرصيد الافتتاحي', /المتبقي عليه/);
  await see(/^من «.المتبقي عليه/);

  goBack();

  expect(phone.device.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'تجاهل التعديلات؟' }),
  );
});

test('text that is not UTF-8 gets a message saying how to save it', async () => {
  await openImports(Buffer.from('sku,name\nA,\xD4\xC7\xED', 'latin1'));

  await tap('اختيار ملف');

  expect(await see(/«حفظ باسم» ثم النوع «CSV UTF-8»/)).toBeVisible();
});

test('an import that finds no signal keeps its file for another try', async () => {
  const { phone } = await openImports(csv('sku,name,price', 'A,شاي,20'));
  await tap('اختيار ملف');
  await see(/الملف سليم/);
  phone.network.disconnect();
  await tap('استيراد صف واحد');
  await see(/تعذّر الوصول إلى الخادم/);

  phone.network.reconnect();
  await tap('استيراد صف واحد');

  expect(await see('اكتمل الاستيراد')).toBeVisible();
});

test('an export opens the share sheet with a workbook', async () => {
  const { files } = await openImports();

  await tap('الموردون', 'تصدير الموردين');

  await waitFor(() =>
    expect(files.share).toHaveBeenCalledWith(expect.objectContaining({ name: 'الموردون.xlsx' })),
  );
});
