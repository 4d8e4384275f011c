export const strings = {
  branches: 'الفروع',
  newBranch: 'فرع جديد',
  editBranch: 'تعديل الفرع',
  name: 'اسم الفرع',
};
