import type { ImportList } from '@mizan/domain/api/imports';
import type { PluralForms } from '../../ui/format';

export const strings = {
  title: 'الاستيراد والتصدير',
  importing: 'استيراد من Excel أو CSV',
  pickFile: 'اختيار ملف',
  pickAnother: 'اختيار ملف آخر',
  template: 'تنزيل قالب فارغ',
  exporting: 'تصدير',
  exportHint: 'ملف Excel بالقائمة كما هي الآن. يمكنك تعديله ثم استيراده مرة أخرى.',
  stockBranch: 'فرع المخزون',
  balanceBranch: 'فرع الأرصدة الافتتاحية',
  pricesWithVat: 'تُقرأ أسعار البيع شاملة الضريبة، كما في إعدادات المنشأة.',
  pricesWithoutVat: 'تُقرأ أسعار البيع قبل الضريبة، كما في إعدادات المنشأة.',

  sheet: 'الورقة',
  rows: 'عدد الصفوف',
  created: 'جديد',
  updated: 'معدَّل',
  unchanged: 'بلا تغيير',
  ready: 'الملف سليم. لن يُحفظ شيء قبل أن تؤكد.',
  notReady: (rows: string) =>
    `لن يُحفظ شيء قبل تصحيح ${rows}. راجع مطابقة الأعمدة، أو صحّح الملف واختره من جديد.`,
  stockKept: (products: string) =>
    `تبقى كمية ${products} كما هي في ميزان، لوجود حركات في هذا الفرع. تُصحَّح بالجرد.`,
  confirm: (rows: string) => `استيراد ${rows}`,
  cancel: 'إلغاء',

  matching: 'مطابقة الأعمدة',
  notImported: 'بلا عمود',
  column: (number: string) => `العمود ${number}`,
  fromColumn: (title: string) => `من «${title}»`,
  example: (value: string) => `مثل ${value}`,

  badRows: 'صفوف تحتاج إلى تصحيح',
  row: (number: string) => `الصف ${number}`,
  repeats: (number: string) => `مكرر، فقد ورد في الصف ${number}.`,
  showMore: 'عرض المزيد',
  moreAfterThese: 'تظهر بقية الصفوف بعد تصحيح هذه.',

  checking: 'جارٍ فحص الملف',
  writing: 'جارٍ الاستيراد',
  writtenOf: (written: string, rows: string) => `${written} من ${rows}`,
  keepSelling: 'يستمر البيع أثناء الاستيراد. إن انقطع فاستورد الملف نفسه ليكتمل دون تكرار.',
  done: 'اكتمل الاستيراد',
  importAnother: 'استيراد ملف آخر',
};

export const listWords: Record<ImportList, { hint: string; export: string; open: string }> = {
  products: {
    hint: 'لكل صنف جديد اسم وسعر بيع، ورمز أو باركود. الصنف الموجود يُحدَّث ولا يتكرر.',
    export: 'تصدير الأصناف',
    open: 'عرض الأصناف',
  },
  customers: {
    hint: 'يكفي الاسم لكل عميل. الرصيد الافتتاحي هو ما عليه لك، ويُكتب بالسالب إن كان له.',
    export: 'تصدير العملاء',
    open: 'عرض العملاء',
  },
  suppliers: {
    hint: 'يكفي الاسم لكل مورد. الرصيد الافتتاحي هو ما له عليك، ويُكتب بالسالب إن كان عليه.',
    export: 'تصدير الموردين',
    open: 'عرض الموردين',
  },
};

// Both follow a noun, as in «استيراد صفين».
export const rowForms: PluralForms = {
  one: 'صف واحد',
  two: 'صفين',
  few: 'صفوف',
  many: 'صفًا',
  hundred: 'صف',
};
export const productForms: PluralForms = {
  one: 'صنف واحد',
  two: 'صنفين',
  few: 'أصناف',
  many: 'صنفًا',
  hundred: 'صنف',
};

/** Causes that only a file has, or that read differently of a cell than of a form's field. */
export const cellProblems: Record<string, string> = {
  required: 'الخلية فارغة، أو لم يُحدَّد عمودها.',
  notANumber: 'ليس رقمًا، أو معه عملة أو وحدة أخرى.',
  tooSmall: 'لا يصح أن يكون سالبًا.',
  tooManyDecimals: 'الخانات بعد الفاصلة أكثر من المسموح به. قرّب الرقم.',
  cellHasError: 'في الخلية معادلة لم تُحسب أو نتيجتها خطأ.',
  cellIsDate: 'الخلية محفوظة تاريخًا. اجعل تنسيقها «نص» وأعد كتابتها.',
  digitsLost: 'اختصر Excel الرقم فضاعت خانات منه. اجعل تنسيق العمود «نص» وأعد كتابته.',
  unknownChoice: 'قيمة غير معروفة. للضريبة: خاضع أو نسبة صفرية أو معفى، وللخدمة: نعم أو لا.',
  brokenQuotes: 'علامة تنصيص لم تُغلق، أو في غير موضعها.',
  moreCellsThanHeaders: 'خلايا الصف أكثر من العناوين، ولعل في اسم أو رقم فاصلة زائدة.',
  totalsAmongRows: 'يبدو صف إجمالي وتحته صفوف أخرى. احذفه، واحذف ما يليه من ملاحظات.',
  noteOrRecord: 'قد يكون ملاحظة تحت القائمة. احذفه، أو احذف الصف الفارغ فوقه إن كان منها.',
  otherCurrency: 'يذكر العنوان عملة غير عملة المنشأة. حوّل المبالغ إليها وصحّح العنوان.',
  otherVatBasis:
    'يخالف العنوان إعداد المنشأة في شمول الأسعار للضريبة. عدّل الإعداد، أو الأسعار وعنوانها.',
  twinHeaders: 'يحمل عمودان هذا العنوان. اختر أحدهما في مطابقة الأعمدة.',
  ambiguousParty:
    'الاسم مسجّل بجوال آخر أو أكثر من مرة. اكتب جواله المسجّل، أو ميّز الاسم إن كان غيره.',
};
