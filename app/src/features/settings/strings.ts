import type { Preferences } from '../../data/atoms';

export const strings = {
  trade: 'البيع والشراء',
  stock: 'المخزون',
  money: 'المالية',
  company: 'إعدادات المنشأة',
  data: 'البيانات',
  thisPhone: 'هذا الجهاز',

  appearance: 'المظهر والأرقام',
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
