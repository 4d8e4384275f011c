import type { CurrencyCode } from '@mizan/domain/currencies';

export const strings = {
  appName: 'ميزان',
  tagline: 'مبيعاتك وحساباتك ومخزونك وفريقك، في مكان واحد.',
  emailHint: 'نرسل إليه رمز الدخول، فلا حاجة إلى كلمة مرور.',
  sendCode: 'أرسل الرمز',
  unavailable: 'تسجيل الدخول غير متاح، أعد المحاولة.',
  checkMail: 'تحقق من بريدك',
  codeSentTo: (email: string) => `أرسلنا رمزًا من ستة أرقام إلى ${email}`,
  code: 'رمز الدخول',
  signIn: 'دخول',
  sendAgain: 'أرسل رمزًا جديدًا',
  sentAgain: 'أرسلنا رمزًا جديدًا.',
  newCompany: 'منشأة جديدة',
  employeeHint: 'تعمل في منشأة تستخدم ميزان؟ اطلب من مالكها دعوتك، ثم سجّل الدخول من جديد.',
  companyName: 'اسم المنشأة',
  firstBranch: 'اسم الفرع الأول',
  ownerName: 'اسمك',
  owner: 'المالك',
  currency: 'العملة',
  vatRegistered: 'مسجّلة في ضريبة القيمة المضافة',
  createCompany: 'أنشئ المنشأة',
  backToSignIn: 'العودة إلى تسجيل الدخول',
};

export const currencyNames: Record<CurrencyCode, string> = {
  SAR: 'ريال سعودي',
  AED: 'درهم إماراتي',
  KWD: 'دينار كويتي',
  BHD: 'دينار بحريني',
  OMR: 'ريال عُماني',
  QAR: 'ريال قطري',
  JOD: 'دينار أردني',
  EGP: 'جنيه مصري',
  USD: 'دولار أمريكي',
};
