import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../data/phone';
import { useSystemSetting } from '../../data/useSystemSetting';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/layout';
import { List } from '../../ui/lists/List';
import { space } from '../../ui/tokens';
import { useAction } from '../../ui/useAction';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { NotificationRow } from './NotificationRow';
import { useMarkAllRead, useNotifications, useUnreadCount } from './queries';
import { strings } from './strings';
import { useOpenNotification } from './useOpenNotification';

export function NotificationListScreen(): ReactNode {
  const { notifications } = useDevice();
  const isDenied = useSystemSetting(notifications.isAllowed) === false;
  const open = useOpenNotification();
  const markAllRead = useMarkAllRead();
  const { run, failure } = useAction();

  useHeaderButton(
    useUnreadCount() > 0 && {
      label: strings.markAllRead,
      glyph: CheckCheck,
      onPress: () => run(markAllRead),
    },
  );

  const banners = (
    <Column gap="sm" style={styles.banners}>
      {isDenied && (
        <Banner
          tone="warning"
          glyph={BellOff}
          text={strings.denied}
          onPress={notifications.openSettings}
        />
      )}
      {failure && <Banner tone="danger" text={failure} />}
    </Column>
  );

  return (
    <List
      from={useNotifications()}
      header={isDenied || failure ? banners : undefined}
      empty={{ glyph: Bell, title: strings.empty, hint: strings.emptyHint }}
      renderItem={(each) => <NotificationRow notification={each} onPress={() => open(each)} />}
    />
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
