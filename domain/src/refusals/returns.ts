export const returnRefusals = {
  stillADraft: {
    status: 409,
    message: 'A draft is edited or deleted, not returned or voided.',
    arabic: 'هذه مسودة، فعدّلها أو احذفها.',
  },
  alreadyVoid: {
    status: 409,
    message: 'This document is void.',
    arabic: 'هذه الفاتورة ملغاة.',
  },
  exceedsUnreturned: {
    status: 422,
    message: 'The quantity is more than is still unreturned.',
    arabic: 'الكمية أكبر مما بقي في الفاتورة دون إرجاع.',
  },
  allReturned: {
    status: 409,
    message: 'Everything on this document has been returned, so nothing is left to void.',
    arabic: 'أُرجعت بنود الفاتورة كلها، فلم يبقَ فيها ما يُلغى.',
  },
  hasVouchers: {
    status: 409,
    message: 'A document with vouchers attached cannot be voided.',
    arabic: 'لا تُلغى فاتورة عليها سندات. اعكس سنداتها أولًا، أو سجّل مرتجعًا.',
  },
};
