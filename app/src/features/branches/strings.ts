export const strings = {
  branches: 'الفروع',
  newBranch: 'فرع جديد',
  editBranch: 'تعديل الفرع',
  name: 'اسم الفرع',
  archived: 'مؤرشف',
  archivedHint: 'هذا الفرع مؤرشف، فلا يُسجَّل فيه جديد حتى تستعيده.',
  archive: 'أرشفة الفرع',
  archiveTitle: 'أرشفة الفرع؟',
  archiveMessage:
    'تبقى سجلاته في التقارير، ولا يُسجَّل فيه جديد حتى تستعيده. انقل موظفيه إلى فرع آخر ليواصلوا عملهم.',
  restore: 'استعادة الفرع',
};
