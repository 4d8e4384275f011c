import type { MessageThread } from '@mizan/domain/api/messages';
import Check from 'lucide-react-native/icons/check';
import { useLayoutEffect, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Chip } from '../../ui/Chip';
import { WritingScreen } from '../../ui/forms/WritingBar';
import { Loaded, NotLoaded } from '../../ui/Loaded';
import { space } from '../../ui/tokens';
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
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const { data, error, loadMore } = useMessages(thread.id);
  const title = isTyping ? (thread.customer?.name ?? thread.customerName) : strings.thread;

  // The keyboard takes the sender's room, so the header then says who will read the reply.
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <WritingScreen>
      {!isTyping && (
        <ScrollView
          style={styles.senderRoom}
          contentContainerStyle={styles.sender}
          alwaysBounceVertical={false}
        >
          <Sender {...thread} />
        </ScrollView>
      )}
      {!data && <NotLoaded error={error} />}
      {/* Inverted, so that it opens on the newest message and pages upward. */}
      <FlatList
        inverted
        data={data}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <Bubble message={item} />}
        ListHeaderComponent={data && <Handled thread={thread} />}
        ListFooterComponent={loadMore && <NotLoaded error={error} />}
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
  // In large text the sender would otherwise leave no room for the messages.
  senderRoom: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  sender: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  messages: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  handled: { alignItems: 'center' },
});
