import type { AuditEntry } from '@mizan/domain/api/audit';
import type { ListQuery, Page } from '@mizan/domain/api/paging';
import { canSeeAuditLog } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { auditLog } from '../../db/schema/activity';
import { users } from '../../db/schema/companies';
import { inScope, requirePermission } from '../../db/scope';

export function listAuditLog(context: Context, query: ListQuery): Page<AuditEntry> {
  requirePermission(context, canSeeAuditLog);
  const { seq, action, refId, summary, at } = auditLog;
  const paging = pageBy(auditLog, 'at', 'desc', query);
  const rows = context.db
    .select({ seq, action, refId, summary, at, userName: users.displayName })
    .from(auditLog)
    .innerJoin(users, eq(users.id, auditLog.userId))
    .where(and(inScope(context, auditLog), paging.afterCursor))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, ({ seq, summary, ...row }) => ({
    id: String(seq),
    ...row,
    ...summary,
  }));
}
