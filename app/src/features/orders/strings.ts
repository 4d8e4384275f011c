import type { OrderStatus } from '@mizan/domain/api/orders';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  order: 'طلب من الموقع',
  numbered: (reference: string) => `طلب رقم ${reference}`,
  invoiceNote: (reference: string) => `طلب الموقع رقم ${reference}`,
  search: 'ابحث برقم الطلب أو اسم العميل',
  anyStatus: 'كل الحالات',
  empty: 'لا طلبات بعد',
  emptyHint: 'تصل هنا طلبات موقع المنشأة فور إتمامها.',
  accept: 'قبول الطلب',
  reject: 'رفض الطلب',
  rejectTitle: 'رفض الطلب؟',
  rejectMessage: 'لن تصدر له فاتورة. أبلغ العميل وأعد إليه ما دفعه من لوحة الموقع.',
  convert: 'تحويل إلى فاتورة',
  showInvoice: 'عرض الفاتورة',
  showDraft: 'عرض المسودة',
  showQueued: 'عرض الفاتورة المؤقتة',
  lines: 'البنود',
  discount: 'الخصم',
  unknownProduct: 'صنف غير معروف',
  matchFirst: 'اربط كل صنف غير معروف بأحد أصنافك، ثم حوّل الطلب.',
  match: 'ربط بصنف',
  create: 'إنشاء صنف',
  changeMatch: 'تغيير الربط',
  prices: 'الأسعار',
  withVat: 'شاملة الضريبة',
  withoutVat: 'قبل الضريبة',
};

export const statusChips: Record<OrderStatus, ChipLook> = {
  new: { label: 'طلب جديد', tone: 'warning' },
  accepted: { label: 'مقبول', tone: 'info' },
  invoiced: { label: 'صدرت فاتورته', tone: 'accent' },
  rejected: { label: 'مرفوض', tone: 'muted' },
};
