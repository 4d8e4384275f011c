import type { Figure } from '@mizan/domain/api/dashboard';
import type { PartyKind } from '@mizan/domain/api/parties';
import { bookWords } from '@mizan/domain/bookWords';
import type { Step } from '@mizan/domain/periods';

export const strings = {
  reports: 'التقارير',
  salesAndProfit: 'المبيعات والأرباح',
  debtsAndCash: 'الديون والنقد',
  forAccountant: 'للمحاسب',

  salesByPeriod: 'المبيعات حسب الفترة',
  salesByProduct: 'المبيعات حسب الصنف',
  salesByBranch: 'المبيعات حسب الفرع',
  profit: 'الأرباح',
  cashFlow: 'التدفق النقدي',
  vatReturn: 'الإقرار الضريبي',
  stockValue: 'قيمة المخزون',
  trialBalance: 'ميزان المراجعة',
  balanceSheet: 'قائمة المركز المالي',
  ledger: 'دفتر الأستاذ',
  journal: 'دفتر اليومية',
  exportJournal: 'تصدير دفتر اليومية بصيغة hledger',

  share: 'مشاركة التقرير',
  preparingFile: 'جارٍ تجهيز الملف…',
  asOf: 'حتى تاريخ',
  upTo: (day: string) => `حتى ${day}`,
  upToToday: 'حتى اليوم',
  endOfLastMonth: 'نهاية الشهر الماضي',
  endOfLastQuarter: 'نهاية الربع الماضي',
  endOfLastYear: 'نهاية السنة الماضية',

  salesBeforeVat: 'صافي المبيعات قبل الضريبة',
  noSales: 'لا مبيعات في هذه الفترة',
  noRecords: 'لا حركات في هذه الفترة',
  widenPeriod: 'اختر فترة أطول أو وسّع التصفية.',
  profitOf: (amount: string) => `الربح ${amount}`,
  shareOfSales: (rate: string) => `حصته ${rate} من المبيعات`,
  loss: 'صافي الخسارة',
  margin: (rate: string) => `هامش الربح ${rate}`,
  expensesByCategory: 'أين ذهبت المصروفات',

  byAge: 'حسب التأخر عن الاستحقاق',
  amountDue: (amount: string) => `المستحق ${amount}`,
  dueOn: (day: string) => `الاستحقاق ${day}`,
  noDebts: 'لا أرصدة مفتوحة',
  noDebtsHint: 'كل المستندات مسددة حتى هذا التاريخ.',
  remind: 'تذكير عبر واتساب',
  remindParty: (name: string) => `تذكير ${name}`,
  statement: 'كشف حساب',
  reminder: (party: string, amount: string, company: string) =>
    [
      'السلام عليكم ورحمة الله وبركاته',
      `عميلنا الكريم ${party}،`,
      `نودّ تذكيركم بأن المستحق على حسابكم لدينا ${amount}، ونأمل التكرم بسداده في أقرب وقت يناسبكم.`,
      'وإن كنتم قد سددتموه فنرجو تجاهل هذه الرسالة، ولكم جزيل الشكر.',
      company,
    ].join('\n'),

  allMoney: 'النقد والبطاقات والبنك',
  grewBy: (amount: string) => `زاد ${amount}`,
  fellBy: (amount: string) => `نقص ${amount}`,
  inAndOut: (moneyIn: string, moneyOut: string) =>
    `${bookWords.moneyIn} ${moneyIn}، ${bookWords.moneyOut} ${moneyOut}`,

  returnsOf: (category: string) => `مرتجعات ${category}`,
  unpaidVat: (amount: string) => `غير المسدد حتى نهاية هذه الفترة: ${amount}`,
  payVat: 'تسجيل سداد الضريبة',

  atAverageCost: 'قيمة المخزون بمتوسط التكلفة',
  noStock: 'لا مخزون',
  noStockHint: 'سجّل فاتورة مشتريات أو رصيدًا افتتاحيًا لأصنافك.',

  account: 'الحساب',
  closingBalances: (currency: string) => `الأرصدة في آخر الفترة (${currency})`,
  allRecords: 'كل المستندات',
  recordKind: 'نوع المستند',
  debits: 'مجموع المدين',
  credits: 'مجموع الدائن',
  totalOf: (name: string) => `إجمالي ${name}`,
  liabilitiesAndEquity: 'الالتزامات وحقوق الملكية',
  balanceOf: (amount: string) => `الرصيد ${amount}`,
};

export const stepTitles: Record<Step, string> = {
  day: 'المبيعات اليومية',
  month: 'المبيعات الشهرية',
  year: 'المبيعات السنوية',
};

export const agingTitles: Record<PartyKind, string> = {
  customer: 'أعمار ديون العملاء',
  supplier: 'أعمار ديون الموردين',
};

export const figureNames: Record<Figure, string> = {
  sales: 'المبيعات',
  receipts: 'المقبوضات',
  payments: 'المدفوعات',
  expenses: 'المصروفات',
};

export const figureTotals: Record<Figure, string> = {
  sales: strings.salesBeforeVat,
  receipts: 'إجمالي سندات القبض',
  payments: 'إجمالي سندات الصرف',
  expenses: 'المصروفات قبل الضريبة',
};
