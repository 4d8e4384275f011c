export const moneyRefusals = {
  alreadyReversed: {
    status: 409,
    message: 'This record has already been reversed.',
    arabic: 'عُكس هذا السجل من قبل.',
  },
  exceedsCredit: {
    status: 422,
    message: "The amount is more than the party's unallocated credit.",
    arabic: 'المبلغ أكبر من الرصيد غير الموزّع.',
  },
  dateAfterToday: {
    status: 422,
    message: 'The date cannot be after today.',
    arabic: 'اختر تاريخ اليوم أو تاريخًا قبله.',
  },
  notAPhoto: {
    status: 415,
    message: 'A receipt must be an image or a PDF.',
    arabic: 'هذا الملف ليس صورة ولا ملف PDF.',
  },
  photoTooLarge: {
    status: 413,
    message: 'A receipt can be at most 10 MB.',
    arabic: 'حجم الملف أكبر من عشرة ميغابايت.',
  },
  photoUnavailable: {
    status: 422,
    message: 'The photo was not uploaded by you, or belongs to another expense.',
    arabic: 'تعذّر ربط صورة الإيصال. أرفقها من جديد.',
  },
};
