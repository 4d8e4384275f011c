import type { PaymentMethod } from '@mizan/domain/accounts';
import type { OpenItemKind } from '@mizan/domain/api/openItems';
import { sourceNames } from '@mizan/domain/bookWords';

/** Words that every feature uses. */
export const common = {
  save: 'حفظ',
  edit: 'تعديل',
  delete: 'حذف',
  close: 'إغلاق',
  next: 'التالي',
  done: 'تم',
  clear: 'إزالة',
  choose: 'اختر',
  showMore: 'عرض المزيد',
  retry: 'أعد المحاولة',
  loading: 'جارٍ التحميل',
  name: 'الاسم',
  email: 'البريد الإلكتروني',
  amount: 'المبلغ',
  note: 'ملاحظة',
  date: 'التاريخ',
  branch: 'الفرع',
  allBranches: 'كل الفروع',
  method: 'طريقة الدفع',
  status: 'الحالة',
  numbered: (number: string) => `رقم ${number}`,
  reversalOf: (record: string) => `عكس ${record}`,
  offline: 'لا يوجد اتصال. تُعرض آخر بيانات محفوظة.',
  couldNotLoad: 'تعذّر التحميل',
  noResults: 'لا نتائج',
  noResultsHint: 'جرّب كلمة أخرى أو وسّع التصفية.',
  checkFields: 'راجع الحقول المشار إليها.',
  discardTitle: 'تجاهل التعديلات؟',
  discardMessage: 'لم تُحفظ البيانات التي أدخلتها.',
  discard: 'تجاهل',
};

export const methodNames: Record<PaymentMethod, string> = {
  cash: 'نقدًا',
  card: 'بطاقة',
  transfer: 'حوالة',
};

export const recordKindNames: Record<OpenItemKind, string> = {
  ...sourceNames,
  reversal: 'عكس سند',
};

export const periodWords = {
  period: 'الفترة',
  anyTime: 'كل الفترات',
  today: 'اليوم',
  yesterday: 'أمس',
  thisMonth: 'هذا الشهر',
  lastMonth: 'الشهر الماضي',
  last30Days: 'آخر 30 يومًا',
  thisQuarter: 'هذا الربع',
  lastQuarter: 'الربع الماضي',
  thisYear: 'هذه السنة',
  lastYear: 'السنة الماضية',
  from: 'من',
  to: 'إلى',
  show: 'عرض',
};

export const addressWords = {
  address: 'العنوان',
  street: 'الشارع',
  buildingNumber: 'رقم المبنى',
  district: 'الحي',
  city: 'المدينة',
  postcode: 'الرمز البريدي',
};
