import type { EInvoiceState, Standing } from '@mizan/domain/api/eInvoicing';
import type { ChipLook } from '../../ui/Chip';
import { addressWords } from '../../ui/strings';
import { strings as companyStrings } from '../company/strings';

export const strings = {
  title: 'الفوترة الإلكترونية',
  portal: 'منصة فاتورة',
  introTitle: 'اربط منشأتك بمنصة فاتورة',
  intro:
    'بعد الربط تُختم كل فاتورة وإشعار دائن وتُرسل إلى هيئة الزكاة والضريبة والجمارك تلقائيًا، دون أن يتأخر البيع.',
  missing: 'أكمل هذه البيانات أولًا',
  completeDetails: 'إكمال بيانات المنشأة',
  startJoining: 'بدء الربط',
  joinAgain: 'إعادة الربط',
  renew: 'تجديد الشهادة',
  certificateEnds: 'انتهاء الشهادة',

  code: 'رمز التحقق',
  codeHint: 'ستة أرقام، صالحة ساعة واحدة.',
  howToGetCode: 'من أين تحصل على الرمز؟',
  memberTin: 'الرقم المميز للمنشأة',
  memberTinHint: 'رقمك الضريبي لمجموعة ضريبية، فأدخل الرقم المميز لمنشأتك فيها.',

  documents: 'المستندات',
  sentDocuments: 'الفواتير الإلكترونية',
  allDocuments: 'كل المستندات',
  anyState: 'كل الحالات',
  search: 'ابحث بالرقم أو اسم العميل',
  orMore: (count: string) => `${count} أو أكثر`,
  none: 'لا يوجد',
  empty: 'لا مستندات هنا',
  emptyHint: 'تظهر هنا الفواتير والإشعارات الدائنة الصادرة بعد الربط، بحسب حالتها لدى الهيئة.',
  someRejected: 'لديك مستندات رفضتها الهيئة وتحتاج إلى تصحيح.',

  exportTitle: 'ملفات XML لفترة',
  export: 'تصدير الملفات',

  state: 'لدى الهيئة',
  awaitingClearance: 'بانتظار الاعتماد',
  cleared: 'معتمدة',
  reported: 'مُبلَّغ عنها',
  notYetTaxInvoice: 'لا يُسلَّم هذا المستند للعميل بصفته الضريبية حتى تعتمده الهيئة.',
  ownerCorrects: 'وصل تنبيه إلى المالك ليصحّح البيانات ويعيد الإرسال.',
  rule: (number: string) => `رقم القاعدة لدى الهيئة: ${number}`,
  onlyCode: (code: string) => `لم تذكر الهيئة إلا هذا الرمز: ${code}`,
  shareXml: 'مشاركة ملف XML',

  correct: 'تصحيح وإعادة إرسال',
  sendAnew: 'إعادة الإرسال',
  amountsStay: 'يتغير ما تصحّحه في هذا المستند وحده، ويبقى رقمه ومبالغه كما هي.',
  seller: 'البائع',
  buyer: 'المشتري',
  buyerName: 'اسم المشتري',
  sellerAddress: 'عنوان البائع',
  buyerAddress: 'عنوان المشتري',

  ofProduct: (name: string, problem: string) => `«${name}»: ${problem}`,
};

export const codeWords = {
  join: {
    title: 'الربط بمنصة فاتورة',
    action: 'ربط المنشأة',
    steps:
      'ادخل إلى منصة فاتورة بحساب منشأتك لدى الهيئة، واختر تهيئة وحدة أو جهاز جديد، ثم أنشئ رمز تحقق واحدًا.',
  },
  renew: {
    title: strings.renew,
    action: 'تجديد',
    steps:
      'ادخل إلى منصة فاتورة بحساب منشأتك لدى الهيئة، واختر تجديد معرّف ختم التشفير، ثم أنشئ رمز تحقق واحدًا.',
  },
};

export const stateChips: Record<EInvoiceState, ChipLook> = {
  waiting: { label: 'بانتظار الإرسال', tone: 'info' },
  accepted: { label: 'مقبولة', tone: 'accent' },
  warned: { label: 'مقبولة بملاحظات', tone: 'warning' },
  rejected: { label: 'مرفوضة', tone: 'danger' },
};

export const standingChips: Record<Standing, ChipLook> = {
  notJoined: { label: 'غير مربوطة', tone: 'muted' },
  active: { label: 'الربط يعمل', tone: 'accent' },
  expiring: { label: 'يلزم التجديد', tone: 'warning' },
  expired: { label: 'الإرسال متوقف', tone: 'danger' },
  refused: { label: 'الإرسال متوقف', tone: 'danger' },
  mustRejoin: { label: 'الإرسال متوقف', tone: 'danger' },
};

/** By the paths that `findSellerProblems` names. */
export const detailNames: Record<string, string> = {
  name: companyStrings.legalName,
  taxNo: companyStrings.vatNumber,
  registrationNumber: companyStrings.registrationNumber,
  'address.city': addressWords.city,
  'address.district': addressWords.district,
  'address.street': addressWords.street,
  'address.buildingNumber': addressWords.buildingNumber,
  'address.postcode': addressWords.postcode,
};
