export const strings = {
  barcode: 'الباركود',
  scanOrType: 'امسح الباركود',
  withCamera: 'مسح بالكاميرا',
  aim: 'وجّه الكاميرا إلى الباركود.',
  scanned: (name: string, qty: string) => `${name}، الكمية ${qty}`,
  unknown: (code: string) => `لا صنف بالباركود ${code}`,
  archived: (name: string) => `الصنف «${name}» مؤرشف.`,
  addProduct: 'صنف جديد بهذا الباركود',
  cameraDenied: 'إذن الكاميرا غير مفعّل',
  cameraDeniedHint: 'فعّله من إعدادات الجهاز، أو اكتب الباركود بنفسك.',
  openSettings: 'فتح الإعدادات',
};
