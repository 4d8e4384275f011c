import type { Comment } from '@mizan/domain/api/comments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/profile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { useColleagueName } from '../colleagues/queries';
import { splitByMentions } from './mentions';

export function CommentBubble({ comment }: { comment: Comment }): ReactNode {
  const colors = useColors();
  const nameOf = useColleagueName();
  const recentMoment = useRecentMoment();
  const isOwn = useProfile().user.id === comment.authorId;
  const mentioned = comment.mentions.map((id) => ({ id, displayName: nameOf(id) }));

  return (
    <Column
      accessible
      style={[styles.bubble, { backgroundColor: isOwn ? colors.accentSoft : colors.surface }]}
    >
      <Row wraps style={styles.byline}>
        <Text variant="label">{nameOf(comment.authorId)}</Text>
        <Text variant="caption" color="muted">
          {recentMoment(comment.at)}
        </Text>
      </Row>
      <Text selectable>
        {splitByMentions(comment.body, mentioned).map(({ text, isMention }, index) =>
          isMention ? (
            <Text key={index} variant="strong" color="accent">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  byline: { justifyContent: 'space-between', rowGap: 0 },
});
