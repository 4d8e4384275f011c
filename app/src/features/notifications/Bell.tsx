import BellGlyph from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { badgeText } from '../../ui/badgeText';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useUnreadCount } from './queries';
import { strings } from './strings';

export function Bell(): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const unread = useUnreadCount();
  const count = badgeText(unread, useFormat());

  return (
    <Tappable
      aria-label={strings.title}
      aria-valuetext={strings.unread(count)}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.bell}
    >
      <Icon glyph={BellGlyph} color="text" size={24} />
      {unread > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="tag" color="surface" maxFontSizeMultiplier={1} isCentered>
            {count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 0,
    start: 0,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
  },
});
