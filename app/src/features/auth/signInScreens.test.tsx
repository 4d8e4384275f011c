import { signIn } from '@mizan/tests/flows';
import { goBack, see, tap, type } from '@mizan/tests/gestures';
import { createPhone, openApp } from '@mizan/tests/phone';
import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';

test('with no connection, sign-in says that it is unavailable', async () => {
  const phone = createPhone(await startServer());
  phone.network.disconnect();
  phone.launch();

  await type('البريد الإلكتروني', 'new@example.com');
  await tap('أرسل الرمز');

  expect(await see('تسجيل الدخول غير متاح، أعد المحاولة.')).toBeVisible();
});

test('someone whom the owner invited to a new branch lands in the company', async () => {
  const shop = await openShop();
  await openApp(shop);
  await tap('المزيد', 'الفروع', 'فرع جديد');
  await type('اسم الفرع', 'فرع العليا');
  await tap('حفظ');
  await see('فرع العليا');
  goBack();
  await tap('المستخدمون', 'دعوة مستخدم');
  await type('الاسم', 'أمين الصندوق');
  await type('البريد الإلكتروني', 'cashier@example.com ');
  await tap('فرع العليا', 'إرسال الدعوة');
  await see('أمين الصندوق');
  goBack();

  await tap('تسجيل الخروج');
  await signIn(shop.server, 'cashier@example.com');

  expect(await see(shop.company.name)).toBeVisible();
});
