export const strings = {
  title: 'الإشعارات',
  unread: (count: string) => `غير المقروءة: ${count}`,
  isNew: 'جديد',
  empty: 'لا إشعارات بعد',
  emptyHint: 'يصلك هنا ما يخصك فور حدوثه.',
};
