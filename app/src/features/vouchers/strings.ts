export const strings = {
  voucher: 'السند',
  edit: 'تعديل السند',
  search: 'ابحث بالرقم أو الاسم',
  empty: 'لا سندات بعد',
  oldestFirst: 'الأقدم أولًا',
  outstanding: (amount: string) => `المتبقي\u00A0${amount}`,
  allocations: 'ما سدّده السند',
  unallocated: 'رصيد غير موزّع',
  allocateCredit: 'توزيع الرصيد',
  pickADocument: 'اختر فاتورة واحدة على الأقل.',
};

export const linkWords = {
  debts: { title: 'التوزيع على الفواتير', hint: 'ما يزيد على الفواتير يبقى رصيدًا يُوزَّع لاحقًا.' },
  credits: { title: 'الرصيد المردود', hint: 'يُخصم المبلغ من الرصيد غير الموزّع.' },
};

export const wordsOfType = {
  receipt: {
    all: 'سندات القبض',
    add: 'سند قبض جديد',
    provisional: 'سند قبض مؤقت',
    emptyHint: 'سجّل ما تقبضه من عملائك لتبقى أرصدتهم صحيحة.',
  },
  payment: {
    all: 'سندات الصرف',
    add: 'سند صرف جديد',
    provisional: 'سند صرف مؤقت',
    emptyHint: 'سجّل ما تدفعه لمورديك لتبقى أرصدتهم صحيحة.',
  },
};
