import type { TicketFilter, TicketPriority } from '@mizan/domain/api/tickets';

export const strings = {
  tickets: 'تذاكر الدعم',
  ticket: 'تذكرة دعم',
  newTicket: 'تذكرة جديدة',
  send: 'إرسال التذكرة',
  search: 'ابحث في التذاكر',
  all: 'كل التذاكر',
  assignedToMe: 'المسندة إليّ',
  openedByMe: 'التي فتحتُها',
  anyStatus: 'كل الحالات',
  anyPriority: 'كل الأولويات',
  empty: 'لا توجد تذاكر',
  emptyHint: 'تعطّل جهاز أو برنامج؟ افتح تذكرة ليتابعها الدعم الفني.',
  subject: 'الموضوع',
  body: 'وصف المشكلة',
  priority: 'الأولوية',
  assignee: 'المكلَّف',
  unassigned: 'لم تُسند بعد',
  openedBy: 'فتحها',
  close: 'إغلاق التذكرة',
  reopen: 'إعادة فتح التذكرة',
};

export const statusNames: Record<TicketFilter, string> = {
  unresolved: 'غير محلولة',
  open: 'مفتوحة',
  inProgress: 'قيد المعالجة',
  resolved: 'محلولة',
  closed: 'مغلقة',
};

export const priorityNames: Record<TicketPriority, string> = {
  low: 'منخفضة',
  normal: 'عادية',
  high: 'عاجلة',
};
