import { findTappable, goBack, see, seeNo, tap, type } from '@mizan/tests/gestures';
import { JPEG, spend } from '@mizan/tests/money';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';

const camera = { isCameraDenied: async () => false, take: async () => JPEG };
const deniedCamera = { isCameraDenied: async () => true, shrink: async () => JPEG };
const picking = (bytes, size = bytes.length) => ({
  pick: async () => ({
    name: 'receipt.jpg',
    mediaType: 'image/jpeg',
    size,
    read: async () => bytes,
  }),
});

async function startExpense(parts) {
  const shop = await openShop();
  const phone = await openApp(shop, parts);
  await tap('جديد', 'مصروف', 'صيانة');
  await type('المبلغ', '40');
  return { shop, phone };
}

async function storedPhotos(shop) {
  const { items } = await shop.get('/expenses');
  return Promise.all(items.map(({ photoUrl }) => shop.get(photoUrl)));
}

test('going back while an expense is being saved keeps the way home', async () => {
  await startExpense();

  await tap('حفظ');
  goBack();
  await see('عكس المصروف');
  goBack();

  expect(await findTappable('المزيد')).toBeVisible();
});

test('the call to check the fields goes once they are mended', async () => {
  await startExpense();
  await type('المبلغ', '0');
  await tap('حفظ');
  await see('راجع الحقول المشار إليها.');

  await type('المبلغ', '40');

  await seeNo('راجع الحقول المشار إليها.');
});

test('a photo queued with its expense outlasts a restart, an edit and a lost answer', async () => {
  const { shop, phone } = await startExpense({ photos: camera });
  phone.network.disconnect();
  await tap('تصوير');
  await see('إزالة الإيصال');
  await tap('حفظ');
  await see('بانتظار الإرسال');

  phone.restart();
  await tap('المزيد', 'قائمة الإرسال', 'صيانة', 'تعديل', 'بطاقة', 'حفظ');
  await seeNo('حفظ');
  phone.network.dropAfterPosting('/expenses');
  phone.network.reconnect();
  await see('جارٍ الإرسال');
  phone.network.reconnect();
  await see('عكس المصروف');

  expect(await findTappable('صورة الإيصال')).toBeVisible();
  expect(await storedPhotos(shop)).toEqual([JPEG]);
});

test('with the camera denied, a picked image is shrunk and sent', async () => {
  const large = Buffer.alloc(5000, JPEG);
  const { shop } = await startExpense({ photos: deniedCamera, files: picking(large) });
  await seeNo('تصوير');

  await tap('اختيار ملف');
  await see('إزالة الإيصال');
  await tap('حفظ');
  await see('عكس المصروف');

  expect(await storedPhotos(shop)).toEqual([JPEG]);
});

test.each([
  ['هذا الملف ليس صورة ولا ملف PDF.', picking(Buffer.from('plain text'))],
  ['حجم الملف أكبر من عشرة ميغابايت.', picking(JPEG, 11 * 1024 * 1024)],
])('a wrong file is refused on the spot: %s', async (message, files) => {
  await startExpense({ files });

  await tap('اختيار ملف');

  expect(await see(message)).toBeVisible();
});

test('a manager reverses an expense with a reason', async () => {
  const shop = await openShop();
  await spend(shop);
  await openApp(await shop.hire('manager'));

  await tap('المزيد', 'المصروفات', 'صيانة', 'عكس المصروف');
  await type('سبب العكس', 'مكرر');
  await tap('عكس المصروف');

  expect(await see('عُكس في 10 مارس 2027: مكرر')).toBeVisible();
});
