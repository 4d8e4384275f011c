import type { Role } from '@mizan/domain/permissions';

export const strings = {
  users: 'المستخدمون',
  invite: 'دعوة مستخدم',
  editUser: 'تعديل المستخدم',
  empty: 'لا مستخدمين بعد',
  emailHint: 'يدخل إلى ميزان بهذا البريد، فيجد نفسه في منشأتك.',
  role: 'الدور',
  roleHint: 'الموظف يبيع ويقبض. المدير يدير الأصناف والمخزون أيضًا، ويرى تقارير فروعه.',
  branches: 'الفروع',
  inactive: 'موقوف',
};

export const roleNames: Record<Role, string> = { owner: 'مالك', manager: 'مدير', staff: 'موظف' };
