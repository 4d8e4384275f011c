import type { TaskFilter } from '@mizan/domain/api/tasks';

export const strings = {
  tasks: 'المهام',
  task: 'مهمة',
  newTask: 'مهمة جديدة',
  editTask: 'تعديل المهمة',
  search: 'ابحث في المهام',
  mine: 'مهامي',
  all: 'كل المهام',
  anyStatus: 'كل الحالات',
  empty: 'لا توجد مهام',
  emptyHint: 'أسند مهمة إلى زميل أو إلى نفسك، وتابعها حتى تُنجز.',
  title: 'العنوان',
  body: 'التفاصيل',
  assignee: 'المكلَّف',
  assignedToYou: 'مسندة إليك',
  dueAt: 'موعد الإنجاز',
  due: (day: string) => `حتى ${day}`,
  createdBy: 'أنشأها',
};

export const statusNames: Record<TaskFilter, string> = {
  unfinished: 'غير منجزة',
  overdue: 'متأخرة',
  open: 'مفتوحة',
  inProgress: 'قيد التنفيذ',
  done: 'منجزة',
};
