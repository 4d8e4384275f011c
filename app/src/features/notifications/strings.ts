export const strings = {
  title: 'الإشعارات',
  unread: (count: string) => `غير المقروءة: ${count}`,
  isUnread: 'غير مقروء',
  markAllRead: 'تحديد الكل كمقروء',
  denied: 'إشعارات ميزان متوقفة على هذا الجهاز، فلا تظهر إلا هنا. اضغط لتفعيلها من الإعدادات.',
  empty: 'لا إشعارات بعد',
  emptyHint: 'يصلك هنا ما يخصك فور حدوثه.',
};
