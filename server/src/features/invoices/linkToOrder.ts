import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import { orders } from '../../db/schema/orders';
import { requireCompanyBranch, requireInScope } from '../../db/scope';
import type { NewDocument } from '../documents/composeDocument';

/** A website order has one invoice, draft or issued, however many people convert it. */
export function linkToOrder(
  context: Context,
  invoice: NewDocument,
  orderId: string | null | undefined,
): NewDocument {
  if (!orderId) return invoice;
  const { db } = context;

  const order = requireInScope(
    context,
    db.select().from(orders).where(eq(orders.id, orderId)).get(),
  );
  // An archived branch issues nothing, so another takes over its orders.
  const branch = requireCompanyBranch(context, order.branchId);
  if (branch.id !== invoice.branchId && !branch.archived) throw new Refusal('orderOfAnotherBranch');
  if (order.status === 'rejected') throw new Refusal('orderRejected');

  const rival = db
    .select({ id: documents.id })
    .from(documents)
    .where(eq(documents.orderId, orderId))
    .get();
  if (rival) throw new Refusal('orderHasInvoice');
  return { ...invoice, orderId };
}
