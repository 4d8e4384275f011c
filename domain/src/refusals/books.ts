export const bookRefusals = {
  periodLocked: {
    status: 422,
    message: 'The books are locked on that day.',
    arabic: 'هذا التاريخ ضمن فترة مقفلة. اختر تاريخًا بعدها.',
  },
  dayNotOver: {
    status: 422,
    message: 'Only days that have ended can be locked.',
    arabic: 'لا تُقفل إلا الأيام المنتهية. اختر تاريخًا قبل اليوم.',
  },
  feeDoesNotFit: {
    status: 400,
    message: 'Only a card settlement has a fee, which is less than its amount.',
    arabic: 'يجب أن تكون الرسوم أقل من المبلغ.',
  },
};
