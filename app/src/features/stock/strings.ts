import type { MoveSource } from '@mizan/domain/api/stock';
import type { PluralForms } from '../../ui/format';

export const strings = {
  adjustment: 'تسوية مخزون',
  direction: 'نوع التسوية',
  increase: 'زيادة',
  decrease: 'نقص',
  quantity: 'الكمية',
  inStockNow: (qty: string) => `المتوفر الآن: ${qty}`,
  cost: 'التكلفة',
  adjustedBy: 'سجّلها',
  reason: 'السبب',
  opening: 'رصيد افتتاحي',
  openingHint: 'بضاعة كانت لديك قبل ميزان، فلا تُحسب ربحًا ولا خسارة.',

  historyOf: (name: string) => `حركة ${name}`,
  noMoves: 'لا حركة بعد',
  noMovesHint: 'يظهر هنا كل بيع وشراء وتحويل وتسوية لهذا الصنف.',
  cameIn: 'وارد',
  wentOut: 'صادر',
  atCost: (amount: string) => `بتكلفة\u00A0${amount}`,

  lowStock: 'المخزون المنخفض',
  nothingLow: 'لا نقص في المخزون',
  nothingLowHint: 'حدّد للصنف حد إعادة الطلب، فيظهر هنا متى بلغه في أي فرع.',
  reorderAt: (qty: string) => `حد إعادة الطلب\u00A0${qty}`,

  transfers: 'تحويلات المخزون',
  transfer: 'تحويل مخزون',
  newTransfer: 'تحويل جديد',
  noTransfers: 'لا تحويلات بعد',
  noTransfersHint: 'سجّل ما تنقله من بضاعة بين الفروع، ليبقى مخزون كل فرع صحيحًا.',
  fromBranch: 'من',
  toBranch: 'إلى',
  fromTo: (from: string, to: string) => `من ${from} إلى ${to}`,
  products: 'الأصناف',
  addProduct: 'أضف صنفًا',
  send: 'تنفيذ التحويل',
  madeBy: 'نفّذه',
  shortStock: 'الكمية لا تكفي',
  overrideWarning: 'إن حوّلت هذه الكمية صار مخزون الفرع بالسالب.',
  override: 'حوّلها رغم ذلك',
};

/** For the moves that no numbered document made. */
export const moveNames: Partial<Record<MoveSource, string>> = {
  stockAdjustment: strings.adjustment,
  stockCount: 'جرد',
  transfer: strings.transfer,
};

export const productForms: PluralForms = {
  one: 'صنف واحد',
  two: 'صنفان',
  few: 'أصناف',
  many: 'صنفًا',
  hundred: 'صنف',
};
