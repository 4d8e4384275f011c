import type { Question } from '../../device/Device';

export const strings = {
  title: 'قفل التطبيق',
  lockWithBiometrics: 'القفل بالبصمة أو الوجه',
  lockHint: 'يُقفل ميزان عند فتحه، وبعد دقيقتين من مغادرته. إن تعذّرت البصمة فُتح برمز الجهاز.',
  noticesHidden: 'ما دام القفل مفعّلًا، تنبّهك إشعارات الجهاز دون أن تعرض نصها.',
  noBiometrics: 'لا توجد بصمة إصبع أو وجه على هذا الجهاز. أضف واحدة من إعداداته لتفعيل القفل.',
  passcodeOnly: 'لا توجد بصمة إصبع أو وجه على هذا الجهاز، فلا يُفتح القفل إلا برمز الجهاز.',
  notRecognised: 'تعذّر التحقق من هويتك، فلم يُفعَّل القفل.',

  appName: 'ميزان',
  locked: 'التطبيق مقفل. افتحه ببصمتك أو برمز الجهاز.',
  unlock: 'فتح القفل',
  signInAgain: 'الدخول بالبريد الإلكتروني',
};

export const signOutQuestion: Question = {
  title: 'تسجيل الخروج والدخول من جديد؟',
  message: 'ما ينتظر الإرسال يبقى على هذا الجهاز، وما لم تحفظه بعد يضيع.',
  confirmLabel: 'تسجيل الخروج',
  isDestructive: true,
};
