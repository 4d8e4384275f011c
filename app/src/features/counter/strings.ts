export const strings = {
  bestSellers: 'الأكثر مبيعًا',
  add: (name: string) => `أضف ${name}`,
  nextSale: 'بيع جديد',
  stillDue: (amount: string) => `المبلغ المستلم أقل من المطلوب بمقدار ${amount}`,
};
