import type { Tour } from '../browser/tour';
import { demoEmails } from '../demo/team';

const BRANCH = 'فرع طريق الأمير محمد بن سعد بن عبدالعزيز، حي الملقا';
const PRODUCT = 'بن أخضر إثيوبي يرغاتشيف مغسول من الدرجة الأولى، محصول السنة، في أكياس خيش';
const USER = 'عبدالرحمن بن عبدالعزيز بن عبدالمحسن آل عبداللطيف';

/** Long names and large quantities in stock and settings, with Arabic-Indic digits. */
export async function tour(visitor: Tour): Promise<void> {
  const { signIn, tap, back, capture } = visitor;
  await signIn(demoEmails.owner);
  await tap('المزيد');
  await tap('المظهر والأرقام');
  await tap('١٢٣');
  await back();
  await addBranchAndUser(visitor);
  await stockAndTransfer(visitor);
  await count(visitor);

  await tap('التقارير');
  await tap('قيمة المخزون');
  await capture('stock-value');
  await tap('حتى اليوم');
  await capture('as-of');
  await tap('إغلاق');
  await back();
  await back();
  await tap('الرئيسية');
  await tap('كل الفروع');
  await tap(BRANCH);
  await capture('dashboard');
}

async function addBranchAndUser({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('الفروع');
  await tap('فرع جديد');
  await type('اسم الفرع', BRANCH);
  await tap('حفظ');
  await see('فرع العليا');
  await back();

  await tap('المستخدمون');
  await tap('دعوة مستخدم');
  await type('الاسم', USER);
  await type('البريد الإلكتروني', 'abdulrahman.alabdullatif@accounts.example.com');
  await tap(BRANCH);
  await capture('invitation');
  await tap('إرسال الدعوة');
  await tap(/abdulrahman/);
  await capture('user');
  await back();
  await back();
}

async function stockAndTransfer({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('الأصناف والمخزون');
  await tap('صنف جديد');
  await type('اسم الصنف', PRODUCT);
  await type('رمز الصنف', 'GREEN-ETHIOPIA-YIRGACHEFFE-G1');
  await type('الوحدة', 'كيلوغرام');
  await type('سعر البيع', '1250');
  await type('التكلفة', '987.65');
  await tap('حفظ');
  await tap('تسوية مخزون');
  await type('الكمية', '123456.789');
  await capture('adjustment');
  await tap('حفظ');

  await tap('تحويل إلى فرع آخر');
  await tap('إلى');
  await tap(BRANCH);
  await type(`كمية ${PRODUCT}`, '23456.5');
  await capture('transfer-editor');
  await tap('تنفيذ التحويل');
  await see('نفّذه');
  await capture('transfer');
  await back();
  await capture('product');
  await tap('حركة الصنف');
  await see('تحويل مخزون');
  await capture('history');
  await back();
  await back();
  await back();
}

async function count({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('الجرد');
  await tap('جرد جديد');
  await see('ابدأ العدّ');
  await capture('nothing-counted');
  await tap('أضف صنفًا');
  await tap(/يرغاتشيف مغسول/);
  await type(`كمية ${PRODUCT}`, '1250.5');
  await capture('counting');
  await tap(/إرسال للمراجعة/);
  await see('اعتماد الجرد');
  await capture('count');
  await back();
  await capture('counts');
  await back();
}
