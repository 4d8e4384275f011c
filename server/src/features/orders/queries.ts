import type { Order, OrderLine, OrderQuery, OrderSummary } from '@mizan/domain/api/orders';
import type { Page } from '@mizan/domain/api/paging';
import { billableItems } from '@mizan/domain/billableItems';
import { calculateTotals, type PricedLine } from '@mizan/domain/totals';
import { and, count, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { documents } from '../../db/schema/documents';
import { orders, type OrderRow } from '../../db/schema/orders';
import { inScope, inScopeOfParams, requireInScope, scopeParams } from '../../db/scope';
import { searchAmong } from '../../db/search';
import { findCustomerByPhone } from '../parties/findCustomerByPhone';
import { withProduct } from './products';
import { hasStatus, orderStatus } from './status';

type FoundOrder = OrderRow & Pick<OrderSummary, 'invoiceId'>;

const orderFields = { ...getTableColumns(orders), status: orderStatus, invoiceId: documents.id };
const billsOrder = eq(documents.orderId, orders.id);

export function findOrder(context: Context, id: string): FoundOrder {
  const row = context.db
    .select(orderFields)
    .from(orders)
    .leftJoin(documents, billsOrder)
    .where(eq(orders.id, id))
    .get();
  return requireInScope(context, row);
}

export function getOrder(context: Context, id: string): Order {
  const order = findOrder(context, id);
  const lines = billableItems(order).map((item) => withProduct(context, order.connectionId, item));
  const totals = calculateTotals(
    lines.map(toPricedLine),
    context.company.vatRate,
    order.pricesIncludeVat,
  );
  return {
    ...toSummary(order),
    customer: findCustomerByPhone(context, order.phone),
    lines,
    linesTotal: totals.total,
  };
}

export function listOrders(context: Context, query: OrderQuery): Page<OrderSummary> {
  const paging = pageBy(orders, 'receivedAt', 'desc', query);
  const wanted = and(
    inScope(context, orders, query.branchId),
    hasStatus(query.status),
    paging.afterCursor,
  );
  const rows = context.db
    .select(orderFields)
    .from(orders)
    .leftJoin(documents, billsOrder)
    .where(searchAmong(context.db, orders, query.search, wanted))
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toSummary);
}

const newOrders = prepared((db) =>
  db
    .select({ count: count() })
    .from(orders)
    .where(and(inScopeOfParams(orders), hasStatus('new'))),
);

export function countNewOrders(context: Context, branchId?: string): number {
  return newOrders(context.db).get(scopeParams(context, branchId))?.count ?? 0;
}

function toSummary({
  seq,
  companyId,
  connectionId,
  searchText,
  ...order
}: FoundOrder): OrderSummary {
  return order;
}

function toPricedLine({ qty, price, discount, product }: OrderLine): PricedLine {
  return { qty, unitPrice: price, discount, taxCategory: product?.taxCategory ?? 'standard' };
}
