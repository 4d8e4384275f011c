import type { Account, EntrySource } from './accounts';
import type { AgingBucket } from './aging';
import type { MoneyMoveKind } from './api/moneyMoves';
import type { BalanceSheetAccount, Posting } from './api/reports';
import type { TaxCategory } from './totals';

// The Arabic that a report's screen and its CSV have in common.

export const accountNames: Record<Account, string> = {
  cash: 'الصندوق',
  card: 'البطاقات',
  bank: 'البنك',
  receivables: 'الذمم المدينة',
  inventory: 'المخزون',
  vatPaid: 'ضريبة المدخلات',
  payables: 'الذمم الدائنة',
  vatCollected: 'ضريبة المخرجات',
  equity: 'حقوق المالك',
  sales: 'المبيعات',
  costOfGoods: 'تكلفة البضاعة المباعة',
  expenses: 'المصروفات',
};

export const sourceNames: Record<EntrySource, string> = {
  invoice: 'فاتورة',
  creditNote: 'إشعار دائن',
  bill: 'فاتورة مشتريات',
  supplierReturn: 'مرتجع مشتريات',
  receipt: 'سند قبض',
  payment: 'سند صرف',
  expense: 'مصروف',
  openingBalance: 'رصيد افتتاحي',
  stockAdjustment: 'تسوية مخزون',
  stockCount: 'جرد',
  moneyMove: 'حركة أموال',
  drawerClosing: 'إقفال الصندوق',
};

export function postingName({
  source,
  isReversal,
}: Pick<Posting, 'source' | 'isReversal'>): string {
  return isReversal ? `عكس ${sourceNames[source]}` : sourceNames[source];
}

/** All the records of one source, as a line in a report. */
export const sourceGroupNames: Record<EntrySource, string> = {
  invoice: 'المبيعات النقدية',
  creditNote: 'مرتجعات المبيعات',
  bill: 'المشتريات النقدية',
  supplierReturn: 'مرتجعات المشتريات',
  receipt: 'سندات القبض',
  payment: 'سندات الصرف',
  expense: 'المصروفات',
  openingBalance: 'الأرصدة الافتتاحية',
  stockAdjustment: 'تسويات المخزون',
  stockCount: 'فروق الجرد',
  moneyMove: 'حركات الأموال',
  drawerClosing: 'فروق الصندوق',
};

export const moveNames: Record<MoneyMoveKind, string> = {
  deposit: 'إيداع في البنك',
  withdrawal: 'سحب إلى الصندوق',
  cardSettlement: 'تسوية بطاقات',
  vatPayment: 'سداد الضريبة',
  vatRefund: 'استرداد الضريبة',
  capital: 'زيادة رأس المال',
  drawings: 'مسحوبات المالك',
  opening: 'رصيد افتتاحي',
  openingVat: 'ضريبة مستحقة سابقة',
};

export const bucketNames: Record<AgingBucket, string> = {
  notYetDue: 'لم يستحق بعد',
  upTo30: 'حتى 30 يومًا',
  upTo60: 'من 31 إلى 60 يومًا',
  upTo90: 'من 61 إلى 90 يومًا',
  over90: 'أكثر من 90 يومًا',
  credit: 'رصيد غير موزّع',
};

export const vatLineNames: Record<TaxCategory, string> = {
  standard: 'بالنسبة الأساسية',
  zeroRated: 'بنسبة صفرية',
  exempt: 'معفاة',
};

export const bookWords = {
  total: 'الإجمالي',
  sales: 'المبيعات',
  purchases: 'المشتريات والمصروفات',
  returns: 'المرتجعات',
  netSales: 'صافي المبيعات',
  grossProfit: 'مجمل الربح',
  profit: 'صافي الربح',
  cardFees: 'رسوم البطاقات',
  opening: 'رصيد أول الفترة',
  closing: 'رصيد آخر الفترة',
  balance: 'الرصيد',
  moneyIn: 'وارد',
  moneyOut: 'صادر',
  debit: 'مدين',
  credit: 'دائن',
  vat: 'الضريبة',
  vatDue: 'صافي الضريبة المستحقة',
  vatRefundable: 'ضريبة قابلة للاسترداد',
  assets: 'الأصول',
  liabilities: 'الالتزامات',
  equity: 'حقوق الملكية',
  retainedProfit: 'الأرباح المتراكمة',
};

export const balanceSheetNames: Record<BalanceSheetAccount, string> = {
  ...accountNames,
  vatDue: 'ضريبة غير مسددة',
  vatRefundable: bookWords.vatRefundable,
};
