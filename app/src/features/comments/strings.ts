export const strings = {
  comments: 'التعليقات',
  empty: 'لا تعليقات بعد. اكتب @ لتشير إلى زميل.',
  write: 'اكتب تعليقًا',
  send: 'إرسال',
  mention: 'أشر إلى زميل',
};
