import type { CommentParentType } from '@mizan/domain/api/comments';
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sequence } from './columns';
import { companyId, userId } from './companies';

const parentType = () => text().$type<CommentParentType>().notNull();

export const comments = sqliteTable(
  'comments',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    parentType: parentType(),
    parentId: text().notNull(),
    authorId: userId(),
    body: text().notNull(),
    mentions: text({ mode: 'json' }).$type<string[]>().notNull(),
    at: text().notNull(),
  },
  (table) => [index('comments_parent').on(table.parentId, table.parentType, table.at)],
);

/** The tasks and tickets that a user may read because a comment mentions them. */
export const mentions = sqliteTable(
  'mentions',
  { userId: userId(), parentType: parentType(), parentId: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.parentType, table.parentId] })],
);
