import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

const BRANCH = 'فرع طريق الأمير محمد بن سعد بن عبدالعزيز، حي الملقا';
const PRODUCT = 'توريد وتركيب خط تحميص وتعبئة آلي متكامل مع الصيانة الدورية وقطع الغيار لخمس سنوات';
const CUSTOMER =
  'الشركة العربية المتحدة لخدمات الإعاشة والتموين وتشغيل الفنادق والمنتجعات المحدودة';

/** Long names and nine-figure amounts, on the screens where they have the least room. */
export async function tour(visitor: Tour): Promise<void> {
  await visitor.signIn(demoEmails.owner);
  await visitor.tap('المزيد');
  await nameThingsAtLength(visitor);
  await sell(visitor);
  await readTheFigures(visitor);
}

async function nameThingsAtLength({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('الفروع');
  await capture('branches');
  await tap('الفرع الرئيسي');
  await type('اسم الفرع', BRANCH);
  await tap('حفظ');
  await see('فرع العليا');
  await back();

  await tap('الأصناف والمخزون');
  await tap('صنف جديد');
  await type('اسم الصنف', PRODUCT);
  await type('رمز الصنف', 'ROASTING-LINE-AUTOMATIC-2400');
  await type('سعر البيع', '765432109.87');
  await tap('خدمة');
  await tap('حفظ');
  await see('حذف الصنف');
  await capture('product');
  await back();
  await capture('products');
  await back();
}

async function sell({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('جديد');
  await tap('فاتورة');
  await tap('العميل');
  await tap('عميل جديد');
  await type('الاسم', CUSTOMER);
  await tap('حفظ');
  await tap('أضف صنفًا');
  await tap(/خط تحميص/);
  await capture('till');
  await tap('إصدار الفاتورة');
  await see('تحصيل');
  await capture('invoice');
  await tap('تحصيل');
  await capture('voucher-editor');
  await type('المبلغ', '345678901.23');
  await tap('حفظ');
  await see(/^سند قبض رقم/);
  await capture('voucher');
  await back();
  await back();

  await tap('العملاء');
  await capture('customers');
  await tap(/الشركة العربية/);
  await capture('customer');
  await tap('كشف حساب');
  await capture('statement');
  await back();
  await back();
  await back();
}

const reports = {
  profit: 'الأرباح',
  'sales-by-period': 'المبيعات حسب الفترة',
  'sales-by-product': 'المبيعات حسب الصنف',
  'sales-by-branch': 'المبيعات حسب الفرع',
  aging: 'أعمار ديون العملاء',
  'cash-flow': 'التدفق النقدي',
  'vat-return': 'الإقرار الضريبي',
  ledger: 'دفتر الأستاذ',
  'trial-balance': 'ميزان المراجعة',
  'balance-sheet': 'قائمة المركز المالي',
};

async function readTheFigures({ tap, back, capture }: Tour): Promise<void> {
  await tap('المبيعات');
  await capture('invoices');
  await tap('الرئيسية');
  await capture('dashboard');
  await tap('كل التقارير');
  for (const [name, link] of Object.entries(reports)) {
    await tap(link);
    await capture(name);
    await back();
  }
}
