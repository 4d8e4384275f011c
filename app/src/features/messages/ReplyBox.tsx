import { replyInputSchema } from '@mizan/domain/api/messages';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FieldBox, Problem } from '../../ui/forms/FieldFrame';
import { DiscardGuard } from '../../ui/forms/FormScreen';
import { Input } from '../../ui/forms/Input';
import { useEditor } from '../../ui/forms/useEditor';
import { Column, Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { space, TAP_SIZE } from '../../ui/tokens';
import { useReply } from './queries';
import { strings } from './strings';

export function ReplyBox({ threadId }: { threadId: string }): ReactNode {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const reply = useReply(threadId);
  const editor = useEditor(replyInputSchema, { body: '' });
  const { field, fieldState } = useController({ control: editor.control, name: 'body' });
  const problem = fieldState.error?.message;
  const { failure, isBusy } = editor.saving;

  const send = editor.submit(async (input) => {
    await reply(input);
    editor.form.reset();
  });

  return (
    <Column gap="sm" style={[styles.box, { backgroundColor: colors.surface, paddingBottom }]}>
      <DiscardGuard editor={editor} />
      {failure && !problem && <Banner tone="danger" text={failure} />}
      <Row gap="sm">
        <Column fills>
          <FieldBox hasProblem={problem !== undefined}>
            <Input
              multiline
              aria-label={strings.reply}
              placeholder={strings.reply}
              value={field.value}
              onChangeText={field.onChange}
              readOnly={isBusy}
              style={styles.input}
            />
          </FieldBox>
        </Column>
        {field.value.trim() !== '' && (
          <Button label={strings.send} onPress={send} isBusy={isBusy} />
        )}
      </Row>
      <Problem code={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.lg, paddingTop: space.sm },
  input: { minHeight: TAP_SIZE, maxHeight: 3 * TAP_SIZE, textAlignVertical: 'center' },
});
