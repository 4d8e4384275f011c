import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

export async function tour(visitor: Tour): Promise<void> {
  const { signIn, tap, see, capture } = visitor;
  await signIn(demoEmails.manager);
  await see('مبيعات اليوم');
  await tap('الفريق');
  await see('الإنذارات والترقيات');
  await capture('team');

  await visitTasks(visitor);
  await visitTickets(visitor);
  await visitLeave(visitor);
  await visitHrActions(visitor);
  await visitCalendar(visitor);
}

async function visitTasks({ page, tap, type, back, capture }: Tour): Promise<void> {
  await tap('المهام');
  await capture('tasks');
  await tap(/تجهيز ركن التمور/);
  await capture('task');
  await type('اكتب تعليقًا', '@');
  await capture('user-picker');
  await tap(/فني الدعم/);
  await type('اكتب تعليقًا', '@فني الدعم ثبّت الرف الجديد غدًا.');
  await capture('comment');
  // Sent on the small screen, where the thread has to scroll to show it.
  await page.setViewportSize({ width: 320, height: 568 });
  await tap('إرسال');
  await page.getByText('إرسال', { exact: true }).waitFor({ state: 'detached' });
  await capture('thread');
  await tap('تعديل');
  await capture('task-editor');
  await back();
  await back();
  await back();
}

async function visitTickets({ tap, back, capture }: Tour): Promise<void> {
  await tap('التذاكر');
  await capture('tickets');
  await tap(/طابعة الإيصالات/);
  await capture('ticket');
  await back();
  await tap('تذكرة جديدة');
  await capture('ticket-editor');
  await back();
  await back();
}

async function visitLeave({ tap, back, capture }: Tour): Promise<void> {
  await tap('الإجازات');
  await capture('leave-requests');
  await tap(/تنتظر قرارك/);
  await capture('leave-queue');
  await tap(/سنوية/);
  await capture('leave-request');
  await back();
  await back();
  await tap('طلب إجازة');
  await capture('leave-editor');
  await back();
  await back();
}

async function visitHrActions({ tap, back, capture }: Tour): Promise<void> {
  await tap('الإنذارات والترقيات');
  await capture('hr-actions');
  await tap(/مشرف وردية/);
  await capture('hr-action');
  await back();
  await tap('إنذار أو ترقية');
  await capture('hr-action-editor');
  await back();
  await back();
}

async function visitCalendar({ tap, capture }: Tour): Promise<void> {
  await tap(/اجتماع الفريق/);
  await capture('event');
  await tap('عرض في التقويم');
  await capture('calendar-month');
  await tap('يومي');
  await capture('calendar-day');
  await tap('موعد جديد');
  await capture('event-editor');
}
