import type { Tour } from '../browser/tour';

export async function tour({ signIn, tap, type, see, back, capture }: Tour): Promise<void> {
  await see('ميزان');
  await capture('sign-in');
  await type('البريد الإلكتروني', 'mistyped@example.com');
  await tap('أرسل الرمز');
  await see('تحقق من بريدك');
  await capture('enter-code');
  await back();
  await signIn('new@example.com');
  await type('اسم المنشأة', 'متجر التجربة');
  await tap('أنشئ المنشأة');
  await capture('create-company');
  await type('اسم الفرع الأول', 'الرئيسي');
  await tap('أنشئ المنشأة');
  await see('خطواتك الأولى');
  await capture('empty-dashboard');
  await tap('المبيعات');
  await capture('empty-sales');
  await tap('الوارد');
  await capture('empty-inbox');
  await tap('الفريق');
  await capture('empty-team');
  await tap('الرئيسية');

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
  await tap('حركة الصنف');
  await tap(/^تسوية مخزون./);
  await capture('posted-adjustment');
}
