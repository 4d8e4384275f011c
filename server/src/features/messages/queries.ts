import type { Message, MessageThread, ThreadQuery } from '@mizan/domain/api/messages';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { and, count, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { users } from '../../db/schema/companies';
import { messages, messageThreads, type ThreadRow } from '../../db/schema/messages';
import { inScope, inScopeOfParams, requireInScope, scopeParams } from '../../db/scope';
import { searchAmong } from '../../db/search';
import { findCustomerByPhone } from '../parties/findCustomerByPhone';

export function findThread(context: Context, id: string): ThreadRow {
  const row = context.db.select().from(messageThreads).where(eq(messageThreads.id, id)).get();
  return requireInScope(context, row);
}

export function getThread(context: Context, id: string): MessageThread {
  return toThread(context, findThread(context, id));
}

export function listThreads(context: Context, query: ThreadQuery): Page<MessageThread> {
  const paging = pageBy(messageThreads, 'lastAt', 'desc', query);
  const wanted = and(
    inScope(context, messageThreads, query.branchId),
    query.handled && eq(messageThreads.handled, query.handled === 'true'),
    paging.afterCursor,
  );
  const rows = context.db
    .select()
    .from(messageThreads)
    .where(searchAmong(context.db, messageThreads, query.search, wanted))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, (row) => toThread(context, row));
}

/** Newest first. */
export function listMessages(context: Context, query: ListQuery, threadId: string): Page<Message> {
  const thread = findThread(context, threadId);
  const paging = pageBy(messages, 'at', 'desc', query);
  const rows = context.db
    .select({
      seq: messages.seq,
      id: messages.id,
      fromCustomer: messages.fromCustomer,
      body: messages.body,
      at: messages.at,
      collectedAt: messages.collectedAt,
      authorName: users.displayName,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .where(and(eq(messages.threadId, thread.id), paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, ...message }) => message);
}

const unhandledThreads = prepared((db) =>
  db
    .select({ count: count() })
    .from(messageThreads)
    .where(and(inScopeOfParams(messageThreads), eq(messageThreads.handled, false))),
);

export function countUnhandledThreads(context: Context, branchId?: string): number {
  return unhandledThreads(context.db).get(scopeParams(context, branchId))?.count ?? 0;
}

function toThread(context: Context, row: ThreadRow): MessageThread {
  const { seq, companyId, connectionId, threadRef, searchText, ...thread } = row;
  return { ...thread, customer: findCustomerByPhone(context, thread.phone) };
}
