import { signIn } from '@mizan/tests/flows';
import { goBack, see, seeNo, setSwitch, tap, type } from '@mizan/tests/gestures';
import { createPhone, openApp } from '@mizan/tests/phone';
import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';

async function openCashier() {
  const shop = await openShop();
  const cashier = await shop.hire('staff', { displayName: 'أمين الصندوق' });
  await openApp(shop);
  await tap('المزيد', 'المستخدمون', 'أمين الصندوق');
  return { shop, cashier };
}

test('the owner invites a support agent', async () => {
  const shop = await openShop();
  await openApp(shop);

  await tap('المزيد', 'المستخدمون', 'دعوة مستخدم');
  await type('الاسم', 'فني الأجهزة');
  await type('البريد الإلكتروني', 'support@example.com');
  await setSwitch('مسؤول دعم فني', true);
  await tap('إرسال الدعوة');
  await see('فني الأجهزة');

  expect((await shop.get('/users')).items[1]).toMatchObject({
    role: 'staff',
    isSupportAgent: true,
  });
});

test('deactivating shows the open work, and hands it to whoever is picked', async () => {
  const { shop, cashier } = await openCashier();
  const manager = await shop.hire('manager', { displayName: 'مدير الفرع' });
  const task = await shop.post('/tasks', { title: 'ترتيب الرفوف', assigneeId: cashier.user.id });

  await tap('إيقاف المستخدم');
  await see('ترتيب الرفوف');
  await tap('تُسند أعماله إلى', 'مدير الفرع', 'إسناد الأعمال وإيقافه');

  expect(await see('موقوف')).toBeVisible();
  expect((await shop.get(`/tasks/${task.id}`)).assigneeId).toBe(manager.user.id);
});

test("the owner signs a user's phone out", async () => {
  const { cashier } = await openCashier();

  await tap('إخراج جهاز بلا اسم');
  await see('حسابه غير مفتوح على أي جهاز.');

  await expect(cashier.get('/products')).rejects.toMatchObject({ status: 401 });
});

test('a deactivated user is signed out while the app is open', async () => {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  await openApp(cashier);

  await shop.patch(`/users/${cashier.user.id}`, { active: false });

  expect(await see('أرسل الرمز')).toBeVisible();
});

test("after handing ownership over, the owner's settings are gone", async () => {
  await openCashier();

  await tap('نقل الملكية إليه');

  expect(await see('مدير')).toBeVisible();
  await seeNo('المستخدمون');
});

test('the owner changes their own name', async () => {
  const shop = await openShop();
  await openApp(shop);

  await tap('المزيد', 'المالك', 'تعديل');
  await type('الاسم', 'صاحب المتجر');
  await tap('حفظ');

  expect(await see('صاحب المتجر')).toBeVisible();
});

test('the audit log words a sale in Arabic, and its row opens the invoice', async () => {
  const shop = await openShop();
  await shop.sell();
  await openApp(shop);

  await tap('المزيد', 'سجل العمليات', 'إصدار فاتورة');

  expect(await see('تحصيل')).toBeVisible();
});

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
