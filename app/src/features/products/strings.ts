import type { TaxCategory } from '@mizan/domain/totals';
import type { ProductGroup } from '../../data/replica/products';

export const strings = {
  products: 'الأصناف والمخزون',
  product: 'الصنف',
  newProduct: 'صنف جديد',
  editProduct: 'تعديل الصنف',
  add: 'أضف صنفًا',
  pick: 'اختر صنفًا',
  search: 'ابحث بالاسم أو الرمز',
  empty: 'لا أصناف بعد',
  addFirstHint: 'أضف ما تبيعه بسعره وتكلفته، ثم أدخل كمياته.',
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
  reorderLevelHint: 'يُنبَّه مدير الفرع متى انخفض مخزونه إلى هذه الكمية.',
  low: 'منخفض',
  history: 'حركة الصنف',
  transfer: 'تحويل إلى فرع آخر',
  group: 'عرض الأصناف',
  allProducts: 'البضائع والخدمات',
  archived: 'مؤرشف',
  delete: 'حذف الصنف',
  deleteTitle: 'حذف الصنف؟',
  deleteMessage: 'إن كانت له حركات أو فواتير فسيُؤرشف بمخزونه بدل حذفه، ويمكنك استعادته لاحقًا.',
  restore: 'استعادة الصنف',
};

export const taxCategoryNames: Record<TaxCategory, string> = {
  standard: 'خاضع',
  zeroRated: 'نسبة صفرية',
  exempt: 'معفى',
};

export const groupNames: Record<ProductGroup, string> = {
  goods: 'البضائع',
  services: 'الخدمات',
  archived: 'المؤرشفة',
};

export const exemptionLabels = { zeroRated: 'سبب النسبة الصفرية', exempt: 'سبب الإعفاء' };
