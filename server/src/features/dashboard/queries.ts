import { moneyAccounts } from '@mizan/domain/accounts';
import type { Dashboard, DashboardQuery, Takings } from '@mizan/domain/api/dashboard';
import { monthSoFar, type Period } from '@mizan/domain/days';
import { negate } from '@mizan/domain/money';
import { canSeeReports } from '@mizan/domain/permissions';
import { netDebit } from '../../books/accountTotals';
import type { Context } from '../../context';
import { listDocuments } from '../documents/queries';
import { listParties } from '../parties/queries';
import { listProducts } from '../products/queries';

export function getDashboard(context: Context, { branchId }: DashboardQuery): Dashboard {
  const forEveryone = {
    today: takingsOf(context, { from: context.today, to: context.today }, branchId),
    hasProducts: listProducts(context, { limit: '1' }).items.length > 0,
    hasCustomers: listParties(context, { kind: 'customer', limit: '1' }).items.length > 0,
    hasInvoices: listDocuments(context, 'invoice', { limit: '1' }).items.length > 0,
  };
  if (!canSeeReports(context.actor)) return forEveryone;

  return {
    ...forEveryone,
    month: takingsOf(context, monthSoFar(context.today), branchId),
    receivables: netDebit(context, ['receivables'], { branchId }),
  };
}

function takingsOf(context: Context, period: Period, branchId: string | undefined): Takings {
  const filter = { ...period, branchId };
  return {
    ...period,
    sales: negate(netDebit(context, ['sales'], filter)),
    receipts: netDebit(context, moneyAccounts, { ...filter, source: 'receipt' }),
  };
}
