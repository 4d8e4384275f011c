export const websiteRefusals = {
  badSignature: {
    status: 401,
    message: 'The signature does not match the body and the secret of this connection.',
    arabic: 'التوقيع غير صحيح. تأكد من أن الموقع يستخدم المفتاح السري الحالي.',
  },
  branchHasWebsite: {
    status: 422,
    message: 'A branch that a website sends its orders to cannot be archived.',
    arabic: 'تصل طلبات الموقع إلى هذا الفرع. انقل ربط الموقع إلى فرع آخر أو احذفه قبل الأرشفة.',
  },
  wrongCurrency: {
    status: 422,
    message: "The order is not in the company's currency.",
    arabic: 'عملة الطلب تختلف عن عملة المنشأة.',
  },
  orderRejected: {
    status: 409,
    message: 'This order was rejected.',
    arabic: 'هذا الطلب مرفوض، فلا يمكن قبوله أو إصدار فاتورة له.',
  },
  orderHasInvoice: {
    status: 409,
    message: 'This order already has an invoice.',
    arabic: 'لهذا الطلب فاتورة من قبل. افتحها من صفحة الطلب.',
  },
  shippingIsAService: {
    status: 422,
    message: 'Shipping is matched to a service, not to goods.',
    arabic: 'الشحن يُربط بخدمة، لا بصنف له مخزون.',
  },
  connectionRemoved: {
    status: 409,
    message: 'The website of this thread is no longer connected.',
    arabic: 'أُلغي ربط هذا الموقع، فلن يصل الرد إلى العميل عن طريقه.',
  },
  newerMessage: {
    status: 409,
    message: 'The thread has a newer message.',
    arabic: 'وصلت رسالة جديدة في هذه المحادثة. اقرأها أولًا.',
  },
  orderOfAnotherBranch: {
    status: 422,
    message: 'An order is invoiced in the branch that received it.',
    arabic: 'فاتورة الطلب تصدر من الفرع الذي استلمه.',
  },
};
