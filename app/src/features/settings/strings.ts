import type { Preferences } from '../../data/atoms';

export const strings = {
  trade: 'البيع والشراء',
  products: 'الأصناف والمخزون',
  customers: 'العملاء',
  suppliers: 'الموردون',
  bills: 'فواتير المشتريات',
  creditNotes: 'مرتجعات المبيعات',
  imports: 'الاستيراد والتصدير',
  supplierReturns: 'مرتجعات المشتريات',

  stock: 'متابعة المخزون',
  lowStock: 'المخزون المنخفض',
  transfers: 'تحويلات المخزون',

  money: 'المالية',
  receipts: 'سندات القبض',
  payments: 'سندات الصرف',
  expenses: 'المصروفات',

  company: 'إعدادات المنشأة',
  eInvoicing: 'الفوترة الإلكترونية',
  companySettings: 'بيانات المنشأة والضريبة',
  website: 'ربط الموقع',
  branches: 'الفروع',
  companyExport: 'تصدير البيانات',
  auditLog: 'سجل العمليات',
  users: 'المستخدمون',

  thisPhone: 'هذا الجهاز',
  appearance: 'المظهر والأرقام',
  appLock: 'قفل التطبيق',
  outbox: 'قائمة الإرسال',

  theme: 'المظهر',
  digits: 'الأرقام',
  signOut: 'تسجيل الخروج',
  signOutTitle: 'تسجيل الخروج؟',
  signOutMessage: 'ما لم يُرسل بعد يبقى على هذا الجهاز حتى تدخل من جديد.',
};

export const themeNames: Record<Preferences['theme'], string> = {
  system: 'حسب النظام',
  light: 'فاتح',
  dark: 'داكن',
};
export const digitNames: Record<Preferences['digits'], string> = {
  device: 'حسب الجهاز',
  arabic: '١٢٣',
  latin: '123',
};
