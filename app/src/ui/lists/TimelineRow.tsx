import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge, type Glyph } from '../Icon';
import { Column, Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useColors } from '../theme';
import { space } from '../tokens';
import { useRecentMoment } from '../useRecentMoment';

interface Props {
  glyph: Glyph;
  title: string;
  body: string;
  at: string;
  /** For what the reader has already seen. */
  isQuiet?: boolean;
  end?: ReactNode;
  onPress?: () => void;
}

/** Something that happened, with its time on a line of its own. */
export function TimelineRow({ glyph, title, body, at, isQuiet, end, onPress }: Props): ReactNode {
  const colors = useColors();
  const recentMoment = useRecentMoment();

  const content = (
    <Row style={[styles.row, { backgroundColor: colors.surface }]}>
      <IconBadge glyph={glyph} tone={isQuiet ? 'muted' : 'accent'} />
      <Column fills>
        <Text variant={isQuiet ? 'body' : 'strong'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={isQuiet ? 'muted' : 'text'} numberOfLines={3}>
          {body}
        </Text>
        <Text variant="caption" color="muted">
          {recentMoment(at)}
        </Text>
      </Column>
      {end}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingVertical: space.md },
});
