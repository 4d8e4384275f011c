export const accessRefusals = {
  signedOut: {
    status: 401,
    message: 'Sign in first.',
    arabic: 'انتهت الجلسة. سجّل الدخول من جديد.',
  },
  wrongCode: {
    status: 401,
    message: 'The code is wrong or no longer valid.',
    arabic: 'الرمز غير صحيح أو انتهت صلاحيته.',
  },
  mailUnavailable: {
    status: 503,
    message: 'The sign-in code could not be sent.',
    arabic: 'تعذّر إرسال الرمز الآن. أعد المحاولة بعد قليل.',
  },
  noCompany: {
    status: 403,
    message: 'Create a company or ask for an invitation first.',
    arabic: 'أنشئ منشأتك أولًا، أو اطلب دعوة من مالكها.',
  },
  notAllowed: {
    status: 403,
    message: 'Not allowed for your role.',
    arabic: 'غير مسموح لدورك.',
  },
  notYourBranch: {
    status: 403,
    message: 'Not allowed for your role: this is not one of your branches.',
    arabic: 'غير مسموح لدورك: هذا الفرع ليس من فروعك.',
  },
  emailTaken: {
    status: 409,
    message: 'This email is already active in a company.',
    arabic: 'هذا البريد مسجّل في منشأة من قبل.',
  },
  heirNotSignedIn: {
    status: 422,
    message: 'Ownership goes only to another active user who is signed in.',
    arabic: 'اطلب منه تسجيل الدخول إلى ميزان أولًا، ثم انقل إليه الملكية.',
  },
  ownerIsFixed: {
    status: 422,
    message: 'The owner cannot be demoted or deactivated.',
    arabic: 'لا يمكن إيقاف المالك أو تغيير دوره.',
  },
};
