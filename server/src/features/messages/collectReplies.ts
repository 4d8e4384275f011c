import { limits } from '@mizan/domain/limits';
import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { messages, messageThreads } from '../../db/schema/messages';

export interface Reply {
  id: string;
  /** Sent back as `after`, it asks for the replies that follow this one. */
  cursor: number;
  threadRef: string;
  body: string;
  at: string;
}

/** Oldest first, collected or not, so that a site that lost an answer can ask again. */
export function listReplies({ db }: Context, connectionId: string, after: number): Reply[] {
  return db
    .select({
      id: messages.id,
      cursor: messages.seq,
      threadRef: messageThreads.threadRef,
      body: messages.body,
      at: messages.at,
    })
    .from(messages)
    .innerJoin(messageThreads, eq(messageThreads.id, messages.threadId))
    .where(
      and(
        eq(messages.connectionId, connectionId),
        eq(messages.fromCustomer, false),
        gt(messages.seq, after),
      ),
    )
    .orderBy(messages.seq)
    .limit(limits.pageSize)
    .all();
}

export function markCollected({ db, now }: Context, replies: Reply[]): void {
  const ids = replies.map((reply) => reply.id);
  db.update(messages)
    .set({ collectedAt: now.toISOString() })
    .where(and(inArray(messages.id, ids), isNull(messages.collectedAt)))
    .run();
}
