import type { Role } from '@mizan/domain/permissions';
import type { Question } from '../../device/Device';

export const strings = {
  users: 'المستخدمون',
  user: 'المستخدم',
  sendInvitation: 'إرسال الدعوة',
  invite: 'دعوة مستخدم',
  editUser: 'تعديل المستخدم',
  empty: 'لا مستخدمين بعد',
  emailHint: 'يدخل إلى ميزان بهذا البريد، فيجد نفسه في منشأتك.',
  role: 'الدور',
  roleHint: 'الموظف يبيع ويقبض. المدير يدير الأصناف والمخزون أيضًا، ويرى تقارير فروعه.',
  branches: 'الفروع',
  supportAgent: 'مسؤول دعم فني',
  supportHint: 'تصله تذاكر الدعم من زملائه ويرد عليها.',
  yes: 'نعم',
  ownName: 'اسمك',
  ownNameHint: 'يراه فريقك في المستندات والمهام والإشعارات.',
  handOver: 'نقل الملكية إليه',

  phones: 'الأجهزة',
  noPhones: 'حسابه غير مفتوح على أي جهاز.',
  unnamedPhone: 'جهاز بلا اسم',
  thisPhone: 'هذا الجهاز',
  lastSync: (moment: string) => `آخر مزامنة: ${moment}`,
  neverSynced: 'لم يُزامَن بعد',
  signOutPhone: 'إخراج',

  inactive: 'موقوف',
  deactivate: 'إيقاف المستخدم',
  reactivate: 'إعادة التفعيل',
  deactivationWarning: (name: string) =>
    `يخرج «${name}» من كل أجهزته فورًا. تبقى سجلاته كما هي، ويمكنك إعادة تفعيله متى شئت.`,
  noOpenWork: 'ليس لديه مهام أو تذاكر مفتوحة.',
  openTasks: 'مهامه المفتوحة',
  openTickets: 'تذاكره المفتوحة',
  reassignTo: 'تُسند أعماله إلى',
  reassignAndDeactivate: 'إسناد الأعمال وإيقافه',
  confirmDeactivation: 'تأكيد الإيقاف',
};

export const signOutQuestion: Question = {
  title: 'إخراج هذا الجهاز؟',
  message: 'يفقد الوصول إلى المنشأة فورًا. ما لم يُرسل منه يبقى عليه حتى يدخل صاحبه من جديد.',
  confirmLabel: strings.signOutPhone,
  isDestructive: true,
};

export const handOverQuestion = (name: string): Question => ({
  title: 'نقل ملكية المنشأة إلى هذا المستخدم؟',
  privateTitle: `نقل ملكية المنشأة إلى «${name}»؟`,
  message: 'يصبح هو المالك وتصبح أنت مديرًا لكل الفروع. لن يستطيع أحد غيره إعادة الملكية إليك.',
  confirmLabel: 'نقل الملكية',
  isDestructive: true,
});

export const roleNames: Record<Role, string> = { owner: 'مالك', manager: 'مدير', staff: 'موظف' };
