import type { User } from '@mizan/domain/api/users';
import { instantOf, shiftMinutes } from '@mizan/domain/calendar';
import { shiftDay } from '@mizan/domain/days';
import { addComment } from '../../server/src/features/comments/addComment';
import { findTaskThread } from '../../server/src/features/tasks/queries';
import { findTicketThread } from '../../server/src/features/tickets/queries';
import { commands } from './commands';
import { DAYS_OF_TRADING, demoEmails, type Demo } from './team';

export function workTogether(demo: Demo): void {
  const agent = demo.act(demo.owner, DAYS_OF_TRADING, (context) =>
    commands.inviteUser(context, {
      email: demoEmails.support,
      displayName: 'فني الدعم',
      role: 'staff',
      branchIds: [demo.mainBranchId],
      isSupportAgent: true,
    }),
  );
  handOutTasks(demo);
  askForSupport(demo, agent);
  lookAfterStaff(demo, agent);
  fillTheCalendar(demo);
}

function handOutTasks({ act, owner, manager, cashier }: Demo): void {
  const assign = (from: User, to: User, title: string, dueInDays: number, body = ''): string =>
    act(from, 4, (context) =>
      commands.addTask(context, {
        title,
        body,
        assigneeId: to.id,
        dueAt: shiftDay(context.today, dueInDays),
      }),
    ).id;

  assign(manager, owner, 'تجديد رخصة البلدية', 3);
  assign(manager, owner, 'اعتماد أسعار علب الهدايا', 9);
  assign(owner, manager, 'متابعة تحصيل المقاهي المتأخرة', 7);
  const labels = assign(manager, cashier, 'تحديث بطاقات الأسعار', 2);
  act(cashier, 3, (context) => commands.changeTask(context, { status: 'done' }, labels));

  const display = assign(
    manager,
    cashier,
    'تجهيز ركن التمور',
    6,
    'السكري في الواجهة، وعلب الهدايا عند الصندوق.',
  );
  act(cashier, 1, (context) => {
    commands.changeTask(context, { status: 'inProgress' }, display);
    addComment(context, findTaskThread(context, display), {
      body: 'رتّبت الواجهة، وينقصنا رف لعلب الهدايا.',
    });
  });
  act(manager, 0.9, (context) =>
    addComment(context, findTaskThread(context, display), {
      body: `@${owner.displayName} هل نشتري رفًا جديدًا؟`,
      mentions: [owner.id],
    }),
  );
}

function askForSupport({ act, manager, cashier }: Demo, agent: User): void {
  const scale = act(manager, 12, (context) =>
    commands.openTicket(context, {
      subject: 'ميزان البن يحتاج معايرة',
      body: 'يزيد بضعة غرامات في كل وزنة.',
    }),
  );
  act(agent, 11, (context) => commands.setTicketStatus(context, { status: 'resolved' }, scale.id));

  const printer = act(cashier, 1, (context) =>
    commands.openTicket(context, {
      subject: 'طابعة الإيصالات لا تطبع',
      priority: 'high',
      body: 'تسحب الورق وتخرجه أبيض.',
    }),
  );
  act(agent, 0.95, (context) => {
    commands.assignTicket(context, { assigneeId: agent.id }, printer.id);
    commands.setTicketStatus(context, { status: 'inProgress' }, printer.id);
    addComment(context, findTicketThread(context, printer.id), {
      body: 'اقلب لفة الورق ثم جرّب من جديد.',
    });
  });

  act(manager, 0.1, (context) =>
    commands.openTicket(context, { subject: 'الشبكة ضعيفة في المستودع', priority: 'low' }),
  );
}

function lookAfterStaff({ act, owner, manager, cashier }: Demo, agent: User): void {
  const sickDay = act(agent, 20, (context) =>
    commands.requestLeave(context, { from: context.today, to: context.today, type: 'sick' }),
  );
  act(manager, 20, (context) => commands.decideLeave(context, { status: 'approved' }, sickDay.id));
  act(cashier, 0.2, (context) =>
    commands.requestLeave(context, {
      from: shiftDay(context.today, 10),
      to: shiftDay(context.today, 14),
      type: 'annual',
      reason: 'سفر مع العائلة.',
    }),
  );

  act(manager, 40, (context) =>
    commands.issueHrAction(context, {
      userId: agent.id,
      kind: 'warning',
      note: 'تكرر التأخر عن بداية الدوام.',
    }),
  );
  act(owner, 15, (context) =>
    commands.issueHrAction(context, {
      userId: cashier.id,
      kind: 'promotion',
      note: 'ترقية إلى مشرف وردية تقديرًا لدقة الصندوق.',
    }),
  );
}

function fillTheCalendar({
  act,
  owner,
  manager,
  cashier,
  mainBranchId,
  secondBranchId,
}: Demo): void {
  const plans = [
    {
      title: 'مراجعة مبيعات الشهر',
      inDays: -3,
      time: '10:00',
      branchId: null,
      attendees: [owner, manager],
    },
    {
      title: 'اجتماع الفريق',
      inDays: 1,
      time: '09:00',
      branchId: mainBranchId,
      attendees: [owner, manager, cashier],
    },
    {
      title: 'تذوّق محصول البن الجديد',
      inDays: 1,
      time: '12:30',
      branchId: mainBranchId,
      attendees: [owner, manager],
    },
    {
      title: 'صيانة آلة التحميص',
      inDays: 4,
      time: '08:00',
      branchId: secondBranchId,
      attendees: [owner],
    },
    {
      title: 'زيارة مورّد التمور',
      inDays: 9,
      time: '16:00',
      branchId: null,
      attendees: [owner, manager],
    },
  ];
  const today = act(owner, 0, (context) => context.today);

  act(owner, 5, (context) => {
    for (const { inDays, time, attendees, ...plan } of plans) {
      const start = instantOf(shiftDay(today, inDays), time, context.company.timeZone);
      commands.addEvent(context, {
        ...plan,
        start,
        end: shiftMinutes(start, 60),
        attendeeIds: attendees.map(({ id }) => id),
        reminderMin: 30,
      });
    }
  });
}
