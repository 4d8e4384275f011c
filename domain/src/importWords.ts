import type { ImportField, ImportList } from './api/imports';

// An exported file and the phone's preview use the same words.

export const listTitles: Record<ImportList, string> = {
  products: 'الأصناف',
  customers: 'العملاء',
  suppliers: 'الموردون',
};

export const fieldTitles: Record<ImportField, string> = {
  sku: 'رمز الصنف',
  name: 'الاسم',
  barcode: 'الباركود',
  unit: 'الوحدة',
  cost: 'التكلفة',
  price: 'سعر البيع',
  qty: 'الكمية',
  reorderLevel: 'حد إعادة الطلب',
  taxCategory: 'الفئة الضريبية',
  exemptionReason: 'رمز سبب الإعفاء',
  isService: 'خدمة',
  phone: 'الجوال',
  email: 'البريد الإلكتروني',
  taxNo: 'الرقم الضريبي',
  openingBalance: 'الرصيد الافتتاحي',
  city: 'المدينة',
  district: 'الحي',
  street: 'الشارع',
  buildingNumber: 'رقم المبنى',
  postcode: 'الرمز البريدي',
  mizanId: 'معرّف ميزان',
};
