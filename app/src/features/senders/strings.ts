export const strings = {
  whatsApp: 'واتساب',
  addAsCustomer: 'إضافة عميل',
};
