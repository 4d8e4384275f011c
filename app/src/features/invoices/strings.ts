export const strings = {
  invoices: 'الفواتير',
  invoice: 'الفاتورة',
  provisional: 'فاتورة مؤقتة',
  notIssued: 'فاتورة لم تصدر بعد',
  newInvoice: 'فاتورة جديدة',
  editInvoice: 'تعديل الفاتورة',
  search: 'ابحث بالرقم أو اسم العميل',
  empty: 'لا فواتير بعد',
  emptyHint: 'أصدر أول فاتورة، وستجدها هنا.',
  issue: 'إصدار الفاتورة',
  held: 'أُرسلت إلى المالك لأن الكمية المتوفرة لا تكفي.',
  shortStock: 'الكمية لا تكفي',
  available: (name: string, qty: string) => `${name}: المتوفر ${qty}`,
  overrideWarning: 'إن أصدرت الفاتورة صار المخزون بالسالب.',
  override: 'أصدرها رغم ذلك',
  onlyOwnerOverrides: 'المالك وحده يصدر فاتورة تتجاوز المخزون.',
  websiteOrder: 'طلب الموقع',
  aboveCharge: (difference: string, charged: string) =>
    `الفاتورة تزيد ${difference} على مبلغ الطلب في الموقع (${charged}).`,
  belowCharge: (difference: string, charged: string) =>
    `الفاتورة تقل ${difference} عن مبلغ الطلب في الموقع (${charged}).`,
  sendToOwner: 'أرسلها إلى المالك',
};
