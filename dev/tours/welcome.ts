import type { Tour } from '../browser/tour';

/** A new owner's first day, from signing in to closing the drawer. */
export async function tour(visitor: Tour): Promise<void> {
  await createCompany(visitor);
  await lookAtEmptyScreens(visitor);
  await addProduct(visitor);
  await visitor.tap('المزيد');
  await openTheDrawer(visitor);
  await trade(visitor);
  await closeTheDrawer(visitor);
}

async function createCompany({ signIn, tap, type, see, back, capture }: Tour): Promise<void> {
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
}

async function lookAtEmptyScreens({ tap, see, back, capture }: Tour): Promise<void> {
  await see('خطواتك الأولى');
  await capture('empty-dashboard');
  await tap('المبيعات');
  await capture('empty-sales');
  await tap('الوارد');
  await capture('empty-inbox');
  await tap('الفريق');
  await capture('empty-team');
  await tap('المزيد');
  await tap('التقارير');
  await tap('المبيعات حسب الفترة');
  await capture('empty-report');
  await back();
  await back();
  await tap('الرئيسية');
}

async function addProduct({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap(/أضف أول صنف/);
  await type('اسم الصنف', 'شاي سيلاني');
  await type('رمز الصنف', 'TEA-250');
  await type('سعر البيع', '20');
  await capture('product-editor');
  await tap('حفظ');
  await tap('تسوية مخزون');
  await type('الكمية', '20');
  await capture('stock-adjustment');
  await tap('حفظ');
  await see('رمز الصنف');
  await capture('product');
  await tap('حركة الصنف');
  await tap(/^تسوية مخزون./);
  await capture('posted-adjustment');
  await back();
  await back();
  await back();
}

async function openTheDrawer({ tap, type, see, back }: Tour): Promise<void> {
  await tap('الصندوق والبنك');
  await tap('حركة أموال جديدة');
  await tap('رصيد افتتاحي');
  await tap('الصندوق');
  await type('المبلغ', '500');
  await tap('حفظ');
  await see('عكس الحركة');
  await back();
  await back();
}

async function trade({ page, tap, type, see, back }: Tour): Promise<void> {
  async function scanTea(qty: string): Promise<void> {
    await type('امسح الباركود', 'TEA-250');
    await page.keyboard.press('Enter');
    await type('كمية شاي سيلاني', qty);
  }

  await tap('جديد');
  await tap('فاتورة');
  await scanTea('10');
  await tap('مقسّم');
  await type('بطاقة', '200');
  await tap('المتبقي: نقدًا');
  await tap('إصدار الفاتورة');

  await tap('بيع جديد');
  await scanTea('3');
  await type('المبلغ المستلم', '100');
  await tap('إصدار الفاتورة');
  await tap('مرتجع');
  await type('كمية شاي سيلاني', '1');
  await type('سبب الإرجاع', 'عبوة تالفة');
  await tap('تسجيل المرتجع');
  await see('تمت تسويته');
  await back();
  await back();

  await tap('جديد');
  await tap('مصروف');
  await type('المبلغ', '40');
  await tap('ضيافة');
  await tap('حفظ');
  await see('عكس المصروف');
  await back();
}

async function closeTheDrawer({ tap, type, see, capture }: Tour): Promise<void> {
  await tap('إقفال الصندوق');
  await tap('إقفال جديد');
  await see('536.00');
  await type('النقد المعدود', '530');
  await tap('أقفل الصندوق');
  await see('أقفله');
  await see(/عجز 6\.00/);
  await capture('first-closing');
}
