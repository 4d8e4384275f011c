export const eInvoicingRefusals = {
  sellerIncomplete: {
    status: 422,
    message:
      "E-invoicing needs the company's VAT number, commercial registration and full address.",
    arabic: 'الفوترة الإلكترونية تتطلب الرقم الضريبي للمنشأة وسجلها التجاري وعنوانها كاملًا.',
  },
  buyerVatNumberInvalid: {
    status: 422,
    message: "The customer's VAT number must be 15 digits that start and end with 3.",
    arabic: 'الرقم الضريبي للعميل غير صحيح: هو خمسة عشر رقمًا، أولها وآخرها ثلاثة.',
  },
  buyerIsSeller: {
    status: 422,
    message: "The customer's VAT number is the company's own.",
    arabic: 'الرقم الضريبي للعميل هو رقم منشأتك نفسه.',
  },
  buyerAddressIncomplete: {
    status: 422,
    message: "A tax invoice needs the customer's full national address.",
    arabic:
      'أكمل العنوان الوطني للعميل: المدينة والحي والشارع، ورقم المبنى بأربعة أرقام، والرمز البريدي بخمسة.',
  },
  vatRateNotAllowed: {
    status: 422,
    message: 'The standard VAT rate of an e-invoice is 15% or 5%.',
    arabic: 'لا تقبل الهيئة إلا ضريبة بنسبة خمسة عشر أو خمسة في المئة.',
  },
  exemptionReasonMissing: {
    status: 422,
    message: 'A zero-rated or exempt product needs its exemption reason.',
    arabic: 'حدّد سبب الإعفاء أو النسبة الصفرية في بيانات الصنف.',
  },
  exemptionReasonsMixed: {
    status: 422,
    message: 'An e-invoice takes one exemption reason for each tax category.',
    arabic: 'لا تجمع الفاتورة سببين مختلفين للإعفاء. أصدر فاتورة لكل سبب.',
  },
  eInvoicingNotSetUp: {
    status: 422,
    message: 'This server has no ZATCA_URL and ZATCA_KEY_SECRET.',
    arabic: 'الخادم غير مهيأ للفوترة الإلكترونية. اطلب من مسؤول الخادم تفعيلها.',
  },
  eInvoicingIsSaudi: {
    status: 422,
    message: 'E-invoicing is for companies that keep their books in SAR.',
    arabic: 'الفوترة الإلكترونية للمنشآت التي عملتها الريال السعودي.',
  },
  alreadyJoined: {
    status: 409,
    message: 'The company has already joined.',
    arabic: 'المنشأة مربوطة بمنصة فاتورة من قبل.',
  },
  notJoined: {
    status: 422,
    message: 'The company must join first.',
    arabic: 'اربط المنشأة بمنصة فاتورة أولًا.',
  },
  portalCodeRefused: {
    status: 422,
    message: 'The tax authority refused the one-time code.',
    arabic: 'رفضت الهيئة الرمز. أنشئ رمزًا جديدًا من منصة فاتورة، فهو صالح ساعة واحدة.',
  },
  joiningRefused: {
    status: 422,
    message: "The tax authority refused the company's details.",
    arabic:
      'رفضت الهيئة طلب الربط. تأكد من أن بيانات المنشأة تطابق المسجّل لديها، ثم أعد المحاولة برمز جديد.',
  },
  renewalRefused: {
    status: 422,
    message: 'The tax authority no longer knows this certificate. Join again.',
    arabic: 'لم تعد الهيئة تقبل هذه الشهادة، فلا يمكن تجديدها. أعد الربط.',
  },
  gatewayUnavailable: {
    status: 424,
    message: "The tax authority's gateway did not answer.",
    arabic: 'منصة فاتورة لا تستجيب الآن. أعد المحاولة بعد قليل.',
  },
  notRejected: {
    status: 409,
    message: 'Only a rejected document is corrected and sent anew.',
    arabic: 'لا يُصحَّح إلا مستند رفضته الهيئة.',
  },
  xmlNotReady: {
    status: 409,
    message: 'This document has no XML to hand over yet.',
    arabic: 'ملف هذا المستند غير جاهز للتسليم بعد.',
  },
  tooManyEInvoices: {
    status: 422,
    message: 'The period holds too many documents for one file.',
    arabic: 'مستندات هذه الفترة أكثر من أن يتسع لها ملف واحد. اختر فترة أقصر.',
  },
  noEInvoices: {
    status: 422,
    message: 'The period holds no documents.',
    arabic: 'لا مستندات في هذه الفترة.',
  },
};
