import { monthOf, type Period } from '@mizan/domain/days';
import { wholeMonthsOf } from '@mizan/domain/periods';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { productTotals } from '../db/schema/productTotals';
import { sum, within } from '../db/sql';
import type { PostedRecord } from './journal';

type Row = typeof productTotals.$inferSelect;
type Amount = Exclude<keyof Row, 'productId' | 'step' | 'period' | 'branchId'>;

const { productId, step, period, branchId } = productTotals;

const addTo = (amounts: Amount[]) =>
  prepared((db) =>
    db
      .insert(productTotals)
      .values(
        step.enumValues.map((each) => ({
          productId: param('productId'),
          step: each,
          period: param(each),
          branchId: param('branchId'),
          ...Object.fromEntries(amounts.map((amount) => [amount, param(amount)])),
        })),
      )
      .onConflictDoUpdate({
        target: [productId, step, period, branchId],
        set: Object.fromEntries(
          amounts.map((amount) => [amount, sql`${productTotals[amount]} + ${param(amount)}`]),
        ),
      }),
  );
const addToSales = addTo(['invoiced', 'sales', 'soldQty', 'soldCost']);
const addToMoves = addTo(['movedQty', 'movedValue']);

function rowKeysOf({ branchId, date }: PostedRecord, productId: string): Record<string, string> {
  return { productId, branchId, day: date, month: monthOf(date) };
}

/** Negative for goods that came back. */
interface SoldLine {
  productId: string;
  qty: number;
  net: number;
  cost: number;
}

export function addToProductSales({ db }: Context, record: PostedRecord, lines: SoldLine[]): void {
  for (const { productId, qty, net, cost } of lines) {
    const sold = { invoiced: Math.max(net, 0), sales: net, soldQty: qty, soldCost: cost };
    addToSales(db).run(Object.assign(sold, rowKeysOf(record, productId)));
  }
}

export function addToProductMoves(
  { db }: Context,
  record: PostedRecord,
  { productId, qty, value }: { productId: string; qty: number; value: number },
): void {
  addToMoves(db).run({ movedQty: qty, movedValue: value, ...rowKeysOf(record, productId) });
}

export interface ProductFilter extends Partial<Period> {
  /** Undefined stands for every branch. */
  branchIds?: string[];
}

/** SQL for one product's total, from whole months and the days around them. */
export function productTotal(
  { db, today }: Context,
  product: SQLWrapper,
  amount: Amount,
  { branchIds, ...filter }: ProductFilter,
): SQL<number> {
  if (filter.from && filter.from > today) return sql<number>`0`;

  const sumOver = (each: Row['step'], part: Partial<Period>): SQLWrapper =>
    db
      .select({ amount: sum(productTotals[amount]) })
      .from(productTotals)
      .where(
        and(
          eq(productId, product),
          eq(step, each),
          within(period, part),
          // The plus keeps SQLite off the indexes by branch.
          branchIds && inArray(sql`+${branchId}`, branchIds),
        ),
      );
  const { months, days } = wholeMonthsOf(filter, today);
  const parts = days.map((part) => sumOver('day', part));
  if (months) parts.push(sumOver('month', months));
  return sql<number>`(${sql.join(parts, sql` + `)})`;
}
