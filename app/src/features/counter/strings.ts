export const strings = {
  bestSellers: 'الأكثر مبيعًا',
  add: (name: string) => `أضف ${name}`,
  nextSale: 'بيع جديد',
  stillDue: (amount: string) => `بقي على العميل ${amount}`,
};
