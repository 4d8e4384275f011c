import type { Notification } from '@mizan/domain/api/notifications';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { preferencesAtom } from '../../data/atoms';
import { digitsOf, noticeInDigits } from '../../data/digits';
import { useDevice } from '../../data/phone';
import { IconBadge } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { glyphOf } from './glyphs';
import { strings } from './strings';

interface Props {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: Props): ReactNode {
  const colors = useColors();
  const recentMoment = useRecentMoment();
  const digits = digitsOf(useAtomValue(preferencesAtom), useDevice());
  const { title, body, read, at } = noticeInDigits(notification, digits);

  return (
    <Tappable aria-valuetext={read ? undefined : strings.isUnread} onPress={onPress}>
      <Row style={[styles.row, { backgroundColor: colors.surface }]}>
        <IconBadge glyph={glyphOf(notification)} tone={read ? 'muted' : 'accent'} />
        <Column fills>
          <Text variant={read ? 'body' : 'strong'} numberOfLines={2}>
            {title}
          </Text>
          {body !== '' && (
            <Text variant="caption" color={read ? 'muted' : 'text'} numberOfLines={3}>
              {body}
            </Text>
          )}
          <Text variant="tag" color="muted">
            {recentMoment(at)}
          </Text>
        </Column>
        {!read && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingVertical: space.md },
  dot: { width: space.sm, height: space.sm, marginTop: space.sm, borderRadius: radius.full },
});
