import { sourceNames } from '@mizan/domain/bookWords';
import type { OutboxState } from '../../data/outbox';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  title: 'قائمة الإرسال',
  records: { one: 'سجل واحد', two: 'سجلان', few: 'سجلات', many: 'سجلًا', hundred: 'سجل' },
  waitingCount: (count: string) => `بانتظار الإرسال: ${count}`,
  refusedCount: (count: string) => `يحتاج إلى مراجعة: ${count}`,
  empty: 'أُرسل كل شيء',
  emptyHint: 'ما تسجّله دون اتصال ينتظر هنا، ويُرسل تلقائيًا عند عودته.',
  provisional: 'محفوظ على هذا الجهاز، ويُرسل تلقائيًا عند عودة الاتصال.',
  frozen: 'أُرسل وينتظر رد الخادم، فلا يمكن تعديله الآن.',
  heldBack: 'يعتمد على سجل آخر يحتاج إلى مراجعة في قائمة الإرسال، ويُرسل بعده.',
  faults: {
    server: 'تعذّرت المزامنة لخلل في الخادم. سجلاتك محفوظة هنا، وتُعاد المحاولة تلقائيًا.',
    phone: 'تعذّرت المزامنة لخلل في هذا الجهاز. تأكد من وجود مساحة تخزين كافية.',
  },
  removeFromQueue: 'أزله من قائمة الإرسال',
  keepAsCredit: 'احتفظ به رصيدًا',
  sendAgain: 'أعد الإرسال',
  discardTitle: 'حذف هذا السجل؟',
  discardMessage: 'لم يصل إلى الدفاتر، ولن يبقى له أثر.',
  othersQueues: 'سجلات تركها مستخدمون آخرون على هذا الجهاز',
  sendOthers: 'أرسلها باسمي',
};

export const kindNames = {
  ...sourceNames,
  customer: 'عميل جديد',
  supplier: 'مورد جديد',
};

export const stateChips: Record<OutboxState, ChipLook> = {
  waiting: { label: 'بانتظار الإرسال', tone: 'warning' },
  sent: { label: 'جارٍ الإرسال', tone: 'warning' },
  refused: { label: 'يحتاج إلى مراجعة', tone: 'danger' },
  posted: { label: 'أُرسل', tone: 'accent' },
};
