export const buyingRefusals = {
  cashPurchaseUnpaid: {
    status: 422,
    message: 'A purchase without a supplier must be paid in full.',
    arabic: 'الشراء النقدي يُدفع كاملًا. أكمل المبلغ أو اختر موردًا.',
  },
  supplierNumberRepeated: {
    status: 409,
    message: 'Another bill from this supplier has this number.',
    arabic: 'لهذا المورد فاتورة مسجّلة بالرقم نفسه.',
  },
  printedVatTooLarge: {
    status: 422,
    message: 'The VAT is more than the standard-rated lines come to.',
    arabic: 'الضريبة أكبر من قيمة البنود الخاضعة لها.',
  },
};
