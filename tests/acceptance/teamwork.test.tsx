import { pickDate, see, seeNo, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openTeam } from '@mizan/tests/teamwork';
import { screen } from '@testing-library/react-native';

test('a task assigned to B, with a comment by A that mentions C, tells B and C and not A', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  await openApp(manager);
  await tap('الفريق', 'مهمة جديدة');
  await type('العنوان', 'جرد الرفوف');
  await tap('المكلَّف', 'أمين الصندوق', 'حفظ');
  await see(/^لا تعليقات بعد/);

  await type('اكتب تعليقًا', '@');
  await tap('أمين المستودع');
  await type('اكتب تعليقًا', '@أمين المستودع check');
  await tap('إرسال');
  await see('@أمين المستودع check');

  expect(await cashier.notifications()).toMatchObject([
    { type: 'commentAdded' },
    { type: 'taskAssigned' },
  ]);
  expect(await storekeeper.notifications()).toMatchObject([{ type: 'userMentioned' }]);
  expect(await manager.notifications()).toEqual([]);
});

test('staff ask for leave, the manager approves it in two taps, and they are told', async () => {
  const { manager, cashier } = await openTeam();
  const cashiersPhone = await openApp(cashier);
  await tap('الفريق', 'الإجازات', 'طلب إجازة');
  await pickDate('أول يوم', '2027-03-14T00:00');
  await tap('إرسال الطلب');
  await see('سحب الطلب');
  screen.unmount();

  await openApp(manager);
  await tap('الفريق', 'موافقة');
  await seeNo('موافقة');

  cashiersPhone.restart();
  await tap('الإشعارات', 'تمت الموافقة على إجازتك');

  expect(await see('تمت الموافقة')).toBeVisible();
  expect(await see('الأحد 14 مارس 2027')).toBeVisible();
});
