import type { ReportQuery } from '@mizan/domain/api/reports';
import { monthOf } from '@mizan/domain/days';
import { splitPeriod } from '@mizan/domain/periods';
import { and, gte, inArray, min, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { isByMonth, productTotals } from '../../db/schema/productTotals';
import { branchesInScope } from '../../db/scope';
import { sum, within, type Condition } from '../../db/sql';
import { listCompanyBranches } from '../branches/queries';

const { productId, branchId, period, invoiced } = productTotals;

// Any share under one gives the same answer. A larger one reads fewer totals, and lets more products by.
const SHARE_OF_SMALL_TOTALS = 0.9;

/**
 * A query for every product whose sales in the period reach `bar`, and a few that fall short.
 * A product has a total for each month in each branch. Its small totals cannot add up to the bar,
 * so its large ones must make up the rest, and only those are read.
 */
export function productsThatMayReach(
  context: Context,
  query: ReportQuery,
  bar: number,
): SQLWrapper {
  const branchIds =
    branchesInScope(context, query.branchId) ?? listCompanyBranches(context).map(({ id }) => id);
  const inBranches = and(isByMonth, inArray(branchId, branchIds));
  const months = monthsTouched(context, query, inBranches);
  const totalsEach = Math.max(months.length * branchIds.length, 1);
  // Never below zero: a month with no row has a total of zero, which must count as small.
  const small = Math.max(Math.floor((SHARE_OF_SMALL_TOTALS * bar) / totalsEach), 0);
  const mostItCanHaveSold = sql`${small * totalsEach} + ${sum(sql`${invoiced} - ${small}`)}`;

  return (
    context.db
      .select({ productId })
      .from(productTotals)
      .where(and(inBranches, inArray(period, months), gte(invoiced, small)))
      // The plus keeps SQLite from reading the whole table, which is already in this order.
      .groupBy(sql`+${productId}`)
      .having(gte(mostItCanHaveSold, bar))
  );
}

/** The period's months, from the first in which anything was posted. */
function monthsTouched(
  { db, today }: Context,
  { from, to = today }: ReportQuery,
  inBranches: Condition,
): string[] {
  const first = db
    .select({ month: min(period) })
    .from(productTotals)
    .where(and(inBranches, within(period, { from: from && monthOf(from) })))
    .get()?.month;
  if (!first) return [];
  const posted = { from: `${first}-01`, to: to < today ? to : today };
  return splitPeriod(posted, 'month').map((month) => monthOf(month.from));
}
