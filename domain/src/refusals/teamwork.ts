export const teamworkRefusals = {
  colleagueInactive: {
    status: 422,
    message: 'This user is deactivated.',
    arabic: 'هذا المستخدم موقوف. اختر زميلًا آخر.',
  },
  notYourStaff: {
    status: 403,
    message: 'Not allowed for your role: this user is not staff of your branches.',
    arabic: 'غير مسموح لدورك: هذا المستخدم ليس من موظفي فروعك.',
  },
  ownLeave: {
    status: 403,
    message: 'Nobody decides their own leave.',
    arabic: 'لا يمكنك البتّ في طلب إجازتك.',
  },
  leaveOverlaps: {
    status: 409,
    message: 'These days overlap leave that is pending or approved.',
    arabic: 'تتداخل هذه الأيام مع إجازة أخرى لك.',
  },
  leaveNotPending: {
    status: 409,
    message: 'This request was already decided or withdrawn.',
    arabic: 'سبق البتّ في هذا الطلب، أو سحبه صاحبه.',
  },
  eventDeleted: {
    status: 409,
    message: 'This event was deleted.',
    arabic: 'أُلغي هذا الموعد، فلا يمكن تغييره.',
  },
};
