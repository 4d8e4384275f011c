import type { DocumentSummary } from '@mizan/domain/api/documents';
import { isPurchase } from '../documents/naming';

export const strings = {
  takeReturn: 'مرتجع',
  newReturn: 'مرتجع جديد',
  saveReturn: 'تسجيل المرتجع',
  findLine: 'ابحث عن الصنف بالاسم أو الرمز',
  returnAll: 'إرجاع الكل',
  upTo: (qty: string, unit: string) => `القابل للإرجاع: ${qty}\u00A0${unit}`,
  returnTotal: 'قيمة المرتجع',
  returnReason: 'سبب الإرجاع',
  from: (original: string) => `من ${original}`,
  settled: 'ما تمت تسويته',
  settling: 'التسوية',
  offOutstanding: 'يُخصم من المتبقي',
  asPaid: 'كما دُفع',
  keepAsCredit: 'يبقى رصيدًا',
  void: 'إلغاء الفاتورة',
  voidReason: 'سبب الإلغاء',
  confirmVoid: 'تأكيد الإلغاء',
  cashGoesBack: 'يُرد المبلغ بالطريقة التي دُفع بها.',
  cannotUndo: 'لا يمكن التراجع عن الإلغاء.',
  shortStock: 'الكمية لا تكفي',
  overrideWarning: 'إن أعدت هذه الكمية إلى المورد صار المخزون بالسالب.',
  override: 'أعدها رغم ذلك',
};

export const saleWords = {
  all: 'مرتجعات المبيعات',
  one: 'الإشعار الدائن',
  search: 'ابحث بالرقم أو اسم العميل',
  empty: 'لا مرتجعات بعد',
  emptyHint: 'لتسجيل مرتجع، افتح فاتورته ثم اضغط «مرتجع».',
  originals: 'الفواتير',
  excess: 'المستحق للعميل',
  voidEffect: 'يصدر إشعار دائن بما لم يُرجع من الفاتورة، وتعود أصنافه إلى المخزون.',
};

export const purchaseWords: typeof saleWords = {
  all: 'مرتجعات المشتريات',
  one: 'مرتجع المشتريات',
  search: 'ابحث بالرقم أو اسم المورد',
  empty: 'لا مرتجعات بعد',
  emptyHint: 'لإعادة بضاعة إلى المورد، افتح فاتورتها ثم اضغط «مرتجع».',
  originals: 'فواتير المشتريات',
  excess: 'المستحق على المورد',
  voidEffect: 'يُسجّل مرتجع بما لم يُرجع من الفاتورة، وتخرج أصنافه من المخزون.',
};

export function wordsOf(document: Pick<DocumentSummary, 'kind'>): typeof saleWords {
  return isPurchase(document) ? purchaseWords : saleWords;
}
