export const strings = {
  whatsApp: 'واتساب',
  addAsCustomer: 'حفظ كعميل',
};
