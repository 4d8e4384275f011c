export const strings = {
  adjustment: 'تسوية مخزون',
  direction: 'نوع التسوية',
  increase: 'زيادة',
  decrease: 'نقص',
  quantity: 'الكمية',
  inStockNow: (qty: string) => `المتوفر الآن: ${qty}`,
  reason: 'السبب',
  opening: 'رصيد افتتاحي',
  openingHint: 'بضاعة كانت لديك قبل ميزان، فلا تُحسب ربحًا ولا خسارة.',
};
