import type { RefType } from '@mizan/domain/api/notifications';

export const strings = {
  title: 'سجل العمليات',
  empty: 'لا عمليات بعد',
  emptyHint: 'يُسجَّل هنا كل تغيير في المنشأة، ومن أجراه ومتى.',
  otherChange: 'تغيير في البيانات',
  forAmount: (amount: string) => `بمبلغ ${amount}`,
  atPrice: (price: string) => `بسعر ${price}`,
  by: (name: string) => `بواسطة ${name}`,
};

interface Resource {
  /** The verb for a POST to it. */
  made: string;
  /** The verb for approving it, where its own screen has a different one. */
  approved?: string;
  /** The verb for a DELETE, likewise. */
  deleted?: string;
  /** Its screen still shows it after a DELETE. */
  isKept?: boolean;
  noun: string;
  refType?: RefType;
}

/** By a route's path, less its `:id`. */
export const resources: Record<string, Resource> = {
  allocations: { made: 'توزيع', noun: 'رصيد' },
  bills: { made: 'تسجيل', noun: 'فاتورة مشتريات', refType: 'bill' },
  'bills/returns': { made: 'تسجيل', noun: 'مرتجع مشتريات', refType: 'supplierReturn' },
  branches: { made: 'إضافة', noun: 'فرع' },
  companies: { made: 'إنشاء', noun: 'المنشأة' },
  company: { made: 'حفظ', noun: 'بيانات المنشأة' },
  'drawer-closings': { made: 'إقفال', noun: 'الصندوق', refType: 'drawerClosing' },
  'e-invoices': { made: 'إرسال', noun: 'فاتورة إلكترونية' },
  'e-invoicing': { made: 'إعداد', noun: 'الفوترة الإلكترونية' },
  events: { made: 'إضافة', deleted: 'إلغاء', isKept: true, noun: 'موعد', refType: 'event' },
  expenses: { made: 'تسجيل', noun: 'مصروف', refType: 'expense' },
  'hr-actions': { made: 'إصدار', noun: 'إنذار أو ترقية', refType: 'hrAction' },
  'imports/customers': { made: 'استيراد', noun: 'عملاء من ملف' },
  'imports/products': { made: 'استيراد', noun: 'أصناف من ملف' },
  'imports/suppliers': { made: 'استيراد', noun: 'موردين من ملف' },
  invoices: { made: 'إصدار', noun: 'فاتورة', refType: 'invoice' },
  'invoices/returns': { made: 'إصدار', noun: 'إشعار دائن', refType: 'creditNote' },
  'leave-requests': { made: 'تقديم', noun: 'طلب إجازة', refType: 'leaveRequest' },
  'message-threads': { made: 'بدء', noun: 'محادثة عميل', refType: 'messageThread' },
  'money-moves': { made: 'تسجيل', noun: 'حركة أموال', refType: 'moneyMove' },
  orders: { made: 'استلام', noun: 'طلب من الموقع', refType: 'order' },
  parties: { made: 'إضافة', noun: 'عميل أو مورد', refType: 'party' },
  'period-lock': { made: 'تغيير', noun: 'إقفال الفترة' },
  phones: { made: 'إضافة', noun: 'جهاز مستخدم' },
  products: { made: 'إضافة', noun: 'صنف', refType: 'product' },
  'stock-adjustments': { made: 'تسوية', noun: 'مخزون', refType: 'product' },
  'stock-counts': { made: 'إرسال', approved: 'اعتماد', noun: 'جرد', refType: 'stockCount' },
  'stock-transfers': { made: 'تحويل', noun: 'مخزون', refType: 'stockTransfer' },
  tasks: { made: 'إضافة', noun: 'مهمة', refType: 'task' },
  tickets: { made: 'فتح', noun: 'تذكرة', refType: 'ticket' },
  users: { made: 'دعوة', noun: 'مستخدم', refType: 'user' },
  vouchers: { made: 'تسجيل', noun: 'سند', refType: 'voucher' },
  'website-connections': {
    made: 'إضافة',
    deleted: 'إلغاء',
    noun: 'ربط موقع',
    refType: 'websiteConnection',
  },
};

/** Said in place of the resource's noun, where the record's kind is known. */
export const kindNouns: Record<string, string> = {
  customer: 'عميل',
  supplier: 'مورد',
  receipt: 'سند قبض',
  payment: 'سند صرف',
  warning: 'إنذار',
  promotion: 'ترقية',
};

export function methodVerbs({ deleted = 'حذف' }: Resource): Record<string, string> {
  return { PATCH: 'تعديل', DELETE: deleted };
}

/** By the last part of a route's path. */
export const stepVerbs: Record<string, string> = {
  archive: 'أرشفة',
  assignee: 'إسناد',
  comments: 'تعليق على',
  correction: 'تصحيح',
  decision: 'البتّ في',
  export: 'تصدير',
  'hand-over': 'نقل الملكية إلى',
  handled: 'تغيير حالة',
  join: 'تفعيل',
  matches: 'ربط أصناف',
  messages: 'رد في',
  'opening-balance': 'تحديد الرصيد الافتتاحي لحساب',
  'reassign-work': 'إعادة إسناد أعمال',
  renew: 'تجديد شهادة',
  restore: 'استعادة',
  reversal: 'عكس',
  secret: 'استبدال مفتاح',
  'sign-out': 'إخراج',
  status: 'تغيير حالة',
  void: 'إلغاء',
  withdrawal: 'سحب',
};

/** By the step or method and then the outcome, where that says more. */
export const outcomeVerbs: Record<string, string> = {
  'POST draft': 'حفظ مسودة',
  'PATCH activated': 'إعادة تفعيل',
  'PATCH deactivated': 'إيقاف',
  'PATCH done': 'إنجاز',
  'DELETE archived': 'أرشفة',
  'decision accepted': 'قبول',
  'decision approved': 'الموافقة على',
  'decision rejected': 'رفض',
  'status closed': 'إغلاق',
  'status resolved': 'حل',
};
