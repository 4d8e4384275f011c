import { replyInputSchema } from '@mizan/domain/api/messages';
import type { ReactNode } from 'react';
import { useEditor } from '../../ui/forms/useEditor';
import { WritingBar } from '../../ui/forms/WritingBar';
import { useReply } from './queries';
import { strings } from './strings';

export function ReplyBox({ threadId }: { threadId: string }): ReactNode {
  const reply = useReply(threadId);
  const editor = useEditor(replyInputSchema, { body: '' });

  return (
    <WritingBar
      editor={editor}
      name="body"
      label={strings.reply}
      sendLabel={strings.send}
      send={reply}
    />
  );
}
