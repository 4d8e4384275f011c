import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { Column } from '../layout';
import { OfflineBar } from '../OfflineBar';
import { common } from '../strings';
import { useColors } from '../theme';
import { space } from '../tokens';
import { useAskBeforeLeaving } from '../useAskBeforeLeaving';
import { ShownProblems, useScrollToFirstProblem } from './problemsInView';
import { SaveFailure } from './SaveFailure';
import type { Editor } from './useEditor';

/** For what answers a field as it is typed in: its hint, its problem or the change due. */
const ROOM_UNDER_FIELD = 56;

interface Props<Values extends FieldValues> {
  editor: Editor<Values>;
  onSave(): void;
  saveLabel?: string;
  isDestructive?: boolean;
  /** Stays in sight above the main button, as an invoice's total does. */
  summary?: ReactNode;
  /** False where what is typed is not worth a question, as in signing in. */
  asksBeforeLeaving?: boolean;
  children: ReactNode;
}

/** Keeps the focused field and the main button above the keyboard. */
export function FormScreen<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const {
    editor,
    onSave,
    saveLabel = common.save,
    summary,
    asksBeforeLeaving = true,
    children,
  } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { failure, isBusy } = editor.saving;
  const { problems, scrollRef, contentRef } = useScrollToFirstProblem(failure !== undefined);

  return (
    <FormProvider {...editor.form}>
      {asksBeforeLeaving && <DiscardGuard editor={editor} />}
      <OfflineBar />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ShownProblems value={problems}>{children}</ShownProblems>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Column
          gap="sm"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.divider,
              paddingBottom: insets.bottom + space.md,
            },
          ]}
        >
          <SaveFailure text={failure} />
          {summary}
          <Button
            look={props.isDestructive ? 'danger' : 'primary'}
            label={saveLabel}
            onPress={onSave}
            isBusy={isBusy}
          />
        </Column>
      </KeyboardStickyView>
    </FormProvider>
  );
}

// A component of its own, so that the first keystroke does not render the whole form again.
export function DiscardGuard<Values extends FieldValues>({
  editor,
}: {
  editor: Editor<Values>;
}): ReactNode {
  const { isDirty } = useFormState({ control: editor.control });
  useAskBeforeLeaving(isDirty, editor.saving);
  return null;
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
