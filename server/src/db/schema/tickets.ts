import type { TicketPriority, TicketStatus } from '@mizan/domain/api/tickets';
import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sequence } from './columns';
import { companyId, userId, users } from './companies';

export const tickets = sqliteTable(
  'tickets',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    subject: text().notNull(),
    body: text().notNull(),
    priority: text().$type<TicketPriority>().notNull(),
    status: text().$type<TicketStatus>().notNull(),
    assigneeId: text().references(() => users.id),
    searchText: text().notNull(),
    createdBy: userId(),
    at: text().notNull(),
  },
  (table) => [
    index('tickets_company').on(table.companyId, table.at),
    index('tickets_status').on(table.companyId, table.status, table.at),
    index('tickets_unresolved')
      .on(table.companyId, table.at)
      .where(sql`status in ('open', 'inProgress')`),
    index('tickets_company_assignee').on(table.companyId, table.assigneeId, table.at),
    index('tickets_company_creator').on(table.companyId, table.createdBy, table.at),
    index('tickets_assignee').on(table.assigneeId, table.status, table.at),
    index('tickets_creator').on(table.createdBy, table.status, table.at),
  ],
);
