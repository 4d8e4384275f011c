export const strings = {
  whatsApp: 'واتساب',
  addAsCustomer: 'حفظ العميل',
};
