import type { MessageThread } from '@mizan/domain/api/messages';
import Check from 'lucide-react-native/icons/check';
import { useLayoutEffect, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Chip } from '../../ui/Chip';
import { WritingScreen } from '../../ui/forms/WritingBar';
import { Loaded, NotLoaded } from '../../ui/Loaded';
import { space } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { Sender } from '../senders/Sender';
import { Bubble } from './Bubble';
import { useMarkHandled, useMessages, useThread } from './queries';
import { ReplyBox } from './ReplyBox';
import { strings } from './strings';

export function ThreadScreen({ route }: ScreenProps<'MessageThread'>): ReactNode {
  return (
    <Loaded from={useThread(route.params.id)}>
      {(thread) => <Conversation thread={thread} />}
    </Loaded>
  );
}

function Conversation({ thread }: { thread: MessageThread }): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const { data, error, loadMore } = useMessages(thread.id);
  const isSenderPinned = !isTyping && !hasLargeText;
  const title = isSenderPinned ? strings.thread : (thread.customer?.name ?? thread.customerName);

  // With the sender out of sight, the header says who will read the reply.
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <WritingScreen>
      {isSenderPinned && (
        <View style={styles.sender}>
          <Sender {...thread} />
        </View>
      )}
      {!data && <NotLoaded error={error} />}
      {/* Inverted, so that it opens on the newest message and pages upward. */}
      <FlatList
        inverted
        data={data}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <Bubble message={item} />}
        ListHeaderComponent={data && <Handled thread={thread} />}
        // In large text the sender scrolls away, or it would leave no room for the messages.
        ListFooterComponent={
          <>
            {hasLargeText && <Sender {...thread} />}
            {loadMore && <NotLoaded error={error} />}
          </>
        }
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.messages}
      />
      <ReplyBox threadId={thread.id} />
    </WritingScreen>
  );
}

function Handled({ thread }: { thread: MessageThread }): ReactNode {
  const markHandled = useMarkHandled(thread);
  return (
    <View style={styles.handled}>
      {thread.handled ? (
        <Chip label={strings.handled} tone="muted" />
      ) : (
        <ActionButton look="plain" glyph={Check} label={strings.markHandled} action={markHandled} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sender: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  messages: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  handled: { alignItems: 'center' },
});
