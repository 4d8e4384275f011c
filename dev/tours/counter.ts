import type { Tour } from '../browser/tour';
import { demoBarcode } from '../demo/catalogue';
import { demoEmails } from '../demo/team';

export async function tour(visitor: Tour): Promise<void> {
  await visitor.signIn(demoEmails.owner);
  await visitor.see('مبيعات اليوم');
  await sell(visitor);
  await visitor.tap('المزيد');
  await findProduct(visitor);
  await count(visitor);
  await closeTheDrawer(visitor);
}

async function enter({ page, type }: Tour, field: string, code: string): Promise<void> {
  await type(field, code);
  await page.keyboard.press('Enter');
}

async function scanIntoQuantity({ page, see }: Tour): Promise<void> {
  await page.getByLabel(/^كمية /).selectText();
  await page.keyboard.type(`${demoBarcode(0)}\n`, { delay: 10 });
  await see('42.55');
}

async function sell(visitor: Tour): Promise<void> {
  const { tap, type, see, back, capture } = visitor;
  await tap('جديد');
  await tap('فاتورة');
  await see('بن خولاني فاخر');
  await capture('till-empty');
  await enter(visitor, 'امسح الباركود', demoBarcode(0));
  await scanIntoQuantity(visitor);
  await tap(/^أضف (?!صنفًا)/);
  await capture('till');

  await tap('مسح بالكاميرا');
  await enter(visitor, 'ما تراه الكاميرا', demoBarcode(2));
  await capture('camera');
  await tap('تم');
  await tap('العميل');
  await tap(/مطاعم البيت/);
  await tap('سعر وخصم بن خولاني فاخر');
  await capture('line-open');

  await tap('مقسّم');
  await type('بطاقة', '100');
  await tap('المتبقي: نقدًا');
  await type('المبلغ المستلم', '500');
  await capture('split');
  await tap('إصدار الفاتورة');
  await see('بيع جديد');
  await capture('after-sale');
  await back();
}

async function findProduct(visitor: Tour): Promise<void> {
  const { tap, back, capture } = visitor;
  await tap('الأصناف والمخزون');
  await capture('products');
  await enter(visitor, 'ابحث بالاسم أو الرمز', demoBarcode(0));
  await tap('تعديل');
  await capture('product-editor');
  await back();
  await back();
  await back();
}

async function count(visitor: Tour): Promise<void> {
  const { tap, type, see, back, capture } = visitor;
  await tap('الجرد');
  await tap('جرد جديد');
  await enter(visitor, 'امسح الباركود', demoBarcode(5));
  await type('كمية تمر سكري القصيم', '17');
  await enter(visitor, 'امسح الباركود', demoBarcode(6));
  await enter(visitor, 'امسح الباركود', '6281000000014');
  await capture('counting');
  await back();
  await capture('counts');

  await tap(/لم يكتمل/);
  await tap(/إرسال للمراجعة/);
  await see('اعتماد الجرد');
  await capture('count-review');
  await back();
  await back();
}

async function closeTheDrawer({ tap, type, see, back, capture }: Tour): Promise<void> {
  await tap('إقفال الصندوق');
  await capture('closings');
  await tap(/عجز/);
  await see('أقفله');
  await capture('closing');
  await back();
  await tap('إقفال جديد');
  await type('النقد المعدود', '3000');
  await capture('closing-editor');
}
