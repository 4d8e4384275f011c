import type { Notification, UnreadCount } from '@mizan/domain/api/notifications';
import { useServerList, useServerRecord, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useNotifications(): LoadingList<Notification> {
  return useServerList('/notifications');
}

export function useUnreadCount(): number {
  return useServerRecord<UnreadCount>('/notifications/unread').data?.unread ?? 0;
}

export function useMarkRead(): (id: string) => void {
  const send = useSend();
  // With no connection the row simply stays unread, and a reminder has no row.
  return (id) => void send('POST', `/notifications/${id}/read`).catch(() => undefined);
}

export function useMarkAllRead(): () => Promise<UnreadCount> {
  const send = useSend();
  return () => send('POST', '/notifications/read');
}
