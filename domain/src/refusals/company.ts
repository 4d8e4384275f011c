export const companyRefusals = {
  currencyIsFixed: {
    status: 422,
    message: 'The currency is fixed once anything is recorded in it.',
    arabic: 'لا يمكن تغيير العملة بعد تسجيل أول عملية.',
  },
  exportUnderWay: {
    status: 409,
    message: "The company's data is already being exported.",
    arabic: 'يجري الآن تصدير آخر لبيانات المنشأة. انتظر حتى ينتهي ثم أعد المحاولة.',
  },
  branchHoldsStock: {
    status: 422,
    message: 'A branch that holds stock cannot be archived.',
    arabic: 'في هذا الفرع مخزون. حوّله إلى فرع آخر أو سوِّه قبل الأرشفة.',
  },
  lastBranch: {
    status: 422,
    message: 'The last open branch cannot be archived.',
    arabic: 'لا يمكن أرشفة آخر فرع في المنشأة.',
  },
  tooManyBranches: {
    status: 422,
    message: 'The company has as many branches as are allowed.',
    arabic: 'بلغت المنشأة الحد الأقصى لعدد الفروع.',
  },
};
