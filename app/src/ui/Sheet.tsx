import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BehindLock, useIsCovered } from './BehindLock';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { common } from './strings';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space } from './tokens';

interface Props {
  title: string;
  onClose(): void;
  /** For a list, which fills the screen and scrolls by itself. */
  isTall?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, isTall, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => isCovered || onClose()}
    >
      <BehindLock>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.backdrop,
            { backgroundColor: colors.scrim, paddingTop: insets.top + space.md },
          ]}
        >
          <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            aria-modal
            onAccessibilityEscape={onClose}
            style={[styles.sheet, isTall && styles.tall, { backgroundColor: colors.surface }]}
          >
            <Row style={styles.header}>
              <Column fills>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              </Column>
              <IconButton label={common.close} glyph={X} color="muted" onPress={onClose} />
            </Row>
            {isTall ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom + space.lg }}
              >
                {children}
              </ScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
      </BehindLock>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    overflow: 'hidden',
  },
  tall: { flex: 1 },
  header: { padding: space.sm, paddingStart: space.lg },
});
