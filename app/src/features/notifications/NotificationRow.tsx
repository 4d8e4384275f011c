import type { Notification } from '@mizan/domain/api/notifications';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { preferencesAtom } from '../../data/atoms';
import { digitsOf, noticeInDigits } from '../../data/digits';
import { useDevice } from '../../data/phone';
import { TimelineRow } from '../../ui/lists/TimelineRow';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { glyphOf } from './glyphs';
import { strings } from './strings';

interface Props {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: Props): ReactNode {
  const { accent } = useColors();
  const digits = digitsOf(useAtomValue(preferencesAtom), useDevice());
  const { title, body, read, at } = noticeInDigits(notification, digits);
  const dot = (
    <View aria-label={strings.isUnread} style={[styles.dot, { backgroundColor: accent }]} />
  );

  return (
    <TimelineRow
      glyph={glyphOf(notification)}
      title={title}
      body={body}
      at={at}
      isQuiet={read}
      end={!read && dot}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, marginTop: space.sm, borderRadius: radius.full },
});
