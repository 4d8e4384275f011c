import type { Context } from '../context';
import { preparedInsert } from '../db/prepared';
import { auditLog } from '../db/schema/activity';

const insertAuditRow = preparedInsert(auditLog);

export function recordAudit(context: Context, action: string, refId: string, input: object): void {
  insertAuditRow(context.db, {
    companyId: context.company.id,
    userId: context.actor.id,
    action,
    refId: refId || null,
    // A document keeps its own lines, and there can be thousands. A secret belongs in no log.
    details: { ...input, lines: undefined, secret: undefined },
    at: context.now.toISOString(),
  });
}
