import { monthOf } from '@mizan/domain/days';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { param, prepared } from '../db/prepared';
import { productSales } from '../db/schema/journal';
import type { PostedRecord } from './journal';

/** Negative for goods that came back. */
interface SoldLine {
  productId: string;
  qty: number;
  net: number;
  cost: number;
}

const addToMonth = prepared((db) =>
  db
    .insert(productSales)
    .values({
      companyId: param('companyId'),
      month: param('month'),
      productId: param('productId'),
      branchId: param('branchId'),
      qty: param('qty'),
      net: param('net'),
      cost: param('cost'),
    })
    .onConflictDoUpdate({
      target: [
        productSales.companyId,
        productSales.month,
        productSales.productId,
        productSales.branchId,
      ],
      set: {
        qty: sql`qty + excluded.qty`,
        net: sql`net + excluded.net`,
        cost: sql`cost + excluded.cost`,
      },
    }),
);

export function addToProductSales(context: Context, record: PostedRecord, lines: SoldLine[]): void {
  const place = {
    companyId: context.company.id,
    branchId: record.branchId,
    month: monthOf(record.date),
  };
  for (const { productId, qty, net, cost } of lines) {
    addToMonth(context.db).run({ productId, qty, net, cost, ...place });
  }
}
