export const sellingRefusals = {
  barcodeTaken: {
    status: 409,
    message: 'Another product has this barcode.',
    arabic: 'الباركود مستخدم لصنف آخر.',
  },
  skuTaken: {
    status: 409,
    message: 'Another product has this SKU.',
    arabic: 'رمز الصنف مستخدم لصنف آخر.',
  },
  productHasMoves: {
    status: 422,
    message: 'A product with stock history cannot become a service.',
    arabic: 'لهذا الصنف حركات مخزون، فلا يمكن تحويله إلى خدمة.',
  },
  serviceHasNoStock: {
    status: 422,
    message: 'A service has no stock.',
    arabic: 'الخدمة ليس لها مخزون.',
  },
  branchArchived: {
    status: 422,
    message: 'This branch is archived.',
    arabic: 'هذا الفرع مؤرشف، فلا يُسجَّل فيه جديد حتى يستعيده المالك.',
  },
  notRegisteredForVat: {
    status: 422,
    message: 'A company that is not registered for VAT cannot charge it.',
    arabic: 'المنشأة غير مسجّلة في الضريبة. عدّل الفاتورة واجعل نسبة الضريبة صفرًا.',
  },
  wrongPartyKind: {
    status: 422,
    message: 'Sales are to customers, and purchases from suppliers.',
    arabic: 'البيع يكون لعميل، والشراء من مورد.',
  },
  insufficientStock: {
    status: 409,
    message: 'There is not enough stock in this branch.',
    arabic: 'الكمية المتوفرة في الفرع لا تكفي.',
  },
  totalTooLarge: {
    status: 422,
    message: 'The total is above the largest allowed amount.',
    arabic: 'الإجمالي أكبر من الحد المسموح به.',
  },
  cashSaleUnpaid: {
    status: 422,
    message: 'A sale without a customer must be paid in full.',
    arabic: 'البيع النقدي يُدفع كاملًا. أكمل المبلغ أو اختر عميلًا.',
  },
  paymentsExceedTotal: {
    status: 422,
    message: 'The payments exceed the total.',
    arabic: 'المدفوع أكبر من إجمالي الفاتورة.',
  },
  notADraft: {
    status: 409,
    message: 'Only a draft can be changed or deleted.',
    arabic: 'صدرت هذه الفاتورة، فلا يمكن تعديلها أو حذفها.',
  },
  heldForOwner: {
    status: 403,
    message: 'Only the owner changes a sale that was sent to the owner.',
    arabic: 'أُرسلت هذه الفاتورة إلى المالك، وهو وحده يعدّلها.',
  },
  exceedsOutstanding: {
    status: 422,
    message: 'The amount exceeds outstanding on the linked document.',
    arabic: 'المبلغ يتجاوز المتبقي على الفاتورة.',
  },
  allocationsExceedAmount: {
    status: 422,
    message: 'The allocations add up to more than there is to allocate.',
    arabic: 'المبالغ الموزعة أكبر من مبلغ السند.',
  },
  cannotSettle: {
    status: 422,
    message: 'The linked document is not one that this can settle.',
    arabic: 'لا يمكن ربط السند بهذا المستند.',
  },
};
