export const strings = {
  search: 'ابحث بالاسم',
  empty: 'لا أحد لتختاره',
  emptyHint: 'يظهر الزملاء هنا بعد أن يدعوهم مالك المنشأة.',
  supportAgent: 'دعم فني',
  you: 'أنت',
};
