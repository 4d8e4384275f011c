import type { CountStatus } from '@mizan/domain/api/stockCounts';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  counts: 'الجرد',
  count: 'نتيجة الجرد',
  counting: 'جرد المخزون',
  newCount: 'جرد جديد',
  resume: (branch: string) => `لديك جرد لم يكتمل في ${branch}`,
  empty: 'لا جرد بعد',
  emptyHint: 'عُدّ ما على الرفوف، ثم يراجع المدير الفروق ويعتمدها.',

  nothingCounted: 'ابدأ العدّ',
  nothingCountedHint:
    'امسح كل قطعة، أو أضف الصنف واكتب كميته. يُحفظ العدّ على الجهاز، ولا حاجة إلى إيقاف البيع.',
  full: 'بلغ هذا الجرد حدّه من الأصناف. أرسله، ثم أكمل في جرد جديد.',
  needsQuantity: (name: string) => `اكتب كمية «${name}».`,
  send: (products: string) => `إرسال للمراجعة (${products})`,
  sendTitle: 'إرسال الجرد؟',
  sendMessage: 'الأصناف التي لم تعدّها تبقى كما هي. إن نفد صنف فأضفه بكمية صفر.',
  sendLabel: 'إرسال',

  countedBy: 'عدّه',
  decidedBy: 'راجعه',
  differing: 'أصناف فيها فرق',
  outOf: (part: string, whole: string) => `${part} من ${whole}`,
  losses: 'قيمة العجز',
  gains: 'قيمة الزيادة',
  counted: (qty: string) => `المعدود\u00A0${qty}`,
  expected: (qty: string) => `المسجّل\u00A0${qty}`,
  outdated: 'عُدّ في جرد أحدث',
  approve: 'اعتماد الجرد',
  approveTitle: 'اعتماد الجرد؟',
  approveMessage: 'تُسجَّل الفروق كلها في المخزون والحسابات.',
  reject: 'رفض الجرد',
  rejectTitle: 'رفض الجرد؟',
  rejectMessage: 'يبقى المخزون كما هو.',
};

export const statusChips: Record<CountStatus, ChipLook> = {
  pending: { label: 'بانتظار المراجعة', tone: 'warning' },
  approved: { label: 'معتمد', tone: 'accent' },
  rejected: { label: 'مرفوض', tone: 'muted' },
};
