import type { TaxCategory } from '@mizan/domain/totals';

export const strings = {
  products: 'الأصناف والمخزون',
  product: 'الصنف',
  newProduct: 'صنف جديد',
  editProduct: 'تعديل الصنف',
  pick: 'اختر صنفًا',
  search: 'ابحث بالاسم أو الرمز',
  empty: 'لا أصناف بعد',
  emptyHint: 'يضيف المالك أو المدير ما تبيعه المنشأة، ثم يُدخل كمياته.',
  name: 'اسم الصنف',
  sku: 'رمز الصنف',
  unit: 'الوحدة',
  defaultUnit: 'حبة',
  price: 'سعر البيع',
  priceWithVat: 'شامل الضريبة',
  priceWithoutVat: 'قبل الضريبة',
  cost: 'التكلفة',
  reorderLevel: 'حد إعادة الطلب',
  taxCategory: 'الضريبة',
  service: 'خدمة',
  serviceHint: 'تُباع بلا مخزون، كالتوصيل والصيانة.',
  stock: 'المخزون',
  outOfStock: 'نفد',
  adjustStock: 'تسوية مخزون',
};

export const taxCategoryNames: Record<TaxCategory, string> = {
  standard: 'خاضع',
  zeroRated: 'نسبة صفرية',
  exempt: 'معفى',
};
