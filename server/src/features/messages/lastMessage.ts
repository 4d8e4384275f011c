import type { Message, MessageThread } from '@mizan/domain/api/messages';

const PREVIEW_LENGTH = 100;

/** What a thread keeps of its last message, for the list of threads. */
export function asLastMessage({
  id,
  body,
  at,
}: Pick<Message, 'id' | 'body' | 'at'>): Pick<
  MessageThread,
  'lastMessageId' | 'preview' | 'lastAt'
> {
  // By code point, so that no emoji is cut in half.
  const characters = [...body.replace(/\s+/g, ' ')];
  const ending = characters.length > PREVIEW_LENGTH ? '…' : '';
  return {
    lastMessageId: id,
    preview: characters.slice(0, PREVIEW_LENGTH).join('') + ending,
    lastAt: at,
  };
}
