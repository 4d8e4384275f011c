import type { MessageThread } from '@mizan/domain/api/messages';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ScreenProps } from '../../navigation/routes';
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
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const { data, error, loadMore } = useMessages(thread.id);

  return (
    <WritingScreen>
      {!isTyping && (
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
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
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
  sender: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  messages: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  handled: { alignItems: 'center' },
});
