import type { BestSellers } from '@mizan/domain/api/bestSellers';
import { monthOf } from '@mizan/domain/days';
import { endOfLastMonth } from '@mizan/domain/periods';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { products } from '../../db/schema/products';
import { isByMonth, productTotals } from '../../db/schema/productTotals';
import { requireBranch } from '../../db/scope';

const SHOWN = 12;

const leadersOfMonth = prepared((db) =>
  db
    .select({ productId: productTotals.productId, qty: productTotals.soldQty })
    .from(productTotals)
    .innerJoin(products, eq(products.id, productTotals.productId))
    .where(
      and(
        isByMonth,
        eq(productTotals.branchId, param('branchId')),
        eq(productTotals.period, param('month')),
        gt(productTotals.soldQty, 0),
        eq(products.archived, false),
      ),
    )
    .orderBy(desc(productTotals.soldQty))
    .limit(SHOWN),
);

/** This month's leaders by quantity together with last month's, so that no month starts empty. */
export function getBestSellers(context: Context, branchId: string): BestSellers {
  requireBranch(context, branchId);
  const leaders = [context.today, endOfLastMonth(context.today)].flatMap((day) =>
    leadersOfMonth(context.db).all({ branchId, month: monthOf(day) }),
  );

  const sold = new Map<string, number>();
  for (const { productId, qty } of leaders) sold.set(productId, (sold.get(productId) ?? 0) + qty);
  const ranked = [...sold].sort(([, first], [, second]) => second - first);
  return { productIds: ranked.slice(0, SHOWN).map(([productId]) => productId) };
}
