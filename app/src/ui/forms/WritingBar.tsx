import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column, Row } from '../layout';
import { OfflineBar } from '../OfflineBar';
import { useColors } from '../theme';
import { space, TAP_SIZE } from '../tokens';
import { FieldBox, Problem } from './FieldFrame';
import { DiscardGuard } from './FormScreen';
import { Input } from './Input';
import type { Editor } from './useEditor';

/** A thread that ends in a `WritingBar`, which it keeps above the keyboard. */
export function WritingScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      // The keyboard covers the home bar, so the room that the bar leaves for it is taken back.
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={styles.screen}
    >
      <OfflineBar />
      {children}
    </KeyboardAvoidingView>
  );
}

interface Props<Values extends FieldValues> {
  editor: Editor<Values>;
  name: FieldPath<Values>;
  label: string;
  sendLabel: string;
  /** Stands inside the field, after the text. */
  end?: ReactNode;
  onType?(text: string): void;
  send(values: Values): Promise<unknown>;
}

export function WritingBar<Values extends FieldValues>({
  editor,
  name,
  label,
  sendLabel,
  end,
  onType,
  send,
}: Props<Values>): ReactNode {
  const { surface, divider } = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const { field, fieldState } = useController({ control: editor.control, name });
  const problem = fieldState.error?.message;
  const { failure, isBusy } = editor.saving;

  function type(text: string): void {
    onType?.(text);
    field.onChange(text);
  }

  // The field stays editable meanwhile, since locking it would put the keyboard away.
  const submit = editor.submit(async (values) => {
    await send(values);
    const typedSince = editor.form.getValues(name).replace(values[name], '').trimStart();
    editor.form.reset({ ...values, [name]: typedSince }, { keepDefaultValues: true });
  });

  return (
    <Column
      gap="sm"
      style={[styles.bar, { backgroundColor: surface, borderColor: divider, paddingBottom }]}
    >
      <DiscardGuard editor={editor} />
      {failure && !problem && <Banner tone="danger" text={failure} />}
      <Row gap="sm" style={styles.row}>
        <Column fills>
          <FieldBox hasProblem={problem !== undefined}>
            <Input
              multiline
              aria-label={label}
              placeholder={label}
              value={field.value}
              onChangeText={type}
              style={styles.input}
            />
            {end}
          </FieldBox>
        </Column>
        {field.value.trim() !== '' && <Button label={sendLabel} onPress={submit} isBusy={isBusy} />}
      </Row>
      <Problem code={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  row: { alignItems: 'flex-end' },
  input: { minHeight: TAP_SIZE, maxHeight: 3 * TAP_SIZE, textAlignVertical: 'center' },
});
