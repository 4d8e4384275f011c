export const countingRefusals = {
  salesStillHeld: {
    status: 409,
    message: 'This branch has sales that are held for the owner.',
    arabic: 'في الفرع فواتير تنتظر موافقة المالك. أكمل بعد أن يبتّ فيها.',
  },
  countedTwice: {
    status: 422,
    message: 'A count lists each product once.',
    arabic: 'تكرر صنف في الجرد. اجمع كمياته في بند واحد.',
  },
  countDecided: {
    status: 409,
    message: 'This count has already been approved or rejected.',
    arabic: 'سبق البتّ في هذا الجرد.',
  },
  drawerChanged: {
    status: 409,
    message: 'Cash has moved since the expected amount was read.',
    arabic: 'تغيّر النقد المتوقع أثناء العدّ. راجع المبلغ ثم أعد الإقفال.',
  },
};
