import type { HrActionKind } from '@mizan/domain/api/hrActions';
import type { LeaveStatus, LeaveType } from '@mizan/domain/api/leaveRequests';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sequence } from './columns';
import { companyId, userId, users } from './companies';

export const leaveRequests = sqliteTable(
  'leave_requests',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    userId: userId(),
    from: text().notNull(),
    to: text().notNull(),
    type: text().$type<LeaveType>().notNull(),
    reason: text().notNull(),
    status: text().$type<LeaveStatus>().notNull(),
    decidedBy: text().references(() => users.id),
    at: text().notNull(),
  },
  (table) => [
    index('leave_requests_company').on(table.companyId, table.at),
    index('leave_requests_status').on(table.companyId, table.status, table.at),
    index('leave_requests_user').on(table.companyId, table.userId, table.at),
  ],
);

export const hrActions = sqliteTable(
  'hr_actions',
  {
    seq: sequence(),
    id: text().notNull().unique(),
    companyId: companyId(),
    userId: userId(),
    kind: text().$type<HrActionKind>().notNull(),
    note: text().notNull(),
    issuedBy: userId(),
    at: text().notNull(),
  },
  (table) => [
    index('hr_actions_company').on(table.companyId, table.at),
    index('hr_actions_user').on(table.companyId, table.userId, table.at),
  ],
);
