export const strings = {
  orders: 'الطلبات',
  messages: 'الرسائل',
};
