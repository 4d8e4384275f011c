import { and, count, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { documents } from '../../db/schema/documents';
import { inScopeOfParams, scopeParams } from '../../db/scope';
import { hasStatus } from './queries';

const heldSales = prepared((db) =>
  db
    .select({ sales: count() })
    .from(documents)
    .where(and(inScopeOfParams(documents), eq(documents.kind, 'invoice'), hasStatus('held'))),
);

export function countHeldSales(context: Context, branchId: string | undefined): number {
  return heldSales(context.db).get(scopeParams(context, branchId))?.sales ?? 0;
}
