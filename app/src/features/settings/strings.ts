import type { Preferences } from '../../data/atoms';

export const strings = {
  trade: 'البيع والشراء',
  customers: 'العملاء',
  creditNotes: 'مرتجعات المبيعات',
  suppliers: 'الموردون',
  bills: 'فواتير المشتريات',
  supplierReturns: 'مرتجعات المشتريات',

  stock: 'المخزون',
  products: 'الأصناف والمخزون',
  lowStock: 'المخزون المنخفض',
  transfers: 'تحويلات المخزون',

  money: 'المالية',
  receipts: 'سندات القبض',
  payments: 'سندات الصرف',
  expenses: 'المصروفات',

  company: 'إعدادات المنشأة',
  companySettings: 'بيانات المنشأة والضريبة',
  branches: 'الفروع',
  users: 'المستخدمون',
  eInvoicing: 'الفوترة الإلكترونية',
  website: 'ربط الموقع',

  data: 'البيانات',
  imports: 'الاستيراد والتصدير',
  companyExport: 'تصدير البيانات',
  auditLog: 'سجل العمليات',

  thisPhone: 'هذا الجهاز',
  appearance: 'المظهر والأرقام',
  appLock: 'قفل التطبيق',
  outbox: 'قائمة الإرسال',
  language: 'اللغة',
  arabic: 'العربية',
  theme: 'المظهر',
  digits: 'الأرقام',
  signOut: 'تسجيل الخروج',
  signOutTitle: 'تسجيل الخروج؟',
  signOutMessage: 'ما لم يُرسل بعد يبقى على هذا الجهاز حتى تدخل من جديد.',
};

export const themeNames: Record<Preferences['theme'], string> = {
  system: 'حسب الجهاز',
  light: 'فاتح',
  dark: 'داكن',
};
export const digitNames: Record<Preferences['digits'], string> = {
  device: 'حسب الجهاز',
  arabic: '١٢٣',
  latin: '123',
};
