import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { branchId, companyId, users } from './companies';
import { connectionId } from './websiteConnections';

export const messageThreads = sqliteTable(
  'message_threads',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    branchId: branchId(),
    connectionId: connectionId(),
    threadRef: text().notNull(),
    customerName: text().notNull(),
    phone: text(),
    searchText: text().notNull(),
    handled: flag(),
    lastMessageId: text().notNull(),
    preview: text().notNull(),
    lastAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('message_threads_ref').on(table.connectionId, table.threadRef),
    index('message_threads_last').on(table.companyId, table.lastAt),
    index('message_threads_branch').on(table.companyId, table.branchId, table.lastAt),
    index('message_threads_handled').on(table.companyId, table.handled, table.lastAt),
  ],
);
export type ThreadRow = typeof messageThreads.$inferSelect;

export const messages = sqliteTable(
  'messages',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    connectionId: connectionId(),
    threadId: text()
      .notNull()
      .references(() => messageThreads.id),
    fromCustomer: flag(),
    /** Only a customer's message has one. */
    externalRef: text(),
    authorId: text().references(() => users.id),
    body: text().notNull(),
    at: text().notNull(),
    collectedAt: text(),
  },
  (table) => [
    uniqueIndex('messages_ref').on(table.connectionId, table.externalRef),
    index('messages_thread').on(table.threadId, table.at),
    index('messages_replies').on(table.connectionId, table.fromCustomer),
  ],
);
