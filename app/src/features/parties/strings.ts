export const strings = {
  search: 'ابحث بالاسم أو الجوال',
  phone: 'الجوال',
  taxNo: 'الرقم الضريبي',
  owes: 'عليه',
  isOwed: 'له',
  settled: 'لا رصيد',
  editDetails: 'تعديل البيانات',
  newInvoice: 'فاتورة جديدة',
  newReceipt: 'سند قبض',
  invoices: 'الفواتير',
  receipts: 'سندات القبض',
};

export const wordsOfKind = {
  customer: {
    all: 'العملاء',
    one: 'العميل',
    add: 'عميل جديد',
    empty: 'لا عملاء بعد',
    emptyHint: 'أضف من تبيع لهم بالآجل لتتابع أرصدتهم.',
  },
  supplier: {
    all: 'الموردون',
    one: 'المورد',
    add: 'مورد جديد',
    empty: 'لا موردين بعد',
    emptyHint: 'أضف من تشتري منهم لتتابع أرصدتهم.',
  },
};
