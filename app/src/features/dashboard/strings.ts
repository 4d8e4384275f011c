import type { Figure, Waiting } from '@mizan/domain/api/dashboard';
import type { PluralForms } from '../../ui/format';

export const todayLabels: Record<Figure, string> = {
  sales: 'مبيعات اليوم',
  receipts: 'مقبوضات اليوم',
  payments: 'مدفوعات اليوم',
  expenses: 'مصروفات اليوم',
};

export const monthLabels: Record<Figure, string> = {
  sales: 'مبيعات الشهر',
  receipts: 'مقبوضات الشهر',
  payments: 'مدفوعات الشهر',
  expenses: 'مصروفات الشهر',
};

export const waitingCounts: Record<keyof Waiting, PluralForms> = {
  heldSales: {
    one: 'فاتورة للموافقة',
    two: 'فاتورتان للموافقة',
    few: 'فواتير للموافقة',
    many: 'فاتورة للموافقة',
  },
  leaveToDecide: {
    one: 'طلب إجازة واحد',
    two: 'طلبا إجازة',
    few: 'طلبات إجازة',
    many: 'طلب إجازة',
  },
  newOrders: {
    one: 'طلب من الموقع',
    two: 'طلبان من الموقع',
    few: 'طلبات من الموقع',
    many: 'طلبًا من الموقع',
    hundred: 'طلب من الموقع',
  },
  unhandledThreads: { one: 'محادثة واحدة', two: 'محادثتان', few: 'محادثات', many: 'محادثة' },
  myTasks: { one: 'مهمة واحدة', two: 'مهمتان', few: 'مهام', many: 'مهمة' },
};

export const strings = {
  beforeVat: 'قبل الضريبة',
  higherBy: (rate: string) => `أعلى بنسبة ${rate}`,
  lowerBy: (rate: string) => `أقل بنسبة ${rate}`,
  unchanged: 'دون تغيّر',
  lastMonthWas: (amount: string) => `مقابل ${amount} في الأيام نفسها من الشهر الماضي`,
  receivables: 'الذمم المدينة',
  receivablesHint: 'لك عند العملاء',
  payables: 'الذمم الدائنة',
  payablesHint: 'عليك للموردين',
  lowStock: 'مخزون منخفض',
  openTickets: 'تذاكر مفتوحة',
  waiting: 'بانتظارك',
  nextEvents: 'المواعيد القادمة',
  noEvents: 'لا مواعيد قادمة',
  noEventsHint: 'افتح التقويم لتضيف موعدًا.',
  allReports: 'كل التقارير',
  firstSteps: 'خطواتك الأولى',
  addProduct: 'أضف أول صنف',
  addProductHint: 'سعره وتكلفته، ثم كميته في الفرع.',
  importProducts: 'أو استورد أصنافك من Excel',
  importProductsHint: 'بأسعارها وكمياتها دفعة واحدة.',
  addCustomer: 'أضف أول عميل',
  addCustomerHint: 'لتبيع له بالآجل وتتابع رصيده.',
  issueInvoice: 'أصدر أول فاتورة',
  issueInvoiceHint: 'يُحدَّث بها المخزون والحسابات تلقائيًا.',
};
