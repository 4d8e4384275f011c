import type { Comment, CommentInput } from '@mizan/domain/api/comments';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Section } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { NotLoaded } from '../../ui/Loaded';
import { OfflineBar } from '../../ui/OfflineBar';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useScrolling } from '../../ui/useScrolling';
import { CommentBubble } from './CommentBubble';
import { Composer } from './Composer';
import { useAddComment, useComments, type Parent } from './queries';
import { strings } from './strings';

/** A record, then its comments, with the field for a new one kept above the keyboard. */
export function ThreadScreen({ children, ...parent }: Parent & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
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
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <OfflineBar />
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
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <Column
        style={[
          styles.footer,
          {
            backgroundColor: colors.surface,
            borderColor: colors.divider,
            paddingBottom: insets.bottom + space.sm,
          },
        ]}
      >
        <Composer send={send} />
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
