export const strings = {
  thread: 'المحادثة',
  search: 'ابحث بالاسم أو الجوال',
  anyState: 'كل المحادثات',
  unhandled: 'مفتوحة',
  handled: 'منتهية',
  markHandled: 'إنهاء المحادثة',
  empty: 'لا رسائل بعد',
  emptyHint: 'تصل هنا رسائل العملاء من موقع المنشأة.',
  reply: 'اكتب ردك',
  send: 'إرسال',
  waiting: 'بانتظار استلام الموقع',
  collected: 'استلمه الموقع',
};
