import type { TaskStatus } from '@mizan/domain/api/tasks';
import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sequence } from './columns';
import { companyId, userId } from './companies';

export const tasks = sqliteTable(
  'tasks',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    title: text().notNull(),
    body: text().notNull(),
    assigneeId: userId(),
    dueAt: text(),
    status: text().$type<TaskStatus>().notNull(),
    searchText: text().notNull(),
    createdBy: userId(),
    at: text().notNull(),
  },
  (table) => [
    index('tasks_company').on(table.companyId, table.at),
    index('tasks_status').on(table.companyId, table.status, table.at),
    index('tasks_unfinished')
      .on(table.companyId, table.at)
      .where(sql`status in ('open', 'inProgress')`),
    index('tasks_company_assignee').on(table.companyId, table.assigneeId, table.at),
    index('tasks_assignee').on(table.assigneeId, table.status, table.at),
    index('tasks_creator').on(table.createdBy, table.status, table.at),
  ],
);
