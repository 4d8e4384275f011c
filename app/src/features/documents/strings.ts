import type { DocumentKind, DocumentStatus } from '@mizan/domain/documentStatus';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  lines: 'البنود',
  quantityOf: (name: string) => `كمية ${name}`,
  moreOf: (name: string) => `زيادة ${name}`,
  lessOf: (name: string) => `إنقاص ${name}`,
  removeLine: (name: string) => `حذف ${name}`,
  changePriceOf: (name: string) => `سعر وخصم ${name}`,
  unitPrice: 'سعر الوحدة',
  per: (unit: string) => `لكل ${unit}`,
  discount: 'الخصم',
  discountOf: (amount: string) => `خصم ${amount}`,
  subtotal: 'المجموع قبل الضريبة',
  vat: 'ضريبة القيمة المضافة',
  vatWithin: (amount: string) => `منها ضريبة ${amount}`,
  total: 'الإجمالي',
  paid: 'المدفوع',
  paidAndReturned: 'المدفوع والمرتجع',
  outstanding: 'المتبقي',
  payment: 'الدفع',
  onCredit: 'آجل',
  split: 'مقسّم',
  handedOver: 'المبلغ المستلم',
  change: 'الباقي للعميل',
  dueDate: 'تاريخ الاستحقاق',
  moreOptions: 'الضريبة والملاحظة',
  vatRate: 'نسبة الضريبة',
  pricesIncludeVat: 'الأسعار شاملة الضريبة',
  cashSale: 'بيع نقدي',
  cashPurchase: 'شراء نقدي',
  keepDraft: 'حفظ مسودة',
  deleteDraft: 'حذف المسودة؟',
  anyStatus: 'كل الحالات',
  unpaid: 'غير مسددة',
  returns: 'المرتجعات',
  returnedOf: (qty: string) => `أُرجع ${qty}`,
  reason: 'السبب',
  refundMethod: 'طريقة رد المبلغ',
  settlements: 'السداد',
  postedLate: 'وصل بعد إقفال فترته، فسُجّل في أول يوم مفتوح.',
};

export const statusChips: Record<DocumentStatus | 'held', ChipLook> = {
  draft: { label: 'مسودة', tone: 'muted' },
  held: { label: 'بانتظار المالك', tone: 'warning' },
  issued: { label: 'صادرة', tone: 'info' },
  received: { label: 'مستلمة', tone: 'info' },
  partPaid: { label: 'مدفوعة جزئيًا', tone: 'warning' },
  paid: { label: 'مدفوعة', tone: 'accent' },
  void: { label: 'ملغاة', tone: 'danger' },
};

export const returnChips: Record<'open' | 'settled', ChipLook> = {
  open: { label: 'رصيد غير موزّع', tone: 'info' },
  settled: { label: 'تمت تسويته', tone: 'accent' },
};

/** What stands for the name of a party where there is none. */
export const cashNames: Record<DocumentKind, string> = {
  invoice: strings.cashSale,
  creditNote: 'مرتجع بيع نقدي',
  bill: strings.cashPurchase,
  supplierReturn: 'مرتجع شراء نقدي',
};

export const settleLabels: Record<DocumentKind, string> = {
  invoice: 'تحصيل',
  creditNote: 'رد المبلغ',
  bill: 'سداد',
  supplierReturn: 'استرداد المبلغ',
};
