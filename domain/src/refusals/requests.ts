export const requestRefusals = {
  invalidInput: {
    status: 400,
    message: 'The request is malformed.',
    arabic: 'بعض البيانات غير صحيحة. راجعها ثم أعد المحاولة.',
  },
  notFound: {
    status: 404,
    message: 'There is no such record.',
    arabic: 'هذا السجل غير موجود، وربما حُذف.',
  },
  idTaken: {
    status: 409,
    message: 'A record already has this id.',
    arabic: 'هذا السجل محفوظ من قبل.',
  },
  keyReused: {
    status: 409,
    message: 'This idempotency key was used for another request.',
    arabic: 'حُفظ هذا السجل من قبل ببيانات أخرى. راجعه في قائمته.',
  },
  bodyTooLarge: {
    status: 413,
    message: 'The request is too large.',
    arabic: 'حجم البيانات أكبر من المسموح به.',
  },
  tooManyRequests: {
    status: 429,
    message: 'Too many requests. Try again later.',
    arabic: 'محاولات كثيرة. انتظر قليلًا ثم أعد المحاولة.',
  },
  storageFailed: {
    status: 503,
    message: 'The server could not write to its disk, which may be full. Try again later.',
    arabic: 'تعذّر الحفظ على الخادم، وقد تكون مساحته امتلأت. أبلغ مسؤول الخادم ثم أعد المحاولة.',
  },
  serverError: {
    status: 500,
    message: 'The server could not complete the request.',
    arabic: 'تعذّر إتمام الطلب على الخادم. أعد المحاولة.',
  },
};
