import { and, count, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import { inScope } from '../../db/scope';
import { hasStatus } from './queries';

export function countHeldSales(context: Context, branchId: string | undefined): number {
  const counted = context.db
    .select({ sales: count() })
    .from(documents)
    .where(
      and(inScope(context, documents, branchId), eq(documents.kind, 'invoice'), hasStatus('held')),
    )
    .get();
  return counted?.sales ?? 0;
}
