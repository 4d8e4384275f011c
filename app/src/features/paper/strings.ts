export const strings = {
  share: 'مشاركة',
  print: 'طباعة',
  a4: 'ورق A4',
  receipt: (width: string) => `إيصال ${width} مم`,

  provisional: 'مستند مؤقت لم يُعتمد بعد، وليس له رقم ولا يصلح لأغراض الضريبة.',
  notCleared: 'لم تعتمد هيئة الزكاة والضريبة والجمارك هذا المستند بعد، فلا يصلح لأغراض الضريبة.',
  rejected: 'رفضت هيئة الزكاة والضريبة والجمارك هذا المستند، فلا يصلح لأغراض الضريبة حتى يُصحَّح.',
  savedCopy: 'أُعدّ هذا الكشف دون اتصال، وقد لا يشمل أحدث العمليات.',
  voided: 'هذه الفاتورة ملغاة.',
  reversed: (day: string) => `عُكس هذا السند في ${day}، فلا يُعتدّ به.`,

  number: 'الرقم',
  seller: 'البائع',
  buyer: 'المشتري',
  vatNumber: 'الرقم الضريبي',
  registrationNumber: 'السجل التجاري',
  original: 'عن الفاتورة',
  numberAndDay: (number: string, day: string) => `رقم ${number} بتاريخ ${day}`,
  reason: 'السبب',

  position: 'م',
  item: 'الصنف',
  quantity: 'الكمية',
  net: 'قبل الضريبة',
  rate: 'النسبة',
  vat: 'الضريبة',
  prices: 'أسعار الوحدات',
  withVat: 'شاملة الضريبة',
  whyNoVat: 'سبب الإعفاء أو النسبة الصفرية',
  totalWithVat: 'الإجمالي مع الضريبة',
  ofWhich: { standard: 'منه خاضع للضريبة', zeroRated: 'منه بنسبة صفرية', exempt: 'منه معفى' },
  paidOrReturned: 'المدفوع والمرتجع',
  refunded: 'المبلغ المردود',

  receivedFrom: 'استلمنا من',
  paidTo: 'صرفنا إلى',
  inSettlementOf: 'وذلك عن',
  unallocated: 'على الحساب',
  recipientSigns: 'توقيع المستلم',
  accountantSigns: 'توقيع المحاسب',

  period: 'الفترة',
  fromTo: (from: string, to: string) => `من ${from} إلى ${to}`,
  until: (to: string) => `من بداية التعامل إلى ${to}`,
  currency: 'العملة',
  entry: 'البيان',
  debit: 'مدين',
  credit: 'دائن',
  balance: 'الرصيد',
  broughtForward: 'رصيد سابق',
  debits: 'مجموع المدين',
  credits: 'مجموع الدائن',
  otherBranches: 'رصيد الفروع الأخرى',
  closing: 'الرصيد الختامي',
};

export interface Title {
  arabic: string;
  english: string;
}

export const titles = {
  invoice: {
    provisional: { arabic: 'فاتورة مؤقتة', english: 'Provisional Invoice' },
    plain: { arabic: 'فاتورة', english: 'Invoice' },
    standard: { arabic: 'فاتورة ضريبية', english: 'Tax Invoice' },
    simplified: { arabic: 'فاتورة ضريبية مبسطة', english: 'Simplified Tax Invoice' },
  },
  creditNote: {
    plain: { arabic: 'إشعار دائن', english: 'Credit Note' },
    standard: { arabic: 'إشعار دائن لفاتورة ضريبية', english: 'Tax Credit Note' },
    simplified: {
      arabic: 'إشعار دائن لفاتورة ضريبية مبسطة',
      english: 'Simplified Tax Credit Note',
    },
  },
  receipt: {
    provisional: { arabic: 'سند قبض مؤقت', english: 'Provisional Receipt Voucher' },
    plain: { arabic: 'سند قبض', english: 'Receipt Voucher' },
  },
  payment: {
    provisional: { arabic: 'سند صرف مؤقت', english: 'Provisional Payment Voucher' },
    plain: { arabic: 'سند صرف', english: 'Payment Voucher' },
  },
  statement: { arabic: 'كشف حساب', english: 'Statement of Account' },
};
