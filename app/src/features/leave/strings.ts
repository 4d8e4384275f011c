import type { LeaveStatus, LeaveType } from '@mizan/domain/api/leaveRequests';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  leave: 'الإجازات',
  request: 'طلب إجازة',
  queue: 'إجازات تنتظر قرارك',
  queueEmpty: 'لا طلبات تنتظر قرارك',
  queueEmptyHint: 'تصلك هنا طلبات إجازة موظفيك لتوافق عليها أو ترفضها.',
  search: 'ابحث باسم الموظف',
  all: 'كل الطلبات',
  mine: 'طلباتي',
  anyStatus: 'كل الحالات',
  empty: 'لا طلبات إجازة بعد',
  emptyHint: 'تظهر هنا طلبات الإجازة وما تقرر فيها.',
  from: 'أول يوم',
  to: 'آخر يوم',
  between: (from: string, to: string) => `من ${from} إلى ${to}`,
  length: 'المدة',
  days: { one: 'يوم واحد', two: 'يومان', few: 'أيام', many: 'يومًا', hundred: 'يوم' },
  type: 'نوع الإجازة',
  reason: 'السبب',
  decidedBy: 'صاحب القرار',
  send: 'إرسال الطلب',
  approve: 'موافقة',
  reject: 'رفض',
  rejectTitle: 'رفض طلب الإجازة؟',
  rejectNamed: (name: string) => `رفض إجازة ${name}؟`,
  withdraw: 'سحب الطلب',
  withdrawTitle: 'سحب طلب الإجازة؟',
};

export const typeNames: Record<LeaveType, string> = {
  annual: 'سنوية',
  sick: 'مرضية',
  unpaid: 'بلا أجر',
};

export const statusChips: Record<LeaveStatus, ChipLook> = {
  pending: { label: 'بانتظار القرار', tone: 'warning' },
  approved: { label: 'تمت الموافقة', tone: 'accent' },
  rejected: { label: 'مرفوض', tone: 'danger' },
  withdrawn: { label: 'مسحوب', tone: 'muted' },
};
