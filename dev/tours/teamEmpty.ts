import type { Tour } from '../browser/tour';

/** The team and the inbox of a new company: each empty list, and each form sent blank. */
export async function tour(visitor: Tour): Promise<void> {
  const { signIn, tap, type, see } = visitor;
  await signIn('new@example.com');
  await type('اسم المنشأة', 'متجر التجربة');
  await type('اسم الفرع الأول', 'الرئيسي');
  await tap('أنشئ المنشأة');
  await see('خطواتك الأولى');

  await visitInbox(visitor);
  await visitTeam(visitor);
}

async function visitInbox({ tap, see, back, capture }: Tour): Promise<void> {
  await tap('الإشعارات');
  await see('لا إشعارات بعد');
  await capture('notifications');
  await back();
  await tap('الوارد');
  await see('لا طلبات بعد');
  await capture('orders');
  await tap('الرسائل');
  await see('لا رسائل بعد');
  await capture('threads');
  await tap('اربط موقعك');
  await see('لم تربط موقعًا بعد');
  await capture('connections');
  await back();
}

async function visitTeam({ tap, see, back, capture }: Tour): Promise<void> {
  async function sendBlank(name: string, list: string, add: string, save: string): Promise<void> {
    await tap(list);
    await see(add);
    await capture(name);
    await tap(add);
    await tap(save);
    await capture(`${name}-problems`);
    await back();
    await back();
  }

  await tap('الفريق');
  await see('لا شيء ينتظرك');
  await capture('team');
  await sendBlank('tasks', 'المهام', 'مهمة جديدة', 'حفظ');
  await sendBlank('tickets', 'التذاكر', 'تذكرة جديدة', 'إرسال التذكرة');
  await sendBlank('calendar', 'التقويم', 'موعد جديد', 'حفظ');
  await sendBlank('hr-actions', 'الإنذارات والترقيات', 'إنذار أو ترقية', 'إصدار القرار');
  await tap('الإجازات');
  await see('لا طلبات إجازة بعد');
  await capture('leave');
}
