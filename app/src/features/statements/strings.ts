export const strings = {
  title: 'كشف حساب',
  opening: 'الرصيد السابق',
  added: 'أُضيف إلى الرصيد',
  deducted: 'خُصم من الرصيد',
  otherBranches: 'فروع أخرى',
  balanceAfter: (balance: string) => `الرصيد ${balance}`,
  empty: 'لا حركات',
  emptyHint: 'تظهر هنا فواتير الفترة المختارة وسنداتها.',
};
