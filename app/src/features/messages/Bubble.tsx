import type { Message } from '@mizan/domain/api/messages';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { strings } from './strings';

export function Bubble({ message }: { message: Message }): ReactNode {
  const colors = useColors();
  const recentMoment = useRecentMoment();
  const { fromCustomer, body, authorName, at, collectedAt } = message;

  return (
    <Column
      accessible
      style={[
        styles.bubble,
        fromCustomer ? styles.theirs : styles.ours,
        { backgroundColor: fromCustomer ? colors.surface : colors.accentSoft },
      ]}
    >
      <Text selectable>{body}</Text>
      <Text variant="caption" color="muted">
        {[authorName, recentMoment(at)].filter(Boolean).join('، ')}
      </Text>
      {!fromCustomer && <ReplyState isCollected={collectedAt !== null} />}
    </Column>
  );
}

function ReplyState({ isCollected }: { isCollected: boolean }): ReactNode {
  const color = isCollected ? 'accent' : 'warning';
  return (
    <Row gap="xs">
      <Icon glyph={isCollected ? CheckCheck : Clock} color={color} size={14} />
      <Text variant="tag" color={color}>
        {isCollected ? strings.collected : strings.waiting}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  theirs: { alignSelf: 'flex-start' },
  ours: { alignSelf: 'flex-end' },
});
