import type { Comment, CommentParentType } from '@mizan/domain/api/comments';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { and, eq, inArray, type Placeholder } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { pageBy } from '../../db/paging';
import { comments, mentions } from '../../db/schema/comments';
import type { Condition } from '../../db/sql';
import type { Thread } from './thread';

export function listComments(context: Context, thread: Thread, query: ListQuery): Page<Comment> {
  const paging = pageBy(comments, 'at', 'asc', query);
  const rows = context.db
    .select()
    .from(comments)
    .where(
      and(
        eq(comments.parentId, thread.parentId),
        eq(comments.parentType, thread.parentType),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, companyId, ...comment }) => comment);
}

export function mentionsUser(
  db: Database,
  userId: string | Placeholder,
  parentType: CommentParentType,
  parentId: SQLiteColumn,
): Condition {
  const mentionedIn = db
    .select({ id: mentions.parentId })
    .from(mentions)
    .where(and(eq(mentions.userId, userId), eq(mentions.parentType, parentType)));
  return inArray(parentId, mentionedIn);
}
