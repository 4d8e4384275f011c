import type { Notification } from '@mizan/domain/api/notifications';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { openRecord } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/lists/List';
import { ListRow } from '../../ui/lists/ListRow';
import { useMarkRead, useNotifications } from './queries';
import { strings } from './strings';

export function NotificationListScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const format = useFormat();
  const markRead = useMarkRead();

  function open({ id, read, refType, refId }: Notification): void {
    if (!read) markRead(id);
    openRecord(navigation, refType, refId);
  }

  return (
    <List
      from={useNotifications()}
      empty={{ glyph: Bell, title: strings.empty, hint: strings.emptyHint }}
      renderItem={(notification) => (
        <ListRow
          glyph={Bell}
          tone={notification.read ? 'muted' : 'accent'}
          title={format.digits(notification.title)}
          details={[
            format.digits(notification.body),
            format.moment(notification.at, 'd MMMM، h:mm a'),
          ]}
          chip={notification.read ? undefined : { label: strings.isNew, tone: 'accent' }}
          onPress={() => open(notification)}
        />
      )}
    />
  );
}
