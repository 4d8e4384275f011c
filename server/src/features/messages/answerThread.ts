import type { HandledInput, Message, MessageThread, ReplyInput } from '@mizan/domain/api/messages';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { messages, messageThreads } from '../../db/schema/messages';
import { findConnection } from '../websiteConnections/queries';
import { asLastMessage } from './lastMessage';
import { findThread, getThread } from './queries';

/** The reply waits here until the website collects it. */
export function addReply(
  context: Context,
  { id = newId(), body }: ReplyInput,
  threadId: string,
): Message {
  const { db, actor, now } = context;
  const { companyId, connectionId } = findThread(context, threadId);
  if (!findConnection(db, connectionId)) throw new Refusal('connectionRemoved');

  const reply = { id, body, at: now.toISOString(), fromCustomer: false, collectedAt: null };
  db.insert(messages)
    .values({ ...reply, companyId, connectionId, threadId, authorId: actor.id })
    .run();
  db.update(messageThreads).set(asLastMessage(reply)).where(eq(messageThreads.id, threadId)).run();
  return { ...reply, authorName: actor.displayName };
}

export function markHandled(
  context: Context,
  { lastMessageId }: HandledInput,
  id: string,
): MessageThread {
  const thread = findThread(context, id);
  if (lastMessageId && lastMessageId !== thread.lastMessageId) throw new Refusal('newerMessage');

  context.db.update(messageThreads).set({ handled: true }).where(eq(messageThreads.id, id)).run();
  return getThread(context, id);
}
