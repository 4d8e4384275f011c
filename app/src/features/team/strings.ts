export const strings = {
  tasks: 'المهام',
  tickets: 'التذاكر',
  leave: 'الإجازات',
  calendar: 'التقويم',
  myTasks: 'مهامي',
  allMyTasks: 'كل مهامي',
  wholeQueue: 'كل الطلبات المنتظرة',
  nextEvents: 'المواعيد القادمة',
  nothingWaits: 'لا شيء ينتظرك',
  nothingWaitsHint: 'تظهر هنا مهامك ومواعيدك القادمة.',
};
