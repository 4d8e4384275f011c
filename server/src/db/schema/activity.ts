import type { AuditSummary } from '@mizan/domain/api/audit';
import type { RefType } from '@mizan/domain/api/notifications';
import type { Refusal } from '@mizan/domain/refusals';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { flag, sequence } from './columns';
import { companyId, userId } from './companies';

/** One row for each record that phones copy. A change moves the row to the end. */
export const changes = sqliteTable(
  'changes',
  {
    seq: sequence(),
    companyId: companyId(),
    entity: text({ enum: ['product', 'party', 'openItem'] }).notNull(),
    entityId: text().notNull(),
    /** A settled open item, which only a phone that may hold it needs to hear of. */
    settled: flag(),
  },
  (table) => [
    uniqueIndex('changes_entity').on(table.entityId, table.entity, table.companyId),
    index('changes_company').on(table.companyId, table.settled),
  ],
);

export const notifications = sqliteTable(
  'notifications',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    userId: userId(),
    type: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    refType: text().$type<RefType>().notNull(),
    refId: text().notNull(),
    searchText: text().notNull(),
    read: flag(),
    at: text().notNull(),
  },
  (table) => [
    index('notifications_user').on(table.userId, table.at),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`read = 0`),
  ],
);

export const auditLog = sqliteTable(
  'audit_log',
  {
    seq: sequence(),
    companyId: companyId(),
    userId: userId(),
    /** The route, such as `PATCH /products/:id`. */
    action: text().notNull(),
    refId: text(),
    summary: text({ mode: 'json' }).$type<AuditSummary>().notNull(),
    details: text({ mode: 'json' }).$type<object>().notNull(),
    at: text().notNull(),
  },
  (table) => [index('audit_log_company').on(table.companyId, table.at)],
);

export const storedAnswers = sqliteTable(
  'stored_answers',
  {
    companyId: companyId(),
    key: text().notNull(),
    userId: userId(),
    requestHash: text().notNull(),
    answer: text({ mode: 'json' }).$type<object>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.key] })],
);

export const refusedAttempts = sqliteTable(
  'refused_attempts',
  {
    companyId: companyId(),
    key: text().notNull(),
    attempt: integer().notNull(),
    refusal: text({ mode: 'json' }).$type<Pick<Refusal, 'code' | 'fields'>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.key, table.attempt] })],
);
