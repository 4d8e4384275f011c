import type { ConnectionKind } from '@mizan/domain/api/websiteConnections';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  connections: 'ربط الموقع',
  connection: 'بيانات الربط',
  connect: 'اربط موقعك',
  newConnection: 'ربط جديد',
  editConnection: 'تعديل الربط',
  empty: 'لم تربط موقعًا بعد',
  emptyHint: 'اربط متجرك في سلة أو ووكومرس، أو موقعك الخاص، لتصل طلباته إلى الفرع فورًا.',
  kind: 'نوع الموقع',
  pricesIncludeVat: 'أسعار الموقع شاملة الضريبة',
  prices: 'أسعار الموقع',
  withVat: 'شاملة الضريبة',
  withoutVat: 'قبل الضريبة',
  sallaSecret: 'المفتاح السري من سلة',
  sallaSecretHint: 'إن أعطتك سلة مفتاحًا فالصقه هنا، وإلا فاترك الحقل فارغًا.',
  setUp: 'ما يحتاجه الموقع',
  ordersAddress: 'رابط الطلبات',
  messagesAddress: 'رابط الرسائل',
  repliesAddress: 'رابط استلام الردود',
  secret: 'المفتاح السري',
  copy: (what: string) => `نسخ ${what}`,
  copied: (what: string) => `نُسخ ${what}`,
  lastDelivery: 'آخر إرسال',
  noDelivery: 'لم يصل شيء من الموقع بعد.',
  accepted: (moment: string) => `وصل بنجاح في ${moment}`,
  refused: (moment: string) => `رُفض في ${moment}`,
  unreadable: 'البيانات التي أرسلها الموقع ناقصة أو غير صحيحة.',
  replaceSecret: 'استبدال المفتاح',
  replaceTitle: 'استبدال المفتاح السري؟',
  replaceMessage: 'سيُرفض كل ما يرسله الموقع حتى تضع فيه المفتاح الجديد.',
  remove: 'إلغاء الربط',
  removeTitle: 'إلغاء ربط هذا الموقع؟',
  removeMessage: 'لن يصلك منه جديد، وتبقى طلباته ورسائله السابقة.',
};

export const kindNames: Record<ConnectionKind, string> = {
  salla: 'سلة',
  woocommerce: 'ووكومرس',
  custom: 'موقع خاص',
};

export const setUpHints: Record<ConnectionKind, string> = {
  salla: 'أضف في سلة Webhook لحدث إنشاء الطلب بهذا الرابط، واختر الحماية بالتوقيع مع هذا المفتاح.',
  woocommerce:
    'أضف Webhook من إعدادات ووكومرس المتقدمة، واختر موضوع إنشاء الطلب، ثم الصق الرابط والمفتاح.',
  custom: 'سلّم مطوّر موقعك هذه الروابط والمفتاح، ولا تُطلع غيره على المفتاح.',
};

export const deliveryChips = {
  none: { label: 'لم يرسل بعد', tone: 'muted' },
  accepted: { label: 'يعمل', tone: 'accent' },
  refused: { label: 'رُفض آخر إرسال', tone: 'danger' },
} satisfies Record<string, ChipLook>;
