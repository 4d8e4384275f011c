import type { Message, MessageThread, ReplyInput, ThreadQuery } from '@mizan/domain/api/messages';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useThreads(query: ThreadQuery): LoadingList<MessageThread> {
  return useServerList('/message-threads', query);
}

export function useThread(id: string): Loading<MessageThread> {
  return useServerRecord(`/message-threads/${id}`);
}

/** Newest first. */
export function useMessages(threadId: string): LoadingList<Message> {
  return useServerList(`/message-threads/${threadId}/messages`);
}

export function useReply(threadId: string): (reply: ReplyInput) => Promise<Message> {
  const send = useSend();
  return (reply) => send('POST', `/message-threads/${threadId}/messages`, reply);
}

export function useMarkHandled({ id, lastMessageId }: MessageThread): () => Promise<MessageThread> {
  const send = useSend();
  return () => send('POST', `/message-threads/${id}/handled`, { lastMessageId });
}
