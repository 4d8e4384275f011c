import type { TabRoutes } from './routes';

export const tabTitles: Record<keyof TabRoutes, string> = {
  Home: 'الرئيسية',
  Sales: 'المبيعات',
  Inbox: 'الوارد',
  Team: 'الفريق',
  More: 'المزيد',
};

export const strings = {
  create: 'جديد',
  inboxWith: (count: string) => `${tabTitles.Inbox}، بانتظارك ${count}`,
};
