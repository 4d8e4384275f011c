import type { Context } from '../context';
import { preparedInsert } from '../db/prepared';
import { auditLog } from '../db/schema/activity';
import { recordIdOf, summarize } from './auditSummary';

const insertAuditRow = preparedInsert(auditLog);

/** Reading one's own notifications changes nothing of the company's. */
export function isAudited(action: string): boolean {
  return !action.startsWith('POST /notifications');
}

export function recordAudit(
  context: Context,
  action: string,
  refId: string,
  input: object,
  answer: object = {},
): void {
  if (!isAudited(action)) return;
  insertAuditRow(context.db, {
    companyId: context.company.id,
    userId: context.actor.id,
    action,
    refId: recordIdOf(refId, { ...answer }),
    summary: summarize({ ...input }, { ...answer }),
    // A document keeps its own lines, and there can be thousands. A secret belongs in no log.
    details: { ...input, lines: undefined, secret: undefined },
    at: context.now.toISOString(),
  });
}
