import type { Colleague } from '@mizan/domain/api/colleagues';
import { commentInputSchema, type CommentInput } from '@mizan/domain/api/comments';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfile } from '../../data/profile';
import { IconButton } from '../../ui/Button';
import { useEditor } from '../../ui/forms/useEditor';
import { WritingBar } from '../../ui/forms/WritingBar';
import { UserPicker } from '../colleagues/UserPicker';
import { completeMention, findTypedAt, mentionsLeftIn } from './mentions';
import { strings } from './strings';

export function Composer({ send }: { send(input: CommentInput): Promise<void> }): ReactNode {
  const { user } = useProfile();
  const editor = useEditor(commentInputSchema, { body: '' });
  const body = useWatch({ control: editor.control, name: 'body' });
  const setBody = (text: string): void => editor.form.setValue('body', text, { shouldDirty: true });
  const [picked, setPicked] = useState<Colleague[]>([]);
  // Where the @ stands that the open picker will complete.
  const [mentionIndex, setMentionIndex] = useState<number>();

  function startMention(): void {
    const text = `${body.trimEnd()} @`.trimStart();
    setMentionIndex(text.length - 1);
    setBody(text);
  }

  function mention(colleague: Colleague, index: number): void {
    setPicked([...picked, colleague]);
    setBody(completeMention(body, index, colleague));
  }

  async function sendWithMentions(input: CommentInput): Promise<void> {
    await send({ ...input, mentions: mentionsLeftIn(input.body, picked) });
    setPicked((current) => current.slice(picked.length));
  }

  return (
    <>
      <WritingBar
        editor={editor}
        name="body"
        label={strings.write}
        sendLabel={strings.send}
        end={<IconButton label={strings.mention} glyph={AtSign} onPress={startMention} />}
        onType={(text) => setMentionIndex(findTypedAt(body, text))}
        send={sendWithMentions}
      />
      {mentionIndex !== undefined && (
        <UserPicker
          title={strings.mention}
          offers={({ id }) => id !== user.id}
          onPick={(colleague) => mention(colleague, mentionIndex)}
          onClose={() => setMentionIndex(undefined)}
        />
      )}
    </>
  );
}
