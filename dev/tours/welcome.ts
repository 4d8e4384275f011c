import type { Tour } from '../browser/tour';

export async function tour({ signIn, tap, type, see, capture }: Tour): Promise<void> {
  await see('ميزان');
  await capture('sign-in');
  await signIn('new@example.com');
  await type('اسم المنشأة', 'متجر التجربة');
  await tap('أنشئ المنشأة');
  await capture('create-company');
  await type('اسم الفرع الأول', 'الرئيسي');
  await tap('أنشئ المنشأة');
  await see('خطواتك الأولى');
  await capture('empty-dashboard');

  await tap(/أضف أول صنف/);
  await type('اسم الصنف', 'شاي سيلاني');
  await type('رمز الصنف', 'TEA-250');
  await type('سعر البيع', '20');
  await capture('product-editor');
  await tap('حفظ');
  await tap('تسوية مخزون');
  await type('الكمية', '10');
  await capture('stock-adjustment');
  await tap('حفظ');
  await see('رمز الصنف');
  await capture('product');
}
