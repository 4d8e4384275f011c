import type { Colleague } from '@mizan/domain/api/colleagues';
import { commentInputSchema, type CommentInput } from '@mizan/domain/api/comments';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/profile';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { FieldBox, Problem } from '../../ui/forms/FieldFrame';
import { DiscardGuard } from '../../ui/forms/FormScreen';
import { Input } from '../../ui/forms/Input';
import { useEditor } from '../../ui/forms/useEditor';
import { Column, Row } from '../../ui/layout';
import { TAP_SIZE } from '../../ui/tokens';
import { UserPicker } from '../colleagues/UserPicker';
import { completeMention, findTypedAt, mentionsLeftIn } from './mentions';
import { strings } from './strings';

export function Composer({ send }: { send(input: CommentInput): Promise<void> }): ReactNode {
  const { user } = useProfile();
  const editor = useEditor(commentInputSchema, { body: '' });
  const {
    field: { value: body, onChange: setBody },
    fieldState: { error },
  } = useController({ control: editor.control, name: 'body' });
  const [picked, setPicked] = useState<Colleague[]>([]);
  // Where the @ stands that the open picker will complete.
  const [mentionIndex, setMentionIndex] = useState<number>();

  function type(text: string): void {
    setMentionIndex(findTypedAt(body, text));
    setBody(text);
  }

  function startMention(): void {
    const text = `${body.trimEnd()} @`.trimStart();
    setMentionIndex(text.length - 1);
    setBody(text);
  }

  function mention(colleague: Colleague, index: number): void {
    setPicked([...picked, colleague]);
    setBody(completeMention(body, index, colleague));
  }

  const submit = editor.submit(async (input) => {
    await send({ ...input, mentions: mentionsLeftIn(input.body, picked) });
    editor.form.reset();
    setPicked([]);
  });

  return (
    <Column gap="sm">
      <DiscardGuard editor={editor} />
      {editor.saving.failure && !error && <Banner tone="danger" text={editor.saving.failure} />}
      <Row gap="sm" style={styles.row}>
        <Column fills>
          <FieldBox hasProblem={error !== undefined}>
            <Input
              multiline
              aria-label={strings.write}
              placeholder={strings.write}
              value={body}
              onChangeText={type}
              readOnly={editor.saving.isBusy}
              style={styles.input}
            />
            <IconButton label={strings.mention} glyph={AtSign} onPress={startMention} />
          </FieldBox>
        </Column>
        {body.trim() !== '' && (
          <Button label={strings.send} onPress={submit} isBusy={editor.saving.isBusy} />
        )}
      </Row>
      <Problem code={error?.message} />
      {mentionIndex !== undefined && (
        <UserPicker
          title={strings.mention}
          offers={({ id }) => id !== user.id}
          onPick={(colleague) => mention(colleague, mentionIndex)}
          onClose={() => setMentionIndex(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { minHeight: TAP_SIZE, maxHeight: 3 * TAP_SIZE, textAlignVertical: 'center' },
});
