export const strings = {
  bestSellers: 'الأكثر مبيعًا',
  add: (name: string) => `أضف ${name}`,
  inSale: (qty: string) => `الكمية في الفاتورة ${qty}`,
  nextSale: 'بيع جديد',
  stillDue: (amount: string) => `المبلغ المستلم أقل من المطلوب بمقدار ${amount}`,
};
