import type { PluralForms } from '../../ui/format';

export const strings = {
  otherPhones: 'آخر مزامنة لأجهزة الفرع الأخرى',
  mayBeBehind: 'متأخر',
  lateRecordsHint: 'قد يكون على الجهاز المتأخر مبيعات لم تصل بعد. متى وصلت صُحّح الفرق تلقائيًا.',
  heldSales: (count: string) => `بانتظار موافقة المالك أولًا: ${count}`,
  queueNotEmpty: 'على هذا الجهاز سجلات لم تصل إلى الخادم. عالجها أولًا.',
  othersQueue: (name: string) =>
    `على هذا الجهاز سجلات غير مرسلة باسم ${name}. يرسلها صاحبها أو المالك بعد تسجيل الدخول.`,
};

export const invoiceForms: PluralForms = {
  one: 'فاتورة واحدة',
  two: 'فاتورتان',
  few: 'فواتير',
  many: 'فاتورة',
};
