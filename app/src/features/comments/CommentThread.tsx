import type { Comment, CommentInput } from '@mizan/domain/api/comments';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '../../ui/Card';
import { WritingScreen } from '../../ui/forms/WritingBar';
import { Column } from '../../ui/layout';
import { NotLoaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useScrolling } from '../../ui/useScrolling';
import { CommentBubble } from './CommentBubble';
import { Composer } from './Composer';
import { useAddComment, useComments, type Parent } from './queries';
import { strings } from './strings';

/** A record, then its comments, with the field for a new one kept above the keyboard. */
export function CommentThread({
  children,
  ...parent
}: Parent & { children: ReactNode }): ReactNode {
  const { refreshControl } = useScrolling();
  const { data, error, loadMore } = useComments(parent);
  const addComment = useAddComment(parent);
  const list = useRef<FlashListRef<Comment>>(null);
  const [sentId, setSentId] = useState<string>();
  const hasSent = data?.some(({ id }) => id === sentId);

  async function send(input: CommentInput): Promise<void> {
    setSentId((await addComment(input)).id);
  }

  // In a long thread, a new comment lies beyond the pages that are loaded.
  useEffect(() => {
    if (sentId && !hasSent && !error) loadMore?.();
  }, [sentId, hasSent, error, loadMore]);

  useEffect(() => {
    if (hasSent) list.current?.scrollToEnd({ animated: true });
  }, [sentId, hasSent]);

  return (
    <WritingScreen>
      <FlashList
        ref={list}
        data={data ?? []}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentBubble comment={item} />}
        ListHeaderComponent={
          <Column gap="lg">
            {children}
            <Section title={strings.comments}>
              {data?.length === 0 && (
                <Text color="muted" isCentered>
                  {strings.empty}
                </Text>
              )}
            </Section>
          </Column>
        }
        ListFooterComponent={!data || loadMore ? <NotLoaded error={error} /> : undefined}
        onEndReached={loadMore}
        // Or the record would slide off the top as its names and buttons load.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <Composer send={send} />
    </WritingScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
});
