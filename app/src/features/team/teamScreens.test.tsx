import { findTappable, pickDate, see, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import {
  addEvent,
  assignTask,
  hireAgent,
  hireInAnotherBranch,
  openTeam,
  openTicket,
  requestLeave,
} from '@mizan/tests/teamwork';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openWithReminder() {
  const { manager, cashier } = await openTeam();
  const event = await addEvent(manager, { attendees: [cashier], reminderMin: 30 });
  const { device } = await openApp(cashier);
  return {
    manager,
    event,
    reminderTimes: () => device.notifications.reminders.map(({ at }) => at),
  };
}

test('a comment that could not be sent stays in its field', async () => {
  const owner = await openShop();
  await assignTask(owner, owner);
  const { network } = await openApp(owner);
  await tap('الفريق', 'جرد الرفوف');
  await type('اكتب تعليقًا', 'بقي الرف الأخير');

  network.disconnect();
  await tap('إرسال');

  expect(await see(/^تعذّر الوصول إلى الخادم/)).toBeVisible();
  expect(screen.getByLabelText('اكتب تعليقًا')).toHaveDisplayValue('بقي الرف الأخير');
});

test('what is typed while a comment is on its way stays in the field', async () => {
  const owner = await openShop();
  await assignTask(owner, owner);
  await openApp(owner);
  await tap('الفريق', 'جرد الرفوف');
  await type('اكتب تعليقًا', 'بقي رف.');

  const send = await findTappable('إرسال');
  await act(async () => fireEvent.press(send));
  fireEvent.changeText(screen.getByLabelText('اكتب تعليقًا'), 'بقي رف. وغدًا');

  await waitFor(() => expect(screen.getByLabelText('اكتب تعليقًا')).toHaveDisplayValue('وغدًا'));
});

test('saving an edit does not reopen a task that was finished meanwhile', async () => {
  const { manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier);
  await openApp(manager);
  await tap('الفريق', 'المهام', task.title, 'تعديل');
  await type('العنوان', 'جرد المستودع');

  await cashier.patch(`/tasks/${task.id}`, { status: 'done' });
  await tap('حفظ');
  await see('جرد المستودع');

  expect((await manager.get(`/tasks/${task.id}`)).status).toBe('done');
});

test('staff open an urgent ticket', async () => {
  const { owner, cashier } = await openTeam();
  await openApp(cashier);

  await tap('الفريق', 'التذاكر', 'تذكرة جديدة');
  await type('الموضوع', 'الطابعة لا تعمل');
  await tap('عاجلة', 'إرسال التذكرة');
  await see('إغلاق التذكرة');

  expect((await owner.get('/tickets')).items).toMatchObject([
    { subject: 'الطابعة لا تعمل', priority: 'high' },
  ]);
});

test('an agent resolves a ticket from its notification', async () => {
  const { owner, cashier } = await openTeam();
  const agent = await hireAgent(owner);
  await openTicket(cashier);
  await openApp(agent);

  await tap('الإشعارات', 'تذكرة دعم جديدة', 'محلولة');
  await screen.findByRole('radio', { name: 'محلولة', checked: true });

  expect(await cashier.notifications()).toMatchObject([{ title: 'حُلّت تذكرتك' }]);
});

test('leave that overlaps an earlier request is refused in the form', async () => {
  const { cashier } = await openTeam();
  await requestLeave(cashier, { from: '2027-03-10' });
  await openApp(cashier);

  await tap('الفريق', 'الإجازات', 'طلب إجازة', 'إرسال الطلب');

  expect(await see('تتداخل هذه الأيام مع إجازة أخرى لك.')).toBeVisible();
});

test('rejecting leave does nothing while its approval is on its way', async () => {
  const { manager, cashier } = await openTeam();
  await requestLeave(cashier);
  const { device } = await openApp(manager);
  await tap('الفريق');
  const [approve, reject] = [await findTappable('موافقة'), await findTappable('رفض')];

  fireEvent.press(approve);
  fireEvent.press(reject);
  await see('لا شيء ينتظرك');

  expect(device.confirm).not.toHaveBeenCalled();
});

test('a manager promotes one of their staff', async () => {
  const { manager, cashier } = await openTeam();
  await openApp(manager);

  await tap('الفريق', 'الإنذارات والترقيات', 'إنذار أو ترقية', 'الموظف', 'أمين الصندوق', 'ترقية');
  await type('نص القرار', 'مشرف وردية');
  await tap('إصدار القرار');
  await see('أصدره');

  expect(await cashier.notifications()).toMatchObject([{ type: 'promotionIssued' }]);
});

test("an event's time is picked on the company's clock, and its end moves with it", async () => {
  const owner = await openShop();
  await openApp(owner);

  await tap('الفريق', 'التقويم', 'الاثنين 15 مارس', 'موعد جديد');
  await type('الموضوع', 'زيارة المورد');
  await pickDate('وقت البداية', '2027-03-15T14:30');
  await tap('حفظ');
  await see('إلغاء الموعد');

  expect((await owner.get('/events')).items).toMatchObject([
    { start: '2027-03-15T11:30:00.000Z', end: '2027-03-15T12:30:00.000Z' },
  ]);
});

test("the day view shows the chosen day's event with its times", async () => {
  const owner = await openShop();
  await addEvent(owner);
  await openApp(owner);

  await tap('الفريق', 'التقويم', 'الخميس 11 مارس، موعد واحد', 'يومي');
  await findTappable('موعد جديد الساعة 9 ص');

  expect(await see('10:00 ص إلى 11:00 ص')).toBeVisible();
});

test("whoever is taken off another branch's event is told why it no longer opens", async () => {
  const owner = await openShop();
  const outsider = await hireInAnotherBranch(owner, 'staff');
  const event = await addEvent(owner, { attendees: [outsider] });
  await owner.patch(`/events/${event.id}`, { attendeeIds: [] });
  await openApp(outsider);

  await tap('الإشعارات', 'أُلغيت دعوتك إلى «اجتماع الفرع»');

  expect(await see('لم يعد هذا الموعد في تقويمك')).toBeVisible();
});

test("an attendee's reminder moves with the event", async () => {
  const { manager, event, reminderTimes } = await openWithReminder();

  await manager.patch(`/events/${event.id}`, { start: '2027-03-11T09:00+03:00' });

  await waitFor(() => expect(reminderTimes()).toEqual(['2027-03-11T05:30:00.000Z']));
});

test("an attendee's reminder goes when the event is deleted", async () => {
  const { manager, event, reminderTimes } = await openWithReminder();
  expect(reminderTimes()).toEqual(['2027-03-11T06:30:00.000Z']);

  await manager.delete(`/events/${event.id}`);

  await waitFor(() => expect(reminderTimes()).toEqual([]));
});
